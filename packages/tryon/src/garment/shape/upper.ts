import type { GarmentCut } from '@ar-clothing/contract';
import {
  forBothSides,
  type Pair,
  point,
  type Point,
  type Side,
  SIDES,
} from '../../geometry/point.ts';
import { lengthOf } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { keepComponents } from '../../raster/components.ts';
import { maskOfLabels, newMask } from '../../raster/create.ts';
import { open } from '../../raster/morphology.ts';
import { indexAt } from '../../raster/resample.ts';
import { paintRuns, runsOf } from '../../raster/runs.ts';
import { without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import type { Flat } from '../flat.ts';
import { Part } from '../see/head-format.ts';
import { Panel, type Pattern, SEAM_POINTS } from '../types.ts';
import { lineDown, outermost, OUTWARDS, snapperTo, SUFFIX } from './outline.ts';
import { findSleeve } from './sleeve.ts';

// Lengths are in chests: the distance between the armpits.
/** A side seam strays no further in, or out, from the straight line between its ends. */
const STRAY = { inwards: 0.3, outwards: 0.15 };
/** From the shoulder down to the armpit. */
const ARMHOLE = { usual: 0.55, most: 0.9 };
/** Shoulders less than this above the armpits are a strapless top's edge. */
const STRAPLESS = 0.14;
/** The wearer's neck and shoulder are then this far in from the armpit, and above it. */
const BARE = { neck: point(0.29, 0.65), shoulder: point(0.025, 0.55) };
/** In pixels: cloth thinner than twice this is a thread or a misread sliver. */
const THREAD = 5;

/** Where a row of cloth first ends, going outwards from within the body. */
function firstGap(mask: Mask, y: number, straight: number, side: Side, chest: number) {
  for (let out = -STRAY.outwards * chest; out < STRAY.outwards * chest; out++) {
    const x = straight + OUTWARDS[side] * out;
    if (!mask.data[indexAt(mask, { x, y })]) return x - OUTWARDS[side];
  }
}

function sideSeams(
  { mask, parts, points }: Flat,
  hasSleeves: boolean,
  isStraight: boolean,
): Pair<Point[]> {
  const chest = points.armpitRight.x - points.armpitLeft.x;
  const sleeves = hasSleeves ? maskOfLabels(parts, Part.LeftLimb, Part.RightLimb) : newMask(mask);
  const body = keepComponents(
    open(without(mask, sleeves), THREAD),
    (part, largest) => part.area > 0.2 * largest,
  );
  if (!body.data.includes(255)) body.data.set(mask.data);
  const snap = snapperTo(body);
  return forBothSides((side) => {
    const [armpit, hem] = [points[`armpit${SUFFIX[side]}`], points[`hem${SUFFIX[side]}`]];
    const shoulder = points[`shoulder${SUFFIX[side]}`];
    // Where a sleeve lies against the body, the head may take the point at which they part for the armpit.
    const isTooLow = hasSleeves && !armpit.isMoved && armpit.y - shoulder.y > ARMHOLE.most * chest;
    const start = isTooLow ? point(armpit.x, shoulder.y + ARMHOLE.usual * chest) : snap(armpit);
    // A moved end says that the head has misplaced the sleeve's edge, so only the ground counts.
    const isMoved = hasSleeves && (armpit.isMoved || hem.isMoved || isTooLow || isStraight);
    const corner = snap(hem, point(0.6 * OUTWARDS[side], 0.5));
    return lineDown(start, corner, SEAM_POINTS, (y, straight) => {
      if (isMoved) return firstGap(mask, y, straight, side, chest);
      const out = OUTWARDS[side] * ((outermost(body, y, side) ?? straight) - straight);
      return (
        straight + OUTWARDS[side] * clamp(out, -STRAY.inwards * chest, 2 * STRAY.outwards * chest)
      );
    });
  });
}

/** Fits a top or a dress to its points. Undefined when a sleeve that it should have is not there. */
export function fitUpperShape(
  flat: Flat,
  cut: GarmentCut,
  isStraight = false,
): Pattern | undefined {
  const { mask, points } = flat;
  const hasSleeves = cut.sleeve !== 'none';
  const seam = sideSeams(flat, hasSleeves, isStraight);
  const armpits = forBothSides((side) => seam[side][0]);
  const chest = armpits.right.x - armpits.left.x;
  const snap = snapperTo(mask);
  const seen = (name: 'neck' | 'shoulder') =>
    forBothSides((side) => snap(points[`${name}${SUFFIX[side]}`], point(0, -0.3)));
  const bare = (name: 'neck' | 'shoulder') =>
    forBothSides((side) =>
      point(
        armpits[side].x - OUTWARDS[side] * BARE[name].x * chest,
        armpits[side].y - BARE[name].y * chest,
      ),
    );
  const isStrapless = !hasSleeves && armpits.left.y - seen('shoulder').left.y < STRAPLESS * chest;
  const [neck, shoulder] = (['neck', 'shoulder'] as const).map(isStrapless ? bare : seen);
  for (const side of SIDES) {
    // A thin strap's top is the neck's point as well as the shoulder's, and they snap to much the same place.
    const isDownStrap =
      !points[`neck${SUFFIX[side]}`].isMoved && neck[side].y > shoulder[side].y + 0.08 * chest;
    const width = OUTWARDS[side] * (shoulder[side].x - neck[side].x);
    if ((isDownStrap && !hasSleeves) || width < 4)
      neck[side] = point(
        shoulder[side].x - OUTWARDS[side] * 4,
        Math.min(neck[side].y, shoulder[side].y),
      );
  }

  const neckFront = point(points.neckFront.x, points.neckFront.y);
  const panels = paintRuns(newMask(mask), runsOf(mask), Panel.Body);
  const shape = { hangsFrom: 'shoulders', torso: { neck, neckFront, shoulder, seam } } as const;
  if (!hasSleeves) return { panels, shape };

  const { left, right } = forBothSides((side) =>
    findSleeve(flat, side, shoulder[side], seam[side]),
  );
  // The head may have taken a sleeve for part of the body, and then straight seams can still part them.
  if (!left || !right) return isStraight ? undefined : fitUpperShape(flat, cut, true);
  const isUneven = Math.abs(lengthOf(left.tube.outer) - lengthOf(right.tube.outer)) > chest;
  const straight = isUneven && !isStraight && fitUpperShape(flat, cut, true);
  if (straight) return straight;
  paintRuns(panels, runsOf(left.cloth), Panel.LeftLimb);
  paintRuns(panels, runsOf(right.cloth), Panel.RightLimb);
  // What is left over beyond a sleeve, such as a mannequin's fingers, would float beside the wearer.
  const scraps = keepComponents(
    maskOfLabels(panels, Panel.Body),
    (part, largest) => part.area < 0.03 * largest,
  );
  paintRuns(panels, runsOf(scraps), Panel.None);
  return { panels, shape: { ...shape, sleeves: { left: left.tube, right: right.tube } } };
}
