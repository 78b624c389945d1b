import { add, type Pair, point, type Point, SIDES, subtract } from '../geometry/point.ts';
import { resample } from '../geometry/polyline.ts';
import { boundsOf, boxAround, paste } from '../raster/box.ts';
import {
  type Component,
  heightOf,
  keepComponents,
  maskOfPieces,
  overlaps,
  piecesOf,
  shareIn,
} from '../raster/components.ts';
import { invert, newMask } from '../raster/create.ts';
import { lumaAt, type Rgb } from '../raster/lab.ts';
import { close, dilate, erode, open } from '../raster/morphology.ts';
import { indexAt } from '../raster/resample.ts';
import { medianOver } from '../raster/runs.ts';
import { intersection, subset, union, without } from '../raster/sets.ts';
import type { Mask, Picture, Size } from '../raster/types.ts';
import type { Flat } from './cutout/straighten.ts';
import { paletteOf } from './palette.ts';
import { patchOver } from './patch.ts';
import type { Tube, UpperShape } from './types.ts';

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
/** A chink lies this near a sleeve's inner edge, which is traced by so many points, and is at least this high. */
const CHINK = { reach: 0.06, points: 100, height: 0.04 };
/** In 8-bit levels: ground seen through it is shaded by at most this. */
const SHADE = 30;
/** In pixels: a blemish blurs this far into the cloth. */
const BLUR = 4;

/** A neckline's lowest point, and the chest's whole width. */
interface Neck {
  neckFront: Point;
  chest: number;
}

/** The picture without what shows in a flat-lay and not when the garment is worn. */
export function withoutBlemishes(
  { picture, ground }: Flat,
  cloth: Mask,
  { torso, sleeves }: UpperShape,
): Picture {
  const { neckFront, seam } = torso;
  const neck = { neckFront, chest: seam.right[0].x - seam.left[0].x };
  const found = [findLabel(picture, cloth, neck)];
  if (ground) found.push(findKeyhole(picture, cloth, neck, ground));
  if (ground && sleeves) found.push(findChinks(picture, cloth, sleeves, neck.chest, ground));
  return patchOver(picture, dilate(union(...found), BLUR), cloth);
}

const looksLike =
  (ground: Rgb, { data }: Picture, within: number) =>
  (i: number) =>
    ground.every((level, c) => Math.abs(data[4 * i + c] - level) < within);

/** Ground that shows between a sleeve and the body, in a chink too small to have been cut out. */
function findChinks(
  picture: Picture,
  cloth: Mask,
  sleeves: Pair<Tube>,
  chest: number,
  ground: Rgb,
): Mask {
  const edges = newMask(cloth);
  for (const side of SIDES)
    for (const p of resample(sleeves[side].inner, CHINK.points))
      edges.data[indexAt(edges, p)] = 255;
  const beside = dilate(edges, CHINK.reach * chest);
  const pale = subset(
    intersection(erode(cloth, 2), dilate(beside, BLUR)),
    looksLike(ground, picture, 2 * SHADE),
  );
  // A stripe or a pale cloth runs on, away from the sleeve's edge.
  return keepComponents(pale, (part) => {
    const height = heightOf(part);
    return (
      shareIn(part, beside) === 1 &&
      part.area > height &&
      height > CHINK.height * chest &&
      height ** 2 > SLENDER * part.area
    );
  });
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
  const isGround = looksLike(ground, picture, SHADE);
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
