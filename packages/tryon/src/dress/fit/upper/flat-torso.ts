import { type Garment, Panel, type TorsoShape } from '../../../garment/types.ts';
import {
  between,
  forBothSides,
  type Pair,
  type Point,
  type Side,
} from '../../../geometry/point.ts';
import { lengthOf, resample, smoothLine } from '../../../geometry/polyline.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { interpolate, quantile, smoothSeries, steps, valueAt } from '../../../geometry/series.ts';
import { boundsOf, type Box } from '../../../raster/box.ts';
import { maskOfLabels } from '../../../raster/create.ts';
import { indexAt } from '../../../raster/resample.ts';
import { SIGN } from '../../figure/probe.ts';

/** The body panel of a flat-lay, measured in texture pixels. */
export interface FlatTorso {
  shape: TorsoShape;
  bounds: Box;
  neckY: number;
  /** From armpit to armpit. */
  chestWidth: number;
  hasSleeves: boolean;
  hasStraps: boolean;
  /** From 0 for a fitted cut to 1 for an oversized one.  */
  looseness: number;
  /** On the top edge, halfway from neck to shoulder. */
  crest: Pair<Point>;
  armpitY: Pair<number>;
  /** Most of the hem lies below this row. */
  hemY: number;
  centreAt(y: number): number;
  /** From 0 to 1: a sleeve lay against the side seam here, so the cut-out has no true outline. */
  cutAt(side: Side, y: number): number;
  /** From the centre to the side seam, or higher up, to the line from armpit to shoulder. */
  halfWidthAt(side: Side, y: number): number;
  /** How far the cloth's true outline stands outside that smooth seam; negative at a nipped waist. */
  rimAt(side: Side, y: number): number;
}

/** Side seams are smoothed this much, so that frills and pleats keep their own outline. */
const SEAM = { points: 24, passes: 8 };
/** A shoulder seam bows by at most this share of its width; anything higher is a frill or a hood. */
const MOST_CROWN = 0.12;
/** As a share of the chest's width. */
const WIDEST_STRAP = 0.1;
/** The chest's width over a long sleeve's length, or else over the length of a top that ends at the hip. */
const CHEST_TO_SLEEVE = { fitted: 0.52, loose: 0.8 };
const CHEST_TO_LENGTH = { fitted: 0.62, loose: 0.9 };
/** The true outline is looked for within this share of the half width from the seam. */
const MOST_RIM = 0.15;
const CUT_ROWS = 64;

function hemOf({ panels }: Garment, left: number, right: number, bounds: Box): number {
  const bottoms = steps(left, right, 21).map((x) => {
    let y = bounds.top + bounds.height - 1;
    while (y > bounds.top && panels.data[y * panels.width + Math.round(x)] !== Panel.Body) y--;
    return y;
  });
  return quantile(bottoms, 0.25);
}

function crestOf({ panels }: Garment, neck: Point, shoulder: Point): Point {
  const { x, y } = between(neck, shoulder);
  const reach = MOST_CROWN * Math.abs(shoulder.x - neck.x);
  const isCloth = (row: number) => panels.data[indexAt(panels, { x, y: row })] !== Panel.None;
  return { x, y: steps(y - reach, y + reach, 25).find(isCloth) ?? y };
}

export function measureFlatTorso(garment: Garment, shape: TorsoShape): FlatTorso {
  const { panels } = garment;
  const hasSleeves = garment.cut.sleeve !== 'none';
  const bounds = boundsOf(maskOfLabels(panels, Panel.Body), 3) ?? { left: 0, top: 0, ...panels };
  const seams = forBothSides((side) => {
    const line = smoothLine(resample(shape.seam[side], SEAM.points), SEAM.passes);
    return { xs: line.map(({ x }) => x), ys: line.map(({ y }) => y) };
  });
  const neck = between(shape.neck.left, shape.neck.right);
  const corners = forBothSides((side) => shape.seam[side][shape.seam[side].length - 1]);
  const hem = between(corners.left, corners.right);
  const centreAt = (y: number) => interpolate([neck.y, hem.y], [neck.x, hem.x], y);
  const armpitY = forBothSides((side) => shape.seam[side][0].y);

  function halfWidthAt(side: Side, y: number): number {
    const [shoulder, armpit] = [shape.shoulder[side], shape.seam[side][0]];
    const x =
      y < armpit.y && hasSleeves
        ? interpolate([shoulder.y, armpit.y], [shoulder.x, armpit.x], y)
        : interpolate(seams[side].ys, seams[side].xs, y);
    return Math.max(SIGN[side] * (x - centreAt(y)), bounds.width / 10);
  }

  const crest = forBothSides((side) => crestOf(garment, shape.neck[side], shape.shoulder[side]));
  const chest = shape.seam.right[0].x - shape.seam.left[0].x;
  const hasStraps = !hasSleeves && shape.neck.left.x - shape.shoulder.left.x < WIDEST_STRAP * chest;
  const tube = garment.shape.hangsFrom === 'shoulders' ? garment.shape.sleeves?.left : undefined;
  const isLong = tube && garment.cut.sleeve === 'long';
  const looseness = isLong
    ? smoothstep(CHEST_TO_SLEEVE.fitted, CHEST_TO_SLEEVE.loose, chest / lengthOf(tube.outer))
    : garment.cut.length === 'hip' && hasSleeves
      ? smoothstep(CHEST_TO_LENGTH.fitted, CHEST_TO_LENGTH.loose, chest / (hem.y - neck.y))
      : 0;
  function isBesideSleeve(side: Side, y: number): boolean {
    if (y <= armpitY[side] || y >= corners[side].y) return false;
    const panelAt = (out: number) =>
      panels.data[
        indexAt(panels, { x: centreAt(y) + SIGN[side] * (halfWidthAt(side, y) + out), y })
      ];
    const beyond = steps(0, bounds.width / 25, 12)
      .map(panelAt)
      .find((panel) => panel !== Panel.Body);
    return beyond !== undefined && beyond !== Panel.None;
  }

  // The cut comes and goes gradually, or the outline would step where it ends.
  const cuts = forBothSides((side) =>
    smoothSeries(
      steps(0, panels.height, CUT_ROWS).map((y) => Number(isBesideSleeve(side, y))),
      6,
    ),
  );
  const cutAt = (side: Side, y: number) =>
    valueAt(cuts[side], (y / panels.height) * (CUT_ROWS - 1));

  function rimAt(side: Side, y: number): number {
    const half = halfWidthAt(side, y);
    const isBody = (out: number) =>
      panels.data[indexAt(panels, { x: centreAt(y) + SIGN[side] * (half + out), y })] ===
      Panel.Body;
    return steps(-MOST_RIM * half, MOST_RIM * half, 61).findLast(isBody) ?? 0;
  }

  const hemY = Math.max(
    hemOf(garment, corners.left.x, corners.right.x, bounds),
    (hem.y + Math.max(armpitY.left, armpitY.right)) / 2,
  );
  return {
    shape,
    bounds,
    neckY: neck.y,
    chestWidth: chest,
    hasSleeves,
    hasStraps,
    looseness,
    crest,
    armpitY,
    hemY,
    centreAt,
    cutAt,
    halfWidthAt,
    rimAt,
  };
}
