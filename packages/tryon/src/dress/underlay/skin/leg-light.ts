import { headAxes } from '../../../body/skeleton.ts';
import { type Body, Region } from '../../../body/types.ts';
import { noise } from '../../../geometry/noise.ts';
import { forBothSides, type Pair, SIDES } from '../../../geometry/point.ts';
import { bump, clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { median, quantile, smoothSeries, steps, valueAt } from '../../../geometry/series.ts';
import { lumaAt } from '../../../raster/lab.ts';
import { indexAt, inFrame } from '../../../raster/resample.ts';
import { regionAt, SIGN, stepFrom } from '../../figure/probe.ts';
import type { Leg } from '../../lower/legs.ts';
import type { LimbPlace } from '../limb-gauge.ts';
import type { SkinLamp } from './skin-lamp.ts';

/** Where the worn cloth's light is read: along the leg, and across it. */
const ALONG = { from: 0.4, to: 1.9, count: 25 };
const ACROSS = steps(-0.96, 0.96, 13);
/** A bright edge on the worn cloth, at this `share` of its length, is a rim of light, up to a ratio of `most`. */
const RIM = { share: 0.7, most: 1.5 };
/** The worn cloth's light counts to this `power`, between the ratios `least` and `most`. Black cloth shows little of it. */
const WORN = { power: 1.1, least: 0.7, most: 1.2, black: 25 };
/** The share of the light that is lost just under the new hem, and the stretch over which it returns. */
const UNDER_HEM = { shade: 0.56, from: 0.02, to: 0.2 };
/** The light on `pale` legs, which easily wash out, and on `dark` ones; and the most that they gain `byHands` brighter than the face. */
const LIFT = { pale: 0.92, dark: 1.08, byHands: 1.3 };
/** The share of the light that is lost near the floor. */
const FLOOR = 0.1;
/** Skin is uneven by a share of `light`, in patches of each size `along` the leg and `across` it. */
const PATCHES = [
  { along: 0.13, across: 0.6, light: 0.04 },
  { along: 0.045, across: 0.22, light: 0.04 },
  { along: 0.02, across: 0.12, light: 0.045 },
];
/** Hair takes this share of the `light` from the shins, in streaks of the given size that `slant` round the leg. */
const HAIR = { light: 0.15, along: 0.028, across: 0.09, slant: 2.5 };
/** A jaw with between these shares of the cheeks' light has a beard. */
const BEARD = { none: 0.62, full: 0.42 };

/** From 0 to 1. A beard is the only sign in a photo that covered legs are hairy. */
function hairinessOf({ photo, pose }: Body): number {
  const head = headAxes(pose);
  const levelAt = (acrosses: number[], downs: number[]) =>
    median(
      acrosses
        .flatMap((across) => downs.map((down) => head.at(across, down)))
        .map((p) => (inFrame(photo, p) ? lumaAt(photo.data, indexAt(photo, p)) : NaN)),
    );
  const jaw = levelAt(steps(-0.3, 0.3, 7), [0.8, 0.85, 1.35, 1.45, 1.55]);
  const cheeks = levelAt([-0.5, -0.4, -0.1, 0, 0.1, 0.4, 0.5], [0.25, 0.35, 0.45]);
  return smoothstep(BEARD.none, BEARD.full, jaw / cheeks) || 0;
}

/** The worn cloth's level at each place along a leg and across it; NaN where there is none. */
const levelsOn = (body: Body, leg: Leg): number[][] =>
  steps(ALONG.from, ALONG.to, ALONG.count).map((position) => {
    const { centre, out, outer, inner } = leg(position);
    return ACROSS.map((across) => {
      const p = stepFrom(centre, out, mix(-inner, outer, (across + 1) / 2));
      const isCloth = regionAt(body, p) === Region.LowerCloth;
      return isCloth ? WORN.black + lumaAt(body.photo.data, indexAt(body.photo, p)) : NaN;
    });
  });

const usualOf = (levels: number[]) => median(levels.filter(Number.isFinite));
const gainOf = (ratio: number) => clamp((ratio || 1) ** WORN.power, WORN.least, WORN.most);

/** For each leg, the share of the usual light that reaches a place: as on the worn cloth, less the new hem's shadow. */
export function legLights(
  body: Body,
  worn: Pair<Leg>,
  hem: number,
  { gloss, complexion }: SkinLamp,
): Pair<(place: LimbPlace) => number> {
  const levels = forBothSides((side) => levelsOn(body, worn[side]));
  const usual = usualOf(SIDES.flatMap((side) => levels[side].flat()));
  const { leg, arm } = complexion;
  const hands = Math.max(arm.left ?? leg, arm.right ?? leg);
  const lift = mix(LIFT.pale, LIFT.dark, gloss) * clamp(Math.sqrt(hands / leg), 1, LIFT.byHands);
  const hairiness = hairinessOf(body);
  return forBothSides((side) => {
    const rows = levels[side].map(usualOf);
    const down = smoothSeries(
      rows.map((level) => lift * gainOf(level / usual)),
      12,
    );
    const round = smoothSeries(
      ACROSS.map((_, n) => gainOf(usualOf(levels[side].map((row, k) => row[n] / rows[k])))),
      1,
    );
    // Both edges of dark cloth are lightened by the backdrop, so only one that outshines the other counts.
    const ends = [0, ACROSS.length - 1];
    const edges = ends.map((n) =>
      Math.max(
        1,
        quantile(
          levels[side].map((row, k) => row[n] / rows[k]).filter(Number.isFinite),
          RIM.share,
        ) || 1,
      ),
    );
    ends.forEach((n, k) => (round[n] *= clamp((edges[k] / edges[1 - k]) ** 2, 1, RIM.most)));
    return ({ position, across }) => {
      let light =
        valueAt(down, ((position - ALONG.from) / (ALONG.to - ALONG.from)) * (ALONG.count - 1)) *
        valueAt(round, ((across + 1) / 2) * (ACROSS.length - 1));
      for (const patch of PATCHES)
        light *=
          1 + patch.light * noise(position / patch.along, (across + 3 * SIGN[side]) / patch.across);
      const hair = hairiness * HAIR.light * mix(0.4, 1, bump(position - 1.45, 0.3));
      const streak = noise(
        position / HAIR.along,
        (across + HAIR.slant * position) / HAIR.across + 40 * SIGN[side],
      );
      light *= 1 - hair * (0.8 + streak);
      const pastHem = position - hem + 0.03 * across * across;
      return (
        light *
        (1 - FLOOR * smoothstep(0.6, 2.1, position)) *
        (1 - UNDER_HEM.shade * smoothstep(UNDER_HEM.to, UNDER_HEM.from, pastHem))
      );
    };
  });
}
