import { clamp } from '../../geometry/scalar.ts';
import { newMask } from '../../raster/create.ts';
import type { Rgb } from '../../raster/lab.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { Region } from '../types.ts';
import type { Scene } from './scene.ts';

/** In grid cells: how far an edge may move, and how far round it colours are sampled. */
const REACH = 2;
const SAMPLE_REACH = 6;
/** No region's colour counts as more even than this variance, in squared sRGB steps. */
const LEAST_VARIANCE = 30;
/** How strongly the coarse edge holds, and the colours pull against it. */
const EDGE_HOLD = 5;
const COLOUR_PULL = 1.2;
const MOST_PULL = 4.8;
/** A pixel that keeps its label by less than this may still be outvoted by its neighbours. */
const CLOSE_CALL = 4;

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

/** How far the cells round one favour `own` over `rival`, from -1 to 1, and how that changes across it. */
function coarseVote(
  { width, height, data }: Mask,
  column: number,
  row: number,
  own: number,
  rival: number,
) {
  let [middle, across, down, total] = [0, 0, 0, 0];
  for (let y = -2; y <= 2; y++) {
    for (let x = -2; x <= 2; x++) {
      const label = data[clamp(row + y, 0, height - 1) * width + clamp(column + x, 0, width - 1)];
      if (label !== own && label !== rival) continue;
      const vote = label === own ? 1 : -1;
      const wide = 2.5 - Math.abs(x);
      const tall = 2.5 - Math.abs(y);
      middle += vote * wide * tall;
      across += vote * Math.sign(x) * tall;
      down += vote * Math.sign(y) * wide;
      total += wide * tall;
    }
  }
  return { middle: middle / total, across: across / total, down: down / total };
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

/** The first photo pixel of each of `cells` cells along one side of the box, and the end of the last. */
const cellStarts = (cells: number, pixels: number) =>
  Array.from({ length: cells + 1 }, (_, cell) => Math.ceil((cell * pixels) / cells - 0.5));

/** Face and hair both stay as they are, so the line between them does not matter. */
const isOnHead = (label: number) => label === Region.Face || label === Region.Hair;

/** Enlarges labels from the grid to the photo, moving each edge to where the colour changes. */
export function settleEdges(scene: Scene, labels: Mask, photo: Picture): Mask {
  const { box, width, height } = scene;
  const rivals = rivalsOf(labels);
  const [columns, rows] = [cellStarts(width, box.width), cellStarts(height, box.height)];
  const settled = newMask(photo);
  const contested: number[] = [];

  const settleCell = (cell: number, column: number, row: number) => {
    const own = shoreAt(scene, labels, rivals, cell, labels.data[cell]);
    const rival = shoreAt(scene, labels, rivals, cell, rivals[cell]);
    const gain = COLOUR_PULL / (own.variance + rival.variance);
    const vote = coarseVote(labels, column, row, own.label, rival.label);
    for (let y = rows[row]; y < rows[row + 1]; y++) {
      const down = ((y + 0.5) * height) / box.height - 0.5 - row;
      for (let x = columns[column]; x < columns[column + 1]; x++) {
        const across = ((x + 0.5) * width) / box.width - 0.5 - column;
        const pixel = (box.top + y) * photo.width + box.left + x;
        const pull = gain * (misfit(photo, pixel, rival) - misfit(photo, pixel, own));
        const hold = EDGE_HOLD * (vote.middle + vote.across * across + vote.down * down);
        const isLost = hold + clamp(pull, -MOST_PULL, MOST_PULL) < 0;
        settled.data[pixel] = isLost ? rival.label : own.label;
        if (Math.abs(hold + pull) < CLOSE_CALL || isLost)
          contested.push(pixel, isLost ? own.label : rival.label);
      }
    }
  };

  for (let row = 0, cell = 0; row < height; row++) {
    for (let column = 0; column < width; column++, cell++) {
      const label = labels.data[cell];
      if (rivals[cell] !== label && !(isOnHead(label) && isOnHead(rivals[cell])))
        settleCell(cell, column, row);
      else if (label !== Region.Background) {
        for (let y = rows[row]; y < rows[row + 1]; y++) {
          const start = (box.top + y) * photo.width + box.left;
          for (let x = columns[column]; x < columns[column + 1]; x++)
            settled.data[start + x] = label;
        }
      }
    }
  }
  return smoothed(settled, contested);
}
