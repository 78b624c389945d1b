import type { GarmentCut, GarmentLength } from '@ar-clothing/contract';
import { Region, type Body } from '../../body/types.ts';
import { SIDES, type Point } from '../../geometry/point.ts';
import { clamp, smoothstep } from '../../geometry/scalar.ts';
import { quantile, steps } from '../../geometry/series.ts';
import { locate } from '../figure/limb.ts';
import { regionAt } from '../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';

/** The levels between which each declared hem may fall, and how far it may drop to hide an old one. */
const HEMS: Record<GarmentLength, { from: number; to: number; toCover: number }> = {
  waist: { from: -0.38, to: -0.2, toCover: -0.02 },
  hip: { from: -0.12, to: 0.1, toCover: 0.46 },
  thigh: { from: 0.45, to: 0.65, toCover: 0.72 },
  knee: { from: 0.92, to: 1.1, toCover: 1.2 },
  calf: { from: 1.35, to: 1.6, toCover: 1.7 },
  ankle: { from: 1.85, to: 1.97, toCover: 2.05 },
};
/** In spans: how far the new hem overlaps an old one. */
const HEM_OVERLAP = 0.04;
/** To hide an old hem, a garment is stretched this many times, or failing that, by this many spans. */
const MOST_STRETCH = 1.4;
const ALWAYS_DROPS = 0.3;
/** A hip-length top that is cut long goes on down to this level, if it needs no more stretch than this. */
const CUT_LONG = { toCover: 0.64, stretch: 1.25 };
/** Hips between these widths in spans let a hem fall up to `drop` lower, or the top would look squat. */
const FULL_HIPS = { from: 1.25, to: 1.6, drop: 0.25 };
/** The level that a top rides up to, unless the worn one ends lower. */
const HITCHED = -0.22;
/** Seen from the front, a seated thigh is shorter than this share of the trunk. */
const SEATED_THIGH = 0.55;
/** Cloth within this many radii of a forearm is its sleeve. */
const SLEEVE_RADII = 1.3;
/** Thighs count as spread at this many times the width of the hips. */
const SPREAD_THIGHS = 1.3;

/** The depths at which the worn top ends: where it is shortest, as in an open jacket's front, and longest. */
function wornTopDepths(body: Body, { trunk, arms }: Figure): number[] {
  const isSleeve = (p: Point) =>
    SIDES.some((side) => {
      const { position, radii } = locate(arms[side], p);
      return (
        !arms[side].isBehind &&
        position > 1 &&
        (position <= body.wornSleeve[side] || arms[side].endsInPocket) &&
        radii < SLEEVE_RADII
      );
    });
  const depths = steps(0, trunk.depth.knee, 140);
  const bottoms = steps(-0.85, 0.85, 15).map(
    (share) =>
      depths.findLast((depth) => {
        const reach = sliceAt(trunk, depth).reach[share < 0 ? 'left' : 'right'];
        const p = onTrunk(trunk, share * reach, depth);
        return regionAt(body, p) === Region.UpperCloth && !isSleeve(p);
      }) ?? 0,
  );
  return [quantile(bottoms, 0.2), quantile(bottoms, 0.9)];
}

const hasHandInPocket = ({ arms }: Figure) => SIDES.some((side) => arms[side].endsInPocket);

/** A top rides up over a lap, over spread thighs, and over a hand in a pocket. */
function ridesUp(figure: Figure, from: number, to: number): boolean {
  const { trunk } = figure;
  const [hips, thighs] = [from, to].map((depth) => sliceAt(trunk, depth).reach);
  const isSeated = trunk.depth.knee - trunk.depth.hip < SEATED_THIGH * trunk.depth.hip;
  return (
    isSeated ||
    hasHandInPocket(figure) ||
    thighs.left + thighs.right > SPREAD_THIGHS * (hips.left + hips.right)
  );
}

/** The hem's depth: near its `natural` one, within its declared length, and over an old hem close by. */
export function chooseHem(
  body: Body,
  figure: Figure,
  { kind, length }: GarmentCut,
  natural: number,
): number {
  const { trunk } = figure;
  const { from, to, toCover } = HEMS[length];
  const { reach } = sliceAt(trunk, trunk.depth.hip);
  const fullness = smoothstep(FULL_HIPS.from, FULL_HIPS.to, (reach.left + reach.right) / body.span);
  const drop = length === 'hip' ? FULL_HIPS.drop * fullness : 0;
  const [highest, lowest] = [depthOfLevel(trunk, from), depthOfLevel(trunk, to + drop)];
  const isHitched = length === 'hip' && ridesUp(figure, highest, lowest);
  const worn = wornTopDepths(body, figure);
  if (kind === 'dress')
    worn.push(depthOfLevel(trunk, Math.max(body.wornHem.left, body.wornHem.right)));
  const declared = clamp(natural, highest, lowest);
  const stretched = Math.max(MOST_STRETCH * natural, declared + ALWAYS_DROPS * body.span);
  const furthest = Math.max(
    Math.min(depthOfLevel(trunk, toCover), stretched),
    length === 'hip'
      ? Math.min(depthOfLevel(trunk, CUT_LONG.toCover), CUT_LONG.stretch * natural)
      : 0,
  );
  // A hem stops short of a pocket, so that the sleeve is seen to go into it.
  const overlap = (hasHandInPocket(figure) ? -1 : 1) * HEM_OVERLAP * body.span;
  const covering = worn.map((depth) => depth + overlap).filter((depth) => depth <= furthest);
  return Math.max(isHitched ? depthOfLevel(trunk, HITCHED) : declared, ...covering);
}
