import { type Body, Region } from '../../body/types.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, crop, eachInBox } from '../../raster/box.ts';
import { coarsen } from '../../raster/coarse.ts';
import { invert, maskOfLabels, newMask, newPicture } from '../../raster/create.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { UnderlayRequest } from '../types.ts';
import { blendPixel, foldInto, isArm, setPixel } from './pixels.ts';

/** The rim round a person that is not trusted as backdrop, and is renewed beside erased cloth. */
const RIM = { spans: 0.035, leastPixels: 8 };
/** In spans: how much backdrop is mirrored before the mirror turns back. */
const MIRRORED = 0.22;
/** In spans: hair that falls behind a shoulder carries on this far down. */
const HAIR_BEHIND = { any: 0.1, alike: 0.3 };
/** Backdrops are mostly level (horizons, floors, benches), so looking up or down costs this much more. */
const UPRIGHT_COST = 2.5;
/** Backdrop that costs this many times as much as the nearest has no say. */
const OUTWEIGHED = 2.5;
/** In pixels: the rim is worked out on cells of this size. */
const CELL = 2;
/** How much of a renewed pixel is the renewed pixel above it. */
const ROW_BLEND = 0.6;
/** In pixels: the width of an arm's soft edge. */
const SOFT_EDGE = 2;
/** Out of 255: with this much erased round it, what lies beside an arm is its old cuff. */
const AT_CUFF = 50;

const rimOf = (span: number) => Math.max(RIM.leastPixels, RIM.spans * span);

/** Backdrop that is clear of the person's rim. */
const clearOf = oncePerBody(({ regions, span }: Body) => {
  const person = coarsen(invert(maskOfLabels(regions, Region.Background)), CELL);
  const near = boxBlur(person, (0.7 * rimOf(span)) / CELL);
  const clear = newMask(regions);
  for (let y = 0, i = 0; y < clear.height; y++) {
    const row = Math.floor(y / CELL) * near.width;
    for (let x = 0; x < clear.width; x++, i++)
      if (near.data[row + ((x / CELL) | 0)] < 4) clear.data[i] = 255;
  }
  return clear;
});

/**
 * Gives a function that moves a pixel towards what is likely behind the person: the backdrop
 * beside them, mirrored inwards so that its grain and its level lines carry on.
 */
export function backdropBrush(
  picture: Picture,
  body: Body,
): (index: number, share: number) => void {
  const { photo, regions, span } = body;
  const { width, height, data } = photo;
  const clear = clearOf(body);
  const turn = Math.ceil(MIRRORED * span);
  const behind = newPicture({ width: 1, height: 1 });

  /** The pixel of hair that belongs here, behind a shoulder, if any does. */
  const hairAbove = (index: number) => {
    let i = index;
    while (regions.data[i] === Region.UpperCloth && index - i < HAIR_BEHIND.alike * span * width)
      i -= width;
    const source = i - 4 * width;
    if (regions.data[i] !== Region.Hair || regions.data[source] !== Region.Hair) return -1;
    // Dark hair beside a dark top is easily taken for that top.
    const isAlike = [0, 1, 2].every(
      (k) => Math.abs(data[4 * index + k] - data[4 * source + k]) < 22,
    );
    if (isAlike) return index;
    const mirrored = source - (index - i);
    const lock = regions.data[mirrored] === Region.Hair ? mirrored : source;
    return index - i < HAIR_BEHIND.any * span * width ? lock : -1;
  };

  return (index, share) => {
    if (clear.data[index]) return;
    const hair = hairAbove(index);
    if (hair >= 0) return blendPixel(picture, index, photo, hair, share);
    let [total, red, green, blue] = [0, 0, 0, 0];
    const [x, y] = [index % width, Math.floor(index / width)];
    let furthest = Infinity;
    for (let way = 0; way < 4; way++) {
      const stride = (way & 1 ? 1 : -1) * (way < 2 ? 1 : width);
      const cost = way < 2 ? 1 : UPRIGHT_COST;
      const room = way === 0 ? x : way === 1 ? width - 1 - x : way === 2 ? y : height - 1 - y;
      const limit = Math.min(room, furthest / cost);
      let gap = 1;
      while (gap <= limit && !clear.data[index + gap * stride]) gap++;
      if (gap > limit) continue;
      furthest = Math.min(furthest, OUTWEIGHED * gap * cost);
      const edge = index + gap * stride;
      const mirrored = edge + Math.min(room - gap, foldInto(gap, turn)) * stride;
      const from = 4 * (clear.data[mirrored] ? mirrored : edge);
      const nearness = 1 / (gap * cost * gap * cost);
      const weight = nearness * nearness;
      total += weight;
      red += weight * data[from];
      green += weight * data[from + 1];
      blue += weight * data[from + 2];
    }
    if (total === 0) return;
    setPixel(behind, 0, [red / total + 0.5, green / total + 0.5, blue / total + 0.5], 1);
    blendPixel(picture, index, behind, 0, share);
  };
}

/** Replaces what is gone, and the rim round it, with the backdrop, wherever that can show. In place. */
export function eraseToBackdrop(
  picture: Picture,
  { body, cover }: UnderlayRequest,
  gone: Mask,
): void {
  const rim = rimOf(body.span);
  const box = boundsOf(gone, rim);
  if (!box) return;
  const brush = backdropBrush(picture, body);
  const near = boxBlur(crop(gone, box), rim).data;
  // An arm's soft edge lies outside its label.
  const around = [-1, 1, -picture.width, picture.width].map((step) => SOFT_EDGE * step);
  const isBesideArm = (index: number) =>
    around.some((step) => isArm(body.regions.data[index + step]) && !gone.data[index + step]);
  const clear = clearOf(body).data;
  const renewed = newMask(box).data;
  eachInBox(box, picture, (i, inPhoto) => {
    if (near[i] < 1 || cover.data[inPhoto] === 255) return;
    const isRim =
      body.regions.data[inPhoto] === Region.Background &&
      (near[i] > AT_CUFF || !isBesideArm(inPhoto));
    if (!gone.data[inPhoto] && !isRim) return;
    const share = isRim ? smoothstep(0, 25, near[i]) : 1;
    brush(inPhoto, share);
    // Each row is mirrored about its own edge, which combs the backdrop unless rows are blended.
    renewed[i] = clear[inPhoto] ? 0 : 1;
    if (renewed[i] && renewed[i - box.width])
      blendPixel(picture, inPhoto, picture, inPhoto - picture.width, ROW_BLEND * share);
  });
}
