import { dot, type Point, scale, subtract, turned, unit } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { valueAt } from '../../geometry/series.ts';
import { stepFrom } from './probe.ts';
import type { Bones, Edge, Limb } from './types.ts';

export interface LimbFrame {
  centre: Point;
  /** Unit vectors along the bone, and square to it towards the outer edge. */
  along: Point;
  out: Point;
}

export function frameAt({ joints, outward }: Bones, position: number): LimbFrame {
  const bone = position > 1 ? 1 : 0;
  const along = unit(subtract(joints[bone + 1], joints[bone]));
  return { centre: atIndex(joints, position), along, out: scale(turned(along), outward) };
}

/** How far the middle joint is bent, in radians, and which edge is on the inside of the bend. */
export function bendOf(bones: Bones): { angle: number; inside: Edge } {
  const [upper, lower] = [frameAt(bones, 0), frameAt(bones, 2)];
  return {
    angle: Math.acos(clamp(dot(upper.along, lower.along), -1, 1)),
    inside: dot(lower.along, upper.out) > 0 ? 'outer' : 'inner',
  };
}

/** In radians: an arm bent less than this hangs beside the trunk. */
const HANGING = 1;

export const isHanging = (arm: Bones): boolean => bendOf(arm).angle < HANGING;

export const reachAt = (limb: Limb, edge: Edge, position: number): number =>
  valueAt(limb[edge], (position / 2) * (limb[edge].length - 1));

export function innerEdgeAt(limb: Limb, position: number): Point {
  const { centre, out } = frameAt(limb, position);
  return stepFrom(centre, out, -reachAt(limb, 'inner', position));
}

export const radiusAt = (limb: Limb, position: number): number =>
  (reachAt(limb, 'outer', position) + reachAt(limb, 'inner', position)) / 2;

/** The middle of the flesh, which may lie off the bone. */
export function middleAt(limb: Limb, position: number): Point {
  const { centre, out } = frameAt(limb, position);
  return stepFrom(centre, out, reachAt(limb, 'outer', position) - radiusAt(limb, position));
}
