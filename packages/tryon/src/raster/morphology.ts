import { PixelSet } from './pixel-set.ts';
import type { Mask } from './types.ts';

/** Grows the mask by a disc. Like all here, it gives 0 or 255. */
export const dilate = (mask: Mask, radius: number): Mask =>
  PixelSet.of(mask).grown(radius).toMask();

/** Shrinks the mask by a disc. The frame's edge does not eat into it. */
export const erode = (mask: Mask, radius: number): Mask =>
  PixelSet.of(mask).shrunk(radius).toMask();

/** Removes parts thinner than the disc. */
export const open = (mask: Mask, radius: number): Mask =>
  PixelSet.of(mask).shrunk(radius).grown(radius).toMask();

/** Fills gaps thinner than the disc. */
export const close = (mask: Mask, radius: number): Mask =>
  PixelSet.of(mask).grown(radius).shrunk(radius).toMask();
