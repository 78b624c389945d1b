import { hangsFromShoulders } from '@ar-clothing/contract';
import { ARM_REGION, Region } from '../../../body/types.ts';
import { distance, forBothSides, point, type Side, SIDES } from '../../../geometry/point.ts';
import { boundsOf } from '../../../raster/box.ts';
import { piecesOf } from '../../../raster/components.ts';
import { newMask } from '../../../raster/create.ts';
import { indexAt } from '../../../raster/resample.ts';
import { paintRuns } from '../../../raster/runs.ts';
import type { Mask } from '../../../raster/types.ts';
import { frameAt, isHanging } from '../../figure/limb.ts';
import { stepFrom } from '../../figure/probe.ts';
import { fromShoulders } from '../../figure/trunk.ts';
import type { UnderlayRequest } from '../../types.ts';
import { straysOf } from '../fill/strays.ts';
import { isBelowArmhole, limbGauge, limbReach, MOST_COVERED } from '../limb-gauge.ts';
import type { Plan } from '../plan.ts';
import { maskOfRegion, paintSparsely, regionRunsOf } from '../region-runs.ts';
import { openingTest } from './neckline.ts';
import { FLARE, type NewHem } from './new-hem.ts';
import { wrinklesOf } from './thin-sleeves.ts';
import { hoodOf } from './worn-neck.ts';

/** What becomes of a pixel of the photo. Read as coverage, a map of fates is what gets erased. */
export const Fate = {
  Stays: 0,
  /** Makes way for skin, or for the backdrop where the body is not. */
  Goes: 255,
  /** The worn top below the new hem, which makes way for the lower garment. */
  Tail: 254,
  /** Stays, and lies in front of the new cloth: a worn sleeve, or the top over new trousers. */
  Over: 1,
} as const;

/** In spans: bare skin this thin beside new cloth is a misfit, not a part of the body on show. */
const SLIVER = 0.05;
/** In square spans: a piece of the worn top this small, and apart from the rest, is misread. */
const PATCH = 0.05;
/** In spans below the shoulder joints: where openings show kept cloth. Higher up it is a hood or a scarf. */
const YOKE = { top: -0.3, bottom: 0.8 };

/** Tells whether a pixel is a worn sleeve past the new cuff, no wider at first than that cuff. */
function keptSleeveTest({ body, figure, fit }: UnderlayRequest, side: Side) {
  const arm = figure.arms[side];
  const placeOf = limbGauge(arm);
  const isNear = limbReach(arm);
  const boneLength = distance(arm.joints[0], arm.joints[1]);
  const isForearmBehind = arm.isBehind || (arm.isFar && isHanging(arm));
  return (x: number, y: number, isCovered: boolean, isAside: boolean) => {
    if (isCovered && !isNear(x, y)) return false;
    const place = placeOf(x, y);
    const { position, depth } = place;
    const past = position - fit.sleeveEnd[side];
    if (position > body.wornSleeve[side] + 0.35 || past < -0.12) return false;
    if (isCovered)
      return depth > 0 && isBelowArmhole(place) && !(position > 1 ? isForearmBehind : arm.isFar);
    const room = FLARE * Math.max(0, past) * boneLength;
    return depth > -2 - Math.min(room, (isAside ? 0.3 : 0.03) * body.span);
  };
}

/** Tells whether a pixel of bare arm is a sliver that its new sleeve has missed. */
function sliverTest({ body, figure, fit, sleeveCover }: UnderlayRequest, side: Side) {
  const placeOf = limbGauge(figure.arms[side]);
  return (x: number, y: number) => {
    const { position } = placeOf(x, y);
    if (position > Math.min(fit.sleeveEnd[side], 1.9) - 0.1) return false;
    const { out } = frameAt(figure.arms[side], position);
    return [-1, 1].some(
      (sign) =>
        sleeveCover.data[
          indexAt(sleeveCover, stepFrom(point(x, y), out, sign * SLIVER * body.span))
        ] > 127,
    );
  };
}

/** The `Fate` of each pixel. */
export function sortWorn(request: UnderlayRequest, plan: Plan, hem: NewHem): Mask {
  const { body, figure, cut, fit, cover } = request;
  const { regions, span } = body;
  const isUpper = hangsFromShoulders(cut.kind);
  const waistband = (boundsOf(cover)?.top ?? 0) + 0.15 * span;
  const sleeves = forBothSides((side) => keptSleeveTest(request, side));
  const isKeptSleeve = (x: number, y: number, isCovered: boolean, isAside: boolean) =>
    plan.keepsSleeves &&
    (sleeves.left(x, y, isCovered, isAside) || sleeves.right(x, y, isCovered, isAside));
  const reachesShoes = cut.kind === 'trousers' && fit.hem > 1.85;
  const repaintsShins =
    plan.paintsLegs && Math.min(body.wornHem.left, body.wornHem.right) > MOST_COVERED;
  const { left, right } = body.pose.ankle;
  const isShin = (x: number, y: number) =>
    repaintsShins
      ? y < (Math.abs(x - left.x) < Math.abs(x - right.x) ? left : right).y
      : y < Math.min(left.y, right.y) - 0.1 * span;

  const isOpen = openingTest(request);
  const hood = plan.hoodIsOver ? hoodOf(body) : undefined;

  const ofTop = (x: number, y: number, covered: number) => {
    if (hood?.data[y * regions.width + x]) return Fate.Stays;
    if (covered === 255) return isKeptSleeve(x, y, true, false) ? Fate.Over : Fate.Goes;
    const below = hem.below(x, y);
    const isUnder = hem.isUnder(x, y);
    if (isKeptSleeve(x, y, covered > 127, below < 0 || !isUnder)) return Fate.Over;
    if (below >= 0) return !plan.keepsTail ? Fate.Tail : isUnder ? Fate.Stays : Fate.Goes;
    if (!plan.keepsNeck) return Fate.Goes;
    const depth = fromShoulders(figure.trunk, point(x, y)).depth / span;
    return depth < YOKE.top || (depth < YOKE.bottom && isOpen(x, y)) ? Fate.Stays : Fate.Goes;
  };
  const ofLower = (x: number, y: number) => {
    if (!isUpper && y < waistband) return Fate.Stays;
    if (plan.paintsLegs || reachesShoes) return Fate.Goes;
    return hem.below(x, y) > 0 && hem.isUnder(x, y) ? Fate.Stays : Fate.Goes;
  };
  const ofTopOverLower = (x: number, y: number, covered: number) => {
    if (!fit.tucksTop) return Fate.Over;
    if (isKeptSleeve(x, y, covered > 127, false)) return Fate.Over;
    return y < waistband ? Fate.Stays : ofLower(x, y);
  };

  const fates = newMask(regions);
  const sort = (region: number, fateAt: (x: number, y: number, covered: number) => number) =>
    paintSparsely(fates, regionRunsOf(body)[region], cover, (i, x, y) =>
      fateAt(x, y, cover.data[i]),
    );
  sort(Region.UpperCloth, isUpper ? ofTop : ofTopOverLower);
  // A patch that passed for the top, among the trousers that are being replaced.
  for (const { area, runs } of isUpper ? [] : piecesOf(maskOfRegion(body, Region.UpperCloth))) {
    const { from: x, y } = runs[runs.length >> 1];
    if (area < PATCH * span ** 2 && y > waistband && !isKeptSleeve(x, y, true, false))
      paintRuns(fates, runs, Fate.Goes);
  }
  if (cut.kind !== 'top') sort(Region.LowerCloth, ofLower);
  if (repaintsShins || reachesShoes)
    sort(Region.LegSkin, (x, y) => (isShin(x, y) ? Fate.Goes : Fate.Stays));
  for (const side of SIDES.filter((each) => fit.sleeveEnd[each] > 0)) {
    const isSliver = sliverTest(request, side);
    sort(ARM_REGION[side], (x, y, covered) =>
      covered < 255 && isSliver(x, y) ? Fate.Goes : Fate.Stays,
    );
  }
  if (isUpper) paintRuns(fates, wrinklesOf(body), Fate.Goes);
  for (const stray of straysOf(body))
    if (fates.data[stray.anchor] >= Fate.Tail) paintRuns(fates, [stray], fates.data[stray.anchor]);
  return fates;
}
