import type { Point } from '../geometry/point.ts';
import { clamp } from '../geometry/scalar.ts';
import { newField } from './create.ts';
import type { Field, Mask, Size } from './types.ts';

/** The index of the nearest pixel inside the frame. */
export const indexAt = ({ width, height }: Size, { x, y }: Point): number =>
  clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1);

/** The reverse of `indexAt`. */
export const pointOf = ({ width }: Size, index: number): Point => ({
  x: index % width,
  y: Math.floor(index / width),
});

export const inFrame = ({ width, height }: Size, { x, y }: Point): boolean =>
  x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1;

/** Bilinear, with pixel centres on whole numbers and edges repeated. */
export function sample({ width, height, data }: Field | Mask, x: number, y: number): number {
  const atX = clamp(x, 0, width - 1);
  const atY = clamp(y, 0, height - 1);
  const across = atX - (atX | 0);
  const down = atY - (atY | 0);
  const i = (atY | 0) * width + (atX | 0);
  const right = across > 0 ? 1 : 0;
  const below = down > 0 ? i + width : i;
  const upper = data[i] + (data[i + right] - data[i]) * across;
  const lower = data[below] + (data[below + right] - data[below]) * across;
  return upper + (lower - upper) * down;
}

/** Bilinear, so blur first to shrink by more than half. */
export function resize(source: Field | Mask, size: Size): Field {
  const result = newField(size);
  const [stepX, stepY] = [source.width / size.width, source.height / size.height];
  for (let y = 0, i = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, i++) {
      result.data[i] = sample(source, (x + 0.5) * stepX - 0.5, (y + 0.5) * stepY - 0.5);
    }
  }
  return result;
}
