import type { GarmentCut } from '@ar-clothing/contract';
import { clamp, smoothstep } from '../geometry/scalar.ts';
import type { Sam } from '../models/sam.ts';
import { blur } from '../raster/blur.ts';
import { boundsOf } from '../raster/box.ts';
import { fillHoles, findComponents, keepComponents } from '../raster/components.ts';
import { area, fieldOf, invert, maskWhere } from '../raster/create.ts';
import { distanceTo } from '../raster/distance.ts';
import { fillUnknown } from '../raster/fill.ts';
import { toLab } from '../raster/lab.ts';
import type { Field, Mask, Picture } from '../raster/types.ts';
import type { Canvas } from './canvas.ts';
import { mainShape, segmentGarment } from './segment.ts';

/** The segmenter's outline is good to about this many pixels. */
const RIM = 7;
/** Pixels within this colour distance of the ground, grain aside, may be ground. */
const SAME_COLOUR = 2.5;
/** Pixels this far from the ground are neither ground nor a shadow on it. */
const OTHER_COLOUR = 30;
/** Shadows change lightness and keep hue, so lightness counts for less. */
const LIGHTNESS_WEIGHT = 0.7;

/** The pixels of the canvas that are cloth. */
export async function cutOut(sam: Sam, canvas: Canvas, cut: GarmentCut): Promise<Mask> {
  const { picture, photo } = canvas;
  if (canvas.precut) return tidy(maskWhere(picture, (i) => picture.data[4 * i + 3] > 127));
  const rough = mainShape(await segmentGarment(sam, canvas, cut));
  const refined = refineByColour(picture, rough, cut);
  return tidy(maskWhere(picture, (i) => refined.data[i] > 0 && photo.data[i] > 0));
}

const tidy = (mask: Mask): Mask =>
  fillHoles(keepComponents(mask, (part, largest) => part.area > 0.03 * largest), 40);

/**
 * The segmenter knows what is garment, but only coarsely. Where cloth and ground differ, colour
 * settles the rim, opens the slits beside sleeves and between legs, and brings back thin straps.
 */
export function refineByColour(picture: Picture, rough: Mask, cut: GarmentCut): Mask {
  const solid = fillHoles(rough);
  const outside = distanceTo(solid).data;
  const inside = distanceTo(invert(solid)).data;
  const nearGround = maskWhere(picture, (i) => outside[i] > RIM);
  const apart = distanceFromGround(picture, nearGround);
  const grain = meanNear(apart, nearGround, 30, OTHER_COLOUR).data;
  const core = maskWhere(picture, (i) => inside[i] > 3);
  const contrast = meanNear(apart, core, 6, Infinity).data;
  const isGround = (i: number) => apart.data[i] < SAME_COLOUR + 2 * grain[i];
  const likeGround = meanNear(fieldOf(picture, (i) => Number(isGround(i))), core, 45, Infinity).data;
  const strapsEnd = cut.sleeve === 'none' && cut.kind !== 'trousers' ? strapZoneEnd(solid) : 0;

  const vote = fieldOf(picture, (i) => {
    const shape = clamp((inside[i] - outside[i]) / RIM, -1, 1);
    const noise = SAME_COLOUR + 3 * grain[i];
    if (outside[i] > RIM) return i < strapsEnd && apart.data[i] > OTHER_COLOUR / 2 + 2 * noise ? 1 : -1;
    if (inside[i] > RIM) return 1;
    const trust = smoothstep(noise, 3 * noise, contrast[i]) * smoothstep(0.3, 0.15, likeGround[i]);
    const halfway = Math.min(contrast[i] / 2, OTHER_COLOUR + noise);
    // Pale parts of a print are cloth as long as the segmenter agrees.
    const threshold = inside[i] > 2.5 ? Math.min(halfway, 2 * noise) : halfway;
    return shape + 2 * trust * clamp(apart.data[i] / (threshold + 0.01) - 1, -1, 1);
  });
  const smooth = blur(vote, 0.9).data;
  const outline = fillHoles(maskWhere(picture, (i) => smooth[i] > 0));
  const slits = findSlits(outline, (i) => isGround(i) && (likeGround[i] < 0.25 || !rough.data[i]), rough);
  return maskWhere(picture, (i) => outline.data[i] > 0 && !slits.data[i]);
}

function distanceFromGround(picture: Picture, known: Mask): Field {
  const seen = toLab(picture);
  const guess = (ground: Mask) => {
    const { l, a, b } = toLab(fillUnknown(picture, ground));
    const [gl, ga, gb] = [l, a, b].map((plane) => blur(plane, 6).data);
    return fieldOf(picture, (i) => {
      const dl = LIGHTNESS_WEIGHT * (seen.l.data[i] - gl[i]);
      return Math.sqrt(dl * dl + (seen.a.data[i] - ga[i]) ** 2 + (seen.b.data[i] - gb[i]) ** 2);
    });
  };
  // A strap or a hanger that the segmenter left out must not tint the ground.
  const strays = blur(guess(known), 2).data;
  return guess(maskWhere(picture, (i) => known.data[i] > 0 && strays[i] < 6));
}

/** The local mean of a field over the given pixels, with each value capped. */
function meanNear(values: Field, among: Mask, sigma: number, cap: number): Field {
  const sum = blur(fieldOf(values, (i) => (among.data[i] ? Math.min(values.data[i], cap) : 0)), sigma).data;
  const weight = blur(among, sigma).data;
  return fieldOf(values, (i) => (255 * sum[i]) / (weight[i] + 0.01));
}

/** The index of the first pixel below where straps can be. */
function strapZoneEnd(mask: Mask): number {
  const box = boundsOf(mask);
  return box ? Math.round(box.top + 0.3 * box.height) * mask.width : 0;
}

/** Ground seen through the garment: patches that the segmenter doubts, or that are tall and thin. */
function findSlits(outline: Mask, isGround: (index: number) => boolean, rough: Mask): Mask {
  const { width } = outline;
  const { ids, parts } = findComponents(maskWhere(outline, (i) => outline.data[i] > 0 && isGround(i)));
  const patches = parts.map(() => ({ top: Infinity, bottom: 0, left: width, right: 0, doubted: 0 }));
  ids.forEach((id, i) => {
    if (!id) return;
    const patch = patches[id - 1];
    patch.top = Math.min(patch.top, Math.floor(i / width));
    patch.bottom = Math.floor(i / width);
    patch.left = Math.min(patch.left, i % width);
    patch.right = Math.max(patch.right, i % width);
    if (!rough.data[i]) patch.doubted++;
  });
  const smallest = area(outline) / 8000;
  const isSlit = patches.map(({ top, bottom, left, right, doubted }, k) => {
    const size = parts[k].area;
    const tall = bottom - top;
    const thin = tall > 40 && tall > 2.5 * (right - left) && tall * tall > 8 * size;
    return size > smallest && (doubted > 0.3 * size || thin);
  });
  return maskWhere(outline, (i) => ids[i] > 0 && isSlit[ids[i] - 1]);
}
