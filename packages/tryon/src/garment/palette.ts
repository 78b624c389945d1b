import type { Rgb } from '../raster/colour.ts';
import { medianOver, runsOf } from '../raster/runs.ts';
import { subset } from '../raster/sets.ts';
import type { Mask, Picture } from '../raster/types.ts';

/** Colours are counted in a cube with this many cells along each side, and one spare all round. */
const CELLS = 12;
const SIDE = CELLS + 2;
/** A colour also counts this much for the cells beside its own. */
const SPILL = 0.3;

/** A median is taken over one pixel in this many of every other row. */
const STRIDE = 7;

const levelOf = (byte: number) => 1 + ((byte * CELLS) >> 8);
const cellOf = (data: Uint8Array, at: number) =>
  (levelOf(data[at]) * SIDE + levelOf(data[at + 1])) * SIDE + levelOf(data[at + 2]);

/** Gives, for any pixel, the share of the sampled pixels that have about its colour. */
export function paletteOf({ width, data }: Picture, sampled: Mask): (index: number) => number {
  let counts = new Float32Array(SIDE ** 3);
  let total = 0;
  for (const { y, from, to } of runsOf(sampled)) {
    for (let x = from; x < to; x++) counts[cellOf(data, 4 * (y * width + x))]++;
    total += to - from;
  }
  for (const step of [1, SIDE, SIDE * SIDE]) {
    counts = counts.map(
      (count, i, all) => count + SPILL * ((all[i - step] ?? 0) + (all[i + step] ?? 0)),
    );
  }
  const shares = counts.map((count) => count / (total || 1));
  return (i) => shares[cellOf(data, 4 * i)];
}

/** The usual colour of the half of the cloth that is least like the ground, and so least mixed with it. */
export function threadOf({ data }: Picture, cloth: Mask, [red, green, blue]: Rgb): Rgb {
  const apart = (i: number) =>
    Math.abs(data[4 * i] - red) +
    Math.abs(data[4 * i + 1] - green) +
    Math.abs(data[4 * i + 2] - blue);
  const sampled = subset(cloth, (_, x, y) => (x + y) % STRIDE === 0 && y % 2 === 0);
  const usual = medianOver(sampled, apart);
  const threads = subset(sampled, (i) => apart(i) >= usual);
  return [0, 1, 2].map((c) => medianOver(threads, (i) => data[4 * i + c])) as Rgb;
}
