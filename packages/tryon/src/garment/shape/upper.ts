import type { GarmentCut } from '@ar-clothing/contract';
import { forBothSides, type Point } from '../../geometry/point.ts';
import { resample, smoothLine } from '../../geometry/polyline.ts';
import { interpolate } from '../../geometry/series.ts';
import { keepComponents } from '../../raster/components.ts';
import { maskWhere } from '../../raster/create.ts';
import { indexAt } from '../../raster/resample.ts';
import type { Mask } from '../../raster/types.ts';
import type { Flat } from '../cutout/straighten.ts';
import { unusable } from '../refusal.ts';
import { Panel, type Pattern, SEAM_POINTS } from '../types.ts';
import { findEdges } from './edges.ts';
import { halvesOf } from './half.ts';
import { findNeckline } from './neckline.ts';
import { findShoulder } from './shoulders.ts';
import { traceSideSeams } from './side-seams.ts';
import { findSleeve } from './sleeve.ts';

/** Fits a top or a dress of the declared cut, and leaves the inside of its neck out of the panels. */
export function fitUpperShape(flat: Flat, cut: GarmentCut): Pattern {
  const halves = halvesOf(flat);
  const edges = findEdges(flat);
  const hasSleeves = cut.sleeve !== 'none';
  const seams = traceSideSeams(halves, edges.at, cut);
  const chest = (seams.left[0].x + seams.right[0].x) / 2;
  const shoulders = forBothSides((side) => findShoulder(halves[side], seams[side][0], hasSleeves));
  const neckline = findNeckline(halves, shoulders, chest, edges);

  const front = neckline.length === 1 ? flat.mask : withoutNeckOpening(flat.mask, neckline);
  const panels = { ...front, data: front.data.map((value) => (value ? Panel.Body : Panel.None)) };
  const sleeves = hasSleeves
    ? forBothSides((side) => {
        const half = halves[side];
        const sleeve = findSleeve(half, shoulders[side].shoulder, seams[side]);
        if (!sleeve) throw unusable('sleeveless');
        sleeve.cloth.data.forEach((value, i) => {
          if (!value) return;
          const at = indexAt(
            panels,
            half.place({ x: i % half.width, y: Math.floor(i / half.width) }),
          );
          if (panels.data[at]) panels.data[at] = side === 'left' ? Panel.LeftLimb : Panel.RightLimb;
        });
        return {
          outer: sleeve.tube.outer.map(half.place),
          inner: sleeve.tube.inner.map(half.place),
        };
      })
    : undefined;
  const torso = {
    neck: forBothSides((side) => halves[side].place(shoulders[side].neck)),
    neckFront: neckline[neckline.length >> 1],
    shoulder: forBothSides((side) => halves[side].place(shoulders[side].shoulder)),
    seam: forBothSides((side) =>
      resample(smoothLine(seams[side], 2), SEAM_POINTS).map(halves[side].place),
    ),
  };
  return { panels, shape: { hangsFrom: 'shoulders', torso, sleeves } };
}

function withoutNeckOpening(mask: Mask, neckline: Point[]): Mask {
  const [xs, ys] = [neckline.map(({ x }) => x), neckline.map(({ y }) => y)];
  const edge = Array.from({ length: mask.width }, (_, x) =>
    x < xs[0] || x > xs[xs.length - 1] ? 0 : interpolate(xs, ys, x),
  );
  const front = maskWhere(mask, (i) => mask.data[i] > 0 && i / mask.width >= edge[i % mask.width]);
  return keepComponents(front, (part, largest) => part.area > 0.03 * largest);
}
