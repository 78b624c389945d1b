import { ARM_REGION, Region, type Body } from '../body/types.ts';
import { Panel } from '../garment/types.ts';
import { point, SIDES, type Side } from '../geometry/point.ts';
import { atIndex, nearestOn } from '../geometry/polyline.ts';
import { mix, smoothstep } from '../geometry/scalar.ts';
import { feather } from '../raster/blur.ts';
import { boundsOf, crop } from '../raster/box.ts';
import { maskOfLabels, newField, newMask } from '../raster/create.ts';
import type { Field, Mask } from '../raster/types.ts';
import { indexIn, type Layer } from './cloth/draw-piece.ts';
import type { Arm, Figure } from './figure/types.ts';
import type { Fit } from './types.ts';

/** In pixels: how soft the edge of anything in front of the cloth is. */
const EDGE_SOFTNESS = 0.9;
/** Skin this far along the arm beyond its cuff is never covered by its own sleeve. */
const PAST_CUFF = 0.12;
/** The other arm's skin is in front of a sleeve from this position on. */
const FOREARM = 0.9;
/** A hand reaches this far along the arm. */
const FINGERTIPS = 2.7;

const sideOfSleeve = ({ piece }: Layer): Side =>
  piece.panel === Panel.LeftLimb ? 'left' : 'right';

/** Hair and face, which are in front of all cloth. */
export function headMask({ regions, hair }: Body): Mask {
  const head = feather(maskOfLabels(regions, Region.Face), EDGE_SOFTNESS);
  for (let i = 0; i < head.data.length; i++)
    head.data[i] = Math.min(255, head.data[i] + hair.data[i]);
  return head;
}

/** For each pixel of bare arm, its position along that arm; hands lie between 2 and 3. */
export function skinPositions({ regions }: Body, { arms }: Figure): Field {
  const positions = newField(regions);
  for (const side of SIDES) {
    const bones = [...arms[side].joints, atIndex(arms[side].joints, FINGERTIPS)];
    for (let i = 0; i < regions.data.length; i++) {
      if (regions.data[i] !== ARM_REGION[side]) continue;
      positions.data[i] = nearestOn(
        bones,
        point(i % regions.width, Math.floor(i / regions.width)),
      ).index;
    }
  }
  return positions;
}

/** From 0 to 1: how far the arm is behind the trunk at a position along it. */
const behindTrunk = ({ isFar, isBehind }: Arm, position: number) =>
  mix(Number(isFar), Number(isBehind), smoothstep(0.75, 1, position));

/**
 * Takes out of `inFront` any arm that should be inside a new sleeve, so that no sliver of it shows,
 * and any guessed arm that is behind the trunk.
 */
export function dropHiddenArms(
  inFront: Mask,
  body: Body,
  figure: Figure,
  positions: Field,
  fit: Fit,
): void {
  const { width, data } = body.regions;
  for (let i = 0; i < data.length; i++) {
    if (inFront.data[i] === 0) continue;
    if (positions.data[i] > 0) {
      const side = data[i] === ARM_REGION.left ? 'left' : 'right';
      if (positions.data[i] < fit.sleeveEnd[side] - PAST_CUFF) inFront.data[i] = 0;
      continue;
    }
    const p = point(i % width, Math.floor(i / width));
    const left = nearestOn(figure.arms.left.joints, p);
    const right = nearestOn(figure.arms.right.joints, p);
    const side = left.distance < right.distance ? 'left' : 'right';
    const { index } = side === 'left' ? left : right;
    const isSleeved = index < fit.sleeveEnd[side] - PAST_CUFF;
    inFront.data[i] *= isSleeved ? 0 : 1 - behindTrunk(figure.arms[side], index);
  }
}

/** Takes out of a sleeve the hands and bare forearms that pass in front of it. */
export function keepSkinInFront(sleeve: Layer, body: Body, positions: Field, fit: Fit): void {
  const own = sideOfSleeve(sleeve);
  const other = own === 'left' ? 'right' : 'left';
  const ownFrom = fit.sleeveEnd[own] + PAST_CUFF;
  const otherFrom = Math.max(fit.sleeveEnd[other], FOREARM);
  const skin = newMask(sleeve);
  for (let y = 0, i = 0; y < sleeve.height; y++) {
    for (
      let x = 0, at = (sleeve.top + y) * positions.width + sleeve.left;
      x < sleeve.width;
      x++, i++, at++
    ) {
      if (sleeve.alpha[i] === 0 || positions.data[at] === 0) continue;
      const from = body.regions.data[at] === ARM_REGION[own] ? ownFrom : otherFrom;
      if (positions.data[at] > from) skin.data[i] = 255;
    }
  }
  const box = boundsOf(skin, 3);
  if (!box) return;
  feather(crop(skin, box), EDGE_SOFTNESS).data.forEach((cover, i) => {
    sleeve.alpha[
      (box.top + Math.floor(i / box.width)) * sleeve.width + box.left + (i % box.width)
    ] *= 1 - cover / 255;
  });
}

/** Takes out of a sleeve the part of the arm that is behind the trunk or the worn trousers. */
export function hideBehindTrunk(sleeve: Layer, trunk: Layer, body: Body, figure: Figure): void {
  const arm = figure.arms[sideOfSleeve(sleeve)];
  if (!arm.isBehind && !arm.isFar) return;
  for (let y = sleeve.top, i = 0; y < sleeve.top + sleeve.height; y++) {
    for (let x = sleeve.left; x < sleeve.left + sleeve.width; x++, i++) {
      if (sleeve.alpha[i] === 0) continue;
      const at = indexIn(trunk, x, y);
      const isOnTrousers = body.regions.data[y * body.regions.width + x] === Region.LowerCloth;
      const hidden = isOnTrousers ? 1 : at < 0 ? 0 : trunk.alpha[at];
      if (hidden === 0) continue;
      sleeve.alpha[i] *= 1 - hidden * behindTrunk(arm, nearestOn(arm.joints, point(x, y)).index);
    }
  }
}
