import { type Body, isArm, Region } from '../../body/types.ts';
import { clamp } from '../../geometry/scalar.ts';
import { type Box, crop } from '../../raster/box.ts';
import { asCoarse, type Coarse, coarseAt, coarsen } from '../../raster/coarse.ts';
import { newField, newMask } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { stretchMembrane } from '../../raster/membrane.ts';
import { sample } from '../../raster/resample.ts';
import { above } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { colourIn, complexionOf } from './complexion.ts';
import type { Paint, PaintAt } from './painter.ts';

/**
 * In spans: real skin this near old cloth lies in its shadow, on the `neck` and on a `limb`. It is
 * painted over, wholly within the share `whole` of that distance.
 */
export const SEAM = { neck: 0.06, limb: 0.07, whole: 0.25 };
/**
 * In spans: painted skin is compared with real skin on cells of this size, and follows its `light`
 * and its `hue` about this far.
 */
const MATCH = { cell: 0.027, light: 0.2, hue: 0.5 };
/** For each share by which a change of light alone changes green, it changes red and blue by these. */
const WITH_LIGHT = [0.6, 1, 1.2];
/** Real skin is trusted from this share of its seam outwards. */
const TRUSTED = 0.65;
/** In levels: a pixel that is this much redder or greener than the paint is a scrap of cloth. */
const MOST_TINT = 40;
/** As shares of the paint: real skin that is darker than this lies in a shadow that the paint does not follow. */
const GAIN = { least: -0.35, most: 0.8 };
/** Paint that outshines the real skin loses this `share` of its excess, `from` a level of green that spares dark skin its sheen. */
const DULLED = { share: 0.6, from: 165 };
/** In pixels: real skin is clear of its edge by this much, and is averaged over as much. */
const CLEAR = 2;

const isSkin = (region: number) =>
  region === Region.TorsoSkin || isArm(region) || region === Region.LegSkin;

/** In pixels. */
export const seamOn = ({ span }: Body, region: number): number =>
  span * (region === Region.TorsoSkin ? SEAM.neck : SEAM.limb);

/** Whether real skin of a region is the part of the body that is painted, and not a hand resting on it. */
export const isSamePart = ({ arm }: Paint, region: number): boolean =>
  !isArm(region) || region === arm;

/** How many cells each cell of a box lies from the bared skin. */
export interface Away {
  box: Box;
  cells: Coarse;
}

export const measureAway = (bared: Mask, box: Box, step: number): Away => ({
  box,
  cells: asCoarse(distanceTo(above(coarsen(crop(bared, box), step, 0, 2), 0)), step),
});

/** In pixels, roughly. */
export const awayAt = ({ box, cells }: Away, x: number, y: number): number =>
  cells.step * coarseAt(cells, x - box.left, y - box.top);

/**
 * By what shares the paint must grow to meet the real skin at a pixel, if that can be trusted: in
 * red beyond the light's doing, in light, and likewise in blue.
 */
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
  if (!paint || paint.depth < CLEAR || paint.clothed > 0) return undefined;
  const errors = paint.colour.map((level, k) => real[k] - level);
  if (!isSamePart(paint, regions.data[i]) || Math.abs(errors[0] - errors[1]) > MOST_TINT)
    return undefined;
  const gains = errors.map((error, k) => error / (paint.colour[k] + 1));
  const followed = gains[1] ? clamp(gains[1], GAIN.least, GAIN.most) / gains[1] : 1;
  return gains.map((gain, k) => followed * (k === 1 ? gain : gain - WITH_LIGHT[k] * gains[1]));
}

function corrected(
  paint: Paint | undefined,
  gains: Field[],

  brightest: number,
  column: number,
  row: number,
) {
  if (!paint) return undefined;
  // A highlight on the real skin must not bleach the paint all round it.
  const green = paint.colour[1] + 1;
  const excess = Math.max(0, 1 - Math.max(brightest, DULLED.from) / green);
  const headroom = Math.max(0, brightest / green - 1) - DULLED.share * excess;
  const light = Math.min(sample(gains[1], column, row), headroom);
  for (let k = 0; k < 3; k++) {
    const hue = k === 1 ? 0 : sample(gains[k], column, row);
    paint.colour[k] *= 1 + (1 - paint.clothed) * (WITH_LIGHT[k] * light + hue);
  }

  return paint;
}

/** The paint, lightened and tinted as smoothly as can be so that it meets the real skin all round. */
export function matchedToSkin(paintAt: PaintAt, body: Body, gone: Mask, away: Away): PaintAt {
  const { regions, span } = body;
  const { left, top, width, height } = away.box;
  const step = Math.ceil(MATCH.cell * span);
  const cells = { width: Math.ceil(width / step), height: Math.ceil(height / step) };
  const gains = [0, 1, 2].map(() => newField(cells));
  const [free, onSkin] = [newMask(cells), newMask(cells)];
  for (let y = top, cell = 0; y < top + height; y += step) {
    for (let x = left; x < left + width; x += step, cell++) {
      const region = regions.data[y * regions.width + x];
      const seam = seamOn(body, region);
      const apart = awayAt(away, x, y);
      if (apart > seam + step) continue;
      free.data[cell] = 255;
      if (apart === 0) continue;
      const isTrusted = apart > TRUSTED * seam;

      const gain = isTrusted && isSkin(region) && gainAt(paintAt, body, gone, x, y);
      if (!gain) continue;
      for (let k = 0; k < 3; k++) gains[k].data[cell] = gain[k];
      onSkin.data[cell] = 255;
    }
  }
  stretchMembrane([gains[1]], onSkin, free, (MATCH.light * span) / step);
  stretchMembrane([gains[0], gains[2]], onSkin, free, (MATCH.hue * span) / step);

  const complexion = complexionOf(body);
  const [, brightest] = colourIn(complexion, complexion.lit);
  return (x, y) => corrected(paintAt(x, y), gains, brightest, (x - left) / step, (y - top) / step);
}
