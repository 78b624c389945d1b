import type { Picture } from '../../raster/types.ts';

/** Half the width of a hanger's hook or a thin strap, in pixels. */
export const WIRE = 9;
/** In 8-bit levels: the least that such a line differs from the ground on both sides of it. */
export const WIRE_CONTRAST = 20;

/** How clearly a thin upright line passes through a pixel. */
export function wireAt({ data }: Picture, i: number): number {
  const differ = (a: number, b: number) =>
    Math.max(...[0, 1, 2, 3].map((c) => Math.abs(data[4 * a + c] - data[4 * b + c])));
  return Math.min(differ(i, i - WIRE), differ(i, i + WIRE)) - differ(i - WIRE, i + WIRE) / 2;
}
