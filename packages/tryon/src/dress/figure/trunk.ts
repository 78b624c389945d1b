import { Region, type Body } from '../../body/types.ts';
import {
  between,
  cross,
  distance,
  forBothSides,
  point,
  scale,
  SIDES,
  subtract,
  unit,
  type Pair,
  type Point,
  type Side,
} from '../../geometry/point.ts';
import { atIndex, indexAtLength, smoothLine } from '../../geometry/polyline.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { interpolate, median, smoothSeries } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import { locate } from './limb.ts';
import { OUT_OF_FRAME, regionAt, SIGN, stepFrom } from './probe.ts';
import type { Arm, Slice, Trunk } from './types.ts';

/** Slices are this many spans apart. */
const SPACING = 0.06;
/** Lengths in spans, for joints that the photo does not show. */
const USUAL = { trunk: 1.5, thigh: 1.2, shin: 1.15 };
/** An average body's half width in spans, by level, and the most that any body has. */
const MODEL = {
  level: [-1, -0.7, -0.35, 0, 0.3, 1, 2],
  reach: [0.46, 0.46, 0.42, 0.5, 0.52, 0.42, 0.36],
  most: [0.6, 0.72, 0.85, 0.95, 1.05, 1.4, 1.7],
};
/** The trunk runs on this many spans beneath an arm that hides its edge. */
const BENEATH_ARM = 0.05;
/** The shoulder and hip lines lean at most this far from square to the spine, in radians. */
const MOST_LEAN = 0.3;
/** Slices follow this share of that lean; all of it would skew prints. */
const LEAN_FOLLOWED = 0.4;
/** Below this level the legs may part, so background no longer ends a slice. */
const CROTCH = 0.1;
/** On the far side the trunk hides the arm, so it is as wide as it looks, or this share of the model. */
const FAR_SIDE = 0.8;
/** Of a worn top's width beyond the hips and beyond `from` spans, this share is taken for body. */
const LOOSE = { from: 0.52, kept: 0.45 };
const RIBS = -0.52;
/** A chest is about this deep for its width. */
const CHEST_DEPTH = 0.75;
/** Past this turn, the arms lie over the trunk and not beside it, so the outline is the trunk's. */
export const SIDE_ON = 0.8;

const TRUNK_REGIONS: number[] = [
  Region.UpperCloth,
  Region.LowerCloth,
  Region.TorsoSkin,
  Region.LegSkin,
];

/** The share of its full width that a chest shows, for the sine of its turn. */
export const breadthOf = (turn: number): number =>
  Math.sqrt(1 - turn * turn * (1 - CHEST_DEPTH * CHEST_DEPTH));

/** A level is -1 at the shoulders, 0 at the hips, 1 at the knees and 2 at the ankles. */
export function depthOfLevel({ depth }: Pick<Trunk, 'depth'>, level: number): number {
  const { hip, knee, ankle } = depth;
  return interpolate([-1, 0, 1, 2, 3], [0, hip, knee, ankle, 2 * ankle - knee], level);
}

export function levelOfDepth({ depth }: Pick<Trunk, 'depth'>, at: number): number {
  const { hip, knee, ankle } = depth;
  return interpolate([0, hip, knee, ankle, 2 * ankle - knee], [-1, 0, 1, 2, 3], at);
}

/** Above the shoulders and below the ankles, the centre line carries straight on. */
export function sliceAt({ slices, spacing }: Trunk, depth: number): Slice {
  const first = clamp(Math.floor(depth / spacing), 0, slices.length - 2);
  const [above, below] = [slices[first], slices[first + 1]];
  const t = depth / spacing - first;
  const held = clamp(t, 0, 1);
  return {
    centre: between(above.centre, below.centre, t),
    across: between(above.across, below.across, held),
    reach: forBothSides((side) => mix(above.reach[side], below.reach[side], held)),
  };
}

/** The photo point that lies `across` pixels to the right of the centre line, at a depth. */
export function onTrunk(trunk: Trunk, across: number, depth: number): Point {
  const slice = sliceAt(trunk, depth);
  return stepFrom(slice.centre, slice.across, across);
}

/** The reverse of `onTrunk`, for points round the shoulders. */
export function fromShoulders({ slices, spacing }: Trunk, p: Point) {
  const { centre, across } = slices[0];
  const down = scale(subtract(slices[1].centre, centre), 1 / spacing);
  const offset = subtract(p, centre);
  const area = cross(across, down);
  return { across: cross(offset, down) / area, depth: cross(across, offset) / area };
}

/** Mid-shoulders, mid-hips, mid-knees and mid-ankles. Joints out of frame are only guesses. */
function spineOf({ pose, span, photo }: Body): Point[] {
  const middle = (joints: Pair<Point>) => between(joints.left, joints.right);
  const next = (from: Point, joints: Pair<Point>, usual: number, trust: number) => {
    const seen = middle(joints);
    const drop = seen.y - from.y;
    if (inFrame(photo, seen) && drop > 0.25 * span) return seen;
    const length = clamp(distance(from, seen), 0.9 * usual * span, 1.1 * usual * span);
    const lean = drop > 0 ? clamp((trust * (seen.x - from.x)) / drop, -0.3, 0.3) : 0;
    return stepFrom(from, unit(point(lean, 1)), length);
  };
  const shoulders = middle(pose.shoulder);
  const hips = next(shoulders, pose.hip, USUAL.trunk, 1);
  const knees = next(hips, pose.knee, USUAL.thigh, 0.5);
  return [shoulders, hips, knees, next(knees, pose.ankle, USUAL.shin, 0.5)];
}

/** The angle of the line through a pair of joints, trusted less the more it is foreshortened. */
function leanOf({ left, right }: Pair<Point>, square: number, fullWidth: number): number {
  const lean = Math.atan2(right.y - left.y, Math.abs(right.x - left.x)) - square;
  return (
    square +
    LEAN_FOLLOWED *
      clamp(lean, -MOST_LEAN, MOST_LEAN) *
      Math.min(1, distance(left, right) / fullWidth)
  );
}

/** The least and most that the trunk can reach along one ray, given what hides it. */
function boundsAlong(
  body: Body,
  sleeves: WornSleeve[],
  from: Point,
  direction: Point,
  level: number,
) {
  const limit = body.span * interpolate(MODEL.level, MODEL.most, level);
  const stride = 1 + body.span / 200;
  let seen = 0;
  let passedArm = false;
  for (let length = 0; length < limit; length += stride) {
    const p = stepFrom(from, direction, length);
    const region = regionAt(body, p);
    if (region === OUT_OF_FRAME) return { least: seen, most: limit };
    if (region === Region.Background && level < CROTCH) {
      if (seen > 0) return { least: seen, most: length - stride / 2 };
    } else if (region === Region.UpperCloth || region === Region.LowerCloth) {
      const radii = Math.min(
        ...sleeves.map(({ arm, end }) => {
          const { position, radii } = locate(arm, p);
          const isShown = position <= end + 0.1 && !(arm.isBehind && position > 1);
          return isShown && position < 2 ? radii : Infinity;
        }),
      );
      // Beyond an arm, cloth near it is more likely its sleeve than the trunk again.
      if (radii > (passedArm ? 2 : 1)) seen = length;
      else passedArm = true;
    } else if (TRUNK_REGIONS.includes(region)) seen = length;
  }
  return { least: seen, most: level < CROTCH || seen === 0 ? limit : seen };
}

/** A worn top that stands out beyond both the hips and the model is mostly air. */
function trimLooseTop(body: Body, side: Side, rows: Row[], reaches: number[]): number[] {
  const edgeRegions = rows.map(({ centre, across }, i) =>
    regionAt(body, stepFrom(centre, across, 0.88 * SIGN[side] * reaches[i])),
  );
  const hips = reaches.filter(
    (_, i) => Math.abs(rows[i].level) < 0.35 && edgeRegions[i] === Region.LowerCloth,
  );
  if (hips.length === 0) return reaches;
  const snug = Math.max(median(hips), LOOSE.from * body.span);
  return reaches.map((reach, i) =>
    edgeRegions[i] === Region.UpperCloth && reach > snug ? mix(snug, reach, LOOSE.kept) : reach,
  );
}

function reachesOf(body: Body, arms: Pair<Arm>, side: Side, rows: Row[], turn: number) {
  const sleeves =
    Math.abs(turn) > SIDE_ON
      ? []
      : SIDES.map((each) => ({ arm: arms[each], end: body.wornSleeve[each] }));
  const bounds = rows.map(({ centre, across, level }) => ({
    ...boundsAlong(body, sleeves, centre, scale(across, SIGN[side]), level),
    model: breadthOf(turn) * body.span * interpolate(MODEL.level, MODEL.reach, level),
  }));
  const beneath = BENEATH_ARM * body.span;
  const lastSeen = rows.findLastIndex(({ centre }) => inFrame(body.photo, centre));
  const reaches = bounds.map(({ least, most, model }) =>
    Math.min(
      most,
      arms[side].isFar ? Math.max(least, FAR_SIDE * model) : Math.max(least + beneath, model),
    ),
  );
  const trimmed = sleeves.length ? trimLooseTop(body, side, rows, reaches) : reaches;
  const continued = trimmed.map((reach, i) =>
    i < lastSeen || lastSeen < 1 ? reach : Math.max(reach, reaches[lastSeen - 1]),
  );
  const steady = continued.map((_, i) => median(continued.slice(Math.max(0, i - 2), i + 3)));
  // Above the ribs, any extra width is a sleeve.
  const ribs = rows.findIndex(({ level }) => level > RIBS);
  const chest = Math.max(steady[ribs] + beneath / 3, bounds[0].model);
  return smoothSeries(
    steady.map((reach, i) => (i < ribs ? Math.min(reach, chest) : reach)),
    3,
  );
}

interface WornSleeve {
  arm: Arm;
  end: number;
}

interface Row {
  centre: Point;
  across: Point;
  level: number;
}

export function measureTrunk(body: Body, arms: Pair<Arm>, turn: number): Trunk {
  const spine = spineOf(body);
  const hip = distance(spine[0], spine[1]);
  const knee = hip + distance(spine[1], spine[2]);
  const depth = { hip, knee, ankle: knee + distance(spine[2], spine[3]) };
  const spacing = SPACING * body.span;
  const depths = Array.from(
    { length: Math.ceil(depth.ankle / spacing) + 4 },
    (_, i) => i * spacing,
  );

  const square = Math.atan2(spine[0].x - spine[1].x, spine[1].y - spine[0].y);
  const atShoulders = leanOf(body.pose.shoulder, square, body.span);
  const atHips = leanOf(body.pose.hip, square, body.span) / 2;
  const centres = smoothLine(
    depths.map((at) => atIndex(spine, indexAtLength(spine, at))),
    24,
  );
  const rows = centres.map((centre, i): Row => {
    const level = levelOfDepth({ depth }, depths[i]);
    const angle = interpolate([-0.85, 0, 1], [atShoulders, atHips, 0], level);
    return { centre, level, across: point(Math.cos(angle), Math.sin(angle)) };
  });
  const reaches = forBothSides((side) => reachesOf(body, arms, side, rows, turn));
  const slices = rows.map(({ centre, across }, i) => ({
    centre,
    across,
    reach: forBothSides((side) => reaches[side][i]),
  }));
  return { slices, spacing, depth };
}
