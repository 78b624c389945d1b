import { ARM_REGION, Region, isArm } from '../../body/types.ts';
import { forBothSides, type Point, point, type Side } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, crop, paste } from '../../raster/box.ts';
import { dilate } from '../../raster/morphology.ts';
import { indexAt } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import { subset, union, without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { frameAt, isHanging } from '../figure/limb.ts';
import { regionAt, stepFrom, walk } from '../figure/probe.ts';
import type { UnderlayRequest } from '../types.ts';
import { backgroundOf } from './fill/backdrop.ts';
import { isBelowArmhole, limbGauge, limbReach } from './limb-gauge.ts';
import { colourOf } from './pixels.ts';
import { WRIST } from './skin/anatomy.ts';
import { type BareArm, bareArmsOf } from './skin/bare-arm.ts';
import { Fate } from './worn/sort-worn.ts';

/** A forearm's shadow has at most this share of the skin's red, and in spans, lies this near the lower garment. */
const SHADED = 0.72;
const ON_LOWER = 0.06;
/** In spans: how far down the arm its sleeve is looked for. */
const CUFF_SEARCH = [0.03, 0.07, 0.12];
/** Out of 255: a blurred edge counts from half covered on, which draws it in by a pixel. */
const EDGE = { softness: 2, from: 115, to: 235 };
/** In spans: only what lies this near the new cloth can hide it or cast a shadow on it. */
const BESIDE_CLOTH = 0.1;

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
function overTest({ body, figure, cover }: UnderlayRequest, { side, shown }: BareArm) {
  const arm = figure.arms[side];
  const placeOf = limbGauge(arm);
  const isHalfHidden = shown < Infinity && isHanging(arm);
  // The shadow that a forearm casts on tan trousers passes for a part of it.
  const isLowerCloth = (x: number, y: number) => {
    const colour = colourOf(body.photo, y * cover.width + x);
    const isBeside = [-1, 1].some(
      (sign) =>
        regionAt(body, point(x + sign * ON_LOWER * body.span, y + ON_LOWER * body.span)) ===
        Region.LowerCloth,
    );
    return isBeside && colour[0] < SHADED * body.skinTone[0];
  };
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
    if (!isHalfHidden || place.position > 2) return true;
    const slice = Math.round(place.position * body.span);
    if (!showsAt.has(slice)) showsAt.set(slice, showsBeside(point(x, y), place.position));
    return showsAt.get(slice) === true;
  };
}

/** Arms and hands, bare, painted or in their old sleeves; and the worn top over trousers or a skirt. */
export function inFrontOf(request: UnderlayRequest, fates: Mask, painted: Mask): Mask {
  const { body, figure, cover } = request;
  const { regions } = body;
  const arms = bareArmsOf(body, figure);
  const isArmOver = forBothSides((side) => overTest(request, arms[side]));
  const isSlit = forBothSides((side) => slitTest(request, side));
  const isOver = (i: number, x: number, y: number) => {
    const region = regions.data[i];
    if (region === Region.UpperCloth)
      // A forearm may cross the other arm's sleeve, so only real skin answers to its own sleeve alone.
      return painted.data[i]
        ? !isSlit.left(x, y) && !isSlit.right(x, y)
        : fates.data[i] === Fate.Over;
    if (!isArm(region) || fates.data[i] !== Fate.Stays) return false;
    const side = region === Region.LeftArm ? 'left' : 'right';
    return isArmOver[side](x, y) && !isSlit[side](x, y);
  };
  const near = dilate(cover, BESIDE_CLOTH * body.span);
  const front = subset(without(near, without(union(fates, backgroundOf(body)), painted)), isOver);
  const box = boundsOf(front, EDGE.softness);
  if (!box) return front;
  // The outermost pixels still have the colour of the old cloth behind them.
  const things = crop(front, box);
  const soft = boxBlur(things, EDGE.softness).data;
  eachCovered(things, (i) => (things.data[i] = 255 * smoothstep(EDGE.from, EDGE.to, soft[i])));
  return paste(front, things, box);
}
