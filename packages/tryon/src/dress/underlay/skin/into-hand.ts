import { ARM_REGION, type Body, Region } from '../../../body/types.ts';
import { between, type Side } from '../../../geometry/point.ts';
import { steps } from '../../../geometry/series.ts';
import { frameAt } from '../../figure/limb.ts';
import { stepFrom } from '../../figure/probe.ts';
import type { Arm } from '../../figure/types.ts';
import { edgesAt } from '../limb-gauge.ts';
import { ARM, usualRadius, WRIST } from './anatomy.ts';

/** Past a cuff that ends beyond this position there is only the hand. */
const ONLY_HAND = 1.85;
/** A cuff slants, so the hand is looked for from this far before it to this far past it. */
const SEARCH = { before: 0.06, past: 0.16 };
/** The hand is clear of its cuff where it has this share of its greatest width in that stretch. */
const CLEAR = 0.72;
/** In spans: a narrower cut crosses a finger, and a wider one, both hands. */
const WIDTH = { least: 0.07, most: 0.36 };
/** The painted forearm is stretched so that the hand begins at this position, a little short of its end. */
export const HAND_BEGINS = 1.94;
/** The wrist lies at least this far above a cut across the hand. */
const LEAST_FLARE = 0.1;

function cutAcross(body: Body, arm: Arm, side: Side, position: number) {
  const edges = edgesAt(body, arm, position, [ARM_REGION[side]], 0.32 * body.span);
  if (!edges) return [];
  const { outer, inner } = edges;
  const width = outer.reach + inner.reach;
  if (width < WIDTH.least * body.span || width > WIDTH.most * body.span) return [];
  // The hip may hide a part of the hand.
  const least = 2 * body.span * usualRadius(ARM, WRIST);
  const hidden = inner.stoppedBy === Region.LowerCloth ? Math.max(0, least - width) : 0;
  const { centre, out } = frameAt(arm, position);
  const middle = stepFrom(centre, out, (outer.reach - inner.reach - hidden) / 2);
  return { position, middle, radius: (width + hidden) / 2 };
}

/** An arm whose sleeve ends on the hand, with its forearm aimed at the middle of that hand. */
export function intoHand(body: Body, arm: Arm, side: Side) {
  const cuff = body.wornSleeve[side];
  if (cuff < ONLY_HAND) return undefined;
  const cuts = steps(cuff - SEARCH.before, cuff + SEARCH.past, 12).flatMap((position) =>
    cutAcross(body, arm, side, position),
  );
  const widest = Math.max(...cuts.map(({ radius }) => radius));
  const hand = cuts.find(({ radius }) => radius > CLEAR * widest);
  if (!hand) return undefined;
  const [shoulder, elbow] = arm.joints;
  const end = between(elbow, hand.middle, 1 / (HAND_BEGINS - 1));
  const wrist = Math.min(WRIST, hand.position - LEAST_FLARE);
  return {
    arm: { ...arm, joints: [shoulder, elbow, end] } satisfies Arm,
    /** Of the hand, where it begins. */
    radius: hand.radius,
    /** The position of the wrist on the stretched forearm. */
    wrist: 1 + ((wrist - 1) * (HAND_BEGINS - 1)) / (hand.position - 1),
  };
}
