import type { Body } from '../../body/types.ts';
import { distance, forBothSides } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { measureArms } from './arm.ts';
import { measureShoulder } from './shoulder.ts';
import { measureTrunk } from './trunk.ts';
import type { Figure } from './types.ts';

/** A chest is about this deep for its width. */
const CHEST_DEPTH = 0.75;
/** The pose model overstates depth about twofold. */
const DEPTH_TRUST = 0.5;

/** The share of its full width that a chest shows, for the sine of its turn. */
export const breadthOf = (turn: number): number =>
  Math.sqrt(1 - turn * turn * (1 - CHEST_DEPTH * CHEST_DEPTH));

function turnOf({ pose: { shoulder } }: Body): number {
  const away = DEPTH_TRUST * (shoulder.right.z - shoulder.left.z);
  return clamp(away / Math.hypot(away, distance(shoulder.left, shoulder.right)), -0.9, 0.9);
}

export function measureFigure(body: Body): Figure {
  const turn = turnOf(body);
  const arms = measureArms(body);
  const trunk = measureTrunk(body, arms, breadthOf(turn));
  const shoulders = forBothSides((side) => measureShoulder(body, trunk, arms[side], side));
  return { trunk, shoulders, arms, turn };
}
