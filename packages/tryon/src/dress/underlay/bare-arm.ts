import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import { distance, type Side } from '../../geometry/point.ts';
import { interpolate, median, smoothSeries, steps, valueAt } from '../../geometry/series.ts';
import type { Edge } from '../figure/limb.ts';
import type { Figure, Limb } from '../figure/types.ts';
import { edgesAt } from './bare-limb.ts';

/** In spans: an average bare arm's radius at the shoulder, the elbow and the wrist. */
const RADIUS = [0.15, 0.125, 0.08];
/** In spans: how far the deltoid swells beyond a straight line from shoulder to cuff. */
const SWELL = 0.012;
/** An arm is at most this many times as wide as the average, and hidden if it shows less than that. */
const WIDTH = { most: 1.65, hidden: 0.62 };
const POSITIONS = steps(0, 2, 81);
/** The bare arm is measured this far past the worn cuff. */
const MEASURED = 0.4;

export interface BareArm extends Limb {
  /** The trunk hides much of it, so it lies beneath the new cloth too. */
  isHidden: boolean;
}

interface Sighting {
  position: number;
  reach: number;
}

/** One edge of the bare arm below the cuff, where that edge is not the sleeve's own slanting end. */
function sightingsOf(body: Body, arm: Limb, side: Side, edge: Edge): Sighting[] {
  const cuff = body.wornSleeve[side];
  const all = POSITIONS.filter((at) => at > cuff && at < cuff + MEASURED).flatMap((position) => {
    const found = edgesAt(body, arm, position, [ARM_REGION[side]], 0.32 * body.span)?.[edge];
    return found ? { position, ...found } : [];
  });
  const free = all.filter(({ position, stoppedBy }) => stoppedBy !== Region.UpperCloth || position > cuff + 0.15);
  return free.map(({ position }, k) => ({
    position,
    reach: median(free.slice(Math.max(0, k - 1), k + 4).map(({ reach }) => reach)),
  }));
}

/** The arm inside its sleeve: it runs from the tip of the shoulder into the skin below the cuff. */
export function bareArm(body: Body, figure: Figure, side: Side): BareArm {
  const { span } = body;
  const arm = figure.arms[side];
  const cuff = body.wornSleeve[side];
  const radius = span * valueAt(RADIUS, cuff);
  const [outer, inner] = (['outer', 'inner'] as const).map((edge) => sightingsOf(body, arm, side, edge));
  const [outerAtCuff, innerAtCuff] = [outer, inner].map((edge) => edge.at(0)?.reach ?? radius);
  const isHidden = outer.length === 0 || outerAtCuff + innerAtCuff < 2 * WIDTH.hidden * radius;
  const mostInner = 2 * WIDTH.most * radius - outerAtCuff;

  const outline = (atShoulder: number, seen: Sighting[], swell: number) => {
    const places = [0, ...seen.map(({ position }) => position)];
    const reaches = [atShoulder, ...seen.map(({ reach }) => reach)];
    const bulge = (position: number) => swell * Math.sin(Math.PI * Math.min(1, position / places[1]) ** 0.7) * Math.min(1, places[1] / 0.6);
    return smoothSeries(POSITIONS.map((at) => interpolate(places, reaches, at) + bulge(at)), 6);
  };
  const atCuff = (reach: number) => [{ position: cuff + 0.05, reach }];
  const cap = distance(arm.joints[0], figure.shoulders[side].tip) - 0.012 * span;
  return {
    ...arm,
    outer: outline(cap, outer.length ? outer : atCuff(0.6 * radius), SWELL * span),
    inner: outline(
      Math.max(RADIUS[0] * span, 2 * RADIUS[0] * span - cap),
      isHidden || inner.length === 0 ? atCuff(2 * radius - outerAtCuff) : inner.map((each) => ({ ...each, reach: Math.min(each.reach, mostInner) })),
      0,
    ),
    isHidden,
  };
}
