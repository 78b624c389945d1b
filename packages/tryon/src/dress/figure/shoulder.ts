import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import { between, scale, subtract, unit, type Point, type Side } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { median } from '../../geometry/series.ts';
import { frameAt, reachAt } from './limb.ts';
import { SIGN, stepFrom, walk } from './probe.ts';
import { fromShoulders, onTrunk } from './trunk.ts';
import type { Arm, ShoulderLine, Trunk } from './types.ts';

/** In spans: half the neck's width at its base, and how far that lies above the shoulder joints. */
const NECK = { halfWidth: 0.2, height: 0.27, least: 0.17, most: 0.36 };
/** The neck's base lies this far from mid-shoulders towards the middle of the head. */
const TOWARDS_HEAD = 0.4;
/** In spans, from the shoulder joint to the outline. */
const TIP = { least: 0.08, most: 0.23 };
/** The tip lies this far round from straight up towards the arm's outer edge. */
const TIP_TURN = 0.42;

/** The distance to the outline, if the ray reaches the background in time. */
function toOutline(body: Body, side: Side, from: Point, direction: Point, limit: number) {
  const inside = [Region.UpperCloth, Region.TorsoSkin, ARM_REGION[side]];
  const { length, stoppedBy } = walk(body, from, direction, inside, limit);
  return { length, isSeen: stoppedBy === Region.Background, isHidden: stoppedBy === Region.Hair };
}

export function measureShoulder(body: Body, trunk: Trunk, arm: Arm, side: Side): ShoulderLine {
  const { span, pose } = body;
  const up = unit(subtract(onTrunk(trunk, 0, -1), onTrunk(trunk, 0, 0)));
  const joint = arm.joints[0];

  // An arm held across the chest leaves its shoulder where a hanging arm would.
  const { along, out } = frameAt(arm, 0);
  const sideways = scale(trunk.slices[0].across, SIGN[side]);
  const outer = along.y > 0 && out.y > 0 ? sideways : out;
  const towardsTip = unit(between(up, outer, TIP_TURN));
  const ray = toOutline(body, side, joint, towardsTip, 1.4 * TIP.most * span);
  const guess = Math.max(0.85 * reachAt(arm, 'outer', 0), ray.isHidden ? ray.length : 0);
  const radius = clamp(ray.isSeen ? ray.length : guess, TIP.least * span, TIP.most * span);
  const tip = stepFrom(joint, towardsTip, radius);

  const head = fromShoulders(trunk, between(pose.ear.left, pose.ear.right));
  const neckAcross = TOWARDS_HEAD * head.across + SIGN[side] * NECK.halfWidth * span;
  const end = fromShoulders(trunk, tip);
  // Each sighting of the outline between neck and tip says how high the line starts.
  const heights = [0.15, 0.25, 0.35, 0.45].flatMap((t) => {
    const from = onTrunk(trunk, neckAcross + t * (end.across - neckAcross), 0);
    const { length, isSeen, isHidden } = toOutline(body, side, from, up, 0.45 * span);
    const height = (length + t * end.depth) / (1 - t);
    return isSeen || (isHidden && height > NECK.height * span) ? [height] : [];
  });
  const height = heights.length ? median(heights) : NECK.height * span;
  const neck = onTrunk(trunk, neckAcross, -clamp(height, NECK.least * span, NECK.most * span));
  return { neck, tip };
}
