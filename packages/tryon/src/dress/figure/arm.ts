import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import {
  distance,
  forBothSides,
  OTHER_SIDE,
  point,
  scale,
  subtract,
  unit,
  type Pair,
  type Point,
  type Side,
} from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { clamp, smoothstep } from '../../geometry/scalar.ts';
import { bridge, interpolate, median, smoothSeries, steps } from '../../geometry/series.ts';
import { usualArmRadius } from './build.ts';
import { SIDE_ON, sideOnness } from './turn.ts';
import { findPocket, isTucked } from './hand.ts';
import { bendOf, frameAt, type Bones } from './limb.ts';
import { peepsOut } from './peeping.ts';
import { OUT_OF_FRAME, regionAt, SIGN, stepFrom, walk } from './probe.ts';
import type { Arm } from './types.ts';

const POSITIONS = steps(0, 2, 25);
/** Arms run from this much thinner to this much thicker than the model. */
const GIRTH = { least: 0.8, most: 1.55 };
/** A worn sleeve is about this much wider than the arm in it. */
const SLEEVE_BULK = 1.15;
/** Seen from the side, an arm is this share thicker, and its sleeve reaches this many radii further back. */
const ARM_DEPTH = 0.2;
const SHOULDER_BLADE = 0.35;
/** An edge further out than this many model radii belongs to something else. */
const SEARCH = 2.4;
/** How far a worn sleeve's outline may pull an edge beyond the arm's radius. */
const MOST_BULGE = { at: [0.1, 0.4, 0.8, 1], radii: [1.3, 1.15, 1.15, 1.3] };
/** In radii: how much further out than the bare arm below it the shoulder's muscle may stand. */
const DELTOID = 0.1;
/** The same for bare skin. */
const MOST_MUSCLE = 1.45;
/** A bare arm whose other edge is hidden may lie this many radii off its bone. */
const UNSEEN_OFF_CENTRE = 0.5;
/** Up to this position the outline is the shoulder's, and says nothing of the arm's thickness. */
const SHOULDER_CAP = 0.3;
/** The crook of a right-angled elbow reaches this many radii along each bone. */
const CROOK = 1.7;
/** The far upper arm is behind the chest once the body is turned this much. */
const FAR_TURN = 0.35;
/** In spans: how far out an elbow stands from a hand on the hip. */
const AKIMBO = 0.35;
const SKIN = [Region.LeftArm, Region.RightArm];
const CLOTH = [Region.UpperCloth, Region.LowerCloth];

/** Distances from the bone to the edges that can be seen. */
interface Crossing {
  outer?: number;
  inner?: number;
  isBare: boolean;
}

/** Hot loops run faster when every point has the same fields. */
const placeOf = ({ x, y }: Point) => point(x, y);

const modelRadius = (body: Body, position: number) => body.span * usualArmRadius(position);

function crossArm(
  body: Body,
  side: Side,
  bones: Bones,
  position: number,
  sideOn: number,
): Crossing {
  const { centre, out } = frameAt(bones, position);
  const radius = modelRadius(body, position);
  const search = (SEARCH + (position < 0.7 ? sideOn : 0)) * radius;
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

/** How much thicker than the model this person's arms are. */
function girthOf(body: Body, crossings: Crossing[][], likely: number): number {
  const ratios = crossings.flatMap((arm) =>
    arm.flatMap(({ outer, inner, isBare }, i) => {
      if (outer === undefined || POSITIONS[i] < SHOULDER_CAP) return [];
      const radius = (outer + (inner ?? outer)) / 2 / (isBare ? 1 : SLEEVE_BULK);
      return [radius / modelRadius(body, POSITIONS[i])];
    }),
  );
  return clamp(median([...ratios, likely, likely, likely]), GIRTH.least, GIRTH.most);
}

function edgesOf(
  body: Body,
  crossings: Crossing[],
  girth: number,
  sideOn: number,
): Pick<Arm, 'outer' | 'inner'> {
  const radii = POSITIONS.map(
    (position) => girth * (1 + ARM_DEPTH * sideOn) * modelRadius(body, position),
  );
  // Under a short sleeve, the arm is little thicker than where it comes out.
  const belowCuff = crossings.flatMap(({ outer, isBare }, i) =>
    isBare && outer !== undefined && POSITIONS[i] < 1.1 ? [outer / radii[i]] : [],
  );
  const inSleeve = belowCuff.length > 1 ? Math.max(median(belowCuff) + DELTOID, 0.9) : Infinity;
  const inRadii = (edge: 'outer' | 'inner', other: 'outer' | 'inner') =>
    crossings.map((crossing, i) => {
      const [own, facing] = [crossing[edge], crossing[other]];
      if (own === undefined) {
        const isBelowCap = facing !== undefined && POSITIONS[i] > SHOULDER_CAP;
        return isBelowCap ? clamp(2 - facing / radii[i], 0.7, 1.15) : undefined;
      }
      // An arm that lies far off its bone is not bulging.
      const unseen = crossing.isBare ? UNSEEN_OFF_CENTRE : 0;
      const offCentre = facing === undefined ? unseen : Math.max(0, 1 - facing / radii[i]);
      const most = crossing.isBare
        ? MOST_MUSCLE
        : interpolate(MOST_BULGE.at, MOST_BULGE.radii, POSITIONS[i]) +
          SHOULDER_BLADE * sideOn * smoothstep(0.8, 0.3, POSITIONS[i]);
      const isCovered = edge === 'outer' && !crossing.isBare;
      return clamp(
        own / radii[i],
        0.1,
        Math.min(most + offCentre, isCovered ? inSleeve : Infinity),
      );
    });
  const inPixels = (ratios: (number | undefined)[]) =>
    smoothSeries(bridge(ratios, 1), 3).map((ratio, i) => ratio * radii[i]);
  return { outer: inPixels(inRadii('outer', 'inner')), inner: inPixels(inRadii('inner', 'outer')) };
}

/** The share of a stretch of the arm's bones that lies on the given regions. */
function shareOn(body: Body, joints: Point[], from: number, to: number, regions: number[]): number {
  const found = steps(from, to, 8).map((position) => regionAt(body, atIndex(joints, position)));
  return found.filter((region) => regions.includes(region)).length / found.length;
}

const showsHand = (body: Body, joints: Point[]) =>
  shareOn(body, joints, 2.05, 2.45, [...SKIN, OUT_OF_FRAME]) > 0.3;

/** A forearm is behind the trunk when it should be seen over the body, and is not. */
function isBehind(body: Body, side: Side, joints: Point[], away: number): boolean {
  const { elbow, wrist, hip } = body.pose;
  // With the elbow out and no hand to be seen, the hand rests on the back of the hip.
  const beyond = (a: Point, b: Point) => (SIGN[side] * (a.x - b.x)) / body.span;
  const isAkimbo =
    beyond(elbow[side], wrist[side]) > AKIMBO &&
    beyond(wrist[side], hip[side]) > 0 &&
    wrist[side].y > elbow[side].y;
  if (isAkimbo && !showsHand(body, joints)) return true;
  if (body.wornSleeve[side] < 1.2) {
    // With no hand to be seen, it is enough that the wrist goes into the clothes.
    const from = showsHand(body, joints) || isTucked(body, side) ? 1.2 : 1.7;
    return shareOn(body, joints, from, 1.9, CLOTH) > 0.6;
  }
  if (shareOn(body, joints, 1.8, 2.4, [...SKIN, OUT_OF_FRAME]) > 0 || away < -FAR_TURN)
    return false;
  const isBesideHips = SIGN[side] * (wrist[side].x - hip[side].x) > 0.1 * body.span;
  return (!isBesideHips || away > SIDE_ON) && (away > FAR_TURN || wrist[side].z > elbow[side].z);
}

/** `likelyGirth` stands in for the arms' thickness where their edges cannot be seen. */
export function measureArms(body: Body, turn: number, likelyGirth: number): Pair<Arm> {
  const { shoulder, elbow, wrist } = body.pose;
  const sideOn = sideOnness(turn);
  const pockets = forBothSides((side) => {
    const isNear = SIGN[side] * turn < FAR_TURN;
    const isSleeved = body.wornSleeve[side] > 1.8;
    const guessed = [shoulder[side], elbow[side], wrist[side]];
    return isNear && isSleeved && !showsHand(body, guessed)
      ? findPocket(body, wrist[side])
      : undefined;
  });
  const bones = forBothSides((side): Bones => ({
    joints: [placeOf(shoulder[side]), placeOf(elbow[side]), pockets[side] ?? placeOf(wrist[side])],
    outward: SIGN[side] > 0 ? -1 : 1,
  }));
  const crossings = forBothSides((side) =>
    POSITIONS.map((position) => crossArm(body, side, bones[side], position, sideOn)),
  );
  const girth = girthOf(body, [crossings.left, crossings.right], likelyGirth);
  return forBothSides((side) => ({
    ...bones[side],
    ...edgesOf(body, crossings[side], girth, sideOn),
    showsHand: showsHand(body, bones[side].joints),
    endsInPocket: pockets[side] !== undefined,
    isTucked: isTucked(body, side),
    isFar: SIGN[side] * turn > FAR_TURN,
    isBehind: !pockets[side] && isBehind(body, side, bones[side].joints, SIGN[side] * turn),
    peepsOut: peepsOut(body, bones[side], side),
  }));
}
