import { blur } from '../../raster/blur.ts';
import { newField } from '../../raster/create.ts';
import type { Flat } from '../cutout/straighten.ts';

/** Gradients as weak as this, in 8-bit levels a pixel, are half believed. */
const NOISE = 1.5;
/** How far a line may lie from an edge and still be on it. */
const TOLERANCE = 1.5;

/**
 * How clearly an edge passes through a point with the given unit normal: 1 along it, -1 across it.
 * It goes by direction more than strength, so a black collar on black counts like a bold print.
 */
export type EdgeAt = (x: number, y: number, normalX: number, normalY: number) => number;

export function findEdges({ picture, mask }: Flat): EdgeAt {
  const { width, height } = picture;
  const tensor = [newField(picture), newField(picture), newField(picture)];
  const plane = newField(picture);
  for (let channel = 0; channel < 4; channel++) {
    for (let i = 0; i < plane.data.length; i++) {
      plane.data[i] = mask.data[i] ? picture.data[4 * i + channel] : 0;
    }
    const { data } = blur(plane, 1);
    for (let i = width; i < data.length - width; i++) {
      const dx = (data[i + 1] - data[i - 1]) / 2;
      const dy = (data[i + width] - data[i - width]) / 2;
      tensor[0].data[i] += (dx * dx) / 3;
      tensor[1].data[i] += (dx * dy) / 3;
      tensor[2].data[i] += (dy * dy) / 3;
    }
  }
  const [xx, xy, yy] = tensor.map((field) => blur(field, TOLERANCE).data);
  return (x, y, nx, ny) => {
    if (x < 0 || y < 0 || x > width - 1 || y > height - 1) return 0;
    const i = Math.round(y) * width + Math.round(x);
    const energy = nx * nx * xx[i] + 2 * nx * ny * xy[i] + ny * ny * yy[i];
    const across = Math.sqrt(Math.abs(energy));
    const along = Math.sqrt(Math.abs(xx[i] + yy[i] - energy));
    return (across - along) / (across + along + NOISE);
  };
}
