import { middle } from '../../body/skeleton.ts';
import type { Body } from '../../body/types.ts';
import {
  between,
  cross,
  distance,
  forBothSides,
  point,
  scale,
  subtract,
  unit,
  type Pair,
  type Point,
} from '../../geometry/point.ts';
import { atIndex, indexAtLength, smoothLine } from '../../geometry/polyline.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { interpolate } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import { stepFrom } from './probe.ts';
import { measureWidths } from './trunk-width.ts';
import type { Arm, Row, Slice, Trunk } from './types.ts';

/** Slices are this many spans apart. */
const SPACING = 0.06;
/** Lengths in spans, for joints that the photo does not show. */
const USUAL = { trunk: 1.5, thigh: 1.2, shin: 1.15 };
/** The shoulder and hip lines lean at most this far from square to the spine, in radians. */
const MOST_LEAN = 0.3;
/** Slices follow this share of that lean; all of it would skew prints. */
const LEAN_FOLLOWED = 0.4;

/** A level is -1 at the shoulders, 0 at the hips, 1 at the knees and 2 at the ankles. */
export function depthOfLevel({ depth }: Pick<Trunk, 'depth'>, level: number): number {
  const { hip, knee, ankle } = depth;
  return interpolate([-1, 0, 1, 2, 3], [0, hip, knee, ankle, 2 * ankle - knee], level);
}

export function levelOfDepth({ depth }: Pick<Trunk, 'depth'>, at: number): number {
  const { hip, knee, ankle } = depth;
  return interpolate([0, hip, knee, ankle, 2 * ankle - knee], [-1, 0, 1, 2, 3], at);
}

/** Above the shoulders and below the ankles, the centre line carries straight on. */
function lineAt({ slices, spacing }: Trunk, depth: number) {
  const first = clamp(Math.floor(depth / spacing), 0, slices.length - 2);
  const above = slices[first];
  const below = slices[first + 1];
  const t = depth / spacing - first;
  const held = clamp(t, 0, 1);
  const centre = between(above.centre, below.centre, t);
  return { centre, across: between(above.across, below.across, held), above, below, held };
}

export function sliceAt(trunk: Trunk, depth: number): Slice {
  const { centre, across, above, below, held } = lineAt(trunk, depth);
  return {
    centre,
    across,
    reach: forBothSides((side) => mix(above.reach[side], below.reach[side], held)),
    room: forBothSides((side) =>
      above.room[side] + below.room[side] < Infinity
        ? mix(above.room[side], below.room[side], held)
        : (held < 0.5 ? above : below).room[side],
    ),
  };
}

/** The photo point that lies `across` pixels to the right of the centre line, at a depth. */
export function onTrunk(trunk: Trunk, across: number, depth: number): Point {
  const line = lineAt(trunk, depth);
  return stepFrom(line.centre, line.across, across);
}

/** The reverse of `onTrunk`, for points round the shoulders. */
export function fromShoulders({ slices, spacing }: Trunk, p: Point) {
  const { centre, across } = slices[0];
  const down = scale(subtract(slices[1].centre, centre), 1 / spacing);
  const offset = subtract(p, centre);
  const area = cross(across, down);
  return { across: cross(offset, down) / area, depth: cross(across, offset) / area };
}

/** Mid-shoulders, mid-hips, mid-knees and mid-ankles. Joints out of frame are only guesses. */
function spineOf({ pose, span, photo }: Body): Point[] {
  const next = (from: Point, joints: Pair<Point>, usual: number, trust: number) => {
    const seen = middle(joints);
    const drop = seen.y - from.y;
    if (inFrame(photo, seen) && drop > 0.25 * span) return seen;
    const length = clamp(distance(from, seen), 0.9 * usual * span, 1.1 * usual * span);
    const lean = drop > 0 ? clamp((trust * (seen.x - from.x)) / drop, -0.3, 0.3) : 0;
    return stepFrom(from, unit(point(lean, 1)), length);
  };
  const shoulders = middle(pose.shoulder);
  const hips = next(shoulders, pose.hip, USUAL.trunk, 1);
  const knees = next(hips, pose.knee, USUAL.thigh, 0.5);
  return [shoulders, hips, knees, next(knees, pose.ankle, USUAL.shin, 0.5)];
}

/** The angle of the line through a pair of joints, trusted less the more it is foreshortened. */
function leanOf({ left, right }: Pair<Point>, square: number, fullWidth: number): number {
  const lean = Math.atan2(right.y - left.y, Math.abs(right.x - left.x)) - square;
  return (
    square +
    LEAN_FOLLOWED *
      clamp(lean, -MOST_LEAN, MOST_LEAN) *
      Math.min(1, distance(left, right) / fullWidth)
  );
}

export function measureTrunk(body: Body, arms: Pair<Arm>, turn: number): Trunk {
  const spine = spineOf(body);
  const hip = distance(spine[0], spine[1]);
  const knee = hip + distance(spine[1], spine[2]);
  const depth = { hip, knee, ankle: knee + distance(spine[2], spine[3]) };
  const spacing = SPACING * body.span;
  const depths = Array.from(
    { length: Math.ceil(depth.ankle / spacing) + 4 },
    (_, i) => i * spacing,
  );

  const square = Math.atan2(spine[0].x - spine[1].x, spine[1].y - spine[0].y);
  const atShoulders = leanOf(body.pose.shoulder, square, body.span);
  const atHips = leanOf(body.pose.hip, square, body.span) / 2;
  const centres = smoothLine(
    depths.map((at) => atIndex(spine, indexAtLength(spine, at))),
    24,
  );
  const rows = centres.map((centre, i): Row => {
    const level = levelOfDepth({ depth }, depths[i]);
    const angle = interpolate([-0.85, 0, 1], [atShoulders, atHips, 0], level);
    return { centre, level, across: point(Math.cos(angle), Math.sin(angle)) };
  });
  const widths = forBothSides((side) => measureWidths(body, arms, side, rows, turn));
  const slices = rows.map(({ centre, across }, i) => ({
    centre,
    across,
    reach: forBothSides((side) => widths[side].reach[i]),
    room: forBothSides((side) => widths[side].room[i]),
  }));
  return { slices, spacing, depth };
}
