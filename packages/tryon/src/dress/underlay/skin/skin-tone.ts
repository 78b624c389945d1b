import type { Body } from '../../../body/types.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { hueGap } from '../pixels.ts';

/** Cloth could pass for skin within this share of the way from its `hue` to grey, and of its `red`. */
const SKIN_LIKE = { hue: 0.6, red: 0.3 };

export const couldBeSkin = (colour: Rgb, { skinTone }: Body): boolean =>
  hueGap(colour, skinTone) < SKIN_LIKE.hue * hueGap([128, 128, 128], skinTone) &&
  Math.abs(colour[0] / skinTone[0] - 1) < SKIN_LIKE.red;
