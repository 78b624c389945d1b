import { ARM_REGION, type Body, Region } from '../../../body/types.ts';
import { add, dot, type Point, point, type Side, subtract, unit } from '../../../geometry/point.ts';
import { clamp } from '../../../geometry/scalar.ts';
import { median, steps } from '../../../geometry/series.ts';
import { bendOf, type Bones, frameAt } from '../../figure/limb.ts';
import { regionAt, walk } from '../../figure/probe.ts';
import type { Arm } from '../../figure/types.ts';
import { edgesAt } from '../limb-gauge.ts';

/** In spans: a narrower cut that ends on cloth crosses a half-hidden arm, and a wider one both bones. */
const WIDTH = { least: 0.19, most: 0.42 };
/** In spans: the furthest that an elbow is moved. */
const MOST_MOVED = 0.2;
/** How firmly the elbow keeps its place, where one sighting's pull is 1. */
const INERTIA = 0.05;
/** In radians: an elbow that is bent further than this has a point, which lies this many radii from its middle. */
const POINT = { bend: 0.7, radii: 1.15 };

/** The elbow should move `by` so many pixels in one direction. */
interface Pull {
  way: Point;
  by: number;
}

/** The middle of the bare arm along a stretch of one bone. */
function middleOf(body: Body, arm: Bones, side: Side, from: number, to: number) {
  const cuts = (from < to ? steps(from, to, 7) : []).flatMap((position) => {
    const edges = edgesAt(body, arm, position, [ARM_REGION[side]], 0.4 * body.span);
    if (!edges) return [];
    const width = edges.outer.reach + edges.inner.reach;
    const isClear = [edges.outer, edges.inner].every(
      ({ stoppedBy }) => stoppedBy === Region.Background,
    );
    if (width < (isClear ? 0 : WIDTH.least) * body.span || width > WIDTH.most * body.span)
      return [];
    // The shoulder is surely placed, and the wrist may be as far off as the elbow.
    const lever = Math.min(position, 1);
    return { width, by: (edges.outer.reach - edges.inner.reach) / 2 / lever };
  });
  if (cuts.length < 3) return [];
  const [by, width] = [median(cuts.map((cut) => cut.by)), median(cuts.map((cut) => cut.width))];
  return [{ way: frameAt(arm, from).out, by, radius: width / 2 }];
}

/** Where a cuff hides most of the upper arm's width, the edge on the outside of the bend may still show. */
function backOfArm(body: Body, arm: Bones, side: Side, radius: number): Pull[] {
  const [edge, sign] =
    bendOf(arm).inside === 'inner' ? (['outer', 1] as const) : (['inner', -1] as const);
  const reaches = steps(0.75, 1, 8).flatMap((position) => {
    const found = edgesAt(body, arm, position, [ARM_REGION[side]], 0.4 * body.span)?.[edge];
    return found && (found.stoppedBy === Region.Background || found.reach > radius)
      ? found.reach
      : [];
  });
  return reaches.length < 2
    ? []
    : [{ way: frameAt(arm, 0).out, by: sign * (median(reaches) - radius) }];
}

function pointOfElbow(body: Body, arm: Bones, side: Side, elbow: Point, radius: number): Pull[] {
  if (bendOf(arm).angle < POINT.bend) return [];
  const way = unit(subtract(frameAt(arm, 0).along, frameAt(arm, 2).along));
  const { length, stoppedBy } = walk(body, elbow, way, [ARM_REGION[side]], 0.4 * body.span);
  if (length === 0 || stoppedBy !== Region.Background) return [];
  return [{ way, by: length + dot(subtract(elbow, arm.joints[1]), way) - POINT.radii * radius }];
}

/** The move that best satisfies all the pulls, by least squares. */
function moveFor(pulls: Pull[], most: number): Point {
  const sum = (term: (pull: Pull) => number) => pulls.reduce((all, pull) => all + term(pull), 0);
  const xx = INERTIA + sum(({ way }) => way.x * way.x);
  const yy = INERTIA + sum(({ way }) => way.y * way.y);
  const xy = sum(({ way }) => way.x * way.y);
  const x = sum(({ way, by }) => way.x * clamp(by, -most, most));
  const y = sum(({ way, by }) => way.y * clamp(by, -most, most));
  const scale = xx * yy - xy * xy;
  return point((yy * x - xy * y) / scale, (xx * y - xy * x) / scale);
}

/**
 * The arm with its elbow in the middle of the bare skin. A pose often puts it near an edge, where
 * no smooth outline can be hung on it.
 */
export function withTrueElbow(body: Body, arm: Arm, side: Side): Arm {
  const cuff = body.wornSleeve[side];
  const most = MOST_MOVED * body.span;
  const upper = middleOf(body, arm, side, Math.max(0.5, cuff + 0.06), 0.92);
  const seen = [...upper, ...middleOf(body, arm, side, Math.max(1.12, cuff + 0.06), 1.45)];
  if (seen.length === 0) return arm;
  const { radius } = seen[0];
  const middles = upper.length > 0 ? seen : [...seen, ...backOfArm(body, arm, side, radius)];
  const [shoulder, guessed, wrist] = arm.joints;
  const centred = add(guessed, moveFor(middles, most));
  const inside = regionAt(body, centred) === ARM_REGION[side] ? centred : guessed;
  const pulls = [...middles, ...pointOfElbow(body, arm, side, inside, radius)];
  return { ...arm, joints: [shoulder, add(guessed, moveFor(pulls, most)), wrist] };
}
