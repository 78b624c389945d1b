import { type Point, point, type Side, SIDES } from '../../geometry/point.ts';
import { atIndex, nearestOn } from '../../geometry/polyline.ts';
import { steps } from '../../geometry/series.ts';
import { boxAround } from '../../raster/box.ts';
import { colourDistance, labAt } from '../../raster/lab.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { subset, union, without } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { armBones, headAxes, legBones, middle, onTorso, spineAxes } from '../skeleton.ts';
import { nearBones } from './near-bones.ts';
import { readAt, type Scene } from './scene.ts';

/** Forearms and hands lie within this many spans of their bones. */
const FOREARM_REACH = 0.2;
const UPPER_ARM_REACH = 0.16;
const HALF_TORSO = 0.45;
/** A point with less skin likeness than this is safe to prompt as cloth. */
const NOT_SKIN = 0.15;
/** In CIE76: two points this close in colour are taken for one cloth. */
const SAME_CLOTH = 7;

export const clearOfForearms = ({ pose, span }: Scene, at: Point) =>
  SIDES.every(
    (side) => nearestOn(armBones(pose, side).slice(1), at).distance > FOREARM_REACH * span,
  );

/** The pixels of the torso between two levels, without the arms that cross it. */
export function torsoPatch(scene: Scene, from: number, to: number): Mask {
  const spine = spineAxes(scene.pose);
  const arms = SIDES.map((side) => armBones(scene.pose, side));
  const [forearms, upperArms] = [
    nearBones(
      scene,
      arms.map((bones) => bones.slice(1)),
      FOREARM_REACH,
    ),
    // On a turned body the near upper arm lies over the torso.
    nearBones(
      scene,
      arms.map((bones) => bones.slice(0, 2)),
      UPPER_ARM_REACH,
    ),
  ];
  const column = nearBones(scene, [[spine.at(0, from), spine.at(0, to)]], HALF_TORSO);
  return subset(without(column, union(forearms, upperArms)), (i, x, y) => {
    const down = spine.down(x, y);
    return scene.outline.data[i] >= 1 && down > from && down < to;
  });
}

/** How far down the spine the chest starts: higher where the frame shows no more. */
export function chestLevel(scene: Scene): number {
  const bottom = point(middle(scene.pose.shoulder).x, scene.height);
  return Math.min(0.22, spineAxes(scene.pose).down(bottom.x, bottom.y) - 0.1);
}

/** Points that are on the top, whatever its cut. */
export function chestPoints(scene: Scene): Point[] {
  const level = chestLevel(scene);
  return [
    onTorso(scene.pose, 0, level + 0.08),
    ...[-1, 1].map((across) => onTorso(scene.pose, 0.75 * across, level + 0.05)),
    ...[-1, 1].map((across) => onTorso(scene.pose, 0.9 * across, 0.5)),
  ].filter((at) => inFrame(scene, at) && clearOfForearms(scene, at));
}

export function findTop(
  scene: Scene,
  { face, hair, skin }: Record<'face' | 'hair' | 'skin', Field>,
): Promise<Field> {
  const { pose, outline } = scene;
  const isFree = (at: Point) =>
    readAt(outline, at) > 2 && readAt(face, at) < 0 && readAt(hair, at) < 0;
  const outskirts = SIDES.flatMap((side) => [
    onTorso(pose, side === 'left' ? -0.75 : 0.75, 0.02),
    ...[0.25, 0.7].map((at) => atIndex(armBones(pose, side), at)),
  ]);
  const chest = chestPoints(scene);
  const colourAt = (at: Point) => labAt(scene.colours, indexAt(scene, at));
  const offChest = (at: Point) =>
    Math.min(...chest.map((each) => colourDistance(colourAt(each), colourAt(at))));
  const thighs = SIDES.flatMap((side) => [0.2, 0.4].map((at) => atIndex(legBones(pose, side), at)));
  // An arm across the waist cuts the top in two.
  const offThighs = Math.min(...thighs.map(offChest));
  const belly = [-1.1, 0, 1.1]
    .map((across) => onTorso(pose, across, 0.8))
    .filter((at) => offThighs > 2 * SAME_CLOTH && offChest(at) < SAME_CLOTH);
  const inside = [...chest, ...outskirts, ...belly].filter(
    (at) => isFree(at) && readAt(skin, at) < NOT_SKIN,
  );
  const knees = SIDES.map((side) => atIndex(legBones(pose, side), 0.6));
  return scene.segment({
    inside: inside.length > 1 ? inside : chest,
    outside: [headAxes(pose).at(0, 0.5), ...knees.filter((at) => clearOfForearms(scene, at))],
  });
}

/** An arm in its sleeve, which tells that sleeve from the same cloth on the torso. */
export function findSleeve(scene: Scene, side: Side, end: number): Promise<Field> {
  const bones = armBones(scene.pose, side);
  const inside = steps(0.4, Math.min(end, 2) - 0.15, 4).map((at) => atIndex(bones, at));
  return scene.segment({
    inside,
    outside: chestPoints(scene).filter((at) => nearestOn(bones, at).distance > 0.3 * scene.span),
    box: boxAround([bones[0], ...inside, atIndex(bones, end)], 0.19 * scene.span, scene),
  });
}
