import type { GarmentCut } from '@ar-clothing/contract';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { meanNear } from '../../raster/coarse.ts';
import { fillHoles, keepComponents, overlaps } from '../../raster/components.ts';
import { area, fieldOf, invert, maskWhere } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { close, dilate, erode, open } from '../../raster/morphology.ts';
import { subset, union, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';
import { withoutDropShadow } from './drop-shadow.ts';
import { findGaps, withoutShadedCrooks } from './gaps.ts';
import { mayHaveStraps, withFaintStraps } from './faint-straps.ts';
import { contrastWithGround, type GroundContrast } from './ground.ts';
import { withPaleTrim } from './pale-trim.ts';

/** The segmenter's outline is good to about this many pixels. */
const RIM = 7;
/** The radius of the bites that it takes out of pale cloth. */
const BITE = 24;
/** A tinted patch of fewer pixels than this comes from compression. */
const SMALLEST_BITE = 160;
/** Pixels within this colour distance of the ground, grain aside, may be ground. */
const SAME_COLOUR = 2.5;
/** No shadow takes the ground further than this, or tints it by more than the second. */
const DEEPEST_SHADOW = 32;
const SHADOW_TINT = 9;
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

function settleRim(whole: Mask, gaps: Mask, { apart, grain }: GroundContrast): Mask {
  const shape = without(whole, gaps);
  const outside = distanceTo(shape).data;
  const inside = distanceTo(invert(shape)).data;
  const core = erode(shape, 3);
  const nearCore = dilate(core, 4).data;
  const noiseAt = (i: number) => SAME_COLOUR + 3 * grain[i];
  const contrast = meanNear({ ...shape, data: apart }, core, 6);
  const pale = meanNear(
    fieldOf(shape, (i) => Number(apart[i] < 2 * noiseAt(i))),
    erode(shape, RIM),
    14,
  );
  const vote = fieldOf(shape, (i) => {
    const byShape = clamp((inside[i] - outside[i]) / RIM, -1, 1);
    if (Math.abs(byShape) === 1) return byShape;
    const isStrap = byShape > 0 && !nearCore[i] && apart[i] > DEEPEST_SHADOW;
    if (isStrap) return 1;
    const noise = noiseAt(i);
    const trust = smoothstep(noise, 3 * noise, contrast[i]) * smoothstep(0.25, 0.08, pale[i]);
    const halfway = Math.min(contrast[i] / 2, DEEPEST_SHADOW + noise);
    // Pale parts of a print are cloth as long as the segmenter agrees.
    const threshold = inside[i] > 3 ? Math.min(halfway, 2 * noise) : halfway;
    return byShape + 2 * trust * clamp(apart[i] / (threshold + 0.01) - 1, -1, 1);
  });
  const smooth = blur(vote, 0.9).data;
  // In pale cloth colour decides little, so the segmenter's ragged edge is mended and rounded off.
  const opened = dilate(gaps, RIM).data;
  const mended = close(shape, BITE).data;
  const isBitten = (i: number) =>
    mended[i] > 0 && pale[i] > 0.25 && apart[i] > noiseAt(i) / 2 && !opened[i];
  const rounded = blur(
    fieldOf(shape, (i) => (!shape.data[i] && isBitten(i) ? 0.6 : vote.data[i])),
    3,
  ).data;
  return maskWhere(shape, (i) => {
    const doubt = apart[i] > DEEPEST_SHADOW ? 0 : smoothstep(0.08, 0.25, pale[i]);
    return mix(smooth[i], rounded[i], doubt) > 0;
  });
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
