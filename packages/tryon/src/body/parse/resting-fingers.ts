import { OTHER_SIDE, point, SIDES } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { close, dilate, open } from '../../raster/morphology.ts';
import { paintRuns, runsOf } from '../../raster/runs.ts';
import { intersection, subset } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { armBones } from '../skeleton.ts';
import { ARM_REGION, Region } from '../types.ts';
import { nearBones } from './near-bones.ts';
import type { Scene } from './scene.ts';

/** In spans: how near an upper arm the knuckles rest, how far the fingers reach, and the width of one. */
const HAND = { rests: 0.3, reach: 0.45, finger: 0.05 };
/** The line between two fingers has less than this share of the lightness to either side. */
const CREASE = 0.93;

function isCrease({ width, data }: Field, skin: Mask, i: number): boolean {
  return [2, 2 * width, width + 1, width - 1].some((stride) =>
    [i - stride, i + stride].every((j) => skin.data[j] > 0 && data[i] < CREASE * data[j]),
  );
}

/** Gives a tucked hand the fingers that lie on the other upper arm, known by the lines between them. In place. */
export function claimRestingFingers(scene: Scene, regions: Mask): void {
  const { pose, span, colours } = scene;
  for (const side of SIDES) {
    // A hand that shows whole is found by its bones.
    if (pose.wrist[side].visibility > 0.5) continue;
    const upperArm = armBones(pose, OTHER_SIDE[side]).slice(0, 2);
    if (nearestOn(upperArm, pose.knuckles[side]).distance > HAND.rests * span) continue;
    const arms = maskOfLabels(regions, Region.LeftArm, Region.RightArm);
    const near = subset(
      intersection(arms, nearBones(scene, [[pose.knuckles[side]]], HAND.reach)),
      (_, x, y) => nearestOn(upperArm, point(x, y)).index < 0.9,
    );
    const finger = HAND.finger * span;
    const creases = subset(near, (i) => isCrease(colours.l, arms, i));
    // One line alone is the crook of an elbow.
    const fingers = open(close(creases, finger), 0.6 * finger);
    paintRuns(regions, runsOf(intersection(near, dilate(fingers, 1.2 * finger))), ARM_REGION[side]);
  }
}
