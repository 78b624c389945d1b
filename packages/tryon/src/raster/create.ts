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

/** 255 where the label is one of those given. */
export function maskOfLabels(labels: Mask, ...wanted: number[]): Mask {
  const table = new Uint8Array(256);
  for (const label of wanted) table[label] = 255;
  const mask = newMask(labels);
  const [from, { data }] = [labels.data, mask];
  for (let i = 0; i < data.length; i++) data[i] = table[from[i]];
  return mask;
}

export function invert(mask: Mask): Mask {
  const inverse = newMask(mask);
  const { data } = inverse;
  const [from, to] = [wordsOf(mask), wordsOf(inverse)];
  let i = 0;
  for (; i + 4 <= data.length; i += 4) to.setInt32(i, ~from.getInt32(i, true), true);
  for (; i < data.length; i++) data[i] = 255 - mask.data[i];
  return inverse;
}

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
