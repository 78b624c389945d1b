import type { GarmentCut } from '@ar-clothing/contract';
import { forBothSides, type Pair, point, type Point } from '../../geometry/point.ts';
import { resample, smoothLine } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { bestOf, median, quantile, steps } from '../../geometry/series.ts';
import { newMask } from '../../raster/create.ts';
import { open } from '../../raster/morphology.ts';
import { paintRuns, runsOf } from '../../raster/runs.ts';
import type { Flat } from '../cutout/straighten.ts';
import { Panel, type Pattern, SEAM_POINTS } from '../types.ts';
import { type Half, halvesOf } from './half.ts';
import { TUBE_POINTS } from './sleeve.ts';

/** The crotch lies between these many hip widths below the waistband, even if the legs touch. */
const RISE = { least: 0.4, usual: 0.72, most: 0.95 };

/** Fringes and ties thinner than twice this are no part of the shape. */
const THREAD = 10;

/** Fits trousers, shorts or a skirt. */
export function fitLowerShape(flat: Flat, cut: GarmentCut): Pattern {
  const { mask, axis } = flat;
  const trimmed = { ...flat, mask: open(mask, THREAD) };
  const halves = halvesOf(trimmed);
  const sides = forBothSides((side) => sideSeam(halves[side]));
  const seam = forBothSides((side) => resample(sides[side], SEAM_POINTS).map(halves[side].place));
  const panels = paintRuns(newMask(mask), runsOf(mask), Panel.Body);
  if (cut.kind === 'skirt') return { panels, shape: { hangsFrom: 'waist', seam } };

  const parting = partingOf(trimmed, halves, sides);
  const crotch = parting[0];
  for (let y = crotch.y; y < mask.height; y++) {
    const split = parting[y - crotch.y].x;
    for (let x = 0, i = y * mask.width; x < mask.width; x++, i++) {
      if (mask.data[i]) panels.data[i] = x < split ? Panel.LeftLimb : Panel.RightLimb;
    }
  }
  const legs = forBothSides((side) => {
    const half = halves[side];
    const outwards = side === 'left' ? -1 : 1;
    const inseam: Point[] = [];
    for (const { x, y } of parting) {
      let inner = outwards * (x - axis);
      while (inner < half.outer[y] && !half.has(inner, y)) inner++;
      if (inner < half.outer[y]) inseam.push(point(inner, y));
    }
    const cuff = bestOf(1, inseam.length - 1, (i) => inseam[i].y - 0.8 * inseam[i].x);
    const hem = sides[side][sides[side].length - 1];
    const outseam = steps(crotch.y, Math.max(hem.y, crotch.y + 2), TUBE_POINTS).map((y) =>
      point(half.outer[Math.round(y)], y),
    );
    return {
      outer: outseam.map(half.place),
      inner: [
        crotch,
        ...resample(inseam.slice(0, cuff + 1), TUBE_POINTS)
          .slice(1)
          .map(half.place),
      ],
    };
  });
  return { panels, shape: { hangsFrom: 'waist', seam, legs } };
}

/** The outline from the waistband's corner to the hem's. */
function sideSeam({ outer }: Half): Point[] {
  const [first, last] = [outer.findIndex((x) => x >= 0), outer.findLastIndex((x) => x >= 0)];
  const middle = (first + last) / 2;
  const waist = bestOf(first, middle, (y) => outer[y] - 1.2 * y);
  const hem = bestOf(middle, last, (y) => outer[y] + 0.9 * y);
  const rows = steps(waist, hem, 60).map(Math.round);
  return smoothLine(
    rows.map((y) => point(outer[y], y)),
    3,
  );
}

/** For each row from the crotch down, where the legs part. */
function partingOf({ mask, axis }: Flat, halves: Pair<Half>, sides: Pair<Point[]>): Point[] {
  const waist = (sides.left[0].y + sides.right[0].y) / 2;
  const band = sides.left[0].x + sides.right[0].x;
  const hem = Math.min(sides.left[sides.left.length - 1].y, sides.right[sides.right.length - 1].y);
  const hipRow = Math.round(Math.min(waist + 0.6 * band, hem));
  const hips = halves.left.outer[hipRow] + halves.right.outer[hipRow];
  const gapAt = (y: number) => {
    const reach = Math.round(0.3 * Math.min(halves.left.outer[y], halves.right.outer[y]));
    const clear: number[] = [];
    for (let x = axis - reach; x <= axis + reach; x++)
      if (!mask.data[y * mask.width + x]) clear.push(x);
    return median(clear);
  };
  const gaps = halves.left.outer.map((_, y) => gapAt(y));
  const opens = gaps.findIndex(
    (_, y) => y > waist + RISE.least * hips && quantile(gaps.slice(y, y + 8), 1) >= 0,
  );
  const seen = opens >= 0 && opens < waist + RISE.most * hips;
  const crotch = Math.round(
    clamp(seen ? opens : waist + RISE.usual * hips, waist + 1, hem - 0.06 * hips),
  );
  let x = axis;
  return gaps.slice(crotch).map((gap, k) => point((x = Number.isNaN(gap) ? x : gap), crotch + k));
}
