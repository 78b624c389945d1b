import { Region, type Body } from '../../body/types.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { interpolate, median, quantile } from '../../geometry/series.ts';
import type { Coarse } from '../../raster/coarse.ts';
import type { Rgb } from '../../raster/lab.ts';
import { BLACK_LEVEL, FACE, lightnessAt, SURFACES } from './surfaces.ts';
import { readBloom } from './bloom.ts';
import { readDirection, type Direction } from './direction.ts';

/** The photo's light, as far as new cloth should share it. */
export interface Scene extends Direction {
  /** What the flat-lay's white and black become, from 0 to 255. */
  white: Rgb;
  black: number;
  /** How deep its shadows are: 1 in a studio's soft light, and more in the sun. */
  contrast: number;
  /** Against a window or the sky: how far its light veils each place, from 0 to 1. */
  bloom?: Coarse;
  /** The camera's noise, in levels of 255. */
  grain: number;
  /** How many pixels wide the photo's sharpest edges are drawn. */
  softness: number;
}

/** Every this-many-th pixel is looked at; a prime, so that no column is favoured. */
const STRIDE = 79;
/** Highlights at or above `bright` mean full exposure; below, cloth dims by `follow` of the shortfall. */
const EXPOSURE = { bright: 228, follow: 0.62, least: 0.58 };
/** White cloth is at least this much lighter than any skin, which tells where nothing in the photo is white. */
const WHITE_OVER_SKIN = 1.18;
/** Cloth takes this share of the colour cast of the photo's brighter half, up to a limit, so that its colour stays true. */
const CAST = { follow: 0.3, most: 0.09 };
/** When even the highlights are this warm (the log of red over blue), the light is a lamp, and the limit rises. */
const LAMP = { highlights: [0.2, 0.5], most: 0.22 };
/** How many pixels wide the sharper edges are in a crisp and in a soft photo, and the softness to match. */
const EDGE = { leastStep: 14, widths: [2.2, 3.4], softness: [1, 2.4] };
/** Black is lifted by this share of the photo's darkest level, up to a limit. */
const HAZE = { follow: 0.25, most: 8 };
const MOST_GRAIN = 3;
/** A leaf's green is at most this far below its red, even in the sun, and at least this far above its blue. */
const LEAF = { overRed: 10, overBlue: 25 };
/** A background this bright in parts, and this much brighter there than usual, puts the person in shade. */
const GLARE = { level: [220, 245], above: [35, 85], dimming: 0.12, least: 0.15 };
/** The log of light over shade on the evenest surfaces, in soft and in hard light, and the contrast to match. */
const CONTRAST = { spreads: [0.24, 0.75], gains: [1, 1.6] };

/** A print adds to a surface's spread of lightness, so the least even surface is left out. */
function contrastOf(lightnessOf: (regions: number[]) => number[]): number {
  const evenest = SURFACES.map(lightnessOf)
    .map((levels) =>
      Math.log((BLACK_LEVEL + quantile(levels, 0.92)) / (BLACK_LEVEL + quantile(levels, 0.25))),
    )
    .filter(Number.isFinite)
    .sort((a, b) => a - b)
    .slice(0, -1);
  return interpolate(
    CONTRAST.spreads,
    CONTRAST.gains,
    evenest.reduce((sum, spread) => sum + spread / evenest.length, 0),
  );
}

/** From 0 to 1: how far the person stands against a window or the sky. */
function glareOf(background: number[]): number {
  const bright = quantile(background, 0.9);
  const glare =
    interpolate(GLARE.level, [0, 1], bright) *
    interpolate(GLARE.above, [0, 1], bright - median(background));
  return glare || 0;
}

/** A sharp edge makes most of its step in one pixel; a soft one needs several. */
function softnessOf({ photo: { data }, regions }: Body): number {
  const stepAt = (i: number, reach: number) =>
    Math.abs(lightnessAt(data, i + 1 + reach) - lightnessAt(data, i - reach));
  const widths: number[] = [];
  for (let i = 3; i < regions.data.length - 4; i += 7) {
    if (regions.data[i] === Region.Background) continue;
    const step = stepAt(i, 0);
    if (step > EDGE.leastStep && stepAt(i, 3) > step) widths.push(stepAt(i, 3) / step);
  }
  return interpolate(EDGE.widths, EDGE.softness, quantile(widths, 0.3) || 1);
}

export function readScene(body: Body): Scene {
  const { data, width, height } = body.photo;
  const count = Math.floor((width * height - 2) / STRIDE);
  const pixels = Array.from({ length: count }, (_, n) => 1 + n * STRIDE);
  const lightness = pixels.map((i) => lightnessAt(data, i));
  const highlight = quantile(lightness, 0.98);
  const lightnessOf = (regions: number[]) =>
    lightness.filter((_, n) => regions.includes(body.regions.data[pixels[n]]));
  const whitest = Math.max(highlight, WHITE_OVER_SKIN * quantile(lightnessOf(FACE), 0.9) || 0);
  const glare = glareOf(lightnessOf([Region.Background]));
  const exposure =
    clamp(mix(1, whitest / EXPOSURE.bright, EXPOSURE.follow), EXPOSURE.least, 1) *
    (1 - GLARE.dimming * glare);

  // Light is warm or cool; anything greener than it is red is grass or leaves, and says nothing.
  const isLeaf = (i: number) =>
    data[4 * i + 1] > Math.max(data[4 * i] - LEAF.overRed, data[4 * i + 2] + LEAF.overBlue);
  const warmthAbove = (level: number) => {
    const bright = pixels.filter((i, n) => lightness[n] >= level && !isLeaf(i));
    const [red, blue] = [0, 2].map((k) => median(bright.map((i) => data[4 * i + k])) + 1);
    return Math.log(red / blue) || 0;
  };
  const warmest = interpolate(LAMP.highlights, [CAST.most, LAMP.most], warmthAbove(highlight));
  const warmth = clamp(CAST.follow * warmthAbove(median(lightness)), -CAST.most, warmest);
  const whiteOf = (k: number) =>
    255 * exposure * (1 - Math.abs(warmth) / 2 + (warmth * (1 - k)) / 2);

  const face = pixels.filter((i) => body.regions.data[i] === Region.Face);
  const roughness = face.map((i) =>
    Math.abs(lightnessAt(data, i) - (lightnessAt(data, i - 1) + lightnessAt(data, i + 1)) / 2),
  );
  return {
    white: [whiteOf(0), whiteOf(1), whiteOf(2)],
    black: Math.min(HAZE.follow * quantile(lightness, 0.003), HAZE.most),
    ...readDirection(body),
    contrast: contrastOf(lightnessOf),
    bloom: glare > GLARE.least ? readBloom(body, glare) : undefined,
    softness: softnessOf(body),
    grain: Math.min(1.2 * median(roughness) || 0, MOST_GRAIN),
  };
}
