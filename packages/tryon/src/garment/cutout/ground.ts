import { blur } from '../../raster/blur.ts';
import { fieldOf, maskWhere } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { toLab } from '../../raster/lab.ts';
import type { Field, Mask, Picture } from '../../raster/types.ts';

/** Shadows change lightness and keep hue, so lightness counts for less. */
const LIGHTNESS_WEIGHT = 0.7;
/** Anything further than this from a first guess at the ground is left out of the second. */
const STRAY = 6;

/** How each pixel compares with the ground that would lie there, as distances in Lab. */
export interface GroundContrast {
  apart: Float32Array;
  /** The part of `apart` that is hue and saturation, which a shadow leaves alone. */
  tint: Float32Array;
  /** How far the ground itself strays from its smooth colour nearby. */
  grain: Float32Array;
}

export function contrastWithGround(picture: Picture, ground: Mask): GroundContrast {
  const seen = toLab(picture);
  const compare = (known: Mask) => {
    const guess = toLab(fillUnknown(picture, known));
    const [l, a, b] = [guess.l, guess.a, guess.b].map((plane) => blur(plane, 8).data);
    const tint = fieldOf(picture, (i) =>
      Math.sqrt((seen.a.data[i] - a[i]) ** 2 + (seen.b.data[i] - b[i]) ** 2),
    ).data;
    const apart = fieldOf(picture, (i) =>
      Math.sqrt((LIGHTNESS_WEIGHT * (seen.l.data[i] - l[i])) ** 2 + tint[i] ** 2),
    );
    return { apart, tint };
  };
  const first = compare(ground).apart;
  const usual = meanNear(first, ground, 60);
  const strays = blur(first, 2).data;
  const clean = maskWhere(picture, (i) => ground.data[i] > 0 && strays[i] < STRAY + 2 * usual[i]);
  const { apart, tint } = compare(clean);
  return { apart: apart.data, tint, grain: meanNear(apart, clean, 90) };
}

/** The mean of a field over the given pixels, within about `sigma` of each pixel. */
export function meanNear(values: Field, among: Mask, sigma: number): Float32Array {
  const sum = blur(
    fieldOf(values, (i) => (among.data[i] ? values.data[i] : 0)),
    sigma,
  ).data;
  const weight = blur(among, sigma).data;
  return fieldOf(values, (i) => (255 * sum[i]) / (weight[i] + 0.01)).data;
}
