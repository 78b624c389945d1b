import type { Body } from '../../body/types.ts';
import { cross, distance, type Point, point, scale, unit } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { bump, clamp } from '../../geometry/scalar.ts';
import { valueAt } from '../../geometry/series.ts';
import { boxAround } from '../../raster/box.ts';
import { newMask } from '../../raster/create.ts';
import type { Mask, Size } from '../../raster/types.ts';
import { bendOf, type Bones, frameAt, radiusAt } from '../figure/limb.ts';
import { regionAt, stepFrom, walk } from '../figure/probe.ts';
import type { Limb } from '../figure/types.ts';

/** No worn cuff hangs past this position. */
const FURTHEST_CUFF = 2.6;
/** In pixels: no part of a limb that matters is narrower than this. */
const LEAP = 8;
/** A joint that is bent double stands out by this share of its radius. */
const JOINT_POINT = 0.1;
/** Cloth that ends further down a limb than this leaves too little of it to copy. */
export const MOST_COVERED = 1.4;

export interface LimbPlace {
  /** Runs on below 0 before the first joint. */
  position: number;
  /** From -1 at the inner edge to 1 at the outer. */
  across: number;
  /** Pixels from the outline; negative outside. */
  depth: number;
  /** In radii, roughly: how far it is from the crease where the two bones' flesh meets. */
  fromCrease: number;
  /** The way in which `across` grows. It swings round the outside of a bent joint. */
  out: Point;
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
    return { x, y, alongX: along.x, alongY: along.y, outX: out.x, outY: out.y, out, length };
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

function gaugeOf(limb: Limb) {
  const [upper, lower] = bonesOf(limb);
  const { angle, inside } = bendOf(limb);
  return {
    upper,
    lower,
    outer: limb.outer,
    inner: limb.inner,
    outsideOfBend: inside === 'inner' ? 1 : -1,
    tip: unit(point(upper.alongX - lower.alongX, upper.alongY - lower.alongY)),
    jointRadius: radiusAt(limb, 1),
    opening: Math.sin(angle / 2),
  };
}

type Gauge = ReturnType<typeof gaugeOf>;

/** The place that lies `offset` pixels outwards from the bones at a position. */
function placeBeside(
  { upper, outer, inner }: Gauge,
  position: number,
  offset: number,
  out: Point,
): LimbPlace {
  const row = (position * (outer.length - 1)) / 2;
  const reach = valueAt(outer, row);
  const radius = (reach + valueAt(inner, row)) / 2;
  const sideways = offset - reach + radius;
  const above = Math.min(position, 0) * upper.length;
  return {
    position,
    across: sideways / radius,
    depth: radius - Math.sqrt(sideways * sideways + above * above),
    fromCrease: Infinity,
    out,
  };
}

/** The limb is round at its first two joints, and runs straight on past the last. */
function placeOn(gauge: Gauge, x: number, y: number): LimbPlace {
  const { upper, lower, tip, opening } = gauge;
  const alongUpper = runOn(upper, x, y) / upper.length;
  const alongLower = runOn(lower, x, y) / lower.length;
  const onUpper = alongUpper < 1 && placeBeside(gauge, alongUpper, asideOf(upper, x, y), upper.out);
  const onLower =
    alongLower > 0 && placeBeside(gauge, 1 + alongLower, asideOf(lower, x, y), lower.out);
  if (onUpper && onLower) {
    const deeper = onUpper.depth >= onLower.depth ? onUpper : onLower;
    deeper.fromCrease = Math.abs(onUpper.depth - onLower.depth) / gauge.jointRadius;
    return deeper;
  }
  if (onUpper) return onUpper;
  if (onLower) return onLower;
  // The outside of a bent joint is not a ball: the bone makes a point.
  const fromJoint = point(x - lower.x, y - lower.y);
  const away = Math.sqrt(fromJoint.x ** 2 + fromJoint.y ** 2);
  const offTip = Math.abs(cross(tip, fromJoint)) / (away || 1);
  const pointed = JOINT_POINT * bump(offTip, opening / 2 + 0.01) * opening ** 3;
  return placeBeside(
    gauge,
    1,
    gauge.outsideOfBend * away * (1 - pointed),
    scale(fromJoint, gauge.outsideOfBend / (away || 1)),
  );
}

/** Gives a function that tells where a pixel lies on a limb. */
export function limbGauge(limb: Limb): (x: number, y: number) => LimbPlace {
  const gauge = gaugeOf(limb);
  return (x, y) => placeOn(gauge, x, y);
}

/** Gives a quick test that is true for every pixel on a limb or its cuff, and few others. */
export function limbReach(limb: Limb): (x: number, y: number) => boolean {
  const [upper, lower] = bonesOf(limb);
  const reach = Math.max(...limb.outer, ...limb.inner) ** 2;
  return (x, y) =>
    squaredDistance(upper, upper.length, x, y) < reach ||
    squaredDistance(lower, (FURTHEST_CUFF - 1) * lower.length, x, y) < reach;
}

/**
 * The pixels of a limb, up to the position `end`, whose place passes a test, which is run at every
 * pixel only along the edge.
 */
export function partOfLimb(
  limb: Limb,
  frame: Size,
  test: (place: LimbPlace) => boolean,
  end: number,
): Mask {
  const placeOf = limbGauge(limb);
  const ends = [0, Math.min(1, end), end].map((position) => atIndex(limb.joints, position));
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
