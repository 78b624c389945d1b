import type { Body } from '../../body/types.ts';
import { clamp } from '../../geometry/scalar.ts';
import { interpolate, median, quantile } from '../../geometry/series.ts';
import type { Rgb } from '../../raster/colour.ts';
import type { Picture } from '../../raster/types.ts';
import { levelsOf, type Sample } from './samples.ts';
import { FACIAL } from './surfaces.ts';

/** The level of the highlights in a dim, a dull and a well-exposed photo, and how bright cloth is in each. */
const EXPOSURE = { highlights: [80, 150, 228], gains: [0.44, 0.77, 1] };
/** In spans from the nose: a window or a lamp further to the side says little of the light on the person. */
const NEARBY = 0.9;
/** White cloth is at least this much lighter than any skin, which tells where nothing in the photo is white. */
const WHITE_OVER_SKIN = 1.16;
/** Someone who stands against the light is this much in shade. */
const AGAINST_LIGHT = 0.08;
/** Cloth takes this share of the colour cast of the photo's brighter half, up to a limit, so that its colour stays true. A blue sky overstates how cool the light is. */
const CAST = { follow: 0.3, most: 0.09, coolest: -0.05 };
/** When even the highlights are this warm, the light is a lamp, and the limit rises. */
const LAMP = { highlights: [0.2, 0.5], most: 0.3 };
/** A leaf's green is at most this far below its red, even in the sun, and at least this far above its blue. */
const LEAF = { belowRed: 10, aboveBlue: 25 };

/** The log of red over blue. Grass and leaves have little blue in any light, so they count as neutral. */
function warmthAt({ data }: Picture, index: number): number {
  const [red, green, blue] = [0, 1, 2].map((k) => data[4 * index + k]);
  const isLeaf = green > Math.max(red - LEAF.belowRed, blue + LEAF.aboveBlue);
  return isLeaf ? 0 : Math.log((red + 1) / (blue + 1));
}

/** The colour that white cloth would have in the photo: its exposure and its cast. */
export function whiteOf({ photo, pose, span }: Body, all: Sample[], glare: number): Rgb {
  const middle = clamp(pose.nose.x, 0, photo.width);
  const samples = all.filter(
    ({ index }) => Math.abs((index % photo.width) - middle) < NEARBY * span,
  );
  const levels = levelsOf(samples);
  const highlight = quantile(levels, 0.98);
  const whitest = Math.max(
    highlight,
    WHITE_OVER_SKIN * quantile(levelsOf(samples, FACIAL), 0.9) || 0,
  );
  const exposure = interpolate(EXPOSURE.highlights, EXPOSURE.gains, whitest);

  const warmthAbove = (least: number) =>
    median(
      samples
        .filter(({ lightness }) => lightness >= least)
        .map(({ index }) => warmthAt(photo, index)),
    );
  const warmest = interpolate(LAMP.highlights, [CAST.most, LAMP.most], warmthAbove(highlight));
  const warmth = clamp(CAST.follow * warmthAbove(median(levels)), CAST.coolest, warmest);
  const level = 255 * exposure * (1 - AGAINST_LIGHT * glare);
  const tinted = (towardsRed: number) => level * (1 + (towardsRed * warmth - Math.abs(warmth)) / 2);
  return [tinted(1), tinted(0), tinted(-1)];
}
