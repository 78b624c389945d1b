import type { Box } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import type { Mask, Size } from '../../raster/types.ts';
import { indexIn, type Ply } from './draw-piece.ts';

/** How much of each pixel the plies cover between them, over the whole photo or a box of it. */
export function coverOf(plies: Ply[], area: Size & Partial<Box>): Mask {
  const { left = 0, top = 0, width, height } = area;
  const cover = newMask(area);
  const { data } = cover;
  for (const ply of plies) {
    const { alpha } = ply;
    const from = Math.max(left, ply.left);
    const count = Math.min(left + width, ply.left + ply.width) - from;
    const bottom = Math.min(top + height, ply.top + ply.height);
    for (let y = Math.max(top, ply.top); y < bottom; y++) {
      const [source, target] = [indexIn(ply, from, y), (y - top) * width + from - left];
      for (let x = 0; x < count; x++) {
        if (alpha[source + x] > 0)
          data[target + x] += (255 - data[target + x]) * alpha[source + x] + 0.5;
      }
    }
  }
  return cover;
}
