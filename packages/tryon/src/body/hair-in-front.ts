import { smoothstep } from '../geometry/scalar.ts';
import { maskOfLabels, newField } from '../raster/create.ts';
import { dilate } from '../raster/morphology.ts';
import { eachCovered } from '../raster/runs.ts';
import { intersection } from '../raster/sets.ts';
import type { Field, Mask } from '../raster/types.ts';
import { headAxes, spineAxes } from './skeleton.ts';
import { type Pose, Region } from './types.ts';

/** In spans below the shoulder joints: the highest that hair lies on the top and not behind it. */
const HIGHEST = -0.2;
/** In spans: hair comes to the front over this stretch. */
const ONSET = 0.06;

/** In spans below the shoulder joints: where hair crosses the shoulder's outline. Above, it hangs behind. */
function crossingOf(corners: Mask, side: number, pose: Pose, span: number): number {
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  let lowest = HIGHEST;
  eachCovered(corners, (_, x, y) => {
    const down = (spine.down(x, y) * spine.unit) / span;
    if (side * head.across(x, y) > 0 && down < 0) lowest = Math.max(lowest, down);
  });
  return lowest;
}

/** From 0 to 1, for each pixel `among` these: whether hair there lies on the top, not behind a shoulder. */
export function hairInFront(regions: Mask, among: Mask, pose: Pose, span: number): Field {
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  const [byHair, byTop] = [Region.Hair, Region.UpperCloth].map((k) =>
    dilate(maskOfLabels(regions, k), 3),
  );
  const corners = intersection(
    intersection(byHair, byTop),
    maskOfLabels(regions, Region.Background),
  );
  const [left, right] = [-1, 1].map((side) => crossingOf(corners, side, pose, span));
  const inFront = newField(regions);
  eachCovered(among, (i, x, y) => {
    const crossing = head.across(x, y) < 0 ? left : right;
    inFront.data[i] = smoothstep(
      crossing,
      crossing + ONSET,
      (spine.down(x, y) * spine.unit) / span,
    );
  });
  return inFront;
}
