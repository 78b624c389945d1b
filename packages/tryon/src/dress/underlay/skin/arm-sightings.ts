import { ARM_REGION, type Body, isArm, Region } from '../../../body/types.ts';
import { distance, type Side } from '../../../geometry/point.ts';
import { atIndex } from '../../../geometry/polyline.ts';
import { clamp } from '../../../geometry/scalar.ts';
import { median, steps } from '../../../geometry/series.ts';
import { bendOf, type Edge, frameAt, isHanging, radiusAt, reachAt } from '../../figure/limb.ts';
import { OUT_OF_FRAME, regionAt, stepFrom } from '../../figure/probe.ts';
import { depthOfLevel, sliceAt } from '../../figure/trunk.ts';
import type { Figure, Limb } from '../../figure/types.ts';
import { edgesAt, MOST_COVERED } from '../limb-gauge.ts';
import { ARM, POSITIONS, usualRadius } from './anatomy.ts';

/**
 * The bare arm is measured this far past the worn cuff, whose slanting end reaches `slant` past it
 * and bares one edge `early`.
 */
const MEASURED = { length: 0.4, slant: 0.15, early: 0.2 };
/** Past a cuff that ends beyond this position there is only the hand, of which this much is measured. */
const HAND = { from: 1.8, measured: 0.1 };
/** In spans: how far from its bones an arm's edge is looked for. */
const FURTHEST_EDGE = 0.32;
/** In spans: how far an edge may stand out from its usual place along the measured stretch. */
const MOST_SWELL = 0.025;
/** In spans: the widths of the clothed waist and thighs, at their levels, that go with an average arm. */
const TRUNK = [
  { width: 1.12, level: -0.35 },
  { width: 1.08, level: 0.3 },
];
/** An arm is from this much thinner to this much thicker than the average. */
export const STOUTNESS = { least: 0.9, most: 1.6 };
/**
 * An elbow's crook reaches this many `spans` along each bone when it is bent square. An edge there
 * lies at most `lopsided` times as far out as the other.
 */
const CROOK = { spans: 0.15, lopsided: 1.3 };
/** In spans: an arm that is out of sight lies at least this far inside the outline. */
const BEHIND_OUTLINE = 0.008;
/** In spans: the thickness of a sleeve. */
const SLEEVE = 0.014;

/** Where one edge of an arm lies at a position, in pixels from its bones. */
export interface Sighting {
  position: number;
  reach: number;
}

/** Inside a bent elbow, a cut across one bone runs on into the other. */
function isInCrook({ span }: Body, arm: Limb, edge: Edge, position: number): boolean {
  const { angle, inside } = bendOf(arm);
  const fromElbow = distance(arm.joints[1], atIndex(arm.joints, position));
  return inside === edge && fromElbow < CROOK.spans * span * Math.tan(Math.min(angle, 2.4) / 2);
}

/** The inside of a wide cuff can pass for skin, and must not widen the arm. */
function steadied(sightings: Sighting[], span: number): Sighting[] {
  const reaches = sightings.map(({ reach }) => reach);
  const most = median(reaches) + MOST_SWELL * span;
  return sightings.map(({ position }, k) => ({
    position,
    reach: Math.min(most, median(reaches.slice(Math.max(0, k - 2), Math.max(7, k + 3)))),
  }));
}

/** One edge of the bare arm below the cuff, where that edge is not the sleeve's own slanting end. */
export function belowCuff(body: Body, arm: Limb, side: Side, edge: Edge): Sighting[] {
  const cuff = body.wornSleeve[side];
  const end = cuff + (cuff > HAND.from ? HAND.measured : MEASURED.length);
  const start = cuff > MOST_COVERED ? cuff : Math.max(0.05, cuff - MEASURED.early);
  const all = steps(start, end, 24).flatMap((position) => {
    const edges = edgesAt(body, arm, position, [ARM_REGION[side]], FURTHEST_EDGE * body.span);
    if (!edges || (edges[edge].stoppedBy ?? OUT_OF_FRAME) === OUT_OF_FRAME) return [];
    const { reach, stoppedBy } = edges[edge === 'outer' ? 'inner' : 'outer'];
    const other = stoppedBy === Region.Background ? reach : CROOK.spans * body.span;
    const isTooFar = edges[edge].reach > CROOK.lopsided * other;
    return isTooFar && isInCrook(body, arm, edge, position) ? [] : { position, ...edges[edge] };
  });
  const clear = all.filter(({ position, reach, stoppedBy = Region.Background }) => {
    if (stoppedBy === Region.Background) return true;
    if (stoppedBy !== Region.UpperCloth) return position > cuff && !isArm(stoppedBy);
    // A cuff's slanting end can only make the arm look narrower.
    return (
      position > cuff + MEASURED.slant ||
      (cuff < MOST_COVERED && reach > body.span * usualRadius(ARM, position))
    );
  });
  // A hand that rests on the worn top has cloth all round it, and a hand may hide an arm just below its cuff.
  const free =
    clear.length > 0
      ? clear
      : all.filter(({ position, stoppedBy }) => position > cuff && stoppedBy === Region.UpperCloth);
  if (isHanging(arm)) return steadied(free, body.span);
  return [true, false].flatMap((isUpper) =>
    steadied(
      free.filter(({ position }) => position <= 1 === isUpper),
      body.span,
    ),
  );
}

/**
 * The outer edge of an arm that the worn top half hides, wherever it shows further down. Where it
 * does not, it lies inside the person's outline.
 */
export const glimpses = (body: Body, arm: Limb, side: Side, most: number): Sighting[] =>
  POSITIONS.filter((position) => position > body.wornSleeve[side] + MEASURED.length).flatMap(
    (position) => {
      const { centre, out } = frameAt(arm, position);
      const reaches = steps(-FURTHEST_EDGE * body.span, FURTHEST_EDGE * body.span, 100);
      const found = reaches.map((reach) => regionAt(body, stepFrom(centre, out, reach)));
      const [skin, outline] = [
        reaches[found.lastIndexOf(ARM_REGION[side])],
        reaches[found.findLastIndex((region) => region !== Region.Background)] -
          BEHIND_OUTLINE * body.span,
      ];
      if (skin !== undefined) return { position, reach: skin };
      return outline < most ? { position, reach: outline } : [];
    },
  );

/** An arm that never comes out of its sleeve has gone behind the trunk where the worn top is narrowest. */
export function behindTop(body: Body, arm: Limb, side: Side, most: number): Sighting {
  const cuff = body.wornSleeve[side];
  const edges = steps(cuff + 0.05, cuff + MEASURED.length, 12).map((position) => {
    const found = edgesAt(body, arm, position, [Region.UpperCloth], 0.5 * body.span);
    return { position, reach: Math.min(most, found?.outer.reach ?? most) };
  });
  const least = Math.min(...edges.map(({ reach }) => reach));
  return edges.find(({ reach }) => reach < least + MOST_SWELL * body.span) ?? edges[0];
}

/** In pixels: how much of the arm's width shows just past its cuff. */
export const widthPastCuff = (body: Body, arm: Limb, side: Side): number =>
  median(
    steps(MEASURED.slant / 3, MEASURED.slant, 5).map((past) => {
      const edges = edgesAt(
        body,
        arm,
        body.wornSleeve[side] + past,
        [ARM_REGION[side]],
        FURTHEST_EDGE * body.span,
      );
      return edges ? edges.outer.reach + edges.inner.reach : 0;
    }),
  );

/** How much thicker than the average the bare arm is, at each cut across it that is clear of the crook. */
export function girthsPastCuff(body: Body, arm: Limb, side: Side): number[] {
  return steps(0.4, 1.6, 25).flatMap((position) => {
    if (position < body.wornSleeve[side] + MEASURED.slant / 2) return [];
    if (isInCrook(body, arm, bendOf(arm).inside, position)) return [];
    const edges = edgesAt(body, arm, position, [ARM_REGION[side]], FURTHEST_EDGE * body.span);
    if (!edges) return [];
    return (edges.outer.reach + edges.inner.reach) / (2 * body.span * usualRadius(ARM, position));
  });
}

/** How much thicker than the average the trunk is, where its clothes are least bulky. */
export function girthOfTrunk({ span }: Body, { trunk }: Figure): number {
  const girths = TRUNK.map(({ width, level }) => {
    const { reach } = sliceAt(trunk, depthOfLevel(trunk, level));
    return (reach.left + reach.right) / (width * span);
  });
  return clamp(Math.min(...girths), STOUTNESS.least, STOUTNESS.most);
}

/** Far from any bare skin, the arm lies in the middle of its sleeve. */
export function insideSleeve(
  { span }: Body,
  arm: Limb,
  girth: number,
  edge: Edge,
  position: number,
): Sighting {
  const room = radiusAt(arm, position);
  const radius = Math.min(room - SLEEVE * span, girth * span * usualRadius(ARM, position));
  return { position, reach: reachAt(arm, edge, position) - room + radius };
}
