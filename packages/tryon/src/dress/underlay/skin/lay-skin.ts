import { type Body, Region, isArm } from '../../../body/types.ts';
import { noise, scatter } from '../../../geometry/noise.ts';
import { scale } from '../../../geometry/point.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { boundsOf, type Box, crop } from '../../../raster/box.ts';
import { type Coarse, coarseAt, coarsen } from '../../../raster/coarse.ts';
import { fieldOf, newMask, newPicture } from '../../../raster/create.ts';
import { distanceTo } from '../../../raster/distance.ts';
import { fillUnknown } from '../../../raster/fill.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { dilate } from '../../../raster/morphology.ts';
import { pointOf } from '../../../raster/resample.ts';
import { eachCovered } from '../../../raster/runs.ts';
import { above, subset, union, without } from '../../../raster/sets.ts';
import type { Mask } from '../../../raster/types.ts';
import type { UnderlayRequest } from '../../types.ts';
import type { Canvas } from '../canvas.ts';
import { backdropBrush } from '../fill/backdrop.ts';
import { blendColour, mixRgb, setPixel } from '../pixels.ts';
import { onLattice, type Painter } from './painter.ts';
import { flushed, shadeSkin } from './skin-tone.ts';

/** In spans: real skin this near old cloth lies in its shadow, and is painted over. */
const SEAM = 0.06;
/** In pixels: skin is painted this far under the new cloth's edge. */
const UNDER_EDGE = 3;
/**
 * Painted skin is compared with the real skin `within` this many spans, and follows it for `carry`
 * spans. A pixel that is redder or greener by `mostTint` levels is a scrap of cloth, and a limb that
 * is darker by the share `deepestShade` lies in the old cloth's shadow.
 */
const MATCH = { within: 0.11, carry: 0.32, mostTint: 40, deepestShade: 0.45 };
/** Skin is mottled in patches of each `size` in spans, by this share of `light` and this much `flush`. */
const MOTTLE = [
  { size: 0.13, light: 0.03, flush: 0.45 },
  { size: 0.035, light: 0.026, flush: 0.35 },
];
/** In levels: the unevenness of single pixels in a crisp photo. */
const GRAIN = 3.6;
/** In spans: skin is modelled, and compared with real skin, on cells of these sizes. */
const CELL = { model: 0.013, match: 0.02 };

const isSkinRegion = (region: number) =>
  region === Region.TorsoSkin || isArm(region) || region === Region.LegSkin;

/** What to add to painted skin, per channel, for it to meet the real skin beside it without a seam. */
function correctionOf(
  { photo, regions, span }: Body,
  gone: Mask,
  painter: Painter,
  box: Box,
  awayAt: (x: number, y: number) => number,
): Coarse[] {
  const step = Math.ceil(CELL.match * span);
  const cells = { width: Math.ceil(box.width / step), height: Math.ceil(box.height / step) };
  const [errors, trusted] = [newPicture(cells), newMask(cells)];
  for (let cell = 0; cell < trusted.data.length; cell++) {
    const at = scale(pointOf(cells, cell), step);
    const apart = awayAt(box.left + at.x, box.top + at.y) / span;
    const i = (box.top + at.y) * photo.width + box.left + at.x;
    if (apart < 0.6 * SEAM || apart > MATCH.within) continue;
    const round = [0, -3, 3, -3 * photo.width, 3 * photo.width];
    if (!round.every((step) => isSkinRegion(regions.data[i + step]) && !gone.data[i + step]))
      continue;
    const paint = painter.paintAt(box.left + at.x, box.top + at.y);
    if (!paint || paint.sureness < 1 || paint.depth < 2 || paint.clothed > 0) continue;
    const [red, green] = [0, 1].map((k) => photo.data[4 * i + k] - paint.colour[k]);
    if (Math.abs(red - green) > MATCH.mostTint) continue;
    if (paint.trims !== undefined && green < -MATCH.deepestShade * paint.colour[1]) continue;
    setPixel(
      errors,
      cell,
      paint.colour.map((value, k) => 128 + photo.data[4 * i + k] - value) as Rgb,
      1,
    );
    trusted.data[cell] = 255;
  }
  const spread = fillUnknown(errors, trusted).data;
  const carried = distanceTo(trusted).data.map(
    (cellsAway) => smoothstep(MATCH.carry * span, 0, cellsAway * step) ** 1.5,
  );
  return [0, 1, 2].map((k) => ({
    ...boxBlur(
      fieldOf(cells, (i) => carried[i] * (spread[4 * i + k] - 128)),
      1,
    ),
    step,
  }));
}

function mottled(colour: Rgb, x: number, y: number): Rgb {
  let light = 1;
  let flush = 0;
  for (const patch of MOTTLE) {
    light += patch.light * noise(x / patch.size, y / patch.size);
    flush += patch.flush * noise(y / patch.size, x / patch.size);
  }
  return shadeSkin(flushed(colour, flush), light);
}

/** The erased cloth that will show inside the painter's box. */
function baredPart(
  { gone, hidden }: Canvas,
  { body, sleeveCover }: UnderlayRequest,
  painter: Painter,
) {
  const covered = painter.front ? without(hidden, painter.front) : hidden;
  const { left, top, width, height } = painter.box;
  return subset(without(gone, covered), (i, x, y) => {
    const isInBox = x >= left && y >= top && x < left + width && y < top + height;
    return isInBox && sleeveCover.data[i] < 255 && !isArm(body.regions.data[i]);
  });
}

/** Gives a function that tells roughly how many pixels a point of the box is from the mask. */
function distanceGauge(mask: Mask, box: Box, step: number) {
  const cells = { ...distanceTo(above(coarsen(crop(mask, box), step), 0)), step };
  return (x: number, y: number) => step * coarseAt(cells, x - box.left, y - box.top);
}

/** Paints a part of the body where its old cloth is gone, fading into the real skin beside it. */
export function laySkin(canvas: Canvas, request: UnderlayRequest, painter: Painter): void {
  const { picture, gone, backdrop, paintedFront } = canvas;
  const { regions, span } = request.body;
  const bared = baredPart(canvas, request, painter);
  const box = boundsOf(bared, MATCH.within * span);
  if (!box) return;
  const step = Math.ceil(CELL.model * span);
  const awayAt = distanceGauge(bared, box, step);
  const correction = correctionOf(request.body, gone, painter, box, awayAt);
  const paintAt = onLattice(
    (x, y) => {
      const paint = painter.paintAt(x, y);
      if (!paint || paint.clothed === 1) return paint;
      const skin = mottled(paint.colour, x / span, y / span);
      for (let k = 0; k < 3; k++) skin[k] += coarseAt(correction[k], x - box.left, y - box.top);
      paint.colour = mixRgb(skin, paint.colour, paint.clothed);
      return paint;
    },
    box,
    step,
  );
  const { softness } = request.scene;
  const erase = backdropBrush(picture, request.body);

  const overFilled = painter.front && dilate(painter.front, UNDER_EDGE);
  const beside = without(dilate(bared, 1.3 * SEAM * span), gone);
  eachCovered(union(dilate(bared, UNDER_EDGE), beside), (inPhoto, x, y) => {
    const region = regions.data[inPhoto];
    const isGone = gone.data[inPhoto] > 0;
    if (!isGone && !isSkinRegion(region) && region !== Region.Background) return;
    // What has already been filled in lies in front of a limb that hangs behind it.
    if (isGone && !backdrop.data[inPhoto] && !overFilled?.data[inPhoto]) return;
    const fade = region === Region.Background ? 1 : 0.3;
    const share = isGone ? 1 : smoothstep(1.3 * SEAM * span, fade * SEAM * span, awayAt(x, y));
    if (share === 0) return;
    const paint = paintAt(x, y);
    if (!paint || (paint.sureness === 0 && !backdrop.data[inPhoto])) return;
    const alpha = smoothstep(-softness, softness, paint.depth);
    // A cuff's dark inside often passes for skin, and sticks out beside the painted limb.
    if (alpha < 1 && !isGone && paint.trims === region) {
      erase(inPhoto, Math.min(1, 2 * share) * (1 - alpha));
      backdrop.data[inPhoto] = 255;
    }
    if (alpha === 0) return;

    const grain = (GRAIN / softness) * scatter(x, y);
    const { colour } = paint;
    // Real skin is never covered by the under-layer.
    const shown = isGone ? alpha : alpha * share * paint.sureness * (1 - paint.clothed);
    blendColour(picture, inPhoto, [colour[0] + grain, colour[1] + grain, colour[2] + grain], shown);
    if (alpha > 0.5) backdrop.data[inPhoto] = 0;
    if (alpha > 0.5 && isGone && painter.front?.data[inPhoto]) paintedFront.data[inPhoto] = 255;
  });
}
