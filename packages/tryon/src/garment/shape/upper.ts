import type { GarmentCut } from '@ar-clothing/contract';
import { forBothSides } from '../../geometry/point.ts';
import { resample, smoothLine } from '../../geometry/polyline.ts';
import { newMask } from '../../raster/create.ts';
import { indexAt } from '../../raster/resample.ts';
import { eachCovered, paintRuns, runsOf } from '../../raster/runs.ts';
import type { Flat } from '../cutout/straighten.ts';
import { unusable } from '../refusal.ts';
import { Panel, type Pattern, SEAM_POINTS } from '../types.ts';
import { clearPastCuffs } from './cuff.ts';
import { findEdges } from './edges.ts';
import { halvesOf } from './half.ts';
import { traceSideSeams } from './side-seams.ts';
import { findSleeve } from './sleeve.ts';

import { readTop } from './top.ts';

/** Fits a top or a dress of the declared cut, and leaves the inside of its neck out of the panels. */
export function fitUpperShape(flat: Flat, cut: GarmentCut): Pattern {
  const hasSleeves = cut.sleeve !== 'none';

  const halves = halvesOf(flat);
  const edges = findEdges(flat);
  const { seams, shoulders, neckFront, front } = readTop(
    flat,
    halves,
    traceSideSeams(halves, edges.at, cut),
    edges,
    hasSleeves,
  );
  const panels = paintRuns(newMask(front), runsOf(front), Panel.Body);
  const sleeves = hasSleeves
    ? forBothSides((side) => {
        const half = halves[side];
        const sleeve = findSleeve(
          half,
          shoulders[side].shoulder,
          seams[side],
          cut.sleeve === 'short',
        );
        if (!sleeve) throw unusable('sleeves');
        eachCovered(sleeve.cloth, (_, x, y) => {
          const at = indexAt(panels, half.place({ x, y }));
          if (panels.data[at]) panels.data[at] = side === 'left' ? Panel.LeftLimb : Panel.RightLimb;
        });
        return {
          outer: sleeve.tube.outer.map(half.place),
          inner: sleeve.tube.inner.map(half.place),
        };
      })
    : undefined;
  if (sleeves) clearPastCuffs(flat.picture, panels, sleeves);
  const torso = {
    neck: forBothSides((side) => halves[side].place(shoulders[side].neck)),
    neckFront,
    shoulder: forBothSides((side) => halves[side].place(shoulders[side].shoulder)),
    seam: forBothSides((side) =>
      resample(smoothLine(seams[side], 2), SEAM_POINTS).map(halves[side].place),
    ),
  };
  return { panels, shape: { hangsFrom: 'shoulders', torso, sleeves } };
}
