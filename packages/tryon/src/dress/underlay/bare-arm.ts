import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import { distance, forBothSides, type Pair, type Side } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { interpolate, median, smoothSeries, steps } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import { type Edge, frameAt, radiusAt, reachAt } from '../figure/limb.ts';
import { OUT_OF_FRAME, regionAt, stepFrom } from '../figure/probe.ts';
import { depthOfLevel, sliceAt } from '../figure/trunk.ts';
import type { Arm, Figure, Limb } from '../figure/types.ts';
import { ARM } from './anatomy.ts';
import { edgesAt, MOST_COVERED } from './bare-limb.ts';

/** An arm is at most this many times as wide as the average, and hidden if it shows less than that. */
const WIDTH = { most: 1.8, wrist: 1.08, hidden: 0.67 };
/** In spans: the width of the clothed waist that goes with an average arm. */
const WAIST = 1.04;
const POSITIONS = steps(0, 2, 81);
/** The bare arm is measured this far past the worn cuff. */
const MEASURED = 0.4;
/** In spans: how far from its bones an arm's edge is looked for. */
const FURTHEST_EDGE = 0.32;
/** An arm that leaves the frame this soon after its cuff shows too little to be called hidden. */
const CUT_OFF = 0.15;
/** Past a cuff that ends beyond this position there is only the hand. */
const AT_WRIST = 1.8;
/** Passes of smoothing that keep a ragged cuff out of the arm's outline. */
const STEADYING = 12;
/** Where the arm is narrowest. */
const WRIST = 1.92;
/** In spans: how far an edge may stand out from its usual place along that stretch. */
const MOST_SWELL = 0.025;

export interface BareArm extends Arm {
  side: Side;
  /** Some of its skin shows past the worn cuff. */
  isSeen: boolean;
  /** In pixels from the outer edge: how much of its width shows beside the trunk. */
  shown: number;
}

const usualRadius = (span: number, position: number) =>
  (span * (interpolate(ARM.at, ARM.outer, position) + interpolate(ARM.at, ARM.inner, position))) /
  2;

interface Sighting {
  position: number;
  reach: number;
}

/** One edge of the bare arm below the cuff, where that edge is not the sleeve's own slanting end. */
function sightingsOf(body: Body, arm: Limb, side: Side, edge: Edge, cuff: number): Sighting[] {
  const all = steps(cuff + 0.025, cuff + (cuff > AT_WRIST ? 0.1 : MEASURED), 16).flatMap(
    (position) => {
      const found = edgesAt(body, arm, position, [ARM_REGION[side]], FURTHEST_EDGE * body.span)?.[
        edge
      ];
      return found && found.stoppedBy !== OUT_OF_FRAME ? { position, ...found } : [];
    },
  );
  const clear = all.filter(
    ({ position, stoppedBy }) => stoppedBy !== Region.UpperCloth || position > cuff + 0.15,
  );
  // A hand that rests on the worn top has cloth all round it.
  const free = clear.length === 0 && cuff > AT_WRIST ? all : clear;
  // The inside of a wide cuff can pass for skin, and must not widen the arm.
  const most = median(free.map(({ reach }) => reach)) + MOST_SWELL * body.span;
  return free.map(({ position }, k) => ({
    position,
    reach: Math.min(most, median(free.slice(Math.max(0, k - 1), k + 4).map(({ reach }) => reach))),
  }));
}

/** The outer edge of an arm that the worn top half hides, wherever it shows from a position down. */
const glimpsesOf = (body: Body, arm: Limb, side: Side, from: number): Sighting[] =>
  POSITIONS.filter((position) => position > from).flatMap((position) => {
    const { centre, out } = frameAt(arm, position);
    const reach = steps(0, FURTHEST_EDGE * body.span, 60).findLast(
      (length) => regionAt(body, stepFrom(centre, out, length)) === ARM_REGION[side],
    );
    return reach === undefined ? [] : { position, reach };
  });

/** An arm that never comes out of its sleeve has gone behind the trunk where the worn top is narrowest. */
function behindTop(body: Body, arm: Limb, cuff: number, most: number): Sighting {
  const edges = steps(cuff + 0.05, cuff + MEASURED, 12).map((position) => {
    const found = edgesAt(body, arm, position, [Region.UpperCloth], 0.5 * body.span);
    return { position, reach: Math.min(most, found?.outer.reach ?? most) };
  });
  const least = Math.min(...edges.map(({ reach }) => reach));
  return edges.find(({ reach }) => reach < least + MOST_SWELL * body.span) ?? edges[0];
}

/** Far from any bare skin, the arm lies in the middle of its sleeve and is as stout as the trunk. */
function insideSleeve(
  { span }: Body,
  { trunk }: Figure,
  arm: Limb,
  edge: Edge,
  position: number,
): Sighting {
  const { reach } = sliceAt(trunk, depthOfLevel(trunk, -0.35));
  const stoutness = clamp((reach.left + reach.right) / (WAIST * span), 0.95, WIDTH.most);
  const room = radiusAt(arm, position);
  const radius = Math.min(room - 0.008 * span, stoutness * usualRadius(span, position));
  return { position, reach: reachAt(arm, edge, position) - room + radius };
}

/** The arm inside its sleeve: it runs from the tip of the shoulder into the skin below the cuff. */
function bareArm(body: Body, figure: Figure, side: Side): BareArm {
  const { span } = body;
  const arm = figure.arms[side];
  const cuff = body.wornSleeve[side];
  const radius = usualRadius(span, cuff);
  const [outer, inner] = (['outer', 'inner'] as const).map((edge) =>
    sightingsOf(body, arm, side, edge, cuff),
  );
  const [outerAtCuff, innerAtCuff] = [outer, inner].map((edge) => edge.at(0)?.reach ?? radius);
  const isCutOff = !inFrame(body.photo, atIndex(arm.joints, cuff + CUT_OFF));
  const isSeen = outer.length > 0;
  const widest = Math.max(
    outerAtCuff + innerAtCuff,
    (outer.at(-1)?.reach ?? 0) + (inner.at(-1)?.reach ?? 0),
  );
  const isNarrow = !isSeen || widest < 2 * WIDTH.hidden * radius;
  const isHidden = isNarrow && cuff < 1.5 && !isCutOff;
  const mostInner = 2 * WIDTH.most * radius - outerAtCuff;

  const outline = (edge: Edge, atShoulder: number, seen: Sighting[]) => {
    const model = (position: number) => span * interpolate(ARM.at, ARM[edge], position);
    const places = [0, ...seen.map(({ position }) => position)];
    const errors = [
      atShoulder - model(0),
      ...seen.map(({ position, reach }) => reach - model(position)),
    ];
    const offsets = smoothSeries(
      POSITIONS.map((at) => interpolate(places, errors, at)),
      STEADYING,
    );
    return smoothSeries(
      POSITIONS.map((at, i) => model(at) + offsets[i]),
      3,
    );
  };
  const inSleeve = (edge: Edge) =>
    cuff > MOST_COVERED ? [0.5, 1].map((at) => insideSleeve(body, figure, arm, edge, at)) : [];
  // A hand is wider than the wrist that the cuff hides.
  const handSwell = Math.max(0, (outerAtCuff + innerAtCuff) / 2 - WIDTH.wrist * radius);
  const atWrist = (reach: number) =>
    cuff > WRIST && !isNarrow ? [{ position: WRIST - 0.05, reach: reach - handSwell }] : [];
  const filling = (edge: Edge) => [insideSleeve(body, figure, arm, edge, Math.min(cuff, 2))];
  const further =
    (isHidden && isSeen) || arm.peepsOut ? glimpsesOf(body, arm, side, cuff + MEASURED) : [];
  const atCuff = (reach: number) => [{ position: cuff + 0.05, reach }];
  const cap = distance(arm.joints[0], figure.shoulders[side].tip) - 0.012 * span;
  return {
    ...arm,
    outer: outline('outer', cap, [
      ...inSleeve('outer'),
      ...atWrist(outerAtCuff),
      ...(isSeen
        ? outer
        : isCutOff
          ? filling('outer')
          : [behindTop(body, arm, cuff, 0.6 * radius)]),
      ...further,
    ]),
    inner: outline('inner', Math.max(usualRadius(span, 0), 2 * usualRadius(span, 0) - cap), [
      ...inSleeve('inner'),
      ...atWrist(innerAtCuff),
      ...(isNarrow || inner.length === 0
        ? atCuff(2 * radius - outerAtCuff)
        : inner.map((each) => ({ ...each, reach: Math.min(each.reach, mostInner) }))),
    ]),
    side,
    isSeen,
    shown: isHidden && isSeen ? outerAtCuff + innerAtCuff : isHidden || arm.isFar ? 0 : Infinity,
  };
}

export const bareArmsOf = (body: Body, figure: Figure): Pair<BareArm> =>
  forBothSides((side) => bareArm(body, figure, side));
