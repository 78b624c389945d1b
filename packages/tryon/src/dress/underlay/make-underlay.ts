import { median } from '../../geometry/series.ts';
import { maskOfLabels, newMask } from '../../raster/create.ts';
import type { Rgb } from '../../raster/lab.ts';
import type { Underlay, UnderlayRequest } from '../types.ts';
import { eraseToBackdrop } from './backdrop.ts';
import { legPainter } from './bare-legs.ts';
import { upperBodyPainter } from './bare-upper.ts';
import { carryLowerUp } from './carry-up.ts';
import { inFrontOf } from './in-front.ts';
import { type Canvas, laySkin } from './lay-skin.ts';
import { planUnderlay } from './plan.ts';
import { Fate, sortWorn } from './sort-worn.ts';
import { restoreStrands } from './strands.ts';

/** The plain under-layer is whichever of these is nearer the new cloth, so that it draws no eye. */
const UNDER_LAYER: Record<'pale' | 'dark', Rgb> = { pale: [232, 228, 223], dark: [34, 33, 36] };
const PALE_FROM = 105;

function underLayerOf({ garment: { texture }, scene }: UnderlayRequest): Rgb {
  const greens: number[] = [];
  for (let i = 0; i < texture.data.length; i += 4 * 401) {
    if (texture.data[i + 3] > 127) greens.push(texture.data[i + 1]);
  }
  const colour = median(greens) > PALE_FROM ? UNDER_LAYER.pale : UNDER_LAYER.dark;
  return colour.map((value, k) => (value * scene.white[k]) / 255) as Rgb;
}

/** The photo as it would be beneath the new garment. */
export function makeUnderlay(request: UnderlayRequest): Underlay {
  const { body } = request;
  const plan = planUnderlay(request);
  const fates = sortWorn(request, plan);
  const gone = maskOfLabels(fates, Fate.Goes, Fate.Tail);
  const canvas: Canvas = {
    picture: { ...body.photo, data: new Uint8Array(body.photo.data) },
    gone,
    backdrop: { ...gone, data: new Uint8Array(gone.data) },
    paintedFront: newMask(gone),
  };

  eraseToBackdrop(canvas.picture, request, gone);
  if (!plan.keepsTail) carryLowerUp(canvas, body, fates);
  const underLayer = underLayerOf(request);
  if (plan.paintsLegs) laySkin(canvas, request, legPainter(request, underLayer));
  if (!plan.keepsNeck) {
    laySkin(canvas, request, upperBodyPainter(request, plan.paintedArms, underLayer));
    restoreStrands(canvas.picture, request);
  }
  const inFront = inFrontOf(request, fates, canvas.paintedFront);
  return { picture: canvas.picture, inFront, backdrop: canvas.backdrop };
}
