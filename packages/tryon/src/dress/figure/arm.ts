import { Region, type Body } from '../../body/types.ts';
import { forBothSides, point, type Pair, type Point, type Side } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { steps } from '../../geometry/series.ts';
import { measureEdges } from './arm-edges.ts';
import { findPocket, isTucked, showsKnuckles } from './hand.ts';
import type { Bones } from './limb.ts';
import { peepsOut } from './peeping.ts';
import { OUT_OF_FRAME, regionAt, SIGN } from './probe.ts';
import { SIDE_ON, sideOnness } from './turn.ts';
import type { Arm } from './types.ts';

/** The far upper arm is behind the chest once the body is turned this much. */
const FAR_TURN = 0.35;
/** In spans: how far out an elbow stands from a hand on the hip. */
const AKIMBO = 0.35;
const SKIN = [Region.LeftArm, Region.RightArm];
const CLOTH = [Region.UpperCloth, Region.LowerCloth];

/** Hot loops run faster when every point has the same fields. */
const placeOf = ({ x, y }: Point) => point(x, y);

/** The share of a stretch of the arm's bones that lies on the given regions. */
function shareOn(body: Body, joints: Point[], from: number, to: number, regions: number[]): number {
  const found = steps(from, to, 8).map((position) => regionAt(body, atIndex(joints, position)));
  return found.filter((region) => regions.includes(region)).length / found.length;
}

const showsHand = (body: Body, side: Side, joints: Point[]) =>
  shareOn(body, joints, 2.05, 2.45, [...SKIN, OUT_OF_FRAME]) > 0.3 || showsKnuckles(body, side);

/** A forearm is behind the trunk when it should be seen over the body, and is not. */
function isBehind(body: Body, side: Side, joints: Point[], away: number): boolean {
  const { elbow, wrist, hip } = body.pose;
  // With the elbow out and no hand to be seen, the hand rests on the back of the hip.
  const beyond = (a: Point, b: Point) => (SIGN[side] * (a.x - b.x)) / body.span;
  const isAkimbo =
    beyond(elbow[side], wrist[side]) > AKIMBO &&
    beyond(wrist[side], hip[side]) > 0 &&
    wrist[side].y > elbow[side].y;
  if (isAkimbo && !showsHand(body, side, joints)) return true;
  if (body.wornSleeve[side] < 1.2) {
    // With no hand to be seen, it is enough that the wrist goes into the clothes.
    const from = showsHand(body, side, joints) || isTucked(body, side) ? 1.2 : 1.7;
    return shareOn(body, joints, from, 1.9, CLOTH) > 0.6;
  }
  if (shareOn(body, joints, 1.8, 2.4, [...SKIN, OUT_OF_FRAME]) > 0 || away < -FAR_TURN)
    return false;
  const isBesideHips = SIGN[side] * (wrist[side].x - hip[side].x) > 0.1 * body.span;
  return (!isBesideHips || away > SIDE_ON) && (away > FAR_TURN || wrist[side].z > elbow[side].z);
}

export function measureArms(body: Body, turn: number, likelyGirth: number): Pair<Arm> {
  const { shoulder, elbow, wrist } = body.pose;
  const pockets = forBothSides((side) => {
    const isNear = SIGN[side] * turn < FAR_TURN;
    const isSleeved = body.wornSleeve[side] > 1.8;
    const guessed = [shoulder[side], elbow[side], wrist[side]];
    return isNear && isSleeved && !showsHand(body, side, guessed)
      ? findPocket(body, wrist[side])
      : undefined;
  });
  const bones = forBothSides((side): Bones => ({
    joints: [placeOf(shoulder[side]), placeOf(elbow[side]), pockets[side] ?? placeOf(wrist[side])],
    outward: SIGN[side] > 0 ? -1 : 1,
  }));
  const edges = measureEdges(body, bones, sideOnness(turn), likelyGirth);
  return forBothSides((side) => ({
    ...bones[side],
    ...edges[side],
    showsHand: showsHand(body, side, bones[side].joints),
    endsInPocket: pockets[side] !== undefined,
    isTucked: isTucked(body, side),
    isFar: SIGN[side] * turn > FAR_TURN,
    isBehind: !pockets[side] && isBehind(body, side, bones[side].joints, SIGN[side] * turn),
    peepsOut: peepsOut(body, bones[side], side),
  }));
}
