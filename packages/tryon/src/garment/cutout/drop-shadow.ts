import {
  type Component,
  extentOf,
  keepComponents,
  overlaps,
  shareIn,
} from '../../raster/components.ts';
import { area, invert } from '../../raster/create.ts';
import { close, dilate, erode, open } from '../../raster/morphology.ts';
import { subset, without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import type { GroundContrast } from './ground.ts';

/** In Lab: shaded ground is at most this much lighter, darker and more tinted than the rest. */
const SHADE = { lighter: 2, depth: 36, tint: 3.5 };
/** Most of a shadow is this much darker than the ground, which white trim is not. */
const DARK = { depth: 5, share: 0.6 };
/** In pixels: a shadow is at most twice the first wide, and longer than any cuff or stripe. */
const STRIP = { radius: 18, length: 150, thickShare: 0.2 };
/** Specks in a print or a knit that look like shade are at most twice this wide. */
const SPECK = 6;
/** A garment with more than this share of greys, or near greys, cannot be told from its shadow. */
const OWN_GREYS = { share: 0.12, tint: 10, depth: 42 };

/** The segmenter takes in a shadow: a long, thin strip of darker ground along the outline. */
export function withoutDropShadow(shape: Mask, { lighter, tint, grain }: GroundContrast): Mask {
  const isShade = (i: number) =>
    lighter[i] < SHADE.lighter && lighter[i] > -SHADE.depth && tint[i] < SHADE.tint + 3 * grain[i];
  const core = erode(shape, 2 * STRIP.radius);
  const greys = subset(
    core,
    (i) => tint[i] < OWN_GREYS.tint && lighter[i] < -DARK.depth && lighter[i] > -OWN_GREYS.depth,
  );
  if (area(open(greys, 1.5)) > OWN_GREYS.share * area(core)) return shape;
  const cloth = close(
    open(
      subset(shape, (i) => !isShade(i)),
      1,
    ),
    SPECK,
  );
  const rest = without(shape, cloth);
  const thick = open(rest, STRIP.radius);
  const dark = subset(rest, (i) => lighter[i] < -DARK.depth);
  const outside = dilate(invert(shape), 1);
  const isShadow = (strip: Component) =>
    extentOf(strip) > STRIP.length &&
    overlaps(strip, outside) &&
    shareIn(strip, thick) < STRIP.thickShare &&
    shareIn(strip, dark) > DARK.share;
  return without(shape, keepComponents(rest, isShadow));
}
