import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import { between, distance, forBothSides, type Pair, point, SIDES } from '../../geometry/point.ts';
import { atIndex, nearestOn } from '../../geometry/polyline.ts';
import { maskOfLabels, newMask } from '../../raster/create.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, intersection, union, without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { paintLimb } from '../figure/shapes.ts';
import type { Figure } from '../figure/types.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Fitting } from '../types.ts';

/** A cuff slants, so skin within this much of it may be on either side. */
const PAST_CUFF = 0.12;
/** A hand reaches this far along the arm, and is everything within this many spans of its palm. */
const HAND = { tips: 2.7, radius: 0.17 };
/** Positions along an arm are kept in a byte, in these steps. */
const STEPS = 80;

/** For each arm, how far along it each pixel of its skin lies, in `STEPS` from 1; 0 elsewhere. */
const placesOf = oncePerBody((body: Body, { arms }: Figure) => {
  const { pose, regions, span } = body;
  const palms = SIDES.filter((side) => arms[side].hand === 'shown').map((side) =>
    between(pose.wrist[side], pose.knuckles[side], 1.1),
  );
  return forBothSides((side) => {
    const { joints, hand } = arms[side];
    const bones = [...joints, atIndex(joints, HAND.tips)];
    const places = newMask(regions);
    eachCovered(maskOfLabels(regions, ARM_REGION[side]), (i, x, y) => {
      const p = point(x, y);
      const isHand = palms.some((palm) => distance(palm, p) < HAND.radius * span);
      const { index } = nearestOn(bones, p);
      places.data[i] =
        1 +
        STEPS * (isHand ? Math.max(index, 2.3) : hand === 'shown' ? index : Math.min(index, 1.85));
    });
    return places;
  });
});

/** The arms' real skin, sorted by where it lies from each cuff. */
export function sortArmSkin({ body, figure }: Fitting, sleeveEnd: Pair<number>) {
  const places = placesOf(body, figure);
  const past = (offset: number) =>
    union(
      ...SIDES.map((side) =>
        above(
          places[side],
          sleeveEnd[side] > 0 ? STEPS * Math.min(sleeveEnd[side] + offset, 2.28) : 0,
        ),
      ),
    );
  const overTrunk = past(-PAST_CUFF);
  return {
    /** Inside a sleeve, so whatever of it the sleeve misses must go. */
    inSleeves: without(maskOfLabels(body.regions, Region.LeftArm, Region.RightArm), overTrunk),
    overTrunk,
    overSleeves: past(PAST_CUFF),
  };
}

/** Bare legs where new trousers or a skirt should hide them. */
export function legSkinAbove({ body, figure }: Fitting, hem: number): Mask {
  const inside = newMask(body.photo);
  for (const side of SIDES)
    paintLimb(inside, figure.legs[side], 0, hem - 0.3, () => 0.08 * body.span);
  return intersection(maskOfLabels(body.regions, Region.LegSkin), inside);
}
