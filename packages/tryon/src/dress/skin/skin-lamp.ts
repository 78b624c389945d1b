import type { Body } from '../../body/types.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { interpolate } from '../../geometry/series.ts';
import type { Rgb } from '../../raster/colour.ts';
import type { Ambience } from '../light/ambience.ts';
import { colourIn, type Complexion, complexionOf } from './complexion.ts';

/** A patch of skin before it is lit. */
export interface Form {
  /** How far it faces to the picture's right and downwards, as sines. */
  x: number;
  y: number;
  /** The light that it would give back if it were lit as the middle of a limb is. */
  light: number;
  flush: number;
}

/** The key light comes this far from the side at most, and from above, for each unit from the front. */
const KEY = { side: 0.5, above: 0.45 };
/** At each `falloff` of the ambience, skin that faces away from the key has this share of a limb's usual light. */
const FILL = { falloff: [0, 1, 2], share: [0.6, 0.5, 0.4] };
/** The red of dark and of pale skin, as shares of that of white cloth in the same light. */
const TONES = { dark: 0.53, pale: 0.9 };
/** Skin that faces the key has a sheen, faint if it is pale and strong if dark. */
const SHEEN = { pale: 0.06, dark: 0.45 };
/**
 * What skin mirrors is grey, of this `level` to its green if it is pale and if it is dark. All skin
 * mirrors so much at its rim, and dark skin so much where it faces the key.
 */
const VEIL = { level: [1.1, 1.4], facing: 0.12, grazing: 0.14 };
/** How squarely the usual skin of a limb faces the key, as a cosine. */
const USUAL_FACING = 0.8;

export const mixForms = (a: Form, b: Form, t: number): Form => ({
  x: mix(a.x, b.x, t),
  y: mix(a.y, b.y, t),
  light: mix(a.light, b.light, t),
  flush: mix(a.flush, b.flush, t),
});

/** The ambience's light, as skin answers to it. */
export interface SkinLamp {
  /** A unit vector towards the key light. */
  key: { x: number; y: number; z: number };
  fill: number;
  /** From 0 for pale skin, on which a sheen hardly shows, to 1 for dark. */
  gloss: number;
  sheen: number;
  complexion: Complexion;
}

export function skinLamp(body: Body, { sideLight, falloff, white }: Ambience): SkinLamp {
  const z = 1 / Math.hypot(KEY.side * sideLight, KEY.above, 1);
  const gloss = smoothstep(TONES.pale, TONES.dark, body.skinTone[0] / white[0]);
  return {
    key: { x: KEY.side * sideLight * z, y: -KEY.above * z, z },
    fill: interpolate(FILL.falloff, FILL.share, falloff),
    gloss,
    sheen: mix(SHEEN.pale, SHEEN.dark, gloss),
    complexion: complexionOf(body),
  };
}

const facingOf = ({ key }: SkinLamp, { x, y }: Form) =>
  Math.max(0, x * key.x + y * key.y + key.z * Math.sqrt(Math.max(0, 1 - x * x - y * y)));

/** How much light a patch of skin gives back. */
export function lightOn(lamp: SkinLamp, form: Form): number {
  const facing = facingOf(lamp, form);
  const squared = facing * facing;
  return form.light * (mix(lamp.fill, 1, squared / USUAL_FACING ** 2) + lamp.sheen * squared ** 10);
}

export function colourOn(lamp: SkinLamp, form: Form): Rgb {
  const colour = colourIn(lamp.complexion, lightOn(lamp, form), form.flush);
  const grazing = Math.min(1, form.x * form.x + form.y * form.y);
  const veil =
    lamp.gloss * VEIL.facing * facingOf(lamp, form) ** 14 + VEIL.grazing * grazing * grazing;
  const grey = mix(VEIL.level[0], VEIL.level[1], lamp.gloss) * colour[1];
  for (let k = 0; k < 3; k++) colour[k] = mix(colour[k], grey, veil);
  return colour;
}
