import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { boundsOf, crop, paste } from '../../raster/box.ts';
import { meanNear } from '../../raster/coarse.ts';
import { area, fieldOf, invert, newMask } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { close, dilate, erode } from '../../raster/morphology.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, subset, union, without } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { DEEPEST_SHADOW, type GroundContrast } from './ground.ts';

/** The segmenter's outline is good to about this many pixels. */
export const RIM = 7;
/** The radius of the bites that it takes out of pale cloth. */
export const BITE = 24;
/** Pixels within this colour distance of the ground, grain aside, may be ground. */
const SAME_COLOUR = 2.5;
/** Colour decides nothing once the second share of the cloth nearby could be ground. */
const PALE = { few: 0.08, many: 0.25 };
/** In pixels: how far in the cloth's colour is pure, and how far round it and its paleness are averaged. */
const PURE = 3;
const REACH = { contrast: 6, paleness: 14 };
/** In pixels: the blur of a sure outline, and of a doubtful one. */
const SMOOTHING = { sure: 0.9, doubtful: 3 };

/** Lets shape and colour vote on each pixel near the outline of `whole` without its gaps. */
export function settleRim(whole: Mask, gaps: Mask, contrast: GroundContrast): Mask {
  const box = boundsOf(whole, BITE + RIM);
  if (!box) return whole;
  const [apart, grain] = [contrast.apart, contrast.grain].map((data) =>
    crop({ ...whole, data }, box),
  );
  return paste(
    newMask(whole),
    settle(crop(without(whole, gaps), box), crop(gaps, box), apart, grain),
    box,
  );
}

function settle(shape: Mask, gaps: Mask, apartField: Field, { data: grain }: Field): Mask {
  const apart = apartField.data;
  const outside = distanceTo(shape).data;
  const inside = distanceTo(invert(shape)).data;
  const core = erode(shape, PURE);
  const nearCore = dilate(core, PURE + 1).data;
  const noiseAt = (i: number) => SAME_COLOUR + 3 * grain[i];
  const contrast = meanNear(apartField, core, REACH.contrast);
  const pale = meanNear(
    fieldOf(shape, (i) => Number(apart[i] < 2 * noiseAt(i))),
    erode(shape, RIM),
    REACH.paleness,
  );
  const vote = fieldOf(shape, (i) => {
    const byShape = clamp((inside[i] - outside[i]) / RIM, -1, 1);
    if (Math.abs(byShape) === 1) return byShape;
    const isStrap = byShape > 0 && !nearCore[i] && apart[i] > DEEPEST_SHADOW;
    if (isStrap) return 1;
    const noise = noiseAt(i);
    const trust =
      smoothstep(noise, 3 * noise, contrast[i]) * smoothstep(PALE.many, PALE.few, pale[i]);
    const halfway = Math.min(contrast[i] / 2, DEEPEST_SHADOW + noise);
    // Pale parts of a print are cloth as long as the segmenter agrees.
    const threshold = inside[i] > PURE ? Math.min(halfway, 2 * noise) : halfway;
    return byShape + 2 * trust * clamp(apart[i] / (threshold + 0.01) - 1, -1, 1);
  });
  const smooth = blur(vote, SMOOTHING.sure);

  // In pale cloth colour decides little, so the segmenter's ragged edge is mended and rounded off.
  const mended = close(shape, BITE);
  const rim = without(dilate(mended, RIM), erode(shape, RIM));
  const doubtful = subset(rim, (i) => pale[i] > PALE.few && apart[i] <= DEEPEST_SHADOW);
  if (area(doubtful) === 0) return above(smooth, 0);
  eachCovered(without(mended, union(shape, dilate(gaps, RIM))), (i) => {
    if (pale[i] > PALE.many && apart[i] > noiseAt(i) / 2) vote.data[i] = 0.6;
  });
  const rounded = blur(vote, SMOOTHING.doubtful).data;
  eachCovered(doubtful, (i) => {
    smooth.data[i] = mix(smooth.data[i], rounded[i], smoothstep(PALE.few, PALE.many, pale[i]));
  });
  return above(smooth, 0);
}
