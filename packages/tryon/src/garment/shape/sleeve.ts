import { distance, type Point, type Side } from '../../geometry/point.ts';
import { resample } from '../../geometry/polyline.ts';
import { bestOf, interpolate } from '../../geometry/series.ts';
import { keepComponents, maskOfPieces, piecesOf } from '../../raster/components.ts';
import { traceOutline } from '../../raster/contour.ts';
import { dilate, open } from '../../raster/morphology.ts';
import { intersection, subset, union } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import type { Flat, FlatPoint } from '../flat.ts';
import { Part } from '../see/head-format.ts';
import type { Tube } from '../types.ts';
import { OUTWARDS, SUFFIX, TUBE_POINTS } from './outline.ts';

/** Slivers beside the seam that are thinner than twice this belong to the body. */
const SLIVER = 4;
/** How much a wide cuff counts against long edges when its corners are chosen. */
const CUFF_WEIGHT = 0.8;
/** In armholes. Any more is a frill's edge, and not the cuff. */
const WIDEST_CUFF = 1.2;
/** How much a corner's distance from its point counts against it, as seen for certain and as moved. */
const PULL = { seen: 0.8, moved: 50 };

export interface Sleeve {
  cloth: Mask;
  tube: Tube;
}

/** The cloth beyond the armhole and the side seam that hangs from the shoulder, if there is any. */
export function findSleeve(
  { mask, parts, points }: Flat,
  side: Side,
  shoulder: Point,
  seam: Point[],
): Sleeve | undefined {
  const border = [shoulder, ...seam];
  const [ys, xs] = [border.map(({ y }) => y), border.map(({ x }) => x)];
  const borderAt = Array.from({ length: mask.height }, (_, y) => interpolate(ys, xs, y));
  const [armpit, hem] = [seam[0], seam[seam.length - 1]];
  const limb = Part[`${SUFFIX[side]}Limb`];
  // Below the hem there is no seam, and a cuff may hang further in.
  const beyond = subset(
    mask,
    (i, x, y) => OUTWARDS[side] * (x - borderAt[y]) > 1 || (y > hem.y && parts.data[i] === limb),
  );
  const [core] = piecesOf(open(beyond, SLIVER))
    .filter(({ runs }) => runs[0].y < armpit.y)
    .sort((a, b) => b.area - a.area);
  if (!core) return undefined;
  const whole = intersection(beyond, dilate(maskOfPieces(mask, [core]), SLIVER + 2));
  // A crumb beside the sleeve would be traced in its place.
  const outline = traceOutline(keepComponents(whole, ({ area }, largest) => area === largest));
  if (side === 'left') outline.reverse();
  const cuff = [points[`cuffOuter${SUFFIX[side]}`], points[`cuffInner${SUFFIX[side]}`]];
  return {
    cloth: union(
      whole,
      subset(beyond, (_, __, y) => y < armpit.y),
    ),
    tube: tubeOf(outline, shoulder, armpit, cuff),
  };
}

/** Splits an outline that runs outwards from the shoulder at the two corners that best suit the cuff's points. */
function tubeOf(outline: Point[], shoulder: Point, armpit: Point, cuff: FlatPoint[]): Tube {
  const nearest = (p: Point) => bestOf(0, outline.length - 1, (i) => -distance(outline[i], p));
  const start = nearest(shoulder);
  const count = (nearest(armpit) - start + outline.length) % outline.length;
  const rim = [shoulder];
  for (let i = 3; i < count; i += 3) rim.push(outline[(start + i) % outline.length]);
  rim.push({ x: armpit.x, y: armpit.y - 1 }, { x: armpit.x, y: armpit.y + 1 }, armpit);

  const [outerScores, innerScores] = [shoulder, armpit].map((root, k) =>
    rim.map(
      (p) =>
        distance(root, p) -
        (cuff[k].isMoved ? PULL.moved : PULL.seen * cuff[k].certainty) * distance(cuff[k], p),
    ),
  );
  const widest = WIDEST_CUFF * distance(shoulder, armpit);
  let best = { outer: 1, inner: 2, score: -Infinity };
  for (let outer = 1; outer < rim.length - 2; outer++) {
    for (let inner = outer + 1; inner < rim.length - 1; inner++) {
      const score =
        outerScores[outer] +
        innerScores[inner] +
        CUFF_WEIGHT * Math.min(distance(rim[outer], rim[inner]), widest);
      if (score > best.score) best = { outer, inner, score };
    }
  }
  return {
    outer: resample(rim.slice(0, best.outer + 1), TUBE_POINTS),
    inner: resample(rim.slice(best.inner).reverse(), TUBE_POINTS),
  };
}
