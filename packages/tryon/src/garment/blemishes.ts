import { add, point, subtract } from '../geometry/point.ts';
import { boundsOf, boxAround, paste } from '../raster/box.ts';
import {
  type Component,
  keepComponents,
  maskOfPieces,
  overlaps,
  piecesOf,
} from '../raster/components.ts';
import { invert, newMask } from '../raster/create.ts';
import type { Rgb } from '../raster/lab.ts';
import { close, dilate, erode, open } from '../raster/morphology.ts';
import { above, intersection, subset, union, without } from '../raster/sets.ts';
import type { Mask, Picture, Size } from '../raster/types.ts';
import type { Flat } from './cutout/straighten.ts';
import { paletteOf } from './palette.ts';
import type { TorsoShape } from './types.ts';

// Lengths are shares of the chest's whole width, from the neckline's lowest point.
/** A label lies within these, is at least this wide, and has a colour this rare in the garment. */
const LABEL = { across: 0.22, down: 0.1, width: 0.05, rare: 0.001 };
/** A keyhole lies within these, starts this near, and covers at most this much. */
const KEYHOLE = { across: 0.12, down: 0.3, near: 0.12, area: 0.005 };
/** It is this many times longer than wide, which no button is. */
const SLENDER = 2;
/** It holds this share of all that has the ground's colour there. */
const ALONE = 0.55;
/** In 8-bit levels: ground seen through it is shaded by at most this. */
const SHADE = 30;
/** In pixels: a blemish blurs this far into the cloth. */
const BLUR = 4;

/** What shows near the neck of a flat-lay and not when the garment is worn. */
export function findBlemishes({ picture, ground }: Flat, panels: Mask, torso: TorsoShape): Mask {
  const cloth = above(panels, 0);
  const label = findLabel(picture, cloth, torso);

  return dilate(ground ? union(label, findKeyhole(picture, cloth, torso, ground)) : label, BLUR);
}

function zoneOf(
  size: Size,
  { neckFront, seam }: TorsoShape,
  { across, down }: typeof LABEL | typeof KEYHOLE,
) {
  const chest = seam.right[0].x - seam.left[0].x;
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
function findLabel(picture: Picture, cloth: Mask, torso: TorsoShape): Mask {
  const zone = zoneOf(cloth, torso, LABEL);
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

/** A slit at the neckline, in the front or the back, that shows the ground. */
function findKeyhole(picture: Picture, cloth: Mask, torso: TorsoShape, ground: Rgb): Mask {
  const zone = zoneOf(cloth, torso, KEYHOLE);
  const { x, y } = torso.neckFront;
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

  return isCentral && Math.max(width / height, height / width) > SLENDER ? keyhole : newMask(cloth);
}
