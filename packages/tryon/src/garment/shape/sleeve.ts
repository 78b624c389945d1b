import { distance, point, type Point } from '../../geometry/point.ts';
import { resample } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { bestOf, interpolate } from '../../geometry/series.ts';
import { maskOfPieces, piecesOf } from '../../raster/components.ts';
import { newMask } from '../../raster/create.ts';
import { traceOutline } from '../../raster/contour.ts';
import { dilate, open } from '../../raster/morphology.ts';
import { paintRuns } from '../../raster/runs.ts';
import { intersection, subset, union } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import type { Tube } from '../types.ts';
import { type Half } from './half.ts';

export const TUBE_POINTS = 12;
/** Slivers beside the seam that are thinner than twice this belong to the body. */
const SLIVER = 5;
/** How much a wide cuff counts against long edges when its corners are chosen. */
const CUFF_WEIGHT = 0.72;
/** A short sleeve has hardly any inner edge. Its cuff counts for more, or it would pass for one. */
const SHORT_CUFF_WEIGHT = 0.93;
/** A corner level with the shoulder, and within this share of the sleeve's reach, is a puffed head. */
const NEAREST_CUFF = 0.7;

/** In a half's coordinates. */
export interface Sleeve {
  cloth: Mask;
  tube: Tube;
}

/** The cloth beyond the armhole and the side seam that hangs from the shoulder, if there is any. */
export function findSleeve(
  half: Half,
  shoulder: Point,
  seam: Point[],
  isShort: boolean,
): Sleeve | undefined {
  const border = [shoulder, ...seam];
  const [ys, xs] = [border.map(({ y }) => y), border.map(({ x }) => x)];
  // Below the hem there is no body, so a wide cuff may reach in past the seam.
  const middle = Math.round(seam[0].x / 2);
  const hem = Math.max(...half.bottom.slice(0, middle), ys[ys.length - 1]);
  const borderAt = half.outer.map((_, y) => (y > hem ? middle : interpolate(ys, xs, y)));
  const beyond = paintRuns(
    newMask(half),
    half.runs.map((run) => ({
      ...run,
      from: clamp(Math.floor(borderAt[run.y]) + 1, run.from, run.to),
    })),
  );
  const [armpit] = seam;
  const armhole = 0.45 * (shoulder.y + armpit.y);
  const core = piecesOf(open(beyond, SLIVER)).find(({ runs }) => runs[runs.length - 1].y > armhole);
  if (!core) return undefined;
  const whole = intersection(beyond, dilate(maskOfPieces(half, [core]), SLIVER + 2));
  return {
    cloth: union(
      whole,
      subset(beyond, (_, __, y) => y < armpit.y),
    ),
    tube: tubeOf(traceOutline(whole), shoulder, armpit, isShort),
  };
}

/** Splits a sleeve's clockwise outline at the two cuff corners: those that span the most. */
function tubeOf(outline: Point[], shoulder: Point, armpit: Point, isShort: boolean): Tube {
  const nearest = (p: Point) => bestOf(0, outline.length - 1, (i) => -distance(outline[i], p));
  const start = nearest(shoulder);
  const count = (nearest(armpit) - start + outline.length) % outline.length;
  const rim = [shoulder];
  for (let i = 3; i < count; i += 3) rim.push(outline[(start + i) % outline.length]);
  rim.push(point(armpit.x + 1, armpit.y + 1), armpit);

  let best = { outer: 1, inner: rim.length - 2, span: -Infinity };
  const furthest = Math.max(...rim.map((p) => distance(shoulder, p)));
  for (let outer = 1; outer < rim.length - 2; outer++) {
    if (
      distance(shoulder, rim[outer]) < NEAREST_CUFF * furthest &&
      rim[outer].y < armpit.y - (armpit.y - shoulder.y) * 0.8
    )
      continue;
    for (let inner = outer + 1; inner < rim.length - 1; inner++) {
      const cuff = distance(rim[outer], rim[inner]);
      const span =
        distance(shoulder, rim[outer]) + distance(armpit, rim[inner]) + CUFF_WEIGHT * cuff;
      if (span > best.span) best = { outer, inner, span };
    }
  }
  const inner = isShort
    ? bestOf(
        best.inner,
        rim.length - 2,
        (i) => distance(armpit, rim[i]) + SHORT_CUFF_WEIGHT * distance(rim[best.outer], rim[i]),
      )
    : best.inner;
  return {
    outer: resample(rim.slice(0, best.outer + 1), TUBE_POINTS),
    inner: resample(rim.slice(inner).reverse(), TUBE_POINTS),
  };
}
