import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import {
  between,
  distance,
  forBothSides,
  OTHER_SIDE,
  type Pair,
  point,
  SIDES,
} from '../../geometry/point.ts';
import { atIndex, nearestOn } from '../../geometry/polyline.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import type { Run } from '../../raster/runs.ts';
import { radiusAt } from '../figure/limb.ts';
import { pixelsOf } from '../figure/parts.ts';
import { addLimb } from '../figure/shapes.ts';
import type { Figure } from '../figure/types.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Fitting } from '../types.ts';

/** A cuff slants, so skin within this much of it may be on either side. */
const PAST_CUFF = 0.12;
/** A hand begins and ends at these positions, and is everything within `radius` spans of its palm. */
const HAND = { from: 2.3, to: 2.7, radius: 0.17 };
/** Skin that is no hand on show counts as no further along than this, and goes under a long sleeve. */
const WRIST = 1.85;
/** In spans: how much of the inside of a cuff can show. */
const CUFF_DEPTH = 0.04;
/** In spans: skin further than this from the bones is no part of an arm. */
const FURTHEST = 0.3;
/** In pixels: skin is placed along its arm in stretches of a row no longer than this. */
const STRETCH = 3;

/** Each arm's real skin, in short runs with their position along it. */
const placesOf = oncePerBody((body: Body, { arms }: Figure) => {
  const { pose, span } = body;
  const palms = SIDES.filter((side) => arms[side].hand === 'shown').map((side) =>
    between(pose.wrist[side], pose.knuckles[side], 1.1),
  );
  return forBothSides((side) => {
    const { joints, hand } = arms[side];
    const bones = [...joints, atIndex(joints, HAND.to)];
    const otherForearm = arms[OTHER_SIDE[side]].joints.slice(1);
    const crossingReach = radiusAt(arms[OTHER_SIDE[side]], 1.5);
    const places: (Run & { position: number })[] = [];
    for (const { y, from, to } of pixelsOf(body, ARM_REGION[side]).runs()) {
      for (let x = from; x < to; x += STRETCH) {
        const p = point(x + 1, y);
        // Where arms cross, the reading cannot tell whose skin is whose.
        const crossing = nearestOn(otherForearm, p);
        const own = nearestOn(bones, p);
        const index = Math.max(
          own.distance < FURTHEST * span ? own.index : 0,
          crossing.distance < crossingReach ? 1 + crossing.index : 0,
        );
        const isHand = palms.some((palm) => distance(palm, p) < HAND.radius * span);
        const position = isHand ? HAND.to : hand === 'shown' ? index : Math.min(index, WRIST);
        places.push({ y, from: x, to: Math.min(to, x + STRETCH), position });
      }
    }
    return places;
  });
});

/** The arms' real skin, sorted by where it lies from each cuff. */
export function sortArmSkin({ body, figure }: Fitting, sleeveEnd: Pair<number>) {
  const places = placesOf(body, figure);
  const past = (offset: number, isBehindCounted = false) => {
    const skin = new PixelSet(body.photo);
    for (const side of SIDES) {
      const cuff = sleeveEnd[side] > 0 ? Math.min(sleeveEnd[side] + offset, HAND.from) : -1;
      const start = figure.arms[side].peepsOut && !isBehindCounted ? Math.max(cuff, WRIST) : cuff;
      for (const { y, from, to, position } of places[side])
        if (position > start) skin.addRun(y, from, to);
    }
    return skin;
  };

  return {
    /** Whatever of this a sleeve misses must go. */
    inSleeves: pixelsOf(body, Region.LeftArm, Region.RightArm).minus(past(-PAST_CUFF, true)),
    overTrunk: past(-PAST_CUFF),
    overSleeves: past(PAST_CUFF),
  };
}

/** The inside of a worn cuff, which passes for skin and would stick out beside a painted arm. */
export function insideOfCuffs({ body, figure }: Fitting): PixelSet {
  const { span, wornSleeve, photo } = body;
  const [arms, near] = [new PixelSet(photo), new PixelSet(photo)];
  for (const side of SIDES) {
    const [arm, cuff] = [figure.arms[side], wornSleeve[side]];
    addLimb(arms, arm, 0, WRIST, () => 1);
    addLimb(arms, arm, WRIST, HAND.to, () => HAND.radius * span);
    if (cuff > PAST_CUFF)
      addLimb(near, arm, cuff - PAST_CUFF, cuff + PAST_CUFF, () => HAND.radius * span);
  }
  const worn = pixelsOf(body, Region.UpperCloth).grown(CUFF_DEPTH * span);
  return near
    .and(worn)
    .minus(arms)
    .and(pixelsOf(body, Region.LeftArm, Region.RightArm));
}

/** Bare legs where new trousers or a skirt should hide them. */
export function legSkinAbove({ body, figure }: Fitting, hem: number): PixelSet {
  const inside = new PixelSet(body.photo);
  for (const side of SIDES)
    addLimb(inside, figure.legs[side], 0, hem - 0.3, () => 0.08 * body.span);
  return inside.and(pixelsOf(body, Region.LegSkin));
}
