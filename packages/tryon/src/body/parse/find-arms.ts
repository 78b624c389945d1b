import {
  add,
  forBothSides,
  OTHER_SIDE,
  type Pair,
  type Point,
  point,
  scale,
  type Side,
  SIDES,
  subtract,
  unit,
} from '../../geometry/point.ts';
import { atIndex, nearestOn } from '../../geometry/polyline.ts';
import { boxAround } from '../../raster/box.ts';
import { inFrame } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, without } from '../../raster/sets.ts';
import type { Field } from '../../raster/types.ts';
import { armBones, onTorso } from '../skeleton.ts';
import { type BareStretch, findBareStretches, segmentBare } from './find-bare-limbs.ts';
import { findSleeve } from './find-top.ts';
import { absent, LIMIT } from './logits.ts';
import { nearBones } from './near-bones.ts';
import type { Scene } from './scene.ts';

/** Past this place on the arm a sleeve needs a prompt of its own. */
const LONG_SLEEVE = 1.1;
/** In spans from its bones, where an arm surely ends. */
const REACH = 0.2;
/** In spans: half the width of a hand. */
const HAND = 0.13;
/** Knuckles less visible than this may be in a pocket, with only cloth round them. */
const PLAINLY_SEEN = 0.92;
/** Along the bones, where the fingers end. */
const FINGERTIPS = 3.6;

export interface Arms {
  bareArms: Pair<Field>;
  /** Asked for only where the sleeve nears the elbow. */
  sleeves: Pair<Field>;
}

/** From the elbow, through the wrist, to the fingertips. */
export const forearmAndHand = ({ pose }: Scene, side: Side): Point[] =>
  [1, 2, FINGERTIPS].map((at) => atIndex(armBones(pose, side), at));

/** An arm's bare stretches, less the other's hand lying on its sleeve. */
function stretchesOn(scene: Scene, skin: Field, side: Side): BareStretch[] {
  const hand = forearmAndHand(scene, OTHER_SIDE[side]).slice(1);
  const isOtherHand = (at: Point) => nearestOn(hand, at).distance < REACH * scene.span;
  return findBareStretches(scene, skin, armBones(scene.pose, side), [0, 3.2]).filter(
    ({ points }, k, all) => k === all.length - 1 || !points.every(isOtherHand),
  );
}

/** Beside tan cloth a hand cannot be found by colour, and its prompt runs on unless it is boxed. */
function segmentHand(scene: Scene, side: Side): Promise<Field> {
  const [forearm, hand, fingers] = [1.6, 2.8, 3.5].map((at) =>
    atIndex(armBones(scene.pose, side), at),
  );
  const isOpen = scene.pose.knuckles[side].visibility > PLAINLY_SEEN;
  const inwards = unit(subtract(onTorso(scene.pose, 0, 0.8), hand));
  const beside = add(hand, scale(inwards, HAND * scene.span));
  const room = scale(point(1, 1), HAND * scene.span);
  return scene.segment({
    inside: [hand],
    outside: isOpen ? [forearm] : [forearm, beside],
    box: boxAround(
      [add(hand, room), subtract(hand, room), isOpen ? fingers : hand],
      0.04 * scene.span,
      scene,
    ),
  });
}

/** A prompt for an arm also answers faintly to the chest or a thigh. Takes that out, in place. */
export function confineToArms(scene: Scene, logits: Field): void {
  const bones = SIDES.map((side) => [scene.pose.shoulder[side], ...forearmAndHand(scene, side)]);
  eachCovered(without(above(logits, -LIMIT), nearBones(scene, bones, 1.2 * REACH)), (i) => {
    if (logits.data[i] < LIMIT) logits.data[i] = -LIMIT;
  });
}

export async function findArms(scene: Scene, skin: Field, hasTanTop: boolean): Promise<Arms> {
  const stretches = forBothSides((side) => stretchesOn(scene, skin, side));
  const cuffs = forBothSides((side) => Math.min(stretches[side].at(0)?.from ?? 2, 2));
  const segmentArm = (side: Side) => {
    const { visibility, ...hand } = scene.pose.knuckles[side];
    const isBoxed =
      (hasTanTop || stretches[side].length === 0) &&
      cuffs[side] > 1.5 &&
      visibility > 0.5 &&
      inFrame(scene, hand);
    return isBoxed ? segmentHand(scene, side) : segmentBare(scene, stretches[side]);
  };
  // Bare arms share a prompt. Two hands are too small and too far apart for one.
  const shared =
    Math.max(cuffs.left, cuffs.right) < LONG_SLEEVE
      ? await segmentBare(scene, [...stretches.left, ...stretches.right])
      : undefined;
  const bareArms = {
    left: shared ?? (await segmentArm('left')),
    right: shared ?? (await segmentArm('right')),
  };
  for (const side of SIDES) confineToArms(scene, bareArms[side]);
  const sleeves = forBothSides(() => absent(scene));
  if (Math.min(cuffs.left, cuffs.right) >= LONG_SLEEVE) {
    for (const side of SIDES.filter((each) => inFrame(scene, scene.pose.elbow[each]))) {
      sleeves[side] = await findSleeve(scene, side, cuffs[side]);
    }
  }
  return { bareArms, sleeves };
}
