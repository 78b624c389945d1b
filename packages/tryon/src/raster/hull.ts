import { cross, point, type Point, subtract } from '../geometry/point.ts';
import { interpolate } from '../geometry/series.ts';
import type { Run } from './runs.ts';

/** The convex hull of runs that are in reading order. */
export function hullOf(runs: Run[]): Run[] {
  const sideOf = (outwards: number, end: (run: Run) => number) => {
    const corners: Point[] = [];
    const isDent = (next: Point) => {
      const [a, b] = corners.slice(-2);
      return b && outwards * cross(subtract(b, a), subtract(next, b)) <= 0;
    };
    for (const run of runs) {
      const next = point(end(run), run.y);
      const last = corners.at(-1);
      if (last?.y === next.y) {
        if (outwards * (next.x - last.x) < 0) continue;
        corners.pop();
      }
      while (isDent(next)) corners.pop();
      corners.push(next);
    }
    corners.push(corners[corners.length - 1]);
    const [ys, xs] = [corners.map(({ y }) => y), corners.map(({ x }) => x)];
    return (y: number) => Math.round(interpolate(ys, xs, y));
  };
  const [left, right] = [sideOf(-1, ({ from }) => from), sideOf(1, ({ to }) => to)];
  const top = runs[0].y;
  return Array.from({ length: runs[runs.length - 1].y - top + 1 }, (_, row) => ({
    y: top + row,
    from: left(top + row),
    to: right(top + row),
  }));
}
