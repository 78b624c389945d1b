import type { Garment } from '../../garment/types.ts';
import {
  blendColour,
  colourOf,
  hueGap,
  medianRgb,
  type Rgb,
  scaleRgb,
} from '../../raster/colour.ts';
import { CROTCH } from '../figure/anatomy.ts';
import { trunkShape } from '../figure/shapes.ts';
import { depthOfLevel } from '../figure/trunk.ts';
import type { Groundwork } from '../skin/painter.ts';
import type { Fitting, UpperFit } from '../types.ts';

/** The lining is the new cloth's own colour in this much light. */
const LINING_LIGHT = 0.8;
/** Cloth could pass for skin within this share of the way from its `hue` to grey, and of its `red`. */
const SKIN_LIKE = { hue: 0.6, red: 0.3 };
/** Then the nearer of two neutrals is used. */
const NEUTRAL: Record<'pale' | 'dark', Rgb> = { pale: [232, 228, 223], dark: [34, 33, 36] };
const PALE_FROM = 165;
/** Every this-many-th pixel of the flat-lay is looked at. */
const STRIDE = 401;
/** In spans: the trunk is lined from this depth down, and this far inside its outline. */
const LINED = { from: 0.1, inset: 0.04 };

/** The plain cloth that shows wherever skin may not be painted, in the photo's light. */
export function liningOf({ body: { skinTone }, ambience }: Fitting, { texture }: Garment): Rgb {
  const colours: Rgb[] = [];
  for (let i = 0; 4 * i < texture.data.length; i += STRIDE)
    if (texture.data[4 * i + 3] > 127) colours.push(colourOf(texture, i));
  const inLight = (colour: Rgb) =>
    colour.map((level, k) => (level * ambience.white[k]) / 255) as Rgb;
  const cloth = inLight(medianRgb(colours));
  const couldBeSkin =
    hueGap(cloth, skinTone) < SKIN_LIKE.hue * hueGap([128, 128, 128], skinTone) &&
    Math.abs(cloth[0] / skinTone[0] - 1) < SKIN_LIKE.red;
  return couldBeSkin
    ? inLight(NEUTRAL[cloth[1] > PALE_FROM ? 'pale' : 'dark'])
    : scaleRgb(cloth, LINING_LIGHT);
}

/** Lines whatever was erased inside the trunk, so that no backdrop shows through the body. */
export function lineTrunk(work: Groundwork, fitting: Fitting, { garment, hem }: UpperFit): void {
  const {
    body: { span },
    figure,
  } = fitting;
  const lining = liningOf(fitting, garment);
  const end = depthOfLevel(figure.trunk, Math.min(hem, CROTCH));
  const inside = trunkShape(work.picture, figure, LINED.from * span, end, -LINED.inset * span);
  const lined = inside.and(work.backdrop).and(work.gone);
  lined.each((i) => blendColour(work.picture, i, lining, 1));
  work.backdrop = work.backdrop.minus(lined);
}
