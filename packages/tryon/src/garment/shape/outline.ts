import { distance, dot, point, type Point, type Side, subtract } from '../../geometry/point.ts';
import { resample, smoothLine } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { median, steps } from '../../geometry/series.ts';
import { erode } from '../../raster/morphology.ts';
import { eachCovered } from '../../raster/runs.ts';
import { without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import type { FlatPoint } from '../flat.ts';

export const OUTWARDS = { left: -1, right: 1 } as const;
export const SUFFIX = { left: 'Left', right: 'Right' } as const;
export const TUBE_POINTS = 12;
/** A line down the garment is followed in this many rows. */
const ROWS = 48;

/** Gives a function that brings a seen point onto the cloth's edge, and into a corner that faces `way`. */
export function snapperTo(mask: Mask): (p: FlatPoint, way?: Point) => Point {
  const edge: Point[] = [];
  const rim = without(mask, erode(mask, 1));
  eachCovered(mask, (i, x, y) => {
    const isAtFrame = x === 0 || y === 0 || x === mask.width - 1 || y === mask.height - 1;
    if (rim.data[i] || isAtFrame) edge.push(point(x, y));
  });
  return (p, way = point(0, 0)) => {
    if (p.isMoved) return point(p.x, p.y);
    const cost = (q: Point) => distance(p, q) - dot(subtract(q, p), way);
    return edge.reduce((a, b) => (cost(b) < cost(a) ? b : a));
  };
}

/** The column of the last cloth in a row, towards one side; undefined in a row without any. */
export function outermost(
  { width, height, data }: Mask,
  y: number,
  side: Side,
): number | undefined {
  const start = clamp(Math.round(y), 0, height - 1) * width;
  const row = data.subarray(start, start + width);
  const x = side === 'left' ? row.indexOf(255) : row.lastIndexOf(255);
  return x < 0 ? undefined : x;
}

/**
 * A smooth line of `count` points between two ends. `columnAt` finds it in each row, given where a
 * straight line would be.
 */
export function lineDown(
  from: Point,
  to: Point,
  count: number,
  columnAt: (y: number, straight: number) => number | undefined,
): Point[] {
  const [xs, ys] = [steps(from.x, to.x, ROWS), steps(from.y, to.y, ROWS)];
  const found = ys.map((y, k) => columnAt(y, xs[k]) ?? xs[k]);
  const middle = ys.slice(2, -2).map((y, k) => point(median(found.slice(k, k + 5)), y));
  return resample(smoothLine([from, ...middle, to], 3), count);
}
