import type { GarmentCut } from '@ar-clothing/contract';
import type { Body } from '../../../body/types.ts';
import { forBothSides, point, type Point, type Side } from '../../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { interpolate } from '../../../geometry/series.ts';
import type { Mesh, Vertex } from '../../cloth/mesh.ts';
import { SIGN } from '../../figure/probe.ts';
import { onTrunk, sliceAt } from '../../figure/trunk.ts';
import { sideOnness } from '../../figure/turn.ts';
import type { Figure } from '../../figure/types.ts';
import { wrapRow } from '../drape.ts';
import { raiseArmhole } from './armhole.ts';
import type { FlatTorso } from './flat-torso.ts';
import { CHEST_DEPTH, type Hang } from './hang.ts';
import { LIFT_REACH, settleTopEdge, shoulderOutline, THICKNESS } from './top-edge.ts';
import { hangSide } from './torso-sides.ts';

/**
 * Where a point of the body panel lands. Rows keep their order downwards and points keep their
 * order along each row, so the cloth cannot fold over.
 */
export interface TorsoMap {
  at(from: Point): Vertex;
  /** A mesh through these columns and rows of the flat-lay, each of which is measured once. */
  grid(xs: number[], ys: number[]): Mesh;
}

/** In spans: how far the chest's middle stands before the spine. */
const CHEST_FORWARD = 0.18;
/** However far the body turns, this share of its width stays on the far side of the garment's middle. */
const FAR_SHARE = { turned: 0.36, sideOn: 0.17 };
/** In spans: a hem curves down this far at the front. */
const HEM_SAG = 0.03;
/** By spans below the shoulder joints: how far the front of a chest faces up (negative) or down. */
const PROFILE = { drop: [-0.25, 0.1, 0.45, 0.75, 1.05], slope: [-0.6, -0.35, 0, 0.28, 0] };
/** Where a sleeve lay against the body, the cloth is cut at the seam; the cut runs out to this many half widths. */
const UNCUT_WIDTH = 1.08;
/** In cloth thicknesses above the shoulder line: where a sleeveless shoulder has gone behind it. */
const LOOP_ENDS = { strap: 0.4, wide: 4 };
/** An opacity that outweighs a cut in the next row. */
const OPAQUE = 20;

export function mapTorso(
  body: Body,
  figure: Figure,
  flat: FlatTorso,
  hang: Hang,
  cut: GarmentCut,
): TorsoMap {
  const { span } = body;
  const { trunk } = figure;
  const outline = shoulderOutline(body, figure, flat);
  const { reach: chest } = sliceAt(trunk, CHEST_DEPTH * span);
  const sideOn = sideOnness(figure.turn);
  const front = mix(CHEST_FORWARD * (1 + 2 * sideOn) * span * figure.turn, outline.neckCentre, 0.3);
  const farSide = mix(FAR_SHARE.turned, FAR_SHARE.sideOn, sideOn) * (chest.left + chest.right);
  const centre = clamp(front, farSide - chest.left, chest.right - farSide);

  const sides = forBothSides((side) => hangSide({ span, figure, outline, flat, hang, cut }, side));

  const rowAt = (y: number) => ({
    y,
    middle: flat.centreAt(y),
    depth: hang.depthAt(y),
    ...forBothSides((side) => ({
      flatHalf: flat.halfWidthAt(side, y),
      half: Math.max(sides[side](y) - SIGN[side] * centre, 0.1 * span),
      cutting: flat.cutAt(side, y),
    })),
  });
  type Row = ReturnType<typeof rowAt>;

  function place(x: number, row: Row) {
    const offset = x - row.middle;
    const side: Side = offset < 0 ? 'left' : 'right';
    const { flatHalf, half, cutting } = row[side];
    const share = SIGN[side] * wrapRow(Math.abs(offset) / flatHalf, (hang.scale * flatHalf) / half);
    const inset = flatHalf * mix(UNCUT_WIDTH, 1, smoothstep(0, 0.9, cutting)) - Math.abs(offset);
    const opacity = cutting > 0.01 ? inset * hang.scale : OPAQUE;
    return { across: centre + share * half, share, opacity };
  }

  const topEdgeAt = settleTopEdge(
    span,
    outline,
    flat,
    hang,
    ({ x, y }) => place(x, rowAt(y)).across,
  );
  const armpitY = (flat.armpitY.left + flat.armpitY.right) / 2;

  const riseAt = raiseArmhole(flat, hang, span);

  function vertexAt(x: number, top: ReturnType<typeof topEdgeAt>, row: Row): Vertex {
    const from = point(x, row.y);
    const { across: unsettled, share, opacity } = place(x, row);
    const nearTop = interpolate([top.y, armpitY], [1, 0], from.y);
    const lifted = interpolate([top.y, mix(flat.neckY, armpitY, LIFT_REACH)], [1, 0], from.y);
    const sag = HEM_SAG * span * smoothstep(armpitY, flat.hemY, from.y);
    const depth =
      row.depth -
      riseAt(row.depth, share) +
      lifted * top.lift +
      sag * (1 - Math.min(1, share * share));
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
      opacity: isLoop ? (LOOP_ENDS[flat.hasStraps ? 'strap' : 'wide'] - above) / 2 : opacity,
    };
  }

  return {
    at: ({ x, y }) => vertexAt(x, topEdgeAt(x), rowAt(y)),
    grid(xs, ys) {
      const tops = xs.map(topEdgeAt);
      return ys.map(rowAt).map((row) => xs.map((x, i) => vertexAt(x, tops[i], row)));
    },
  };
}
