import { clamp } from '../../geometry/scalar.ts';
import { newMask } from '../../raster/create.ts';
import { sample } from '../../raster/resample.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import type { Parse } from '../parser/parse-person.ts';
import { ALL_PARTS, GARMENTS, Part } from '../parser/parts.ts';

/** In cells: where round an edge each part's colours are sampled. */
const SAMPLED = [-3, -1, 1, 3];
/** In sRGB levels: colours this far apart are half alike. */
const ALIKE = 22;
/** Cloth wins a tie, since a rim of it that is missed stays in the picture. */
const FAVOUR = ALL_PARTS.map((part) => (GARMENTS.includes(part) ? 1.5 : 1));
/** The chance that even the parser's surest cell is another part. */
const DOUBT = 0.01;

/** Each part that a cell or its eight neighbours have, as one bit. */
function partsNear({ width, height, data }: Mask, column: number, row: number): number {
  let near = 0;
  for (let y = Math.max(row - 1, 0); y <= Math.min(row + 1, height - 1); y++) {
    for (let x = Math.max(column - 1, 0); x <= Math.min(column + 1, width - 1); x++)
      near |= 1 << data[y * width + x];
  }
  return near;
}

/** Gives each of these pixels a part that five or more of the nine round it have. In place. */
function smoothEdges({ width, data }: Mask, pixels: number[]): void {
  const round = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  for (const i of pixels) {
    const other = data[i + (data[i - 1] === data[i] ? (data[i + 1] === data[i] ? width : 1) : -1)];
    if (other === data[i]) continue;
    let count = 0;
    for (const step of round) if (data[i + step] === other) count++;
    if (count >= 5) data[i] = other;
  }
}

/** The first pixel of each cell along one side, and then the end of the last. */
const cellStarts = (first: number, pixels: number, cells: number) =>
  Array.from({ length: cells + 1 }, (_, cell) => first + Math.round((cell * pixels) / cells));

/**
 * Brings the cells' parts to the photo's size. Near an edge, each part's chance is weighed by how
 * like the pixel's colour is to that of the part's own cells nearby.
 */
export function snapEdges(photo: Picture, { box, chances, cells }: Parse, coarse: Mask): Mask {
  const { width, height } = coarse;
  const parts = newMask(photo);
  const edges: number[] = [];
  const [lefts, tops] = [
    cellStarts(box.left, box.width, width),
    cellStarts(box.top, box.height, height),
  ];

  /** Red, green, blue and weight, for each of a part's cells round this one. Weights add up to 1. */
  function swatchesOf(part: number, column: number, row: number): number[] {
    const swatches: number[] = [];
    let total = 0;
    for (const down of SAMPLED) {
      for (const across of SAMPLED) {
        const i = clamp(row + down, 0, height - 1) * width + clamp(column + across, 0, width - 1);
        if (coarse.data[i] !== part) continue;
        const weight = chances[part].data[i] * chances[part].data[i];
        swatches.push(cells.data[4 * i], cells.data[4 * i + 1], cells.data[4 * i + 2], weight);
        total += weight;
      }
    }
    for (let k = 3; k < swatches.length; k += 4) swatches[k] /= total;
    return swatches;
  }

  function likeness(swatches: number[], pixel: number): number {
    let sum = swatches.length ? DOUBT : 0.5;
    for (let k = 0; k < swatches.length; k += 4) {
      const red = photo.data[4 * pixel] - swatches[k];
      const green = photo.data[4 * pixel + 1] - swatches[k + 1];
      const blue = photo.data[4 * pixel + 2] - swatches[k + 2];
      // A change of hue tells more than one of light, which any fold makes.
      const apart =
        (red * red + green * green + blue * blue - (red + green + blue) ** 2 / 4) / ALIKE ** 2;
      sum += swatches[k + 3] / (1 + apart * apart);
    }
    return sum;
  }

  for (let row = 0, cell = 0; row < height; row++) {
    for (let column = 0; column < width; column++, cell++) {
      const near = partsNear(coarse, column, row);
      if (near === 1 << coarse.data[cell]) {
        if (coarse.data[cell] === Part.Background) continue;
        for (let y = tops[row]; y < tops[row + 1]; y++) {
          for (let x = lefts[column]; x < lefts[column + 1]; x++)
            parts.data[y * photo.width + x] = coarse.data[cell];
        }
        continue;
      }
      const rivals = ALL_PARTS.filter((part) => near & (1 << part)).map((part) => ({
        part,
        swatches: swatchesOf(part, column, row),
      }));
      for (let y = tops[row]; y < tops[row + 1]; y++) {
        const down = ((y + 0.5 - box.top) * height) / box.height - 0.5;
        for (let x = lefts[column]; x < lefts[column + 1]; x++) {
          const across = ((x + 0.5 - box.left) * width) / box.width - 0.5;
          const pixel = y * photo.width + x;
          let best = 0;
          edges.push(pixel);
          for (const { part, swatches } of rivals) {
            const score =
              FAVOUR[part] *
              (sample(chances[part], across, down) + DOUBT) *
              likeness(swatches, pixel);
            if (score <= best) continue;
            best = score;
            parts.data[pixel] = part;
          }
        }
      }
    }
  }
  smoothEdges(parts, edges);
  return parts;
}
