import type { Body } from '../../../body/types.ts';
import { between, forBothSides, type Point, type Side } from '../../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { interpolate } from '../../../geometry/series.ts';
import { SIGN } from '../../figure/probe.ts';
import { fromShoulders } from '../../figure/trunk.ts';
import type { Figure } from '../../figure/types.ts';
import type { FlatTorso } from './flat-torso.ts';
import type { Hang } from './hang.ts';

/** In spans: cloth rests this far above the shoulder line. */
export const THICKNESS = 0.012;
/** In spans: bare skin lies this far below the outline of the cloth that was worn over it. */
const BARE_DROP = 0.014;
/** In spans: the most that the collar is moved sideways, and the top edge upwards. */
const MOST_SHIFT = 0.17;
const MOST_LIFT = 0.25;
/** The cloth below follows the top edge down to this many times the armpit's depth. */
export const LIFT_REACH = 1.15;
/** A neck opening is this much narrower round a neck than it lies in the flat-lay. */
const NECK_CLOSING = 0.88;
/** A neckline reaches at most this far from the neck to the shoulder's tip. */
const WIDEST_NECK = 0.6;
/** A standing collar leans with the neck, by at most this many pixels across for each one up. */
const MOST_LEAN = 0.45;

/** The shoulder lines that a garment rests on, as distances across and down the trunk. */
export function shoulderOutline(
  { pose, wornSleeve }: Body,
  { trunk, shoulders }: Figure,
  { hasStraps }: FlatTorso,
) {
  // The shoulder that is painted under a strap has none of a worn sleeve's crown.
  const crestOf = (side: Side) => {
    const { neck, crest, tip } = shoulders[side];
    return hasStraps && wornSleeve[side] > 0 ? between(neck, tip) : crest;
  };
  const lines = forBothSides((side) => {
    const { neck, tip } = shoulders[side];
    return {
      neck: fromShoulders(trunk, neck),
      crest: fromShoulders(trunk, crestOf(side)),
      tip: fromShoulders(trunk, tip),
    };
  });
  const { left, right } = lines;
  const knots = [left.tip, left.crest, left.neck, right.neck, right.crest, right.tip];
  const [acrosses, depths] = [knots.map(({ across }) => across), knots.map(({ depth }) => depth)];
  const depthAt = (across: number) => interpolate(acrosses, depths, across);
  const neckCentre = (left.neck.across + right.neck.across) / 2;
  const head = fromShoulders(trunk, between(pose.ear.left, pose.ear.right));
  const rise = Math.max(depthAt(neckCentre) - head.depth, 1);
  const neckLean = clamp((head.across - neckCentre) / rise, -MOST_LEAN, MOST_LEAN);
  return { ...lines, neckCentre, neckLean, depthAt };
}
export type ShoulderOutline = ReturnType<typeof shoulderOutline>;

/**
 * What the garment's top edge must move by to go round the neck and lie on the shoulders, for each
 * column of the flat-lay. `acrossOf` says where a point would land otherwise.
 */
export function settleTopEdge(
  span: number,
  outline: ShoulderOutline,
  flat: FlatTorso,
  hang: Hang,
  acrossOf: (from: Point) => number,
): (x: number) => { y: number; shift: number; lift: number } {
  const { neck, shoulder } = flat.shape;
  const opening = Math.min(
    NECK_CLOSING * hang.scale * (neck.right.x - neck.left.x),
    acrossOf(neck.right) - acrossOf(neck.left),
  );
  const knots = forBothSides((side) => {
    const sign = SIGN[side];
    const [collar, end] = [acrossOf(neck[side]), acrossOf(shoulder[side])];
    const neckWidth = sign * (outline[side].neck.across - outline.neckCentre);
    const shoulderWidth = sign * (outline[side].tip.across - outline.neckCentre);
    const widest = mix(neckWidth, shoulderWidth, WIDEST_NECK);
    const wanted = outline.neckCentre + sign * Math.max(neckWidth, Math.min(opening / 2, widest));
    const shift = clamp(wanted - collar, -MOST_SHIFT * span, MOST_SHIFT * span);
    // A strap moves as one; a wider shoulder keeps its tip in place.
    const endShift = !flat.hasSleeves && Math.abs(end - collar) < 2 * Math.abs(shift) ? shift : 0;
    const bared = smoothstep(0, 0.06 * span, sign * (wanted - outline.neckCentre) - neckWidth);
    const knot = (from: Point, by: number, thickness: number) => {
      const depth = hang.depthAt(from.y);
      const room = 0.7 * LIFT_REACH * (hang.depthAt(flat.armpitY[side]) - depth);
      const lift = outline.depthAt(acrossOf(from) + by) - thickness * span - depth;
      return { ...from, shift: by, lift: clamp(lift, -MOST_LIFT * span, room) };
    };
    return [
      knot(shoulder[side], endShift, flat.hasSleeves ? 0 : -BARE_DROP),
      knot(flat.crest[side], (shift + endShift) / 2, flat.hasSleeves ? THICKNESS : 0),
      knot(neck[side], shift, mix(THICKNESS, -BARE_DROP / 2, bared)),
    ];
  });
  const row = [...knots.left, ...knots.right.toReversed()];
  const [xs, ys, shifts, lifts] = (['x', 'y', 'shift', 'lift'] as const).map((key) =>
    row.map((knot) => knot[key]),
  );
  return (x) => ({
    y: interpolate(xs, ys, x),
    shift: interpolate(xs, shifts, x),
    lift: interpolate(xs, lifts, x),
  });
}
