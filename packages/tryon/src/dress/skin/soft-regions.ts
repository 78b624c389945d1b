import type { Body } from '../../body/types.ts';
import { blur } from '../../raster/blur.ts';
import { asCoarse, type Coarse } from '../../raster/coarse.ts';
import { newField } from '../../raster/create.ts';

/** A cell is this share of the blur wide. */
const CELL = 0.7;

/** From 0 to 1: how much of the neighbourhood has one of the labels, blurred by `softness` spans. */
export function softRegions({ regions, span }: Body, labels: number[], softness: number): Coarse {
  const step = Math.ceil(CELL * softness * span);
  const cells = {
    width: Math.floor(regions.width / step),
    height: Math.floor(regions.height / step),
  };
  const sampled = newField(cells);
  for (let row = 0, cell = 0; row < cells.height; row++) {
    let i = (row * step + (step >> 1)) * regions.width + (step >> 1);
    for (let column = 0; column < cells.width; column++, cell++, i += step)
      if (labels.includes(regions.data[i])) sampled.data[cell] = 1;
  }
  return asCoarse(blur(sampled, (softness * span) / step), step);
}
