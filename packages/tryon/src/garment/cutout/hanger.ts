import { median, quantile } from '../../geometry/series.ts';
import { type Box, boundsOf } from '../../raster/box.ts';
import { findComponents, largestComponent } from '../../raster/components.ts';
import { area, maskWhere } from '../../raster/create.ts';
import { close, dilate, open } from '../../raster/morphology.ts';
import { subset, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';
import { WIRE, WIRE_CONTRAST, wireAt } from './wire.ts';

/** A hook rises at least this many pixels from the hanger. */
const HOOK = 30;
/** A hanger lies in this top share of the garment, and its colour is this rare below. */
const TOP_SHARE = 0.22;
const RARE = 0.01;
/** Anything that takes more of the cut-out than this is a yoke or a print. */
const LARGEST = 0.075;
/** A line that is still straight this many pixels up is a joint in the floor. */
const FLOOR_JOINT = 130;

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
  const cloth = largestComponent(without(mask, hanger));

  return area(cloth) > (1 - LARGEST) * area(mask) ? cloth : mask;
}

/** The index of the pixel where a thin upright line meets the top of the shape, near its middle. */
function hookFoot(picture: Picture, shape: Mask, box: Box): number | undefined {
  const { width } = picture;
  let best = { foot: 0, contrast: WIRE_CONTRAST };
  for (let x = Math.round(box.left + 0.42 * box.width); x < box.left + 0.58 * box.width; x++) {
    let foot = box.top * width + x;
    while (foot < shape.data.length && !shape.data[foot]) foot += width;
    if (foot < (HOOK + 4) * width || foot > (box.top + HOOK) * width) continue;
    const line = Array.from(
      { length: Math.min(FLOOR_JOINT, Math.floor(foot / width) - 4) },
      (_, up) => wireAt(picture, foot - (up + 4) * width),
    );
    if (line.length === FLOOR_JOINT && quantile(line, 0.25) > WIRE_CONTRAST) return undefined;
    const contrast = median(line.slice(0, HOOK));
    if (contrast > best.contrast) best = { foot, contrast };
  }
  return best.foot || undefined;
}
