import { ARM_REGION, type Body, Region } from '../../../body/types.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { interpolate } from '../../../geometry/series.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { colourOf, hueGap, medianRgb, mixRgb } from '../pixels.ts';

/**
 * Light bounces inside skin, so that its shade is redder: for each share of green that is lost, red
 * and blue lose these shares. `level` is the red of dark and of pale skin.
 */
const FALL_OFF = { level: [130, 225], red: [0.88, 0.58], blue: [1.06, 1.26] };
/** Dark skin has more room to brighten than pale: this many times its headroom, within limits. */
const GLOW = { perHeadroom: 1.8, least: 0.35, most: 1.5 };
/** For each level of green, a highlight adds this much blue, and on dark and on pale skin, this much red. */
const GLARE_BLUE = 0.88;
const GLARE_RED = [1.15, 0.7];
/** A flush of 1 changes red, green and blue by these shares. */
const FLUSH: Rgb = [0.005, -0.03, -0.022];
/** The share that the arms have in the body's tone, by how many square spans of them show. */
const BY_ARMS = { area: [0, 0.05, 0.3], share: [0.3, 0.6, 0.75] };
/** The throat may lie in the chin's shadow, and counts as having at least this share of the face's light. */
const DIMMEST_NECK = 0.85;

/** The skin's colour in more or less light, 1 being that of `tone`. */
export function shadeSkin(tone: Rgb, light: number): Rgb {
  const pale = 1 - glossOf(tone);
  const glow = clamp(GLOW.perHeadroom * (255 / tone[1] - 1), GLOW.least, GLOW.most);
  const change = (light - 1) * (light > 1 ? glow : 1);
  const glare = change * tone[1];
  if (light > 1)
    return [
      tone[0] + glare * mix(GLARE_RED[0], GLARE_RED[1], pale),
      tone[1] + glare,
      tone[2] + glare * GLARE_BLUE,
    ];
  return [
    tone[0] * (1 + change * mix(FALL_OFF.red[0], FALL_OFF.red[1], pale)),
    tone[1] * (1 + change),
    tone[2] * (1 + change * mix(FALL_OFF.blue[0], FALL_OFF.blue[1], pale)),
  ];
}

/** From 0 for pale skin, on which a sheen hardly shows, to 1 for dark. */
export const glossOf = (tone: Rgb): number =>
  smoothstep(FALL_OFF.level[1], FALL_OFF.level[0], tone[0]);

/** Redder skin, or for a negative `flush`, paler and yellower. */
export const flushed = (tone: Rgb, flush: number): Rgb => [
  tone[0] * (1 + flush * FLUSH[0]),
  tone[1] * (1 + flush * FLUSH[1]),
  tone[2] * (1 + flush * FLUSH[2]),
];

/** Cloth could pass for skin within this share of the way from its `hue` to grey, and of its `red`. */
const SKIN_LIKE = { hue: 0.6, red: 0.3 };

export const couldBeSkin = (colour: Rgb, { skinTone }: Body): boolean =>
  hueGap(colour, skinTone) < SKIN_LIKE.hue * hueGap([128, 128, 128], skinTone) &&
  Math.abs(colour[0] / skinTone[0] - 1) < SKIN_LIKE.red;

/** The skin's tone in the `open` light, on the `neck`, of which little may show, on a hidden `arm`, and on a hidden `leg`, which gets less light than the hands. */
export const tonesOf = oncePerBody(({ photo, regions, skinTone, span }: Body) => {
  const stride = 23;
  const [neck, face, arms] = [[Region.TorsoSkin], [Region.Face], Object.values(ARM_REGION)].map(
    (labels: number[]) => {
      const colours: Rgb[] = [];
      for (let i = 0; i < regions.data.length; i += stride) {
        if (labels.includes(regions.data[i])) colours.push(colourOf(photo, i));
      }
      const lit = colours.sort((a, b) => b[1] - a[1]).slice(0, Math.ceil(0.7 * colours.length));
      return {
        tone: lit.length > 5 ? medianRgb(lit) : skinTone,
        area: (stride * colours.length) / span ** 2,
      };
    },
  );
  // Arms, or at least hands, are nearer the body's tone than a face, which is made up and better lit.
  const open = mixRgb(face.tone, arms.tone, interpolate(BY_ARMS.area, BY_ARMS.share, arms.area));
  const lit = shadeSkin(neck.tone, Math.max(1, (DIMMEST_NECK * open[1]) / neck.tone[1]));
  const throat = mixRgb(open, lit, 0.7 * smoothstep(0.02, 0.12, neck.area));
  return {
    open,
    neck: throat,
    arm: mixRgb(open, throat, 0.2),
    leg: face.tone[1] < open[1] ? mixRgb(face.tone, open, 0.3) : open,
  };
});
