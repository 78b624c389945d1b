// Masks as sets of pixels: those that are at least half covered. Every result is 0 or 255.
import { lookUp, newMask } from './create.ts';
import { eachCovered, paintRuns, runsOf, runsWithin } from './runs.ts';
import type { Field, Mask } from './types.ts';

export const union = (...masks: Mask[]): Mask =>
  masks.reduce((all, mask) => paintRuns(all, runsOf(mask)), newMask(masks[0]));

export const without = (mask: Mask, taken: Mask): Mask =>
  paintRuns(newMask(mask), runsWithin(runsOf(mask), taken, false));

export const intersection = (mask: Mask, other: Mask): Mask =>
  paintRuns(newMask(mask), runsWithin(runsOf(mask), other));

/** The mask's pixels that pass the test. No others are tested. */
export function subset(mask: Mask, test: (index: number, x: number, y: number) => boolean): Mask {
  const passed = newMask(mask);
  const { data } = passed;
  eachCovered(mask, (i, x, y) => {
    if (test(i, x, y)) data[i] = 255;
  });
  return passed;
}

/** The pixels whose value is more than `level`. */
export function above(source: Field | Mask, level: number): Mask {
  const { width, height, data: values } = source;
  if (values instanceof Uint8Array) {
    const table = new Uint8Array(256).fill(255, Math.max(0, Math.floor(level) + 1));
    return lookUp({ width, height, data: values }, table);
  }
  const mask = newMask(source);
  const { data } = mask;
  for (let i = 0; i < data.length; i++) if (values[i] > level) data[i] = 255;
  return mask;
}
