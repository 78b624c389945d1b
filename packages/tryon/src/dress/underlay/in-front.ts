import { Region } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { feather } from '../../raster/blur.ts';
import { boundsOf, paste } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import type { Mask } from '../../raster/types.ts';
import type { UnderlayRequest } from '../types.ts';
import { type LimbPlace, placeOnLimb } from './bare-limb.ts';
import { eachInBox, type SkinPatch } from './patch.ts';
import { Fate } from './sort-worn.ts';

/** An armhole crosses the arm on a slant, from the top of the shoulder down to the armpit. */
export const isBelowArmhole = ({
  position,
  across,
}: Pick<LimbPlace, 'position' | 'across'>): boolean =>
  position > 0.12 - 0.4 * Math.max(across, -1.1);

/** Arms and hands, bare, painted or in their old sleeves; and the worn top over trousers or a skirt. */
export function inFrontOf(
  { body, figure, cut, cover }: UnderlayRequest,
  fates: Mask,
  painted?: SkinPatch,
): Mask {
  const { regions } = body;
  const front = newMask(regions);
  const box = boundsOf(cover, 0.1 * body.span);
  if (!box) return front;
  const isTopOver = cut.kind === 'trousers' || cut.kind === 'skirt';
  const things = newMask(box);
  const paintedArms = painted ? paste(newMask(regions), painted.front, painted.box) : front;
  eachInBox(box, regions, (i, inPhoto, x, y) => {
    const region = regions.data[inPhoto];
    if (region === Region.UpperCloth) {
      if (
        isTopOver ||
        fates.data[inPhoto] === Fate.Sleeve ||
        (fates.data[inPhoto] === Fate.Goes && paintedArms.data[inPhoto])
      )
        things.data[i] = 255;
    } else if (
      (region === Region.LeftArm || region === Region.RightArm) &&
      fates.data[inPhoto] === Fate.Stays
    ) {
      const arm = figure.arms[region === Region.LeftArm ? 'left' : 'right'];
      if (isBelowArmhole(placeOnLimb(arm, point(x, y)))) things.data[i] = 255;
    }
  });
  // The outermost pixels still have the colour of the old cloth behind them.
  const soft = feather(things, 1.5);
  soft.data.forEach((value, i) => (soft.data[i] = value && 255 * smoothstep(110, 240, value)));
  return paste(front, soft, box);
}
