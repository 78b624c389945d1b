import { type Body, Region } from '../../body/types.ts';
import { scale } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, type Box, crop, eachInBox } from '../../raster/box.ts';
import { type Coarse, coarseAt } from '../../raster/coarse.ts';
import { fieldOf, newMask, newPicture } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { fillUnknown } from '../../raster/fill.ts';
import type { Rgb } from '../../raster/lab.ts';
import { indexAt, pointOf } from '../../raster/resample.ts';
import type { Field, Mask, Picture } from '../../raster/types.ts';
import type { UnderlayRequest } from '../types.ts';
import { backdropBrush } from './backdrop.ts';
import { blendPixel, isArm, setPixel } from './pixels.ts';

/** In spans: real skin this near old cloth lies in its shadow, and is painted over. */
const SEAM = 0.06;
/** In spans: painted skin is compared with the real skin this near, and follows it this far. A pixel
 * that is redder or greener by `mostTint` levels is a scrap of cloth. */
const MATCH = { within: 0.11, carry: 0.22, mostTint: 40 };
/** Unevenness of lightness, as a share: fine grain, and blotches of `size` spans. */
const TEXTURE = { grain: 0.028, blotch: 0.02, size: 0.03 };
/** The colours of real and painted skin are compared on cells of this many pixels. */
const CELL = 3;

/** What a part of the body looks like at one pixel. */
export interface Paint {
  colour: Rgb;
  /** Pixels from the part's outline; negative outside. */
  depth: number;
  /** 1 on the plain under-layer and 0 on skin. */
  clothed: number;
  /** The region whose real outline gives way to the painted one near a cuff or hem. */
  trims?: number;
  /** It is too unsure to cover anything but erased cloth. */
  isGuess?: boolean;
}

/** A model of a part of the body without its clothes. */
export interface Painter {
  box: Box;
  /** Undefined is well off the part. */
  paintAt(x: number, y: number): Paint | undefined;
  /** Where the part lies in front of the new cloth. */
  isInFront?(x: number, y: number): boolean;
}

/** The underlay while it is being made. */
export interface Canvas {
  picture: Picture;
  /** What has been erased. */
  gone: Mask;
  /** What is erased and not yet painted over. */
  backdrop: Mask;
  /** Painted limbs that lie in front of the new cloth. */
  paintedFront: Mask;
}

const isSkinRegion = (region: number) =>
  region === Region.TorsoSkin || isArm(region) || region === Region.LegSkin;

/** Repeatable noise from -1 to 1. */
function noise(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  return Math.imul(mixed ^ (mixed >>> 13), 0x297a2d39) / 2 ** 31;
}

/** What to add to painted skin, per channel, for it to meet the real skin beside it without a seam. */
function correctionOf(
  { photo, regions, span }: Body,
  gone: Mask,
  painter: Painter,
  box: Box,
  away: Field,
): Coarse[] {
  const cells = { width: Math.ceil(box.width / CELL), height: Math.ceil(box.height / CELL) };
  const [errors, trusted] = [newPicture(cells), newMask(cells)];
  for (let cell = 0; cell < trusted.data.length; cell++) {
    const at = scale(pointOf(cells, cell), CELL);
    const apart = away.data[indexAt(box, at)] / span;
    const i = (box.top + at.y) * photo.width + box.left + at.x;
    if (apart < 0.6 * SEAM || apart > MATCH.within) continue;
    const round = [0, -3, 3, -3 * photo.width, 3 * photo.width];
    if (!round.every((step) => isSkinRegion(regions.data[i + step]) && !gone.data[i + step]))
      continue;
    const paint = painter.paintAt(box.left + at.x, box.top + at.y);
    if (!paint || paint.isGuess || paint.depth < 2 || paint.clothed > 0) continue;
    const [red, green] = [0, 1].map((k) => photo.data[4 * i + k] - paint.colour[k]);
    if (Math.abs(red - green) > MATCH.mostTint) continue;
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
    (cellsAway) => smoothstep(MATCH.carry * span, 0, cellsAway * CELL) ** 1.5,
  );
  return [0, 1, 2].map((k) => ({
    ...boxBlur(
      fieldOf(cells, (i) => carried[i] * (spread[4 * i + k] - 128)),
      (0.014 * span) / CELL,
    ),
    step: CELL,
  }));
}

/** The erased cloth that will show, inside the painter's box and with room round it. */
function baredPart({ body, cover, sleeveCover }: UnderlayRequest, gone: Mask, painter: Painter) {
  const bared = newMask(gone);
  eachInBox(painter.box, gone, (_, i, x, y) => {
    if (!gone.data[i] || sleeveCover.data[i] === 255) return;
    const isHidden = cover.data[i] === 255 && !painter.isInFront?.(x, y);
    if (!isHidden && !isArm(body.regions.data[i])) bared.data[i] = 255;
  });
  const box = boundsOf(bared, MATCH.within * body.span);
  return box && { box, away: distanceTo(crop(bared, box)) };
}

/** Paints a part of the body where its old cloth is gone, fading into the real skin beside it. */
export function laySkin(canvas: Canvas, request: UnderlayRequest, painter: Painter): void {
  const { picture, gone, backdrop, paintedFront } = canvas;
  const { regions, span } = request.body;
  const bared = baredPart(request, gone, painter);
  if (!bared) return;
  const { box, away } = bared;
  const correction = correctionOf(request.body, gone, painter, box, away);
  const blotches = {
    ...fieldOf({ width: 64, height: 128 }, (i) => noise(i + 1)),
    step: TEXTURE.size * span,
  };
  const grain = TEXTURE.grain / request.scene.softness;
  const erase = backdropBrush(picture, request.body);
  const dab = newPicture({ width: 1, height: 1 });

  eachInBox(box, picture, (i, inPhoto, x, y) => {
    const region = regions.data[inPhoto];
    const isGone = gone.data[inPhoto] > 0;
    const fade = region === Region.Background ? 1 : 0.3;
    const share = smoothstep(1.3 * SEAM * span, fade * SEAM * span, away.data[i]);
    if (
      isGone
        ? away.data[i] > 3
        : share === 0 || !(isSkinRegion(region) || region === Region.Background)
    )
      return;
    const paint = painter.paintAt(x, y);
    if (!paint || (paint.isGuess && !backdrop.data[inPhoto])) return;
    // Only a limb's outline is sure enough to be drawn over the backdrop.
    if (region === Region.Background && paint.trims === undefined && away.data[i] > 2) return;
    const alpha = smoothstep(-1, 1, paint.depth);
    // A cuff's dark inside often passes for skin, and sticks out beside the painted limb.
    if (alpha < 1 && !isGone && paint.trims === region) {
      erase(inPhoto, Math.min(1, 2 * share) * (1 - alpha));
      backdrop.data[inPhoto] = 255;
    }
    if (alpha === 0) return;

    const bare = 1 - paint.clothed;
    const texture =
      1 +
      grain * noise(inPhoto) +
      bare * TEXTURE.blotch * coarseAt(blotches, x - box.left, y - box.top);
    const matched = (k: number) =>
      (paint.colour[k] + bare * coarseAt(correction[k], x - box.left, y - box.top)) * texture;
    setPixel(dab, 0, [matched(0), matched(1), matched(2)], 1);
    // Real skin is never covered by the under-layer.
    blendPixel(picture, inPhoto, dab, 0, isGone ? alpha : alpha * share * bare);
    if (alpha > 0.5) backdrop.data[inPhoto] = 0;
    if (alpha > 0.5 && isGone && painter.isInFront?.(x, y)) paintedFront.data[inPhoto] = 255;
  });
}
