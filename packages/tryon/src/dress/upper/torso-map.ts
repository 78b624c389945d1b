import type { GarmentCut } from '@ar-clothing/contract';
import type { Body } from '../../body/types.ts';
import { forBothSides, point, scale, type Point, type Side } from '../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { interpolate, steps, valueAt } from '../../geometry/series.ts';
import { drapeSide, EASE, wrapRow } from '../cloth/drape.ts';
import type { Vertex } from '../cloth/mesh.ts';
import { hangingFolds } from '../cloth/wrinkles.ts';
import { SIGN } from '../figure/probe.ts';
import { fromShoulders, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import type { FlatTorso } from './flat-torso.ts';
import type { Hang } from './hang.ts';

/**
 * Where a point of the body panel lands. Rows keep their order downwards and points keep their
 * order along each row, so the cloth cannot fold over.
 */
export type TorsoMap = (from: Point) => Vertex;

/** In spans: how far the chest's middle stands before the spine. */
const CHEST_FORWARD = 0.22;
/** In spans: a hem curves down this far at the front. */
const HEM_SAG = 0.03;
/** In spans: how far a fold moves the print and the outline. */
const FOLD_HEIGHT = 0.007;
/** Cloth narrower than `width` spans is a strap, and sits at most this far from neck to tip. */
const STRAP = { width: 0.1, furthest: 0.6 };
/** In spans: cloth rests this far above the shoulder line. */
const THICKNESS = 0.01;
const ROWS = 48;

export function mapTorso(
  body: Body,
  figure: Figure,
  flat: FlatTorso,
  hang: Hang,
  cut: GarmentCut,
): TorsoMap {
  const { span } = body;
  const { trunk } = figure;
  const { shape } = flat;
  const lines = forBothSides((side) => ({
    neck: fromShoulders(trunk, figure.shoulders[side].neck),
    tip: fromShoulders(trunk, figure.shoulders[side].tip),
  }));
  const outline = [lines.left.tip, lines.left.neck, lines.right.neck, lines.right.tip];
  const [acrosses, depths] = [
    outline.map(({ across }) => across),
    outline.map(({ depth }) => depth),
  ];
  const shoulderDepth = (across: number) => interpolate(acrosses, depths, across);
  const neckCentre = (lines.left.neck.across + lines.right.neck.across) / 2;
  const { reach: chest } = sliceAt(trunk, 0.55 * span);
  const front = clamp(CHEST_FORWARD * span * figure.turn, -chest.left / 2, chest.right / 2);
  const centreAt = (depth: number) => mix(neckCentre, front, smoothstep(0, 0.6 * span, depth));

  /** How far from the spine the cloth's side hangs, row by row from armpit to hem. */
  const sides = forBothSides((side) =>
    drapeSide(
      steps(flat.armpitY[side], flat.hemY, ROWS).map((y) => ({
        depth: hang.depthAt(y),
        snug: sliceAt(trunk, hang.depthAt(y)).reach[side] + EASE * span,
        flat: hang.scale * flat.halfWidthAt(side, y),
      })),
    ),
  );

  function sideAt(side: Side, y: number): number {
    const armpitY = flat.armpitY[side];
    const reach = valueAt(sides[side], ((y - armpitY) / (flat.hemY - armpitY)) * (ROWS - 1));
    if (y >= armpitY) return reach;
    const tip = SIGN[side] * lines[side].tip.across;
    const { x, y: shoulderY } = shape.shoulder[side];
    // A strap or a sleeveless shoulder keeps its own place, as long as that is on the shoulder.
    const share = (SIGN[side] * (x - flat.centreAt(shoulderY))) / flat.halfWidthAt(side, shoulderY);
    const isStrap = Math.abs(x - shape.neck[side].x) * hang.scale < STRAP.width * span;
    const furthest = isStrap ? mix(SIGN[side] * lines[side].neck.across, tip, STRAP.furthest) : tip;
    const top = cut.sleeve === 'none' ? Math.min(reach, furthest / Math.max(share, 0.1)) : tip;
    return interpolate([shoulderY, armpitY], [top, reach], y);
  }

  function place({ x, y }: Point) {
    const offset = x - flat.centreAt(y);
    const side: Side = offset < 0 ? 'left' : 'right';
    const centre = centreAt(hang.depthAt(y));
    const flatHalf = flat.halfWidthAt(side, y);
    const half = Math.max(sideAt(side, y) - SIGN[side] * centre, 0.1 * span);
    const share = SIGN[side] * wrapRow(Math.abs(offset) / flatHalf, (hang.scale * flatHalf) / half);
    return { across: centre + share * half, share };
  }

  // The collar is moved out to clear the neck, and the top edge is laid on the shoulder line.
  const anchors = forBothSides((side) => {
    const { neck } = lines[side];
    const sign = SIGN[side];
    const collar = place(shape.neck[side]).across;
    const shoulder = place(shape.shoulder[side]).across;
    const shift = sign * clamp(sign * (neck.across - collar), 0, 0.15 * span);
    const lift = (across: number, y: number) => {
      const room = 0.5 * (hang.depthAt(flat.armpitY[side]) - hang.depthAt(y));
      return clamp(shoulderDepth(across) - THICKNESS * span - hang.depthAt(y), -0.25 * span, room);
    };
    const isNarrow = Math.abs(shoulder - collar) < 2 * Math.abs(shift);
    return {
      shift: [isNarrow ? shift : 0, shift],
      lift: [lift(shoulder, shape.shoulder[side].y), lift(collar + shift, shape.neck[side].y)],
    };
  });
  const tops = [shape.shoulder.left, shape.neck.left, shape.neck.right, shape.shoulder.right];
  const [xs, ys] = [tops.map(({ x }) => x), tops.map(({ y }) => y)];
  const shifts = [...anchors.left.shift, ...anchors.right.shift.toReversed()];
  const lifts = [...anchors.left.lift, ...anchors.right.lift.toReversed()];
  const armpitY = (flat.armpitY.left + flat.armpitY.right) / 2;

  return (from) => {
    const { across, share } = place(from);
    const nearTop = interpolate([interpolate(xs, ys, from.x), armpitY], [1, 0], from.y);
    const sag = HEM_SAG * span * smoothstep(armpitY, flat.hemY, from.y);
    const depth =
      hang.depthAt(from.y) +
      nearTop * interpolate(xs, lifts, from.x) +
      sag * (1 - Math.min(1, share * share));
    const fold = hangingFolds(share, depth / span);
    const ripple = FOLD_HEIGHT * span * fold;
    const to = onTrunk(
      trunk,
      across + nearTop * interpolate(xs, shifts, from.x) + ripple * share,
      depth + ripple,
    );
    // The armhole faces the camera, as the sleeve that is sewn to it does.
    const round = cut.sleeve === 'none' ? 1 : mix(1, 0.45, smoothstep(0, 0.5, nearTop));
    const slope = scale(point(round * clamp(share, -1, 1), -0.7 * nearTop ** 3), 0.95);
    // The loop of a strap, which a flat-lay shows whole, goes behind the shoulder.
    const above = (shoulderDepth(across) - depth) / span;
    const isLoop = cut.sleeve === 'none' && (across < acrosses[1] || across > acrosses[2]);
    return { from, to, slope, opacity: isLoop ? 1 - (above - THICKNESS) / THICKNESS / 2 : 1, fold };
  };
}
