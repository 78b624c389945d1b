import { type Point, SIDES } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { boundsOf, crop, paste } from '../../raster/box.ts';
import { keepComponents } from '../../raster/components.ts';
import { invert, newField, newMask } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, subset, without } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { armBones, headAxes, middle, onTorso } from '../skeleton.ts';
import { absent } from './logits.ts';
import { nearBones } from './near-bones.ts';
import { paletteOf } from './palette.ts';
import { readAt, type Scene } from './scene.ts';

/** In spans: half the width of a neck. Beyond it, a logit below `FAINT` is as often a lock or a collar. */
const NECK = 0.19;
const FAINT = 3;

/** The skin of the face, the neck and whatever the neckline shows. */
export async function findFace(scene: Scene, skin: Field): Promise<Field> {
  const head = headAxes(scene.pose);
  const neck = [head.at(0, 2.1)].filter((at) => readAt(skin, at) > 0.4);
  const face = await scene.segment({
    inside: [head.at(-0.4, 0.5), head.at(0.4, 0.5), head.at(0, 1.3), ...neck],
    outside: [head.at(0, -1.45), onTorso(scene.pose, 0, 0.4)],
  });
  // The prompt also answers, here and there, to fair hair and to hands.
  const strays = keepComponents(above(face, 0), (part, largest) => part.area <= 0.15 * largest);
  eachCovered(strays, (i) => (face.data[i] = -3));
  const column = nearBones(
    scene,
    [[head.at(0, 1), middle(scene.pose.ear), onTorso(scene.pose, 0, 0.2)]],
    NECK,
  );
  eachCovered(without(above(face, -1), column), (i, x, y) => {
    if (face.data[i] < FAINT && head.down(x, y) > 1) face.data[i] = -1;
  });
  return face;
}

/** Places round the face, in head units, in each of which one point of hair is sought. */
const ROUND_FACE = [
  { across: [-0.7, 0.7], down: [-2.2, -0.8] },
  { across: [-2, -0.7], down: [-1.2, 0] },
  { across: [0.7, 2], down: [-1.2, 0] },
  { across: [-2, -0.8], down: [0.3, 1.3] },
  { across: [0.8, 2], down: [0.3, 1.3] },
];
const OVER_SHOULDERS = [2, 3, 4].flatMap((down) => [
  { across: [-2.2, -0.4], down: [down - 0.3, down + 0.3] },
  { across: [0.4, 2.2], down: [down - 0.3, down + 0.3] },
]);
/** A point is prompted only this deep inside likely hair, in head units. */
const LEAST_DEPTH = 0.12;
/** In head units from the line through the face, where any hair ends. */
const HAIR_REACH = 3;

function deepestPoints(scene: Scene, places: typeof ROUND_FACE, hair: Mask): Point[] {
  const head = headAxes(scene.pose);
  const box = boundsOf(hair, 2);
  if (!box) return [];
  const depth = paste(newField(scene), distanceTo(invert(crop(hair, box))), box);
  return places.flatMap(({ across, down }) => {
    let deepest: Point[] = [];
    let most = LEAST_DEPTH * head.unit;
    for (const y of steps(down[0], down[1], 9)) {
      for (const at of steps(across[0], across[1], 13).map((x) => head.at(x, y))) {
        if (inFrame(scene, at) && readAt(depth, at) > most)
          [deepest, most] = [[at], readAt(depth, at)];
      }
    }
    return deepest;
  });
}

/** Hair, or whatever covers it: a hat, a hood or a scarf stays on as hair does. */
export async function findHair(scene: Scene, person: Field, face: Field): Promise<Field> {
  const { pose, span, bins } = scene;
  const head = headAxes(pose);
  const arms = SIDES.map((side) => armBones(pose, side).slice(1));
  const isFree = (i: number) =>
    Math.max(person.data[i], scene.outline.data[i] - 2) > 0 && face.data[i] < 0;
  const round = (from: number, to: number) =>
    nearBones(scene, [[head.at(0, from), head.at(0, to)]], (HAIR_REACH * head.unit) / span);
  const crown = subset(
    without(round(-1, 1), nearBones(scene, arms, 0.12)),
    (i, x, y) => isFree(i) && head.down(x, y) <= 1.3 && Math.abs(head.across(x, y)) <= 2.2,
  );
  const onHead = deepestPoints(scene, ROUND_FACE, crown);
  if (onHead.length === 0) return absent(scene);

  const hairColours = paletteOf(bins, crown);
  const chest = newMask(scene);
  for (const down of steps(0.3, 0.6, 20)) {
    for (const across of steps(-1, 1, 30))
      chest.data[indexAt(scene, onTorso(pose, across, down))] = 255;
  }
  const clothColours = paletteOf(bins, chest);
  const isLong = (at: Point) =>
    onHead.some(
      ({ x, y }) => head.down(x, y) > 0.25 && head.across(x, y) * head.across(at.x, at.y) > 0,
    );
  const hanging = deepestPoints(
    scene,
    OVER_SHOULDERS,
    subset(
      round(2, 4),
      (i) => isFree(i) && hairColours[bins[i]] > 0.004 + 3 * clothColours[bins[i]],
    ),
  ).filter(isLong);
  return scene.segment({
    inside: [...onHead, ...hanging],
    outside: [head.at(0, 0.5), head.at(0, 1.3), onTorso(pose, 0, 0.5)],
  });
}
