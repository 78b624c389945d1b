import { runsOf, wordsOf } from './runs.ts';
import type { Field, Mask, Picture, Size } from './types.ts';

export const newMask = ({ width, height }: Size): Mask => ({
  width,
  height,
  data: new Uint8Array(width * height),
});

export const newField = ({ width, height }: Size): Field => ({
  width,
  height,
  data: new Float32Array(width * height),
});

export const newPicture = ({ width, height }: Size): Picture => ({
  width,
  height,
  data: new Uint8Array(width * height * 4),
});

/** 255 where the test holds, and 0 elsewhere. */
export function maskWhere(size: Size, test: (index: number) => boolean): Mask {
  const mask = newMask(size);
  const { data } = mask;
  for (let i = 0; i < data.length; i++) if (test(i)) data[i] = 255;
  return mask;
}

export function fieldOf(size: Size, value: (index: number) => number): Field {
  const field = newField(size);
  const { data } = field;
  for (let i = 0; i < data.length; i++) data[i] = value(i);
  return field;
}

/** What the table gives for each pixel. Masks are mostly even, so four pixels are taken at once. */
export function lookUp(source: Mask, table: Uint8Array): Mask {
  const mask = newMask(source);
  const { length } = mask.data;
  const [from, to] = [wordsOf(source), wordsOf(mask)];
  let [last, result] = [0, Math.imul(table[0], 0x01010101)];
  for (let i = 0; i + 4 <= length; i += 4) {
    const four = from.getInt32(i, true);
    if (four !== last) {
      last = four;
      result =
        table[four & 255] |
        (table[(four >> 8) & 255] << 8) |
        (table[(four >> 16) & 255] << 16) |
        (table[four >>> 24] << 24);
    }
    to.setInt32(i, result, true);
  }
  for (let i = length & ~3; i < length; i++) mask.data[i] = table[source.data[i]];
  return mask;
}

/** 255 where the label is one of those given. */
export function maskOfLabels(labels: Mask, ...wanted: number[]): Mask {
  const table = new Uint8Array(256);
  for (const label of wanted) table[label] = 255;
  return lookUp(labels, table);
}

const INVERSE = Uint8Array.from({ length: 256 }, (_, level) => 255 - level);

export const invert = (mask: Mask): Mask => lookUp(mask, INVERSE);

/** One of a picture's four channels. */
export function planeOf(picture: Picture, channel: number): Mask {
  const plane = newMask(picture);
  const [from, { data }] = [picture.data, plane];
  for (let i = 0; i < data.length; i++) data[i] = from[4 * i + channel];
  return plane;
}

/** Writes the picture's alpha, in place, and returns the picture. */
export function withAlpha(picture: Picture, { data }: Mask): Picture {
  for (let i = 0; i < data.length; i++) picture.data[4 * i + 3] = data[i];
  return picture;
}

/** How many pixels are at least half covered. */
export const area = (mask: Mask): number =>
  runsOf(mask).reduce((count, { from, to }) => count + to - from, 0);
