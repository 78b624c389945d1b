import { clamp, smoothstep } from '../../geometry/scalar.ts';
import { smoothSeries } from '../../geometry/series.ts';

/** In spans: the gap between body and cloth. */
export const EASE = 0.014;
/** In spans: the further room in a loosely cut garment. */
export const LOOSE_CUT = 0.075;
/** Cloth that is wider than the body hangs in folds, and shows this share of its flat width. */
const DRAPE = 0.83;
/** Loose cloth narrows downwards by at most this many pixels for each pixel of drop. */
const MOST_TAPER = 0.26;
/** Cloth that is cut to widen by this much for each pixel of drop does not narrow at all. */
const FLARED = 0.1;
/** The middle of a row may be this much denser or sparser than its average. */
const CENTRE_DENSITY = { least: 0.78, most: 1.3 };

/** One side of one row of cloth, in photo pixels. */
export interface HangingRow {
  depth: number;
  /** From the spine to the body's outline, ease included. */
  snug: number;
  /** The cloth's own half width, laid flat. */
  flat: number;
}

/** How far from the spine the cloth's side hangs, for rows in order from the top. */
export function drapeSide(rows: HangingRow[]): number[] {
  const reaches: number[] = [];
  rows.forEach(({ depth, snug, flat }, i) => {
    const drop = i ? depth - rows[i - 1].depth : 0;
    const flare = drop > 0 ? smoothstep(0, FLARED, (flat - rows[i - 1].flat) / drop) : 0;
    const hung = i ? reaches[i - 1] - MOST_TAPER * (1 - flare) * drop : 0;
    reaches.push(Math.max(snug, DRAPE * flat, hung));
  });
  // Smoothing must not pull the cloth inside a hip or a knee.
  return smoothSeries(
    smoothSeries(reaches, 6).map((reach, i) => Math.max(reach, rows[i].snug)),
    1,
  );
}

/**
 * Where the point `u` of a half row lands, both from 0 at the centre to 1 at the side. `fullness`
 * is the cloth's width over the width it must fill. The middle keeps the cloth's own scale, and
 * the side makes up the difference, as it does when cloth curves round a body.
 */
export function wrapRow(u: number, fullness: number): number {
  const density = clamp(fullness, CENTRE_DENSITY.least, CENTRE_DENSITY.most);
  return u < 1 ? density * u + (1 - density) * u ** 3 : 1 + (u - 1) * Math.min(density, 1);
}
