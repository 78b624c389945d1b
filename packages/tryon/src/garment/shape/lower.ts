import type { GarmentCut } from '@ar-clothing/contract';
import { between, forBothSides, point } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { interpolate, median } from '../../geometry/series.ts';
import { maskOfLabels, newMask } from '../../raster/create.ts';
import { open } from '../../raster/morphology.ts';
import { eachCovered, paintRuns, runsOf } from '../../raster/runs.ts';
import type { Mask } from '../../raster/types.ts';
import type { Flat } from '../flat.ts';
import { Panel, type Pattern, SEAM_POINTS } from '../types.ts';
import { lineDown, outermost, OUTWARDS, snapperTo, SUFFIX, TUBE_POINTS } from './outline.ts';

/** Fringes and ties thinner than twice this are no part of the shape. */
const THREAD = 6;
/** The gap between the legs lies within this share of the waist's width of where it is expected. */
const GAP_REACH = 0.25;
const LEGS = { left: Panel.LeftLimb, right: Panel.RightLimb };

function gapNear({ width, height, data }: Mask, y: number, x: number, reach: number) {
  const row = clamp(Math.round(y), 0, height - 1) * width;
  const clear: number[] = [];
  for (let at = Math.round(x - reach); at <= x + reach; at++) if (!data[row + at]) clear.push(at);
  return clear.length ? median(clear) : undefined;
}

/** Fits trousers, shorts or a skirt to their points. */
export function fitLowerShape({ mask, points }: Flat, cut: GarmentCut): Pattern {
  const solid = open(mask, THREAD);
  const snap = snapperTo(solid);
  const seam = forBothSides((side) => {
    const waist = snap(points[`waist${SUFFIX[side]}`], point(0.5 * OUTWARDS[side], -0.6));
    const hem = snap(points[`hem${SUFFIX[side]}`], point(0.6 * OUTWARDS[side], 0.5));
    return lineDown(waist, hem, SEAM_POINTS, (y) => outermost(solid, y, side));
  });
  const panels = paintRuns(newMask(mask), runsOf(mask), Panel.Body);
  if (cut.kind === 'skirt') return { panels, shape: { hangsFrom: 'waist', seam } };

  const hems = forBothSides((side) => seam[side][SEAM_POINTS - 1]);
  const band = seam.right[0].x - seam.left[0].x;
  const cuffs = forBothSides((side) =>
    snap(points[`cuffInner${SUFFIX[side]}`], point(-0.4 * OUTWARDS[side], 0.5)),
  );
  const lowest = Math.min(hems.left.y, hems.right.y, cuffs.left.y, cuffs.right.y) - 0.04 * band;
  const crotch = point(points.crotch.x, Math.min(points.crotch.y, lowest));
  const parting = lineDown(crotch, between(cuffs.left, cuffs.right), SEAM_POINTS, (y, x) =>
    gapNear(mask, y, x, GAP_REACH * band),
  );
  const [ys, xs] = [parting.map(({ y }) => y), parting.map(({ x }) => x)];
  const splits = Array.from({ length: mask.height }, (_, y) => interpolate(ys, xs, y));
  eachCovered(mask, (i, x, y) => {
    if (y >= crotch.y) panels.data[i] = x < splits[y] ? Panel.LeftLimb : Panel.RightLimb;
  });
  const legs = forBothSides((side) => {
    const leg = open(maskOfLabels(panels, LEGS[side]), THREAD / 2);
    const hip = point(outermost(solid, crotch.y, side) ?? seam[side][0].x, crotch.y);
    return {
      outer: lineDown(hip, hems[side], TUBE_POINTS, (y) => outermost(solid, y, side)),
      inner: lineDown(crotch, cuffs[side], TUBE_POINTS, (y) =>
        outermost(leg, y, side === 'left' ? 'right' : 'left'),
      ),
    };
  });
  return { panels, shape: { hangsFrom: 'waist', seam, legs } };
}
