import type { Garment } from '../../garment/types.ts';
import type { Rgb } from '../../raster/lab.ts';
import type { UnderlayRequest } from '../types.ts';
import { colourOf, medianRgb, mixRgb } from './pixels.ts';
import { couldBeSkin } from './skin/skin-tone.ts';

/** The under-layer is the new cloth's own colour in this much light, so that it reads as its lining. */
const LINING_LIGHT = 0.85;
/** Where that could pass for skin, the nearer of two neutrals is used. */
const NEUTRAL: Record<'pale' | 'dark', Rgb> = { pale: [232, 228, 223], dark: [34, 33, 36] };
const PALE_FROM = 165;
/** Every this-many-th pixel of the flat-lay is looked at. */
const STRIDE = 401;

function usualColourOf({ texture }: Garment): Rgb {
  const colours: Rgb[] = [];
  for (let i = 0; 4 * i < texture.data.length; i += STRIDE) {
    if (texture.data[4 * i + 3] > 127) colours.push(colourOf(texture, i));
  }
  return medianRgb(colours);
}

/** The new cloth's usual colour and that of the plain under-layer, both in the photo's light. */
export function plainColoursOf({ body, garment, scene }: UnderlayRequest) {
  const inLight = (colour: Rgb) => colour.map((value, k) => (value * scene.white[k]) / 255) as Rgb;
  const cloth = inLight(usualColourOf(garment));
  const underLayer = !couldBeSkin(cloth, body)
    ? mixRgb([0, 0, 0], cloth, LINING_LIGHT)
    : inLight(NEUTRAL[cloth[1] > PALE_FROM ? 'pale' : 'dark']);
  return { cloth, underLayer };
}
