import type { GarmentCut } from '@ar-clothing/contract';
import { fillHoles, keepComponents, overlaps } from '../../raster/components.ts';
import { area, invert } from '../../raster/create.ts';
import { close, dilate, erode, open } from '../../raster/morphology.ts';
import { subset, union, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';
import { withoutDropShadow } from './drop-shadow.ts';
import { findGaps, withoutShadedCrooks } from './gaps.ts';
import { mayHaveStraps, withFaintStraps } from './faint-straps.ts';
import { contrastWithGround, DEEPEST_SHADOW, type GroundContrast, SHADOW_TINT } from './ground.ts';
import { withPaleTrim } from './pale-trim.ts';
import { BITE, RIM, settleRim } from './rim.ts';

/** A tinted patch of fewer pixels than this comes from compression. */
const SMALLEST_BITE = 160;

/** Cream on white has this much tint. It counts as cloth if this share of the garment is like it. */
const PALE_TINT = 1.2;
const COMMON = 0.08;
/** A colour that makes up less of the garment than this is not its own. */
const RARE = 0.002;
/** A strap a pixel or two wide is mostly ground, and differs from it by as little as this. */
const FAINT = 12;

/**
 * The segmenter knows what is garment, but only coarsely. Where cloth and ground differ, colour
 * brings back thin straps, opens the gaps beside sleeves and between legs, and settles the rim.
 */
export function refineOnPlainGround(picture: Picture, rough: Mask, cut: GarmentCut): Mask {
  const solid = fillHoles(rough);
  const contrast = contrastWithGround(picture, invert(dilate(solid, RIM)));
  const whole = withMissedCloth(solid, contrast);
  const shape = settleRim(whole, findGaps(whole, contrast, cut), contrast);
  const mended = withoutShadedCrooks(withPaleBites(picture, shape, contrast), contrast, cut);
  const clean = withPaleTrim(
    picture,
    withoutFringe(picture, withoutDropShadow(mended, contrast), contrast),
  );
  const { apart, grain } = contrast;
  return mayHaveStraps(cut)
    ? withFaintStraps(clean, (i) => apart[i] > FAINT + 6 * grain[i])
    : clean;
}

function withMissedCloth(shape: Mask, { apart, tint, grain }: GroundContrast): Mask {
  const near = dilate(shape, 2);
  const vivid = subset(
    invert(shape),
    (i) => apart[i] > DEEPEST_SHADOW + 6 * grain[i] || tint[i] > SHADOW_TINT + 6 * grain[i],
  );
  const largest = 0.08 * area(shape);
  return union(
    shape,
    keepComponents(vivid, (part) => part.area < largest && overlaps(part, near)),
  );
}

/** The pale ground of a bold print has a tint, which neither the photo's ground nor a shadow has. */
function withPaleBites(picture: Picture, shape: Mask, { tint, grain }: GroundContrast): Mask {
  const shareOf = paletteOf(picture, shape);
  const isCloth = (i: number) => tint[i] > PALE_TINT + 3 * grain[i] && shareOf(i) > COMMON;
  const bites = keepComponents(
    open(subset(without(close(shape, 2 * BITE), shape), isCloth), 2),
    (bite) => bite.area > SMALLEST_BITE,
  );
  const patched = union(shape, dilate(bites, 1.5));
  const [before, after] = [shape, patched].map((mask) => fillHoles(mask, 2 * BITE * BITE));
  return union(patched, without(after, before));
}

/** Takes off the last of the rim that could be shaded ground, and is like nothing further in. */
function withoutFringe(picture: Picture, shape: Mask, { apart, tint }: GroundContrast): Mask {
  const core = erode(shape, RIM);
  const shareOf = paletteOf(picture, core);
  const isFringe = (i: number) =>
    apart[i] < DEEPEST_SHADOW && tint[i] < SHADOW_TINT && shareOf(i) < RARE;
  return without(shape, subset(without(shape, core), isFringe));
}
