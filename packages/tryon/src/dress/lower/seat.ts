import { Region, type Body } from '../../body/types.ts';
import { dot, forBothSides, type Pair, type Side, subtract } from '../../geometry/point.ts';
import { bump, clamp, smoothstep } from '../../geometry/scalar.ts';
import { interpolate, quantile, steps } from '../../geometry/series.ts';
import { EASE } from '../cloth/drape.ts';
import { regionAt, SIGN, stepFrom } from '../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Figure, Trunk } from '../figure/types.ts';
import type { FlatLower } from './flat-lower.ts';
import type { Leg } from './legs.ts';
import { CROTCH } from './stance.ts';
import { clothedReach, isTucked, reachToArm, roomUnderTop } from './worn-top.ts';

/** The levels between which a waistband may sit, and how high it may rise to hide an old one. */
const WAIST = { highest: -0.32, lowest: -0.18, toCover: -0.55 };
/** In spans: how far the new waistband overlaps the old one. */
const OVERLAP = 0.05;
/** A loose top hides the hips. They reach at most this share of the thighs' width. */
const WIDEST_HIP = 1.04;
/** Nor are they more than this many times as wide as the waist. */
const HIP_TO_WAIST = 1.45;
/** In spans: the least that a thigh reaches from the spine, however the legs cross. */
const NARROWEST_THIGH = 0.25;

/** In spans: cloth widens by at `most` this much to meet an arm, `over` about this stretch each way. */
const TO_ARM = { most: 0.15, over: 0.5 };

/** Where a lower garment sits. Depths and reaches are the trunk's. */
export interface Seat {
  waistDepth: number;
  /** Photo pixels for each texture pixel, across the hips. */
  scale: number;
  tucksTop: boolean;
  /** From the spine to the body's outline, ease included, from the waist down to the crotch. */
  snugAt(side: Side, depth: number): number;
  /** How far cloth may reach before it would show beside the worn top that hangs over it. */
  roomAt(side: Side, depth: number): number;
}

/** The depth at which the worn trousers or skirt begin to show. */
function wornWaistDepth(body: Body, trunk: Trunk): number {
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

function snugOutline(body: Body, trunk: Trunk, legs: Pair<Leg>, tucksTop: boolean): Seat['snugAt'] {
  const crotchDepth = depthOfLevel(trunk, CROTCH);
  const crotch = sliceAt(trunk, crotchDepth);
  const thighs = forBothSides((side) => {
    const { centre, out, outer } = legs[side](CROTCH);
    const reach =
      SIGN[side] * dot(subtract(stepFrom(centre, out, outer), crotch.centre), crotch.across);
    return Math.max(reach, NARROWEST_THIGH * body.span);
  });
  // Thighs that are spread wide reach into the hips' slices.
  const { reach: waist } = sliceAt(trunk, depthOfLevel(trunk, WAIST.highest));
  const widest = (HIP_TO_WAIST * (waist.left + waist.right)) / 2;
  const ownAt = (side: Side, depth: number) => {
    const hip = Math.min(sliceAt(trunk, depth).reach[side], WIDEST_HIP * thighs[side], widest);
    // A waistband goes round all of a top that is tucked into it.
    const nearWaist = smoothstep(crotchDepth, depthOfLevel(trunk, WAIST.lowest), depth);
    const above = Math.max(hip, tucksTop ? nearWaist * clothedReach(body, trunk, side, depth) : 0);
    return (
      EASE * body.span + interpolate([trunk.depth.hip, crotchDepth], [above, thighs[side]], depth)
    );
  };
  // A hand in a pocket, or one that peeps out from behind the worn cloth, must not be left in the air.
  const gaps = forBothSides((side) =>
    steps(depthOfLevel(trunk, WAIST.lowest), crotchDepth, 12).map((depth) => ({
      depth,
      gap: clamp(
        reachToArm(body, trunk, side, depth, tucksTop) + EASE * body.span - ownAt(side, depth),
        0,
        TO_ARM.most * body.span,
      ),
    })),
  );
  return (side, depth) =>
    ownAt(side, depth) +
    Math.max(...gaps[side].map((at) => at.gap * bump(depth - at.depth, TO_ARM.over * body.span)));
}

export function seatOn(body: Body, { trunk }: Figure, legs: Pair<Leg>, flat: FlatLower): Seat {
  const tucksTop = isTucked(body, trunk);
  const snugAt = snugOutline(body, trunk, legs, tucksTop);
  const scale =
    (snugAt('left', trunk.depth.hip) + snugAt('right', trunk.depth.hip)) /
    (flat.halfWidthAt('left', flat.hipY) + flat.halfWidthAt('right', flat.hipY));
  const natural = clamp(
    trunk.depth.hip - scale * (flat.hipY - flat.waistY),
    depthOfLevel(trunk, WAIST.highest),
    depthOfLevel(trunk, WAIST.lowest),
  );
  return {
    waistDepth: Math.min(natural, wornWaistDepth(body, trunk) - OVERLAP * body.span),
    scale,
    tucksTop,
    snugAt,
    roomAt: (side, depth) => (tucksTop ? Infinity : roomUnderTop(body, trunk, side, depth)),
  };
}
