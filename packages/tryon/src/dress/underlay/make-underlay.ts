import { maskOfLabels } from '../../raster/create.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Underlay, UnderlayRequest } from '../types.ts';
import { eraseToBackdrop, guessBackdrop } from './backdrop.ts';
import { paintUpperBody } from './bare-upper.ts';
import { carryLowerUp } from './carry-up.ts';
import { inFrontOf } from './in-front.ts';
import type { SkinPatch } from './patch.ts';
import { type Plan, planUnderlay } from './plan.ts';
import { laySkin } from './skin.ts';
import { Fate, sortWorn } from './sort-worn.ts';
import { restoreStrands } from './strands.ts';

const backdropOf = oncePerBody(guessBackdrop);
const paintingsOf = oncePerBody(() => new Map<boolean, SkinPatch>());

function upperBodyOf({ body, figure }: UnderlayRequest, plan: Plan): SkinPatch {
  const [paintings, withArms] = [paintingsOf(body), plan.sleeves === 'painted'];
  const patch = paintings.get(withArms) ?? paintUpperBody(body, figure, withArms);
  paintings.set(withArms, patch);
  return patch;
}

/** The photo as it would be beneath the new garment. */
export function makeUnderlay(request: UnderlayRequest): Underlay {
  const { body } = request;
  const plan = planUnderlay(request);
  const fates = sortWorn(request, plan);
  const gone = maskOfLabels(fates, Fate.Goes, Fate.Tail);
  const upperBody = plan.keepsTop ? undefined : upperBodyOf(request, plan);

  const picture = { ...body.photo, data: new Uint8Array(body.photo.data) };
  eraseToBackdrop(picture, body, gone, backdropOf(body));
  carryLowerUp(picture, body, fates);
  if (upperBody) laySkin(picture, request, upperBody, gone, backdropOf(body));
  if (!plan.keepsTop) restoreStrands(picture, request);
  return { picture, inFront: inFrontOf(request, fates, upperBody) };
}
