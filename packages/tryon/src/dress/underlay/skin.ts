import { type Body, Region } from '../../body/types.ts';
import { clamp, smoothstep } from '../../geometry/scalar.ts';
import { blurPicture } from '../../raster/blur.ts';
import { crop } from '../../raster/box.ts';
import { fieldOf, maskOfLabels, maskWhere, newMask, newPicture } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { fillUnknown } from '../../raster/fill.ts';
import type { Rgb } from '../../raster/lab.ts';
import { erode } from '../../raster/morphology.ts';
import { resize } from '../../raster/resample.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import type { UnderlayRequest } from '../types.ts';
import { blendPixel, eachInBox, mixRgb, type Patch, type SkinPatch } from './patch.ts';

/** Light bounces inside skin, so that its shade is redder: green and blue fall faster. */
const FALL_OFF = [0.8, 1.05, 1.2];
/** In spans: real skin this near old cloth lies in its shadow, and is painted over. */
export const SEAM = 0.06;
/** In spans: how far into painted skin the real skin's own colour carries. */
const CARRY = 0.3;
/** Unevenness of lightness, as a share: fine grain, and blotches of `size` spans. */
const TEXTURE = { grain: 0.02, blotch: 0.016, size: 0.035 };

const isSkinRegion = (region: number) =>
  region === Region.TorsoSkin ||
  region === Region.LeftArm ||
  region === Region.RightArm ||
  region === Region.LegSkin;

/** The skin's colour in more or less light, 1 being that of `tone`. */
export function shadeSkin(tone: Rgb, light: number): Rgb {
  if (light > 1) return mixRgb(tone, [255, 245, 238], (light - 1) * (0.35 + tone[1] / 255));
  return [0, 1, 2].map((k) => tone[k] * (1 - (1 - light) * FALL_OFF[k])) as Rgb;
}

export const bump = (offset: number, width: number): number => Math.exp(-((offset / width) ** 2));

/** Repeatable noise from -1 to 1. */
function noise(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  return (Math.imul(mixed ^ (mixed >>> 13), 0x297a2d39) | 0) / 2 ** 31;
}

/** Shifts painted skin to meet the real skin beside it without a seam, and roughens it. In place. */
export function matchRealSkin(
  body: Body,
  { box, picture }: Patch,
  isSkin: Mask,
  cloth: number,
): void {
  const { span } = body;
  const [photo, regions] = [crop(body.photo, box), crop(body.regions, box)];
  const real = maskWhere(box, (i) => isSkinRegion(regions.data[i]));
  const toCloth = distanceTo(maskOfLabels(regions, cloth)).data;
  const inner = erode(real, 2).data;
  const trusted = maskWhere(
    box,
    (i) => inner[i] > 0 && isSkin.data[i] > 0 && toCloth[i] > 0.6 * SEAM * span,
  );

  const errors = newPicture(box);
  for (let k = 0; k < errors.data.length; k++) {
    if (trusted.data[k >> 2]) errors.data[k] = clamp(128 + photo.data[k] - picture.data[k], 0, 255);
  }
  const spread = blurPicture(fillUnknown(errors, trusted), 0.012 * span).data;
  const toReal = distanceTo(trusted).data;
  const cells = {
    width: Math.ceil(box.width / (TEXTURE.size * span)),
    height: Math.ceil(box.height / (TEXTURE.size * span)),
  };
  const blotches = resize(
    fieldOf(cells, (i) => noise(i + 1)),
    box,
  ).data;

  const pixels = new Uint8ClampedArray(picture.data.buffer);
  for (let i = 0; i < toReal.length; i++) {
    if (!isSkin.data[i]) continue;
    const carried = smoothstep(CARRY * span, 0, toReal[i]) ** 1.5;
    const texture = 1 + TEXTURE.grain * noise(i) + TEXTURE.blotch * blotches[i];
    for (let k = 4 * i; k < 4 * i + 3; k++)
      pixels[k] = (pixels[k] + carried * (spread[k] - 128)) * texture;
  }
}

/** Lays painted skin where old cloth is gone, and fades it into the real skin beside. In place. */
export function laySkin(
  picture: Picture,
  { body, cover }: UnderlayRequest,
  patch: SkinPatch,
  gone: Mask,
  backdrop: Picture,
): void {
  const { regions, span } = body;
  const bared = newMask(patch.box);
  eachInBox(patch.box, picture, (i, inPhoto) => {
    if (gone.data[inPhoto] && cover.data[inPhoto] < 200 && !isSkinRegion(regions.data[inPhoto]))
      bared.data[i] = 255;
  });
  const away = distanceTo(bared).data;
  eachInBox(patch.box, picture, (i, inPhoto) => {
    const region = regions.data[inPhoto];
    const alpha = patch.picture.data[4 * i + 3] / 255;
    if (gone.data[inPhoto]) {
      if (!isSkinRegion(region)) blendPixel(picture, inPhoto, patch.picture, i, alpha);
    } else if (region === Region.Background) {
      blendPixel(picture, inPhoto, patch.picture, i, alpha * smoothstep(1.3 * SEAM * span, SEAM * span, away[i]));
    } else if (isSkinRegion(region)) {
      const share = smoothstep(1.3 * SEAM * span, 0.3 * SEAM * span, away[i]);
      if (share === 0) return;
      // A cuff's dark inside often passes for skin, and sticks out beside the painted limb.
      if (alpha < 1 && patch.limbs.data[i])
        blendPixel(picture, inPhoto, backdrop, inPhoto, share * (1 - alpha));
      blendPixel(picture, inPhoto, patch.picture, i, share * alpha);
    }
  });
}
