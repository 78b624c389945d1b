import { blur } from '../../raster/blur.ts';
import { fieldOf, newField } from '../../raster/create.ts';
import { erode } from '../../raster/morphology.ts';
import type { Field } from '../../raster/types.ts';
import type { Flat } from '../cutout/straighten.ts';

/** Gradients as weak as this, in 8-bit levels a pixel, are half believed. */
const NOISE = 1;
/** How far a line may lie from an edge and still be on it. */
const TOLERANCE = 1.5;

/**
 * How clearly an edge passes through a point with the given unit normal: 1 along it, -1 across it.
 * It goes by direction more than strength, so a black collar on black counts like a bold print.
 */
export type EdgeAt = (x: number, y: number, normalX: number, normalY: number) => number;

export interface Edges {
  at: EdgeAt;
  /** Slightly blurred brightness, from 0 to 255. */
  grey: Field;
}

/** The edges within the cloth. Its outline is not among them. */
export function findEdges({ picture, mask }: Flat): Edges {
  const { width, height } = picture;
  const inner = erode(mask, 4);
  const tensor = [newField(picture), newField(picture), newField(picture)];
  const grey = newField(picture);
  for (let channel = 0; channel < 3; channel++) {
    const { data } = blur(
      fieldOf(picture, (i) => picture.data[4 * i + channel]),
      1,
    );
    for (let i = width; i < data.length - width; i++) {
      grey.data[i] += data[i] / 3;
      if (!inner.data[i]) continue;
      const dx = (data[i + 1] - data[i - 1]) / 2;
      const dy = (data[i + width] - data[i - width]) / 2;
      tensor[0].data[i] += (dx * dx) / 3;
      tensor[1].data[i] += (dx * dy) / 3;
      tensor[2].data[i] += (dy * dy) / 3;
    }
  }
  const [xx, xy, yy] = tensor.map((field) => blur(field, TOLERANCE).data);
  const at: EdgeAt = (x, y, nx, ny) => {
    if (x < 0 || y < 0 || x > width - 1 || y > height - 1) return 0;
    const i = Math.round(y) * width + Math.round(x);
    const energy = nx * nx * xx[i] + 2 * nx * ny * xy[i] + ny * ny * yy[i];
    const across = Math.sqrt(Math.abs(energy));
    const along = Math.sqrt(Math.abs(xx[i] + yy[i] - energy));
    return (across - along) / (across + along + NOISE);
  };
  return { at, grey };
}
