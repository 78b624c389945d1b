import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { inflateSync } from 'node:zlib';
import { Part } from '../../packages/tryon/src/body/parser/parts.ts';
import { spineAxes } from '../../packages/tryon/src/body/skeleton.ts';
import type { Pose } from '../../packages/tryon/src/body/types.ts';
import { eachInBox } from '../../packages/tryon/src/raster/box.ts';
import { piecesOf } from '../../packages/tryon/src/raster/components.ts';
import { area, maskOfLabels, newMask } from '../../packages/tryon/src/raster/create.ts';
import { paintRuns, runsOf } from '../../packages/tryon/src/raster/runs.ts';
import { subset } from '../../packages/tryon/src/raster/sets.ts';
import type { Mask } from '../../packages/tryon/src/raster/types.ts';
import { UNKNOWN } from '../shared/save-view.ts';

/** The photos of clothing-co-parsing that have pixel labels. Every tenth is held out of training. */
export const PHOTOS = Array.from({ length: 1004 }, (_, k) => k + 1);
export const isHeldOut = (photo: number): boolean => photo % 10 === 0;

/** Labels that become a part only once their place is known. */
const Open = { Trim: 100, Belt: 101, Suit: 102, Jumpsuit: 103, Vest: 104 };
/** The set's numbers for each of ours. Its label_list.mat names them. */
const NUMBERS: [number, number[]][] = [
  [Part.Hair, [19]],
  // Glasses, watches, bracelets and rings stay with the skin that they are on.
  [Part.Skin, [41, 9, 15, 17, 34, 47, 57]],
  [Part.Top, [5, 8, 22, 23, 26, 38, 48, 49, 50, 51, 52, 54]],
  [Part.Coat, [4, 10, 11, 13, 24]],
  [Part.Dress, [14]],
  [Part.Lower, [25, 27, 30, 31, 40, 42, 45, 53]],
  [Part.Shoes, [7, 12, 16, 21, 28, 32, 36, 39, 43, 44, 58]],
  [Part.Scarf, [20, 37]],
  [Part.Carried, [2, 18, 33, 56]],
  [Open.Trim, [1, 29]],
  [Open.Belt, [3]],
  [Open.Suit, [46]],
  [Open.Jumpsuit, [6, 35]],
  [Open.Vest, [55]],
];
const OURS = new Map(NUMBERS.flatMap(([ours, theirs]) => theirs.map((each) => [each, ours])));

const nameOf = (photo: number) => String(photo).padStart(4, '0');

export const readStreetPhoto = (folder: string, photo: number): Promise<Buffer> =>
  readFile(path.join(folder, 'photos', `${nameOf(photo)}.jpg`));

/** Each file is a MATLAB 5 header and one deflated matrix of bytes, column by column. */
async function readMatrix(file: string): Promise<Mask> {
  const matrix = inflateSync((await readFile(file)).subarray(136));
  const mask = newMask({ height: matrix.readInt32LE(32), width: matrix.readInt32LE(36) });
  const start = 56 + 8 * Math.ceil(matrix.readInt32LE(44) / 8);
  eachInBox({ ...mask, left: 0, top: 0 }, mask, (i, _, x, y) => {
    mask.data[i] = OURS.get(matrix[start + x * mask.height + y]) ?? Part.Background;
  });
  return mask;
}

/** Gives each piece of this label the part that it mostly lies on. */
function joinNeighbours(labels: Mask, label: number, favourite: number): void {
  const { width, data } = labels;
  for (const { runs } of piecesOf(maskOfLabels(labels, label))) {
    const votes = Object.values(Part).map(() => 0);
    for (const { y, from, to } of runs) {
      for (let i = y * width + from; i < y * width + to; i++) {
        for (const part of [data[i - width], data[i + width]]) {
          if (part && part < votes.length) votes[part] += part === favourite ? 4 : 1;
        }
      }
    }
    const most = Math.max(...votes);
    paintRuns(labels, runs, most ? votes.indexOf(most) : UNKNOWN);
  }
}

/** The set's 59 labels as the parser's parts. */
export async function readStreetLabels(folder: string, photo: number, pose: Pose): Promise<Mask> {
  const labels = await readMatrix(
    path.join(folder, 'annotations/pixel-level', `${nameOf(photo)}.mat`),
  );
  const { data } = labels;
  const [hasTop, hasLower] = [Part.Top, Part.Lower].map((part) => data.includes(part));
  const spine = spineAxes(pose);
  const split = (down: number, upper: number, from: number, to: number) =>
    down < from ? upper : down < to ? UNKNOWN : Part.Lower;
  eachInBox({ ...labels, left: 0, top: 0 }, labels, (i, _, x, y) => {
    if (data[i] === Open.Vest) data[i] = hasTop ? Part.Coat : Part.Top;
    if (data[i] === Open.Jumpsuit) data[i] = split(spine.down(x, y), Part.Top, 0.6, 0.9);
    if (data[i] === Open.Suit)
      data[i] = hasLower ? Part.Coat : split(spine.down(x, y), Part.Coat, 1, 1.3);
  });
  // The set calls many a skirt a dress. Under a top, whatever it is serves as a skirt.
  const onBodice = (part: number) =>
    area(subset(maskOfLabels(labels, part), (_, x, y) => spine.down(x, y) < 0.6));
  if (onBodice(Part.Top) > 3 * onBodice(Part.Dress))
    paintRuns(labels, runsOf(maskOfLabels(labels, Part.Dress)), Part.Lower);
  joinNeighbours(labels, Open.Belt, Part.Lower);
  joinNeighbours(labels, Open.Trim, Part.Skin);
  return labels;
}
