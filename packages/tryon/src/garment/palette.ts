import type { Picture } from '../raster/types.ts';

/** Colours are counted in a cube with this many cells along each side. */
const CELLS = 12;

/** Gives, for any pixel, the share of the sampled pixels that have about its colour. */
export function paletteOf(
  { data }: Picture,
  isSampled: (index: number) => boolean,
): (index: number) => number {
  const level = (at: number) => 1 + ((data[at] * CELLS) >> 8);
  const side = CELLS + 2;
  const cellOf = (i: number) => (level(4 * i) * side + level(4 * i + 1)) * side + level(4 * i + 2);
  let counts = new Float32Array(side ** 3);
  let total = 0;
  for (let i = 0; i < data.length / 4; i++) {
    if (!isSampled(i)) continue;
    counts[cellOf(i)]++;
    total++;
  }
  for (const step of [1, side, side * side]) {
    counts = counts.map(
      (count, i, all) => count + 0.3 * ((all[i - step] ?? 0) + (all[i + step] ?? 0)),
    );
  }
  return (i) => counts[cellOf(i)] / (total || 1);
}
