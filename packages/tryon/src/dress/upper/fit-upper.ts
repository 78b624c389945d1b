import type { Sleeve } from '@ar-clothing/contract';
import type { Body } from '../../body/types.ts';
import { Panel, type Garment, type UpperShape } from '../../garment/types.ts';
import {
  distance,
  forBothSides,
  point,
  SIDES,
  type Pair,
  type Side,
} from '../../geometry/point.ts';
import { lengthOf } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { levelOfDepth } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import type { Fit, Piece } from '../types.ts';
import { measureFlatTorso } from './flat-torso.ts';
import { hangOn } from './hang.ts';
import { fitSleeve } from './sleeve.ts';
import { mapTorso } from './torso-map.ts';

/** The positions between which each declared cuff may fall, and how far it may go to hide an old one. */
const CUFFS: Record<Sleeve, { from: number; to: number; toCover: number }> = {
  none: { from: 0, to: 0, toCover: 0 },
  short: { from: 0.36, to: 0.75, toCover: 0.92 },
  three_quarter: { from: 1.35, to: 1.55, toCover: 1.72 },
  long: { from: 1.99, to: 2.06, toCover: 2.5 },
};
/** How far along the arm a new cuff overlaps an old one. */
const CUFF_OVERLAP = 0.07;
/** Any more than this stretches a cap sleeve out of shape. */
const MOST_LENGTHENING = 0.32;
/** A sleeve's outer edge starts about this far along the arm before the shoulder joint. */
const SHOULDER_CAP = 0.15;
const GRID = { columns: 49, rows: 65 };
const SLEEVE_PANEL = { left: Panel.LeftLimb, right: Panel.RightLimb };

/** Where each cuff falls. Both are lengthened to hide the worn ones, or neither is. */
function cuffPositions(sleeve: Sleeve, natural: number, worn: Pair<number>): Pair<number> {
  const { from, to, toCover } = CUFFS[sleeve];
  const declared = clamp(natural, from, to);
  const covering = forBothSides((side) => Math.max(declared, worn[side] + CUFF_OVERLAP));
  const isCloseBy = Math.min(covering.left, covering.right) <= declared + MOST_LENGTHENING;
  const canCover = isCloseBy && Math.max(covering.left, covering.right) <= toCover;
  return forBothSides((side) => (canCover ? covering[side] : declared));
}

/** Fits a top or a dress. */
export function fitUpper(body: Body, figure: Figure, garment: Garment, shape: UpperShape): Fit {
  const { cut } = garment;
  const { sleeves } = shape;
  const flat = measureFlatTorso(garment, shape.torso);
  const hang = hangOn(body, figure, flat, cut);
  const torso = mapTorso(body, figure, flat, hang, cut);
  const { left, top, width, height } = flat.bounds;
  const mesh = steps(top - 2, top + height + 2, GRID.rows).map((y) =>
    steps(left - 2, left + width + 2, GRID.columns).map((x) => torso(point(x, y))),
  );
  const bodyPiece: Piece = { panel: Panel.Body, mesh, isSleeve: false };
  const hem = levelOfDepth(figure.trunk, hang.hemDepth);
  if (!sleeves) return { pieces: [bodyPiece], sleeveEnd: { left: 0, right: 0 }, hem };

  const { shoulder, elbow, wrist } = body.pose;
  const upperArm = Math.max(...SIDES.map((side) => distance(shoulder[side], elbow[side])));
  const flatLength = (lengthOf(sleeves.left.outer) + lengthOf(sleeves.right.outer)) / 2;
  const natural = (flatLength * hang.scale) / upperArm - SHOULDER_CAP;
  const sleeveEnd = cuffPositions(cut.sleeve, natural, body.wornSleeve);
  const sleeve = (side: Side): Piece => ({
    panel: SLEEVE_PANEL[side],
    isSleeve: true,
    mesh: fitSleeve({
      tube: sleeves[side],
      arm: figure.arms[side],
      end: sleeveEnd[side],
      span: body.span,
      scale: hang.scale,
      torso,
    }),
  });
  const depthOf = (side: Side) => elbow[side].z + wrist[side].z;
  const farFirst = SIDES.toSorted((a, b) => depthOf(b) - depthOf(a));
  return { pieces: [bodyPiece, ...farFirst.map(sleeve)], sleeveEnd, hem };
}
