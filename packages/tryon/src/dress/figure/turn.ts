import type { Body } from '../../body/types.ts';
import { distance } from '../../geometry/point.ts';
import { clamp, smoothstep } from '../../geometry/scalar.ts';

/** The pose model overstates depth about twofold. */
const DEPTH_TRUST = 0.5;
/** A chest is about this deep for its width. */
const CHEST_THICKNESS = 0.75;
/** Past this turn, the arms lie over the trunk and not beside it, so the outline is the trunk's. */
export const SIDE_ON = 0.8;

/** How far the chest is turned towards the picture's right, as a sine. */
export function turnOf({ pose: { shoulder } }: Body): number {
  const away = DEPTH_TRUST * (shoulder.right.z - shoulder.left.z);
  return clamp(away / Math.hypot(away, distance(shoulder.left, shoulder.right)), -0.9, 0.9);
}

/** From 0 for a body that shows its front, to 1 for one seen from the side. */
export const sideOnness = (turn: number): number => smoothstep(0.65, 0.9, Math.abs(turn));

/** The share of its full width that a turned chest shows. */
export const breadthOf = (turn: number): number =>
  Math.sqrt(1 - turn * turn * (1 - CHEST_THICKNESS ** 2));
