import { SIDES } from '../../geometry/point.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { median } from '../../geometry/series.ts';
import { blur } from '../../raster/blur.ts';
import { boundsOf } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import type { Rgb } from '../../raster/colour.ts';
import { close, dilate, erode, open } from '../../raster/morphology.ts';
import { eachCovered, paintRuns, type Run, runsOf } from '../../raster/runs.ts';
import { intersection, subset } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import type { Flat } from '../flat.ts';
import { threadOf } from '../palette.ts';

// Lengths are in chests: half the width of the bodice.
/** Rows with less cloth than this, both sides together, hold only straps. */
const STRAPS_ALONE = 0.45;
/** The length that straps are worn at. Laid flat or hung up, they are let out further. */
const WORN_LENGTH = 0.52;
const THIN_STRAP = 0.04;
/** Armholes lie this far out and between these depths into the bodice. Shreds there have this radius. */
const ARMHOLE = { across: 0.85, from: 0.35, to: 1.7, shred: 0.055 };
/** A strap this narrow and this long is a cord. It is worn this wide, and its foot reaches this far. */
const CORD = { width: 0.11, length: 0.2, worn: 0.055, foot: 0.16 };
/** In 8-bit levels: a cord this near a blend of the bodice and the ground is of the bodice's cloth. */
const SAME_CLOTH = 40;
/** At least this share of that blend is the bodice's colour; less is a pale cord. */
const LEAST_CLOTH = 0.3;

/** A sleeveless top or dress with its straps and armholes as they sit on a body. */
export function withStrapsAsWorn(flat: Flat): Flat {
  const { width, height, data } = flat.mask;
  const cloth = Array.from({ length: height }, (_, y) =>
    data.subarray(y * width, (y + 1) * width).reduce((count, value) => count + (value >> 7), 0),
  );
  const { armpitLeft, armpitRight } = flat.points;
  const axis = Math.round((armpitLeft.x + armpitRight.x) / 2);
  const chest = Math.max(1, Math.abs(armpitRight.x - armpitLeft.x) / 2);
  const bodice = cloth.findIndex((count) => count > STRAPS_ALONE * chest);
  const mask = withEvenArmholes(takenUp(flat.mask, bodice, chest), axis, bodice, chest);
  return withCordsRedrawn({ ...flat, mask }, axis, chest);
}

/** Takes off the frills and the bits of the back that peep out at the armholes, and would look torn. */
function withEvenArmholes(mask: Mask, axis: number, bodice: number, chest: number): Mask {
  const radius = ARMHOLE.shred * chest;
  const even = blur(open(mask, radius), radius).data;
  const isArmhole = (x: number, y: number) =>
    Math.abs(x - axis) > ARMHOLE.across * chest &&
    y > bodice + ARMHOLE.from * chest &&
    y < bodice + ARMHOLE.to * chest;
  return subset(mask, (i, x, y) => even[i] > 127 || !isArmhole(x, y));
}

/** Takes thin straps up by cutting off their tops, so that the bodice sits on the chest. */
function takenUp(mask: Mask, bodice: number, chest: number): Mask {
  const { width, height, data } = mask;
  const { top } = boundsOf(mask)!;
  const first = Math.round(bodice - WORN_LENGTH * chest);
  if (!(first > top)) return mask;
  const kept = data.slice().fill(0, 0, first * width);
  const rows = Array.from({ length: bodice - first }, (_, k) =>
    kept.subarray((first + k) * width, (first + k + 1) * width),
  );
  // The back straps may show inside the front ones.
  const strapsIn = (row: Uint8Array) => row.filter((value, x) => value > 0 && !row[x - 1]).length;
  if (rows.filter((row) => strapsIn(row) > 2).length > rows.length / 5) {
    rows.forEach((row, k) => {
      const thickness = Math.round(
        chest * mix(THIN_STRAP, STRAPS_ALONE / 2, smoothstep(0.65, 1, k / rows.length)),
      );
      row.fill(0, row.indexOf(255) + thickness, row.lastIndexOf(255) - thickness);
    });
  }
  return { width, height, data: kept };
}

/** A cord is a few pixels wide, so it is nicked and mixed with the ground. Draws it straight and plain. */
function withCordsRedrawn(flat: Flat, axis: number, chest: number): Flat {
  const { ground } = flat;
  if (!ground) return flat;
  const picture = { ...flat.picture, data: flat.picture.data.slice() };
  const mask = { ...flat.mask, data: flat.mask.data.slice() };
  const cords = newMask(mask);
  for (const side of SIDES) {
    const runs = runsOf(mask).filter(({ from, to }) => (side === 'left' ? from < axis : to > axis));
    const rows: Run[] = [];
    for (const run of runs) {
      if (rows.at(-1)?.y === run.y) rows[rows.length - 1].to = run.to;
      else rows.push(run);
    }
    const cord = rows.slice(
      0,
      rows.findIndex(({ from, to }) => to - from > CORD.width * chest),
    );
    if (cord.length < CORD.length * chest) continue;

    const bodice = threadOf(flat.picture, erode(open(flat.mask, CORD.width * chest), 3), ground);
    const own = threadOf(flat.picture, paintRuns(newMask(mask), cord), ground);
    const colour = isBlend(own, bodice, ground) ? bodice : own;
    const straight = straightened(cord, chest);
    paintRuns(paintRuns(mask, cord, 0), straight);
    paintRuns(cords, straight);
    eachCovered(paintRuns(newMask(mask), straight), (i) => picture.data.set(colour, 4 * i));

    // Ground is caught at the foot, where the front and back cords part.
    const foot = dilate(paintRuns(newMask(mask), straight.slice(-1)), CORD.foot * chest);
    eachCovered(intersection(foot, close(mask, CORD.worn * chest)), (i) => {
      const apart = (from: Rgb) => Math.hypot(...from.map((v, c) => v - picture.data[4 * i + c]));
      if (!mask.data[i] || apart(ground) < apart(colour)) picture.data.set(colour, 4 * i);
      mask.data[i] = 255;
    });
  }
  return { ...flat, picture, mask, cords };
}

function straightened(cord: Run[], chest: number): Run[] {
  const width = Math.round(CORD.worn * chest);
  const third = Math.ceil(cord.length / 3);
  const [upper, lower] = [cord.slice(0, third), cord.slice(-third)].map((part) => ({
    x: median(part.map(({ from, to }) => (from + to) / 2)),
    y: median(part.map(({ y }) => y)),
  }));
  const [first, last] = [cord[0].y, cord[cord.length - 1].y];
  return Array.from({ length: last - first + 1 }, (_, k) => {
    const y = first + k;
    const from = Math.round(mix(upper.x, lower.x, (y - upper.y) / (lower.y - upper.y)) - width / 2);
    return { y, from, to: from + width };
  });
}

function isBlend(colour: Rgb, cloth: Rgb, ground: Rgb): boolean {
  const [seen, full] = [colour, cloth].map((rgb) => rgb.map((level, c) => level - ground[c]));
  const share = seen.reduce((sum, v, c) => sum + v * full[c], 0) / Math.hypot(...full) ** 2;
  return share > LEAST_CLOTH && Math.hypot(...seen.map((v, c) => v - share * full[c])) < SAME_CLOTH;
}
