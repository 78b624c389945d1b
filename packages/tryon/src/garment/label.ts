import type { Point } from '../geometry/point.ts';
import { boundsOf } from '../raster/box.ts';
import { keepComponents, largestComponent, overlaps } from '../raster/components.ts';
import { area, newMask } from '../raster/create.ts';
import { dilate, erode } from '../raster/morphology.ts';
import { above, subset, union, without } from '../raster/sets.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { paletteOf } from './palette.ts';
import type { TorsoShape } from './types.ts';

/** A label's colour makes up less than this share of the garment. */
const RARE = 0.006;
/** It lies within these shares of the chest's width from the neckline's lowest point. */
const ZONE = { across: 0.22, down: 0.1 };
/** A keyhole lies within these, and fills at least this share of its box. */
const KEYHOLE = { across: 0.05, down: 0.3, solid: 0.45 };

/**
 * What is left of a label after the neckline is cut: a patch of foreign colour that touches the
 * opening near its middle. A contrasting neckband runs on out of the zone, so it stays.
 */
export function findLabel(picture: Picture, panels: Mask, { neckFront, seam }: TorsoShape): Mask {
  const chest = seam.right[0].x - seam.left[0].x;
  const inZone = (x: number, y: number) =>
    Math.abs(x - neckFront.x) < ZONE.across * chest &&
    Math.abs(y - neckFront.y) < ZONE.down * chest;
  const cloth = above(panels, 0);
  const shareOf = paletteOf(
    picture,
    subset(cloth, (_, x, y) => !inZone(x, y)),
  );
  const foreign = subset(cloth, (i) => shareOf(i) < RARE);
  const rim = without(cloth, erode(cloth, 5));
  const labels = keepComponents(
    foreign,
    (patch) =>
      overlaps(patch, rim) &&
      patch.runs.every(({ y, from, to }) => inZone(from, y) && inZone(to, y)),
  );
  return dilate(union(labels, findKeyhole(foreign, neckFront, chest)), 4);
}

/** A slit below the neckline that shows the ground: one tall patch of foreign colour. */
function findKeyhole(foreign: Mask, neckFront: Point, chest: number): Mask {
  const patch = largestComponent(
    subset(
      foreign,
      (_, x, y) =>
        Math.abs(x - neckFront.x) < KEYHOLE.across * chest &&
        y < neckFront.y + KEYHOLE.down * chest,
    ),
  );
  const box = boundsOf(patch);
  const isSlit =
    box &&
    box.height > 2.2 * box.width &&
    box.width > 5 &&
    box.top < neckFront.y + ZONE.down * 1.5 * chest &&
    box.height < 0.2 * chest &&
    area(patch) > KEYHOLE.solid * box.width * box.height;
  return isSlit ? patch : newMask(foreign);
}
