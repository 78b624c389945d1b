import { ARM_REGION, Region, type Body } from '../body/types.ts';
import { Panel } from '../garment/types.ts';
import {
  forBothSides,
  OTHER_SIDE,
  point,
  SIDES,
  subtract,
  unit,
  type Point,
  type Side,
} from '../geometry/point.ts';
import { atIndex, nearestOn } from '../geometry/polyline.ts';
import { feather } from '../raster/blur.ts';
import { boundsOf, crop, paste, type Box } from '../raster/box.ts';
import { maskOfLabels, maskWhere, newField } from '../raster/create.ts';
import { pointOf } from '../raster/resample.ts';
import type { Field, Mask } from '../raster/types.ts';
import type { Layer } from './cloth/draw-piece.ts';
import { behindTrunk, isSkinBehind } from './figure/behind.ts';
import { locate } from './figure/limb.ts';
import { stepFrom } from './figure/probe.ts';
import type { Arm, Figure } from './figure/types.ts';
import type { Fit } from './types.ts';

/** In pixels: how soft the edge of anything in front of the cloth is. */
export const EDGE_SOFTNESS = 0.9;
/** Skin this far along the arm beyond its cuff is never covered by its own sleeve. */
const PAST_CUFF = 0.12;
/** The other arm's skin is in front of a sleeve from this position on. */
const FOREARM = 0.9;
/** A hand reaches this far along the arm. */
const FINGERTIPS = 2.7;
/** In spans from the wrist: a hand is everything within `radius` of this stretch. */
const HAND = { from: 0.12, to: 0.4, radius: 0.135 };
/** Skin beyond this that is not a hand on show is the other arm's, and goes under a long sleeve. */
const PAST_WRIST = 1.85;
/** Further along than any arm reaches: the position of a hand that rests on the other arm. */
const ON_HAND = 4;

export const sideOfSleeve = ({ piece }: Layer): Side =>
  piece.panel === Panel.LeftLimb ? 'left' : 'right';

/** Hair and face, which are in front of all cloth. */
export function headMask({ regions, hair }: Body): Mask {
  const head = maskOfLabels(regions, Region.Face);
  const face = boundsOf(head, 3);
  if (face) paste(head, feather(crop(head, face), EDGE_SOFTNESS), face);
  const [heads, strands] = [head.data, hair.data];
  for (let i = 0; i < heads.length; i++) heads[i] = Math.min(255, heads[i] + strands[i]);
  return head;
}

/** Tells whether a point lies on a hand that shows, which may rest on the other arm. */
function handTest({ pose, span }: Body, { showsHand, isTucked }: Arm, side: Side) {
  const wrist = pose.wrist[side];
  const along = unit(subtract(pose.knuckles[side], wrist));
  const palm = [HAND.from, HAND.to].map((spans) => stepFrom(wrist, along, spans * span));
  return (p: Point) => showsHand && !isTucked && nearestOn(palm, p).distance < HAND.radius * span;
}

/** For each pixel of bare arm, its position along that arm; hands lie between 2 and 3. */
export function skinPositions(body: Body, { arms }: Figure): Field {
  const { regions } = body;
  const positions = newField(regions);
  const isHand = forBothSides((side) => handTest(body, arms[side], side));
  for (const side of SIDES) {
    const bones = [...arms[side].joints, atIndex(arms[side].joints, FINGERTIPS)];
    const other = OTHER_SIDE[side];
    const region = ARM_REGION[side];
    for (let i = regions.data.indexOf(region); i >= 0; i = regions.data.indexOf(region, i + 1)) {
      const p = pointOf(regions, i);
      const { index } = nearestOn(bones, p);
      const isOnOtherArm = index > PAST_WRIST && locate(arms[other], p).radii < 1.2;
      const isStray = isOnOtherArm || (index > PAST_WRIST && arms[side].isTucked);
      const isResting = isHand[other](p) || (isOnOtherArm && isHand[side](p));
      positions.data[i] = isResting ? ON_HAND : isStray ? PAST_WRIST : index;
    }
  }
  return positions;
}

/** From 0 to 1: how much of a painted or still sleeved arm shows in front of the trunk at a point. */
function guessedArmShown({ arms }: Figure, { sleeveEnd }: Fit, p: Point): number {
  const left = nearestOn(arms.left.joints, p);
  const right = nearestOn(arms.right.joints, p);
  const side = left.distance < right.distance ? 'left' : 'right';
  const { index } = side === 'left' ? left : right;
  return index < sleeveEnd[side] - PAST_CUFF ? 0 : 1 - behindTrunk(arms[side], index);
}

/**
 * Takes out of `inFront`, over the trunk, any arm that should be inside a new sleeve, and any hand
 * or guessed arm that is behind the trunk. A hand on the other arm is put in.
 */
export function dropHiddenArms(
  { data: inFront }: Mask,
  trunk: Box,
  { regions }: Body,
  figure: Figure,
  { data: positions }: Field,
  fit: Fit,
): void {
  for (let y = trunk.top; y < trunk.top + trunk.height; y++) {
    for (let x = trunk.left, i = y * regions.width + x; x < trunk.left + trunk.width; x++, i++) {
      const position = positions[i];
      if (position === ON_HAND) inFront[i] = 255;
      else if (inFront[i] === 0) continue;
      else if (position === 0) inFront[i] *= guessedArmShown(figure, fit, point(x, y));
      else {
        const side = regions.data[i] === ARM_REGION.left ? 'left' : 'right';
        const isHidden = isSkinBehind(figure.arms[side], position);
        if (isHidden || position < fit.sleeveEnd[side] - PAST_CUFF) inFront[i] = 0;
      }
    }
  }
}

/** Takes out of a sleeve the hands and bare forearms that pass in front of it. */
export function keepSkinInFront(sleeve: Layer, body: Body, positions: Field, fit: Fit): void {
  const own = sideOfSleeve(sleeve);
  const ownFrom = fit.sleeveEnd[own] + PAST_CUFF;
  const otherFrom = Math.max(fit.sleeveEnd[OTHER_SIDE[own]], FOREARM);
  const [regions, along] = [crop(body.regions, sleeve).data, crop(positions, sleeve).data];
  const { alpha } = sleeve;
  const skin = maskWhere(
    sleeve,
    (i) => alpha[i] > 0 && along[i] > (regions[i] === ARM_REGION[own] ? ownFrom : otherFrom),
  );
  const box = boundsOf(skin, 3);
  if (!box) return;
  const cover = paste(skin, feather(crop(skin, box), EDGE_SOFTNESS), box).data;
  for (let i = 0; i < alpha.length; i++) if (cover[i]) alpha[i] *= 1 - cover[i] / 255;
}
