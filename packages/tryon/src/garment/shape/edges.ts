import { blur } from '../../raster/blur.ts';
import { newField, planeOf } from '../../raster/create.ts';
import { erode } from '../../raster/morphology.ts';
import { runsOf } from '../../raster/runs.ts';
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
  const planes = [0, 1, 2].map((channel) => blur(planeOf(picture, channel), 1).data);
  const tensor = [newField(picture), newField(picture), newField(picture)];
  const [acrossX, mixed, acrossY] = tensor.map(({ data }) => data);
  const grey = newField(picture);
  const runs = runsOf(inner).filter(({ y }) => y > 0 && y < height - 1);
  for (const data of planes) {
    for (let i = 0; i < data.length; i++) grey.data[i] += data[i] / 3;
    for (const { y, from, to } of runs) {
      for (let i = y * width + from; i < y * width + to; i++) {
        const dx = (data[i + 1] - data[i - 1]) / 2;
        const dy = (data[i + width] - data[i - width]) / 2;
        acrossX[i] += (dx * dx) / 3;
        mixed[i] += (dx * dy) / 3;
        acrossY[i] += (dy * dy) / 3;
      }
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
