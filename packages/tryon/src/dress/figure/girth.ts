import type { Body } from '../../body/types.ts';
import { distance, type Pair, SIDES } from '../../geometry/point.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { interpolate, median, quantile } from '../../geometry/series.ts';
import { type LimbShape, POSITIONS, usualRadius, usualSide } from './anatomy.ts';
import type { Sighting } from './limb-edges.ts';
import type { Flank } from './trunk-width.ts';
import { levelOfDepth } from './trunk.ts';
import type { Column } from './types.ts';

/** Bodies run from this much thinner to this much stouter than the average. */
const GIRTH = { least: 0.85, most: 1.65 };
/** Away from the joints' own ends, a bare limb tells its thickness. */
const TELLING = { from: 0.4, to: 1.7 };
/** The levels whose outline tells the trunk's width. */
const TORSO = { from: -0.6, to: 0.1 };
/**
 * Of the width by which worn cloth exceeds the average body, this share is taken for body; and this
 * is how much one slice of such cloth counts, where one cut across bare skin counts 1.
 */
const CLOTH = {
  close: { body: 1, say: 1.5 },
  top: { body: 0.85, say: 1 },
  dress: { body: 0.6, say: 0.5 },
  coat: { body: 0.3, say: 0.3 },
};
const USUAL = 1.05;
/** The share of the narrowest close outline that is surely body. */
const PROVEN = 0.96;
/** How much the joints alone count, and the girth that goes with the distance between the hips' in spans. */
const JOINTS = { say: 5, hips: [0.53, 0.57, 0.7], girths: [0.97, USUAL, 1.36] };

/** By the shoulders' breadth over the spine's length: how much more girth than its joints show a frame can carry. */
const FRAME = { breadths: [0.62, 0.85], carries: [0.18, 0.46] };

interface Clue {
  girth: number;
  say: number;
}

/** How many times thicker than the average each whole cut across a limb's skin is. */
export const bareGirths = ({ span }: Body, shape: LimbShape, sightings: Sighting[]): number[] =>
  sightings.flatMap(({ outer, inner, isBare }, i) => {
    const at = POSITIONS[i];
    const isTelling = isBare && at > TELLING.from && at < TELLING.to;
    if (!isTelling || outer === undefined || inner === undefined) return [];
    return (outer + inner) / (2 * span * usualRadius(shape, at));
  });

/** The median of a limb's own clues, drawn towards the body's girth when they are few. */
export const limbGirth = (bare: number[], girth: number): number =>
  clamp(median([...bare, girth, girth, girth]), 0.8 * GIRTH.least, GIRTH.most);

/**
 * How much stouter than the average the trunk is: from its joints, its bare limbs and its outline,
 * which counts for as much as the cloth there is close. No body is wider than its clothes.
 */
export function estimateGirth(
  { span, pose }: Body,
  column: Column,
  flanks: Pair<Flank>[],
  bare: number[],
  breadth: number,
): number {
  const byJoints = interpolate(
    JOINTS.hips,
    JOINTS.girths,
    distance(pose.hip.left, pose.hip.right) / span,
  );
  const slices = flanks.flatMap((flank, i) => {
    const level = levelOfDepth(column, i * column.spacing);
    const usual = span * breadth * usualSide(level);
    return level > TORSO.from && level < TORSO.to ? [{ ...flank, usual }] : [];
  });
  const outlines = slices.flatMap(({ usual, ...flank }) => {
    const seen = SIDES.map((side) => flank[side]).filter(({ isSeen }) => isSeen);
    if (seen.length === 0) return [];
    const ratio = seen.reduce((sum, { outline }) => sum + outline, 0) / (seen.length * usual);
    const { body, say } = CLOTH[seen[0].kind];
    return {
      isClose: seen[0].kind === 'close',
      girth: Math.min(ratio, mix(byJoints, Math.min(ratio, GIRTH.most), body)),
      say: (say * seen.length) / 2,
    };
  });
  const clues: Clue[] = [
    { girth: byJoints, say: JOINTS.say },
    ...bare.map((girth) => ({ girth, say: Math.min(1, (2 * JOINTS.say) / bare.length) })),
    ...outlines,
  ];
  const total = clues.reduce((sum, { say }) => sum + say, 0);
  const likely = clues.reduce(
    (sum, { girth, say }) => sum + (say * Math.min(girth, GIRTH.most)) / total,
    0,
  );
  const rooms = slices.map(
    ({ left, right, usual }) => (left.outline + right.outline) / (2 * usual),
  );
  // Skin, or a waistband, proves a stout body whatever its limbs and joints say.
  const close = outlines.filter(({ isClose }) => isClose).map(({ girth }) => girth);
  const proven = close.length > 2 ? PROVEN * quantile(close, 0.15) : 0;
  const most = byJoints + interpolate(FRAME.breadths, FRAME.carries, span / column.depth.hip);
  return clamp(
    Math.min(Math.max(likely, proven), most, quantile(rooms, 0.15)),
    GIRTH.least,
    GIRTH.most,
  );
}
