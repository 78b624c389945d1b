// Parts of the figure as masks of the photo.
import { forBothSides, type Pair, type Point, type Side } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { newMask } from '../../raster/create.ts';
import { paintDisc, paintPolygon } from '../../raster/shapes.ts';
import type { Mask, Size } from '../../raster/types.ts';
import { middleAt, radiusAt } from './limb.ts';
import { SIGN } from './probe.ts';
import { onTrunk, sliceAt } from './trunk.ts';
import type { Figure, Limb } from './types.ts';

/** Discs this far apart along a limb make a smooth tube. */
const DISCS_PER_BONE = 30;

/** A stretch of a limb, with round ends. `margin` widens it, in pixels, at each position. */
export function paintLimb(
  mask: Mask,
  limb: Limb,
  from: number,
  to: number,
  margin: (position: number) => number,
): Mask {
  for (let position = from; position <= to; position += 1 / DISCS_PER_BONE)
    paintDisc(
      mask,
      middleAt(limb, position),
      Math.max(0, radiusAt(limb, position) + margin(position)),
    );
  return mask;
}

/** One side of the trunk between two depths, moved outwards by a margin in pixels. */
export const sideLine = (
  { trunk }: Figure,
  side: Side,
  from: number,
  to: number,
  margin: number,
): Point[] =>
  steps(from, to, 24).map((depth) =>
    onTrunk(trunk, SIGN[side] * (sliceAt(trunk, depth).reach[side] + margin), depth),
  );

/** Joins two lines that run down each side into one outline. */
export const paintBetween = (mask: Mask, { left, right }: Pair<Point[]>): Mask =>
  paintPolygon(mask, [...left, ...right.toReversed()]);

export const trunkShape = (
  frame: Size,
  figure: Figure,
  from: number,
  to: number,
  margin: number,
): Mask =>
  paintBetween(
    newMask(frame),
    forBothSides((side) => sideLine(figure, side, from, to, margin)),
  );
