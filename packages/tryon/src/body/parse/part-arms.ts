import { add, type Point, scale, type Side, SIDES, subtract, unit } from '../../geometry/point.ts';
import { atIndex, nearestOn, resample } from '../../geometry/polyline.ts';
import { steps } from '../../geometry/series.ts';
import { blur } from '../../raster/blur.ts';
import { area, maskOfLabels, newField } from '../../raster/create.ts';
import { dilate } from '../../raster/morphology.ts';
import { indexAt } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import { intersection, union } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { armBones, frontArm } from '../skeleton.ts';
import { ARM_REGION } from '../types.ts';
import type { Scene } from './scene.ts';

/** In spans: from the wrist to the middle of the fingers, and half a forearm's thickness. */
const HAND = 0.3;
const HALF_ARM = 0.15;
/** A step across a crease costs this many plain steps for each tenth by which it is darker. */
const CREASE_COST = 12;
const SWEEPS = 3;

/** Points that are surely on each arm: all of the front one, and what it leaves of the other. */
function seedsOf({ pose, span }: Scene, side: Side): Point[] {
  const front = frontArm(pose);
  const [, elbow, wrist, knuckles] = armBones(pose, front);
  const fingers = add(
    wrist,
    scale(unit(subtract(knuckles, atIndex([elbow, wrist], 0.6))), HAND * span),
  );
  const onTop = [elbow, wrist, fingers];
  const along = (end: number) => steps(0, end, 60).map((at) => atIndex(armBones(pose, side), at));
  if (side === front) return [...along(1), ...resample(onTop, 60)];
  // A hidden wrist is a guess, and so is the forearm that leads to it.
  return along(pose.wrist[side].visibility > 0.5 ? 3 : 1.4).filter(
    (at) => nearestOn(onTop, at).distance > HALF_ARM * span,
  );
}

/** The cheapest way from a seed to each of `pixels`, which are in rising order. */
function costsFrom(seeds: number[], pixels: number[], toll: Float32Array, width: number) {
  const costs = new Float32Array(toll.length).fill(Infinity);
  for (const seed of seeds) costs[seed] = 0;
  const strides = [1, width - 1, width, width + 1];
  const lengths = [1, Math.SQRT2, 1, Math.SQRT2];
  for (let sweep = 0; sweep < 2 * SWEEPS; sweep++) {
    const way = sweep % 2 ? 1 : -1;
    for (const i of way < 0 ? pixels : pixels.toReversed()) {
      for (let k = 0; k < strides.length; k++) {
        const cost = costs[i + way * strides[k]] + lengths[k] * toll[i];
        if (cost < costs[i]) costs[i] = cost;
      }
    }
  }
  return costs;
}

/** Where bare arms touch, divides them along the dark crease between them. In place. */
export function partArms(scene: Scene, regions: Mask): void {
  // With both hands tucked away, the forearms' bones are too unsure to start from.
  if (scene.pose.wrist[frontArm(scene.pose)].visibility < 0.5) return;
  const [left, right] = SIDES.map((side) => maskOfLabels(regions, ARM_REGION[side]));
  if (!area(intersection(dilate(left, 1), right))) return;
  const { l } = scene.colours;
  const around = blur(l, 0.03 * scene.span).data;
  const toll = newField(l).data;
  const pixels: number[] = [];
  eachCovered(union(left, right), (i) => {
    toll[i] = 1 + 10 * CREASE_COST * Math.max(0, 1 - l.data[i] / around[i]);
    pixels.push(i);
  });
  const isArm = (i: number) => left.data[i] > 0 || right.data[i] > 0;
  const [toLeft, toRight] = SIDES.map((side) => {
    const seeds = seedsOf(scene, side).map((at) => indexAt(scene, at));
    return costsFrom(seeds.filter(isArm), pixels, toll, scene.width);
  });
  for (const i of pixels) {
    if (toLeft[i] !== toRight[i])
      regions.data[i] = ARM_REGION[toLeft[i] < toRight[i] ? 'left' : 'right'];
  }
}
