import { clamp } from '../../geometry/scalar.ts';
import { newMask } from '../../raster/create.ts';
import type { Rgb } from '../../raster/lab.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import type { Scene } from './scene.ts';

/** In grid cells: how far an edge may move, and how far round it colours are sampled. */
const REACH = 2;
const SAMPLE_REACH = 6;
/** No region's colour counts as more even than this variance, in squared sRGB steps. */
const LEAST_VARIANCE = 30;
/** How strongly the coarse edge holds against the colours. */
const EDGE_HOLD = 5;
const MOST_PULL = 4.8;

/** One side of an edge: its label, and its mean colour and variance close by. */
interface Shore {
  label: number;
  colour: Rgb;
  variance: number;
}

/** For each cell near an edge, the label across that edge; elsewhere its own. */
function rivalsOf({ width, height, data }: Mask): Uint8Array {
  let rivals = data;
  for (let pass = 0; pass < REACH; pass++) {
    const next = new Uint8Array(rivals);
    for (let y = 0, i = 0; y < height; y++) {
      for (let x = 0; x < width; x++, i++) {
        const own = data[i];
        if (rivals[i] !== own) continue;
        if (x > 0 && rivals[i - 1] !== own) next[i] = rivals[i - 1];
        else if (x < width - 1 && rivals[i + 1] !== own) next[i] = rivals[i + 1];
        else if (y > 0 && rivals[i - width] !== own) next[i] = rivals[i - width];
        else if (y < height - 1 && rivals[i + width] !== own) next[i] = rivals[i + width];
      }
    }
    rivals = next;
  }
  return rivals;
}

function shoreAt(
  { picture }: Scene,
  labels: Mask,
  rivals: Uint8Array,
  cell: number,
  label: number,
): Shore {
  const { width, height, data } = labels;
  const [column, row] = [cell % width, Math.floor(cell / width)];
  let [total, red, green, blue, squares] = [0, 0, 0, 0, 0];
  for (let y = row - SAMPLE_REACH; y <= row + SAMPLE_REACH; y += 2) {
    for (let x = column - SAMPLE_REACH; x <= column + SAMPLE_REACH; x += 2) {
      const i = y * width + x;
      if (x < 0 || y < 0 || x >= width || y >= height || data[i] !== label) continue;
      // Cells on the edge itself may be mislabelled, and count only where there are no others.
      const weight = rivals[i] === label ? 1 : 0.01;
      const r = picture.data[4 * i];
      const g = picture.data[4 * i + 1];
      const b = picture.data[4 * i + 2];
      total += weight;
      red += weight * r;
      green += weight * g;
      blue += weight * b;
      squares += weight * (r * r + g * g + b * b);
    }
  }
  const share = 1 / (total || 1);
  const colour: Rgb = [red * share, green * share, blue * share];
  const spread = squares * share - colour[0] ** 2 - colour[1] ** 2 - colour[2] ** 2;
  return { label, colour, variance: total ? spread + LEAST_VARIANCE : Infinity };
}

function misfit({ data }: Picture, pixel: number, { colour }: Shore): number {
  const r = data[4 * pixel] - colour[0];
  const g = data[4 * pixel + 1] - colour[1];
  const b = data[4 * pixel + 2] - colour[2];
  return r * r + g * g + b * b;
}

/** From -1 to 1: how far the cells round a place on the grid favour `own` over `rival`. */
function coarseVote(
  { width, height, data }: Mask,
  x: number,
  y: number,
  own: number,
  rival: number,
) {
  let [vote, total] = [0, 0];
  for (let row = Math.max(0, Math.ceil(y - 2.5)); row < y + 2.5 && row < height; row++) {
    for (
      let column = Math.max(0, Math.ceil(x - 2.5));
      column < x + 2.5 && column < width;
      column++
    ) {
      const label = data[row * width + column];
      const weight = (2.5 - Math.abs(column - x)) * (2.5 - Math.abs(row - y));
      if (label !== own && label !== rival) continue;
      vote += label === own ? weight : -weight;
      total += weight;
    }
  }
  return vote / (total || 1);
}

/** Lets its neighbours outvote each contested pixel. `contested` lists pixels, each with its other label. */
function smoothed(labels: Mask, contested: number[]): Mask {
  const { width, data } = labels;
  const result = new Uint8Array(data);
  for (let k = 0; k < contested.length; k += 2) {
    const pixel = contested[k];
    const other = contested[k + 1];
    if (pixel < 2 * width + 2 || pixel >= data.length - 2 * width - 2) continue;
    let votes = 0;
    for (let row = pixel - 2 * width; row <= pixel + 2 * width; row += width) {
      for (let i = row - 2; i <= row + 2; i++)
        votes += data[i] === other ? 1 : data[i] === data[pixel] ? -1 : 0;
    }
    if (votes > 0) result[pixel] = other;
  }
  return { ...labels, data: result };
}

/** Enlarges labels from the grid to the photo, moving each edge to where the colour changes. */
export function settleEdges(scene: Scene, labels: Mask, photo: Picture): Mask {
  const { box, width, height } = scene;
  const rivals = rivalsOf(labels);
  const shores = new Map<number, Shore[]>();
  const settled = newMask(photo);
  const contested: number[] = [];
  for (let row = 0; row < box.height; row++) {
    const y = ((row + 0.5) * height) / box.height;
    for (let column = 0; column < box.width; column++) {
      const x = ((column + 0.5) * width) / box.width;
      const cell = (y | 0) * width + (x | 0);
      const pixel = (box.top + row) * photo.width + box.left + column;
      settled.data[pixel] = labels.data[cell];
      if (rivals[cell] === labels.data[cell]) continue;

      const pair =
        shores.get(cell) ??
        [labels.data[cell], rivals[cell]].map((label) =>
          shoreAt(scene, labels, rivals, cell, label),
        );
      shores.set(cell, pair);
      const [own, rival] = pair;
      const pull =
        (1.2 * (misfit(photo, pixel, rival) - misfit(photo, pixel, own))) /
        (own.variance + rival.variance);
      const hold = EDGE_HOLD * coarseVote(labels, x - 0.5, y - 0.5, own.label, rival.label);
      const isLost = hold + clamp(pull, -MOST_PULL, MOST_PULL) < 0;
      if (isLost) settled.data[pixel] = rival.label;
      contested.push(pixel, isLost ? own.label : rival.label);
    }
  }
  return smoothed(settled, contested);
}
