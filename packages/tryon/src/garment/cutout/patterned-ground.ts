import type { GarmentCut } from '@ar-clothing/contract';
import { clamp } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { fillHoles, keepComponents } from '../../raster/components.ts';
import { area, fieldOf, invert } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { dilate, erode, open } from '../../raster/morphology.ts';
import { above, intersection, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';
import { mayHaveStraps, withFaintStraps } from './faint-straps.ts';

/** The segmenter's outline is good to about this many pixels. */
const RIM = 6;
/** The ground is sampled this far out, which takes in the garment's shadow. */
const SAMPLED = 60;
/** Colour is no guide when more than this share of the garment looks like ground. */
const MOST_LIKE_GROUND = 0.3;
/** A colour that makes up less of the ground than this belongs to something lying on it. */
const RARE = 0.008;

/**
 * A floor or a bed has no one colour, so pixels go to the palette that suits them better: that of
 * the ground nearby, or that of the garment.
 */
export function refineOnPatternedGround(picture: Picture, rough: Mask, cut: GarmentCut): Mask {
  const solid = fillHoles(rough);
  const ground = paletteOf(picture, without(dilate(solid, SAMPLED), dilate(solid, 3)));
  const oddsAgainst = (sampled: Mask) => {
    const cloth = paletteOf(picture, sampled);
    return fieldOf(rough, (i) => (cloth(i) - ground(i)) / (cloth(i) + ground(i) + 0.002));
  };
  // Gaps that the segmenter paved over spoil the garment's palette, so it is taken twice.
  const core = erode(solid, RIM);
  const odds = oddsAgainst(intersection(core, above(blur(oddsAgainst(core), 4), 0)));
  const fine = blur(odds, 1).data;

  const likeGround = open(invert(intersection(solid, above(blur(odds, 3), -0.4))), 3);
  // Patches that do not join the ground outside are prints of its colour.
  const gaps = keepComponents(likeGround, (part) => part.touchesFrame);
  const shape = without(solid, gaps);
  if (area(shape) < (1 - MOST_LIKE_GROUND) * area(solid)) return solid;

  const depth = distanceTo(invert(shape)).data;
  const near = dilate(shape, 2).data;
  const vote = fieldOf(rough, (i) =>
    near[i] ? clamp(depth[i] / RIM, 0, 1.5) - 0.3 + fine[i] : -1,
  );

  const clean = open(above(blur(vote, 1.5), 0), 2.5);
  return mayHaveStraps(cut) ? withFaintStraps(clean, (i) => ground(i) < RARE) : clean;
}
