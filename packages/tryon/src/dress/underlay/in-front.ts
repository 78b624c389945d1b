import { hangsFromShoulders } from '@ar-clothing/contract';
import { ARM_REGION, isArm, Region } from '../../body/types.ts';
import { forBothSides, type Point, point, type Side, SIDES } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { newMask } from '../../raster/create.ts';
import { erode } from '../../raster/morphology.ts';
import { indexAt } from '../../raster/resample.ts';
import { runsOf, runsWithin } from '../../raster/runs.ts';
import type { Mask } from '../../raster/types.ts';
import { frameAt, isHanging } from '../figure/limb.ts';
import { regionAt, stepFrom, walk } from '../figure/probe.ts';
import type { UnderlayRequest } from '../types.ts';
import { isBelowArmhole, limbGauge, limbReach } from './limb-gauge.ts';
import { colourOf } from './pixels.ts';
import { paintSparsely, regionRunsOf } from './region-runs.ts';
import { WRIST } from './skin/anatomy.ts';
import { type BareArm, bareArmsOf } from './skin/bare-arm.ts';
import { Fate } from './worn/sort-worn.ts';

/** A forearm's shadow has at most this share of the skin's red, and in spans, lies this near the lower garment. */
const SHADED = 0.72;
const ON_LOWER = 0.06;
/** Within `depth` spans of an arm's edge, up `to` a position, what is this much `bluer` than skin is a speck of backdrop. */
const RIM = { depth: 0.02, to: 1.7, bluer: 75 };
/** In spans: how far down the arm its sleeve is looked for. */
const CUFF_SEARCH = [0.03, 0.07, 0.12];
/** Out of 255: a blurred edge counts from half covered on, which draws it in by a pixel. */
const EDGE = { reach: 2, from: 115, to: 235 };

/** Tells whether skin has its sleeve further down the arm, and so is a slit that the sleeve missed. */
function slitTest({ body, figure, fit, sleeveCover }: UnderlayRequest, side: Side) {
  const arm = figure.arms[side];
  const [isNear, placeOf] = [limbReach(arm), limbGauge(arm)];
  const end = Math.min(1, fit.sleeveEnd[side]);
  const { along } = frameAt(arm, 0);
  return (x: number, y: number) => {
    if (end === 0 || !isNear(x, y) || placeOf(x, y).position >= end) return false;
    return CUFF_SEARCH.some(
      (spans) =>
        sleeveCover.data[indexAt(sleeveCover, stepFrom(point(x, y), along, spans * body.span))] >
        127,
    );
  };
}

/** Tells whether a pixel of bare arm lies over the new cloth, as far as the arm's own place goes. */
function overTest({ body, figure, cover }: UnderlayRequest, bare: BareArm) {
  const { side, shown } = bare;
  const arm = figure.arms[side];
  const placeOf = limbGauge(bare);
  const isHalfHidden = shown < Infinity && isHanging(arm);
  // The shadow that a forearm casts on tan trousers passes for a part of it.
  const isLowerCloth = (x: number, y: number) => {
    const colour = colourOf(body.photo, y * cover.width + x);
    const isBeside = [-1, 1].some((sign) => {
      const beside = point(x + sign * ON_LOWER * body.span, y + ON_LOWER * body.span);
      // A shadow is darker than the cloth that it falls on.
      return (
        regionAt(body, beside) === Region.LowerCloth &&
        colourOf(body.photo, indexAt(cover, beside))[0] > colour[0]
      );
    });
    const shaded = SHADED * body.skinTone[0];
    if (!isBeside || colour[0] >= shaded) return false;
    // With lit skin below it, this is the crease between two forearms.
    const below = point(x, y + (ON_LOWER / 2) * body.span);
    return !isArm(regionAt(body, below)) || colourOf(body.photo, indexAt(cover, below))[0] < shaded;
  };
  const isGlint = (x: number, y: number) =>
    colourOf(body.photo, y * cover.width + x)[2] > body.skinTone[2] + RIM.bluer;
  const showsAt = new Map<number, boolean>();
  // An arm that only peeps out from behind the trunk is lost where the new cloth reaches past it.
  const showsBeside = (p: Point, position: number) => {
    const { out } = frameAt(arm, position);
    const { length } = walk(body, p, out, [ARM_REGION[side]], 0.3 * body.span);
    return cover.data[indexAt(cover, stepFrom(p, out, length + 2))] < 128;
  };
  return (x: number, y: number) => {
    const place = placeOf(x, y);
    if (!isBelowArmhole(place)) return false;
    if (place.depth < 1 && place.position < WRIST && isLowerCloth(x, y)) return false;
    if (place.depth < RIM.depth * body.span && place.position < RIM.to && isGlint(x, y))
      return false;
    if (!isHalfHidden || place.position > 2) return true;
    const slice = Math.round(place.position * body.span);
    if (!showsAt.has(slice)) showsAt.set(slice, showsBeside(point(x, y), place.position));
    return showsAt.get(slice) === true;
  };
}

/** Softens a mask's edge inwards: its outermost pixels have the colour of the old cloth behind. */
function drawnIn(mask: Mask): Mask {
  const { width, data } = mask;
  const soft = erode(mask, EDGE.reach);
  for (const { y, from, to } of runsWithin(runsOf(mask), soft, false)) {
    for (let i = y * width + from; i < y * width + to; i++) {
      let sum = 0;
      for (let row = i - EDGE.reach * width; row <= i + EDGE.reach * width; row += width)
        for (let at = row - EDGE.reach; at <= row + EDGE.reach; at++) sum += data[at] ?? 255;
      soft.data[i] = 255 * smoothstep(EDGE.from, EDGE.to, sum / (2 * EDGE.reach + 1) ** 2);
    }
  }
  return soft;
}

/** Arms and hands, bare, painted or in their old sleeves; and the worn top over trousers or a skirt. */
export function inFrontOf(request: UnderlayRequest, fates: Mask, painted: Mask): Mask {
  const { body, figure, cover } = request;
  const isUpper = hangsFromShoulders(request.cut.kind);
  const arms = bareArmsOf(body, figure);
  const isSlit = forBothSides((side) => slitTest(request, side));
  const runs = regionRunsOf(body);
  const front = newMask(cover);
  paintSparsely(front, runs[Region.UpperCloth], fates, (i) =>
    fates.data[i] === Fate.Over ? 255 : 0,
  );
  for (const side of SIDES) {
    const { peepsOut, isFar, isBehind } = figure.arms[side];
    // An arm that peeps out from behind the hip is behind new trousers too.
    if (!isUpper && peepsOut && (isFar || isBehind)) continue;
    const isOver = overTest(request, arms[side]);
    paintSparsely(front, runs[ARM_REGION[side]], fates, (i, x, y) =>
      fates.data[i] === Fate.Stays && isOver(x, y) && !isSlit[side](x, y) ? 255 : 0,
    );
  }
  // A forearm may cross the other arm's sleeve, so only real skin answers to its own sleeve alone.
  paintSparsely(front, runsOf(painted), cover, (_, x, y) =>
    isSlit.left(x, y) || isSlit.right(x, y) ? 0 : 255,
  );
  return drawnIn(front);
}
