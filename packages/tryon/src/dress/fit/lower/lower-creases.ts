import { between, type Side } from '../../../geometry/point.ts';
import { atIndex } from '../../../geometry/polyline.ts';
import { mix, smoothstep } from '../../../geometry/scalar.ts';
import { interpolate } from '../../../geometry/series.ts';
import { type Family, layCreases, type Surface } from '../../cloth/creases.ts';
import type { Crease } from '../../cloth/relief.ts';
import { bendOf } from '../../figure/limb.ts';
import { SHORTS, type TrouserRow } from './trouser-rows.ts';
import type { Wearer } from './types.ts';

/** In radians: a knee that counts as straight, and as fully bent. */
const KNEE = { straight: 0.15, bent: 0.8 };
/** A hem below these positions starts to rest on the shoe, and lies on it. */
const ON_SHOE = { from: 1.8, to: 2.05 };

/**
 * One half of a pair of trousers, from the inseam (-1) to the side seam (1), by position along the
 * leg. The knee is `bent` from 0 to 1, and `crook` is the edge on the inside of the bend.
 */
function trouserFamilies(hem: number, bent: number, crook: number, seated: number): Family[] {
  const fanningFromFork: Family = {
    count: 3,
    first: [-0.8, 0.1, 0.4, -0.06],
    last: [-1.1, 0.3, 0.7, 0.18],
    widths: [0.014, 0.036],
    steepness: mix(0.27, 0.5, seated),
    sag: 0.04,
  };
  const pulledFromFork: Family = {
    count: 2,
    first: [-1.1, 0.26, 0.5, 0.55],
    last: [-1.2, 0.48, 0, 0.85],
    widths: [0.02, 0.055],
    steepness: 0.36,
    sag: 0.05,
  };
  const hangingFromHip: Family = {
    count: 1,
    first: [0.9, 0.1, 0.1, 0.95],
    last: [0.7, 0.2, 0.5, 0.95],
    widths: [0.025, 0.06],
    steepness: 0.36,
    peak: 0.55,
  };
  const thigh = [fanningFromFork, pulledFromFork, hangingFromHip];
  if (hem < SHORTS) return thigh;

  const fanningFromKnee: Family = {
    count: 4,
    first: [1.3 * crook, 0.88, -0.5 * crook, 0.72],
    last: [1.3 * crook, 1.16, -0.6 * crook, 1.28],
    widths: [0.013, 0.036],
    steepness: mix(0.4, 0.8, bent),
    sag: 0.07,
  };
  const hangingFromKnee: Family = {
    count: 2,
    first: [-0.1, 1.05, -0.8, hem - 0.1],
    last: [0.5, 1.05, 0.3, hem - 0.05],
    widths: [0.02, 0.05],
    steepness: 0.45,
    peak: 0.5,
  };
  const breaking = mix(0.25, 0.75, smoothstep(ON_SHOE.from, ON_SHOE.to, hem));
  const breakingOverShoe: Family = {
    count: 2,
    first: [1.3, hem - 0.42, -0.9, hem - 0.24],
    last: [1.3, hem - 0.2, -1, hem - 0.06],
    widths: [0.016, 0.036],
    steepness: breaking,
    sag: 0.1,
    peak: 0.45,
  };
  return [...thigh, fanningFromKnee, hangingFromKnee, breakingOverShoe];
}

/** The folds of one half of a pair of trousers. */
export function trouserCreases(
  { body, legs, figure }: Wearer,
  rows: TrouserRow[],
  side: Side,
  hem: number,
): Crease[] {
  const positions = rows.map(({ position }) => position);
  const [inners, outers] = [rows.map(({ inner }) => inner), rows.map(({ outer }) => outer)];
  const surface: Surface = (across, along) => {
    const index = interpolate(positions, [...positions.keys()], along);
    return between(atIndex(inners, index), atIndex(outers, index), (across + 1) / 2);
  };
  const [hip, knee, ankle] = [0, 1, 2].map((position) => legs[side](position).centre);
  const { angle, inside } = bendOf({
    joints: [hip, knee, ankle],
    outward: side === 'left' ? 1 : -1,
  });
  const bent = Math.max(smoothstep(KNEE.straight, KNEE.bent, angle), figure.seated);
  const crook = inside === 'outer' && angle > KNEE.straight ? 1 : -1;
  return layCreases(trouserFamilies(hem, bent, crook, figure.seated), surface, body.span, knee.x);
}

/** The folds of a skirt, on a surface that runs from side to side, by position along the legs. */
export function skirtCreases({ body, figure }: Wearer, surface: Surface, hem: number): Crease[] {
  const { seated } = figure;
  // It hangs from the hips (0), or from the knees (1) of someone who sits.
  const heldAt = seated;
  const hanging: Family = {
    count: 6,
    first: [-0.9, heldAt, -0.95, hem + 0.4],
    last: [0.9, heldAt, 0.95, hem + 0.4],
    widths: [0.025, 0.09],
    steepness: hem > heldAt ? 0.55 : 0,
    peak: 0.6,
  };
  const slungBetweenLegs: Family = {
    count: 4,
    first: [-0.85, 0.2, 0.85, 0.2],
    last: [-0.8, 1.05, 0.8, 1.05],
    widths: [0.05, 0.05],
    steepness: 0.7 * seated,
    sag: 0.16,
    peak: 0.5,
  };
  return layCreases([hanging, slungBetweenLegs], surface, body.span, body.pose.hip.left.x);
}
