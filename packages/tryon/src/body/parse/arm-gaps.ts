import { SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { heightOf, piecesOf } from '../../raster/components.ts';
import { area, maskOfLabels } from '../../raster/create.ts';
import { colourDistance, labAt, type LabPlanes } from '../../raster/lab.ts';
import { paintRuns } from '../../raster/runs.ts';
import { above, intersection, subset } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { armBones } from '../skeleton.ts';
import { Material } from './material.ts';
import { nearBones } from './near-bones.ts';
import type { Scene } from './scene.ts';

/** In spans from an arm's bones: where the wall can show between it and the trunk. */
const BESIDE_ARM = 0.28;
/** In CIE76: the wall is a little shaded there. */
const LIKE_WALL = 12;
/** With this share of the top near the wall's colour, a slit cannot be told from a fold or a print. */
const MOST_ALIKE = 0.02;
/** In spans: a gap is at least this tall, where a pale cuff or a fleck of a print is not. */
const LEAST_HEIGHT = 0.1;

/** Gives the backdrop the slits between a sleeve and the trunk, which every model bridges. In place. */
export function openArmGaps(scene: Scene, labels: Mask, top: Field, wall: LabPlanes): void {
  const { pose, span, colours } = scene;
  const arms = SIDES.map((side) => [0.4, 1, 2].map((at) => atIndex(armBones(pose, side), at)));
  const worn = maskOfLabels(labels, Material.Upper);
  const offWall = (i: number) => colourDistance(labAt(colours, i), labAt(wall, i));
  const sample = subset(intersection(worn, above(top, 1)), (i) => i % 7 === 0);
  const alike = subset(sample, (i) => offWall(i) < 2 * LIKE_WALL);
  if (area(alike) >= MOST_ALIKE * area(sample)) return;
  const slits = subset(
    intersection(worn, nearBones(scene, arms, BESIDE_ARM)),
    (i) => top.data[i] < 2 && offWall(i) < LIKE_WALL,
  );
  for (const piece of piecesOf(slits)) {
    const height = heightOf(piece);
    if (height > LEAST_HEIGHT * span && piece.area < 0.5 * height * height)
      paintRuns(labels, piece.runs, Material.Background);
  }
}
