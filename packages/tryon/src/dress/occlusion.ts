import { ARM_REGION, Region, type Body } from '../body/types.ts';
import { Panel } from '../garment/types.ts';
import { point, SIDES, type Side } from '../geometry/point.ts';
import { atIndex, nearestOn } from '../geometry/polyline.ts';
import { mix, smoothstep } from '../geometry/scalar.ts';
import { feather } from '../raster/blur.ts';
import { boundsOf, crop, paste } from '../raster/box.ts';
import { maskOfLabels, maskWhere, newField } from '../raster/create.ts';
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
  const head = maskOfLabels(regions, Region.Face);
  const face = boundsOf(head, 3);
  if (face) paste(head, feather(crop(head, face), EDGE_SOFTNESS), face);
  const [heads, strands] = [head.data, hair.data];
  for (let i = 0; i < heads.length; i++) heads[i] = Math.min(255, heads[i] + strands[i]);
  return head;
}

/** For each pixel of bare arm, its position along that arm; hands lie between 2 and 3. */
export function skinPositions({ regions }: Body, { arms }: Figure): Field {
  const { width, data } = regions;
  const positions = newField(regions);
  for (const side of SIDES) {
    const bones = [...arms[side].joints, atIndex(arms[side].joints, FINGERTIPS)];
    const region = ARM_REGION[side];
    for (let i = data.indexOf(region); i >= 0; i = data.indexOf(region, i + 1)) {
      positions.data[i] = nearestOn(bones, point(i % width, Math.floor(i / width))).index;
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
  { data: inFront }: Mask,
  body: Body,
  figure: Figure,
  { data: positions }: Field,
  fit: Fit,
): void {
  const { width, data } = body.regions;
  for (let i = 0; i < data.length; i++) {
    if (inFront[i] === 0) continue;
    if (positions[i] > 0) {
      const side = data[i] === ARM_REGION.left ? 'left' : 'right';
      if (positions[i] < fit.sleeveEnd[side] - PAST_CUFF) inFront[i] = 0;
      continue;
    }
    const p = point(i % width, Math.floor(i / width));
    const left = nearestOn(figure.arms.left.joints, p);
    const right = nearestOn(figure.arms.right.joints, p);
    const side = left.distance < right.distance ? 'left' : 'right';
    const { index } = side === 'left' ? left : right;
    const isSleeved = index < fit.sleeveEnd[side] - PAST_CUFF;
    inFront[i] *= isSleeved ? 0 : 1 - behindTrunk(figure.arms[side], index);
  }
}

/** Takes out of a sleeve the hands and bare forearms that pass in front of it. */
export function keepSkinInFront(sleeve: Layer, body: Body, positions: Field, fit: Fit): void {
  const own = sideOfSleeve(sleeve);
  const other = own === 'left' ? 'right' : 'left';
  const ownFrom = fit.sleeveEnd[own] + PAST_CUFF;
  const otherFrom = Math.max(fit.sleeveEnd[other], FOREARM);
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

/** Takes out of a sleeve the part of the arm that is behind the trunk or the worn trousers. */
export function hideBehindTrunk(sleeve: Layer, trunk: Layer, body: Body, figure: Figure): void {
  const arm = figure.arms[sideOfSleeve(sleeve)];
  if (!arm.isBehind && !arm.isFar) return;
  for (let y = sleeve.top, i = 0; y < sleeve.top + sleeve.height; y++) {
    for (let x = sleeve.left; x < sleeve.left + sleeve.width; x++, i++) {
      if (sleeve.alpha[i] === 0) continue;
      const at = indexIn(trunk, x, y);
      const isOnTrousers = body.regions.data[y * body.regions.width + x] === Region.LowerCloth;
      // The power keeps sleeve under the trunk's soft edge, or the photo would show through there.
      const hidden = isOnTrousers ? 1 : at < 0 ? 0 : trunk.alpha[at] ** 4;
      if (hidden === 0) continue;
      sleeve.alpha[i] *= 1 - hidden * behindTrunk(arm, nearestOn(arm.joints, point(x, y)).index);
    }
  }
}
