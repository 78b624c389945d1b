import { median } from '../geometry/series.ts';
import type { Mask } from './types.ts';

/** Pixels `from` up to but not including `to`, in row `y`. */
export interface Run {
  y: number;
  from: number;
  to: number;
}

/** The top bit of four pixels at once, which is set where a pixel is at least half covered. */
const TOP_BITS = 0x80808080 | 0;

export const wordsOf = ({ data }: Mask): DataView =>
  new DataView(data.buffer, data.byteOffset, data.length);

/** The first index from `start` at which a pixel differs from `bits` in any of the bits `tested`. */
export function skip(
  data: Uint8Array,
  words: DataView,
  start: number,
  end: number,
  bits: number,
  tested: number,
): number {
  let i = start;
  for (; i + 16 <= end; i += 16) {
    const changed =
      (words.getInt32(i, true) ^ bits) |
      (words.getInt32(i + 4, true) ^ bits) |
      (words.getInt32(i + 8, true) ^ bits) |
      (words.getInt32(i + 12, true) ^ bits);
    if (changed & tested) break;
  }
  while (i + 4 <= end && !((words.getInt32(i, true) ^ bits) & tested)) i += 4;
  while (i < end && !((data[i] ^ bits) & tested & 255)) i++;
  return i;
}

/**
 * The stretches of pixels that are at least half covered, or else of those that are not, in reading
 * order. Work done on runs costs as much as the outline is long, whatever the area.
 */
export function runsOf(mask: Mask, covered = true): Run[] {
  const rows: Run[] = [];
  for (let y = 0; y < mask.height; y++) rows.push({ y, from: 0, to: mask.width });
  return runsWithin(rows, mask, covered);
}

/** The parts of the runs that the mask covers at least half, or else those that it does not. */
export function runsWithin(runs: readonly Run[], mask: Mask, covered = true): Run[] {
  const { width, data } = mask;
  const words = wordsOf(mask);
  const [wanted, other] = covered ? [TOP_BITS, 0] : [0, TOP_BITS];
  const parts: Run[] = [];
  for (const run of runs) {
    const row = run.y * width;
    const end = row + run.to;
    for (let from = skip(data, words, row + run.from, end, other, TOP_BITS); from < end;) {
      const to = skip(data, words, from, end, wanted, TOP_BITS);
      parts.push({ y: run.y, from: from - row, to: to - row });
      from = skip(data, words, to, end, other, TOP_BITS);
    }
  }
  return parts;
}

/** Writes a value along the runs, in place, and returns the mask. */
export function paintRuns(mask: Mask, runs: readonly Run[], value = 255): Mask {
  const { width, data } = mask;
  for (const { y, from, to } of runs) data.fill(value, y * width + from, y * width + to);
  return mask;
}

/** Visits each pixel that is at least half covered. */
export function eachCovered(
  mask: Mask,
  visit: (index: number, x: number, y: number) => void,
): void {
  for (const { y, from, to } of runsOf(mask)) {
    for (let x = from, i = y * mask.width + from; x < to; x++, i++) visit(i, x, y);
  }
}

export function medianOver(among: Mask, valueAt: (index: number) => number): number {
  const values: number[] = [];
  eachCovered(among, (i) => values.push(valueAt(i)));
  return median(values);
}
