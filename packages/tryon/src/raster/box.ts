import { type Point, point } from '../geometry/point.ts';
import { clamp } from '../geometry/scalar.ts';
import { skip, wordsOf } from './runs.ts';
import type { Field, Mask, Picture, Size } from './types.ts';

export interface Box extends Size {
  left: number;
  top: number;
}

/** The whole pixels round the points and a margin, kept inside the frame and never empty. */
export function boxAround(points: Point[], margin: number, frame: Size): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const left = clamp(Math.floor(Math.min(...xs) - margin), 0, frame.width - 1);
  const top = clamp(Math.floor(Math.min(...ys) - margin), 0, frame.height - 1);
  const right = clamp(Math.ceil(Math.max(...xs) + margin), left, frame.width - 1);
  const bottom = clamp(Math.ceil(Math.max(...ys) + margin), top, frame.height - 1);
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

const ALL_BITS = -1;

/** The box round a mask's non-zero pixels, if it has any. */
export function boundsOf(mask: Mask, margin = 0): Box | undefined {
  const { width, height, data } = mask;
  const words = wordsOf(mask);
  let [left, right, top, bottom] = [width, 0, -1, -1];
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const end = row + width;
    const first = skip(data, words, row, end, 0, ALL_BITS);
    if (first === end) continue;
    if (top < 0) top = y;
    bottom = y;
    left = Math.min(left, first - row);
    // Only what lies beyond the box so far can widen it.
    if (skip(data, words, row + right + 1, end, 0, ALL_BITS) === end) continue;
    right = width - 1;
    while (!data[row + right]) right--;
  }
  return top < 0 ? undefined : boxAround([point(left, top), point(right, bottom)], margin, mask);
}

type Raster = Picture | Mask | Field;

const channelsOf = ({ width, height, data }: Raster) => data.length / (width * height);

/** A copy of the part inside a box, which must lie within the raster. */
export function crop<T extends Raster>(source: T, { left, top, width, height }: Box): T {
  const channels = channelsOf(source);
  const length = width * height * channels;
  const data =
    source.data instanceof Float32Array ? new Float32Array(length) : new Uint8Array(length);
  for (let y = 0; y < height; y++) {
    const start = ((top + y) * source.width + left) * channels;
    data.set(source.data.subarray(start, start + width * channels), y * width * channels);
  }
  return { width, height, data } as T;
}

/** Writes a cropped part back, in place, and returns the target. */
export function paste<T extends Raster>(target: T, part: T, { left, top }: Box): T {
  const channels = channelsOf(part);
  const row = part.width * channels;
  for (let y = 0; y < part.height; y++) {
    const start = ((top + y) * target.width + left) * channels;
    target.data.set(part.data.subarray(y * row, (y + 1) * row), start);
  }
  return target;
}

/** Visits each pixel of a box, with its index in the box and in the frame. */
export function eachInBox(
  box: Box,
  frame: Size,
  visit: (inBox: number, inPhoto: number, x: number, y: number) => void,
): void {
  for (let y = box.top, i = 0; y < box.top + box.height; y++) {
    for (let x = box.left; x < box.left + box.width; x++, i++) visit(i, y * frame.width + x, x, y);
  }
}
