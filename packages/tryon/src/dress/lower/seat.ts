import { Region, type Body } from '../../body/types.ts';
import { dot, forBothSides, type Pair, type Side, subtract } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { interpolate, quantile, steps } from '../../geometry/series.ts';
import { EASE } from '../cloth/drape.ts';
import { regionAt, SIGN, stepFrom } from '../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import type { FlatLower } from './flat-lower.ts';
import type { Leg } from './legs.ts';

/** How far along the thigh the legs part. */
export const CROTCH = 0.24;
/** The levels between which a waistband may sit, and how high it may rise to hide an old one. */
const WAIST = { highest: -0.32, lowest: -0.18, toCover: -0.55 };
/** In spans: how far the new waistband overlaps the old one. */
const OVERLAP = 0.05;
/** A loose top hides the hips. They reach at most this share of the thighs' width. */
const WIDEST_HIP = 1.04;
/** Nor are they more than this many times as wide as the waist. */
const HIP_TO_WAIST = 1.45;
/** In spans: how far inside the worn top's outline the cloth beneath it stays. */
const TUCK = 0.05;

/** Where a lower garment sits. Depths and reaches are the trunk's. */
export interface Seat {
  waistDepth: number;
  /** Photo pixels for each texture pixel, across the hips. */
  scale: number;
  /** From the spine to the body's outline, ease included, from the waist down to the crotch. */
  snugAt(side: Side, depth: number): number;
  /** How far cloth may reach before it would show beside the worn top that hangs over it. */
  roomAt(side: Side, depth: number): number;
}

/** The depth at which the worn trousers or skirt begin to show. */
function wornWaistDepth(body: Body, { trunk }: Figure): number {
  const depths = steps(depthOfLevel(trunk, WAIST.toCover), trunk.depth.knee, 160);
  const tops = steps(-0.8, 0.8, 15).map(
    (share) =>
      depths.find((depth) => {
        const reach = sliceAt(trunk, depth).reach[share < 0 ? 'left' : 'right'];
        return regionAt(body, onTrunk(trunk, share * reach, depth)) === Region.LowerCloth;
      }) ?? Infinity,
  );
  return quantile(tops, 0.1);
}

export function seatOn(body: Body, figure: Figure, legs: Pair<Leg>, flat: FlatLower): Seat {
  const { trunk } = figure;
  const crotchDepth = depthOfLevel(trunk, CROTCH);
  const crotch = sliceAt(trunk, crotchDepth);
  const thighs = forBothSides((side) => {
    const { centre, out, outer } = legs[side](CROTCH);
    const reach =
      SIGN[side] * dot(subtract(stepFrom(centre, out, outer), crotch.centre), crotch.across);
    return Math.max(reach, 0.25 * body.span);
  });
  // Thighs that are spread wide reach into the hips' slices.
  const { reach: waist } = sliceAt(trunk, depthOfLevel(trunk, WAIST.highest));
  const widest = (HIP_TO_WAIST * (waist.left + waist.right)) / 2;
  const snugAt = (side: Side, depth: number) => {
    const above = Math.min(sliceAt(trunk, depth).reach[side], WIDEST_HIP * thighs[side], widest);
    return (
      EASE * body.span + interpolate([trunk.depth.hip, crotchDepth], [above, thighs[side]], depth)
    );
  };
  const scale =
    (snugAt('left', trunk.depth.hip) + snugAt('right', trunk.depth.hip)) /
    (flat.halfWidthAt('left', flat.hipY) + flat.halfWidthAt('right', flat.hipY));

  const natural = clamp(
    trunk.depth.hip - scale * (flat.hipY - flat.waistY),
    depthOfLevel(trunk, WAIST.highest),
    depthOfLevel(trunk, WAIST.lowest),
  );
  const toCover = wornWaistDepth(body, figure) - OVERLAP * body.span;
  const roomAt = (side: Side, depth: number) => {
    const { centre, across } = sliceAt(trunk, depth);
    const lengths = steps(0, 1.2 * body.span, 120);
    const regions = lengths.map((length) =>
      regionAt(body, stepFrom(centre, across, SIGN[side] * length)),
    );
    const edge = regions.indexOf(Region.Background);
    const isUnderTop = edge > 20 && regions[edge - 2] === Region.UpperCloth;
    return isUnderTop ? lengths[edge] - TUCK * body.span : Infinity;
  };
  return { waistDepth: Math.min(natural, toCover), scale, snugAt, roomAt };
}
