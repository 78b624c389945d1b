import { forBothSides, type Pair, type Point, point, SIDES } from '../../geometry/point.ts';
import { atIndex, nearestOn } from '../../geometry/polyline.ts';
import { quantile, steps } from '../../geometry/series.ts';
import { keepComponents } from '../../raster/components.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { indexAt } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import type { Mask } from '../../raster/types.ts';
import { armBones, legBones } from '../skeleton.ts';
import { ARM_REGION, type Pose, Region } from '../types.ts';

/** Less skin than this, in square spans, is a slip of the parse. */
const LEAST_SKIN = 0.003;
/** In pixels: the gap between those that are measured. */
const STRIDE = 3;
const LONGEST_SLEEVE = 2.4;
/** A rolled or slipped sleeve ends at most this far from where the other does. */
const MOST_UNEVEN = 0.7;

/** Where along the bones a limb's skin starts, if it shows at all. */
function skinStart(
  regions: Mask,
  span: number,
  region: number,
  bones: Point[],
  rival: Point[] = [],
) {
  const places: number[] = [];
  const skin = keepComponents(
    maskOfLabels(regions, region),
    (part, largest) => part.area > 0.1 * largest,
  );
  eachCovered(skin, (_, x, y) => {
    if (x % STRIDE || y % STRIDE) return;
    const at = point(x, y);
    const { index, distance } = nearestOn(bones, at);
    if (distance < Math.min(0.3 * span, nearestOn(rival, at).distance)) places.push(index);
  });
  const least = LEAST_SKIN * (span / STRIDE) ** 2;
  // A fingertip on the thigh can pass for leg.
  if (region === Region.LegSkin && places.length < 4 * least) return undefined;
  return places.length < least ? undefined : quantile(places, least / places.length);
}

export function wornSleeves(regions: Mask, pose: Pose, span: number): Pair<number> {
  const ends = forBothSides((side) => {
    // A cuff may hang past the wrist, where the forearm runs straight on.
    const bones = armBones(pose, side).slice(0, 3);
    const start = skinStart(regions, span, ARM_REGION[side], [...bones, atIndex(bones, 3)]);
    return start && Math.min(start, LONGEST_SLEEVE);
  });
  // An arm that shows no skin at all may be hidden, and most likely wears what the other does.
  const [left, right] = [ends.left ?? ends.right ?? 2, ends.right ?? ends.left ?? 2];
  if (Math.abs(left - right) < MOST_UNEVEN) return { left, right };

  // Sleeves come in pairs, so one of the two is misread. The shorter one's arm tells which.
  const [shorter, longer] = [Math.min(left, right), Math.max(left, right)];
  const bones = armBones(pose, left < right ? 'left' : 'right');
  const onCloth = steps(shorter, Math.min(longer, 2), 10).filter(
    (at) => regions.data[indexAt(regions, atIndex(bones, at))] === Region.UpperCloth,
  );
  return forBothSides(() => (onCloth.length > 5 ? longer : shorter));
}

export function wornHems(regions: Mask, pose: Pose, span: number): Pair<number> {
  const [left, right] = SIDES.map((side) => legBones(pose, side));
  return {
    left: Math.min(2, skinStart(regions, span, Region.LegSkin, left, right) ?? 2),
    right: Math.min(2, skinStart(regions, span, Region.LegSkin, right, left) ?? 2),
  };
}
