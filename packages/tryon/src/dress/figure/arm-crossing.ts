import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import { distance, OTHER_SIDE, scale, subtract, unit, type Side } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { usualArmRadius } from './build.ts';
import { bendOf, frameAt, type Bones } from './limb.ts';
import { OUT_OF_FRAME, regionAt, stepFrom, walk } from './probe.ts';

/** An edge further out than this many model radii belongs to something else. */
const SEARCH = 2.4;
/** The crook of a right-angled elbow reaches this many radii along each bone. */
const CROOK = 1.7;

/** Distances from the bone to the edges that can be seen. */
export interface Crossing {
  outer?: number;
  inner?: number;
  isBare: boolean;
}

/** From 0 to 1: how much of the shoulder blade a side-on body shows behind the arm at a position. */
export const shoulderBlade = (sideOn: number, position: number): number =>
  sideOn * smoothstep(0.8, 0.3, position);

export function crossArm(
  body: Body,
  side: Side,
  bones: Bones,
  position: number,
  sideOn: number,
): Crossing {
  const { centre, out } = frameAt(bones, position);
  const radius = body.span * usualArmRadius(position);
  const search = (SEARCH + shoulderBlade(sideOn, position)) * radius;
  const isBare = position > body.wornSleeve[side];
  const inside = isBare ? [ARM_REGION[side]] : [ARM_REGION[side], Region.UpperCloth];
  // A joint can be estimated a little off its arm.
  const start = [0, 0.5, -0.5, 1, -1]
    .map((shift) => shift * radius)
    .find((shift) => inside.includes(regionAt(body, stepFrom(centre, out, shift))));
  if (start === undefined) return { isBare };

  const hiding = [undefined, OUT_OF_FRAME, Region.Hair, Region.Face, ARM_REGION[OTHER_SIDE[side]]];
  const edge = (sign: number) => {
    const from = stepFrom(centre, out, start);
    const { length, stoppedBy } = walk(body, from, scale(out, sign), inside, search);
    return hiding.includes(stoppedBy) ? undefined : length + sign * start;
  };
  const crossing = { outer: edge(1), inner: edge(-1), isBare };
  // Inside a bent elbow, the walk runs on into the arm's other half.
  const { angle, inside: crook } = bendOf(bones);
  const isInCrook = distance(centre, bones.joints[1]) < CROOK * radius * Math.tan(angle / 2);
  if (!isInCrook) return crossing;
  // Outside it, the point of the elbow stands out further than either half of the arm.
  const tip = unit(subtract(frameAt(bones, 0).along, frameAt(bones, 2).along));
  const toTip = walk(body, centre, tip, inside, search);
  const convex = crook === 'outer' ? 'inner' : 'outer';
  const isTipSeen = Math.abs(position - 1) < 0.1 && toTip.stoppedBy === Region.Background;
  const reach = isTipSeen ? Math.max(crossing[convex] ?? 0, toTip.length) : crossing[convex];
  return { isBare, [convex]: reach };
}
