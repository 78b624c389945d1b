import type { Body } from '../../body/types.ts';
import { add, scale, type Pair, type Point } from '../../geometry/point.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';

/** What `regionAt` gives beyond the photo's edge. */
export const OUT_OF_FRAME = -1;

/** The sign of a distance across the body on each side. */
export const SIGN: Pair<1 | -1> = { left: -1, right: 1 };

export const regionAt = ({ regions }: Body, p: Point): number =>
  inFrame(regions, p) ? regions.data[indexAt(regions, p)] : OUT_OF_FRAME;

export const stepFrom = (origin: Point, direction: Point, length: number): Point =>
  add(origin, scale(direction, length));

/** Walks from `origin` over the `inside` regions. Gives how far it got, and what stopped it. */
export function walk(
  body: Body,
  origin: Point,
  direction: Point,
  inside: readonly number[],
  limit: number,
): { length: number; stoppedBy?: number } {
  for (let length = 0; length < limit; length++) {
    const region = regionAt(body, stepFrom(origin, direction, length));
    if (!inside.includes(region)) return { length, stoppedBy: region };
  }
  return { length: limit };
}
