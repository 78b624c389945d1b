import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import { forBothSides, type Side, SIDES } from '../../geometry/point.ts';
import { ARM, CROTCH, LEG } from './anatomy.ts';
import { poseArm } from './arm-pose.ts';
import { bareGirths, estimateGirth, limbGirth } from './girth.ts';
import { poseLeg, seatedness } from './leg-pose.ts';
import { fleshOut, sightLimb, type WornLimb } from './limb-edges.ts';
import { measureShoulders } from './shoulder.ts';
import { measureColumn } from './spine.ts';
import { sightFlank, widenColumn } from './trunk-width.ts';
import { levelOfDepth } from './trunk.ts';
import { breadthOf, SIDE_ON, turnOf } from './turn.ts';
import type { Figure } from './types.ts';

const WORN_ON_LEGS = [Region.LowerCloth, Region.UpperCloth];

/** Both limbs of a kind, as the photo shows them. */
function sightPair(body: Body, limbOf: (side: Side) => WornLimb) {
  const limbs = forBothSides(limbOf);
  const sightings = forBothSides((side) => sightLimb(body, limbs[side]));
  const bare = SIDES.flatMap((side) => bareGirths(body, limbs[side].shape, sightings[side]));
  const edgesOf = (side: Side, girth: number) =>
    fleshOut(body, limbs[side], sightings[side], limbGirth(bare, girth));
  return { bare, edgesOf };
}

/** The body under the worn clothes: an average one on these joints, made to agree with what really shows. */
export function measureFigure(body: Body): Figure {
  const turn = turnOf(body);
  const column = measureColumn(body);
  const armPoses = forBothSides((side) => poseArm(body, column, side, turn));
  const legPoses = forBothSides((side) => poseLeg(body, column, side));
  const seenArms = sightPair(body, (side) => ({
    bones: armPoses[side],
    shape: ARM,
    skin: ARM_REGION[side],
    cloth: [Region.UpperCloth],
    hem: body.wornSleeve[side],
  }));
  const seenLegs = sightPair(body, (side) => ({
    bones: legPoses[side],
    shape: LEG,
    skin: Region.LegSkin,
    cloth: WORN_ON_LEGS,
    hem: body.wornHem[side],
  }));
  const flanks = column.slices
    .filter((_, i) => levelOfDepth(column, i * column.spacing) < CROTCH)
    .map((rib) =>
      forBothSides((side) => sightFlank(body, armPoses, side, rib, Math.abs(turn) > SIDE_ON)),
    );

  const breadth = breadthOf(turn);
  const girth = estimateGirth(body, column, flanks, [...seenArms.bare, ...seenLegs.bare], breadth);
  const arms = forBothSides((side) => ({ ...armPoses[side], ...seenArms.edgesOf(side, girth) }));
  const legs = forBothSides((side) => ({ ...legPoses[side], ...seenLegs.edgesOf(side, girth) }));
  const trunk = widenColumn(body, column, flanks, legs, girth, breadth);
  const shoulders = measureShoulders(body, trunk, arms, turn);
  return { trunk, shoulders, arms, legs, girth, turn, seated: seatedness(legPoses) };
}
