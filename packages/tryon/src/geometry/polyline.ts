import { between, distance, type Point } from './point.ts';
import { clamp } from './scalar.ts';

export const lengthOf = (line: readonly Point[]): number =>
  line.reduce((sum, p, i) => (i ? sum + distance(line[i - 1], p) : 0), 0);

/** The point at a fractional index; beyond either end, the end segment carries straight on. */
export function atIndex(line: readonly Point[], index: number): Point {
  const first = clamp(Math.floor(index), 0, line.length - 2);
  return between(line[first], line[first + 1], index - first);
}

/** The fractional index that lies `length` along the line; beyond the end it carries on. */
export function indexAtLength(line: readonly Point[], length: number): number {
  let left = length;
  for (let i = 0; ; i++) {
    const step = distance(line[i], line[i + 1]);
    if (left <= step || i === line.length - 2) return i + (step ? left / step : 0);
    left -= step;
  }
}

/** `count` points, evenly spaced along the line, both ends included. */
export function resample(line: readonly Point[], count: number): Point[] {
  const step = lengthOf(line) / (count - 1);
  return Array.from({ length: count }, (_, i) => atIndex(line, indexAtLength(line, i * step)));
}

/** Rounds off corners and jitter. The ends stay where they are. */
export function smoothLine(line: readonly Point[], passes: number): Point[] {
  if (passes <= 0) return [...line];
  const smoothed = line.map((p, i) =>
    i === 0 || i === line.length - 1 ? p : between(p, between(line[i - 1], line[i + 1])),
  );
  return smoothLine(smoothed, passes - 1);
}

/** The fractional index of the line's nearest point to `p`, and how far away that is. */
export function nearestOn(line: readonly Point[], p: Point): { index: number; distance: number } {
  let [index, least] = [0, Infinity];
  for (let i = 0; i < line.length - 1; i++) {
    const { x, y } = line[i];
    const dx = line[i + 1].x - x;
    const dy = line[i + 1].y - y;
    const t = clamp(((p.x - x) * dx + (p.y - y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
    const squared = (x + t * dx - p.x) ** 2 + (y + t * dy - p.y) ** 2;
    if (squared >= least) continue;
    index = i + t;
    least = squared;
  }
  return { index, distance: Math.sqrt(least) };
}

/** The point at `t`, from 0 to 1, on the Bézier curve with these control points. */
export function onCurve(controls: readonly Point[], t: number): Point {
  if (controls.length === 1) return controls[0];
  return onCurve(
    controls.slice(1).map((p, i) => between(controls[i], p, t)),
    t,
  );
}
