import { Region, type Body } from '../body/types.ts';
import { OTHER_SIDE, point, type Side } from '../geometry/point.ts';
import { nearestOn } from '../geometry/polyline.ts';
import { smoothstep } from '../geometry/scalar.ts';
import { blur, feather } from '../raster/blur.ts';
import { crop, eachInBox } from '../raster/box.ts';
import { maskOfLabels } from '../raster/create.ts';
import type { Mask } from '../raster/types.ts';
import { coverOf } from './cloth/cover.ts';
import { indexIn, type Layer } from './cloth/draw-piece.ts';
import { behindTrunk } from './figure/behind.ts';
import { usualArmRadius } from './figure/build.ts';
import { bendOf } from './figure/limb.ts';
import { SIGN } from './figure/probe.ts';
import { SIDE_ON } from './figure/turn.ts';
import type { Arm, Figure } from './figure/types.ts';
import { EDGE_SOFTNESS, sideOfSleeve } from './occlusion.ts';
import type { Fit } from './types.ts';

/** A sleeve darkens by `depth` where it goes into a pocket or under an arm, over about `softness` spans. */
const ENTRY_SHADE = { depth: 0.55, softness: 0.05 };
/** A sleeve behind the trunk lies in its shade, as a `hollow` this deep, for about `reach` spans. */
const TRUNK_SHADE = { depth: 1.2, reach: 0.04 };
/** Skin in their shade passes for trousers, so these hide a sleeve only well inside their outline, blurred by `softness` spans. */
const TROUSERS = { softness: 0.035, from: 185, to: 200 };
/** A far sleeve is sewn on over the shoulder, and passes behind the chest between these positions. */
const FAR_SEAM = { from: -0.3, to: 0.2 };
/** In radians: a forearm that is bent further than this comes back over its upper arm. */
const DOUBLED_BACK = 2;
/** Every forearm is at least this share as thick as an average one. */
const FOREARM_CORE = 0.85;

const positionOn = ({ joints }: Arm, x: number, y: number) => nearestOn(joints, point(x, y)).index;

/** The power keeps cloth under another layer's soft edge, or the photo would show through there. */
function hiddenBy(layer: Layer, x: number, y: number): number {
  const at = indexIn(layer, x, y);
  return at < 0 ? 0 : layer.alpha[at] ** 4;
}

/** For each row of the trunk, its outermost solid column on one side. */
function edgesOf({ left, width, height, alpha }: Layer, side: Side): number[] {
  const isSolid = (value: number) => value > 0.99;
  return Array.from({ length: height }, (_, y) => {
    const row = alpha.subarray(y * width, (y + 1) * width);
    const x = side === 'left' ? row.findIndex(isSolid) : row.findLastIndex(isSolid);
    return x < 0 ? NaN : left + x;
  });
}

/** Takes out of a sleeve the part of the arm that is behind the trunk or the worn trousers. */
function hideBehindTrunk(sleeve: Layer, trunk: Layer, body: Body, figure: Figure): void {
  const { regions, span } = body;
  const side = sideOfSleeve(sleeve);
  const arm = figure.arms[side];
  // Seen from the side, the far arm also lies behind the neckline, where there is no cloth.
  const edges = Math.abs(figure.turn) > SIDE_ON ? edgesOf(trunk, side) : [];
  const lower = maskOfLabels(crop(regions, sleeve), Region.LowerCloth);
  const trousers = blur(lower, TROUSERS.softness * span).data;
  const nearTrunk = blur(coverOf([trunk], sleeve), TRUNK_SHADE.reach * span).data;
  eachInBox(sleeve, regions, (i, _, x, y) => {
    if (sleeve.alpha[i] === 0) return;
    const isWithin = SIGN[side] * (edges[y - trunk.top] - x) > 0;
    const byTrousers = smoothstep(TROUSERS.from, TROUSERS.to, trousers[i]);
    const hidden = isWithin ? 1 : Math.max(byTrousers, hiddenBy(trunk, x, y));
    if (hidden === 0 && nearTrunk[i] === 0) return;
    const position = positionOn(arm, x, y);
    const behind = behindTrunk(arm, position);
    sleeve.alpha[i] *= 1 - hidden * behind;
    const belowSeam = smoothstep(FAR_SEAM.from, FAR_SEAM.to, position);
    sleeve.hollow[i] += TRUNK_SHADE.depth * behind * belowSeam * Math.min(1, nearTrunk[i] / 128);
  });
}

/** Takes out of a sleeve what goes under `cover`, and shades the cloth that leads up to it. */
function passUnder(
  sleeve: Layer,
  cover: Mask,
  span: number,
  shareAt: (x: number, y: number) => number,
): void {
  const nearness = blur(cover, ENTRY_SHADE.softness * span).data;
  eachInBox(sleeve, cover, (i, _, x, y) => {
    if (sleeve.alpha[i] === 0 || nearness[i] === 0) return;
    const share = shareAt(x, y);
    sleeve.alpha[i] *= 1 - (share * cover.data[i]) / 255;
    const light = 1 - ENTRY_SHADE.depth * share * Math.min(1, nearness[i] / 128);
    for (let k = 3 * i; k < 3 * i + 3; k++) sleeve.colour[k] *= light;
  });
}

/** Ends a sleeve at the edge of the trouser pocket that the worn one ends in. */
function endInPocket(sleeve: Layer, arm: Arm, { regions, span }: Body): void {
  const trousers = feather(maskOfLabels(crop(regions, sleeve), Region.LowerCloth), EDGE_SOFTNESS);
  passUnder(sleeve, trousers, span, (x, y) => smoothstep(1.8, 1.9, positionOn(arm, x, y)));
}

/** Passes the end of a folded arm's sleeve beneath the other sleeve's upper arm and elbow. */
function tuckUnder(sleeve: Layer, arm: Arm, other: Layer, otherArm: Arm, { span }: Body): void {
  const upperArm = coverOf([other], sleeve);
  eachInBox(sleeve, upperArm, (i, _, x, y) => {
    if (upperArm.data[i])
      upperArm.data[i] =
        255 * hiddenBy(other, x, y) * smoothstep(1.3, 1.15, positionOn(otherArm, x, y));
  });
  passUnder(sleeve, upperArm, span, (x, y) => smoothstep(1.45, 1.6, positionOn(arm, x, y)));
}

/** Takes out of a short sleeve its own raised forearm, which the worn sleeve hides in the photo. */
function clearForearm(sleeve: Layer, { joints }: Arm, { regions, span }: Body): void {
  const forearm = joints.slice(1);
  eachInBox(sleeve, regions, (i, _, x, y) => {
    if (sleeve.alpha[i] === 0) return;
    const { index, distance } = nearestOn(forearm, point(x, y));
    sleeve.alpha[i] *= smoothstep(
      -1,
      1,
      distance - span * usualArmRadius(1 + index) * FOREARM_CORE,
    );
  });
}

/** Takes out of each sleeve, given from back to front, whatever the pose hides of it. */
export function trimSleeves(
  sleeves: Layer[],
  trunk: Layer,
  body: Body,
  figure: Figure,
  fit: Fit,
): void {
  const { arms } = figure;
  sleeves.forEach((sleeve, order) => {
    const side = sideOfSleeve(sleeve);
    const arm = arms[side];
    if (arm.isBehind || arm.isFar || arm.peepsOut) hideBehindTrunk(sleeve, trunk, body, figure);
    const isDoubled = bendOf(arm).angle > DOUBLED_BACK && !arm.isBehind && !arm.isFar;
    if (isDoubled && fit.sleeveEnd[side] < 1 && body.wornSleeve[side] > 1)
      clearForearm(sleeve, arm, body);
    if (arm.endsInPocket) endInPocket(sleeve, arm, body);
    if (arm.isTucked && order > 0) tuckUnder(sleeve, arm, sleeves[0], arms[OTHER_SIDE[side]], body);
  });
}
