import { findComponents } from '../raster/components.ts';
import { maskWhere } from '../raster/create.ts';
import { dilate, erode } from '../raster/morphology.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { paletteOf } from './palette.ts';
import type { TorsoShape } from './types.ts';

/** A label's colour makes up less than this share of the garment. */
const RARE = 0.006;
/** It lies within these shares of the chest's width from the neckline's lowest point. */
const ZONE = { across: 0.22, down: 0.1 };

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
  const inner = erode(cloth, 5);
  const touching = new Set(ids.filter((id, i) => id > 0 && !inner.data[i]));
  ids.forEach((id, i) => id > 0 && !inZone(i) && touching.delete(id));
  return dilate(
    maskWhere(panels, (i) => touching.has(ids[i])),
    4,
  );
}
