import { type Body, isArm, Region } from '../../../body/types.ts';
import { clamp } from '../../../geometry/scalar.ts';
import type { Box } from '../../../raster/box.ts';
import { newField, newMask } from '../../../raster/create.ts';
import { stretchMembrane } from '../../../raster/membrane.ts';
import { sample } from '../../../raster/resample.ts';
import type { Mask } from '../../../raster/types.ts';
import type { Paint, PaintAt } from './painter.ts';

/**
 * In spans: real skin this near old cloth lies in its shadow, on the `neck` and on a `limb`. It is
 * painted over, wholly within the share `whole` of that distance.
 */
export const SEAM = { neck: 0.06, limb: 0.095, whole: 0.25 };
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

/** The paint, lightened and tinted as smoothly as can be so that it meets the real skin all round. */
export function matchedToSkin(
  paintAt: PaintAt,
  { photo, regions, span }: Body,
  gone: Mask,
  box: Box,
  awayAt: (x: number, y: number) => number,
): PaintAt {
  const step = Math.ceil(MATCH.cell * span);
  const cells = { width: Math.ceil(box.width / step), height: Math.ceil(box.height / step) };
  const gains = [0, 1, 2].map(() => newField(cells));
  const [pinned, free] = [newMask(cells), newMask(cells)];
  const around = [0, -1, 1, -photo.width, photo.width].map((way) => CLEAR * way);
  const realAt = (i: number, k: number) =>
    around.reduce((sum, way) => sum + photo.data[4 * (i + way) + k], 0) / around.length;

  for (let cell = 0; cell < free.data.length; cell++) {
    const x = box.left + step * (cell % cells.width);
    const y = box.top + step * Math.floor(cell / cells.width);
    const i = y * photo.width + x;
    const region = regions.data[i];
    const [away, seam] = [awayAt(x, y), seamOn(region) * span];
    if (away > seam + step) continue;
    free.data[cell] = 255;
    if (away < TRUSTED * seam || !isSkin(region)) continue;
    if (around.some((way) => regions.data[i + way] !== region || gone.data[i + way])) continue;
    const paint = paintAt(x, y);
    if (!paint || paint.sureness < 0.5 || paint.depth < CLEAR || paint.clothed > 0) continue;
    const errors = paint.colour.map((level, k) => realAt(i, k) - level);
    if (!covers(paint, region) || Math.abs(errors[0] - errors[1]) > MOST_TINT) continue;
    const gain = errors[1] / paint.colour[1];
    const followed = gain ? clamp(gain, GAIN.least, GAIN.most) / gain : 1;
    gains.forEach(({ data }, k) => (data[cell] = (followed * errors[k]) / (paint.colour[k] + 1)));
    pinned.data[cell] = 255;
  }
  stretchMembrane(gains, pinned, free, (MATCH.carry * span) / step);

  return (x, y) => {
    const paint = paintAt(x, y);
    if (!paint) return undefined;
    const [column, row] = [(x - box.left) / step, (y - box.top) / step];
    for (let k = 0; k < 3; k++)
      paint.colour[k] *= 1 + (1 - paint.clothed) * sample(gains[k], column, row);
    return paint;
  };
}
