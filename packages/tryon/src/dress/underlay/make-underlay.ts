import { Region } from '../../body/types.ts';
import { maskOfLabels, newMask } from '../../raster/create.ts';
import { above, intersection, union, without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { legPainter } from '../skin/bare-legs.ts';
import { upperBodyPainter } from '../skin/bare-upper.ts';
import { laySkin } from '../skin/lay-skin.ts';
import type { Canvas } from '../skin/painter.ts';
import type { Fitting, Underlay } from '../types.ts';
import { legSkinAbove, sortArmSkin } from './bare-parts.ts';
import { eraseToBackdrop, roundOff, softenOutline } from './erase.ts';
import { inFrontWith } from './in-front.ts';
import { carryLowerUp, keptLowerOf } from './kept-lower.ts';
import { armsInFront, hoodShape, keptSleeves, topOverLower, yokeShape } from './kept-top.ts';
import { lineTrunk } from './lining.ts';
import type { CoverPlan } from './plan.ts';
import { restoreStrands } from './strands.ts';

const NO_SLEEVES = { left: 0, right: 0 };
/** A forearm that is this far past its own cuff and the elbow lies in front of any sleeve. */
const CLEAR_OF_SLEEVE = 0.35;

/** Which worn cloth stays on the upper body, and which of that lies in front of the new cloth. */
function sortTop(fitting: Fitting, plan: CoverPlan): { stays: Mask; overTrunk: Mask } {
  const { body, upper } = fitting;
  if (!upper) {
    const stays = topOverLower(fitting);
    return { stays, overTrunk: stays };
  }
  const worn = maskOfLabels(body.regions, Region.UpperCloth);
  const none = newMask(worn);
  const sleeves = plan.hidesArms ? keptSleeves(fitting, upper.sleeveEnd) : none;
  const yoke = plan.keepsYoke ? yokeShape(fitting, upper) : none;
  const arms = plan.hidesArms ? armsInFront(fitting, (side) => upper.sleeveEnd[side]) : none;
  const stays = intersection(worn, union(sleeves, yoke, hoodShape(body)));
  return { stays, overTrunk: intersection(stays, arms) };
}

/** The photo as it would be beneath the new clothes: each worn thing kept whole, or replaced whole. */
export function makeUnderlay(fitting: Fitting, plan: CoverPlan): Underlay {
  const { body, upper, lower } = fitting;
  const { photo, regions } = body;
  const picture = { ...photo, data: new Uint8Array(photo.data) };
  const hidden = above(fitting.cover, 254);
  const sleeveEnd = upper?.sleeveEnd ?? NO_SLEEVES;

  const top = sortTop(fitting, plan);
  const below = plan.baresLegs ? undefined : keptLowerOf(fitting);
  const skin = sortArmSkin(fitting, sleeveEnd);
  const stays = below ? union(top.stays, intersection(below.cloth, below.shape)) : top.stays;
  const gone = union(
    without(maskOfLabels(regions, Region.UpperCloth, Region.LowerCloth), stays),
    skin.inSleeves,
    legSkinAbove(fitting, Math.max(upper?.hem ?? -1, lower?.hem ?? -1)),
  );

  const carried = below
    ? carryLowerUp(picture, fitting, below, without(gone, hidden))
    : newMask(gone);
  const erased = eraseToBackdrop(picture, body, without(gone, carried), union(hidden, carried));
  const canvas: Canvas = {
    picture,
    gone: without(gone, carried),
    hidden,
    backdrop: union(erased),
    painted: newMask(gone),
  };
  if (upper) lineTrunk(canvas, fitting, upper);
  if (plan.baresLegs) laySkin(canvas, fitting, legPainter(fitting, plan.baresLegs));
  if (upper) laySkin(canvas, fitting, upperBodyPainter(fitting, upper, plan));
  roundOff(
    picture,
    body,
    without(union(stays, carried), hidden),
    intersection(canvas.backdrop, gone),
  );
  softenOutline(picture, union(erased, carried), hidden);
  if (upper) restoreStrands(picture, fitting, gone);

  const arms = union(canvas.painted, upper ? top.overTrunk : newMask(gone));
  const forearms = armsInFront(fitting, (side) => Math.max(1, sleeveEnd[side]) + CLEAR_OF_SLEEVE);
  return {
    picture,
    overAll: inFrontWith(body, skin.overSleeves, intersection(arms, forearms)),
    overTrunk: inFrontWith(body, skin.overTrunk, top.overTrunk, canvas.painted),
    backdrop: canvas.backdrop,
  };
}
