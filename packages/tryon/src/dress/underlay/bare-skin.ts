import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import { add, between, type Pair, point, type Side, SIDES } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { inFrame } from '../../raster/resample.ts';
import { above } from '../../raster/sets.ts';
import { BARE_FROM } from '../figure/anatomy.ts';
import { isForearmOnCloth } from '../figure/arm-pose.ts';
import { frameAt, middleAt, radiusAt } from '../figure/limb.ts';
import { pixelsOf } from '../figure/parts.ts';
import { SIGN, stepFrom } from '../figure/probe.ts';
import { shapeBetween } from '../figure/shapes.ts';
import type { Figure, Limb } from '../figure/types.ts';
import { oncePerBody } from '../once-per-body.ts';

/** Out of 255: skin that is read with less confidence than this may be skin-coloured cloth. */
const CONFIDENT = 150;
/** A limb is bare if this share of a stretch past its cloth is skin. The stretch ends by the position `to`. */
const BARE_LIMB = { share: 0.6, to: 1.9, length: 0.3 };
/** In spans from the middle of the neck's base: the throat, which is bare if its skin is this `share` of its cloth. */
const THROAT = { across: 0.11, up: [0.16, -0.02], share: 0.6 };
/** In square spans: less bare neck than this may be a slip of the reading. */
const LEAST_NECK = 0.022;

/** Which parts are surely bare. In doubt, a part counts as covered. */
export const bareSkinOf = oncePerBody((body: Body, figure: Figure) => {
  const { span, confidence } = body;
  const sure = PixelSet.of(above(confidence, CONFIDENT));
  const areBare = (limbs: Pair<Limb>, hems: Pair<number>, skin: PixelSet) =>
    Math.max(hems.left, hems.right) < BARE_FROM &&
    SIDES.some((side) => {
      const start = Math.min(hems[side] + 0.05, BARE_LIMB.to - BARE_LIMB.length);
      // An arm that passes behind the trunk shows only its outer edge.
      const line = steps(start, start + BARE_LIMB.length, 12).map((position) => {
        const { out } = frameAt(limbs[side], position);
        return stepFrom(middleAt(limbs[side], position), out, radiusAt(limbs[side], position) / 2);
      });
      const shown = line.filter((p) => inFrame(confidence, p));
      return (
        shown.length > 2 &&
        shown.filter((p) => skin.has(p) && sure.has(p)).length > BARE_LIMB.share * shown.length
      );
    });

  // One arm's skin may be a misread strap or bag, so a near arm that is cloth all over outvotes it.
  const isSleeved = (side: Side) =>
    !figure.arms[side].isFar &&
    pixelsOf(body, ARM_REGION[side]).count() === 0 &&
    isForearmOnCloth(body, side);

  const base = between(figure.shoulders.left.neck, figure.shoulders.right.neck);
  const throat = shapeBetween(sure, (side) =>
    THROAT.up.map((up) => add(base, point(SIGN[side] * THROAT.across * span, -up * span))),
  );
  const [neck, collar] = [
    pixelsOf(body, Region.TorsoSkin),
    pixelsOf(body, Region.UpperCloth, Region.Scarf),
  ];
  return {
    neck:
      neck.and(sure).count() > LEAST_NECK * span ** 2 &&
      neck.and(throat).count() >= THROAT.share * collar.and(throat).count(),
    forearms:
      !SIDES.some(isSleeved) &&
      areBare(figure.arms, body.wornSleeve, pixelsOf(body, Region.LeftArm, Region.RightArm)),
    shins: areBare(figure.legs, body.wornHem, pixelsOf(body, Region.LegSkin)),
  };
});
