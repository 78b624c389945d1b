import { type Body, isArm, Region } from '../../body/types.ts';
import { distance, forBothSides, point } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { steps, valueAt } from '../../geometry/series.ts';
import { colourOf, type Rgb } from '../../raster/colour.ts';
import { oncePerBody } from '../once-per-body.ts';

/** A camera flattens highlights: levels near this one, and never reach it, as the light grows. */
const FULL_LEVEL = 262;
/** Light bounces inside skin, so that its shade is redder: each channel follows the light to this power. */
const FALL_OFF: Rgb = [0.86, 1, 1.04];
/** The colours of skin are tabled at these lights, evenly spaced in their square root. */
const TABLE = { mostLight: 4, size: 32 };
/** As a log ratio: real skin informs the colour at lights about this near its own. */
const KINDRED_LIGHT = 0.22;
/** In levels: skin this far off the expected hue is more likely lips, hair or jewellery. */
const STRAY_HUE = 16;
/** In spans: the gap between samples, and how far from the knuckles skin counts as hand. */
const [SPACING, HAND] = [0.03, 0.33];
/** Each part's `say` on the colour of hidden skin. A face is made up and a hand is pink, by this much `flush`. */
const PARTS = {
  limb: { say: 1, flush: 0 },
  neck: { say: 1, flush: 0 },
  hand: { say: 0.5, flush: 0.7 },
  face: { say: 0.2, flush: 1 },
};
/** A flush of 1 changes red, green and blue by these shares. */
const FLUSH: Rgb = [0.016, -0.012, 0.002];
/** Much of the skin that shows lies in some shadow, so open skin is brighter than this share of it. */
const OPEN = 0.56;
/** Skin that is brighter than this share of it is a highlight. */
const LIT = 0.8;

const lightIn = (level: number) => -Math.log(1 - Math.min(level, 252) / FULL_LEVEL);
const levelIn = (light: number) => FULL_LEVEL * (1 - Math.exp(-light));

/** How much light skin of this colour gives back. */
export const lightOf = ([red, green, blue]: Rgb): number =>
  lightIn(1 + 0.3 * red + 0.59 * green + 0.11 * blue);

const flushed = (colour: Rgb, flush: number): Rgb => [
  colour[0] * (1 + flush * FLUSH[0]),
  colour[1] * (1 + flush * FLUSH[1]),
  colour[2] * (1 + flush * FLUSH[2]),
];

interface Sample {
  colour: Rgb;
  light: number;
  say: number;
  region: number;
}

function samplesOf({ photo, regions: { width, height, data }, pose, span }: Body): Sample[] {
  const step = Math.ceil(SPACING * span);
  const inset = step >> 1;
  const samples: Sample[] = [];
  const partAt = (region: number, x: number, y: number) => {
    if (region === Region.Face) return PARTS.face;
    if (region === Region.TorsoSkin) return PARTS.neck;
    if (region === Region.LegSkin) return PARTS.limb;
    if (!isArm(region)) return undefined;
    const knuckles = pose.knuckles[region === Region.LeftArm ? 'left' : 'right'];
    return distance(knuckles, point(x, y)) < HAND * span ? PARTS.hand : PARTS.limb;
  };
  for (let y = step; y < height - step; y += step) {
    for (let x = step, i = y * width + x; x < width - step; x += step, i += step) {
      const region = data[i];
      const part = partAt(region, x, y);
      if (!part || data[i - inset] !== region || data[i + inset] !== region) continue;
      if (data[i - inset * width] !== region || data[i + inset * width] !== region) continue;
      const colour = flushed(colourOf(photo, i), -part.flush);
      samples.push({ colour, light: lightOf(colour), say: part.say, region });
    }
  }
  return samples.sort((a, b) => a.light - b.light);
}

/** The light that the given share of the samples, which are sorted by it, fall below. */
function lightAt(samples: Sample[], share: number): number | undefined {
  let left = share * samples.reduce((sum, { say }) => sum + say, 0);
  return samples.find(({ say }) => (left -= say) <= 0)?.light;
}

/** Red, green and blue at each tabled light: those of usual skin, moved to where this person's lie. */
function tableOf(samples: Sample[], tone: Rgb): number[][] {
  const lights = steps(0, 1, TABLE.size).map((root) => TABLE.mostLight * root * root + 0.001);
  const usual = tone.map((level, k) =>
    lights.map((light) => levelIn(lightIn(level) * (light / lightOf(tone)) ** FALL_OFF[k])),
  );
  const bins = lights.map((light) => ({ light, say: 0, off: [0, 0, 0] }));
  for (const { colour, light, say } of samples) {
    const off = [0, 1, 2].map((k) => colour[k] - valueAt(usual[k], indexOf(light)));
    const stray = Math.hypot(off[0] - off[1], off[1] - off[2]) / STRAY_HUE;
    const weight = say / (1 + stray ** 4);
    const bin = bins[Math.round(indexOf(light))];
    bin.say += weight;
    for (let k = 0; k < 3; k++) bin.off[k] += weight * off[k];
  }
  const colours = lights.map((light, index) => {
    const weights = bins.map((bin) => 1 / (1 + (Math.log(bin.light / light) / KINDRED_LIGHT) ** 4));
    const say = bins.reduce((sum, bin, i) => sum + weights[i] * bin.say, 1e-6);
    return usual.map(
      (levels, k) =>
        levels[index] + bins.reduce((sum, bin, i) => sum + weights[i] * bin.off[k], 0) / say,
    );
  });
  return [0, 1, 2].map((k) => colours.map((colour) => clamp(colour[k], 0, 255)));
}

const indexOf = (light: number) => Math.sqrt(light / TABLE.mostLight) * (TABLE.size - 1);

/** What a person's skin looks like in this photo, learnt from as much of it as shows. */
export const complexionOf = oncePerBody((body: Body) => {
  const samples = samplesOf(body);
  const lightOn = (...regions: number[]) =>
    lightAt(
      samples.filter(({ region }) => regions.includes(region)),
      OPEN,
    );
  const open =
    lightOn(Region.Face, Region.TorsoSkin, Region.LeftArm, Region.RightArm) ??
    lightOf(body.skinTone);
  return {
    /** The light that the upper body gives back where nothing shades it. */
    open,
    /** The most that any broad stretch of skin gives back. */
    lit: lightAt(samples, LIT) ?? open,
    /** The same for as much of each arm and hand as shows. */
    arm: forBothSides((side) => lightOn(side === 'left' ? Region.LeftArm : Region.RightArm)),
    /** Legs get less light than the hands, and no more than the face. */
    leg: Math.min(open, lightOn(Region.Face) ?? open),
    table: tableOf(samples, body.skinTone),
  };
});

export type Complexion = ReturnType<typeof complexionOf>;

/** The skin's colour where it gives back this much light; redder by `flush`. */
export function colourIn({ table }: Complexion, light: number, flush = 0): Rgb {
  const index = indexOf(light);
  return flushed(
    [valueAt(table[0], index), valueAt(table[1], index), valueAt(table[2], index)],
    flush,
  );
}
