import { headAxes } from '../../../body/skeleton.ts';
import { type Body, Region } from '../../../body/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { colourOf, colourOfRegion, rgbGap } from '../pixels.ts';
import { regionRunsOf } from '../region-runs.ts';

/** In spans: hair that falls behind a shoulder carries on this far down, and further if it looks alike; or in towards the neck. */
const REACH = { any: 0.1, alike: 0.3, neck: 0.12 };
/** In levels: cloth this near the hair's usual colour may be hair that passed for a dark top. */
const ALIKE = 34;
/** In the head's own units: hair that ends above the chin does not reach the shoulder. */
export const LONG_HAIR = 1.4;
/** In the head's own units: the neck meets the shoulders here. */
const NAPE = 2.6;
/** In spans: the hair's edge is mixed with the cloth, and is not copied. */
const FRINGE = 0.025;
/** In spans: within this distance of its side, a lock tapers. */
const TAPER = 0.06;

/** Gives a function that tells which pixel of hair lies behind a pixel of the worn top, or -1. */
export const hairBehindOf = oncePerBody((body: Body) => {
  const { photo, span } = body;
  const { width, data: regions } = body.regions;
  const usual = colourOfRegion(body, Region.Hair);
  const head = headAxes(body.pose);
  const fringe = Math.ceil(FRINGE * span);
  const depthIn = (i: number) => {
    let depth = 0;
    while (
      depth < TAPER * span &&
      regions[i - depth] === Region.Hair &&
      regions[i + depth] === Region.Hair
    )
      depth++;
    return depth;
  };
  const sources = new Map<number, number>();
  const continueFrom = (end: number) => {
    const source = end - fringe * width;
    const depth = depthIn(source) / (TAPER * span);
    if (depth === 0 || head.down(end % width, end / width) < LONG_HAIR) return;
    const reach = REACH.any * span * Math.sqrt(depth);
    for (let n = 1; n < REACH.alike * span && regions[end + n * width] === Region.UpperCloth; n++) {
      const [i, mirrored] = [end + n * width, source - n * width];
      if (rgbGap(colourOf(photo, i), usual) < ALIKE) sources.set(i, i);
      else if (n < reach)
        sources.set(i, regions[mirrored - fringe * width] === Region.Hair ? mirrored : source);
    }
  };
  // Hair that touches a collar hangs on behind it, up to the neck.
  const spreadFrom = (edge: number, way: number) => {
    let source = edge;
    for (let n = 1; n < REACH.neck * span && regions[edge + way * n] === Region.UpperCloth; n++) {
      const mirrored = edge - way * (fringe + n);
      if (regions[mirrored] === Region.Hair) source = mirrored;
      sources.set(edge + way * n, source);
    }
  };
  const hair = regionRunsOf(body)[Region.Hair];
  for (const { y, from, to } of hair) {
    if (head.down(from, y) < NAPE) {
      if (head.across(to, y) < 0) spreadFrom(y * width + to - 1, 1);
      if (head.across(from, y) > 0) spreadFrom(y * width + from, -1);
    }
    for (let i = y * width + from; i < y * width + to; i++)
      if (regions[i + width] === Region.UpperCloth) continueFrom(i);
  }
  const last = ((hair.at(-1)?.y ?? 0) + REACH.alike * span + 1) * width;
  return (index: number) =>
    index < last && regions[index] === Region.UpperCloth ? (sources.get(index) ?? -1) : -1;
});
