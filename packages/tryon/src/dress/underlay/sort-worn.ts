import { hangsFromShoulders } from '@ar-clothing/contract';
import { ARM_REGION, Region } from '../../body/types.ts';
import { cross, distance, dot, type Point, type Side, SIDES, subtract } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { boundsOf } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import type { Mask } from '../../raster/types.ts';
import { frameAt } from '../figure/limb.ts';
import { stepFrom } from '../figure/probe.ts';
import { depthOfLevel, sliceAt } from '../figure/trunk.ts';
import type { UnderlayRequest } from '../types.ts';
import { placeOnLimb } from './bare-limb.ts';
import { pointAt } from './patch.ts';
import type { Plan } from './plan.ts';

/** What becomes of a pixel of the photo. */
export const Fate = {
  Stays: 0,
  /** Makes way for skin, or for the backdrop where the body is not. */
  Goes: 1,
  /** The worn top below the new hem, which makes way for the lower garment. */
  Tail: 2,
  /** A worn sleeve that stays, and lies in front of the new cloth. */
  Sleeve: 3,
} as const;

/** Kept cloth widens by this much for each pixel below the hem or cuff that it comes out of. */
const FLARE = 0.4;
/** In spans: a hem is measured this far above its lowest point, where it has its full width. */
const HEM_CURVE = 0.12;
/** In spans: bare skin this thin beside new cloth is a misfit, not a part of the body on show. */
const SLIVER = 0.05;

/** Tells how far below the new hem a point is, and whether it could have come out from under it. */
function hemGauge({ body, figure, fit, cover, sleeveCover }: UnderlayRequest) {
  const curve = HEM_CURVE * body.span;
  const { centre, across } = sliceAt(figure.trunk, depthOfLevel(figure.trunk, fit.hem) - curve);
  const covered = steps(-2 * body.span, 2 * body.span, 400).filter((offset) => {
    const p = stepFrom(centre, across, offset);
    const i = indexAt(cover, p);
    return inFrame(cover, p) && cover.data[i] > 127 && sleeveCover.data[i] < 128;
  });
  const [left, right] = [covered.at(0) ?? 0, covered.at(-1) ?? 0];
  return (p: Point) => {
    const offset = subtract(p, centre);
    const [below, sideways] = [cross(across, offset), dot(across, offset)];
    const room = 2 + FLARE * Math.max(0, below - curve);
    return { below, isUnder: sideways > left - room && sideways < right + room };
  };
}

/** A worn sleeve past the new cuff, no wider at first than that cuff. */
function isKeptSleeve(
  { body, figure, fit, cover }: UnderlayRequest,
  p: Point,
  isAside: boolean,
): boolean {
  const isCovered = cover.data[indexAt(cover, p)] > 127;
  return SIDES.some((side) => {
    const arm = figure.arms[side];
    const { position, depth } = placeOnLimb(arm, p);
    const past = position - fit.sleeveEnd[side];
    if (position > body.wornSleeve[side] + 0.35 || past < -0.12) return false;
    if (isCovered) return depth > 0 && position > 0.35 && !(arm.isBehind && position > 1);
    const room = FLARE * Math.max(0, past) * distance(arm.joints[0], arm.joints[1]);
    return depth > -2 - Math.min(room, (isAside ? 0.3 : 0.03) * body.span);
  });
}

export function sortWorn(request: UnderlayRequest, plan: Plan): Mask {
  const { body, figure, cut, fit, cover, sleeveCover } = request;
  const { regions, span } = body;
  const hem = hemGauge(request);
  const fates = newMask(regions);
  const [isUpper, coversLegs] = [hangsFromShoulders(cut.kind), cut.kind !== 'top'];
  const waist = boundsOf(cover)?.top ?? 0;

  const ofTop = (p: Point) => {
    if (!isUpper) return Fate.Stays;
    const { below, isUnder } = hem(p);
    if (plan.sleeves === 'kept' && isKeptSleeve(request, p, below < 0 || !isUnder))
      return Fate.Sleeve;
    if (plan.keepsTop) return Fate.Stays;
    if (below < 0) return Fate.Goes;
    return !plan.keepsTail ? Fate.Tail : isUnder ? Fate.Stays : Fate.Goes;
  };
  const ofLower = (p: Point) => {
    const { below, isUnder } = hem(p);
    if (!isUpper && p.y < waist + 0.15 * span) return Fate.Stays;
    const isCoveredToShoes = fit.hem > 1.85 && cut.kind === 'trousers';
    return below > 0 && isUnder && !isCoveredToShoes ? Fate.Stays : Fate.Goes;
  };
  const isBesideSleeve = (side: Side, p: Point) => {
    const { position } = placeOnLimb(figure.arms[side], p);
    if (position > Math.min(fit.sleeveEnd[side], 1.9) - 0.1) return false;
    const { out } = frameAt(figure.arms[side], position);
    return [-1, 1].some(
      (sign) => sleeveCover.data[indexAt(cover, stepFrom(p, out, sign * SLIVER * span))] > 127,
    );
  };

  regions.data.forEach((region, i) => {
    if (region === Region.Background) return;
    const isHidden = cover.data[i] === 255;
    if (region === Region.UpperCloth) {
      fates.data[i] =
        isHidden && isUpper && plan.sleeves !== 'kept' ? Fate.Goes : ofTop(pointAt(regions, i));
    } else if (region === Region.LowerCloth) {
      if (coversLegs) fates.data[i] = isHidden ? Fate.Goes : ofLower(pointAt(regions, i));
    } else if (!isHidden && isUpper && cut.sleeve !== 'none') {
      const side = SIDES.find((each) => ARM_REGION[each] === region);
      if (side && isBesideSleeve(side, pointAt(regions, i))) fates.data[i] = Fate.Goes;
    }
  });
  return fates;
}
