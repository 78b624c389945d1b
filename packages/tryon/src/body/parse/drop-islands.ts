import { distance, SIDES } from '../../geometry/point.ts';
import { keepComponents, piecesOf } from '../../raster/components.ts';
import { invert, maskOfLabels } from '../../raster/create.ts';
import { pointOf } from '../../raster/resample.ts';
import { paintRuns, runsOf } from '../../raster/runs.ts';
import { above } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { headAxes, middle } from '../skeleton.ts';
import { Material, UNDECIDED } from './material.ts';
import { nearBones } from './near-bones.ts';
import { paletteOf } from './palette.ts';
import type { Scene } from './scene.ts';

/** Patches smaller than this, in square spans, take the material round them. */
const LEAST_AREA = { any: 0.0007, unsupported: 0.03 };
/** A scrap is the top's when its colours make up this share of the top, on average. */
const TOP_COLOUR_SHARE = 0.01;

/** Gives each undecided pixel the nearest decided label, in place. */
function growIntoUndecided({ width, data }: Mask): void {
  const neighbours = (i: number) => [
    i % width ? i - 1 : i,
    (i + 1) % width ? i + 1 : i,
    i - width,
    i + width,
  ];
  const queue: number[] = [];
  for (let i = data.indexOf(UNDECIDED); i >= 0; i = data.indexOf(UNDECIDED, i + 1)) {
    queue.push(...neighbours(i).filter((j) => (data[j] ?? UNDECIDED) !== UNDECIDED));
  }
  for (const from of queue) {
    for (const to of neighbours(from)) {
      if (data[to] !== UNDECIDED) continue;
      data[to] = data[from];
      queue.push(to);
    }
  }
}

/** Marks as undecided the pieces of a material that are specks, or small with too little support. */
function dropPieces(
  labels: Mask,
  material: number,
  span: number,
  supports: (index: number) => boolean,
): void {
  for (const { runs, area: size } of piecesOf(maskOfLabels(labels, material))) {
    const isLarge = size >= LEAST_AREA.unsupported * span * span;
    // The lower garment is in one piece with what is on the legs.
    if (isLarge && material !== Material.Lower) continue;
    let support = 0;
    for (const { y, from, to } of runs) {
      for (let x = from; x < to; x++) if (supports(y * labels.width + x)) support++;
    }
    const isKept = isLarge
      ? support > 0
      : support > 0.15 * size && size >= LEAST_AREA.any * span * span;
    if (isKept) continue;
    // A waistband that shows above the hands goes with the top, lest it be taken for those hands.
    const isUnderTop =
      material === Material.Lower &&
      !isLarge &&
      runs.some(({ y, from }) => labels.data[(y - 1) * labels.width + from] === Material.Upper);
    paintRuns(labels, runs, isUnderTop ? Material.Upper : UNDECIDED);
  }
}

/** Removes specks, prints that passed for skin or hair, and whatever is not joined to the person. */
export function dropIslands(scene: Scene, labels: Mask, claims: Field[], likeness: Field): void {
  const { span, pose, bins, width, height } = scene;
  const strays = keepComponents(
    invert(maskOfLabels(labels, Material.Background)),
    (part, largest) => part.area <= 0.02 * largest,
  );
  paintRuns(labels, runsOf(strays), Material.Background);

  const topColours = paletteOf(bins, above(claims[Material.Upper], 1));
  const isWatch = (i: number) =>
    SIDES.some((side) => distance(pose.wrist[side], pointOf(scene, i)) < 0.16 * span);
  const trunk = nearBones(scene, [[middle(pose.shoulder), middle(pose.hip)]], 0.4);
  const isOddOnTrunk = (i: number) =>
    (likeness.data[i] < 0.05 || claims[Material.Skin].data[i] < -8) && trunk.data[i] > 0;
  const hips = Math.min(middle(pose.hip).y, height - 3) * width;
  const isClaimed = (material: number) => (i: number) => claims[material].data[i] > 0;
  dropPieces(labels, Material.Background, span, (i) => scene.outline.data[i] < 0 || !trunk.data[i]);
  for (const material of [Material.Hair, Material.Skin, Material.Shoes])
    dropPieces(labels, material, span, isClaimed(material));
  // An arm often cuts off a scrap of the top, which no prompt then reaches.
  const isScrap = (i: number) =>
    (topColours[bins[i]] > TOP_COLOUR_SHARE || isOddOnTrunk(i)) && !isWatch(i);
  const head = headAxes(pose);
  const isByJaw = (i: number) => distance(head.at(0, 1), pointOf(scene, i)) < 1.5 * head.unit;
  const isBeard = (i: number) => distance(head.at(0, 1.3), pointOf(scene, i)) < head.unit;
  dropPieces(
    labels,
    Material.Upper,
    span,
    (i) => (isClaimed(Material.Upper)(i) || (isScrap(i) && !isByJaw(i))) && !isBeard(i),
  );
  dropPieces(labels, Material.Lower, span, (i) => i > hips && isClaimed(Material.Lower)(i));
  growIntoUndecided(labels);
}
