import type { Body } from '../../body/types.ts';
import { measureArms } from './arm.ts';
import { measureShoulders } from './shoulder.ts';
import { depthOfLevel, measureTrunk, sliceAt } from './trunk.ts';
import { breadthOf, turnOf } from './turn.ts';
import type { Figure } from './types.ts';

/** In spans, clothes included. */
const USUAL_WAIST = 1;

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
