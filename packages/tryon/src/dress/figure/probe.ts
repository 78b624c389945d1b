import type { Body } from '../../body/types.ts';
import { type Pair, point, type Point, scale } from '../../geometry/point.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import type { Edge } from './types.ts';

/** What `regionAt` gives beyond the photo's edge. */
export const OUT_OF_FRAME = -1;

/** The sign of a distance across the body on each side. */
export const SIGN: Pair<1 | -1> = { left: -1, right: 1 };

export const regionAt = ({ regions }: Body, p: Point): number =>
  inFrame(regions, p) ? regions.data[indexAt(regions, p)] : OUT_OF_FRAME;

export const wornLayerAt = ({ layers }: Body, p: Point): number => layers.data[indexAt(layers, p)];

/** The share of the points that lie on one of the regions. */
export const shareOn = (body: Body, points: Point[], regions: readonly number[]): number =>
  points.filter((p) => regions.includes(regionAt(body, p))).length / (points.length || 1);

export const stepFrom = (origin: Point, direction: Point, length: number): Point =>
  point(origin.x + direction.x * length, origin.y + direction.y * length);

/** How far a walk got, and the region that stopped it before its limit. */
export interface Walk {
  length: number;
  stoppedBy?: number;
}

/** Walks from `origin` over the `inside` regions. */
export function walk(
  body: Body,
  origin: Point,
  direction: Point,
  inside: readonly number[],
  limit: number,
): Walk {
  for (let length = 0; length < limit; length++) {
    const region = regionAt(body, stepFrom(origin, direction, length));
    if (!inside.includes(region)) return { length, stoppedBy: region };
  }
  return { length: limit };
}

/** From a limb's bone to both edges of the `inside` regions, if they lie within `radius` of it. */
export function cutAcross(
  body: Body,
  { centre, out }: { centre: Point; out: Point },
  inside: readonly number[],
  radius: number,
): Record<Edge, Walk> | undefined {
  // A joint can be estimated a little off its limb.
  const start = [0, 0.4, -0.4, 0.8, -0.8, 1.2, -1.2]
    .map((radii) => radii * radius)
    .find((shift) => inside.includes(regionAt(body, stepFrom(centre, out, shift))));
  if (start === undefined) return undefined;
  const edge = (sign: number) => {
    const found = walk(body, stepFrom(centre, out, start), scale(out, sign), inside, 2.6 * radius);
    return { ...found, length: found.length + sign * start - 0.5 };
  };
  return { outer: edge(1), inner: edge(-1) };
}
