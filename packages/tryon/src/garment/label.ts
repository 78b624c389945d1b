import type { Point } from '../geometry/point.ts';
import { boundsOf } from '../raster/box.ts';
import { findComponents, largestComponent } from '../raster/components.ts';
import { area, maskWhere, newMask } from '../raster/create.ts';
import { dilate, erode } from '../raster/morphology.ts';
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
  const { width } = panels;
  const chest = seam.right[0].x - seam.left[0].x;
  const inZone = (i: number) =>
    Math.abs((i % width) - neckFront.x) < ZONE.across * chest &&
    Math.abs(i / width - neckFront.y) < ZONE.down * chest;
  const cloth = maskWhere(panels, (i) => panels.data[i] > 0);
  const shareOf = paletteOf(picture, (i) => cloth.data[i] > 0 && !inZone(i));
  const { ids } = findComponents(maskWhere(panels, (i) => cloth.data[i] > 0 && shareOf(i) < RARE));
  const keyholes = findKeyholes(cloth, (i) => shareOf(i) < RARE, neckFront, chest);
  const inner = erode(cloth, 5);
  const touching = new Set(ids.filter((id, i) => id > 0 && !inner.data[i]));
  ids.forEach((id, i) => id > 0 && !inZone(i) && touching.delete(id));
  return dilate(
    maskWhere(panels, (i) => touching.has(ids[i]) || keyholes.data[i] > 0),
    4,
  );
}

/** A slit below the neckline that shows the ground: one tall patch of foreign colour. */
function findKeyholes(
  cloth: Mask,
  isForeign: (index: number) => boolean,
  neckFront: Point,
  chest: number,
): Mask {
  const { width } = cloth;
  const inZone = (i: number) =>
    Math.abs((i % width) - neckFront.x) < KEYHOLE.across * chest &&
    i / width < neckFront.y + KEYHOLE.down * chest;
  const patch = largestComponent(
    maskWhere(cloth, (i) => cloth.data[i] > 0 && inZone(i) && isForeign(i)),
  );
  const box = boundsOf(patch);
  const isSlit =
    box &&
    box.height > 2.2 * box.width &&
    box.width > 5 &&
    box.top < neckFront.y + ZONE.down * 1.5 * chest &&
    box.height < 0.2 * chest &&
    area(patch) > KEYHOLE.solid * box.width * box.height;
  return isSlit ? patch : newMask(cloth);
}
