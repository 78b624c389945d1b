import { headAxes } from '../../../body/skeleton.ts';
import { type Body, Region } from '../../../body/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { colourOf, colourOfRegion, rgbGap } from '../pixels.ts';
import { regionRunsOf } from '../region-runs.ts';

/** In spans: hair that falls behind a shoulder carries on this far down, and further if it looks alike. */
const REACH = { any: 0.1, alike: 0.3 };
/** In levels: cloth this near the hair's usual colour may be hair that passed for a dark top. */
const ALIKE = 34;
/** In the head's own units: hair that ends above the chin does not reach the shoulder. */
export const LONG_HAIR = 1.4;
/** In pixels: the hair's edge is mixed with the cloth, and is not copied. */
const FRINGE = 4;

/** Gives a function that tells which pixel of hair lies behind a pixel of the worn top, or -1. */
export const hairBehindOf = oncePerBody((body: Body) => {
  const { photo, span } = body;
  const { width, data: regions } = body.regions;
  const usual = colourOfRegion(body, Region.Hair);
  const head = headAxes(body.pose);
  const isInHair = (i: number) =>
    regions[i - FRINGE] === Region.Hair &&
    regions[i] === Region.Hair &&
    regions[i + FRINGE] === Region.Hair;
  const sources = new Map<number, number>();
  const continueFrom = (end: number) => {
    const source = end - FRINGE * width;
    if (!isInHair(source) || head.down(end % width, end / width) < LONG_HAIR) return;
    for (let n = 1; n < REACH.alike * span && regions[end + n * width] === Region.UpperCloth; n++) {
      const [i, mirrored] = [end + n * width, source - n * width];
      if (rgbGap(colourOf(photo, i), usual) < ALIKE) sources.set(i, i);
      else if (n < REACH.any * span) sources.set(i, isInHair(mirrored) ? mirrored : source);
    }
  };
  const hair = regionRunsOf(body)[Region.Hair];
  for (const { y, from, to } of hair) {
    for (let i = y * width + from; i < y * width + to; i++)
      if (regions[i + width] === Region.UpperCloth) continueFrom(i);
  }
  const last = ((hair.at(-1)?.y ?? 0) + REACH.alike * span + 1) * width;
  return (index: number) =>
    index < last && regions[index] === Region.UpperCloth ? (sources.get(index) ?? -1) : -1;
});
