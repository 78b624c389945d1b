import { clamp } from '../../geometry/scalar.ts';
import type { Features } from '../../models/sam.ts';
import { newField } from '../../raster/create.ts';
import { sample } from '../../raster/resample.ts';
import { runsOf } from '../../raster/runs.ts';
import type { Field, Mask } from '../../raster/types.ts';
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

/** The mean features of the cells that pass the test. */
function meanFeatures(scene: Scene, where: Where): Float32Array {
  const { step, width, height } = cellsOf(scene);
  const { data, columns } = scene.features;
  const cells: number[] = [];
  for (let y = 0; y < height; y++) {
    const row = Math.min(Math.round((y + 0.5) * step), scene.height - 1) * scene.width;
    for (let x = 0; x < width; x++) {
      if (where(row + Math.min(Math.round((x + 0.5) * step), scene.width - 1)))
        cells.push(y * columns + x);
    }
  }
  const mean = new Float32Array(CHANNELS);
  for (let channel = 0; channel < CHANNELS; channel++) {
    const plane = channel * CELLS * columns;
    let sum = 0;
    for (let k = 0; k < cells.length; k++) sum += data[plane + cells[k]];
    mean[channel] = sum / (cells.length || 1);
  }
  return mean;
}

function weightedSum({ data, columns }: Features, weights: Float32Array, cell: number): number {
  const plane = CELLS * columns;
  let sum = 0;
  for (let channel = 0; channel < CHANNELS; channel++)
    sum += weights[channel] * data[channel * plane + cell];
  return sum;
}

/**
 * Where each pixel `among` these lies between two samples by the segmenter's own features, which see texture and
 * shape as well as colour: about 0 for what is like `unlike`, about 1 for what is like `like`.
 */
export function resemblance(scene: Scene, among: Mask, like: Where, unlike: Where): Field {
  const { features } = scene;
  const [to, from] = [like, unlike].map((where) => meanFeatures(scene, where));
  const gap = to.reduce((sum, value, channel) => sum + (value - from[channel]) ** 2, 0) || 1;
  const weights = to.map((value, channel) => (value - from[channel]) / gap);
  const start = -weights.reduce((sum, weight, channel) => sum + weight * from[channel], 0);
  const { step, ...size } = cellsOf(scene);
  const cells = newField(size);
  cells.data.fill(NaN);
  const result = newField(scene);
  for (const { y, from, to } of runsOf(among)) {
    for (let x = from, i = y * among.width + from; x < to; x++, i++) {
      const across = clamp((x + 0.5) / step - 0.5, 0, size.width - 1.001);
      const down = clamp((y + 0.5) / step - 0.5, 0, size.height - 1.001);
      for (let corner = 0; corner < 4; corner++) {
        const column = (across | 0) + (corner & 1);
        const row = (down | 0) + (corner >> 1);
        const cell = row * size.width + column;
        if (Number.isNaN(cells.data[cell]))
          cells.data[cell] =
            start + weightedSum(features, weights, row * features.columns + column);
      }
      result.data[i] = sample(cells, across, down);
    }
  }
  return result;
}
