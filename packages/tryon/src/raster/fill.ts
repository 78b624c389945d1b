import type { Mask, Picture, Size } from './types.ts';

/** For each cell: the summed red, green and blue of the known cells within it, then their number. */
interface Level extends Size {
  data: Float32Array;
}

/** Gives every pixel where `known` is 0 a colour blended from the nearest known ones (push-pull). */
export function fillUnknown(picture: Picture, known: Mask): Picture {
  const { width, height } = picture;
  const data = new Uint8Array(picture.data);
  const coarse = halfOf(picture);
  const sums = coarse.data;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      if (!known.data[i]) continue;
      const to = 4 * ((y >> 1) * coarse.width + (x >> 1));
      sums[to] += data[4 * i];
      sums[to + 1] += data[4 * i + 1];
      sums[to + 2] += data[4 * i + 2];
      sums[to + 3]++;
    }
  }
  complete(coarse);
  const row = new Float32Array(4 * width);
  for (let y = 0, i = 0; y < height; y++) {
    if (!known.data.subarray(i, i + width).includes(0)) {
      i += width;
      continue;
    }
    readDoubled(coarse, y, row);
    for (let at = 0; at < row.length; at += 4, i++) {
      if (known.data[i]) continue;
      data[4 * i] = row[at] + 0.5;
      data[4 * i + 1] = row[at + 1] + 0.5;
      data[4 * i + 2] = row[at + 2] + 0.5;
    }
  }
  return { width, height, data };
}

function halfOf(size: Size): Level {
  const [width, height] = [(size.width + 1) >> 1, (size.height + 1) >> 1];
  return { width, height, data: new Float32Array(4 * width * height) };
}

/** Turns sums of known colours into a colour for every cell, in place. */
function complete(level: Level): void {
  const { width, height, data } = level;
  const coarse = halfOf(level);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const weight = data[at + 3];
      if (weight === 0) continue;
      const to = 4 * ((y >> 1) * coarse.width + (x >> 1));
      for (let c = 0; c < 4; c++) coarse.data[to + c] += data[at + c] /= weight;
    }
  }
  if (width === 1 && height === 1) return;
  complete(coarse);
  const row = new Float32Array(4 * width);
  for (let y = 0, at = 0; y < height; y++) {
    readDoubled(coarse, y, row);
    for (let from = 0; from < row.length; from += 4, at += 4) {
      if (data[at + 3] === 0) for (let c = 0; c < 3; c++) data[at + c] = row[from + c];
    }
  }
}

/** Row `y` of the level at twice its size, blended bilinearly. */
function readDoubled({ width, height, data }: Level, y: number, row: Float32Array): void {
  const near = 4 * width * (y >> 1);
  const far = 4 * width * (y & 1 ? Math.min((y >> 1) + 1, height - 1) : Math.max((y >> 1) - 1, 0));
  for (let c = 0; c < 3; c++) {
    let here = 3 * data[near + c] + data[far + c];
    let before = here;
    for (let x = 0, to = c; x < width; x++, to += 8) {
      const next = 4 * Math.min(x + 1, width - 1) + c;
      const after = 3 * data[near + next] + data[far + next];
      row[to] = (3 * here + before) / 16;
      if (to + 4 < row.length) row[to + 4] = (3 * here + after) / 16;
      before = here;
      here = after;
    }
  }
}
