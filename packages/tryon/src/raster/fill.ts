import type { Mask, Picture, Size } from './types.ts';

/** Red, green and blue multiplied by a weight from 0 to 1, then that weight. */
interface Level extends Size {
  data: Float32Array;
}

/** Gives every pixel where `known` is 0 a colour blended from the nearest known ones (push-pull). */
export function fillUnknown(picture: Picture, known: Mask): Picture {
  const { width, height } = picture;
  const base = new Float32Array(4 * width * height);
  for (let i = 0; i < known.data.length; i++) {
    if (!known.data[i]) continue;
    for (let c = 0; c < 3; c++) base[4 * i + c] = picture.data[4 * i + c];
    base[4 * i + 3] = 1;
  }
  complete({ width, height, data: base });
  const data = Uint8Array.from(picture.data);
  for (let i = 0; i < known.data.length; i++) {
    if (!known.data[i]) for (let c = 0; c < 3; c++) data[4 * i + c] = base[4 * i + c] + 0.5;
  }
  return { width, height, data };
}

function complete(level: Level): void {
  const { width, height, data } = level;
  if (width === 1 && height === 1) {
    const weight = data[3] || 1;
    for (let c = 0; c < 3; c++) data[c] /= weight;
    return;
  }
  const coarse = halve(level);
  complete(coarse);
  const from = coarse.data;
  for (let y = 0; y < height; y++) {
    const near = (y >> 1) * coarse.width;
    const far = secondNearest(y, coarse.height) * coarse.width;
    for (let x = 0; x < width; x++) {
      const at = 4 * (y * width + x);
      const missing = 1 - data[at + 3];
      if (missing === 0) continue;
      const x0 = x >> 1;
      const x1 = secondNearest(x, coarse.width);
      for (let c = 0; c < 3; c++) {
        const sides = from[4 * (near + x1) + c] + from[4 * (far + x0) + c];
        const blend = 9 * from[4 * (near + x0) + c] + 3 * sides + from[4 * (far + x1) + c];
        data[at + c] += (missing * blend) / 16;
      }
    }
  }
}

const secondNearest = (fine: number, count: number): number =>
  fine & 1 ? Math.min((fine >> 1) + 1, count - 1) : Math.max((fine >> 1) - 1, 0);

function halve(level: Level): Level {
  const width = (level.width + 1) >> 1;
  const height = (level.height + 1) >> 1;
  const data = new Float32Array(4 * width * height);
  for (let y = 0, from = 0; y < level.height; y++) {
    for (let x = 0; x < level.width; x++, from += 4) {
      const to = 4 * ((y >> 1) * width + (x >> 1));
      for (let c = 0; c < 4; c++) data[to + c] += level.data[from + c];
    }
  }
  for (let at = 0; at < data.length; at += 4) {
    const weight = data[at + 3];
    if (weight > 1) for (let c = 0; c < 4; c++) data[at + c] /= weight;
  }
  return { width, height, data };
}
