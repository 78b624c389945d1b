import type { GarmentCut, GarmentLength } from '@ar-clothing/contract';
import { type Body, Region } from '../../../body/types.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { quantile, steps } from '../../../geometry/series.ts';
import { regionAt } from '../../figure/probe.ts';
import { depthOfLevel, onTrunk } from '../../figure/trunk.ts';
import type { Figure } from '../../figure/types.ts';

/** The levels between which each declared hem may fall, and how far it may drop to hide an old one. */
const HEMS: Record<GarmentLength, { from: number; to: number; toCover: number }> = {
  waist: { from: -0.36, to: -0.2, toCover: -0.02 },
  hip: { from: -0.1, to: 0.12, toCover: 0.4 },
  thigh: { from: 0.45, to: 0.65, toCover: 0.72 },
  knee: { from: 0.92, to: 1.1, toCover: 1.2 },
  calf: { from: 1.35, to: 1.6, toCover: 1.7 },
  ankle: { from: 1.85, to: 1.97, toCover: 2.1 },
};
/** In spans: how far the new hem overlaps an old one. */
const HEM_OVERLAP = 0.04;
/** To hide an old hem, a garment is stretched this many times, or failing that, by this many spans. */
const MOST_STRETCH = 1.4;
const ALWAYS_DROPS = 0.3;
/** A hem falls up to `drop` lower on bodies between these girths, or the top would look squat. */
const STOUT = { from: 1.25, to: 1.6, drop: 0.25 };
/** The level that a top rides up to on a lap. */
const ON_LAP = -0.15;

/** The depths at which the worn top ends: where it is shortest, as in an open jacket's front, and longest. */
function wornTopDepths(body: Body, { trunk }: Figure): number[] {
  const depths = steps(0, trunk.depth.knee, 100);
  const bottoms = steps(-0.3, 0.3, 9).map(
    (spans) =>
      depths.findLast(
        (depth) => regionAt(body, onTrunk(trunk, spans * body.span, depth)) === Region.UpperCloth,
      ) ?? 0,
  );
  return [quantile(bottoms, 0.2), quantile(bottoms, 0.9)];
}

/** The hem's depth: near its `natural` one, within its declared length, and over an old hem close by. */
export function chooseHem(
  body: Body,
  figure: Figure,
  { kind, length }: GarmentCut,
  natural: number,
  isPaired: boolean,
): number {
  const { trunk, girth, seated } = figure;
  const { from, to, toCover } = HEMS[length];
  const drop = length === 'hip' ? STOUT.drop * smoothstep(STOUT.from, STOUT.to, girth) : 0;
  const hung = clamp(natural, depthOfLevel(trunk, from), depthOfLevel(trunk, to + drop));
  const declared = length === 'hip' ? mix(hung, depthOfLevel(trunk, ON_LAP), seated) : hung;
  if (isPaired) return declared;
  const worn = wornTopDepths(body, figure);
  if (kind === 'dress')
    worn.push(depthOfLevel(trunk, Math.max(body.wornHem.left, body.wornHem.right)));
  const stretched = Math.max(MOST_STRETCH * natural, declared + ALWAYS_DROPS * body.span);
  const furthest = Math.min(depthOfLevel(trunk, toCover), stretched);
  const covering = worn.map((depth) => depth + HEM_OVERLAP * body.span);
  return Math.max(declared, ...covering.filter((depth) => depth <= furthest));
}
