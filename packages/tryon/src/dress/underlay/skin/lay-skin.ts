import { Region, isArm } from '../../../body/types.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { boundsOf, type Box, crop } from '../../../raster/box.ts';
import { coarseAt, coarsen } from '../../../raster/coarse.ts';
import { distanceTo } from '../../../raster/distance.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { dilate } from '../../../raster/morphology.ts';
import { eachCovered } from '../../../raster/runs.ts';
import { above, subset, union, without } from '../../../raster/sets.ts';
import type { Mask } from '../../../raster/types.ts';
import type { UnderlayRequest } from '../../types.ts';
import type { Canvas } from '../canvas.ts';
import { backdropBrush } from '../fill/backdrop.ts';
import { blendColour } from '../pixels.ts';
import { onLattice, type Painter } from './painter.ts';
import { covers, isSkin, matchedToSkin, SEAM, seamOn } from './seam.ts';
import { textureOf } from './texture.ts';

/** In pixels: skin is painted this far under the new cloth's edge. */
const UNDER_EDGE = 3;
/** In spans: backdrop this near a painted limb still has the real limb's edge in it. */
const FRINGE = 0.03;
/** In spans: skin is modelled on cells of this size. */
const CELL = 0.013;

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
  const cells = { ...distanceTo(above(coarsen(crop(mask, box), step, 0, 2), 0)), step };
  return (x: number, y: number) => step * coarseAt(cells, x - box.left, y - box.top);
}

/** Paints a part of the body where its old cloth is gone, fading into the real skin beside it. */
export function laySkin(canvas: Canvas, request: UnderlayRequest, painter: Painter): void {
  const { picture, gone, backdrop, paintedFront } = canvas;
  const { body, scene } = request;
  const { regions, span } = body;
  const bared = baredPart(canvas, request, painter);
  const box = boundsOf(bared, (SEAM.limb + 3 * CELL) * span);
  if (!box) return;
  const step = Math.ceil(CELL * span);
  const awayAt = distanceGauge(bared, box, step);
  const paintAt = onLattice(matchedToSkin(painter.paintAt, body, gone, box, awayAt), box, step);
  const texture = textureOf(body);
  const erase = backdropBrush(picture, body);
  const grainy: Rgb = [0, 0, 0];

  const overFilled = painter.front && dilate(painter.front, UNDER_EDGE);
  const beside = without(dilate(bared, SEAM.limb * span), gone);
  eachCovered(union(dilate(bared, UNDER_EDGE), beside), (inPhoto, x, y) => {
    const region = regions.data[inPhoto];
    const isGone = gone.data[inPhoto] > 0;
    if (!isGone && !isSkin(region) && region !== Region.Background) return;
    // What has already been filled in lies in front of a limb that hangs behind it.
    if (isGone && !backdrop.data[inPhoto] && !overFilled?.data[inPhoto]) return;
    const paint = paintAt(x, y);
    if (!paint || (paint.sureness === 0 && !backdrop.data[inPhoto])) return;
    const alpha = smoothstep(-scene.softness, scene.softness, paint.depth);
    // A cuff's dark inside often passes for skin, and its shadow for backdrop. Both stick out beside the limb.
    const isFringe = region === Region.Background && paint.trims !== undefined && paint.depth > -FRINGE * span;
    const isTrimmed = alpha < 1 && !isGone && (isFringe || paint.trims === region);
    if (alpha === 0 && !isTrimmed) return;
    if (!isGone && region !== Region.Background && !covers(paint, region)) return;
    const seam = seamOn(region) * span;
    const whole = region === Region.Background ? 0.7 : SEAM.whole;
    const share = isGone ? 1 : smoothstep(seam, whole * seam, awayAt(x, y));
    if (share === 0) return;
    if (isTrimmed) {
      erase(inPhoto, Math.min(1, 2 * share) * paint.sureness * (1 - alpha));
      backdrop.data[inPhoto] = 255;
    }
    if (alpha === 0) return;

    const grain = texture(x, y);
    for (let k = 0; k < 3; k++) grainy[k] = paint.colour[k] + grain;
    // Real skin is never covered by the under-layer.
    const shown = isGone ? alpha : alpha * share * paint.sureness * (1 - paint.clothed);
    blendColour(picture, inPhoto, grainy, shown);
    if (alpha > 0.5) backdrop.data[inPhoto] = 0;
    if (alpha > 0.5 && painter.front?.data[inPhoto]) paintedFront.data[inPhoto] = 255;
  });
}
