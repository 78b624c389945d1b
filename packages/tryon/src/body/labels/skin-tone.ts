import { median } from '../../geometry/series.ts';
import type { Rgb } from '../../raster/colour.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { isArm, Region } from '../types.ts';

/** In spans: the gap between the pixels that are sampled. */
const STRIDE = 0.02;
/** In square spans: with less bare body than this, the face counts too. */
const ENOUGH = 0.3;

/** The middle colour of the bare arms and neck, or of the face where too little else shows. */
export function skinToneOf({ data, width, height }: Picture, regions: Mask, span: number): Rgb {
  const stride = Math.ceil(STRIDE * span);
  const [body, face]: number[][] = [[], []];
  for (let y = 0; y < height; y += stride) {
    for (let i = y * width; i < (y + 1) * width; i += stride) {
      const region = regions.data[i];
      if (region === Region.Face) face.push(i);
      else if (region === Region.TorsoSkin || isArm(region)) body.push(i);
    }
  }
  const pixels = body.length * stride ** 2 > ENOUGH * span ** 2 ? body : [...body, ...face];
  return [0, 1, 2].map((k) => median(pixels.map((i) => data[4 * i + k]))) as Rgb;
}
