import { middle } from '../../body/skeleton.ts';
import type { Body } from '../../body/types.ts';
import { distance, type Pair, point, type Point, unit } from '../../geometry/point.ts';
import { atIndex, indexAtLength, smoothLine } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { interpolate } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import { LENGTH } from './anatomy.ts';
import { stepFrom } from './probe.ts';
import { levelOfDepth } from './trunk.ts';
import type { Column, Rib } from './types.ts';

/** Slices are this many spans apart. */
const SPACING = 0.06;
/** The shoulder and hip lines lean at most this far from square to the spine, in radians. */
const MOST_LEAN = 0.3;
/** Slices follow this share of that lean; all of it would skew prints. */
const LEAN_FOLLOWED = 0.4;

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
  const hips = next(shoulders, pose.hip, LENGTH.trunk, 1);
  const knees = next(hips, pose.knee, LENGTH.thigh, 0.5);
  return [shoulders, hips, knees, next(knees, pose.ankle, LENGTH.shin, 0.5)];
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

export function measureColumn(body: Body): Column {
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
  const slices = centres.map((centre, i): Rib => {
    const level = levelOfDepth({ depth }, depths[i]);
    const angle = interpolate([-0.85, 0, 1], [atShoulders, atHips, 0], level);
    return { centre, across: point(Math.cos(angle), Math.sin(angle)) };
  });
  return { slices, spacing, depth };
}
