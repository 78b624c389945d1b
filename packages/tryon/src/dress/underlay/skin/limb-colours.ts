import { type Body, Region } from '../../../body/types.ts';
import { between, distance, dot, type Point, point } from '../../../geometry/point.ts';
import { bump, mix, smoothstep } from '../../../geometry/scalar.ts';
import { smoothSeries, steps, valueAt } from '../../../geometry/series.ts';
import { newField } from '../../../raster/create.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { indexAt, sample } from '../../../raster/resample.ts';
import type { Field } from '../../../raster/types.ts';
import { frameAt, radiusAt, reachAt } from '../../figure/limb.ts';
import { regionAt, stepFrom } from '../../figure/probe.ts';
import type { Limb } from '../../figure/types.ts';
import type { Scene } from '../../light/scene.ts';
import { type LimbPlace, MOST_COVERED } from '../limb-gauge.ts';
import { colourOf, medianRgb, mixRgb } from '../pixels.ts';
import type { Mark } from './anatomy.ts';
import { flushed, glossOf, shadeSkin, tonesOf } from './skin-tone.ts';

/** A limb is charted with one row for each position, and one column for each place across it. */
const CHART = { from: -0.3, to: 2.5, height: 169, width: 25 };
/** The key light comes this far from the side at most, and from above, for each unit from the front. */
const KEY = { side: 0.55, above: 0.45 };
/**
 * In soft light, skin that faces away from the key still has the share `fill` of it, and in the sun
 * less, down to a limit. Skin that faces the key has a sheen, faint if it is pale and strong if dark.
 */
const LIGHT = { fill: 0.52, sheen: [0.035, 0.2], sheenPower: 16, mostContrast: 1.45 };
/** A round limb's median light, as a share of that on its front. */
const USUAL_FACING = 0.96;
/** A limb's outline is where it has turned this far from the camera, as a sine. */
const RIM = 0.94;
/** Where the bare part of a limb is sampled: across it, and past the worn cuff or hem. */
const ACROSS = steps(-0.92, 0.92, 11);
const PAST_HEM = steps(0.1, 0.45, 14);
/** How much of the bare part's own shading is copied. It would streak, so it `fades` `over` a stretch. */
const COPIED = { share: 0.9, fades: 0.7, over: 0.5 };

const positionOf = (row: number) => mix(CHART.from, CHART.to, row / (CHART.height - 1));
const acrossOf = (column: number) => (2 * column) / (CHART.width - 1) - 1;
const chartAt = (chart: Field, position: number, across: number) =>
  sample(
    chart,
    ((across + 1) / 2) * (CHART.width - 1),
    ((position - CHART.from) / (CHART.to - CHART.from)) * (CHART.height - 1),
  );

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

/** The light on a round limb with the marks on it; 1 on its usual skin. */
function lightOn(limb: Limb, marks: Mark[], { sideLight, contrast }: Scene, gloss: number): Field {
  const key = point(KEY.side * sideLight, -KEY.above);
  const fill = 1 - (1 - LIGHT.fill) * Math.min(contrast, LIGHT.mostContrast);
  const sheen = mix(LIGHT.sheen[0], LIGHT.sheen[1], gloss);
  const keyLength = Math.hypot(key.x, key.y, 1);
  const [heights, light] = [chartOf(marks, 'height'), chartOf(marks, 'shade')];
  const [upper, lower] = [frameAt(limb, 0), frameAt(limb, 2)];
  const boneLength = distance(limb.joints[0], limb.joints[1]) || 1;
  const step = positionOf(1) - positionOf(0);
  for (let row = 0, i = 0; row < CHART.height; row++) {
    const position = positionOf(row);
    const turn = (from: Point, to: Point) => between(from, to, smoothstep(0.8, 1.2, position));
    const [keyAlong, keyOut] = [turn(upper.along, lower.along), turn(upper.out, lower.out)].map(
      (direction) => dot(direction, key),
    );
    const radiiPerRow = (step * boneLength) / radiusAt(limb, position);
    for (let column = 0; column < CHART.width; column++, i++) {
      const across = RIM * acrossOf(column);
      const rise = (x: number, y: number) =>
        sample(heights, column + x, row + y) - sample(heights, column - x, row - y);
      const out = across / Math.sqrt(1 - across * across) - (rise(1, 0) * (CHART.width - 1)) / 4;
      const along = -rise(0, 1) / (2 * radiiPerRow);
      const facing =
        (out * keyOut + along * keyAlong + 1) / (Math.hypot(out, along, 1) * keyLength);
      const lit = mix(fill, 1, (Math.max(0, facing) * keyLength) / USUAL_FACING);
      light.data[i] = (lit + sheen * facing ** LIGHT.sheenPower) * (1 - light.data[i]);
    }
  }
  return light;
}

/** The real skin past the worn cuff or hem at each place `ACROSS`, as it would be in a light of 1. */
function bareSkinOf(body: Body, limb: Limb, region: number, hem: number, light: Field): Rgb[][] {
  return ACROSS.map((across) =>
    PAST_HEM.flatMap((past) => {
      const position = hem + past;
      const { centre, out } = frameAt(limb, position);
      const [inner, outer] = [reachAt(limb, 'inner', position), reachAt(limb, 'outer', position)];
      const p = stepFrom(centre, out, mix(-inner, outer, (across + 1) / 2));
      if (regionAt(body, p) !== region) return [];
      const colour = colourOf(body.photo, indexAt(body.photo, p));
      return [shadeSkin(colour, 1 / chartAt(light, position, across))];
    }),
  );
}

/** The colours of a painted limb, which take after its bare part past `hem` where enough of that shows. */
export function limbColours(
  body: Body,
  limb: Limb,
  { region, hem, marks }: { region: number; hem: number; marks: Mark[] },
  scene: Scene,
): (place: LimbPlace) => Rgb {
  const [light, flush] = [
    lightOn(limb, marks, scene, glossOf(body.skinTone)),
    chartOf(marks, 'flush'),
  ];
  const seen = bareSkinOf(body, limb, region, hem, light);
  // Hands, and shins in the shade of a skirt, say little about the rest of the limb.
  const isSeen = hem < MOST_COVERED && seen.flat().length > 40;
  const usual = tonesOf(body)[region === Region.LegSkin ? 'leg' : 'arm'];
  const tone = isSeen ? medianRgb(seen.flat()) : usual;
  const far = mixRgb(tone, usual, 0.3);
  const near = seen.map((colours) =>
    isSeen && colours.length > 3 ? mixRgb(tone, medianRgb(colours), COPIED.share) : tone,
  );
  const [red, green, blue] = [0, 1, 2].map((k) =>
    smoothSeries(
      near.map((colour) => colour[k]),
      1,
    ),
  );
  return ({ position, across }) => {
    const index = ((across / ACROSS[ACROSS.length - 1] + 1) / 2) * (ACROSS.length - 1);
    const copied: Rgb = [valueAt(red, index), valueAt(green, index), valueAt(blue, index)];
    const own = mixRgb(copied, far, COPIED.fades * smoothstep(hem, hem - COPIED.over, position));
    return shadeSkin(
      flushed(own, chartAt(flush, position, across)),
      chartAt(light, position, across),
    );
  };
}
