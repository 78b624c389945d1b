import { boundsOf, crop, paste } from './box.ts';
import { invert, newMask } from './create.ts';
import type { Mask } from './types.ts';

/** Runs a change on the part of the mask that it can reach. */
function withinBounds(mask: Mask, reach: number, change: (part: Mask) => Mask): Mask {
  const box = boundsOf(mask, reach);
  return box ? paste(newMask(mask), change(crop(mask, box)), box) : newMask(mask);
}

/** Stamps the disc along each run of pixels, so the cost follows the outline and not the area. */
function grow(mask: Mask, radius: number): Mask {
  const { width, height, data } = mask;
  const grown = newMask(mask);
  const rows = Math.floor(radius);
  const reaches = Int32Array.from({ length: rows + 1 }, (_, dy) =>
    Math.sqrt(radius * radius - dy * dy),
  );
  for (let y = 0; y < height; y++) {
    for (let x = 0, row = y * width; x < width; x++) {
      if (data[row + x] < 128) continue;
      const start = x;
      while (x < width && data[row + x] > 127) x++;
      for (let to = Math.max(0, y - rows); to <= Math.min(height - 1, y + rows); to++) {
        const reach = reaches[Math.abs(to - y)];
        grown.data.fill(
          255,
          to * width + Math.max(0, start - reach),
          to * width + Math.min(width, x + reach),
        );
      }
    }
  }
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
