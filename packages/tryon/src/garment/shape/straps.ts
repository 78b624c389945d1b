import { mix, smoothstep } from '../../geometry/scalar.ts';
import type { Flat } from '../cutout/straighten.ts';

// Lengths are in chests: half the width of the bodice.
/** Rows with less cloth than this, both sides together, hold only straps. */
const STRAPS_ALONE = 0.45;
/** The length that straps are worn at. Laid flat or hung up, they are let out further. */
const WORN_LENGTH = 0.52;
const THIN_STRAP = 0.04;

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
  const kept = data.slice().fill(0, 0, first * width);
  const rows = Array.from({ length: bodice - first }, (_, k) =>
    kept.subarray((first + k) * width, (first + k + 1) * width),
  );
  // The back straps may show inside the front ones.
  const runsOf = (row: Uint8Array) => row.filter((value, x) => value > 0 && !row[x - 1]).length;
  if (rows.filter((row) => runsOf(row) > 2).length > rows.length / 5) {
    rows.forEach((row, k) => {
      const thickness = Math.round(
        chest * mix(THIN_STRAP, STRAPS_ALONE / 2, smoothstep(0.65, 1, k / rows.length)),
      );
      row.fill(0, row.indexOf(255) + thickness, row.lastIndexOf(255) - thickness);
    });
  }
  return { ...flat, mask: { width, height, data: kept } };
}
