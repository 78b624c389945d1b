import { newMask } from './create.ts';
import { paintRuns, type Run, runsOf } from './runs.ts';
import { union } from './sets.ts';
import type { Mask, Size } from './types.ts';

export interface Component {
  id: number;
  area: number;
  touchesFrame: boolean;
  runs: Run[];
}

/** Joins each run to those that it meets in the row above (union-find). */
export function joinRuns(runs: Run[], { width, height }: Size): Component[] {
  const parents = new Int32Array(runs.length);
  const rootOf = (start: number) => {
    let k = start;
    while (parents[k] !== k) k = parents[k] = parents[parents[k]];
    return k;
  };
  let first = 0;
  runs.forEach(({ y, from, to }, k) => {
    parents[k] = k;
    while (runs[first].y < y - 1 || (runs[first].y < y && runs[first].to <= from)) first++;
    for (let other = first; runs[other].y < y && runs[other].from < to; other++) {
      const [one, two] = [rootOf(k), rootOf(other)];
      parents[Math.max(one, two)] = Math.min(one, two);
    }
  });
  const parts = new Map<number, Component>();
  runs.forEach((run, k) => {
    const root = rootOf(k);
    if (root === k) parts.set(k, { id: parts.size + 1, area: 0, touchesFrame: false, runs: [] });
    const part = parts.get(root)!;
    part.runs.push(run);
    part.area += run.to - run.from;
    part.touchesFrame ||= run.from === 0 || run.to === width || run.y === 0 || run.y === height - 1;
  });
  return [...parts.values()];
}

/** The four-connected pieces of the pixels that are at least half covered, topmost first. */
export const piecesOf = (mask: Mask): Component[] => joinRuns(runsOf(mask), mask);

export const maskOfPieces = (size: Size, pieces: Component[]): Mask =>
  pieces.reduce((mask, { runs }) => paintRuns(mask, runs), newMask(size));

export function keepComponents(
  mask: Mask,
  keep: (part: Component, largestArea: number) => boolean,
): Mask {
  const parts = piecesOf(mask);
  const largest = parts.reduce((most, part) => Math.max(most, part.area), 0);
  return maskOfPieces(
    mask,
    parts.filter((part) => keep(part, largest)),
  );
}

/** A piece's width or its height, whichever is more. */
export function extentOf({ runs }: Component): number {
  const left = runs.reduce((least, { from }) => Math.min(least, from), Infinity);
  return runs.reduce((most, { y, to }) => Math.max(most, to - left, y + 1 - runs[0].y), 0);
}

/** The share of a piece that lies in the mask. */
export function shareIn({ runs, area }: Component, { width, data }: Mask): number {
  let count = 0;
  for (const { y, from, to } of runs) {
    for (let x = from; x < to; x++) count += data[y * width + x] >> 7;
  }
  return count / area;
}

export const overlaps = (piece: Component, mask: Mask): boolean => shareIn(piece, mask) > 0;

/** Fills enclosed holes of up to `maxArea` pixels. */
export const fillHoles = (mask: Mask, maxArea = Infinity): Mask =>
  joinRuns(runsOf(mask, false), mask)
    .filter((hole) => !hole.touchesFrame && hole.area <= maxArea)
    .reduce((filled, { runs }) => paintRuns(filled, runs), union(mask));
