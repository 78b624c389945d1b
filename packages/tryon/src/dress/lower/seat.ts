import { Region, type Body } from '../../body/types.ts';
import {
  scale as scaled,
  between,
  distance,
  dot,
  forBothSides,
  type Pair,
  type Point,
  type Side,
  SIDES,
  subtract,
  turned,
} from '../../geometry/point.ts';
import { clamp, smoothstep } from '../../geometry/scalar.ts';
import { interpolate, median, quantile, steps } from '../../geometry/series.ts';
import { EASE } from '../cloth/drape.ts';
import { regionAt, SIGN, stepFrom, walk } from '../figure/probe.ts';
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
/** A worn top that hangs below this level would hide too much, and is tucked in. */
const TUNIC = 0.25;
/** The thighs' drop over the shins' length when someone stands, and when they sit or lunge. */
const THIGH_DROP = { standing: 0.8, seated: 0.5 };
/** In spans: how far below the model's fork a seated person's may be. */
const LOWEST_FORK = 0.14;
/** By position on the legs: how far the front of the cloth faces up, standing and seated. */
const UPTURN = {
  at: [-0.35, -0.1, 0.18, 0.45, 0.85, 1, 1.2, 1.7],
  standing: [0.15, 0.1, -0.25, 0.1, 0, 0.1, -0.2, -0.25],
  seated: [-0.4, -0.3, 0.2, 0.55, 0.55, 0.25, -0.4, -0.45],
};

/** Where a lower garment sits. Depths and reaches are the trunk's. */
export interface Seat {
  waistDepth: number;
  /** Photo pixels for each texture pixel, across the hips. */
  scale: number;
  tucksTop: boolean;
  /** Where the legs part, in the photo. */
  fork: Point;
  /** From 0 to 1: how far the thighs are raised, as when sitting. */
  seated: number;
  /** From the spine to the body's outline, ease included, from the waist down to the crotch. */
  snugAt(side: Side, depth: number): number;
  /** How far cloth may reach before it would show beside the worn top that hangs over it. */
  roomAt(side: Side, depth: number): number;
}

export const upturnAt = ({ seated }: Seat, position: number): number =>
  (1 - seated) * interpolate(UPTURN.at, UPTURN.standing, position) +
  seated * interpolate(UPTURN.at, UPTURN.seated, position);

function seatedOf(legs: Pair<Leg>): number {
  const [left, right] = SIDES.map((side) => {
    const [hip, knee, ankle] = [0, 1, 2].map((position) => legs[side](position).centre);
    return (knee.y - hip.y) / distance(knee, ankle);
  });
  return smoothstep(THIGH_DROP.standing, THIGH_DROP.seated, (left + right) / 2);
}

/** Between the thighs. Someone who sits shows the seat of their trousers below that. */
function forkOf(body: Body, { trunk }: Figure, legs: Pair<Leg>, seated: number): Point {
  const [left, right] = SIDES.map((side) => legs[side](CROTCH)).map(({ centre, out, inner }) =>
    stepFrom(centre, out, -inner),
  );
  const down = turned(sliceAt(trunk, trunk.depth.hip).across);
  const onLap = [Region.LowerCloth, Region.UpperCloth, Region.LeftArm, Region.RightArm];
  const { length } = walk(body, between(left, right), down, onLap, LOWEST_FORK * body.span);
  return stepFrom(between(left, right), down, seated * length);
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
  const tucksTop =
    median(
      steps(-0.3, 0.3, 7).map((across) =>
        Number(
          regionAt(body, onTrunk(trunk, across * body.span, depthOfLevel(trunk, TUNIC))) ===
            Region.UpperCloth,
        ),
      ),
    ) > 0;
  const outlineAt = (side: Side, depth: number) => {
    const { centre, across, reach } = sliceAt(trunk, depth);
    const outwards = scaled(across, SIGN[side]);
    return walk(
      body,
      centre,
      outwards,
      [Region.UpperCloth, Region.LowerCloth],
      reach[side] + 0.1 * body.span,
    );
  };
  const snugAt = (side: Side, depth: number) => {
    const { reach } = sliceAt(trunk, depth);
    const hip = Math.min(reach[side], WIDEST_HIP * thighs[side], widest);
    // A waistband goes round all of a top that is tucked into it.
    const above = tucksTop
      ? Math.max(
          hip,
          outlineAt(side, depth).length *
            smoothstep(crotchDepth, depthOfLevel(trunk, WAIST.lowest), depth),
        )
      : hip;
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
    const isUnderTop = !tucksTop && edge > 20 && regions[edge - 2] === Region.UpperCloth;
    return isUnderTop ? lengths[edge] - TUCK * body.span : Infinity;
  };
  const seated = seatedOf(legs);
  return {
    waistDepth: Math.min(natural, toCover),
    fork: forkOf(body, figure, legs, seated),
    seated,
    tucksTop,
    scale,
    snugAt,
    roomAt,
  };
}
