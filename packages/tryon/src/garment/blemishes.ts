import { add, point, type Point, subtract } from '../geometry/point.ts';
import { boundsOf, boxAround, paste } from '../raster/box.ts';
import {
  type Component,
  keepComponents,
  maskOfPieces,
  overlaps,
  piecesOf,
} from '../raster/components.ts';
import { invert, newMask } from '../raster/create.ts';
import { lumaAt, type Rgb } from '../raster/lab.ts';
import { close, dilate, erode, open } from '../raster/morphology.ts';
import { medianOver } from '../raster/runs.ts';
import { intersection, subset, union, without } from '../raster/sets.ts';
import type { Mask, Picture, Size } from '../raster/types.ts';
import type { Flat } from './cutout/straighten.ts';
import { paletteOf } from './palette.ts';
import { patchOver } from './patch.ts';
import type { TorsoShape } from './types.ts';

// Lengths are shares of the chest's whole width, from the neckline's lowest point.
/** A label lies within these, is at least this wide, and has a colour this rare in the garment. */
const LABEL = { across: 0.22, down: 0.1, width: 0.05, rare: 0.001 };
/** A keyhole lies within these, starts this near, covers at most this much, and has shade this far round it. */
const KEYHOLE = { across: 0.12, down: 0.3, near: 0.12, area: 0.005, shade: 0.07 };
/** The inside of a garment has at most this share of the outside's brightness. */
const DEEP_SHADE = 0.65;
/** It is this many times longer than wide, which no button is. */
const SLENDER = 2;
/** It holds this share of all that has the ground's colour there. */
const ALONE = 0.55;
/** In 8-bit levels: ground seen through it is shaded by at most this. */
const SHADE = 30;
/** In pixels: a blemish blurs this far into the cloth. */
const BLUR = 4;

/** A neckline's lowest point, and the chest's whole width. */
interface Neck {
  neckFront: Point;
  chest: number;
}

/** The picture without what shows near the neck of a flat-lay and not when the garment is worn. */
export function withoutBlemishes(
  { picture, ground }: Flat,
  cloth: Mask,
  { neckFront, seam }: TorsoShape,
): Picture {
  const neck = { neckFront, chest: seam.right[0].x - seam.left[0].x };
  const label = findLabel(picture, cloth, neck);
  const blemishes = ground ? union(label, findKeyhole(picture, cloth, neck, ground)) : label;
  return patchOver(picture, dilate(blemishes, BLUR), cloth);
}

function zoneOf(
  size: Size,
  { neckFront, chest }: Neck,
  { across, down }: typeof LABEL | typeof KEYHOLE,
) {
  const has = (x: number, y: number) =>
    Math.abs(x - neckFront.x) < across * chest && Math.abs(y - neckFront.y) < down * chest;
  const holds = ({ runs }: Component) =>
    runs.every(({ y, from, to }) => has(from, y) && has(to, y));
  const mask = (times: number) => {
    const reach = point(times * across * chest, times * down * chest);
    const box = boxAround([subtract(neckFront, reach), add(neckFront, reach)], 0, size);
    return paste(newMask(size), invert(newMask(box)), box);
  };
  return { chest, has, holds, mask };
}

/**
 * What is left of a label after the neckline is cut: a patch of foreign colour that touches the
 * opening near its middle. A contrasting neckband runs on out of the zone, so it stays.
 */
export function findLabel(picture: Picture, cloth: Mask, neck: Neck): Mask {
  const zone = zoneOf(cloth, neck, LABEL);
  const shareOf = paletteOf(picture, without(cloth, zone.mask(1)));
  const foreign = subset(intersection(cloth, zone.mask(2)), (i) => shareOf(i) < LABEL.rare);
  const rim = without(cloth, erode(cloth, 2 * BLUR));
  const isWide = ({ runs }: Component) =>
    runs.some(({ from, to }) => to - from > LABEL.width * zone.chest);
  return keepComponents(
    open(intersection(close(foreign, 2), cloth), 2),
    (patch) => zone.holds(patch) && isWide(patch) && overlaps(patch, rim),
  );
}

/** A slit at the neckline, in the front or the back, that shows the ground, and the deep shade round it. */
function findKeyhole(picture: Picture, cloth: Mask, neck: Neck, ground: Rgb): Mask {
  const zone = zoneOf(cloth, neck, KEYHOLE);
  const { x, y } = neck.neckFront;
  const isGround = (i: number) =>
    ground.every((level, c) => Math.abs(picture.data[4 * i + c] - level) < SHADE);
  const patches = piecesOf(subset(intersection(cloth, zone.mask(2)), isGround)).filter(({ runs }) =>
    runs.some((run) => run.y < y + KEYHOLE.near * zone.chest && zone.has(run.from, run.y)),
  );
  // In a print or a knit of the ground's colour, no patch is alone.
  const total = patches.reduce((sum, patch) => sum + patch.area, 0);
  const patch = patches.find(({ area }) => area > ALONE * total);
  if (!patch || patch.area > KEYHOLE.area * zone.chest ** 2 || !zone.holds(patch))
    return newMask(cloth);
  const keyhole = maskOfPieces(cloth, [patch]);
  const { left, width, height } = boundsOf(keyhole)!;
  const isCentral = Math.abs(left + width / 2 - x) < (KEYHOLE.across / 3) * zone.chest;

  if (!isCentral || Math.max(width / height, height / width) <= SLENDER) return newMask(cloth);

  const usual = medianOver(cloth, (i) => lumaAt(picture.data, i));
  const near = intersection(cloth, dilate(keyhole, KEYHOLE.shade * zone.chest));
  const shade = open(
    subset(near, (i) => lumaAt(picture.data, i) < DEEP_SHADE * usual),
    1,
  );
  return close(union(keyhole, shade), BLUR);
}
