import { ARM_REGION, Region, type Body } from '../body/types.ts';
import { point, SIDES, type Side } from '../geometry/point.ts';
import { mix, smoothstep } from '../geometry/scalar.ts';
import { Panel } from '../garment/types.ts';
import { feather } from '../raster/blur.ts';
import { crop } from '../raster/box.ts';
import { maskOfLabels, maskWhere } from '../raster/create.ts';
import type { Mask } from '../raster/types.ts';
import { indexIn, type Layer } from './cloth/draw-piece.ts';
import { locate } from './figure/limb.ts';
import type { Figure } from './figure/types.ts';
import type { Fit } from './types.ts';

/** In pixels: how soft the edge of anything in front of the cloth is. */
const EDGE_SOFTNESS = 0.9;
/** Skin this far along the arm beyond its cuff is never covered by its own sleeve. */
const PAST_CUFF = 0.12;
/** The other arm's skin is in front of a sleeve from this position on. */
const FOREARM = 0.9;

export const sideOfSleeve = ({ piece }: Layer): Side =>
  piece.panel === Panel.LeftLimb ? 'left' : 'right';

/** Hair and face, which are in front of all cloth. */
export function headMask({ regions, hair }: Body): Mask {
  const head = feather(maskOfLabels(regions, Region.Face), EDGE_SOFTNESS);
  head.data.forEach((face, i) => (head.data[i] = Math.min(255, face + hair.data[i])));
  return head;
}

/** Takes out of a sleeve the hands and bare forearms that pass in front of it. */
export function keepSkinInFront(sleeve: Layer, body: Body, figure: Figure, fit: Fit): void {
  const own = sideOfSleeve(sleeve);
  const regions = crop(body.regions, sleeve);
  const skin = maskWhere(sleeve, (i) => {
    if (sleeve.alpha[i] === 0) return false;
    const side = SIDES.find((each) => ARM_REGION[each] === regions.data[i]);
    if (!side) return false;
    const p = point(sleeve.left + (i % sleeve.width), sleeve.top + Math.floor(i / sleeve.width));
    const { position } = locate(figure.arms[side], p);
    const cuff = Math.min(fit.sleeveEnd[side], 1.99);
    return position > (side === own ? cuff + PAST_CUFF : Math.max(cuff, FOREARM));
  });
  feather(skin, EDGE_SOFTNESS).data.forEach((cover, i) => (sleeve.alpha[i] *= 1 - cover / 255));
}

/** Takes out of a sleeve the part of the arm that is behind the trunk or the worn trousers. */
export function hideBehindTrunk(sleeve: Layer, trunk: Layer, body: Body, figure: Figure): void {
  const arm = figure.arms[sideOfSleeve(sleeve)];
  if (!arm.isBehind && !arm.isFar) return;
  const regions = crop(body.regions, sleeve);
  const skin = ARM_REGION[sideOfSleeve(sleeve)];
  sleeve.alpha.forEach((alpha, i) => {
    if (alpha === 0 || regions.data[i] === skin) return;
    const p = point(sleeve.left + (i % sleeve.width), sleeve.top + Math.floor(i / sleeve.width));
    const at = indexIn(trunk, p.x, p.y);
    const cloth = at < 0 ? 0 : trunk.alpha[at];
    const hidden = regions.data[i] === Region.LowerCloth ? 1 : cloth;
    if (hidden === 0) return;
    const onForearm = smoothstep(0.75, 1, locate(arm, p).position);
    sleeve.alpha[i] *= 1 - hidden * mix(Number(arm.isFar), Number(arm.isBehind), onForearm);
  });
}
