import type { Body } from '../../body/types.ts';
import { cross, distance, point, scale, unit } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { bump, clamp } from '../../geometry/scalar.ts';
import { valueAt } from '../../geometry/series.ts';
import { boxAround } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import type { Mask, Size } from '../../raster/types.ts';
import { bendOf, type Bones, frameAt } from '../figure/limb.ts';
import { regionAt, stepFrom, walk } from '../figure/probe.ts';
import type { Limb } from '../figure/types.ts';

/** No worn cuff hangs past this position. */
const FURTHEST_CUFF = 2.6;
/** In pixels: no part of a limb that matters is narrower than this. */
const LEAP = 8;
/** A joint that is bent double stands out by this share of its radius. */
const JOINT_POINT = 0.14;
/** Cloth that ends further down a limb than this leaves too little of it to copy. */
export const MOST_COVERED = 1.4;

export interface LimbPlace {
  /** Runs on below 0 before the first joint. */
  position: number;
  /** From -1 at the inner edge to 1 at the outer. */
  across: number;
  /** Pixels from the outline; negative outside. */
  depth: number;
}

/** An armhole crosses the arm on a slant, from the top of the shoulder down to the armpit. */
export const isBelowArmhole = ({ position, across }: LimbPlace): boolean =>
  position > 0.12 - 0.4 * Math.max(across, -1.1);

/** A limb's two bones, as plain numbers: gauges are called for very many pixels. */
const bonesOf = (limb: Limb) =>
  [0, 1].map((bone) => {
    const { along, out } = frameAt(limb, bone + 0.5);
    const { x, y } = limb.joints[bone];
    const length = distance(limb.joints[bone], limb.joints[bone + 1]) || 1;
    return { x, y, alongX: along.x, alongY: along.y, outX: out.x, outY: out.y, length };
  });

type Bone = ReturnType<typeof bonesOf>[number];
const runOn = (bone: Bone, x: number, y: number) =>
  (x - bone.x) * bone.alongX + (y - bone.y) * bone.alongY;
const asideOf = (bone: Bone, x: number, y: number) =>
  (x - bone.x) * bone.outX + (y - bone.y) * bone.outY;

function squaredDistance(bone: Bone, length: number, x: number, y: number): number {
  const run = runOn(bone, x, y);
  const beyond = run - clamp(run, 0, length);
  const aside = asideOf(bone, x, y);
  return beyond * beyond + aside * aside;
}

/** Gives a function that tells where a pixel lies on a limb. */
export function limbGauge(limb: Limb): (x: number, y: number) => LimbPlace {
  const [upper, lower] = bonesOf(limb);
  const outsideOfBend = bendOf(limb).inside === 'inner' ? 1 : -1;
  const rowsPerBone = (limb.outer.length - 1) / 2;
  const tip = unit(point(upper.alongX - lower.alongX, upper.alongY - lower.alongY));
  const opening = Math.sin(bendOf(limb).angle / 2);
  // The outside of a bent joint is not a ball: the bone makes a point.
  const roundJoint = (x: number, y: number, away: number) => {
    const offTip = Math.abs(cross(tip, point(x - lower.x, y - lower.y))) / (away || 1);
    return away * (1 - JOINT_POINT * bump(offTip, opening / 2 + 0.01) * opening);
  };
  return (x, y) => {
    const toUpper = squaredDistance(upper, upper.length, x, y);
    const toLower = squaredDistance(lower, lower.length, x, y);
    // The limb is round at its first two joints, and runs straight on past the last.
    const position =
      toUpper <= toLower
        ? Math.min(runOn(upper, x, y) / upper.length, 1)
        : Math.max(runOn(lower, x, y) / lower.length, 0) + 1;
    const offset =
      position === 1
        ? outsideOfBend * roundJoint(x, y, Math.sqrt(toUpper))
        : asideOf(position < 1 ? upper : lower, x, y);
    const outer = valueAt(limb.outer, position * rowsPerBone);
    const radius = (outer + valueAt(limb.inner, position * rowsPerBone)) / 2;
    const sideways = offset - outer + radius;
    const above = Math.min(position, 0) * upper.length;
    return {
      position,
      across: sideways / radius,
      depth: radius - Math.sqrt(sideways * sideways + above * above),
    };
  };
}

/** Gives a quick test that is true for every pixel on a limb or its cuff, and few others. */
export function limbReach(limb: Limb): (x: number, y: number) => boolean {
  const [upper, lower] = bonesOf(limb);
  const reach = Math.max(...limb.outer, ...limb.inner) ** 2;
  return (x, y) =>
    squaredDistance(upper, upper.length, x, y) < reach ||
    squaredDistance(lower, (FURTHEST_CUFF - 1) * lower.length, x, y) < reach;
}

/** The pixels of a limb whose place passes a test, which is run at every pixel only along the edge. */
export function partOfLimb(limb: Limb, frame: Size, test: (place: LimbPlace) => boolean): Mask {
  const placeOf = limbGauge(limb);
  const ends = [...limb.joints, atIndex(limb.joints, FURTHEST_CUFF)];
  const { left, top, width, height } = boxAround(
    ends,
    Math.max(...limb.outer, ...limb.inner),
    frame,
  );
  const part = newMask(frame);
  for (let y = top; y < top + height; y++) {
    let before = false;
    for (let from = left; from < left + width; from += LEAP) {
      const to = Math.min(from + LEAP, left + width);
      const passes = test(placeOf(to - 1, y));
      for (let x = from; x < to && (passes || before); x++)
        if (passes === before || test(placeOf(x, y))) part.data[y * frame.width + x] = 255;
      before = passes;
    }
  }
  return part;
}

/** The distances from the bone to both edges of the given regions, if the limb is there. */
export function edgesAt(
  body: Body,
  limb: Bones,
  position: number,
  regions: number[],
  limit: number,
) {
  const { centre, out } = frameAt(limb, position);
  const start = [0, 0.12, -0.12, 0.24, -0.24, 0.36, -0.36, 0.48, -0.48]
    .map((share) => share * limit)
    .find((offset) => regions.includes(regionAt(body, stepFrom(centre, out, offset))));
  if (start === undefined) return undefined;
  const edge = (sign: number) => {
    const { length, stoppedBy } = walk(
      body,
      stepFrom(centre, out, start),
      scale(out, sign),
      regions,
      limit,
    );
    return { reach: length + sign * start - 0.5, stoppedBy };
  };
  return { outer: edge(1), inner: edge(-1) };
}
