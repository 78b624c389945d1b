import { ARM_REGION, Region } from '../../body/types.ts';
import { point, SIDES } from '../../geometry/point.ts';
import { feather } from '../../raster/blur.ts';
import { maskWhere } from '../../raster/create.ts';
import { locate } from '../figure/limb.ts';
import type { Underlay, UnderlayRequest } from '../types.ts';

/** Nearer the shoulder than this, an arm's skin lies beneath straps and armholes. */
const ARMPIT = 0.35;

/** Keeps all worn cloth as a layer underneath. */
export function makeUnderlay({ body, figure }: UnderlayRequest): Underlay {
  const { regions } = body;
  const arms = maskWhere(regions, (i) => {
    if (regions.data[i] !== Region.LeftArm && regions.data[i] !== Region.RightArm) return false;
    const p = point(i % regions.width, Math.floor(i / regions.width));
    return SIDES.some(
      (side) =>
        regions.data[i] === ARM_REGION[side] && locate(figure.arms[side], p).position > ARMPIT,
    );
  });
  return { picture: body.photo, inFront: feather(arms, 1) };
}
