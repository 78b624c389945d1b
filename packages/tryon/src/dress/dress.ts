import { hangsFromShoulders, type Advice, type GarmentKind } from '@ar-clothing/contract';
import { Region, type Body } from '../body/types.ts';
import type { Garment } from '../garment/types.ts';
import type { Coarse } from '../raster/coarse.ts';
import type { Picture } from '../raster/types.ts';
import { checkFit, checkVisible, guardCoverage } from './checks.ts';
import { closeArmpit } from './cloth/close-armpit.ts';
import { coverOf } from './cloth/cover.ts';
import { drawPiece } from './cloth/draw-piece.ts';
import { composite } from './composite.ts';
import { measureFigure } from './figure/measure-figure.ts';
import { lightCloth } from './light/light-cloth.ts';
import { readScene } from './light/scene.ts';
import { readWornLight } from './light/worn-light.ts';
import { fitLower } from './lower/fit-lower.ts';
import { dropHiddenArms, headMask, keepSkinInFront, skinPositions } from './occlusion.ts';
import { oncePerBody } from './once-per-body.ts';
import { trimSleeves } from './trim-sleeves.ts';
import { makeUnderlay } from './underlay/make-underlay.ts';
import { fitUpper } from './upper/fit-upper.ts';

const figureOf = oncePerBody(measureFigure);
const sceneOf = oncePerBody(readScene);
const skinOf = oncePerBody((body) => skinPositions(body, figureOf(body)));
const headOf = oncePerBody(headMask);
const wornTop = oncePerBody((body) =>
  readWornLight(body, Region.UpperCloth, sceneOf(body).contrast),
);

/** Worn trousers that end below this position on the leg. */
const FULL_LENGTH = 1.6;

/** The worn cloth whose light each kind borrows. A skirt must not show the shape of trousers. */
const WORN_LIGHT: Partial<Record<GarmentKind, (body: Body) => Coarse | undefined>> = {
  top: wornTop,
  dress: wornTop,
  // The light on worn shorts would end halfway down the leg.
  trousers: oncePerBody((body) =>
    Math.min(body.wornHem.left, body.wornHem.right) > FULL_LENGTH
      ? readWornLight(body, Region.LowerCloth, sceneOf(body).contrast)
      : undefined,
  ),
};

/** The photo with the garment on. Throws a `TryOnFailure` rather than give a broken picture. */
export function putOn(body: Body, garment: Garment): Picture {
  const { cut, shape } = garment;
  checkVisible(body, cut);

  const figure = figureOf(body);
  const fit =
    shape.hangsFrom === 'shoulders'
      ? fitUpper(body, figure, garment, shape)
      : fitLower(body, figure, garment, shape);
  checkFit(fit);

  const layers = fit.pieces.map((piece) => drawPiece(garment, piece, body, sceneOf(body).softness));
  const sleeves = layers.filter(({ piece }) => piece.isSleeve);
  for (const sleeve of sleeves) closeArmpit(layers[0], sleeve, body);
  trimSleeves(sleeves, layers[0], body, figure, fit);
  const cover = coverOf(layers, body.photo);
  guardCoverage(cover, figure, cut);

  const sleeveCover = coverOf(sleeves, body.photo);
  const underlay = makeUnderlay({
    body,
    figure,
    garment,
    cut,
    scene: sceneOf(body),
    fit,
    cover,
    sleeveCover,
  });

  if (hangsFromShoulders(cut.kind))
    dropHiddenArms(underlay.inFront, layers[0], body, figure, skinOf(body), fit);
  for (const sleeve of sleeves) keepSkinInFront(sleeve, body, skinOf(body), fit);
  lightCloth(layers, cover, sceneOf(body), body.span, WORN_LIGHT[cut.kind]?.(body));
  return composite(body, underlay, layers, headOf(body), sceneOf(body));
}

export const dress = (
  body: Body,
  [garment]: Garment[],
  wishes: { bare: boolean },
): { picture: Picture; advice: Advice[] } => ({
  picture: putOn(body, garment),
  advice: wishes.bare ? ['unclear'] : [],
});
