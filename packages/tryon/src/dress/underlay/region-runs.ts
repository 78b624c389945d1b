import { type Body, Region } from '../../body/types.ts';
import { newMask } from '../../raster/create.ts';
import { paintRuns, type Run, wordsOf } from '../../raster/runs.ts';
import type { Mask } from '../../raster/types.ts';
import { oncePerBody } from '../once-per-body.ts';

/** In pixels: no part of the body that matters is narrower than this. */
const LEAP = 10;

function findRegionRuns({ regions }: Body): Run[][] {
  const { width, height, data } = regions;
  const words = wordsOf(regions);
  const runs = Object.values(Region).map((): Run[] => []);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    for (let from = 0, to = 0; from < width; from = to) {
      const region = data[row + from];
      const four = region * 0x01010101;
      while (to + 4 <= width && words.getInt32(row + to, true) === four) to += 4;
      while (to < width && data[row + to] === region) to++;
      runs[region].push({ y, from, to });
    }
  }
  return runs;
}

/** The runs of each `Region`, in reading order. */
export const regionRunsOf = oncePerBody(findRegionRuns);

export const maskOfRegion = (body: Body, region: number): Mask =>
  paintRuns(newMask(body.regions), regionRunsOf(body)[region]);

/**
 * Writes a value that seldom changes along the runs, in place. It is worked out at every pixel only
 * where it does change, or where `guide` does.
 */
export function paintSparsely(
  { width, data }: Mask,
  runs: readonly Run[],
  { data: guide }: Mask,
  valueAt: (index: number, x: number, y: number) => number,
): void {
  for (const { y, from, to } of runs) {
    const row = y * width;
    const end = row + to;
    for (let i = row + from; i < end;) {
      const value = (data[i] = valueAt(i, i - row, y));
      for (const level = guide[i++]; i < end && guide[i] === level;) {
        let last = i;
        while (last + 1 < end && last - i < LEAP && guide[last + 1] === level) last++;
        if (valueAt(last, last - row, y) !== value) {
          for (; i < last; i++) data[i] = valueAt(i, i - row, y);
          break;
        }
        while (i <= last) data[i++] = value;
      }
    }
  }
}
