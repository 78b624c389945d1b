import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import {
  between,
  forBothSides,
  scale,
  subtract,
  unit,
  type Pair,
  type Point,
  type Side,
} from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { median, quantile } from '../../geometry/series.ts';
import { frameAt, reachAt } from './limb.ts';
import { SIGN, stepFrom, walk } from './probe.ts';
import { fromShoulders, onTrunk, sliceAt } from './trunk.ts';
import type { Arm, ShoulderLine, Trunk } from './types.ts';

/** In spans: how far the neck's base lies above the shoulder joints. */
const NECK_HEIGHT = { usual: 0.23, least: 0.13, most: 0.36 };
/** In spans: half the neck's width, and how much wider its base is. */
const NECK_WIDTH = { least: 0.17, most: 0.25, flare: 0.015 };
/** The neck's base lies this far from mid-shoulders towards the middle of the head. */
const TOWARDS_HEAD = 0.4;
/** In spans, from the shoulder joint to the outline. */
const TIP = { least: 0.08, most: 0.23 };
/** In spans: how far the seam of a worn sleeve stands off the shoulder. */
const WORN_SEAM = 0.018;
/** The tip lies this far round from straight up towards the arm's outer edge. */
const TIP_TURN = 0.42;
/** In spans: the most that a shoulder rises above the straight line from neck to tip. */
const MOST_CROWN = 0.035;
/** Seen from the side, the back stands out beyond the joints, so the limits grow by this share. */
const SIDE_ON_ROOM = 0.9;
/** In spans: the far tip lies `inset` inside the chest at `depth`, and is moved by `most` at most. */
const FAR_CHEST = { depth: 0.4, inset: 0.02, most: 0.15 };

const upOf = (trunk: Trunk) => unit(subtract(onTrunk(trunk, 0, -1), onTrunk(trunk, 0, 0)));

/** The distance to the outline, and whether the ray ended on background or on hair. */
function toOutline(body: Body, side: Side, from: Point, direction: Point, limit: number) {
  const inside = [Region.UpperCloth, Region.TorsoSkin, ARM_REGION[side]];
  const { length, stoppedBy } = walk(body, from, direction, inside, limit);
  return { length, isSeen: stoppedBy === Region.Background, isHidden: stoppedBy === Region.Hair };
}

function tipOf(body: Body, trunk: Trunk, arm: Arm, side: Side, room: number): Point {
  const { along, out } = frameAt(arm, 0);
  // An arm held across the chest leaves its shoulder where a hanging arm would.
  const outer = along.y > 0 && out.y > 0 ? scale(trunk.slices[0].across, SIGN[side]) : out;
  const direction = unit(between(upOf(trunk), outer, TIP_TURN));
  const most = TIP.most * room * body.span;
  const ray = toOutline(body, side, arm.joints[0], direction, 1.4 * most);
  const guess = Math.max(0.75 * reachAt(arm, 'outer', 0), ray.isHidden ? ray.length : 0);
  const worn = body.wornSleeve[side] > 0 ? WORN_SEAM * body.span : 0;
  const radius = clamp(ray.isSeen ? ray.length - worn : guess, TIP.least * body.span, most);
  return stepFrom(arm.joints[0], direction, radius);
}

/** How far across the trunk the neck's base ends on one side. */
function neckEdge(body: Body, trunk: Trunk, side: Side): number {
  const { span, pose } = body;
  const centre = TOWARDS_HEAD * fromShoulders(trunk, between(pose.ear.left, pose.ear.right)).across;
  const outwards = scale(trunk.slices[0].across, SIGN[side]);
  const widths = [0.28, 0.32, 0.36].map((height) => {
    const from = onTrunk(trunk, centre, -height * span);
    return walk(body, from, outwards, [Region.TorsoSkin, Region.Face], NECK_WIDTH.most * span)
      .length;
  });
  const width = Math.max(Math.min(...widths) + NECK_WIDTH.flare * span, NECK_WIDTH.least * span);
  return centre + SIGN[side] * width;
}

/** Each sighting of the outline between neck and tip says how high the line starts. */
function sightNeckHeight(body: Body, trunk: Trunk, side: Side, neck: number, tip: Point) {
  const end = fromShoulders(trunk, tip);
  const rays = [0.1, 0.2, 0.3, 0.4, 0.5].map((t) => {
    const from = onTrunk(trunk, neck + t * (end.across - neck), 0);
    const ray = toOutline(body, side, from, upOf(trunk), 0.6 * body.span);
    return { ...ray, height: (ray.length + t * end.depth) / (1 - t) };
  });
  const heights = (kind: 'isSeen' | 'isHidden') =>
    rays.filter((ray) => ray[kind]).map((ray) => ray.height);
  return { seen: heights('isSeen'), atLeast: median(heights('isHidden')) || 0 };
}

function crestOf(body: Body, trunk: Trunk, side: Side, halfway: Point): Point {
  const most = MOST_CROWN * body.span;
  const { length, isSeen } = toOutline(body, side, halfway, upOf(trunk), 3 * most);
  return stepFrom(halfway, upOf(trunk), isSeen ? Math.min(length, most) : most / 4);
}

/** The far shoulder's joint is hidden, and its tip cannot lie further in than the chest below it. */
function outToChest({ span }: Body, trunk: Trunk, side: Side, tip: Point): Point {
  const chest = sliceAt(trunk, FAR_CHEST.depth * span).reach[side] - FAR_CHEST.inset * span;
  const short = chest - SIGN[side] * fromShoulders(trunk, tip).across;
  return stepFrom(tip, trunk.slices[0].across, SIGN[side] * clamp(short, 0, FAR_CHEST.most * span));
}

export function measureShoulders(
  body: Body,
  trunk: Trunk,
  arms: Pair<Arm>,
  turn: number,
): Pair<ShoulderLine> {
  const { span } = body;
  const room = 1 + SIDE_ON_ROOM * turn ** 4;
  const tips = forBothSides((side) => tipOf(body, trunk, arms[side], side, room));
  const necks = forBothSides((side) => neckEdge(body, trunk, side));
  const sightings = forBothSides((side) =>
    sightNeckHeight(body, trunk, side, necks[side], tips[side]),
  );
  // A shoulder under hair is taken to match the other one.
  const usual =
    median([...sightings.left.seen, ...sightings.right.seen]) || NECK_HEIGHT.usual * span;
  return forBothSides((side) => {
    const { seen, atLeast } = sightings[side];
    const height = seen.length ? quantile(seen, 0.7) : Math.max(usual, atLeast);
    const bounded = clamp(height, NECK_HEIGHT.least * span, NECK_HEIGHT.most * room * span);
    const neck = onTrunk(trunk, necks[side], -bounded);
    const tip = arms[side].isFar ? outToChest(body, trunk, side, tips[side]) : tips[side];
    return { neck, crest: crestOf(body, trunk, side, between(neck, tip)), tip };
  });
}
