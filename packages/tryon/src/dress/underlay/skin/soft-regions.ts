import type { Body } from '../../../body/types.ts';
import { blur } from '../../../raster/blur.ts';
import { asCoarse, type Coarse } from '../../../raster/coarse.ts';
import { fieldOf } from '../../../raster/create.ts';

/** From 0 to 1: how much of the neighbourhood has one of the labels, blurred by `softness` spans. */
export function softRegions({ regions, span }: Body, labels: number[], softness: number): Coarse {
  const step = Math.ceil((softness * span) / 2);
  const cells = {
    width: Math.floor(regions.width / step),
    height: Math.floor(regions.height / step),
  };
  const middle = (step >> 1) * (regions.width + 1);
  const sampled = fieldOf(cells, (i) => {
    const corner = step * (Math.floor(i / cells.width) * regions.width + (i % cells.width));
    return Number(labels.includes(regions.data[corner + middle]));
  });
  return asCoarse(blur(sampled, (softness * span) / step), step);
}
