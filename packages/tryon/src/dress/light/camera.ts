import { type Body, Region } from '../../body/types.ts';
import { interpolate, median, quantile } from '../../geometry/series.ts';
import { lumaAt } from '../../raster/colour.ts';
import type { Sample } from './samples.ts';

/** The marks that the camera leaves on everything in a photo. */
export interface Camera {
  /** What the flat-lay's black becomes, from 0 to 255. */
  black: number;
  /** The camera's noise, in levels of 255. */
  grain: number;
  /** How many pixels wide the photo's sharpest edges are drawn. */
  softness: number;
}

/** How many pixels wide the sharper edges are in a crisp and in a soft photo, and the softness to match. */
const EDGE = { leastStep: 14, widths: [2.2, 3.4], softness: [1, 2.4] };
/** The photo's darkest level when it is crisp, when it merely has nothing black, and when it is washed out; and black's lift. */
const HAZE = { darkest: [0, 45, 65], lift: [0, 7, 28] };
/** Grain is this many times the face's roughness from pixel to pixel, up to a limit. */
const GRAIN = { follow: 1.2, most: 3 };

/** A sharp edge makes most of its step in one pixel; a soft one needs several. */
function softnessOf({ photo: { data }, regions }: Body): number {
  const stepAt = (i: number, reach: number) =>
    Math.abs(lumaAt(data, i + 1 + reach) - lumaAt(data, i - reach));
  const widths: number[] = [];
  for (let i = 3; i < regions.data.length - 4; i += 7) {
    if (regions.data[i] === Region.Background) continue;
    const step = stepAt(i, 0);
    if (step > EDGE.leastStep && stepAt(i, 3) > step) widths.push(stepAt(i, 3) / step);
  }
  return interpolate(EDGE.widths, EDGE.softness, quantile(widths, 0.3) || 1);
}

/** Even a pale person in a pale room has pupils and nostrils, so most pixels are looked at. */
function darkestOf({ photo: { data } }: Body): number {
  let darkest = 255;
  for (let i = 0; i < data.length / 4; i += 3) {
    // Green is over half of the luma, so it rules out most pixels.
    if (data[4 * i + 1] < 2 * darkest) darkest = Math.min(darkest, lumaAt(data, i));
  }
  return darkest;
}

export function readCamera(body: Body, samples: Sample[]): Camera {
  const { data } = body.photo;
  const roughness = samples
    .filter(({ region }) => region === Region.Face)
    .map(({ index, lightness }) =>
      Math.abs(lightness - (lumaAt(data, index - 1) + lumaAt(data, index + 1)) / 2),
    );
  return {
    black: interpolate(HAZE.darkest, HAZE.lift, darkestOf(body)),
    grain: Math.min(GRAIN.follow * median(roughness) || 0, GRAIN.most),
    softness: softnessOf(body),
  };
}
