import { area } from '../raster/create.ts';
import type { Mask } from '../raster/types.ts';
import { unusable } from './refusal.ts';

/** Shares of the canvas. */
const NOTHING = 0.004;
const TOO_SMALL = 0.03;

export function checkCutOut(mask: Mask): void {
  const share = area(mask) / mask.data.length;
  if (share < NOTHING) throw unusable('empty');
  if (share < TOO_SMALL) throw unusable('small');
}
