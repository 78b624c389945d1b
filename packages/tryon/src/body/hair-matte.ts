import { mix, smoothstep } from '../geometry/scalar.ts';
import { quantile } from '../geometry/series.ts';
import { blurPicture, feather } from '../raster/blur.ts';
import { boundsOf, crop, paste } from '../raster/box.ts';
import { keepComponents } from '../raster/components.ts';
import { maskOfLabels, maskWhere, newMask } from '../raster/create.ts';
import { distanceTo } from '../raster/distance.ts';
import { fillUnknown } from '../raster/fill.ts';
import { dilate } from '../raster/morphology.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { Region } from './types.ts';

/** In spans: how far strands stray over the top, and how deep the top shows between locks. */
const STRAY = 0.12;
const SEE_THROUGH = 0.16;
/** In square spans: the smallest lock that stands alone. */
const LEAST_LOCK = 0.002;
/** In sRGB steps: hair is matted by colour only where it differs this much from the cloth. */
const CONTRAST = { from: 35, to: 70 };

/** How much of each pixel is hair, judged between the colours of the hair and the cloth near it. */
function matteOverCloth(photo: Picture, regions: Mask, span: number): Mask {
  const [hair, cloth] = [Region.Hair, Region.UpperCloth].map((region) =>
    maskOfLabels(regions, region),
  );
  const matte = feather(hair, 1);
  const [toHair, toCloth] = [hair, cloth].map((mask) => distanceTo(mask).data);
  const clear = maskWhere(photo, (i) => cloth.data[i] > 0 && toHair[i] > 0.03 * span);
  const dense = maskWhere(photo, (i) => hair.data[i] > 0 && toCloth[i] > 0.03 * span);
  const [evenFront, evenBack] = [dense, clear].map(
    (known) => blurPicture(fillUnknown(photo, known), 0.03 * span).data,
  );

  // A print has colours of its own, which must not pass for strands.
  const strays: number[] = [];
  for (let i = 0; i < clear.data.length; i += 7) {
    if (clear.data[i]) strays.push(Math.abs(photo.data[4 * i + 1] - evenBack[4 * i + 1]));
  }
  const unevenness = quantile(strays, 0.85) || 0;

  for (let i = 0; i < matte.data.length; i++) {
    const depth = hair.data[i]
      ? toCloth[i] / SEE_THROUGH
      : cloth.data[i]
        ? toHair[i] / STRAY
        : span;
    if (depth >= span) continue;
    let [along, gap, offset] = [0, 0, 0];
    for (let k = 4 * i; k < 4 * i + 3; k++) {
      along += (photo.data[k] - evenBack[k]) * (evenFront[k] - evenBack[k]);
      gap += (evenFront[k] - evenBack[k]) ** 2;
      offset += (photo.data[k] - evenBack[k]) ** 2;
    }
    const share = along / (gap || 1);
    const isHairHue = smoothstep(0.75, 0.92, along / Math.sqrt(gap * offset + 1));
    // Away from dark hair, a dark line is more often a crease or a seam than a strand.
    const mayBeShadow = evenFront[4 * i + 1] < evenBack[4 * i + 1] && depth > 0.25 * span;
    const byColour = hair.data[i]
      ? smoothstep(mix(0.12, 0, depth / span), mix(0.8, 0.3, depth / span), share)
      : smoothstep(0.22, 0.95, share) * isHairHue * (mayBeShadow ? 0 : 1);
    const trust =
      smoothstep(CONTRAST.from, CONTRAST.to, Math.sqrt(gap) - 4 * unevenness) *
      smoothstep(1, 0.65, depth / span);
    matte.data[i] = mix(matte.data[i], 255 * byColour, trust);
  }
  // Strands hang from the hair. What does not is a glint or a gap in the cloth.
  const joined = keepComponents(
    maskWhere(matte, (i) => matte.data[i] > 25 || hair.data[i] > 0),
    (part) => part.area > LEAST_LOCK * span * span,
  ).data;
  for (let i = 0; i < joined.length; i++) if (!joined[i] && toHair[i] > 2) matte.data[i] = 0;
  return matte;
}

/** Soft coverage of hair, with the loose strands that lie on the worn top. */
export function matteHair(photo: Picture, regions: Mask, span: number): Mask {
  const hair = maskOfLabels(regions, Region.Hair);
  const matte = newMask(photo);
  const box = boundsOf(hair, 4);
  if (!box) return matte;
  paste(matte, feather(crop(hair, box), 1), box);

  const cloth = crop(maskOfLabels(regions, Region.UpperCloth), box);
  const nearHair = dilate(crop(hair, box), 3);
  const contact = maskWhere(box, (i) => cloth.data[i] > 0 && nearHair.data[i] > 0);
  const area = boundsOf(paste(newMask(photo), contact, box), 1.3 * STRAY * span);
  return area
    ? paste(matte, matteOverCloth(crop(photo, area), crop(regions, area), span), area)
    : matte;
}

/** Out of 255: hair thinner than this is the top, showing between locks. */
const THIN = 90;

/** Gives those pixels back to the top, from the row `from` down. In place. */
export function openGapsInHair(regions: Mask, matte: Mask, from: number): void {
  for (let i = Math.max(0, Math.ceil(from)) * regions.width; i < regions.data.length; i++) {
    if (regions.data[i] === Region.Hair && matte.data[i] < THIN)
      regions.data[i] = Region.UpperCloth;
  }
}
