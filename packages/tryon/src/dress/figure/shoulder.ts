import { middle } from '../../body/skeleton.ts';
import { ARM_REGION, type Body, Layer, Region } from '../../body/types.ts';
import {
  between,
  forBothSides,
  type Pair,
  type Point,
  scale,
  type Side,
  subtract,
  unit,
} from '../../geometry/point.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { median, quantile } from '../../geometry/series.ts';
import { frameAt, radiusAt } from './limb.ts';
import { regionAt, SIGN, stepFrom, walk, wornLayerAt } from './probe.ts';
import { fromShoulders, onTrunk } from './trunk.ts';
import type { Arm, ShoulderLine, Trunk } from './types.ts';

/** In spans: how far the neck's base lies above the shoulder joints; at most, under close cloth. */
const NECK_HEIGHT = { usual: 0.23, least: 0.14, most: 0.3 };
/** In spans: half the neck's width, and how much wider its base is. */
const NECK_WIDTH = { least: 0.17, most: 0.23, flare: 0.015 };
/** The neck's base lies this far from mid-shoulders towards the middle of the head. */
const TOWARDS_HEAD = 0.4;
/** From the shoulder joint to its tip, in radii of the arm: as a rule, and at most under cloth and when bare. */
const TIP = { least: 0.6, usual: 0.8, clothed: 0.95, bare: 1.3 };
/** In spans: how far the seam of a worn sleeve stands off the shoulder. */
const WORN_SEAM = 0.018;
/** The tip lies this far round from straight up towards the arm's outer edge. */
const TIP_TURN = 0.42;
/** In spans: the most that a shoulder rises above the straight line from neck to tip. */
const MOST_CROWN = 0.02;
/** Seen from the side, the back stands out beyond the joints, so the limits grow by this share. */
const SIDE_ON_ROOM = 0.9;

const upOf = (trunk: Trunk) => unit(subtract(onTrunk(trunk, 0, -1), onTrunk(trunk, 0, 0)));

/** The distance to the outline, if that shows. */
function toOutline(body: Body, side: Side, from: Point, direction: Point, limit: number) {
  const inside = [Region.UpperCloth, Region.TorsoSkin, ARM_REGION[side]];
  const { length, stoppedBy } = walk(body, from, direction, inside, limit);
  return stoppedBy === Region.Background ? length : undefined;
}

const wearsCoat = (body: Body, p: Point) => wornLayerAt(body, p) === Layer.Coat;

function tipOf(body: Body, trunk: Trunk, arm: Arm, side: Side, room: number): Point {
  const [joint] = arm.joints;
  const { along, out } = frameAt(arm, 0);
  // An arm held across the chest leaves its shoulder where a hanging arm would.
  const outer = along.y > 0 && out.y > 0 ? scale(trunk.slices[0].across, SIGN[side]) : out;
  const direction = unit(between(upOf(trunk), outer, TIP_TURN));
  const radius = radiusAt(arm, 0) * room;
  const seen = toOutline(body, side, joint, direction, 2 * radius);
  if (seen === undefined) return stepFrom(joint, direction, TIP.usual * radius);
  const isBare = regionAt(body, stepFrom(joint, direction, seen - 3)) !== Region.UpperCloth;
  const most = isBare ? TIP.bare : wearsCoat(body, joint) ? TIP.usual : TIP.clothed;
  const length = isBare ? seen : seen - WORN_SEAM * body.span;
  return stepFrom(joint, direction, clamp(length, TIP.least * radius, most * radius));
}

/** How far across the trunk the neck's base ends on one side. */
function neckEdge(body: Body, trunk: Trunk, side: Side): number {
  const { span, pose } = body;
  const centre = TOWARDS_HEAD * fromShoulders(trunk, middle(pose.ear)).across;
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
function neckHeights(body: Body, trunk: Trunk, side: Side, neck: number, tip: Point): number[] {
  const end = fromShoulders(trunk, tip);
  return [0.1, 0.2, 0.3, 0.4, 0.5].flatMap((t) => {
    const from = onTrunk(trunk, mix(neck, end.across, t), 0);
    const length = toOutline(body, side, from, upOf(trunk), 0.6 * body.span);
    if (length === undefined) return [];
    const height = (length + t * end.depth) / (1 - t);
    return wearsCoat(body, from) ? Math.min(height, NECK_HEIGHT.usual * body.span) : height;
  });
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
  const heights = forBothSides((side) => neckHeights(body, trunk, side, necks[side], tips[side]));
  // A shoulder under hair is taken to match the other one.
  const usual = median([...heights.left, ...heights.right]) || NECK_HEIGHT.usual * span;
  return forBothSides((side) => {
    const height = quantile(heights[side], 0.7) || usual;
    const bounded = clamp(height, NECK_HEIGHT.least * span, NECK_HEIGHT.most * room * span);
    const neck = onTrunk(trunk, necks[side], -bounded);
    const halfway = between(neck, tips[side]);
    const most = MOST_CROWN * span;
    const crown = toOutline(body, side, halfway, upOf(trunk), 3 * most) ?? most / 4;
    return { neck, crest: stepFrom(halfway, upOf(trunk), Math.min(crown, most)), tip: tips[side] };
  });
}
