import { type Body, Region } from '../../body/types.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import type { Rgb } from '../../raster/lab.ts';
import { oncePerBody } from '../once-per-body.ts';
import { colourOf, medianRgb, mixRgb } from './pixels.ts';

/** Light bounces inside skin, so that its shade is redder: green and blue fall faster. */
const FALL_OFF = [0.8, 1.05, 1.2];
/** How strongly skin brightens in its own hue. */
const GLOW = 2;
const HIGHLIGHT: Rgb = [255, 245, 238];

/** The skin's colour in more or less light, 1 being that of `tone`. */
export function shadeSkin(tone: Rgb, light: number): Rgb {
  if (light > 1) {
    // Dark skin has room to brighten in its own hue; white alone would turn it grey.
    const gain = 1 + (light - 1) * GLOW * (1 - tone[0] / 255);
    const lit: Rgb = [tone[0] * gain, tone[1] * gain, tone[2] * gain];
    return mixRgb(lit, HIGHLIGHT, (light - 1) * (0.25 + tone[1] / 255));
  }
  const shade = 1 - light;
  return [
    tone[0] * (1 - shade * FALL_OFF[0]),
    tone[1] * (1 - shade * FALL_OFF[1]),
    tone[2] * (1 - shade * FALL_OFF[2]),
  ];
}

/** A smooth hump, 1 high, that is about a third as high at `width` from its middle. */
export function bump(offset: number, width: number): number {
  const inside = 1 - (offset * offset) / (4 * width * width);
  return inside > 0 ? inside * inside * inside * inside : 0;
}

/** The skin's tone in the `open` light, and on the `neck`, of which little may show. */
export const tonesOf = oncePerBody(({ photo, regions, skinTone, span }: Body) => {
  const stride = 23;
  const [neck, face] = [Region.TorsoSkin, Region.Face].map((region) => {
    const colours: Rgb[] = [];
    for (let i = 0; i < regions.data.length; i += stride) {
      if (regions.data[i] === region) colours.push(colourOf(photo, i));
    }
    const lit = colours.sort((a, b) => b[1] - a[1]).slice(0, Math.ceil(0.7 * colours.length));
    return {
      tone: lit.length > 5 ? medianRgb(lit) : skinTone,
      area: (stride * colours.length) / span ** 2,
    };
  });
  const open = mixRgb(face.tone, skinTone, 0.4);
  return { open, neck: mixRgb(open, neck.tone, 0.7 * smoothstep(0.02, 0.12, neck.area)) };
});
