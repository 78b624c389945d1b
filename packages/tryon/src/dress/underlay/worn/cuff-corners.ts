import { ARM_REGION, type Body, Region } from '../../../body/types.ts';
import { distance, point, type Side } from '../../../geometry/point.ts';
import { atIndex } from '../../../geometry/polyline.ts';
import { boxAround, crop } from '../../../raster/box.ts';
import { maskOfLabels } from '../../../raster/create.ts';
import { dilate, open } from '../../../raster/morphology.ts';
import { eachCovered } from '../../../raster/runs.ts';
import { without } from '../../../raster/sets.ts';

/** In spans: a cuff lies `within` this distance of its middle, and its corners `stick` out this far unseen. */
const CUFF = { within: 0.32, stick: 0.05 };
/** A `sleeve` shorter than this is a strap, which lies flat. */
const STRAP = { sleeve: 0.25, stick: 0.02 };
/** In spans: what passes for arm at a cuff and is thinner than twice this is the cuff's inside. */
const THINNEST = 0.018;
/** Past this position a cuff lies on the hand, whose fingers are thin too. */
const ON_HAND = 1.7;

/** The pixels round a worn cuff that may be its corners, though they passed for arm or backdrop. */
export function cuffCornersOf({ regions, pose, span, wornSleeve }: Body, side: Side): number[] {
  if (wornSleeve[side] > ON_HAND) return [];
  const middle = atIndex(
    [pose.shoulder[side], pose.elbow[side], pose.wrist[side]],
    wornSleeve[side],
  );
  const box = boxAround([middle], (CUFF.within + CUFF.stick) * span, regions);
  const stick = wornSleeve[side] < STRAP.sleeve ? STRAP.stick : CUFF.stick;
  const labels = crop(regions, box);
  const arm = open(maskOfLabels(labels, ARM_REGION[side]), THINNEST * span);
  const near = dilate(maskOfLabels(labels, Region.UpperCloth), stick * span);
  const corners: number[] = [];
  eachCovered(without(near, arm), (i, x, y) => {
    const p = point(box.left + x, box.top + y);
    const isLoose = labels.data[i] === Region.Background || labels.data[i] === ARM_REGION[side];
    if (isLoose && distance(p, middle) < CUFF.within * span)
      corners.push(p.y * regions.width + p.x);
  });
  return corners;
}
