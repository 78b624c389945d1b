import { boundsOf, crop, paste } from './box.ts';
import { invert, newMask } from './create.ts';
import { distanceTo } from './distance.ts';
import type { Mask } from './types.ts';

/** Runs a change on the part of the mask that it can reach. */
function withinBounds(mask: Mask, reach: number, change: (part: Mask) => Mask): Mask {
  const box = boundsOf(mask, reach);
  return box ? paste(newMask(mask), change(crop(mask, box)), box) : newMask(mask);
}

function grow(mask: Mask, radius: number): Mask {
  const { data } = distanceTo(mask);
  const grown = newMask(mask);
  for (let i = 0; i < data.length; i++) if (data[i] <= radius) grown.data[i] = 255;
  return grown;
}

/** Grows the mask by a disc. Like all here, it gives 0 or 255. */
export const dilate = (mask: Mask, radius: number): Mask =>
  withinBounds(mask, radius, (part) => grow(part, radius));

/** Shrinks the mask by a disc. The frame's edge does not eat into it. */
export const erode = (mask: Mask, radius: number): Mask =>
  withinBounds(mask, 1, (part) => invert(grow(invert(part), radius)));

/** Removes parts thinner than the disc. */
export const open = (mask: Mask, radius: number): Mask => dilate(erode(mask, radius), radius);

/** Fills gaps thinner than the disc. */
export const close = (mask: Mask, radius: number): Mask => erode(dilate(mask, radius), radius);
