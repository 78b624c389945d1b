import { coarseBlur, readRow } from '../../raster/coarse.ts';
import type { Field, Mask } from '../../raster/types.ts';
import type { Scene } from './scene.ts';

/**
 * Each is a wide, faint shadow of some `depth`, with a darker `core` close to its caster. The rest
 * is in spans: its softness, how far it drops, and how far full side light throws it sideways.
 */
export const SHADOWS = {
  cloth: { depth: 0.26, core: 0.55, softness: 0.036, drop: 0.012, thrown: 0.02 },
  skirt: { depth: 0.26, core: 0, softness: 0.05, drop: 0.09, thrown: 0.02 },
  body: { depth: 0.2, core: 0.45, softness: 0.04, drop: 0.024, thrown: 0.025 },
  head: { depth: 0.15, core: 0, softness: 0.08, drop: 0.2, thrown: 0.16 },
};
export type ShadowKind = typeof SHADOWS.cloth;

/** A shadow is so soft that this many samples of its caster each way do for a cell. */
const SAMPLES = 2;
/** A shadow lighter than this cannot be seen. */
export const FAINTEST = 0.007;
/** No shadow is darker than this. */
const DEEPEST = 0.5;
/** Light that has bounced off skin or cloth has its colour, so the weaker channels darken this much more. */
const RICHNESS = 1.1;

/** Fills `row` with the shadow's darkness, from 0 to 1, from a pixel rightwards. */
export type Shadow = (left: number, y: number, row: Float32Array) => void;

/** The caster's coverage runs from 0 to 1 in a field, and to 255 in a mask. */
export function shadowOf(
  caster: Field | Mask,
  { depth, core, softness, drop, thrown }: ShadowKind,
  span: number,
  { sideLight, contrast }: Scene,
): Shadow {
  const darkness = coarseBlur(caster, softness * span, SAMPLES);
  const full = caster.data instanceof Float32Array ? 1 : 255;
  const { data } = darkness;
  for (let i = 0; i < data.length; i++) {
    const blocked = data[i] / full;
    data[i] = Math.min(DEEPEST, blocked * (contrast * depth + core * blocked * blocked));
  }
  const lastCell = data.findLastIndex((dark) => dark > FAINTEST);
  const bottom = (lastCell / darkness.width + 2) * darkness.step + drop * span;
  return (left, y, row) => {
    if (y > bottom) row.fill(0);
    else readRow(darkness, left + thrown * span * sideLight, y - drop * span, row);
  };
}

/** Darkens the colour that starts at an index, in place. */
export function shade(colours: Uint8ClampedArray, at: number, dark: number): void {
  const weakest = (1 - dark) * Math.max(0, 1 - RICHNESS * dark);
  const perLevel =
    (1 - dark - weakest) / Math.max(colours[at], colours[at + 1], colours[at + 2], 1);
  for (let k = at; k < at + 3; k++)
    colours[k] = (colours[k] * (weakest + perLevel * colours[k]) + 0.5) | 0;
}
