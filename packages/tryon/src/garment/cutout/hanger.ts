import { median } from '../../geometry/series.ts';
import { type Box, boundsOf } from '../../raster/box.ts';
import { findComponents, largestComponent } from '../../raster/components.ts';
import { maskWhere } from '../../raster/create.ts';
import { close, dilate, open } from '../../raster/morphology.ts';
import { subset, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';

/** A hook is wire of about this radius, and rises at least this far from the hanger, in pixels. */
const WIRE = 9;
const HOOK = 30;
/** It differs from the ground on both sides of it by this many 8-bit levels. */
const WIRE_CONTRAST = 20;
/** A hanger lies in this top share of the garment, and its colour is this rare below. */
const TOP_SHARE = 0.22;
const RARE = 0.01;

/** Takes out a hanger: what differs from the cloth, beneath a hook. */
export function withoutHanger(picture: Picture, mask: Mask): Mask {
  const { width } = mask;
  const thick = open(mask, WIRE + 3);
  const box = boundsOf(thick);
  const foot = box && hookFoot(picture, thick, box);
  if (!foot) return mask;
  const end = Math.round(box.top + TOP_SHARE * box.height) * width;
  const shareOf = paletteOf(
    picture,
    subset(mask, (i) => i > end),
  );
  const foreign = close(
    subset(mask, (i) => i < end && shareOf(i) < RARE),
    3,
  );
  const { ids } = findComponents(foreign);
  const id = ids[foot + WIRE * width];
  const isHook = (i: number) =>
    i < foot && Math.abs((i % width) - (foot % width)) < 2 * HOOK && !thick.data[i];
  const hanger = dilate(
    maskWhere(mask, (i) => isHook(i) || (id > 0 && ids[i] === id)),
    4,
  );
  return largestComponent(without(mask, hanger));
}

/** The index of the pixel where a thin upright line meets the top of the shape, near its middle. */
function hookFoot({ width, data }: Picture, shape: Mask, box: Box): number | undefined {
  const differ = (a: number, b: number) =>
    Math.max(...[0, 1, 2, 3].map((c) => Math.abs(data[4 * a + c] - data[4 * b + c])));
  const isWire = (i: number) =>
    Math.min(differ(i, i - WIRE), differ(i, i + WIRE)) - differ(i - WIRE, i + WIRE) / 2;
  let best = { foot: 0, contrast: WIRE_CONTRAST };
  for (let x = Math.round(box.left + 0.42 * box.width); x < box.left + 0.58 * box.width; x++) {
    let foot = box.top * width + x;
    while (foot < shape.data.length && !shape.data[foot]) foot += width;
    if (foot < (HOOK + 4) * width || foot > (box.top + HOOK) * width) continue;
    const contrast = median(
      Array.from({ length: HOOK }, (_, up) => isWire(foot - (up + 4) * width)),
    );
    if (contrast > best.contrast) best = { foot, contrast };
  }
  return best.foot || undefined;
}
