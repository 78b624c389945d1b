import type { Point } from './anchor';

/** The shopper's own correction of a guessed anchor: a shift in spans, and a scale about the neck. */
export type Fit = Point & { scale: number };

export const AS_GUESSED: Fit = { x: 0, y: 0, scale: 1 };

// The garment can never be pushed out of sight, or shrunk to nothing.
const FARTHEST = 0.6;
const SCALES = { min: 0.6, max: 1.7 };

export function adjusted(fit: Fit, change: Partial<Fit>): Fit {
  'worklet';
  const shifted = (to: number) => Math.min(FARTHEST, Math.max(-FARTHEST, to));
  return {
    x: shifted(fit.x + (change.x ?? 0)),
    y: shifted(fit.y + (change.y ?? 0)),
    scale: Math.min(SCALES.max, Math.max(SCALES.min, fit.scale * (change.scale ?? 1))),
  };
}
