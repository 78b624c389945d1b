import { clamp } from '../../geometry/scalar.ts';
import type { Layer } from './draw-piece.ts';

/** The weights of a pixel's neighbours, across and down alike. They add up to 1. */
const KERNEL = [1, 3, 4, 3, 1].map((weight) => weight / 12);
const RADIUS = 2;
/** A crisp photo's outline is sharpened this much after it is blurred. */
const CRISPNESS = 2;
/** Cloth narrower than the kernel is a strap, and is left as it is, unless it covers less than this. */
const SPECK = 0.25;
/** How deep in shade the rolled edge of a hem or seam is, as a `hollow`. */
const ROLLED_EDGE = 1.3;

/**
 * Rounds off, in place, the steps and specks that a cut-out leaves in a layer's outline. The rim
 * takes its colour from the cloth inside, so that no halo of the flat-lay's ground shows.
 */
export function smoothOutline(layer: Layer, softness: number): void {
  const { width, height, alpha, colour, slope, hollow, piece } = layer;
  const drawn = alpha.slice();
  const gain = Math.max(1, CRISPNESS / softness);
  const [across, down] = [RADIUS, RADIUS * width];
  const sums = new Float64Array(5);
  for (let y = RADIUS; y < height - RADIUS; y++) {
    for (let i = y * width + RADIUS; i < (y + 1) * width - RADIUS; i++) {
      const around =
        drawn[i] + drawn[i - across] + drawn[i + across] + drawn[i - down] + drawn[i + down];
      if (around === 0 || around > 4.95) continue;

      let [cover, total] = [0, 1e-9];
      sums.fill(0);
      for (let row = 0; row < KERNEL.length; row++) {
        for (
          let column = 0, at = i - down - across + row * width;
          column < KERNEL.length;
          column++, at++
        ) {
          if (drawn[at] === 0) continue;
          const share = KERNEL[row] * KERNEL[column] * drawn[at];
          const weight = share * drawn[at] * drawn[at];
          cover += share;
          total += weight;
          for (let k = 0; k < 3; k++) sums[k] += weight * colour[3 * at + k];
          for (let k = 0; k < 2; k++) sums[3 + k] += weight * slope[2 * at + k];
        }
      }
      const isStrap = drawn[i - across] + drawn[i + across] < drawn[i] && cover > SPECK;
      if (!isStrap) alpha[i] = clamp(0.5 + gain * (cover - 0.5), 0, 1);
      if (!piece.isFlush) hollow[i] += ROLLED_EDGE * (1 - cover);
      const borrowed = 1 - drawn[i] * drawn[i];
      for (let k = 0; k < 3; k++)
        colour[3 * i + k] += (sums[k] / total - colour[3 * i + k]) * borrowed;
      for (let k = 0; k < 2; k++)
        slope[2 * i + k] += (sums[3 + k] / total - slope[2 * i + k]) * borrowed;
    }
  }
}
