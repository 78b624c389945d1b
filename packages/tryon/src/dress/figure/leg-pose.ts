import type { Body } from '../../body/types.ts';
import { distance, type Pair, point, type Point, type Side, SIDES } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { SIGN } from './probe.ts';
import { depthOfLevel, onTrunk } from './trunk.ts';
import type { Bones, Column } from './types.ts';

/** In spans: the least half width of the hip joints, which meet in a side view. */
const NARROWEST_HIPS = 0.12;
/** In spans: a joint this far below the frame is still placed well by the pose model. */
const JUST_OUT = 0.3;
/** The thighs' drop over the shins' length when someone stands, and when they sit or lunge. */
const THIGH_DROP = { standing: 0.8, seated: 0.5 };

/** A leg's bones. Out of frame it follows the body's column, and then hangs straight down. */
export function poseLeg({ pose, photo, span }: Body, column: Column, side: Side): Bones {
  const halfHips = Math.max(distance(pose.hip.left, pose.hip.right) / 2, NARROWEST_HIPS * span);
  const guess = (level: number) =>
    onTrunk(column, SIGN[side] * halfHips, depthOfLevel(column, level));
  const seen = (joints: Pair<Point>) =>
    SIDES.every((each) => joints[each].y < photo.height + JUST_OUT * span)
      ? point(joints[side].x, joints[side].y)
      : undefined;
  const knee = seen(pose.knee) ?? guess(1);
  const ankle =
    (seen(pose.knee) && seen(pose.ankle)) ??
    point(knee.x, knee.y + column.depth.ankle - column.depth.knee);
  return { joints: [guess(0), knee, ankle], outward: side === 'left' ? 1 : -1 };
}

/** From 0 to 1. Seen from the front, a raised thigh drops little for the length of its shin. */
export function seatedness(legs: Pair<Bones>): number {
  const [left, right] = SIDES.map((side) => {
    const [hip, knee, ankle] = legs[side].joints;
    return (knee.y - hip.y) / distance(knee, ankle);
  });
  return smoothstep(THIGH_DROP.standing, THIGH_DROP.seated, (left + right) / 2);
}
