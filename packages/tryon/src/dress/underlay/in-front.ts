import { ARM_REGION, Region } from '../../body/types.ts';
import { forBothSides, point, type Side, SIDES } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, eachInBox, paste } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import { indexAt } from '../../raster/resample.ts';
import type { Mask } from '../../raster/types.ts';
import { bendOf, frameAt } from '../figure/limb.ts';
import { stepFrom, walk } from '../figure/probe.ts';
import type { UnderlayRequest } from '../types.ts';
import { bareArmsOf } from './bare-arm.ts';
import { limbGauge, limbReach, type LimbPlace } from './bare-limb.ts';
import { Fate } from './sort-worn.ts';

/** An armhole crosses the arm on a slant, from the top of the shoulder down to the armpit. */
export const isBelowArmhole = ({ position, across }: LimbPlace): boolean =>
  position > 0.12 - 0.4 * Math.max(across, -1.1);

/** In radians: an arm bent less than this hangs beside the trunk. */
export const HANGING = 1;
/** In spans: how far down the arm its sleeve is looked for. */
const CUFF_SEARCH = [0.03, 0.07, 0.12];
/** Out of 255: a blurred edge counts from half covered on, which draws it in by a pixel. */
const EDGE = { from: 115, to: 235 };

/** Tells whether skin has its sleeve further down the arm, and so is a slit that the sleeve missed. */
function slitTest({ body, figure, fit, sleeveCover }: UnderlayRequest, side: Side) {
  const arm = figure.arms[side];
  const [isNear, placeOf] = [limbReach(arm), limbGauge(arm)];
  return (x: number, y: number) => {
    if (!isNear(x, y)) return false;
    const { position } = placeOf(x, y);
    if (position >= Math.min(1, fit.sleeveEnd[side])) return false;
    const { along } = frameAt(arm, position);
    return CUFF_SEARCH.some(
      (spans) =>
        sleeveCover.data[indexAt(sleeveCover, stepFrom(point(x, y), along, spans * body.span))] >
        127,
    );
  };
}

/** Arms and hands, bare, painted or in their old sleeves; and the worn top over trousers or a skirt. */
export function inFrontOf(request: UnderlayRequest, fates: Mask, painted: Mask): Mask {
  const { body, figure, cover } = request;
  const { regions } = body;
  const front = newMask(regions);
  const box = boundsOf(cover, 0.1 * body.span);
  if (!box) return front;
  const arms = bareArmsOf(body, figure);
  const [isLeftOver, isRightOver] = SIDES.map((side) => {
    const placeOf = limbGauge(figure.arms[side]);
    const isHalfHidden = arms[side].shown < Infinity && bendOf(arms[side]).angle < HANGING;
    return (x: number, y: number) => {
      const place = placeOf(x, y);
      if (!isHalfHidden || place.position > 2) return isBelowArmhole(place);
      // An arm that only peeps out from behind the trunk is lost where the new cloth reaches past it.
      const { out } = frameAt(figure.arms[side], place.position);
      const { length } = walk(body, point(x, y), out, [ARM_REGION[side]], 0.3 * body.span);
      return (
        isBelowArmhole(place) &&
        cover.data[indexAt(cover, stepFrom(point(x, y), out, length + 2))] < 128
      );
    };
  });

  const isSlit = forBothSides((side) => slitTest(request, side));
  const things = newMask(box);
  eachInBox(box, regions, (i, inPhoto, x, y) => {
    const [region, fate] = [regions.data[inPhoto], fates.data[inPhoto]];
    const isOver =
      region === Region.UpperCloth
        ? fate === Fate.Over || painted.data[inPhoto] > 0
        : fate === Fate.Stays &&
          (region === Region.LeftArm
            ? isLeftOver(x, y)
            : region === Region.RightArm && isRightOver(x, y));
    // A forearm may cross the other arm's sleeve, so real skin answers to its own sleeve alone.
    const isMissed = (side: Side) =>
      (region === ARM_REGION[side] || painted.data[inPhoto] > 0) && isSlit[side](x, y);
    if (isOver && !SIDES.some(isMissed)) things.data[i] = 255;
  });
  // The outermost pixels still have the colour of the old cloth behind them.
  const soft = boxBlur(things, 2).data;
  for (let i = 0; i < soft.length; i++)
    if (things.data[i]) things.data[i] = 255 * smoothstep(EDGE.from, EDGE.to, soft[i]);
  return paste(front, things, box);
}
