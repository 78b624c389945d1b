import { type GarmentConcern, type GarmentCut, hangsFromShoulders } from '@ar-clothing/contract';
import { area } from '../raster/create.ts';
import { open } from '../raster/morphology.ts';
import { above } from '../raster/sets.ts';
import { CONCERNS } from './concerns.ts';
import { suggestCut } from './cut.ts';
import { applyEdits } from './edits.ts';
import { type Flat, flatOf, trimmed } from './flat.ts';
import {
  disputeCut,
  doubtAbout,
  doubtAboutKind,
  faultIn,
  UNLIKELY,
  withFittingLength,
} from './judge.ts';
import { withNeckOpen } from './neckline.ts';
import { WORN_PARTS } from './see/head-format.ts';
import { chanceAt } from './see/look.ts';
import type { Study } from './see/study.ts';
import { withFineStraps } from './shape/fine-straps.ts';
import { fitLowerShape } from './shape/lower.ts';
import { withStrapsAsWorn } from './shape/straps.ts';
import { fitUpperShape } from './shape/upper.ts';
import { makeTexture } from './texture/make-texture.ts';
import { mendHoles } from './texture/mend-holes.ts';
import { withLining } from './texture/see-through.ts';
import { deepenWhiteCollar } from './texture/white-collar.ts';
import { trace } from './trace.ts';
import { GarmentRefusal, type GarmentRequest, type GarmentTracing } from './tracing.ts';
import type { Garment, Pattern } from './types.ts';

/** Shares of the image: less solid cloth than these is nothing, and too small to use. */
const LEAST_CLOTH = { any: 0.004, usable: 0.03 };
/** In pixels: half the width of what is solid. */
const SOLID = 8;

export interface ReadGarment {
  garment: Garment;
  tracing: GarmentTracing;
  doubt: GarmentConcern | null;
}

function garmentOf(flat: Flat, { panels, shape }: Pattern, cut: GarmentCut): Garment {
  const picture = mendHoles(flat, panels);
  const texture = makeTexture(
    withLining({ ...flat, picture }, above(panels, 0)),
    panels,
    flat.cords,
  );
  if (shape.hangsFrom === 'shoulders') deepenWhiteCollar(texture, shape.torso);
  return { cut, texture, panels, shape };
}

/** Makes a garment of a studied image and what its retailer says, or throws a `GarmentRefusal`. */
export async function readGarment(study: Study, request: GarmentRequest): Promise<ReadGarment> {
  const { look, imageSize } = study;
  const { edits, points = {} } = request.corrections ?? {};
  let cut = suggestCut(look.choices, request);
  const isUpper = hangsFromShoulders(cut.kind);
  const seen = flatOf(study, points);
  const opened = isUpper ? withNeckOpen(seen, (p) => chanceAt(look, p, WORN_PARTS), cut) : seen;
  const hangsByStraps = isUpper && cut.sleeve === 'none';
  const front = hangsByStraps ? withFineStraps(opened) : opened;
  const laid = trimmed({ ...front, mask: applyEdits(study, front.mask, edits) });
  const refusal = async (concern: GarmentConcern, pattern?: Pattern) =>
    new GarmentRefusal(concern, await trace(study, laid, cut, pattern));

  const share = area(open(laid.mask, SOLID)) / (imageSize.width * imageSize.height);
  if (share < LEAST_CLOTH.usable)
    throw await refusal(share < LEAST_CLOTH.any ? CONCERNS.empty : CONCERNS.small);
  if (study.showsPerson) throw await refusal(CONCERNS.worn);
  // A retailer who has placed points has seen the garment, and knows better than the head.
  const dispute = Object.keys(points).length === 0 && disputeCut(look, cut, UNLIKELY.refused);
  if (dispute) throw await refusal(dispute);

  const flat = hangsByStraps ? withStrapsAsWorn(laid) : laid;
  const pattern = isUpper ? fitUpperShape(flat, cut) : fitLowerShape(flat, cut);
  if (!pattern) throw await refusal(request.sleeve ? CONCERNS.sleeveless : CONCERNS.shapeless);
  if (!request.length) cut = withFittingLength(cut, pattern, look);
  const fault = faultIn(pattern, cut);
  if (fault) throw await refusal(request.length ? fault : CONCERNS.shapeless, pattern);

  return {
    garment: garmentOf(flat, pattern, cut),
    tracing: await trace(study, flat, cut, pattern),
    doubt:
      (request.kind ? undefined : doubtAboutKind(look, cut)) ??
      disputeCut(look, cut, UNLIKELY.doubted) ??
      doubtAbout(study, pattern, cut) ??
      null,
  };
}
