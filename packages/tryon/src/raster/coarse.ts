import { blur } from './blur.ts';
import { newField } from './create.ts';
import { sample } from './resample.ts';
import { runsOf } from './runs.ts';
import type { Field, Mask, Picture, Size } from './types.ts';

/** A smooth field kept at a fraction of the resolution: each cell is `step` pixels square. */
export interface Coarse extends Field {
  step: number;
}

/** The mean of each cell, or for speed, of about `samples` of its pixels each way; for a picture, of one channel. */
export function coarsen(
  { width, height, data }: Field | Mask | Picture,
  step: number,
  channel = 0,
  samples = step,
): Coarse {
  const channels = (data.length / (width * height)) | 0;
  const cells = newField({ width: Math.ceil(width / step), height: Math.ceil(height / step) });
  const stride = Math.ceil(step / samples) | 0;
  const inset = ((step - 1) % stride) >> 1;
  for (let row = 0, cell = 0; row < cells.height; row++) {
    const bottom = Math.min(height, (row + 1) * step);
    for (let left = 0; left < width; left += step, cell++) {
      const right = Math.min(width, left + step);
      let sum = 0;
      let count = 0;
      for (let y = Math.min(row * step + inset, bottom - 1); y < bottom; y += stride) {
        for (let x = Math.min(left + inset, right - 1); x < right; x += stride, count++)
          sum += data[channels * (y * width + x) + channel];
      }
      cells.data[cell] = sum / count;
    }
  }
  return { ...cells, step };
}

/** A wide blur, worked out on cells about half its size. */
export function coarseBlur(source: Field | Mask, sigma: number, samples?: number): Coarse {
  const step = Math.max(1, Math.round(sigma / 2));
  return { ...blur(coarsen(source, step, 0, samples), sigma / step), step };
}

/** The value at a pixel of the full-size raster. */
export const coarseAt = (field: Coarse, x: number, y: number): number =>
  sample(field, (x + 0.5) / field.step - 0.5, (y + 0.5) / field.step - 0.5);

/** Fills `row` with the values from a pixel rightwards; far quicker than `coarseAt` for each. */
export function readRow(field: Coarse, left: number, y: number, row: Float32Array): void {
  const { step } = field;
  const down = (y + 0.5) / step - 0.5;
  const across = (left + 0.5) / step - 0.5;
  let cell = Math.floor(across);
  let t = across - cell;
  let from = sample(field, cell, down);
  for (let x = 0; x < row.length; t--) {
    const to = sample(field, ++cell, down);
    for (; t < 1 && x < row.length; t += 1 / step) row[x++] = from + (to - from) * t;
    from = to;
  }
}

/** The field at full size. */
export function enlarge(field: Coarse, { width, height }: Size): Field {
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y++) readRow(field, 0, y, data.subarray(y * width, (y + 1) * width));
  return { width, height, data };
}

/** The mean of a field over the given pixels, within about `sigma` of each pixel. */
export function meanNear(values: Field, among: Mask, sigma: number): Float32Array {
  const kept = newField(values);
  for (const { y, from, to } of runsOf(among)) {
    const row = y * values.width;
    kept.data.set(values.data.subarray(row + from, row + to), row + from);
  }
  const sum = coarseBlur(kept, sigma);
  const weight = coarseBlur(among, sigma).data;
  const data = sum.data.map((value, i) => (255 * value) / (weight[i] + 0.01));
  return enlarge({ ...sum, data }, values).data;
}
