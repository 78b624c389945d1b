import { mix, smoothstep } from '../../geometry/scalar.ts';
import { median, steps } from '../../geometry/series.ts';
import { area, newField } from '../../raster/create.ts';
import type { Lab, LabPlanes } from '../../raster/lab.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { runsOf } from '../../raster/runs.ts';
import { above, intersection } from '../../raster/sets.ts';
import type { Field } from '../../raster/types.ts';
import { headAxes } from '../skeleton.ts';
import { overlap, paletteOf } from './palette.ts';
import { resemblance } from './resemblance.ts';
import type { Scene } from './scene.ts';

/** Shade scales L* + 16, a* and b* alike, so their ratios stay the same all over one skin. */
const LIGHTNESS_OFFSET = 16;
/** How far skin strays from the face, in the log of saturation and in radians of hue. */
const SPREAD = { paler: 0.55, richer: 0.5, hue: 0.3 };

/** A colour with less than this share of the skin's saturation is nothing like it. */
const FAINTEST = 0.14;

/** Under a cool light pale skin is almost grey, and its hue is unsure by this much in a* and b*. */
const GREY_SKIN = { slack: 4, chroma: [14, 5] } as const;

const medianColour = ({ l, a, b }: LabPlanes, pixels: number[]): Lab =>
  [l, a, b].map(({ data }) => median(pixels.map((i) => data[i]))) as Lab;

/** The colour of the cheeks and nose; of the chin and neck where the frame cuts those off. */
export function faceColour(scene: Scene): Lab {
  const head = headAxes(scene.pose);
  const patch = (from: number, to: number) =>
    steps(from, to, 7)
      .flatMap((down) => steps(-0.5, 0.5, 11).map((across) => head.at(across, down)))
      .filter((at) => inFrame(scene, at));
  const cheeks = patch(0.25, 0.7);
  const points = cheeks.length > 20 ? cheeks : [scene.pose.nose, ...patch(1.2, 1.9)];
  return medianColour(
    scene.colours,
    points.map((at) => indexAt(scene, at)),
  );
}

/** From 0 to 1: how well each pixel's colour fits this skin, in light or in shade. */
export function skinLikeness({ l, a, b }: LabPlanes, [skinL, skinA, skinB]: Lab): Field {
  const skinChroma = Math.hypot(skinA, skinB) + 1;
  const skinLight = skinL + LIGHTNESS_OFFSET;
  const slack = GREY_SKIN.slack * smoothstep(...GREY_SKIN.chroma, skinChroma);
  const likeness = newField(l);
  for (let i = 0; i < likeness.data.length; i++) {
    const light = (l.data[i] + LIGHTNESS_OFFSET) / skinLight;
    const along = (a.data[i] * skinA + b.data[i] * skinB) / skinChroma + 1 + 2 * slack;
    const saturation = along / (skinChroma + 2 * slack) / Math.sqrt(light);
    if (saturation < FAINTEST) continue;
    const hue = (b.data[i] * skinA - a.data[i] * skinB) / skinChroma / along / SPREAD.hue;
    const stray = Math.log(saturation) / (saturation < 1 ? SPREAD.paler : SPREAD.richer);
    const lit = smoothstep(0.3, 0.55, light) * smoothstep(2.1, 1.5, light);
    likeness.data[i] = lit * Math.exp(-(hue * hue + stray * stray) / 2);
  }
  return likeness;
}

/** A colour that makes up this share of a garment is as likely to be that garment as skin. */
const EVEN_SHARE = 0.06;

/** Skin likeness, lowered for what has the colour or the look of a garment, which may be tan. */
export function unlikeCloth(
  scene: Scene,
  likeness: Field,
  face: Field,
  isCloth: (index: number) => boolean,
): Field {
  const cloth = paletteOf(scene.bins, isCloth);
  if (overlap(cloth, cloth) === 0) return likeness;
  const alike = above(likeness, 0.02);
  const look = resemblance(scene, alike, (i) => face.data[i] > 1, isCloth);
  const skin = newField(scene);
  // The look is coarse, so it only has a say on colours that the garment has too.
  for (const { y, from, to } of runsOf(alike)) {
    for (let x = from, i = y * scene.width + from; x < to; x++, i++) {
      const shared = cloth[scene.bins[i]] / EVEN_SHARE;
      const byLook = mix(1, smoothstep(0.25, 0.6, look.data[i]), Math.min(1, 0.3 + 10 * shared));
      skin.data[i] = (likeness.data[i] * byLook) / (1 + shared * shared);
    }
  }
  return skin;
}

/** Half of a tan garment has a skin likeness above this. */
const TAN = 0.3;

/** Whether a garment has, on the whole, the colour of its wearer's skin. */
export function isTan(cloth: Field, likeness: Field): boolean {
  const pixels = above(cloth, 1);
  return 2 * area(intersection(pixels, above(likeness, TAN))) > area(pixels);
}
