import type { Body } from '../../body/types.ts';
import { distance } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { measureArms } from './arm.ts';
import { measureShoulders } from './shoulder.ts';
import { breadthOf, depthOfLevel, measureTrunk, sliceAt } from './trunk.ts';
import type { Figure } from './types.ts';

/** In spans, clothes included. */
const USUAL_WAIST = 1;
/** The pose model overstates depth about twofold. */
const DEPTH_TRUST = 0.5;

function turnOf({ pose: { shoulder } }: Body): number {
  const away = DEPTH_TRUST * (shoulder.right.z - shoulder.left.z);
  return clamp(away / Math.hypot(away, distance(shoulder.left, shoulder.right)), -0.9, 0.9);
}

export function measureFigure(body: Body): Figure {
  const turn = turnOf(body);
  // Arms and trunk hide each other's edges, so each is measured with the other's help.
  const roughTrunk = measureTrunk(body, measureArms(body, turn, 1), turn);
  const { reach } = sliceAt(roughTrunk, depthOfLevel(roughTrunk, -0.3));
  const arms = measureArms(
    body,
    turn,
    (reach.left + reach.right) / (USUAL_WAIST * breadthOf(turn) * body.span),
  );
  const trunk = measureTrunk(body, arms, turn);
  const shoulders = measureShoulders(body, trunk, arms, turn);
  return { trunk, shoulders, arms, turn };
}
