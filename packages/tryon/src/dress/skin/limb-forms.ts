import { type Body, Region } from '../../body/types.ts';
import { bump, clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { median, smoothSeries, steps, valueAt } from '../../geometry/series.ts';
import { colourOf } from '../../raster/colour.ts';
import { fieldOf, newField } from '../../raster/create.ts';
import { indexAt, sample } from '../../raster/resample.ts';
import type { Field } from '../../raster/types.ts';
import { bendOf, frameAt, reachAt } from '../figure/limb.ts';
import { regionAt, stepFrom } from '../figure/probe.ts';
import type { Limb } from '../figure/types.ts';
import { complexionOf, lightOf } from './complexion.ts';
import { type LimbPlace, MOST_COVERED } from './limb-gauge.ts';
import type { Mark } from './marks.ts';
import { type Form, lightOn, type SkinLamp } from './skin-lamp.ts';

/** A limb is charted with one row for each position, and one column for each place across it. */
const CHART = { from: -0.3, to: 2.5, height: 169, width: 25 };
/** A bone is about this many of its limb's radii long. */
const BONE = 6.5;
/** A limb's outline is where it has turned this far from the camera, as a sine. */
const RIM = 0.96;
/** The crease inside a bent joint is this many radii wide, and loses this share of its light. */
const CREASE = { width: 0.22, shade: 0.45 };
/** Where the bare part of a limb is sampled: across it, and past the worn cuff or hem. */
const ACROSS = steps(-0.9, 0.9, 11);
const PAST_HEM = steps(0.12, 0.45, 12);
/**
 * How the bare part's light departs from the model's is copied, up to a ratio of `most`. It `fades`
 * `over` a stretch, and wholly round a bend.
 */
const COPIED = { most: 1.7, fades: 0.4, over: 0.5 };
/**
 * The share that a limb's own skin has in its light far from that skin, where a stretch shows and
 * where only a hand does.
 */
const OWN_LIGHT = { stretch: 0.7, hand: 0.5 };

const positionOf = (row: number) => mix(CHART.from, CHART.to, row / (CHART.height - 1));
const acrossOf = (column: number) => (2 * column) / (CHART.width - 1) - 1;

/** One property of the marks, summed over the limb. */
function chartOf(marks: Mark[], property: 'height' | 'shade' | 'flush'): Field {
  const chart = newField(CHART);
  for (const { at, size, slant = 0, [property]: amount } of marks) {
    for (let row = 0; amount && row < CHART.height; row++) {
      const down = positionOf(row) - at[0];
      if (Math.abs(down) > 2 * size[0]) continue;
      for (let column = 0; column < CHART.width; column++) {
        const aside = acrossOf(column) - at[1] - slant * down;
        chart.data[row * CHART.width + column] +=
          amount * bump(down, size[0]) * bump(aside, size[1]);
      }
    }
  }
  return chart;
}

/** How far the marks turn the skin outwards and down the limb, and their shade and flush. */
function chartsOf(marks: Mark[]) {
  const heights = chartOf(marks, 'height').data;
  const fall = (stride: number, radii: number) =>
    fieldOf(CHART, (i) => (heights[i - stride] - heights[i + stride]) / (2 * radii) || 0);
  return {
    out: fall(1, acrossOf(1) - acrossOf(0)),
    along: fall(CHART.width, BONE * (positionOf(1) - positionOf(0))),
    shade: chartOf(marks, 'shade'),
    flush: chartOf(marks, 'flush'),
  };
}

const charted = new WeakMap<Mark[], ReturnType<typeof chartsOf>>();

export interface LimbSkin {
  region: number;
  /** Where the worn cuff or hem ends. */
  hem: number;
  marks: Mark[];
  /** The share of the light that reaches a place past the rest of the body. */
  reached?: (place: LimbPlace) => number;
}

/** A round limb with the marks on it, in a light of 1. */
function modelOf(limb: Limb, { marks, reached }: LimbSkin): (place: LimbPlace) => Form {
  const charts = charted.get(marks) ?? chartsOf(marks);
  charted.set(marks, charts);
  const [upper, lower] = [frameAt(limb, 0), frameAt(limb, 2)];
  const { angle, inside } = bendOf(limb);
  const [bent, outsideOfBend] = [smoothstep(0.6, 1.3, angle), inside === 'inner' ? 1 : -1];
  return (place) => {
    const { position } = place;
    const across = clamp(place.across, -1, 1);
    const column = ((across + 1) / 2) * (CHART.width - 1);
    const row = ((position - CHART.from) / (CHART.to - CHART.from)) * (CHART.height - 1);
    // Above its first joint the limb is a ball.
    const up = Math.max(0, -position * BONE);
    // The marks on a joint are those of a straight one.
    const marked = 1 - 0.7 * bent * bump(position - 1, 0.15);
    const flat = marked * Math.max(0, 1 - across * across - up * up);
    // Both sides of a crease sink into one shadow.
    const sunk =
      bent * smoothstep(CREASE.width, 0, place.fromCrease) * smoothstep(0.1, 0.6, Math.abs(across));
    const out = (1 - sunk) * RIM * across + flat * sample(charts.out, column, row);
    const along = flat * sample(charts.along, column, row) - RIM * up;
    const turn = smoothstep(0.8, 1.2, position);
    const swings = smoothstep(0, 0.4, outsideOfBend * across);
    return {
      x:
        out * mix(mix(upper.out.x, lower.out.x, turn), place.out.x, swings) +
        along * mix(upper.along.x, lower.along.x, turn),
      y:
        out * mix(mix(upper.out.y, lower.out.y, turn), place.out.y, swings) +
        along * mix(upper.along.y, lower.along.y, turn),
      light:
        (1 - marked * sample(charts.shade, column, row)) *
        (1 - CREASE.shade * sunk) *
        (reached?.(place) ?? 1),
      flush: sample(charts.flush, column, row),
    };
  };
}

/** The real skin's light over the model's, past the worn cuff or hem, at each place `ACROSS`. */
function lightsPastHem(
  body: Body,
  limb: Limb,
  { region, hem }: LimbSkin,
  modelled: (place: LimbPlace) => number,
): number[][] {
  return ACROSS.map((across) =>
    PAST_HEM.flatMap((past) => {
      const position = hem + past;
      const { centre, out } = frameAt(limb, position);
      const [inner, outer] = [reachAt(limb, 'inner', position), reachAt(limb, 'outer', position)];
      const p = stepFrom(centre, out, mix(-inner, outer, (across + 1) / 2));
      if (regionAt(body, p) !== region) return [];
      const real = lightOf(colourOf(body.photo, indexAt(body.photo, p)));
      return real / modelled({ position, across, depth: 0, fromCrease: Infinity, out });
    }),
  );
}

/** The skin of a painted limb, which takes after its bare part past `hem` where enough of that shows. */
export function limbForms(
  body: Body,
  limb: Limb,
  skin: LimbSkin,
  lamp: SkinLamp,
): (place: LimbPlace) => Form {
  const { region, hem } = skin;
  const model = modelOf(limb, skin);
  const seen = lightsPastHem(body, limb, skin, (place) => lightOn(lamp, model(place)));
  // Hands, and shins in the shade of a skirt, say little about the rest of the limb.
  const isSeen = hem < MOST_COVERED && seen.flat().length > 36;
  const { open, arm, leg } = complexionOf(body);
  const isLeg = region === Region.LegSkin;
  const hand = isLeg ? leg : (arm[region === Region.LeftArm ? 'left' : 'right'] ?? open);
  const near = isSeen ? median(seen.flat()) : hand;
  const far = mix(isLeg ? leg : open, near, isSeen ? OWN_LIGHT.stretch : OWN_LIGHT.hand);
  const profile = smoothSeries(
    seen.map((lights) =>
      isSeen && lights.length > 3 ? clamp(median(lights) / near, 1 / COPIED.most, COPIED.most) : 1,
    ),
    2,
  );
  const bent = hem > 0.85 ? smoothstep(0.5, 1.4, bendOf(limb).angle) : 0;
  return (place) => {
    const { position, across } = place;
    const away = smoothstep(hem, hem - COPIED.over, position);
    const index = ((across / ACROSS[ACROSS.length - 1] + 1) / 2) * (ACROSS.length - 1);
    const faded = Math.max(COPIED.fades * away, bent * smoothstep(1.1, 0.85, position));
    const form = model(place);
    form.light *= mix(near, far, away) * mix(valueAt(profile, index), 1, faded);
    return form;
  };
}
