import type { Body } from '../../../body/types.ts';
import { mix } from '../../../geometry/scalar.ts';
import { interpolate } from '../../../geometry/series.ts';
import type { Scene } from '../../light/scene.ts';
import { complexionOf } from './complexion.ts';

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
/** At each `falloff` of the scene, skin that faces away from the key has this share of a limb's usual light. */
const FILL = { falloff: [0, 1, 2], share: [0.6, 0.5, 0.4] };
/** Skin that faces the key has a sheen, faint if it is pale and strong if dark. */
const SHEEN = { pale: 0.2, dark: 0.45 };
/** How squarely the usual skin of a limb faces the key, as a cosine. */
const USUAL_FACING = 0.8;

export const mixForms = (a: Form, b: Form, t: number): Form => ({
  x: mix(a.x, b.x, t),
  y: mix(a.y, b.y, t),
  light: mix(a.light, b.light, t),
  flush: mix(a.flush, b.flush, t),
});

/** Gives a function that tells how much light a patch of skin gives back in this scene. */
export function skinLamp(body: Body, { sideLight, falloff }: Scene): (form: Form) => number {
  const length = Math.hypot(KEY.side * sideLight, KEY.above, 1);
  const [keyX, keyY] = [(KEY.side * sideLight) / length, -KEY.above / length];
  const fill = interpolate(FILL.falloff, FILL.share, falloff);
  const sheen = mix(SHEEN.pale, SHEEN.dark, complexionOf(body).gloss);
  return ({ x, y, light }) => {
    const z = Math.sqrt(Math.max(0, 1 - x * x - y * y));
    const facing = Math.max(0, x * keyX + y * keyY + z / length);
    return light * (mix(fill, 1, (facing / USUAL_FACING) ** 2) + sheen * facing ** 20);
  };
}
