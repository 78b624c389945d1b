import { point, SIDES, subtract } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { boxAround, crop } from '../../raster/box.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { dilate } from '../../raster/morphology.ts';
import { eachCovered } from '../../raster/runs.ts';
import { intersection } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { armBones } from '../skeleton.ts';
import { ARM_REGION, type Pose, Region } from '../types.ts';

/** In spans: how far round a pixel its neighbours vote, and how far the line may move. */
const VOTE_REACH = 0.028;
const MOST_SHIFT = 0.012;
/** In spans from the knuckles: fingers are not smooth. */
const HAND = 0.35;

/** Of 49 places round a pixel, how many more are the arm than the top. */
function leadAt(
  { width, height, data }: Mask,
  x: number,
  y: number,
  arm: number,
  step: number,
): number {
  let lead = 0;
  for (let row = -3; row <= 3; row++) {
    const start = clamp(y + Math.round(row * step), 0, height - 1) * width;
    for (let column = -3; column <= 3; column++) {
      const label = data[start + clamp(x + Math.round(column * step), 0, width - 1)];
      lead += label === Region.UpperCloth ? -1 : label === arm ? 1 : 0;
    }
  }
  return lead;
}

/** Evens out the line between a bare arm and the top, which wavers where their colours are close. In place. */
export function smoothArms(regions: Mask, pose: Pose, span: number): void {
  for (const side of SIDES) {
    const bones = armBones(pose, side);
    const box = boxAround(bones.slice(0, 3), 0.3 * span, regions);
    const labels = crop(regions, box);
    const [arm, top] = [ARM_REGION[side], Region.UpperCloth].map((k) => maskOfLabels(labels, k));
    const hands = SIDES.map((each) => subtract(pose.knuckles[each], point(box.left, box.top)));
    const [byArm, byTop] = [arm, top].map((mask) => dilate(mask, MOST_SHIFT * span));
    eachCovered(intersection(byArm, byTop), (i, x, y) => {
      if (
        !(arm.data[i] || top.data[i]) ||
        hands.some((hand) => Math.hypot(hand.x - x, hand.y - y) < HAND * span)
      )
        return;
      const lead = leadAt(labels, x, y, ARM_REGION[side], (VOTE_REACH * span) / 3);
      if (lead)
        regions.data[(box.top + y) * regions.width + box.left + x] =
          lead > 0 ? ARM_REGION[side] : Region.UpperCloth;
    });
  }
}
