import { Region } from '../../body/types.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { above } from '../../raster/sets.ts';
import { pixelsOf } from '../figure/parts.ts';
import { trunkShape } from '../figure/shapes.ts';
import { depthOfLevel } from '../figure/trunk.ts';
import { SIDE_ON } from '../figure/turn.ts';
import { legPainter } from '../skin/bare-legs.ts';
import { upperBodyPainter } from '../skin/bare-upper.ts';
import { laySkin } from '../skin/lay-skin.ts';
import type { Groundwork } from '../skin/painter.ts';
import type { Fitting, Underlay } from '../types.ts';
import { insideOfCuffs, legSkinAbove, sortArmSkin } from './bare-parts.ts';
import { carryLowerUp } from './carry-up.ts';
import { eraseToBackdrop, roundOff, softenOutline, withStrays } from './erase.ts';
import { inFrontWith } from './in-front.ts';
import { clothOnFeet, keptLowerOf } from './kept-lower.ts';
import { armsInFront, hoodOf, keptSleeves, topOverLower, yokeShape } from './kept-top.ts';
import { lineTrunk } from './lining.ts';
import type { CoverPlan } from './plan.ts';
import { restoreStrands } from './strands.ts';

const NO_SLEEVES = { left: 0, right: 0 };
/** A forearm that is this far past its own cuff and the elbow lies in front of any sleeve. */
const CLEAR_OF_SLEEVE = 0.35;
/** In spans: how far a kept sleeve overlaps the chest. */
const ARMPIT = 0.04;

/** Which worn cloth stays on the upper body, and which of that lies in front of the new cloth. */
function sortTop(fitting: Fitting, plan: CoverPlan): { stays: PixelSet; overTrunk: PixelSet } {
  const { body, figure, upper } = fitting;
  if (!upper) {
    const stays = topOverLower(fitting);
    return { stays, overTrunk: stays };
  }
  const none = new PixelSet(body.photo);
  const sleeves = plan.hidesArms ? keptSleeves(fitting, upper.sleeveEnd) : none;
  const yoke = plan.keepsYoke ? yokeShape(fitting, upper) : none;
  const arms = plan.hidesArms ? armsInFront(fitting, (side) => upper.sleeveEnd[side]) : none;
  // From the front, what a sleeveless garment overlaps above the elbows is as likely the worn top's side as its sleeve.
  const chest =
    upper.sleeveEnd.left > 0 || Math.abs(figure.turn) > SIDE_ON
      ? none
      : trunkShape(none, figure, 0, depthOfLevel(figure.trunk, -0.3), -ARMPIT * body.span);
  const forearms = armsInFront(fitting, () => 1);
  const stays = pixelsOf(body, Region.UpperCloth).and(sleeves.or(yoke, hoodOf(body)));
  return { stays, overTrunk: stays.and(arms.minus(chest.minus(forearms))) };
}

/** The photo as it would be beneath the new clothes: each worn thing kept whole, or replaced whole. */
export function makeUnderlay(fitting: Fitting, plan: CoverPlan): Underlay {
  const { body, upper, lower } = fitting;
  const picture = { ...body.photo, data: new Uint8Array(body.photo.data) };
  const hidden = PixelSet.of(above(fitting.cover, 254));
  const sleeveEnd = upper?.sleeveEnd ?? NO_SLEEVES;
  const hem = Math.max(upper?.hem ?? -1, lower?.hem ?? -1);

  const top = sortTop(fitting, plan);
  const below = plan.baresLegs ? undefined : keptLowerOf(fitting, hem);
  const skin = sortArmSkin(fitting, sleeveEnd);
  const stays = top.stays.or(clothOnFeet(body), below?.cloth.and(below.shape) ?? top.stays);
  const unwanted = pixelsOf(body, Region.UpperCloth, Region.LowerCloth)
    .minus(stays)
    .or(
      skin.inSleeves,
      ...(upper && !plan.hidesArms ? [insideOfCuffs(fitting).minus(hidden)] : []),
      legSkinAbove(fitting, hem),
    );

  const madeUp = below
    ? carryLowerUp(picture, fitting, below, unwanted.minus(hidden))
    : new PixelSet(picture);
  const gone = withStrays(fitting, unwanted.minus(madeUp), hidden);
  const erased = eraseToBackdrop(picture, body, gone, hidden.or(madeUp));
  const work: Groundwork = {
    picture,
    gone,
    hidden,
    backdrop: erased,
    painted: new PixelSet(picture),
  };
  if (upper) lineTrunk(work, fitting, upper);
  if (plan.baresLegs) laySkin(work, fitting, legPainter(fitting, plan.baresLegs));
  if (upper) laySkin(work, fitting, upperBodyPainter(fitting, upper, plan));
  roundOff(picture, body, stays.or(madeUp).minus(hidden), work.backdrop.and(gone));
  softenOutline(picture, erased.or(madeUp), hidden);
  if (upper) restoreStrands(picture, fitting, gone);

  const arms = work.painted.or(top.overTrunk);
  const forearms = armsInFront(fitting, (side) => Math.max(1, sleeveEnd[side]) + CLEAR_OF_SLEEVE);
  return {
    picture,
    overAll: inFrontWith(body, skin.overSleeves.or(arms.and(forearms))),
    overTrunk: inFrontWith(body, skin.overTrunk.or(arms)),
    backdrop: work.backdrop,
  };
}
