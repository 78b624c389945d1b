import { point } from '../../geometry/point.ts';
import type { Features } from '../../models/sam.ts';
import { newField } from '../../raster/create.ts';
import { indexAt, resize } from '../../raster/resample.ts';
import type { Field } from '../../raster/types.ts';
import type { Scene } from './scene.ts';

const CHANNELS = 256;
/** The segmenter describes the scene in this many cells along its long side. */
const CELLS = 64;

type Where = (index: number) => boolean;

function cellsOf({ width, height, features }: Scene) {
  const step = Math.max(width, height) / CELLS;
  return {
    step,
    width: Math.min(features.columns, Math.round(width / step)),
    height: Math.round(height / step),
  };
}

function meanFeatures(scene: Scene, where: Where): Float32Array {
  const { step, width, height } = cellsOf(scene);
  const { data, columns } = scene.features;
  const cells: number[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (where(indexAt(scene, point((x + 0.5) * step, (y + 0.5) * step))))
        cells.push(y * columns + x);
    }
  }
  return Float32Array.from({ length: CHANNELS }, (_, channel) => {
    let sum = 0;
    for (const cell of cells) sum += data[channel * CELLS * columns + cell];
    return sum / (cells.length || 1);
  });
}

/** Sets each cell to `start` plus the weighted sum of its features. */
function project(
  { data: features, columns }: Features,
  weights: Float32Array,
  start: number,
  cells: Field,
): void {
  const { width, height, data } = cells;
  const plane = CELLS * columns;
  data.fill(start);
  for (let channel = 0; channel < CHANNELS; channel += 4) {
    const [a, b, c, d] = weights.subarray(channel);
    for (let y = 0, cell = 0; y < height; y++) {
      for (let x = 0, i = channel * plane + y * columns; x < width; x++, i++, cell++) {
        data[cell] +=
          a * features[i] +
          b * features[i + plane] +
          c * features[i + 2 * plane] +
          d * features[i + 3 * plane];
      }
    }
  }
}

/**
 * Where each pixel lies between two samples by the segmenter's own features, which see texture and
 * shape as well as colour: about 0 for what is like `unlike`, about 1 for what is like `like`.
 */
export function resemblance(scene: Scene, like: Where, unlike: Where): Field {
  const [to, from] = [like, unlike].map((where) => meanFeatures(scene, where));
  const gap = to.reduce((sum, value, channel) => sum + (value - from[channel]) ** 2, 0) || 1;
  const weights = to.map((value, channel) => (value - from[channel]) / gap);
  const start = -weights.reduce((sum, weight, channel) => sum + weight * from[channel], 0);
  const cells = newField(cellsOf(scene));
  project(scene.features, weights, start, cells);
  return resize(cells, scene);
}
