import { boundsOf, type Box, crop } from '../../raster/box.ts';
import { type Coarse, coarseBlur, readRow } from '../../raster/coarse.ts';
import type { Run } from '../../raster/runs.ts';
import type { Field, Mask } from '../../raster/types.ts';
import type { Ambience } from './ambience.ts';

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
/** It has faded to nothing at this many times its softness. */
const REACH = 4;
/** A shadow lighter than this cannot be seen. */
export const FAINTEST = 0.007;
/** No shadow is darker than this. */
const DEEPEST = 0.5;
/** Light that has bounced off skin or cloth has its colour, so the weaker channels darken this much more. */
const RICHNESS = 1.1;

/** A shadow's darkness, from 0 to 1, and the photo's pixel at which that starts. */
export interface Shadow {
  darkness: Coarse;
  left: number;
  top: number;
}

/** The caster's coverage runs from 0 to 1 in a field, and to 255 in a mask. It lies at `box`. */
export function shadowOf(
  caster: Field | Mask,
  box: Box,
  { depth, core, softness, drop, thrown }: ShadowKind,
  span: number,
  { sideLight, contrast }: Ambience,
): Shadow {
  const darkness = coarseBlur(caster, softness * span, SAMPLES);
  const full = caster.data instanceof Float32Array ? 1 : 255;
  const { data } = darkness;
  for (let i = 0; i < data.length; i++) {
    const blocked = data[i] / full;
    data[i] = Math.min(DEEPEST, blocked * (contrast * depth + core * blocked * blocked));
  }
  return { darkness, left: box.left - thrown * span * sideLight, top: box.top + drop * span };
}

/** The shadow of what a mask of the whole photo covers. */
export function shadowOfMask(
  mask: Mask,
  kind: ShadowKind,
  span: number,
  ambience: Ambience,
): Shadow {
  const box = boundsOf(mask, REACH * kind.softness * span) ?? {
    left: 0,
    top: 0,
    width: 1,
    height: 1,
  };
  return shadowOf(crop(mask, box), box, kind, span, ambience);
}

/** Fills `row`, along a run of a ply's box, with the shadow's darkness. */
export function readShadow(
  shadow: Shadow,
  box: Box,
  { y, from, to }: Run,
  row: Float32Array,
): void {
  readRow(shadow.darkness, box.left - shadow.left, box.top + y - shadow.top, row, from, to);
}

/** Darkens the colour that starts at an index, in place. */
export function shade(colours: Uint8ClampedArray | Uint8Array, at: number, dark: number): void {
  const weakest = (1 - dark) * Math.max(0, 1 - RICHNESS * dark);
  const perLevel =
    (1 - dark - weakest) / Math.max(colours[at], colours[at + 1], colours[at + 2], 1);
  for (let k = at; k < at + 3; k++)
    colours[k] = (colours[k] * (weakest + perLevel * colours[k]) + 0.5) | 0;
}
