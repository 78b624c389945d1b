import { type Body, isArm, Region } from '../../../body/types.ts';
import { clamp } from '../../../geometry/scalar.ts';
import { type Box, crop } from '../../../raster/box.ts';
import { type Coarse, coarseAt, coarsen } from '../../../raster/coarse.ts';
import { newField, newMask } from '../../../raster/create.ts';
import { distanceTo } from '../../../raster/distance.ts';
import { stretchMembrane } from '../../../raster/membrane.ts';
import { sample } from '../../../raster/resample.ts';
import { above } from '../../../raster/sets.ts';
import type { Field, Mask } from '../../../raster/types.ts';
import type { Paint, PaintAt } from './painter.ts';

/**
 * In spans: real skin this near old cloth lies in its shadow, on the `neck` and on a `limb`. It is
 * painted over, wholly within the share `whole` of that distance, and its outline within the share `outline`.
 */
export const SEAM = { neck: 0.06, limb: 0.095, whole: 0.25, outline: 0.7 };
/** In spans: painted skin is compared with real skin on cells of this size, and follows it about as far as `carry`. */
const MATCH = { cell: 0.022, carry: 0.18 };
/** Real skin is trusted from this share of its seam outwards. */
const TRUSTED = 0.65;
/** In levels: a pixel that is this much redder or greener than the paint is a scrap of cloth. */
const MOST_TINT = 40;
/** As shares of the paint: real skin that is darker than this lies in a shadow that the paint does not follow. */
const GAIN = { least: -0.35, most: 0.8 };
/** In pixels: real skin is clear of its edge by this much, and is averaged over as much. */
const CLEAR = 2;

export const isSkin = (region: number): boolean =>
  region === Region.TorsoSkin || isArm(region) || region === Region.LegSkin;

export const seamOn = (region: number): number =>
  region === Region.TorsoSkin ? SEAM.neck : SEAM.limb;

/** Whether real skin of a region is the part of the body that is painted, and not a hand resting on it. */
export const covers = ({ limb, trims }: Paint, region: number): boolean =>
  !isArm(region) || region === (limb ?? trims);

/** How many cells each cell of a box lies from the bared skin. */
export interface Away {
  box: Box;
  cells: Coarse;
}

export const measureAway = (bared: Mask, box: Box, step: number): Away => ({
  box,
  cells: { ...distanceTo(above(coarsen(crop(bared, box), step, 0, 2), 0)), step },
});

/** In pixels, roughly. */
export const awayAt = ({ box, cells }: Away, x: number, y: number): number =>
  cells.step * coarseAt(cells, x - box.left, y - box.top);

/** By what share each channel of the paint must grow to meet the real skin at a pixel, if that can be trusted. */
function gainAt(paintAt: PaintAt, { photo, regions }: Body, gone: Mask, x: number, y: number) {
  const i = y * photo.width + x;
  const real = [0, 0, 0];
  const around = [0, -1, 1, -photo.width, photo.width];
  for (const way of around) {
    const next = i + CLEAR * way;
    if (regions.data[next] !== regions.data[i] || gone.data[next]) return undefined;
    for (let k = 0; k < 3; k++) real[k] += photo.data[4 * next + k] / around.length;
  }
  const paint = paintAt(x, y);
  if (!paint || paint.sureness < 0.5 || paint.depth < CLEAR || paint.clothed > 0) return undefined;
  const errors = paint.colour.map((level, k) => real[k] - level);
  if (!covers(paint, regions.data[i]) || Math.abs(errors[0] - errors[1]) > MOST_TINT)
    return undefined;
  const gains = errors.map((error, k) => error / (paint.colour[k] + 1));
  const followed = gains[1] ? clamp(gains[1], GAIN.least, GAIN.most) / gains[1] : 1;
  return gains.map((gain) => followed * gain);
}

function withGains(paint: Paint | undefined, gains: Field[], column: number, row: number) {
  for (let k = 0; paint && k < 3; k++)
    paint.colour[k] *= 1 + (1 - paint.clothed) * sample(gains[k], column, row);
  return paint;
}

/** The paint, lightened and tinted as smoothly as can be so that it meets the real skin all round. */
export function matchedToSkin(paintAt: PaintAt, body: Body, gone: Mask, away: Away): PaintAt {
  const { regions, span } = body;
  const { left, top, width, height } = away.box;
  const step = Math.ceil(MATCH.cell * span);
  const cells = { width: Math.ceil(width / step), height: Math.ceil(height / step) };
  const gains = [0, 1, 2].map(() => newField(cells));
  const [pinned, free] = [newMask(cells), newMask(cells)];
  for (let y = top, cell = 0; y < top + height; y += step) {
    for (let x = left; x < left + width; x += step, cell++) {
      const region = regions.data[y * regions.width + x];
      const seam = seamOn(region) * span;
      const apart = awayAt(away, x, y);
      if (apart > seam + step) continue;
      free.data[cell] = 255;
      const gain = apart > TRUSTED * seam && isSkin(region) && gainAt(paintAt, body, gone, x, y);
      if (!gain) continue;
      for (let k = 0; k < 3; k++) gains[k].data[cell] = gain[k];
      pinned.data[cell] = 255;
    }
  }
  stretchMembrane(gains, pinned, free, (MATCH.carry * span) / step);
  return (x, y) => withGains(paintAt(x, y), gains, (x - left) / step, (y - top) / step);
}
