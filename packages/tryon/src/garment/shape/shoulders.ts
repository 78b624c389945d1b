import { forBothSides, type Pair, point, type Point } from '../../geometry/point.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { bestOf } from '../../geometry/series.ts';
import { type Half } from './half.ts';

// Lengths are in chests: the distance from the axis to the armpit.
/** A dip this deep between the top of the neck and the shoulder is the foot of a collar or hood. */
const COLLAR_DIP = 0.045;
/** The shoulder line never drops further than this below the neck. */
const SHOULDER_DROP = 0.6;
/** The top of a strap is level to within this. */
const STRAP_END = 0.04;
/** Straps may lean out this far. */
const STRAP_REACH = 1.2;
/** With sleeves, the neck is at most this wide: more where it is cut open below the shoulders. */
const WIDEST_NECK = { closed: 0.8, open: 0.94 };
/** The two sides of a neck differ by at most this. */
const LOPSIDED = 0.06;

/** In a half's coordinates. */
export interface ShoulderPoints {
  /** The outer corner of the garment's highest part: a collar's top, or else the same as `neck`. */
  crest: Point;
  neck: Point;
  shoulder: Point;
}

export function findShoulders(
  halves: Pair<Half>,
  seams: Pair<Point[]>,
  hasSleeves: boolean,
): Pair<ShoulderPoints> {
  const found = forBothSides((side) => findShoulder(halves[side], seams[side][0], hasSleeves));
  // A wrinkle on one shoulder can pass for the foot of a collar, so the nearer foot counts for both.
  const widest = Math.round(
    Math.min(found.left.neck.x, found.right.neck.x) + LOPSIDED * seams.left[0].x,
  );
  return forBothSides((side) => {
    const { crest, neck } = found[side];
    const isStray = neck.x > widest && crest.x < widest;
    return isStray
      ? { ...found[side], neck: point(widest, halves[side].top[widest]) }
      : found[side];
  });
}

function findShoulder(half: Half, armpit: Point, hasSleeves: boolean): ShoulderPoints {
  const chest = armpit.x;
  const top = (x: number) => half.top[Math.min(Math.round(x), half.width - 1)];
  const at = (x: number) => point(x, top(x));
  const slope = clamp((top(0.95 * chest) - top(0.65 * chest)) / (0.3 * chest), 0.2, 0.5);
  const crest = at(
    bestOf(
      0.15 * chest,
      (hasSleeves
        ? WIDEST_NECK[top(0) > top(0.9 * chest) + 0.3 * chest ? 'open' : 'closed']
        : STRAP_REACH) * chest,
      (x) => (hasSleeves ? 0.55 * slope : 0.1) * x - top(x),
    ),
  );
  const drop = crest.y + SHOULDER_DROP * chest;
  const shoulder = hasSleeves
    ? at(chest)
    : at(
        bestOf(crest.x, STRAP_REACH * chest, (x) => (top(x) > drop ? -Infinity : x - 0.9 * top(x))),
      );
  const dip = (x: number) =>
    top(x) - mix(crest.y, shoulder.y, (x - crest.x) / (shoulder.x - crest.x || 1));
  const foot = bestOf(crest.x, Math.min(0.82 * chest, shoulder.x), dip);
  const neck = dip(foot) > COLLAR_DIP * chest ? at(foot) : crest;
  if (!hasSleeves && shoulder.x - neck.x < 0.3 * chest) {
    // A strap's highest point can be anywhere across it; the neck opening starts at its inner edge.
    let x = crest.x;
    while (x > 0.15 * chest && top(x - 1) < crest.y + STRAP_END * chest) x--;
    const inner = at(x);
    return { crest: inner, neck: inner, shoulder: point(Math.max(shoulder.x, x + 4), shoulder.y) };
  }
  return {
    crest,
    neck,
    shoulder: point(shoulder.x, Math.min(shoulder.y, neck.y + SHOULDER_DROP * chest)),
  };
}
