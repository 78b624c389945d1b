import { type Coarse, coarseBlur, coarsen, readRow } from '../../raster/coarse.ts';
import { blur } from '../../raster/blur.ts';
import { fieldOf, maskWhere, newField, newPicture } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { toLab } from '../../raster/lab.ts';
import type { Field, Mask, Picture, Size } from '../../raster/types.ts';

/** Shadows change lightness and keep hue, so lightness counts for less. */
const LIGHTNESS_WEIGHT = 0.7;
/** Anything further than this from a first guess at the ground is left out of the second. */
const STRAY = 6;
/** The ground is smooth, so it is guessed on cells of this many pixels. */
const CELL = 4;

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
  const seen = toLab(picture);
  const small = shrink(picture);
  const compare = (known: Mask) => {
    const cells = coarsen(known, CELL).data;
    const guess = toLab(
      fillUnknown(
        small,
        maskWhere(small, (i) => cells[i] > 254),
      ),
    );
    const [l, a, b] = [guess.l, guess.a, guess.b].map((plane) =>
      enlarge({ ...blur(plane, 2), step: CELL }, picture),
    );
    const [apart, tint, lighter] = [
      newField(picture),
      newField(picture).data,
      newField(picture).data,
    ];
    for (let i = 0; i < tint.length; i++) {
      const [dl, da, db] = [
        LIGHTNESS_WEIGHT * (seen.l.data[i] - l[i]),
        seen.a.data[i] - a[i],
        seen.b.data[i] - b[i],
      ];
      lighter[i] = dl;
      tint[i] = Math.sqrt(da * da + db * db);
      apart.data[i] = Math.sqrt(dl * dl + da * da + db * db);
    }
    return { apart, tint, lighter };
  };
  const first = compare(ground).apart;
  const usual = meanNear(first, ground, 60);
  const strays = blur(first, 2).data;
  const clean = maskWhere(picture, (i) => ground.data[i] > 0 && strays[i] < STRAY + 2 * usual[i]);
  const { apart, tint, lighter } = compare(clean);
  return { apart: apart.data, tint, lighter, grain: meanNear(apart, clean, 90) };
}

/** The mean of a field over the given pixels, within about `sigma` of each pixel. */
export function meanNear(values: Field, among: Mask, sigma: number): Float32Array {
  const sum = coarseBlur(
    fieldOf(values, (i) => (among.data[i] ? values.data[i] : 0)),
    sigma,
  );
  const weight = coarseBlur(among, sigma).data;
  const data = sum.data.map((value, i) => (255 * value) / (weight[i] + 0.01));
  return enlarge({ ...sum, data }, values);
}

function shrink(picture: Picture): Picture {
  const planes = [0, 1, 2].map((channel) => coarsen(picture, CELL, channel));
  const small = newPicture(planes[0]);
  planes.forEach(({ data }, channel) =>
    data.forEach((value, i) => (small.data[4 * i + channel] = value + 0.5)),
  );
  return small;
}

function enlarge(field: Coarse, { width, height }: Size): Float32Array {
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y++) readRow(field, 0, y, data.subarray(y * width, (y + 1) * width));
  return data;
}
