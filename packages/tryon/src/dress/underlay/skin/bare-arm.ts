import type { Body } from '../../../body/types.ts';
import { distance, forBothSides, type Pair, type Side } from '../../../geometry/point.ts';
import { atIndex } from '../../../geometry/polyline.ts';
import { clamp, mix } from '../../../geometry/scalar.ts';
import { interpolate, quantile, smoothSeries } from '../../../geometry/series.ts';
import { inFrame } from '../../../raster/resample.ts';
import { bendOf, type Edge, isHanging } from '../../figure/limb.ts';
import type { Arm, Figure } from '../../figure/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { MOST_COVERED } from '../limb-gauge.ts';
import { ARM, POSITIONS, usualRadius, usualReach, WRIST } from './anatomy.ts';
import {
  behindTop,
  belowCuff,
  girthOfTrunk,
  girthsPastCuff,
  glimpses,
  insideSleeve,
  type Sighting,
  STOUTNESS,
  widthPastCuff,
} from './arm-sightings.ts';
import { HAND_BEGINS, intoHand } from './into-hand.ts';
import { withTrueElbow } from './true-elbow.ts';

/** In average widths: the widest wrist, and the least that shows of an arm that is not hidden. */
const WIDTH = { wrist: 1.12, hidden: 0.67 };
/** An arm that leaves the frame this soon after its cuff shows too little to be called hidden. */
const CUT_OFF = 0.15;
/** Below a cuff past this position, a narrow arm is a hand seen edge on, and not hidden. */
const FOREARM = 1.5;
/** The girth is taken from this many `cuts` past each cuff. No part of an arm swells past it by more than `swell` times. */
const GIRTH = { cuts: 8, swell: 1.2 };
/** In spans: how far the shoulder's skin lies inside its worn tip. */
const CLOTH_THICKNESS = 0.012;
/**
 * Passes of smoothing: on the sightings, to keep a ragged cuff out of the outline, and on the
 * whole, where muscles stand out less as the `girth` grows.
 */
const SMOOTHING = { sightings: 12, girth: [1, 1.2], outline: [2, 30] };

export interface BareArm extends Arm {
  side: Side;
  /** Some of its skin shows past the worn cuff. */
  isSeen: boolean;
  /** In pixels from the outer edge: how much of its width shows beside the trunk. */
  shown: number;
  /** Where its real skin begins. */
  cuff: number;
  /** How much thicker than the average it is. */
  girth: number;
}

/** One edge of an average arm, bent to pass through the sightings, whose positions must rise. */
function outlineThrough(sightings: Sighting[], edge: Edge, span: number, girth: number): number[] {
  const model = (position: number) => girth * span * usualReach(ARM, edge, position);
  const places = sightings.map(({ position }) => position);
  const errors = sightings.map(({ position, reach }) => reach - model(position));
  const offsets = smoothSeries(
    POSITIONS.map((at) => interpolate(places, errors, at)),
    SMOOTHING.sightings,
  );
  return smoothSeries(
    POSITIONS.map((at, i) => model(at) + offsets[i]),
    Math.round(interpolate(SMOOTHING.girth, SMOOTHING.outline, girth)),
  );
}

/** What shows of an arm past its worn cuff. */
function sightArm(body: Body, figure: Figure, side: Side) {
  const arm = withTrueElbow(body, figure.arms[side], side);
  const cuff = body.wornSleeve[side];
  const radius = body.span * usualRadius(ARM, cuff);
  const [outer, inner] = [belowCuff(body, arm, side, 'outer'), belowCuff(body, arm, side, 'inner')];
  const atCuff = { outer: outer.at(0)?.reach ?? radius, inner: inner.at(0)?.reach ?? radius };
  const width = atCuff.outer + atCuff.inner;
  const widest = Math.max(width, (outer.at(-1)?.reach ?? 0) + (inner.at(-1)?.reach ?? 0));
  const isSeen = outer.length + inner.length > 0;
  const isNarrow = !isSeen || widest < 2 * WIDTH.hidden * radius;
  return { side, arm, cuff, radius, outer, inner, atCuff, isSeen, isNarrow };
}

type SightedArm = ReturnType<typeof sightArm>;

/** Both arms are as stout as those that show, or else as the trunk. */
function girthOf(body: Body, figure: Figure, arms: SightedArm[]): number {
  const girths = arms.flatMap(({ isNarrow, arm, side }) =>
    isNarrow ? [] : girthsPastCuff(body, arm, side).slice(0, GIRTH.cuts),
  );
  if (girths.length < GIRTH.cuts / 2) return girthOfTrunk(body, figure);
  return clamp(quantile(girths, 0.6), STOUTNESS.least, STOUTNESS.most);
}

/** The arm inside its sleeve: it runs from the tip of the shoulder into the skin below the cuff. */
function bareArm(body: Body, figure: Figure, sighted: SightedArm, girth: number): BareArm {
  const { span } = body;
  const { side, arm, cuff, radius, outer, inner, atCuff, isSeen, isNarrow } = sighted;
  const isCutOff = !inFrame(body.photo, atIndex(arm.joints, cuff + CUT_OFF));
  const isHidden = isNarrow && cuff < FOREARM && !isCutOff;

  const cap = distance(arm.joints[0], figure.shoulders[side].tip) - CLOTH_THICKNESS * span;
  const capRadius = girth * span * usualRadius(ARM, 0);
  const atShoulder = { outer: cap, inner: Math.max(capRadius, 2 * capRadius - cap) };
  const aboveCuff = (edge: Edge): Sighting[] => [
    { position: 0, reach: atShoulder[edge] },
    ...(cuff > MOST_COVERED ? [0.5, 1] : []).map((at) => insideSleeve(body, arm, girth, edge, at)),
  ];
  const through = (edge: Edge, sightings: Sighting[]) =>
    outlineThrough([...aboveCuff(edge), ...sightings], edge, span, girth);

  const hand = intoHand(body, arm, side);
  if (hand) {
    const wrist = Math.min(hand.radius, WIDTH.wrist * girth * span * usualRadius(ARM, WRIST));
    const flare = [
      { position: hand.wrist, reach: wrist },
      {
        position: 2,
        reach: mix(wrist, hand.radius, (2 - hand.wrist) / (HAND_BEGINS - hand.wrist)),
      },
    ];
    const [outer, inner] = [through('outer', flare), through('inner', flare)];
    return {
      ...hand.arm,
      outer,
      inner,
      side,
      isSeen: true,
      cuff: HAND_BEGINS,
      girth,
      shown: arm.isFar ? 0 : Infinity,
    };
  }
  // The edge that lies against the trunk or the other bone is the less sure, and gives way if the arm is too wide.
  const unsure = !isHanging(arm) && bendOf(arm).inside === 'outer' ? 'outer' : 'inner';
  const widest = 2 * (cuff < FOREARM ? GIRTH.swell * girth : STOUTNESS.most) * radius;
  const bounded = (edge: Edge): Sighting[] => {
    const most = edge === unsure ? widest - atCuff[edge === 'inner' ? 'outer' : 'inner'] : Infinity;
    return sighted[edge].map(({ position, reach }) => ({ position, reach: Math.min(reach, most) }));
  };
  const outerPastCuff = (): Sighting[] => {
    if (outer.length > 0)
      return [
        ...bounded('outer'),
        ...(isHidden || arm.peepsOut ? glimpses(body, arm, side, atCuff.outer) : []),
      ];
    if (isSeen) return [{ position: cuff + 0.05, reach: radius }];
    if (isCutOff) return [insideSleeve(body, arm, girth, 'outer', Math.min(cuff, 2))];
    return [behindTop(body, arm, side, WIDTH.hidden * radius)];
  };
  const innerPastCuff = (): Sighting[] =>
    isNarrow || inner.length === 0
      ? [{ position: cuff + 0.05, reach: 2 * girth * radius - atCuff.outer }]
      : bounded('inner');
  return {
    ...arm,
    outer: through('outer', outerPastCuff()),
    inner: through('inner', innerPastCuff()),
    cuff,
    side,
    isSeen,
    girth,
    shown:
      isHidden && isSeen ? widthPastCuff(body, arm, side) : isHidden || arm.isFar ? 0 : Infinity,
  };
}

function measureBareArms(body: Body, figure: Figure): Pair<BareArm> {
  const sighted = forBothSides((side) => sightArm(body, figure, side));
  const girth = girthOf(body, figure, Object.values(sighted));
  return forBothSides((side) => bareArm(body, figure, sighted[side], girth));
}

/** The figure must be the body's own. */
export const bareArmsOf = oncePerBody(measureBareArms);
