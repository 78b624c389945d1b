import { distance, SIDES } from '../../geometry/point.ts';
import { findComponents, keepComponents } from '../../raster/components.ts';
import { invert, maskOfLabels } from '../../raster/create.ts';
import { pointOf } from '../../raster/resample.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { headAxes, middle } from '../skeleton.ts';
import { Material, UNDECIDED } from './material.ts';
import { paletteOf } from './palette.ts';
import { nearBones, type Scene } from './scene.ts';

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
  const { data } = labels;
  if (!data.includes(material)) return;
  const { ids, parts } = findComponents(maskOfLabels(labels, material));
  const support = new Int32Array(parts.length + 1);
  for (let i = 0; i < data.length; i++) if (ids[i] && supports(i)) support[ids[i]]++;
  const isDropped = new Uint8Array(parts.length + 1);
  for (const { id, area: size } of parts) {
    const least = support[id] > 0.15 * size ? LEAST_AREA.any : LEAST_AREA.unsupported;
    // The lower garment is in one piece with what is on the legs.
    const isAdrift = material === Material.Lower && support[id] === 0;
    if (size < least * span * span || isAdrift) isDropped[id] = 1;
  }
  for (let i = 0; i < data.length; i++) if (isDropped[ids[i]]) data[i] = UNDECIDED;
}

/** Removes specks, prints that passed for skin or hair, and whatever is not joined to the person. */
export function dropIslands(scene: Scene, labels: Mask, claims: Field[], likeness: Field): void {
  const { span, pose, bins, width, height } = scene;
  const { data } = labels;
  const person = keepComponents(
    invert(maskOfLabels(labels, Material.Background)),
    (part, largest) => part.area > 0.02 * largest,
  );
  for (let i = 0; i < data.length; i++) if (!person.data[i]) data[i] = Material.Background;

  const topColours = paletteOf(bins, (i) => claims[Material.Upper].data[i] > 1);
  const isWatch = (i: number) =>
    SIDES.some((side) => distance(pose.wrist[side], pointOf(scene, i)) < 0.16 * span);
  const isOnTrunk = nearBones(scene, [[middle(pose.shoulder), middle(pose.hip)]], 0.4);
  const isOddOnTrunk = (i: number) =>
    (likeness.data[i] < 0.05 || claims[Material.Skin].data[i] < -8) && isOnTrunk(i);
  const hips = Math.min(middle(pose.hip).y, height - 3) * width;
  const isClaimed = (material: number) => (i: number) => claims[material].data[i] > 0;
  dropPieces(labels, Material.Background, span, (i) => scene.outline.data[i] < 0 || !isOnTrunk(i));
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
