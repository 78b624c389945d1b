import type { Side } from '../../../geometry/point.ts';
import { clamp, smoothstep } from '../../../geometry/scalar.ts';
import { interpolate, steps } from '../../../geometry/series.ts';
import { behindTrunk } from '../../figure/arm-pose.ts';
import { frameAt, innerEdgeAt } from '../../figure/limb.ts';
import { SIGN } from '../../figure/probe.ts';
import { fromShoulders } from '../../figure/trunk.ts';
import { SIDE_ON } from '../../figure/turn.ts';
import type { Figure } from '../../figure/types.ts';
import type { FlatTorso } from './flat-torso.ts';
import type { Hang } from './hang.ts';

/** An arm that points down more steeply than this hangs over the side of the trunk. */
const HANGING = 0.6;
/** An armhole lies `under` spans beneath the arm, and the chest keeps the `least` share of its width. */
const ARMHOLE = { under: 0.03, least: 0.78 };
/** In spans below the armhole: the cloth is back at its full width. */
const EASES = 0.5;
/**
 * In spans: an armhole ends no deeper than the skin that may be painted in it. It is raised by this
 * much at `most`, from the share `inner` of the half width outwards.
 */
const RAISED = { depth: 0.36, most: 0.26, inner: 0.4 };

/** How far from the spine the inner edge of an arm that hangs over the trunk lies, at a depth. */
function armpitCrease({ trunk, arms, turn }: Figure, side: Side, depth: number): number {
  const arm = arms[side];
  const isOver = frameAt(arm, 0).along.y > HANGING && behindTrunk(arm, 0) === 0;
  if (!isOver || Math.abs(turn) > SIDE_ON) return Infinity;
  const edge = steps(0, 1, 9).map((position) => fromShoulders(trunk, innerEdgeAt(arm, position)));
  return interpolate(
    edge.map((p) => p.depth),
    edge.map((p) => SIGN[side] * p.across),
    depth,
  );
}

/**
 * A sleeveless garment's side, with its armhole drawn into the crease of the armpit, so that the arm
 * does not cut off its trim. `reaches` and `depths` run from the armhole down.
 */
export function intoArmpit(
  figure: Figure,
  side: Side,
  span: number,
  reaches: number[],
  depths: number[],
): number[] {
  const crease = armpitCrease(figure, side, depths[0]) + ARMHOLE.under * span;
  const inset = Math.max(0, reaches[0] - Math.max(crease, ARMHOLE.least * reaches[0]));
  return reaches.map(
    (reach, i) => reach - inset * smoothstep(EASES * span, 0, depths[i] - depths[0]),
  );
}

/** Gives a function that tells how far cloth at a depth, and a share of the way out, rises with a deep armhole. */
export function raiseArmhole(
  flat: FlatTorso,
  hang: Hang,
  span: number,
): (depth: number, share: number) => number {
  const top = hang.depthAt(flat.neckY);
  const bottom = hang.depthAt((flat.armpitY.left + flat.armpitY.right) / 2);
  const rise = flat.hasSleeves ? 0 : clamp(bottom - RAISED.depth * span, 0, RAISED.most * span);
  const [depths, rises] = [
    [top, bottom, Math.max(hang.hemDepth, bottom + 1)],
    [0, rise, 0],
  ];
  return (depth, share) =>
    interpolate(depths, rises, depth) * smoothstep(RAISED.inner, 1, Math.abs(share));
}
