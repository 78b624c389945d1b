import type { GarmentCut, GarmentLength } from '@ar-clothing/contract';
import { Region, type Body } from '../../body/types.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { quantile, steps, valueAt } from '../../geometry/series.ts';
import { regionAt } from '../figure/probe.ts';
import { breadthOf, depthOfLevel, fromShoulders, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Arm, Figure } from '../figure/types.ts';
import type { FlatTorso } from './flat-torso.ts';

/** How large the garment is on this body, and how far down it each row of the flat-lay lands. */
export interface Hang {
  /** Photo pixels for each texture pixel, across the middle of the chest. */
  scale: number;
  hemDepth: number;
  depthAt(y: number): number;
}

/** The levels between which each declared hem may fall, and how far it may drop to hide an old one. */
const HEMS: Record<GarmentLength, { from: number; to: number; toCover: number }> = {
  waist: { from: -0.36, to: -0.2, toCover: 0.08 },
  hip: { from: -0.14, to: 0.1, toCover: 0.45 },
  thigh: { from: 0.45, to: 0.65, toCover: 0.9 },
  knee: { from: 0.92, to: 1.1, toCover: 1.2 },
  calf: { from: 1.35, to: 1.6, toCover: 1.7 },
  ankle: { from: 1.85, to: 1.97, toCover: 2.05 },
};
/** The print may be this much smaller or larger than the chest's width alone would make it. */
const PRINT_SCALE = { least: 0.88, most: 1.22 };
/** Over the chest, height and width scales differ by at most this share, so prints stay round. */
const MOST_SQUASH = 0.06;
/** The chest ends this many chest widths below the neck. */
const CHEST_LENGTH = 0.9;
/** Below the chest, cloth is squeezed or stretched at most this much to reach its hem. */
const SKIRT_STRETCH = { least: 0.45, most: 1.9 };
/** In spans: how far the new hem overlaps an old one. */
const HEM_OVERLAP = 0.04;
/** Thighs count as spread at this many times the width of the hips. */
const SPREAD_THIGHS = 1.3;
const ROWS = 64;

/** The depth at which the worn top ends. */
function wornHemDepth(body: Body, { trunk }: Figure): number {
  const depths = steps(0, trunk.depth.ankle, 200);
  const bottoms = steps(-0.85, 0.85, 15).map(
    (share) =>
      depths.findLast((depth) => {
        const reach = sliceAt(trunk, depth).reach[share < 0 ? 'left' : 'right'];
        return regionAt(body, onTrunk(trunk, share * reach, depth)) === Region.UpperCloth;
      }) ?? 0,
  );
  return quantile(bottoms, 0.9);
}

/** A top rides up over spread thighs, and over a hand in a pocket. */
function ridesUp({ span }: Body, { trunk, arms }: Figure, from: number, to: number): boolean {
  const [hips, thighs] = [from, to].map((depth) => sliceAt(trunk, depth).reach);
  const isPocketed = ({ showsHand, isBehind, joints }: Arm) =>
    !showsHand && !isBehind && Math.abs(fromShoulders(trunk, joints[2]).depth - from) < 0.4 * span;
  return (
    thighs.left + thighs.right > SPREAD_THIGHS * (hips.left + hips.right) ||
    isPocketed(arms.left) ||
    isPocketed(arms.right)
  );
}

export function hangOn(
  body: Body,
  figure: Figure,
  flat: FlatTorso,
  { kind, length }: GarmentCut,
): Hang {
  const { trunk, shoulders } = figure;
  const neckDepth =
    (fromShoulders(trunk, shoulders.left.neck).depth +
      fromShoulders(trunk, shoulders.right.neck).depth) /
    2;
  const chestY = Math.max(flat.armpitY.left, flat.armpitY.right);
  const flatChest = flat.halfWidthAt('left', chestY) + flat.halfWidthAt('right', chestY);
  const { reach } = sliceAt(trunk, 0.55 * body.span);
  const byWidth = (reach.left + reach.right) / flatChest;
  const flatLength = flat.hemY - flat.neckY;

  const hems = HEMS[length];
  const natural = neckDepth + (byWidth / breadthOf(figure.turn)) * flatLength;
  const [highest, lowest] = [depthOfLevel(trunk, hems.from), depthOfLevel(trunk, hems.to)];
  const isHitched = length === 'hip' && ridesUp(body, figure, highest, lowest);
  const declared = isHitched ? highest : clamp(natural, highest, lowest);
  const wornHems = [wornHemDepth(body, figure)];
  if (kind === 'dress')
    wornHems.push(depthOfLevel(trunk, Math.max(body.wornHem.left, body.wornHem.right)));
  const covering = wornHems
    .map((depth) => depth + HEM_OVERLAP * body.span)
    .filter((depth) => depth <= depthOfLevel(trunk, hems.toCover));
  const wanted = Math.max(declared, ...covering);

  const byLength = (wanted - neckDepth) / flatLength;
  const scale = clamp(byLength, PRINT_SCALE.least * byWidth, PRINT_SCALE.most * byWidth);
  const chestScale = clamp(byLength, (1 - MOST_SQUASH) * scale, (1 + MOST_SQUASH) * scale);

  // Rows keep the chest's scale, then ease into whatever scale brings the hem to its place.
  const chestEnd = Math.min((CHEST_LENGTH * flatChest) / flatLength, 0.6);
  const eased = steps(0, 1, ROWS).map((t) => smoothstep(chestEnd - 0.12, chestEnd + 0.2, t));
  const lowerShare = eased.slice(1).reduce((sum, share) => sum + share) / (ROWS - 1);
  const lowerScale = clamp(
    chestScale + (byLength - chestScale) / lowerShare,
    SKIRT_STRETCH.least * scale,
    SKIRT_STRETCH.most * scale,
  );
  const rowHeight = flatLength / (ROWS - 1);
  const depths = [neckDepth];
  for (let row = 1; row < ROWS; row++) {
    depths.push(depths[row - 1] + rowHeight * mix(chestScale, lowerScale, eased[row]));
  }

  return {
    scale,
    hemDepth: depths[ROWS - 1],
    depthAt: (y) =>
      valueAt(depths, (y - flat.neckY) / rowHeight) +
      chestScale * Math.min(0, y - flat.neckY) +
      Math.min(chestScale, lowerScale) * Math.max(0, y - flat.hemY),
  };
}
