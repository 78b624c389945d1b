import { SIDES } from '../../geometry/point.ts';
import { boxAround, crop, eachInBox } from '../../raster/box.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { close } from '../../raster/morphology.ts';
import type { Mask } from '../../raster/types.ts';
import { ARM_REGION, Region, type Pose } from '../types.ts';

/** In spans: how far from the wrist a band is looked for, and half the width of the widest. */
const BAND = { reach: 0.2, halfWidth: 0.025 };

/** Gives an arm the thin band of "cloth" that has its skin on both sides at the wrist. In place. */
export function keepBracelets(regions: Mask, { wrist }: Pose, span: number): void {
  for (const side of SIDES) {
    const box = boxAround([wrist[side]], BAND.reach * span, regions);
    const arm = close(maskOfLabels(crop(regions, box), ARM_REGION[side]), BAND.halfWidth * span);
    eachInBox(box, regions, (i, inPhoto) => {
      const region = regions.data[inPhoto];
      const isCloth = region === Region.UpperCloth || region === Region.LowerCloth;
      if (isCloth && arm.data[i]) regions.data[inPhoto] = ARM_REGION[side];
    });
  }
}
