import { type GarmentCut, hangsFromShoulders } from '@ar-clothing/contract';
import { distance, type Point, SIDES } from '../../geometry/point.ts';
import { lengthOf } from '../../geometry/polyline.ts';
import type { Flat } from '../cutout/straighten.ts';
import { unusable } from '../refusal.ts';
import type { LowerShape, UpperShape } from '../types.ts';
import { readSilhouette, type Silhouette, upsideDown } from './silhouette.ts';

// Each limit leaves room beyond what real garments of the cut measure, so only plain mistakes are refused.
/** A top edge flatter than the first is a waistband or a bandeau, and one beyond the second is neither. */
const RELIEF = { level: 0.035, shoulders: 0.075 };
/** A skirt widens this much to the hips, where a strapless bodice narrows. */
const HIPS = 1.15;
/** Gaps in the hem: the least that parts two legs, and the deepest slit or open front. */
const LEG_GAP = { least: 0.02, beyondDoubt: 0.2 };
/** Steps in the outline: the least below a cap sleeve, a usual cuff's, and more than a pocket's or a peplum's. */
const STEP = { cap: 0.05, cuff: 0.17, beyondDoubt: 0.27 };
/** A gap beside the body in more of the rows than this sets off a sleeve. */
const SLEEVE_GAP = 0.5;
/** Shoulders covered less than this hang from straps. */
const STRAPS = 0.25;
/** An edge that falls less than the first is no shoulder line, and one that falls more than the second is. */
const SLOPE = { hem: 0.1, shoulder: 0.17 };
/** A gap this deep in the top edge lies beside a sleeve that points up. */
const SLEEVE_UP = 0.15;
/** The step out at a short sleeve's cuff, seen upside down. A skirt can flare more than a top. */
const CUFF_UP = { top: 0.2, dress: 0.35 };
/** No sleeveless dress is this many times wider at the top than at the hem. */
const TOP_HEAVY = 1.5;
/** Cuffs hang this far below the hem; an outline that ends within the second share of it shows none. */
const OVERHANG = { cuffs: 0.05, level: 0.03 };
/** Long sleeves widen the outline by at least this, and cover this share of the shoulders. */
const LONG_SLEEVES = { widening: 1.1, cover: 0.75 };
/** The least reach of a cuff that stands out from the body. */
const CUFF_REACH = { none: 0, short: 0, three_quarter: 0.75, long: 1 };

// In widths across the chest or the waistband.
type Range = [least: number, most: number];
const SLEEVE: Record<GarmentCut['sleeve'], Range> = {
  none: [0, 0],
  short: [0.15, 1.5],
  three_quarter: [0.6, Infinity],
  long: [0.7, Infinity],
};
const LENGTH: Record<GarmentCut['kind'], Partial<Record<GarmentCut['length'], Range>>> = {
  top: { waist: [0.6, 2.6], hip: [0.7, 3.1], thigh: [0.9, 3.8] },
  dress: { thigh: [1.3, 5], knee: [1.5, 5.5], calf: [1.7, 6.5], ankle: [1.8, 6.5] },
  trousers: { thigh: [0.5, 2.2], knee: [0.8, 3.2], calf: [1.3, 6.5], ankle: [1.7, 6.5] },
  skirt: { thigh: [0.5, 2.3], knee: [0.8, 3.3], calf: [1.2, 6.5], ankle: [1.5, 6.5] },
};
const NARROWEST_HEM = { trousers: 0.45, skirt: 0.65, top: 0.45, dress: 0.45 };
/** Legs that touch all the way are never wider together than this share of their length. */
const WIDEST_JOINED_LEGS = 0.66;

/** Refuses an outline that is plainly of another kind or sleeve, or that is upside down. */
export function checkKind(flat: Flat, cut: GarmentCut): void {
  const seen = readSilhouette(flat);
  if (!isOfKind(seen, cut)) throw unusable('shapeless');
  if (!hangsFromShoulders(cut.kind)) return;
  if (isUpsideDown(seen, readSilhouette(upsideDown(flat)), cut)) throw unusable('upsideDown');
  if (!hasSleeve(seen, cut)) throw unusable('sleeves');
}

/** Whether the lower end, which `turned` describes, has the shoulders that the upper end lacks. */
function isUpsideDown(
  seen: Silhouette,
  turned: Silhouette,
  { kind, sleeve, length }: GarmentCut,
): boolean {
  const isTop = kind === 'top';
  if (seen.stepOut > STEP.beyondDoubt && (isTop || seen.topRelief < RELIEF.level)) return true;
  if (seen.stepIn > STEP.cuff) return false;
  if (sleeve === 'none') {
    const hangsByStraps =
      turned.shoulderCover < 1.5 * STRAPS && seen.legGap > LEG_GAP.beyondDoubt / 2;
    const isTopHeavy = !isTop && seen.upperWidth > TOP_HEAVY * turned.upperWidth;
    return (
      seen.shoulderSlope < SLOPE.shoulder &&
      seen.topRelief < 1.5 * RELIEF.shoulders &&
      (hangsByStraps || isTopHeavy)
    );
  }
  if (seen.topGap > SLEEVE_UP) return true;
  if (seen.stepOut > CUFF_UP[isTop ? 'top' : 'dress']) return seen.shoulderSlope < SLOPE.shoulder;
  // Cuffs that end above the hem slope like shoulders, so only sleeves that reach it can tell.
  const reachesHem = isTop && sleeve === 'long' && length !== 'thigh';
  return reachesHem && seen.shoulderSlope < SLOPE.hem && turned.shoulderSlope > SLOPE.shoulder;
}

function isOfKind(seen: Silhouette, { kind }: GarmentCut): boolean {
  const hasLegs = seen.legGap > LEG_GAP.beyondDoubt;
  if (hangsFromShoulders(kind)) {
    const isLevel = seen.topRelief < RELIEF.level;
    const hasWaistband =
      isLevel && seen.stepIn < STEP.cuff && seen.sleeveGap === 0 && seen.hipFlare > HIPS;

    return !hasWaistband && !(isLevel ? hasLegs : seen.legGap > 2 * LEG_GAP.beyondDoubt);
  }
  if (seen.stepIn > STEP.beyondDoubt || seen.topRelief > RELIEF.shoulders) return false;
  return kind === 'skirt'
    ? !hasLegs && seen.sleeveGap < SLEEVE_GAP
    : seen.legGap > LEG_GAP.least || seen.breadth < WIDEST_JOINED_LEGS;
}

function hasSleeve(seen: Silhouette, { sleeve }: GarmentCut): boolean {
  if (seen.sleeveGap > SLEEVE_GAP) return sleeve !== 'none';
  if (seen.stepIn > STEP.cuff) return sleeve !== 'none' && seen.cuffReach > CUFF_REACH[sleeve];
  // A long sleeve can lie against the body and leave little mark on the outline.
  if (sleeve === 'none') {
    const hasShoulders =
      seen.shoulderSlope > SLOPE.shoulder && seen.shoulderCover > LONG_SLEEVES.cover;
    return !(hasShoulders && seen.overhang > OVERHANG.cuffs);
  }
  if (seen.shoulderCover < STRAPS) return false;
  if (sleeve === 'short') return seen.stepIn > STEP.cap;
  return seen.widening > LONG_SLEEVES.widening || Math.abs(seen.overhang) > OVERHANG.level;
}

/** Refuses proportions that no garment of the declared cut has. */
export function checkProportions(shape: UpperShape | LowerShape, cut: GarmentCut): void {
  const isUpper = shape.hangsFrom === 'shoulders';
  const { seam } = isUpper ? shape.torso : shape;
  const width = distance(seam.left[0], seam.right[0]);
  const fits = (length: number, [least, most]: Range = [0, Infinity]) =>
    length > least * width && length < most * width;
  const last = (line: Point[]) => line[line.length - 1];
  const [left, right] = [last(seam.left), last(seam.right)];
  const top = isUpper ? shape.torso.neck.left : seam.left[0];
  if (
    !fits(Math.max(left.y, right.y) - top.y, LENGTH[cut.kind][cut.length]) ||
    distance(left, right) < NARROWEST_HEM[cut.kind] * width
  )
    throw unusable('shapeless');

  const sleeves = isUpper ? shape.sleeves : undefined;
  if (
    sleeves &&
    !fits(Math.max(...SIDES.map((side) => lengthOf(sleeves[side].outer))), SLEEVE[cut.sleeve])
  )
    throw unusable('sleeves');
}
