import { smoothstep } from '../../geometry/scalar.ts';
import { median, quantile } from '../../geometry/series.ts';
import type { Layer } from '../cloth/draw-piece.ts';

/** Every this-many-th pixel is looked at; a prime, so that no column is favoured. */
const STRIDE = 101;
/** In cloth whose strongest channel is below this level, anything much darker is shadow, not trim. */
const DARK = 135;
/** Plain cloth's lightest tenth is at most this many times as light as its median. */
const PLAIN = 1.45;
/** No shadow of the flat-lay's stays darker than this share of the cloth's colour. */
const FLOOR = 0.8;
/** The slopes between which the middle of a panel, where prints are, gives way to its flanks. */
const FLANK = { from: 0.1, to: 0.4 };

/**
 * Lifts, in place, the black bands that a dark garment has where its sleeves shaded its sides when
 * it was photographed. On a lifted or crossed arm they would be in the wrong place.
 */
export function liftShadows({ colour, alpha, slope }: Layer): void {
  const samples: Uint8ClampedArray[] = [];
  for (let i = 0; i < alpha.length; i += STRIDE)
    if (alpha[i] > 0.9) samples.push(colour.subarray(3 * i, 3 * i + 3));
  const levels = samples.map((rgb) => Math.max(...rgb));
  const usual = median(levels);
  if (!(usual < DARK && quantile(levels, 0.9) < PLAIN * usual)) return;

  const floors = [0, 1, 2].map((k) => FLOOR * median(samples.map((rgb) => rgb[k])));
  for (let i = 0; i < alpha.length; i++) {
    if (alpha[i] === 0) continue;
    const deficit =
      1 - Math.max(colour[3 * i], colour[3 * i + 1], colour[3 * i + 2]) / (FLOOR * usual);
    if (deficit <= 0) continue;
    const lift =
      deficit *
      smoothstep(FLANK.from, FLANK.to, Math.abs(slope[2 * i]) + Math.abs(slope[2 * i + 1]));
    for (let k = 0; k < 3; k++) colour[3 * i + k] += lift * floors[k];
  }
}
