import { type Body, Region } from '../../body/types.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, crop, paste } from '../../raster/box.ts';
import { invert, maskOfLabels } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { dilate } from '../../raster/morphology.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { blendPixel, eachInBox } from './patch.ts';

/** In pixels: the blurred rim round a person, which still has their colour. */
export const RIM = 3;
/** In spans: how far the backdrop is renewed round erased cloth, whose pale edges may have been missed. */
const HALO = 0.028;
/** In spans: hair that falls behind a shoulder carries on this far down. */
const HAIR_BEHIND = 0.1;
/** In spans: how much backdrop is mirrored before the mirror turns back. */
const MIRRORED = 0.22;
/** Backdrops are mostly level (horizons, floors, benches), so looking up or down costs this much more. */
const UPRIGHT_COST = 2.5;

/** For each pixel, how many steps of `stride` lead to clear backdrop; 0 where none do. */
function stepsToClear({ width, data }: Mask, stride: number): Uint16Array {
  const counts = new Uint16Array(data.length);
  const isLevel = Math.abs(stride) === 1;
  for (let n = 0; n < data.length; n++) {
    const i = stride < 0 ? n : data.length - 1 - n;
    const next = i + stride;
    if (data[i] || next < 0 || next >= data.length || (isLevel && n % width === 0)) continue;
    counts[i] = data[next] ? 1 : counts[next] && counts[next] + 1;
  }
  return counts;
}

/**
 * What is likely behind the person: the backdrop beside them, mirrored inwards so that its grain
 * and its level lines carry on. Far from any backdrop it fades to a smooth blend.
 */
export function guessBackdrop({ photo, regions, span }: Body): Picture {
  const person = invert(maskOfLabels(regions, Region.Background));
  const box = boundsOf(person, MIRRORED * span + RIM);
  if (!box) return photo;
  const source = crop(photo, box);
  const clear = invert(dilate(crop(person, box), RIM + 0.6 * HALO * span));
  const filled = fillUnknown(source, clear);
  const ways = [-1, 1, -box.width, box.width].map((stride, k) => ({
    stride,
    cost: k < 2 ? 1 : UPRIGHT_COST,
    counts: stepsToClear(clear, stride),
  }));
  const turn = Math.ceil(MIRRORED * span);

  for (let i = 0; i < clear.data.length; i++) {
    if (clear.data[i]) continue;
    let total = 1 / (0.6 * span) ** 4;
    for (const { stride, cost, counts } of ways) {
      const gap = counts[i];
      if (gap === 0 || gap * cost > span) continue;
      const edge = i + gap * stride;
      const room =
        Math.abs(stride) > 1
          ? turn
          : stride > 0
            ? box.width - 1 - (edge % box.width)
            : edge % box.width;
      const mirrored = edge + Math.min(room, turn - Math.abs((gap % (2 * turn)) - turn)) * stride;
      const near = 1 / (gap * cost * gap * cost);
      const weight = near * near * (clear.data[mirrored] ? 1 : 0.3);
      total += weight;
      blendPixel(filled, i, source, clear.data[mirrored] ? mirrored : edge, weight / total);
    }
  }
const hair = maskOfLabels(crop(regions, box), Region.Hair);
const below = stepsToClear(hair, -box.width);
below.forEach((gap, i) => {
  const above = i - (gap + 4) * box.width;
  if (gap > 0 && gap < HAIR_BEHIND * span && hair.data[above] && regions.data[(box.top + Math.floor(i / box.width)) * photo.width + box.left + (i % box.width)] !== Region.Background) blendPixel(filled, i, source, above, 1);
});
  return paste({ ...photo, data: new Uint8Array(photo.data) }, filled, box);
}

/** Replaces what is gone, and the rim round it, with the backdrop. In place. */
export function eraseToBackdrop(
  picture: Picture,
  { regions, span }: Body, gone: Mask,
  backdrop: Picture,
): void {
  const box = boundsOf(gone, RIM + HALO * span);
  if (!box) return;
  const near = boxBlur(crop(gone, box), RIM + HALO * span).data;
  eachInBox(box, picture, (i, inPhoto) => {
    if (gone.data[inPhoto]) blendPixel(picture, inPhoto, backdrop, inPhoto, 1);
else if (near[i] > 1 && regions.data[inPhoto] === Region.Background) blendPixel(picture, inPhoto, backdrop, inPhoto, smoothstep(0, 25, near[i]));
  });
}
