import { type GarmentCut, hangsFromShoulders } from '@ar-clothing/contract';
import { point, SIDES } from '../../geometry/point.ts';
import { bestOf, median, quantile, steps } from '../../geometry/series.ts';
import { boundsOf } from '../../raster/box.ts';
import { keepComponents, largestComponent, overlaps } from '../../raster/components.ts';
import { maskWhere, newMask } from '../../raster/create.ts';
import { close, dilate, erode, open } from '../../raster/morphology.ts';
import { indexAt } from '../../raster/resample.ts';
import { type Run, runsOf } from '../../raster/runs.ts';
import { intersection, union, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';
import { WIRE, WIRE_CONTRAST, wireAt } from './wire.ts';

/** Straps rise at least this many pixels above the bodice, and join it within as many below its top. */
const RISE = 25;
/** Half the width of the thickest strap, and of the longest break in a patterned one. */
const THICKEST = 12;
const BREAK = 3;
/** A strap is at most this long, and leans at most this far for each pixel that it rises. */
const LONGEST = 160;
const LEAN = 0.5;
/** A line may be broken for this share of its length. */
const CLEAR_FROM = 0.35;
/** Its colour makes up this share of the bodice, which a joint in the floor does not. */
const OWN_COLOUR = 0.003;

export const mayHaveStraps = ({ kind, sleeve }: GarmentCut): boolean =>
  sleeve === 'none' && hangsFromShoulders(kind);

/** Adds faint lines that rise from the top of the shape. Nothing up there can be its shadow. */
export function withFaintStraps(shape: Mask, standsOut: (index: number) => boolean): Mask {
  const top = boundsOf(open(shape, THICKEST))?.top ?? 0;
  const lines = maskWhere(shape, (i) => i < (top + RISE) * shape.width && standsOut(i));
  const straps = keepComponents(
    dilate(close(lines, BREAK), 1),
    (line) => line.runs[0].y < top - RISE && overlaps(line, shape),
  );
  // A thick strap has a clean edge already.
  const missed = keepComponents(
    without(straps, dilate(open(shape, BREAK), BREAK)),
    (part) => part.area > RISE,
  );
  return union(shape, intersection(straps, dilate(missed, BREAK + 1)));
}

/** Follows a straight line up from each peak of the bodice that has no strap yet. */
export function withBrokenStraps(picture: Picture, shape: Mask): Mask {
  const bodice = largestComponent(open(shape, WIRE / 2));
  const box = boundsOf(bodice);
  if (!box) return shape;
  const shareOf = paletteOf(picture, erode(bodice, WIRE));
  const drawn = newMask(shape);
  for (const side of SIDES) {
    const isOnSide = ({ from }: Run) => from < box.left + box.width / 2 === (side === 'left');
    const [peak, top] = [bodice, shape].map((mask) => runsOf(mask).find(isOnSide));
    if (!peak || !top || top.y < peak.y - RISE) continue;
    const strap = lineAbove(picture, peak);
    if (median(strap.map(shareOf)) > OWN_COLOUR) for (const i of strap) drawn.data[i] = 255;
  }
  return union(shape, dilate(drawn, BREAK));
}

/** The pixels of the clearest thin line that rises from a run, as far as it goes. None if it is faint. */
function lineAbove(picture: Picture, { y, from, to }: Run): number[] {
  const clarity = (part: number[]) =>
    quantile(
      part.map((i) => wireAt(picture, i)),
      CLEAR_FROM,
    );
  const ups = steps(-WIRE, LONGEST, WIRE + LONGEST + 1).filter((up) => up < y);
  const lines = steps(from - WIRE, to + WIRE, 25).flatMap((x) =>
    steps(-LEAN, LEAN, 21).map((lean) =>
      ups.map((up) => indexAt(picture, point(x + lean * up, y - up))),
    ),
  );
  const startOf = (line: number[]) => clarity(line.slice(2 * WIRE, 3 * RISE));
  const line = lines[bestOf(0, lines.length - 1, (k) => startOf(lines[k]) + clarity(lines[k]))];
  const contrast = startOf(line);
  const hasEnded = (k: number) => k > RISE && clarity(line.slice(k, k + RISE)) < contrast / 2;
  return contrast > WIRE_CONTRAST
    ? line.slice(
        0,
        line.findIndex((_, k) => hasEnded(k)),
      )
    : [];
}
