import {
  add,
  between,
  distance,
  dot,
  forBothSides,
  OTHER_SIDE,
  type Pair,
  type Point,
  scale,
  type Side,
  subtract,
  turned,
  unit,
} from '../geometry/point.ts';
import { nearestOn } from '../geometry/polyline.ts';
import { clamp } from '../geometry/scalar.ts';
import type { Joint, Pose } from './types.ts';

/** Square to the camera, the shoulder joints are at least this share of the spine apart. */
const LEAST_SPAN_TO_SPINE = 0.6;
/** The eye-to-mouth distance, in spans, of any head that is not steeply tilted. */
const HEAD_UNIT = { least: 0.16, most: 0.32 };

/** In spans: knuckles this near the other arm's bones rest on it. */
const RESTING = 0.25;

export const middle = ({ left, right }: Pair<Point>): Point => between(left, right);

export const spanOf = ({ shoulder, hip }: Pose): number =>
  Math.max(
    distance(shoulder.left, shoulder.right),
    LEAST_SPAN_TO_SPINE * distance(middle(shoulder), middle(hip)),
  );

export const armBones = (pose: Pose, side: Side): Joint[] =>
  [pose.shoulder, pose.elbow, pose.wrist, pose.knuckles].map((pair) => pair[side]);

/** The arm that lies over the other where they cross: the one whose hand is seen to rest there. */
export function frontArm(pose: Pose): Side {
  const merit = forBothSides((side) => {
    const other = armBones(pose, OTHER_SIDE[side]).slice(0, 3);
    const rests = nearestOn(other, pose.knuckles[side]).distance < RESTING * spanOf(pose);
    return pose.wrist[side].visibility * (rests ? 2 : 1);
  });
  return merit.left > merit.right ? 'left' : 'right';
}

export const legBones = (pose: Pose, side: Side): Joint[] =>
  [pose.hip, pose.knee, pose.ankle, pose.toe].map((pair) => pair[side]);

/** `across` is -1 and 1 on the shoulder-to-hip lines; `down` is 0 at the shoulders, 1 at the hips. */
export const onTorso = ({ shoulder, hip }: Pose, across: number, down: number): Point =>
  between(
    between(shoulder.left, hip.left, down),
    between(shoulder.right, hip.right, down),
    (across + 1) / 2,
  );

/** Two axes on a part of the body, in that part's own unit. */
export interface Axes {
  unit: number;
  at(across: number, down: number): Point;
  across(x: number, y: number): number;
  down(x: number, y: number): number;
}

function axes(origin: Point, downwards: Point): Axes {
  const sideways = scale(turned(downwards), -1);
  const square = dot(downwards, downwards) || 1;
  return {
    unit: Math.sqrt(square),
    at: (across, down) => add(origin, add(scale(sideways, across), scale(downwards, down))),
    across: (x, y) => ((x - origin.x) * sideways.x + (y - origin.y) * sideways.y) / square,
    down: (x, y) => ((x - origin.x) * downwards.x + (y - origin.y) * downwards.y) / square,
  };
}

/** From between the eyes. The mouth is 1 down, the chin 1.6, the hairline -0.9, the ears 1 across. */
export function headAxes(pose: Pose): Axes {
  const [eyes, span] = [middle(pose.eye), spanOf(pose)];
  const toMouth = subtract(middle(pose.mouth), eyes);
  const length = Math.hypot(toMouth.x, toMouth.y);
  const size = clamp(length, HEAD_UNIT.least * span, HEAD_UNIT.most * span);
  return axes(eyes, scale(unit(toMouth), size));
}

/** From between the shoulder joints; the hip joints are 1 down. */
export const spineAxes = ({ shoulder, hip }: Pose): Axes =>
  axes(middle(shoulder), subtract(middle(hip), middle(shoulder)));

export function movePose({ nose, ...pairs }: Pose, move: (at: Point) => Point): Pose {
  const moveJoint = (joint: Joint): Joint => ({ ...joint, ...move(joint) });
  const moved = Object.entries(pairs).map(([name, pair]) => [
    name,
    forBothSides((side) => moveJoint(pair[side])),
  ]);
  return { nose: moveJoint(nose), ...Object.fromEntries(moved) };
}
