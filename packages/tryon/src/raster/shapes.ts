// Shapes painted into a mask, in place. Each returns the mask.
import type { Point } from '../geometry/point.ts';
import type { Mask } from './types.ts';

function paintSpan({ width, height, data }: Mask, y: number, from: number, to: number): void {
  const [first, end] = [Math.max(0, Math.ceil(from)), Math.min(width, Math.floor(to) + 1)];
  if (y >= 0 && y < height && first < end) data.fill(255, y * width + first, y * width + end);
}

export function paintDisc(mask: Mask, { x, y }: Point, radius: number): Mask {
  for (let row = Math.ceil(y - radius); row <= y + radius; row++) {
    const half = Math.sqrt(radius * radius - (row - y) ** 2);
    paintSpan(mask, row, x - half, x + half);
  }
  return mask;
}

export function paintPolygon(mask: Mask, corners: readonly Point[]): Mask {
  const crossings = Array.from({ length: mask.height }, (): number[] => []);
  corners.forEach((a, i) => {
    const b = corners[(i + 1) % corners.length];
    const end = Math.min(mask.height, Math.max(a.y, b.y));
    for (let y = Math.max(0, Math.ceil(Math.min(a.y, b.y))); y < end; y++)
      crossings[y].push(a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y));
  });
  crossings.forEach((xs, y) => {
    xs.sort((a, b) => a - b);
    for (let i = 1; i < xs.length; i += 2) paintSpan(mask, y, xs[i - 1], xs[i]);
  });
  return mask;
}
