import { clamp } from '../../geometry/scalar.ts';
import { coarsen, enlarge, meanNear } from '../../raster/coarse.ts';
import { blur } from '../../raster/blur.ts';
import { area, newPicture } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { type LabPlanes, toLab } from '../../raster/lab.ts';
import { erode } from '../../raster/morphology.ts';
import { medianOver } from '../../raster/runs.ts';
import { above, subset, without } from '../../raster/sets.ts';
import type { Field, Mask, Picture } from '../../raster/types.ts';

/** No shadow takes the ground further than this, or tints it by more than the second. */
export const DEEPEST_SHADOW = 32;
export const SHADOW_TINT = 9;
/** Shadows change lightness and keep hue, so lightness counts for less. */
const LIGHTNESS_WEIGHT = 0.7;
/** Anything further than this from a first guess at the ground is left out of the second. */
const STRAY = 6;
/** The ground is smooth, so it is guessed on cells of this many pixels. */
const CELL = 4;
/** In pixels: how far round a place the ground's usual unevenness, and then its grain, are measured. */
const USUAL_REACH = 60;
const GRAIN_REACH = 90;
/** Compression tints the ground this near the garment, which counts as grain too. */
const RINGING = 8;
/** The garment's shadow reaches this far. */
const SHADOW_REACH = 28;

/** How each pixel compares with the ground that would lie there, as distances in Lab. */
export interface GroundContrast {
  apart: Float32Array;
  /** The part of `apart` that is hue and saturation, which a shadow leaves alone. */
  tint: Float32Array;
  /** How much lighter than the ground it is; no shadow is. */
  lighter: Float32Array;
  /** How far the ground itself strays from its smooth colour nearby. */
  grain: Float32Array;
}

export function contrastWithGround(picture: Picture, ground: Mask): GroundContrast {
  const small = shrink(picture);
  const cells = above(coarsen(ground, CELL), 254);
  const rough = guessGround(small, cells);
  const first = compare(toLab(small), rough, rough.l).apart;
  const usual = meanNear(first, cells, USUAL_REACH / CELL);
  const clean = erode(
    subset(cells, (i) => first.data[i] < STRAY + 2 * usual[i]),
    1,
  );
  const guess = guessGround(small, clean);
  const unshaded = erode(clean, SHADOW_REACH / CELL);
  const lit = area(unshaded) > area(clean) / 10 ? guessGround(small, unshaded).l : guess.l;
  const full = (plane: Field) => enlarge({ ...plane, step: CELL }, picture);
  const { apart, tint, lighter } = compare(
    toLab(picture),
    {
      l: full(guess.l),
      a: full(guess.a),
      b: full(guess.b),
    },
    full(lit),
  );
  const grain = meanNear(coarsen(apart, CELL), clean, GRAIN_REACH / CELL);
  const beside = without(ground, erode(ground, RINGING));
  const ringing = medianOver(beside, (i) => tint.data[i]);

  return {
    apart: apart.data,
    tint: tint.data,
    lighter: lighter.data,
    grain: full({ ...small, data: grain.map((value) => Math.max(value, ringing)) }).data,
  };
}

function guessGround(small: Picture, known: Mask): LabPlanes {
  const { l, a, b } = toLab(fillUnknown(small, known));
  return { l: blur(l, 2), a: blur(a, 2), b: blur(b, 2) };
}

/** Writes the differences over the planes that it is given. Ground is anything from shaded to `lit`. */
function compare({ l, a, b }: LabPlanes, ground: LabPlanes, lit: Field) {
  for (let i = 0; i < l.data.length; i++) {
    const usual = ground.l.data[i];
    const lighter =
      LIGHTNESS_WEIGHT * (l.data[i] - clamp(l.data[i], usual, Math.max(usual, lit.data[i])));
    const tintSquared = (a.data[i] - ground.a.data[i]) ** 2 + (b.data[i] - ground.b.data[i]) ** 2;
    l.data[i] = lighter;
    a.data[i] = Math.sqrt(tintSquared);
    b.data[i] = Math.sqrt(lighter * lighter + tintSquared);
  }
  return { lighter: l, tint: a, apart: b };
}

function shrink(picture: Picture): Picture {
  const planes = [0, 1, 2].map((channel) => coarsen(picture, CELL, channel));
  const small = newPicture(planes[0]);
  planes.forEach(({ data }, channel) =>
    data.forEach((value, i) => (small.data[4 * i + channel] = value + 0.5)),
  );
  return small;
}
