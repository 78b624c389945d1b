import type { Point } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { boxAround } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import type { Mask, Size } from '../../raster/types.ts';

function paintBone(mask: Mask, from: Point, to: Point, radius: number): void {
  const { left, top, width, height } = boxAround([from, to], radius, mask);
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const inverse = 1 / (dx * dx + dy * dy || 1);
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      const along = clamp(((x - from.x) * dx + (y - from.y) * dy) * inverse, 0, 1);
      const offX = from.x + along * dx - x;
      const offY = from.y + along * dy - y;
      if (offX * offX + offY * offY < radius * radius) mask.data[y * mask.width + x] = 255;
    }
  }
}

/** The pixels within `reach` spans of any of the lines. A line may be a single point. */
export function nearBones(scene: Size & { span: number }, lines: Point[][], reach: number): Mask {
  const mask = newMask(scene);
  for (const line of lines) {
    for (let k = 0; k < Math.max(1, line.length - 1); k++)
      paintBone(mask, line[k], line[k + 1] ?? line[k], reach * scene.span);
  }
  return mask;
}
