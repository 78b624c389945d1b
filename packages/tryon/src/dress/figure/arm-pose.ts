import { armBones } from '../../body/skeleton.ts';
import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import { between, point, type Point, type Side } from '../../geometry/point.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { inFrame } from '../../raster/resample.ts';
import { ARM, BARE_FROM, usualRadius } from './anatomy.ts';
import { frameAt, isHanging } from './limb.ts';
import { pixelsOf } from './parts.ts';
import { cutAcross, OUT_OF_FRAME, shareOn, SIGN, stepFrom } from './probe.ts';
import { fromShoulders, onTrunk } from './trunk.ts';
import { SIDE_ON } from './turn.ts';
import type { Bones, Column, PosedArm } from './types.ts';

/** The far upper arm is behind the chest once the body is turned this much. */
const FAR_TURN = 0.35;
/** A hand shows if there is this `area` of its skin, in square spans, within `radius` spans of its fingers. */
const HAND = { radius: 0.24, area: 0.011 };
/** A forearm that points down less steeply than this lies across the body. */
const HANGING_FOREARM = 0.45;
/** In spans from the spine: a hidden hand further out than this has nothing to hide under. */
const OVER_BODY = 0.55;
/** An arm that shows less than this share of its width is half hidden. */
const SHOWN = 0.62;
/** A hand in a pocket is put behind the hip, this many spans from the spine and above the joint. */
const BEHIND_HIP = { across: 0.3, above: 0.12 };

function showsHand(body: Body, side: Side): boolean {
  const { wrist, knuckles } = body.pose;
  const fingers = between(wrist[side], knuckles[side], 1.3);
  const skin = new PixelSet(body.photo)
    .addDisc(fingers, HAND.radius * body.span)
    .and(pixelsOf(body, ARM_REGION[side]));
  const hand = steps(0.3, 1.3, 6).map((along) => between(wrist[side], knuckles[side], along));
  const inFront = [Region.Carried, Region.Hair, Region.Face, OUT_OF_FRAME];
  return skin.count() > HAND.area * body.span ** 2 || shareOn(body, hand, inFront) > 0.6;
}

/** The wrist, moved across the forearm so that a sleeve leads into the middle of the hand. */
function aimAtHand(body: Body, side: Side, bones: Bones): Point {
  const [, elbow, wrist] = bones.joints;
  const position = Math.max(2, body.wornSleeve[side] + 0.08);
  const frame = frameAt(bones, position);
  const radius = 1.6 * usualRadius(ARM, 2) * body.span;
  const cut = cutAcross(body, frame, [ARM_REGION[side]], radius);
  if (!cut || cut.outer.length + cut.inner.length > 2.6 * radius) return wrist;
  const middle = stepFrom(frame.centre, frame.out, (cut.outer.length - cut.inner.length) / 2);
  return between(elbow, middle, 1 / (position - 1));
}

/** Whether the worn clothes hide much of a bare forearm's width. */
function isHalfHidden(body: Body, side: Side, bones: Bones): boolean {
  const start = Math.max(0.9, body.wornSleeve[side] + 0.15);
  const positions = steps(start, 1.9, 10);
  const hidden = positions.filter((position) => {
    const frame = frameAt(bones, position);
    const radius = body.span * usualRadius(ARM, position);
    const cut = cutAcross(body, frame, [ARM_REGION[side]], radius);
    return cut
      ? cut.outer.length + cut.inner.length < 2 * SHOWN * radius
      : inFrame(body.photo, frame.centre);
  });
  return hidden.length > 0.4 * positions.length;
}

/** Where an arm's bones lie, and what becomes of its hand. */
export function poseArm(body: Body, column: Column, side: Side, turn: number): PosedArm {
  const { pose, span } = body;
  // Hot loops run faster when every point has the same fields.
  const [shoulder, elbow, wrist] = armBones(pose, side).map(({ x, y }) => point(x, y));
  const seen: Bones = { joints: [shoulder, elbow, wrist], outward: side === 'left' ? 1 : -1 };
  const isFar = SIGN[side] * turn > FAR_TURN;
  const isSleeved = body.wornSleeve[side] >= BARE_FROM || isForearmOnCloth(body, side);
  const ending = (hand: PosedArm['hand'], end: Point): PosedArm => ({
    joints: [shoulder, elbow, end],
    outward: seen.outward,
    hand,
    isFar,
    peepsOut:
      isHanging(seen) &&
      -SIGN[side] * turn < SIDE_ON &&
      (isFar || (isSleeved ? hand === 'behind' : isHalfHidden(body, side, seen))),
  });
  if (showsHand(body, side)) return ending('shown', aimAtHand(body, side, seen));
  const fromSpine = (SIGN[side] * fromShoulders(column, wrist).across) / span;
  const isFolded = frameAt(seen, 2).along.y < HANGING_FOREARM;
  // Seen from the side, the near arm lies over the trunk all the way to its pocket.
  const isNearest = -SIGN[side] * turn > SIDE_ON;
  if (isNearest || (isFolded && fromSpine < (isFar ? 0 : OVER_BODY)))
    return ending('tucked', wrist);
  if (!isSleeved) return ending('behind', wrist);
  // The pocket goes with the worn coat, and would leave a sleeve that ends in the air.
  const depth = column.depth.hip - BEHIND_HIP.above * span;
  return ending('behind', onTrunk(column, SIGN[side] * BEHIND_HIP.across * span, depth));
}

/** From 0 to 1: how far the arm is behind the trunk at a position along it. */
export function behindTrunk({ isFar, hand, peepsOut }: PosedArm, position: number): number {
  const elbow = peepsOut ? 0.75 : 1;
  return mix(
    Number(isFar),
    Number(peepsOut || hand === 'behind'),
    smoothstep(elbow - 0.25, elbow, position),
  );
}

/** Whether the photo shows the worn top all the way from an elbow to its wrist. */
export function isForearmOnCloth(body: Body, side: Side): boolean {
  const { elbow, wrist } = body.pose;
  const forearm = steps(0, 1, 8).map((along) => between(elbow[side], wrist[side], along));
  return shareOn(body, forearm, [Region.UpperCloth]) === 1;
}
