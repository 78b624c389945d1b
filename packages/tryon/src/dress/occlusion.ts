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
import type { Figure } from './figure/types.ts';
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

/** Takes out of `inFront` the bare arm that should be in a sleeve, so that no sliver of it shows. */
export function dropSleevedSkin(
  inFront: Mask,
  { regions }: Body,
  positions: Field,
  fit: Fit,
): void {
  for (const side of SIDES) {
    const [region, end] = [ARM_REGION[side], fit.sleeveEnd[side] - PAST_CUFF];
    for (let i = 0; i < inFront.data.length; i++) {
      if (inFront.data[i] && regions.data[i] === region && positions.data[i] < end)
        inFront.data[i] = 0;
    }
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
  const { isBehind, isFar, joints } = figure.arms[sideOfSleeve(sleeve)];
  if (!isBehind && !isFar) return;
  for (let y = sleeve.top, i = 0; y < sleeve.top + sleeve.height; y++) {
    for (let x = sleeve.left; x < sleeve.left + sleeve.width; x++, i++) {
      if (sleeve.alpha[i] === 0) continue;
      const at = indexIn(trunk, x, y);
      const isOnTrousers = body.regions.data[y * body.regions.width + x] === Region.LowerCloth;
      const hidden = isOnTrousers ? 1 : at < 0 ? 0 : trunk.alpha[at];
      if (hidden === 0) continue;
      const onForearm = smoothstep(0.75, 1, nearestOn(joints, point(x, y)).index);
      sleeve.alpha[i] *= 1 - hidden * mix(Number(isFar), Number(isBehind), onForearm);
    }
  }
}
