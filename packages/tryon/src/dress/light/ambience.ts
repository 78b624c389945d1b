import { type Body, Region } from '../../body/types.ts';
import { interpolate, median, quantile } from '../../geometry/series.ts';
import type { Coarse } from '../../raster/coarse.ts';
import type { Rgb } from '../../raster/colour.ts';
import { readDazzle } from './bloom.ts';
import { type Camera, readCamera } from './camera.ts';
import { type Direction, readDirection } from './direction.ts';
import { levelsOf, type Sample, samplesOf } from './samples.ts';
import { BLACK_LEVEL, SURFACES } from './surfaces.ts';
import { whiteOf } from './white.ts';

/** The photo's light, as far as new cloth should share it. */
export interface Ambience extends Direction, Camera {
  /** What the flat-lay's white becomes, from 0 to 255. */
  white: Rgb;
  /** How deep its shadows are: 1 in a studio's soft light, and more in the sun. */
  contrast: number;
  /** Against a window or the sky: where that shows, from 0 to 1. */
  dazzle?: Coarse;
}

/** A background this bright in parts, and this much brighter there than usual, is a window or the sky. */
const GLARE = { level: [220, 245], above: [35, 85], least: 0.15 };
/** The log of light over shade on the evenest surfaces, in soft and in hard light, and the contrast to match. */
const CONTRAST = { spreads: [0.24, 0.75], gains: [1, 1.6] };

const spreadOf = (levels: number[]) =>
  Math.log((BLACK_LEVEL + quantile(levels, 0.92)) / (BLACK_LEVEL + quantile(levels, 0.25)));

/** A print adds to a surface's spread of lightness, so the least even surface is left out. */
function contrastOf(samples: Sample[]): number {
  const evenest = SURFACES.map((regions) => spreadOf(levelsOf(samples, regions)))
    .filter(Number.isFinite)
    .sort((a, b) => a - b)
    .slice(0, -1);
  const spread = evenest.reduce((sum, each) => sum + each / evenest.length, 0);
  return interpolate(CONTRAST.spreads, CONTRAST.gains, spread);
}

/** From 0 to 1: how far the person stands against the light. */
function glareOf(samples: Sample[]): number {
  const background = levelsOf(samples, [Region.Background]);
  const bright = quantile(background, 0.9);
  const glare =
    interpolate(GLARE.level, [0, 1], bright) *
    interpolate(GLARE.above, [0, 1], bright - median(background));
  return glare || 0;
}

export function readAmbience(body: Body): Ambience {
  const samples = samplesOf(body);
  const glare = glareOf(samples);
  const { sideLight, falloff } = readDirection(body);
  const { black, grain, softness } = readCamera(body, samples);
  return {
    sideLight,
    falloff,
    black,
    grain,
    softness,
    white: whiteOf(body, samples, glare),
    contrast: contrastOf(samples),
    dazzle: glare > GLARE.least ? readDazzle(body, glare) : undefined,
  };
}
