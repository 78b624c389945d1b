import type { Garment, LowerShape } from '../../../garment/types.ts';
import { between, type Point, type Side } from '../../../geometry/point.ts';
import { smoothLine } from '../../../geometry/polyline.ts';
import { interpolate, steps } from '../../../geometry/series.ts';
import { indexAt } from '../../../raster/resample.ts';
import { SIGN } from '../../figure/probe.ts';

/** Trousers or a skirt laid flat, measured in texture pixels. */
export interface FlatLower {
  waistY: number;
  /** The row that lies on the hip joints. */
  hipY: number;
  /** The row of the hem's corners. */
  hemY: number;
  /** The last row of the texture. */
  bottom: number;
  centreAt(y: number): number;
  halfWidthAt(side: Side, y: number): number;
  /** The first point of solid cloth on the way from an edge to the opposite one; a traced edge may stand off it. */
  ontoCloth(edge: Point, opposite: Point): Point;
}

/** The hips lie this many waist widths below the waistband, or this share of the way to the crotch. */
const HIP_DROP = { skirt: 0.5, trousers: 0.6 };

/** How far across a leg the cloth is looked for. */
const SEARCH = steps(0, 0.25, 26);

/** The column at which a line that runs downwards crosses a row. */
export function columnOf(line: Point[]): (y: number) => number {
  const smooth = smoothLine(line, 2);
  const [xs, ys] = [smooth.map(({ x }) => x), smooth.map(({ y }) => y)];
  return (y) => interpolate(ys, xs, y);
}

export function measureFlatLower({ texture }: Garment, { seam, legs }: LowerShape): FlatLower {
  const waist = between(seam.left[0], seam.right[0]);
  const hem = between(seam.left[seam.left.length - 1], seam.right[seam.right.length - 1]);
  const low = legs?.left.inner[0] ?? hem;
  const sides = { left: columnOf(seam.left), right: columnOf(seam.right) };
  const centreAt = (y: number) => interpolate([waist.y, low.y], [waist.x, low.x], y);
  const drop = legs
    ? HIP_DROP.trousers * (low.y - waist.y)
    : Math.min(HIP_DROP.skirt * (seam.right[0].x - seam.left[0].x), 0.4 * (hem.y - waist.y));
  return {
    waistY: waist.y,
    hipY: waist.y + drop,
    hemY: hem.y,
    bottom: texture.height - 1,
    centreAt,
    ontoCloth: (edge, opposite) =>
      SEARCH.map((share) => between(edge, opposite, share)).find(
        (p) => texture.data[4 * indexAt(texture, p) + 3] > 200,
      ) ?? edge,
    halfWidthAt: (side, y) => Math.max(SIGN[side] * (sides[side](y) - centreAt(y)), 4),
  };
}
