import { newMask } from '../../raster/create.ts';
import type { Mask, Size } from '../../raster/types.ts';
import type { Layer } from './draw-piece.ts';

/** How much of each pixel of the photo the layers cover between them. */
export function coverOf(layers: Layer[], frame: Size): Mask {
  const cover = newMask(frame);
  for (const { left, top, width, height, alpha } of layers) {
    for (let y = 0, i = 0; y < height; y++) {
      for (let x = 0, at = (top + y) * frame.width + left; x < width; x++, i++, at++) {
        cover.data[at] += Math.round((255 - cover.data[at]) * alpha[i]);
      }
    }
  }
  return cover;
}
