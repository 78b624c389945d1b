import type { GarmentCut } from '@ar-clothing/contract';
import type { Body } from '../../body/types.ts';
import { forBothSides, point, type Point, type Side } from '../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { interpolate, steps, valueAt } from '../../geometry/series.ts';
import { drapeSide, EASE, LOOSE_CUT, pressIn, wrapRow, type HangingRow } from '../cloth/drape.ts';
import type { Vertex } from '../cloth/mesh.ts';
import { SIGN } from '../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../figure/trunk.ts';
import { SIDE_ON, sideOnness } from '../figure/turn.ts';
import type { Figure } from '../figure/types.ts';
import type { FlatTorso } from './flat-torso.ts';
import { CHEST_DEPTH, type Hang } from './hang.ts';
import { settleTopEdge, LIFT_REACH, shoulderOutline, THICKNESS } from './top-edge.ts';

/**
 * Where a point of the body panel lands. Rows keep their order downwards and points keep their
 * order along each row, so the cloth cannot fold over.
 */
export type TorsoMap = (from: Point) => Vertex;

/** In spans: how far the chest's middle stands before the spine. */
const CHEST_FORWARD = 0.18;
/** However far the body turns, this share of its width stays on the far side of the garment's middle. */
const FAR_SHARE = { turned: 0.36, sideOn: 0.17 };
/** A top widens by at most this many pixels for each pixel of drop. */
const MOST_FLARE = 0.4;
const HIP_BONES = -0.25;
/** In spans: a hem curves down this far at the front. */
const HEM_SAG = 0.03;
/** With no sleeve, cloth ends at most this far from the neck to the shoulder's tip. */
const FURTHEST_ARMHOLE = { strap: 0.6, wide: 0.85 };
/** By spans below the shoulder joints: how far the front of a chest faces up (negative) or down. */
const PROFILE = { drop: [-0.25, 0.1, 0.45, 0.75, 1.05], slope: [-0.6, -0.35, 0, 0.28, 0] };
/** Where a sleeve lay against the body, the cloth is cut at the seam; the cut runs out to this many half widths. */
const UNCUT_WIDTH = 1.08;
/** An opacity that outweighs a cut in the next row. */
const OPAQUE = 20;
const ROWS = 48;

/** Cloth runs straight down to the hips, and below them does not follow spread thighs. In place. */
function limitFlare(rows: HangingRow[], hipDepth: number): void {
  const allowed = (i: number) => MOST_FLARE * (rows[i].depth - rows[i - 1].depth);
  for (let i = 1; i < rows.length; i++) {
    if (rows[i].depth > hipDepth)
      rows[i].snug = Math.min(rows[i].snug, rows[i - 1].snug + allowed(i));
  }
  for (let i = rows.length - 1; i > 0; i--) {
    rows[i - 1].snug = Math.max(rows[i - 1].snug, rows[i].snug - allowed(i));
  }
}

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
  const outline = shoulderOutline(body, figure);
  const { reach: chest } = sliceAt(trunk, CHEST_DEPTH * span);
  const sideOn = sideOnness(figure.turn);
  const front = mix(CHEST_FORWARD * (1 + 2 * sideOn) * span * figure.turn, outline.neckCentre, 0.3);
  const farSide = mix(FAR_SHARE.turned, FAR_SHARE.sideOn, sideOn) * (chest.left + chest.right);
  const centre = clamp(front, farSide - chest.left, chest.right - farSide);

  /** How far from the spine the cloth's side hangs, row by row from armpit to hem. */
  const sides = forBothSides((side) => {
    const rows = steps(flat.armpitY[side], flat.hemY, ROWS).map((y) => ({
      depth: hang.depthAt(y),
      snug:
        sliceAt(trunk, hang.depthAt(y)).reach[side] + (EASE + LOOSE_CUT * flat.looseness) * span,
      flat: hang.scale * flat.halfWidthAt(side, y),
    }));
    if (cut.kind === 'top') limitFlare(rows, depthOfLevel(trunk, HIP_BONES));
    const bounds = rows.map(({ depth }) => {
      const { room, reach } = sliceAt(trunk, depth);
      const isPressed = depth < trunk.depth.hip || cut.kind === 'top';
      return {
        depth,
        body: reach[side] + (EASE / 2) * span,
        room: isPressed ? room[side] : Infinity,
      };
    });
    return pressIn(drapeSide(rows), bounds);
  });

  function sideAt(side: Side, y: number): number {
    const armpitY = flat.armpitY[side];
    const reach = valueAt(sides[side], ((y - armpitY) / (flat.hemY - armpitY)) * (ROWS - 1));
    if (y >= armpitY) return reach;
    const tip = SIGN[side] * outline[side].tip.across;
    const { x, y: shoulderY } = shape.shoulder[side];
    // A strap or a sleeveless shoulder keeps its own place, as long as that is on the shoulder.
    const share = (SIGN[side] * (x - flat.centreAt(shoulderY))) / flat.halfWidthAt(side, shoulderY);
    const neck = SIGN[side] * outline[side].neck.across;
    const furthest = mix(neck, tip, FURTHEST_ARMHOLE[flat.hasStraps ? 'strap' : 'wide']);
    const top = flat.hasSleeves ? tip : Math.min(reach, furthest / Math.max(share, 0.1));
    // Seen from the side, the back is rounded, and no sleeve covers it.
    const t = interpolate([shoulderY, armpitY], [0, 1], y);
    return mix(top, reach, Math.abs(figure.turn) > SIDE_ON ? 1 - (1 - t) ** 4 : t);
  }

  function place({ x, y }: Point) {
    const offset = x - flat.centreAt(y);
    const side: Side = offset < 0 ? 'left' : 'right';
    const flatHalf = flat.halfWidthAt(side, y);
    const half = Math.max(sideAt(side, y) - SIGN[side] * centre, 0.1 * span);
    const share = SIGN[side] * wrapRow(Math.abs(offset) / flatHalf, (hang.scale * flatHalf) / half);
    const cutting = flat.cutAt(side, y);
    const inset = flatHalf * mix(UNCUT_WIDTH, 1, smoothstep(0, 0.9, cutting)) - Math.abs(offset);
    const opacity = cutting > 0.01 ? inset * hang.scale : OPAQUE;
    return { across: centre + share * half, share, opacity };
  }

  const topEdgeAt = settleTopEdge(span, outline, flat, hang, (from) => place(from).across);
  const armpitY = (flat.armpitY.left + flat.armpitY.right) / 2;

  return (from) => {
    const { across: unsettled, share, opacity } = place(from);
    const top = topEdgeAt(from.x);
    const nearTop = interpolate([top.y, armpitY], [1, 0], from.y);
    const lifted = interpolate([top.y, mix(flat.neckY, armpitY, LIFT_REACH)], [1, 0], from.y);
    const sag = HEM_SAG * span * smoothstep(armpitY, flat.hemY, from.y);
    const depth = hang.depthAt(from.y) + lifted * top.lift + sag * (1 - Math.min(1, share * share));
    const lean = outline.neckLean * hang.scale * Math.max(0, flat.neckY - from.y);
    const across = unsettled + nearTop ** 2 * top.shift + lean;

    // The armhole faces the camera, as the sleeve that is sewn to it does.
    const round = flat.hasSleeves ? mix(1, 0.45, smoothstep(0, 0.5, nearTop)) : 1;
    const sideways = 0.95 * round * clamp(share, -1, 1);
    const upright = interpolate(PROFILE.drop, PROFILE.slope, depth / span);
    // The loop of a strap, which a flat-lay shows whole, goes behind the shoulder.
    const isLoop =
      !flat.hasSleeves && (across < outline.left.neck.across || across > outline.right.neck.across);
    const above = (outline.depthAt(across) - depth) / (THICKNESS * span);
    return {
      from,
      to: onTrunk(trunk, across, depth),
      slope: point(sideways, upright * Math.sqrt(1 - sideways * sideways)),
      opacity: isLoop ? 2 - above / 2 : opacity,
    };
  };
}
