import type { Flat } from '../cutout/straighten.ts';

// Lengths are in chests: half the width of the bodice.
/** Rows with less cloth than this, both sides together, hold only straps. */
const STRAPS_ALONE = 0.45;
/** The length that straps are worn at. Laid flat or hung up, they are let out further. */
const WORN_LENGTH = 0.42;

/** Takes thin straps up by cutting off their tops, so that the bodice sits on the chest. */
export function withStrapsTakenUp(flat: Flat): Flat {
  const { width, height, data } = flat.mask;
  const cloth = Array.from({ length: height }, (_, y) =>
    data.subarray(y * width, (y + 1) * width).reduce((count, value) => count + (value >> 7), 0),
  );
  const top = cloth.findIndex((count) => count > 0);
  const neckline = cloth.findIndex((_, y) => data[y * width + flat.axis] > 0);
  const chest = Math.max(...cloth.slice(neckline, neckline + height / 15)) / 2;
  const bodice = cloth.findIndex((count) => count > STRAPS_ALONE * chest);
  const first = Math.round(bodice - WORN_LENGTH * chest);
  if (!(first > top)) return flat;
  return { ...flat, mask: { width, height, data: data.slice().fill(0, 0, first * width) } };
}
