import type { GarmentCut } from '@ar-clothing/contract';
import type { Side } from '../../../geometry/point.ts';
import { mix } from '../../../geometry/scalar.ts';
import { interpolate, smoothSeries, steps, valueAt } from '../../../geometry/series.ts';
import { innerEdgeAt } from '../../figure/limb.ts';
import { SIGN } from '../../figure/probe.ts';
import { depthOfLevel, fromShoulders, sliceAt } from '../../figure/trunk.ts';
import { SIDE_ON } from '../../figure/turn.ts';
import type { Figure } from '../../figure/types.ts';
import { drapeSide, EASE, type HangingRow, LOOSE_CUT } from '../drape.ts';
import { intoArmpit } from './armhole.ts';
import type { FlatTorso } from './flat-torso.ts';
import type { Hang } from './hang.ts';
import type { ShoulderOutline } from './top-edge.ts';

/** A top widens by at most this many pixels for each pixel of drop. */
const MOST_FLARE = 0.4;
const HIP_BONES = -0.25;
/** With no sleeve, cloth ends at most this far from the neck to the shoulder's tip. */
const FURTHEST_ARMHOLE = { strap: 0.6, wide: 0.85 };
const ROWS = 48;

export interface SideRequest {
  span: number;
  figure: Figure;
  outline: ShoulderOutline;
  flat: FlatTorso;
  hang: Hang;
  cut: GarmentCut;
}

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

/** How far from the spine the cloth's side hangs, row by row from armpit to hem. */
function belowArmpit({ span, figure, flat, hang, cut }: SideRequest, side: Side) {
  const { trunk } = figure;

  const rows = steps(flat.armpitY[side], flat.hemY, ROWS).map((y) => {
    const depth = hang.depthAt(y);
    const { reach } = sliceAt(trunk, depth);
    // The seam is placed so that the cloth's own outline clears the body.
    const rim = hang.scale * flat.rimAt(side, y);
    const clear = reach[side] + EASE * span - Math.min(rim, 0);
    return {
      depth,

      snug: clear + LOOSE_CUT * flat.looseness * span,
      flat: hang.scale * flat.halfWidthAt(side, y),
    };
  });
  if (cut.kind === 'top') limitFlare(rows, depthOfLevel(trunk, HIP_BONES));
  const hung = drapeSide(rows);
  if (!figure.arms[side].peepsOut) return hung;
  // An arm behind the trunk presses the cloth in, or nothing of it would show.
  const crease = steps(0, 2, 13).map((position) =>
    fromShoulders(trunk, innerEdgeAt(figure.arms[side], position)),
  );
  const [depths, edges] = [
    crease.map(({ depth }) => depth),
    crease.map(({ across }) => SIGN[side] * across),
  ];
  const pressed = rows.map(({ depth }, i) => {
    const room = Math.max(sliceAt(trunk, depth).reach[side], interpolate(depths, edges, depth));
    return Math.min(hung[i], room + MOST_FLARE * Math.max(0, depth - depths[depths.length - 1]));
  });
  return smoothSeries(pressed, 6);
}

/** How far from the spine the cloth ends on the shoulder, given how far it hangs at the armpit. */
function onShoulder({ outline, flat }: SideRequest, side: Side, atArmpit: number): number {
  const tip = SIGN[side] * outline[side].tip.across;
  if (flat.hasSleeves) return tip;
  // A strap or a sleeveless shoulder keeps its own place, as long as that is on the shoulder.
  const { x, y } = flat.shape.shoulder[side];
  const share = (SIGN[side] * (x - flat.centreAt(y))) / flat.halfWidthAt(side, y);
  const neck = SIGN[side] * outline[side].neck.across;
  const furthest = mix(neck, tip, FURTHEST_ARMHOLE[flat.hasStraps ? 'strap' : 'wide']);
  return Math.min(atArmpit, furthest / Math.max(share, 0.1));
}

/** Gives a function that tells how far from the spine one side of a row of the flat-lay lands. */
export function hangSide(request: SideRequest, side: Side): (y: number) => number {
  const { flat, figure, hang, span } = request;
  const armpitY = flat.armpitY[side];
  const hung = belowArmpit(request, side);
  const top = onShoulder(request, side, hung[0]);
  const depths = steps(armpitY, flat.hemY, ROWS).map(hang.depthAt);
  const reaches = flat.hasSleeves ? hung : intoArmpit(figure, side, span, hung, depths);
  return (y) => {
    if (y >= armpitY) return valueAt(reaches, ((y - armpitY) / (flat.hemY - armpitY)) * (ROWS - 1));
    // Seen from the side, the back is rounded, and no sleeve covers it.
    const t = interpolate([flat.shape.shoulder[side].y, armpitY], [0, 1], y);
    return mix(top, reaches[0], Math.abs(figure.turn) > SIDE_ON ? 1 - (1 - t) ** 4 : t);
  };
}
