import { newField, newMask, planeOf } from './create.ts';
import type { Field, Mask, Picture } from './types.ts';

function blurRows({ width, height, data }: Field, radius: number, out: Float32Array): void {
  const share = 1 / (2 * radius + 1);
  const last = width - 1;
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += data[row + (x < 0 ? 0 : x > last ? last : x)];
    // Only the two ends of a row need their edge repeated.
    let x = 0;
    for (; x < Math.min(radius, width); x++) {
      out[row + x] = sum * share;
      sum += data[row + Math.min(x + radius + 1, last)] - data[row];
    }
    for (let i = row + x; x < last - radius; x++, i++) {
      out[i] = sum * share;
      sum += data[i + radius + 1] - data[i - radius];
    }
    for (; x < width; x++) {
      out[row + x] = sum * share;
      sum += data[row + last] - data[row + x - radius];
    }
  }
}

function blurColumns({ width, height, data }: Field, radius: number, out: Float32Array): void {
  const share = 1 / (2 * radius + 1);
  const sums = new Float64Array(width);
  for (let y = -radius; y <= radius; y++) {
    const row = Math.min(Math.max(y, 0), height - 1) * width;
    for (let x = 0; x < width; x++) sums[x] += data[row + x];
  }
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const entering = Math.min(y + radius + 1, height - 1) * width;
    const leaving = Math.max(y - radius, 0) * width;
    for (let x = 0; x < width; x++) {
      const sum = sums[x];
      out[row + x] = sum * share;
      sums[x] = sum + data[entering + x] - data[leaving + x];
    }
  }
}

function blurInPasses({ width, height, data }: Field | Mask, radii: number[]): Field {
  const result = { width, height, data: new Float32Array(data) };
  const rows = newField(result);
  for (const radius of radii.filter((each) => each > 0)) {
    blurRows(result, radius, rows.data);
    blurColumns(rows, radius, result.data);
  }
  return result;
}

/** The mean of the square within `radius`, with edges repeated. Any radius costs the same. */
export const boxBlur = (source: Field | Mask, radius: number): Field =>
  blurInPasses(source, [Math.round(radius)]);

/** Close to a Gaussian blur: three box blurs whose variances add up to sigma squared. */
export function blur(source: Field | Mask, sigma: number): Field {
  let variance = sigma * sigma;
  const radii = [3, 2, 1].map((passesLeft) => {
    const radius = Math.round((Math.sqrt(1 + (12 * Math.max(variance, 0)) / passesLeft) - 1) / 2);
    variance -= (radius * (radius + 1)) / 3;
    return radius;
  });
  return blurInPasses(source, radii);
}

export function feather(mask: Mask, sigma: number): Mask {
  const soft = newMask(mask);
  new Uint8ClampedArray(soft.data.buffer).set(blur(mask, sigma).data);
  return soft;
}

/** A box blur of red, green and blue. */
export function blurPicture(picture: Picture, radius: number): Picture {
  const blurred = { ...picture, data: new Uint8Array(picture.data) };

  for (let channel = 0; channel < 3; channel++) {
    const { data } = boxBlur(planeOf(picture, channel), radius);
    for (let i = 0; i < data.length; i++) blurred.data[4 * i + channel] = data[i] + 0.5;
  }
  return blurred;
}
