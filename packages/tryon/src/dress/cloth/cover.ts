import type { Box } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import type { Mask, Size } from '../../raster/types.ts';
import { indexIn, type Layer } from './draw-piece.ts';

/** How much of each pixel the layers cover between them, over the whole photo or a box of it. */
export function coverOf(layers: Layer[], area: Size & Partial<Box>): Mask {
  const { left = 0, top = 0, width, height } = area;
  const cover = newMask(area);
  const { data } = cover;
  for (const layer of layers) {
    const { alpha } = layer;
    const from = Math.max(left, layer.left);
    const count = Math.min(left + width, layer.left + layer.width) - from;
    const bottom = Math.min(top + height, layer.top + layer.height);
    for (let y = Math.max(top, layer.top); y < bottom; y++) {
      const [source, target] = [indexIn(layer, from, y), (y - top) * width + from - left];
      for (let x = 0; x < count; x++) {
        if (alpha[source + x] > 0)
          data[target + x] += (255 - data[target + x]) * alpha[source + x] + 0.5;
      }
    }
  }
  return cover;
}
