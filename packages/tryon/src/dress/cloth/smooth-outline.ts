import { clamp } from '../../geometry/scalar.ts';
import type { Ply } from './draw-piece.ts';

/** The weights of a pixel's neighbours, across and down alike. They add up to 1. */
const KERNEL = Float32Array.of(1, 3, 4, 3, 1).map((weight) => weight / 12);
const RADIUS = 2;
/** A crisp photo's outline is sharpened this much after it is blurred. */
const CRISPNESS = 2;
/** Cloth narrower than the kernel is a strap, and is left as it is, unless it covers less than this. */
const SPECK = 0.25;
/** How deep in shade the rolled edge of a hem or seam is, as a `hollow`. */
const ROLLED_EDGE = 0.9;

/** The pixels within the kernel's reach of the outline. */
function findRim({ width, height, alpha }: Ply): number[] {
  const rim: number[] = [];
  const down = (RADIUS * width) | 0;
  for (let y = RADIUS; y < height - RADIUS; y++) {
    for (let i = y * width + RADIUS, end = i + width - 2 * RADIUS; i < end; i++) {
      const around =
        alpha[i] + alpha[i - RADIUS] + alpha[i + RADIUS] + alpha[i - down] + alpha[i + down];
      if (around > 0.3 && around < 4.9) rim.push(i);
    }
  }
  return rim;
}

function coverAround({ width, alpha }: Ply, i: number): number {
  let cover = 0;
  for (let row = 0; row < KERNEL.length; row++) {
    const start = i + (row - RADIUS) * width - RADIUS;
    for (let n = 0; n < KERNEL.length; n++) cover += KERNEL[row] * KERNEL[n] * alpha[start + n];
  }
  return cover;
}

/** The most solid of a pixel and those near it; of equals, the nearest. */
function solidNear({ width, alpha }: Ply, i: number): number {
  let best = i;
  for (let reach = 1; reach <= RADIUS && alpha[best] < 0.95; reach++) {
    for (let row = i - reach * width; row <= i + reach * width; row += reach * width) {
      for (let at = row - reach; at <= row + reach; at += reach) {
        if (alpha[at] > alpha[best]) best = at;
      }
    }
  }
  return best;
}

/**
 * Rounds off, in place, the steps and specks that a cut-out leaves in a ply's outline. The rim
 * takes its colour from the cloth inside, so that no halo of the flat-lay's ground shows.
 */
export function smoothOutline(ply: Ply, softness: number): void {
  const { alpha, colour, slope, hollow, piece } = ply;
  const gain = Math.max(1, CRISPNESS / softness);
  const rim = findRim(ply);
  const smoothed = new Float32Array(rim.length);
  for (let n = 0; n < rim.length; n++) {
    const i = rim[n];
    const cover = coverAround(ply, i);
    const isStrap = alpha[i - RADIUS] + alpha[i + RADIUS] < alpha[i] && cover > SPECK;
    smoothed[n] = isStrap ? alpha[i] : clamp(0.5 + gain * (cover - 0.5), 0, 1);
    if (smoothed[n] === 0) continue;
    if (!piece.isFlush) hollow[i] += ROLLED_EDGE * (1 - cover);
    const solid = solidNear(ply, i);
    if (solid === i) continue;
    for (let k = 0; k < 3; k++) colour[3 * i + k] = colour[3 * solid + k];
    for (let k = 0; k < 2; k++) slope[2 * i + k] = slope[2 * solid + k];
  }
  rim.forEach((i, n) => (alpha[i] = smoothed[n]));
}
