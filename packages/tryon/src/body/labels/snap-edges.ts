import { clamp } from '../../geometry/scalar.ts';
import { newMask } from '../../raster/create.ts';
import { sample } from '../../raster/resample.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import type { Parse } from '../parser/parse-person.ts';
import { GARMENTS, Part } from '../parser/parts.ts';

/** In cells: how far an edge may move, and how far round it each part's colours are sampled. */
const PLAY = 2;
const SAMPLED = [-4, -2, 0, 2, 4];
/** In sRGB levels: colours this far apart are half alike. */
const ALIKE = 22;
/** Cloth wins a tie, since a rim of it that is missed stays in the picture. */
const FAVOUR = Object.values(Part).map((part) => (GARMENTS.includes(part) ? 1.5 : 1));
/** The chance that even the parser's surest cell is another part. */
const DOUBT = 0.01;

/** Each part within reach of a cell, as one bit. */
function partsNear({ width, height, data }: Mask): Uint16Array {
  let near = Uint16Array.from(data, (part) => 1 << part);
  for (const step of [1, width]) {
    const source = near;
    near = source.slice();
    for (let y = 0, i = 0; y < height; y++) {
      for (let x = 0; x < width; x++, i++) {
        const [at, end] = step === 1 ? [x, width] : [y, height];
        for (let k = Math.max(-PLAY, -at); k <= PLAY && at + k < end; k++)
          near[i] |= source[i + k * step];
      }
    }
  }
  return near;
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
  const near = partsNear(coarse);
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
        const weight = chances[part].data[i] ** 4;
        swatches.push(cells.data[4 * i], cells.data[4 * i + 1], cells.data[4 * i + 2], weight);
        total += weight;
      }
    }
    for (let k = 3; k < swatches.length; k += 4) swatches[k] /= total;
    return swatches;
  }

  function likeness(swatches: number[], pixel: number): number {
    let sum = DOUBT;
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
      if (near[cell] === 1 << Part.Background) continue;
      const isEdge = near[cell] !== 1 << coarse.data[cell];
      const rivals = isEdge
        ? Object.values(Part)
            .filter((part) => near[cell] & (1 << part))
            .map((part) => ({ part, swatches: swatchesOf(part, column, row) }))
        : [];
      for (let y = tops[row]; y < tops[row + 1]; y++) {
        const down = ((y + 0.5 - box.top) * height) / box.height - 0.5;
        for (let x = lefts[column]; x < lefts[column + 1]; x++) {
          const across = ((x + 0.5 - box.left) * width) / box.width - 0.5;
          const pixel = y * photo.width + x;
          let best = 0;
          parts.data[pixel] = coarse.data[cell];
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
  return parts;
}
