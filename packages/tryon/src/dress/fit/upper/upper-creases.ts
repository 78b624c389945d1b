import type { Body } from '../../../body/types.ts';
import {
  add,
  between,
  distance,
  forBothSides,
  scale,
  SIDES,
  unit,
} from '../../../geometry/point.ts';
import { atIndex } from '../../../geometry/polyline.ts';
import { mix, smoothstep } from '../../../geometry/scalar.ts';
import { type Family, layCreases, type Surface } from '../../cloth/creases.ts';
import type { Crease } from '../../cloth/relief.ts';
import { bendOf, frameAt, reachAt } from '../../figure/limb.ts';
import { SIGN, stepFrom } from '../../figure/probe.ts';
import { onTrunk, sliceAt } from '../../figure/trunk.ts';
import type { Edge, Figure, Limb } from '../../figure/types.ts';
import { LOOSE_CUT } from '../drape.ts';

/** In spans: the armpits lie this far below the shoulder joints. */
const ARMPIT = 0.5;
/** In spans: one side of the trunk is this much shorter than the other as its cloth starts to gather, and when it has. */
const LEAN = { from: 0.005, to: 0.05 };
/** In radians: an elbow that counts as straight, and as fully bent. */
const ELBOW = { straight: 0.3, bent: 1.3 };
/** The crook lies no further from the elbow than the arm's radius over this. */
const SHARPEST_CROOK = 0.55;

/**
 * One half of a top or dress, from the spine (0) to the side (1), in spans below the shoulders.
 * `raised` is how far its arm is lifted, and `gathered` how far the body leans to it, from 0 to 1.
 */
function trunkFamilies(waist: number, hem: number, raised: number, gathered: number): Family[] {
  const pull = 0.6 * raised;
  const pinchedAtArmpit: Family = {
    count: 2,
    first: [1, 0.52, 0.55, 0.2],
    last: [1.05, 0.42, 0.85, 0],
    widths: [0.012, 0.034],
    steepness: 0.5 * (1 - raised),
    sag: 0.08,
  };
  const pulledFromArmpit: Family = {
    count: 2,
    first: [0.95, 0.45, 0.35 - pull, 1.05],
    last: [1.1, 0.6, 0.7 - pull, 1.3],
    widths: [0.02, 0.06],
    steepness: mix(0.5, 0.75, raised),
    sag: 0.06,
  };
  const hangingFromChest: Family = {
    count: 2,
    first: [0.4, 0.55, -0.05, waist + 0.55],
    last: [0.8, 0.6, 0.95, waist + 0.55],
    widths: [0.035, 0.115],
    steepness: 0.36 * (1 - gathered),
    peak: 0.65,
  };
  const gatheredAboveHip: Family = {
    count: 3,
    first: [1.25, waist - 0.75, 0.3, waist - 0.3],
    last: [1.25, waist - 0.25, 0, waist - 0.05],
    widths: [0.02, 0.055],
    steepness: 0.55 * gathered,
    sag: 0.07,
  };
  const rumples: Family = {
    count: 4,
    first: [0.75, 0.1, 0.3, 0.45],
    last: [0.7, waist - 0.4, 0.1, waist],
    widths: [0.022, 0.04],
    steepness: 0.15,
    sag: 0.07,
    peak: 0.5,
  };
  const hangingFromHip: Family = {
    count: 2,
    first: [0.45, waist - 0.2, 0.05, hem + 0.5],
    last: [0.95, waist - 0.2, 1.1, hem + 0.5],
    widths: [0.03, 0.1],
    steepness: 0.45 * smoothstep(0.3, 1, hem - waist),
    peak: 0.6,
  };
  return [
    pinchedAtArmpit,
    pulledFromArmpit,
    hangingFromChest,
    hangingFromHip,
    gatheredAboveHip,
    rumples,
  ];
}

/** The folds of a top or dress whose hem is at a depth. */
export function trunkCreases(
  { span, pose }: Body,
  { trunk, arms }: Figure,
  hemDepth: number,
): Crease[] {
  const lengths = forBothSides((side) => distance(pose.shoulder[side], pose.hip[side]));
  const longest = Math.max(lengths.left, lengths.right);
  return SIDES.flatMap((side) => {
    const surface: Surface = (across, along) => {
      const { reach } = sliceAt(trunk, Math.max(along, ARMPIT) * span);
      return onTrunk(trunk, SIGN[side] * across * reach[side], along * span);
    };
    const families = trunkFamilies(
      Math.min(hemDepth, trunk.depth.hip) / span,
      hemDepth / span,
      smoothstep(0.85, 0, frameAt(arms[side], 0).along.y),
      smoothstep(LEAN.from, LEAN.to, (longest - lengths[side]) / span),
    );
    return layCreases(families, surface, span, pose.shoulder[side].x + hemDepth);
  });
}

/** A sleeve, from its inner edge (-1) to its outer (1), by position along the arm. */
function sleeveFamilies(arm: Limb, end: number): Family[] {
  const roundFromArmpit: Family = {
    count: 2,
    first: [-1.2, 0.42, 0.5, -0.05],
    last: [-1.2, 0.55, 0.9, 0.3],
    widths: [0.015, 0.05],
    steepness: 0.42,
    sag: 0.08,
  };
  const hangingFromShoulder: Family = {
    count: 1,
    first: [0.5, 0.1, -0.3, 1],
    last: [0.8, 0.1, 0.2, 1],
    widths: [0.025, 0.055],
    steepness: 0.35,
    peak: 0.55,
  };
  if (end <= 1) return [roundFromArmpit, hangingFromShoulder];

  const { angle, inside } = bendOf(arm);
  const bent = smoothstep(ELBOW.straight, ELBOW.bent, angle);
  const crook = inside === 'outer' && angle > ELBOW.straight ? 1 : -1;
  const spirallingDown: Family = {
    count: 2,
    first: [1.1, 0.25, -0.8, 0.75],
    last: [1.2, 0.6, -0.8, 0.95],
    widths: [0.02, 0.05],
    steepness: mix(0.34, 0.22, bent),
    sag: 0.05,
    peak: 0.5,
  };
  const fanningFromCrook: Family = {
    count: 4,
    first: [1.3 * crook, mix(0.8, 0.92, bent), -0.8 * crook, 0.55],
    last: [1.3 * crook, mix(1.15, 1.08, bent), -0.8 * crook, 1.45],
    widths: [0.016, 0.045],
    steepness: mix(0.42, 0.75, bent),
    sag: 0.06,
  };
  const stackedAtCuff: Family = {
    count: 2,
    first: [1.5, end - 0.62, -1.1, end - 0.32],
    last: [1.5, end - 0.28, -1.1, end - 0.14],
    widths: [0.018, 0.035],
    steepness: 0.42,
    sag: 0.08,
    peak: 0.4,
  };
  return [roundFromArmpit, spirallingDown, fanningFromCrook, stackedAtCuff];
}

/** The folds of a sleeve that ends at a position along the arm. */
export function sleeveCreases(arm: Limb, end: number, span: number): Crease[] {
  const [upper, lower] = [0, 2].map((position) => frameAt(arm, position).out);
  const { angle, inside } = bendOf(arm);
  // The edges of the two bones meet in a corner in the crook, and go round the point of the elbow.
  const edgeOf = (edge: Edge) => {
    const corner = edge === inside ? 1 / Math.max(Math.cos(angle / 2), SHARPEST_CROOK) : 1;
    return [upper, scale(unit(add(upper, lower)), corner), lower].map((out, joint) => {
      const reach = reachAt(arm, edge, joint) + (LOOSE_CUT / 2) * span;
      return stepFrom(arm.joints[joint], out, edge === 'outer' ? reach : -reach);
    });
  };
  const [inner, outer] = [edgeOf('inner'), edgeOf('outer')];
  const surface: Surface = (across, along) =>
    between(atIndex(inner, along), atIndex(outer, along), (across + 1) / 2);
  return layCreases(sleeveFamilies(arm, end), surface, span, arm.joints[1].x);
}
