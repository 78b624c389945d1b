import type { Sleeve } from '@ar-clothing/contract';
import type { Body } from '../../../body/types.ts';
import type { Tube } from '../../../garment/types.ts';
import { distance, forBothSides, type Pair, SIDES } from '../../../geometry/point.ts';
import { lengthOf } from '../../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import type { Figure } from '../../figure/types.ts';
import type { FlatTorso } from './flat-torso.ts';
import type { Hang } from './hang.ts';

/** The positions between which each declared cuff may fall, and how far it may go to hide an old one. */
const CUFFS: Record<Sleeve, { from: number; to: number; toCover: number }> = {
  none: { from: 0, to: 0, toCover: 0 },
  short: { from: 0.3, to: 0.75, toCover: 0.92 },
  three_quarter: { from: 1.35, to: 1.55, toCover: 1.72 },
  long: { from: 1.99, to: 2.06, toCover: 2.55 },
};
/** How far along the arm a new cuff overlaps an old one. */
const CUFF_OVERLAP = 0.07;
/** To hide an old sleeve, a new one is stretched to at most this many times its length. */
const MOST_STRETCH = 1.35;
/** A short sleeve that is cut long enough hides a worn one down to here. */
const TO_ELBOW = 1.1;
/** A sleeve's outer edge starts about this far along the arm before the shoulder joint. */
const SHOULDER_CAP = 0.15;
/** Between these lengths, in chest widths, a cap becomes a true short sleeve, which reaches `least`. */
const SHORT_SLEEVE = { cap: 0.38, full: 0.48, least: 0.55 };
/** A sleeve runs on to here where it passes beneath the other arm or behind the trunk. */
const OUT_OF_SIGHT = { tucked: 2.3, behind: 2.2 };

/** Where each cuff falls along its arm. Both are lengthened to hide the worn ones, or neither is. */
export function chooseCuffs(
  body: Body,
  figure: Figure,
  sleeve: Sleeve,
  tubes: Pair<Tube>,
  flat: FlatTorso,
  hang: Hang,
): Pair<number> {
  const { arms } = figure;
  const { from, to, toCover } = CUFFS[sleeve];
  const upperArm = Math.max(
    ...SIDES.map((side) => distance(arms[side].joints[0], arms[side].joints[1])),
  );
  const flatLength = (lengthOf(tubes.left.outer) + lengthOf(tubes.right.outer)) / 2;
  // A roomy cut is scaled down to the body, and its sleeves must not shrink to caps with it.
  const fullness = smoothstep(SHORT_SLEEVE.cap, SHORT_SLEEVE.full, flatLength / flat.chestWidth);
  const least = Math.max(from, mix(CUFFS.short.from, SHORT_SLEEVE.least, fullness));
  const natural = (flatLength * hang.scale) / upperArm - SHOULDER_CAP;
  const declared = clamp(natural, least, to);

  const covering = forBothSides((side) => Math.max(declared, body.wornSleeve[side] + CUFF_OVERLAP));
  const stretched = Math.min(toCover, MOST_STRETCH * (declared + SHOULDER_CAP) - SHOULDER_CAP);
  const furthest = sleeve === 'long' ? toCover : Math.max(stretched, Math.min(natural, TO_ELBOW));
  const canCover = Math.max(covering.left, covering.right) <= furthest;
  return forBothSides((side) => {
    const cuff = canCover ? covering[side] : declared;
    const arm = arms[side];
    // A short sleeve that went round the elbow would crumple.
    if (sleeve !== 'long') return sleeve === 'short' ? Math.min(cuff, 1) : cuff;
    return arm.hand === 'shown' ? cuff : OUT_OF_SIGHT[arm.hand];
  });
}
