import { noise } from '../../geometry/noise.ts';
import { smoothstep } from '../../geometry/scalar.ts';

// Each gives the height of modelled folds, from about -1 in a valley to 1 on a ridge.

/** Rounded ridges with narrow valleys between them, as cloth makes. */
const creased = (x: number, y: number) => 2.2 * Math.hypot(noise(x, y), 0.12) - 0.85;

/**
 * Cloth that hangs round the trunk: `share` runs from -1 to 1 across it, and `drop` is spans
 * below the shoulders. Folds slant in from the armpits, and deepen towards the hem.
 */
export function hangingFolds(share: number, drop: number): number {
  const side = Math.abs(share);
  const hanging = creased(2.6 * share + 0.25 * drop + 20, 0.45 * drop) * smoothstep(0.5, 1.7, drop);
  const pulled = creased(3.4 * (drop + 0.9 * side), 1.2 * share + 40);
  const nearSide =
    smoothstep(0.35, 0.95, side) * smoothstep(0.15, 0.5, drop) * smoothstep(2, 1.2, drop);
  return 0.7 * hanging + 0.7 * pulled * nearSide;
}

/**
 * A sleeve or trouser leg: `column` runs from 0 to 1 across it, and `position` from 0 to 2 along
 * the limb. Folds gather at the middle joint and above the cuff. `seed` tells one limb from another.
 */
export function limbFolds(column: number, position: number, seed: number): number {
  const gathered =
    0.35 +
    0.65 * smoothstep(0.45, 0, Math.abs(position - 1)) +
    0.3 * smoothstep(1.5, 1.9, position);
  return gathered * creased(4.5 * position - 1.3 * column + 10 * seed, 1.1 * column + seed);
}
