import { clamp, mix } from '../geometry/scalar.ts';
import { blur } from './blur.ts';
import { newField } from './create.ts';
import { sample } from './resample.ts';
import { runsOf } from './runs.ts';
import type { Field, Mask, Picture, Size } from './types.ts';

/** A smooth field kept at a fraction of the resolution: each cell is `step` pixels square. */
export interface Coarse extends Field {
  step: number;
}

/** Spreading the field would give each its own hidden class, and slow every loop that reads one. */
export const asCoarse = ({ width, height, data }: Field, step: number): Coarse => ({
  width,
  height,
  data,
  step,
});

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
  return asCoarse(cells, step);
}

/** A wide blur, worked out on cells about half its size. */
export function coarseBlur(source: Field | Mask, sigma: number, samples?: number): Coarse {
  const step = Math.max(1, Math.round(sigma / 2));
  return asCoarse(blur(coarsen(source, step, 0, samples), sigma / step), step);
}

/** The value at a pixel of the full-size raster. */
export const coarseAt = (field: Coarse, x: number, y: number): number =>
  sample(field, (x + 0.5) / field.step - 0.5, (y + 0.5) / field.step - 0.5);

/**
 * Fills `row`, or a part of it, with the values from a pixel rightwards; far quicker than `coarseAt`
 * for each.
 */
export function readRow(
  { width, height, data, step }: Coarse,
  left: number,
  y: number,
  row: Float32Array,
  from = 0,
  to = row.length,
): void {
  const stride = 1 / step;
  const down = clamp((y + 0.5) * stride - 0.5, 0, height - 1);
  const upper = (down | 0) * width;
  const lower = (Math.ceil(down) * width) | 0;
  const share = down - (down | 0);
  const across = (left + from + 0.5) * stride - 0.5;
  let cell = Math.floor(across) | 0;
  let t = across - cell;
  let column = clamp(cell, 0, width - 1) | 0;
  let before = mix(data[upper + column], data[lower + column], share);
  for (let x = from; x < to; t--) {
    column = clamp(++cell, 0, width - 1) | 0;
    const after = mix(data[upper + column], data[lower + column], share);
    for (; t < 1 && x < to; t += stride) row[x++] = before + (after - before) * t;
    before = after;
  }
}

/** The field at full size. */
function enlarge(field: Coarse, { width, height }: Size): Field {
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
  for (let i = 0; i < weight.length; i++) sum.data[i] = (255 * sum.data[i]) / (weight[i] + 0.01);
  return enlarge(sum, values).data;
}
