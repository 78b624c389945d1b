import { cross, distance, point, type Point, scale, unit } from '../../geometry/point.ts';
import { bump } from '../../geometry/scalar.ts';
import { valueAt } from '../../geometry/series.ts';
import { bendOf, frameAt, radiusAt } from '../figure/limb.ts';
import type { Limb } from '../figure/types.ts';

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
