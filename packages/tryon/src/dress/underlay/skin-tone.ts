import { type Body, Region } from '../../body/types.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import type { Rgb } from '../../raster/lab.ts';
import { oncePerBody } from '../once-per-body.ts';
import { colourOf, medianRgb, mixRgb } from './pixels.ts';

/** Light bounces inside skin, so that its shade is redder: green and blue fall faster. */
const FALL_OFF = [0.8, 1.05, 1.2];
const HIGHLIGHT: Rgb = [255, 245, 238];

/** The skin's colour in more or less light, 1 being that of `tone`. */
export function shadeSkin(tone: Rgb, light: number): Rgb {
  if (light > 1) return mixRgb(tone, HIGHLIGHT, (light - 1) * (0.35 + tone[1] / 255));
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

/** The tone of the neck where the light reaches it. Little of it may show, so the face has a say. */
export const neckToneOf = oncePerBody(({ photo, regions, skinTone, span }: Body): Rgb => {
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
  return mixRgb(
    mixRgb(face.tone, skinTone, 0.4),
    neck.tone,
    0.7 * smoothstep(0.02, 0.12, neck.area),
  );
});
