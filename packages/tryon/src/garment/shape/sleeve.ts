import { distance, point, type Point } from '../../geometry/point.ts';
import { resample } from '../../geometry/polyline.ts';
import { interpolate } from '../../geometry/series.ts';
import { findComponents } from '../../raster/components.ts';
import { maskWhere } from '../../raster/create.ts';
import { traceOutline } from '../../raster/contour.ts';
import { dilate, open } from '../../raster/morphology.ts';
import type { Mask } from '../../raster/types.ts';
import type { Tube } from '../types.ts';
import { bestOf, type Half } from './half.ts';

export const TUBE_POINTS = 12;
/** Slivers beside the seam that are thinner than twice this belong to the body. */
const SLIVER = 5;
/** How much a wide cuff counts against long edges when its corners are chosen. */
const CUFF_WEIGHT = 0.72;
/** A corner level with the shoulder, and within this share of the sleeve's reach, is a puffed head. */
const NEAREST_CUFF = 0.7;

/** In a half's coordinates. */
export interface Sleeve {
  cloth: Mask;
  tube: Tube;
}

/** The cloth beyond the armhole and the side seam that hangs from the shoulder, if there is any. */
export function findSleeve(half: Half, shoulder: Point, seam: Point[]): Sleeve | undefined {
  const border = [shoulder, ...seam];
  const [ys, xs] = [border.map(({ y }) => y), border.map(({ x }) => x)];
  // Below the hem there is no body, so a wide cuff may reach in past the seam.
  const middle = Math.round(seam[0].x / 2);
  const hem = Math.max(...half.bottom.slice(0, middle), ys[ys.length - 1]);
  const borderAt = half.outer.map((_, y) => (y > hem ? middle : interpolate(ys, xs, y)));
  const beyond = maskWhere(half, (i) => {
    const [x, y] = [i % half.width, Math.floor(i / half.width)];
    return x > borderAt[y] && half.has(x, y);
  });
  const [armpit] = seam;
  const thick = open(beyond, SLIVER);
  const { ids } = findComponents(thick);
  const id = ids.find((value, i) => value > 0 && i > half.width * (shoulder.y + armpit.y) * 0.45);
  if (!id) return undefined;
  const core = maskWhere(half, (i) => ids[i] === id);
  const near = dilate(core, SLIVER + 2);
  const cloth = maskWhere(
    half,
    (i) => beyond.data[i] > 0 && (near.data[i] > 0 || i < armpit.y * half.width),
  );
  return {
    cloth,
    tube: tubeOf(
      traceOutline(maskWhere(half, (i) => beyond.data[i] > 0 && near.data[i] > 0)),
      shoulder,
      armpit,
    ),
  };
}

/** Splits a sleeve's clockwise outline at the two cuff corners: those that span the most. */
function tubeOf(outline: Point[], shoulder: Point, armpit: Point): Tube {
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
  return {
    outer: resample(rim.slice(0, best.outer + 1), TUBE_POINTS),
    inner: resample(rim.slice(best.inner).reverse(), TUBE_POINTS),
  };
}
