import { type Body, Layer, Region } from '../../body/types.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { skip, wordsOf } from '../../raster/runs.ts';
import type { Mask } from '../../raster/types.ts';
import { oncePerBody } from '../once-per-body.ts';

/** The pixels that have each value of a mask of labels. */
function splitLabels(labels: Mask, count: number): PixelSet[] {
  const { width, height, data } = labels;
  const sets = Array.from({ length: count }, () => new PixelSet(labels));
  const words = wordsOf(labels);
  for (let y = 0, row = 0; y < height; y++, row += width) {
    for (let from = row, to = row; from < row + width; from = to) {
      to = skip(data, words, from, row + width, Math.imul(data[from], 0x01010101), -1);
      sets[data[from]].addRun(y, from - row, to - row);
    }
  }
  return sets;
}

const regionSets = oncePerBody(({ regions }: Body) =>
  splitLabels(regions, Object.keys(Region).length),
);
const layerSets = oncePerBody(({ layers }: Body) => splitLabels(layers, Object.keys(Layer).length));

/** The pixels of some `Region`s. */
export const pixelsOf = (body: Body, first: number, ...more: number[]): PixelSet =>
  regionSets(body)[first].or(...more.map((region) => regionSets(body)[region]));

/** The pixels of one worn `Layer`. */
export const pixelsOfLayer = (body: Body, layer: number): PixelSet => layerSets(body)[layer];
