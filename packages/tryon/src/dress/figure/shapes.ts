// Parts of the figure as pixels of the photo.
import type { Point, Side } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import type { Size } from '../../raster/types.ts';
import { middleAt, radiusAt } from './limb.ts';
import { SIGN } from './probe.ts';
import { onTrunk, sliceAt } from './trunk.ts';
import type { Figure, Limb } from './types.ts';

/** Discs this far apart along a limb make a smooth tube. */
const DISCS_PER_BONE = 30;

/** Adds a stretch of a limb, with round ends. `margin` widens it, in pixels, at each position. */
export function addLimb(
  shape: PixelSet,
  limb: Limb,
  from: number,
  to: number,
  margin: (position: number) => number,
): PixelSet {
  for (let position = from; position <= to; position += 1 / DISCS_PER_BONE)
    shape.addDisc(middleAt(limb, position), radiusAt(limb, position) + margin(position));
  return shape;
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

/** What lies between two lines that run down each side. */
export const shapeBetween = (frame: Size, lineOf: (side: Side) => Point[]): PixelSet =>
  new PixelSet(frame).addPolygon([...lineOf('left'), ...lineOf('right').toReversed()]);

export const trunkShape = (
  frame: Size,
  figure: Figure,
  from: number,
  to: number,
  margin: number,
): PixelSet => shapeBetween(frame, (side) => sideLine(figure, side, from, to, margin));
