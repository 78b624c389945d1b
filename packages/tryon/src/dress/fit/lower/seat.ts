import { type Body, Region } from '../../../body/types.ts';
import type { Side } from '../../../geometry/point.ts';
import { clamp } from '../../../geometry/scalar.ts';
import { quantile, steps } from '../../../geometry/series.ts';
import { regionAt } from '../../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../../figure/trunk.ts';
import type { Figure, Trunk } from '../../figure/types.ts';
import { EASE } from '../drape.ts';
import type { FlatLower } from './flat-lower.ts';

/** The levels between which a waistband may sit, and how high it may rise to meet a top or hide an old one. */
const WAIST = { highest: -0.32, lowest: -0.18, toCover: -0.55 };
/** In spans: how far the new waistband overlaps the old one, or goes under a new top. */
const OVERLAP = 0.07;

/** Where a lower garment sits. Depths and reaches are the trunk's. */
export interface Seat {
  waistDepth: number;
  /** Photo pixels for each texture pixel, across the hips. */
  scale: number;
  /** From the spine to the body's outline, ease included, from the waist down to the crotch. */
  snugAt(side: Side, depth: number): number;
}

/** The depth at which the worn trousers or skirt begin to show. */
function wornWaistDepth(body: Body, trunk: Trunk): number {
  const depths = steps(depthOfLevel(trunk, WAIST.toCover), trunk.depth.knee, 100);
  const tops = steps(-0.3, 0.3, 9).map(
    (spans) =>
      depths.find(
        (depth) => regionAt(body, onTrunk(trunk, spans * body.span, depth)) === Region.LowerCloth,
      ) ?? Infinity,
  );
  return quantile(tops, 0.1);
}

/** `topHem` is the level of a new top that is worn with it. */
export function seatOn(body: Body, { trunk }: Figure, flat: FlatLower, topHem?: number): Seat {
  const snugAt = (side: Side, depth: number) =>
    sliceAt(trunk, depth).reach[side] + EASE * body.span;
  const scale =
    (snugAt('left', trunk.depth.hip) + snugAt('right', trunk.depth.hip)) /
    (flat.halfWidthAt('left', flat.hipY) + flat.halfWidthAt('right', flat.hipY));
  const natural = clamp(
    trunk.depth.hip - scale * (flat.hipY - flat.waistY),
    depthOfLevel(trunk, WAIST.highest),
    depthOfLevel(trunk, WAIST.lowest),
  );
  const meets = topHem === undefined ? wornWaistDepth(body, trunk) : depthOfLevel(trunk, topHem);
  return { waistDepth: Math.min(natural, meets - OVERLAP * body.span), scale, snugAt };
}
