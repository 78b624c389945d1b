import {
  add,
  between,
  distance,
  dot,
  type Point,
  scale,
  subtract,
  unit,
} from '../../../geometry/point.ts';
import { atIndex, lengthOf, onCurve } from '../../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { bendOf, frameAt, reachAt } from '../../figure/limb.ts';
import { stepFrom } from '../../figure/probe.ts';
import type { Edge } from '../../figure/types.ts';
import type { SleeveRequest } from './sleeve.ts';

/** In spans: how far a sleeve takes to leave its seam and settle on the arm. */
const ROOT_LENGTH = 0.3;
/** Under a raised arm it takes this many times as long as the armhole is low, and hangs as a web. */
const WEB_LENGTH = 3;
/** How much of a quarter circle the sleeve follows as it leaves the shoulder's tip. */
const SHOULDER_ROUND = 0.28;
/** In spans: the length of the curve over the shoulder. */
const SHOULDER_CURVE = 0.36;
/** A sleeve starts at least this far across the arm's inner half. */
const ROOT_WIDTH = 0.7;
/** The outside of the elbow is rounded over this much of each bone. */
const ELBOW_ROUND = 0.14;
/** How far the point of the elbow stands out, for each radian of bend. */
const ELBOW_POINT = 0.25;
/** The inside of the elbow gathers at most this much of each bone. */
const MOST_GATHER = 0.48;

/** One edge of the sleeve on the arm: where it starts, and its point at a position and width. */
export function edgeOnArm({ arm, span, end }: SleeveRequest, edge: Edge, seam: Point) {
  const sign = edge === 'outer' ? 1 : -1;
  const [upper, fore] = [frameAt(arm, 0), frameAt(arm, 2)];
  const bones = [distance(arm.joints[0], arm.joints[1]), distance(arm.joints[1], arm.joints[2])];
  const start = clamp(dot(subtract(seam, arm.joints[0]), upper.along) / bones[0], -0.6, 0.7);
  const bend = bendOf(arm);
  const isInsideBend = end > 1 && bend.inside === edge;

  // An arm that hangs in front of the trunk hides the armpit, so the sleeve starts on the arm.
  const offset = subtract(seam, frameAt(arm, start).centre);
  const hidden =
    edge === 'inner' ? ROOT_WIDTH * reachAt(arm, edge, start) + dot(offset, upper.out) : 0;
  const root = stepFrom(offset, upper.out, -Math.max(0, hidden));

  const hanging = edge === 'inner' ? -dot(root, upper.out) - reachAt(arm, edge, start) : 0;
  const rootLength = Math.max(ROOT_LENGTH * span, WEB_LENGTH * hanging);

  function at(position: number, width: number): Point {
    const bone = position > 1 ? 1 : 0;
    const room = bone ? Math.min(1, end - 1) : 1 - start;
    const fromElbow = Math.min(Math.abs(position - 1) / room, 1);
    const gather = isInsideBend ? (width * Math.tan(bend.angle / 2)) / bones[bone] : 0;
    const gathered = Math.min(gather, MOST_GATHER * room) * (1 - fromElbow) ** 2;
    const centre = atIndex(arm.joints, position + (bone ? gathered : -gathered));
    const turn = isInsideBend || end <= 1 ? bone : smoothstep(-1, 1, (position - 1) / ELBOW_ROUND);
    // Passing through the elbow's own direction keeps it round even when fully bent.
    const tip = scale(
      unit(subtract(upper.along, fore.along)),
      sign * turn * (1 - turn) * bend.angle,
    );
    const out = unit(add(between(upper.out, fore.out, turn), tip));
    const settling = Math.min(rootLength / bones[0], Math.min(end, 1) - start + 0.05);
    const left = bone ? 0 : (1 - clamp((position - start) / settling, 0, 1)) ** 2;
    const held = edge === 'outer' ? mix(left, 1 - Math.sqrt(1 - left), SHOULDER_ROUND) : left;
    return add(
      centre,
      between(
        scale(out, sign * width * (1 + ELBOW_POINT * turn * (1 - turn) * bend.angle)),
        root,
        held,
      ),
    );
  }
  return { start, at };
}

/** Bends the start of the outer edge so that it runs on from the shoulder line with no corner. */
export function roundShoulder({ shoulder, span }: SleeveRequest, line: Point[]): Point[] {
  const [start] = line;
  const last = line
    .slice(0, -2)
    .findLastIndex((_, row) => lengthOf(line.slice(0, row + 1)) < SHOULDER_CURVE * span);
  const end = line[last];
  const reach = distance(start, end) / 3;
  const slope = unit(subtract(shoulder.tip, shoulder.crest));
  const handles = [
    stepFrom(start, unit(between(slope, unit(subtract(end, start)), 0.25)), reach),
    stepFrom(end, unit(subtract(end, line[last + 2])), reach),
  ];
  return line.map((p, row) => (row < last ? onCurve([start, ...handles, end], row / last) : p));
}
