import { type Advice, GARMENT_KINDS, type GarmentKind } from '@ar-clothing/contract';
import type { Body } from '../body/types.ts';
import type { Garment } from '../garment/types.ts';
import type { Picture } from '../raster/types.ts';
import { adviseOn } from './advice.ts';
import { canWear, checkFolds, checkVisible, guardCoverage } from './checks.ts';
import { coverOf } from './cloth/cover.ts';
import { drawPlies } from './cloth/draw-plies.ts';
import { measureFigure } from './figure/measure-figure.ts';
import type { Figure } from './figure/types.ts';
import { fitLower } from './fit/lower/fit-lower.ts';
import { fitUpper } from './fit/upper/fit-upper.ts';
import { readAmbience } from './light/ambience.ts';
import { composite } from './light/composite.ts';
import { lightCloth } from './light/light-cloth.ts';
import { wornLightFor } from './light/worn-light.ts';
import { oncePerBody } from './once-per-body.ts';
import type { Fitting } from './types.ts';
import { makeUnderlay } from './underlay/make-underlay.ts';
import { planCover } from './underlay/plan.ts';

const figureOf = oncePerBody(measureFigure);
const ambienceOf = oncePerBody(readAmbience);

export interface Dressed {
  picture: Picture;
  advice: Advice[];
  /** The kinds of garment that this photo shows too little to wear. */
  unfitKinds: GarmentKind[];
}

function fitOutfit(body: Body, figure: Figure, outfit: Garment[]) {
  const fits: Pick<Fitting, 'upper' | 'lower'> = {};
  const isPaired = outfit.length > 1;
  // A top is fitted first, so that a waistband can rise to meet it.
  for (const garment of outfit) {
    if (garment.shape.hangsFrom === 'shoulders')
      fits.upper = fitUpper(body, figure, garment, garment.shape, isPaired);
  }
  for (const garment of outfit) {
    if (garment.shape.hangsFrom === 'waist')
      fits.lower = fitLower(body, figure, garment, garment.shape, fits.upper?.hem);
  }
  return fits;
}

/**
 * The photo with one garment on, or a top with trousers or a skirt. Limbs that the photo covers
 * stay covered unless `bare` is set. Throws a `TryOnFailure` rather than give a broken picture.
 */
export function dress(body: Body, outfit: Garment[], { bare = false } = {}): Dressed {
  for (const { cut } of outfit) checkVisible(body, cut.kind);
  const [figure, ambience] = [figureOf(body), ambienceOf(body)];

  const { upper, lower } = fitOutfit(body, figure, outfit);
  const drawn = [lower, upper].flatMap((fit) => {
    if (!fit) return [];
    checkFolds(fit);
    guardCoverage(body, figure, fit);
    return { fit, plies: drawPlies(body, figure, fit, ambience.softness) };
  });
  const plies = drawn.flatMap((each) => each.plies);
  const sleeves = plies.filter(({ piece }) => piece.isSleeve);
  const [cover, sleeveCover] = [coverOf(plies, body.photo), coverOf(sleeves, body.photo)];
  const fitting = { body, figure, ambience, upper, lower, cover, sleeveCover };

  const plan = planCover(fitting, bare);
  const underlay = makeUnderlay(fitting, plan);
  for (const each of drawn) {
    const borrowed = wornLightFor(body, each.fit.garment.cut.kind, ambience);
    lightCloth(each.plies, cover, ambience, body.span, borrowed);
  }
  return {
    picture: composite(body, underlay, plies, ambience),
    advice: adviseOn(fitting, plan, underlay),
    unfitKinds: GARMENT_KINDS.filter((kind) => !canWear(body, kind)),
  };
}
