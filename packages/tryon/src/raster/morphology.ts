import { boundsOf, crop, paste } from './box.ts';
import { newMask } from './create.ts';
import { type Run, runsOf } from './runs.ts';
import { union } from './sets.ts';
import type { Mask } from './types.ts';

/** Sweeps a disc of the value along each run, in place. */
function sweep(target: Mask, runs: Run[], radius: number, value: number): Mask {
  const { width, height, data } = target;
  const rows = Math.floor(radius);
  const reaches = Int32Array.from({ length: rows + 1 }, (_, dy) =>
    Math.sqrt(radius * radius - dy * dy),
  );
  // Neighbouring runs sweep nearly the same stretch of a row, which is then written only once.
  const [starts, ends] = [new Int32Array(height), new Int32Array(height)];
  const write = (row: number, from: number, to: number) => {
    if (to - from > 24) data.fill(value, row * width + from, row * width + to);
    else for (let x = from; x < to; x++) data[row * width + x] = value;
  };
  for (const { y, from, to } of runs) {
    for (let row = Math.max(0, y - rows); row <= Math.min(height - 1, y + rows); row++) {
      const reach = reaches[Math.abs(row - y)];
      const start = Math.max(0, from - reach);
      const end = Math.min(width, to + reach);
      if (start > ends[row] || end < starts[row]) {
        write(row, starts[row], ends[row]);
        starts[row] = start;
        ends[row] = end;
      } else {
        starts[row] = Math.min(starts[row], start);
        ends[row] = Math.max(ends[row], end);
      }
    }
  }
  starts.forEach((start, row) => write(row, start, ends[row]));
  return target;
}

/** Grows the mask by a disc. Like all here, it gives 0 or 255. */
export const dilate = (mask: Mask, radius: number): Mask =>
  sweep(newMask(mask), runsOf(mask), radius, 255);

/** Shrinks the mask by a disc. The frame's edge does not eat into it. */
export function erode(mask: Mask, radius: number): Mask {
  const box = boundsOf(mask, 1);
  if (!box) return newMask(mask);
  const part = crop(mask, box);
  return paste(newMask(mask), sweep(union(part), runsOf(part, false), radius, 0), box);
}

/** Removes parts thinner than the disc. */
export const open = (mask: Mask, radius: number): Mask => dilate(erode(mask, radius), radius);

/** Fills gaps thinner than the disc. */
export const close = (mask: Mask, radius: number): Mask => erode(dilate(mask, radius), radius);
