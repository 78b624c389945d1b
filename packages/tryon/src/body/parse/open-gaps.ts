import { maskOfLabels } from '../../raster/create.ts';
import type { Rgb } from '../../raster/lab.ts';
import { runsOf } from '../../raster/runs.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { isArm, Region } from '../types.ts';

/** In sRGB steps: a backdrop nearer the skin's colour than this cannot be told from it. */
const LEAST_CONTRAST = 110;
/** A pixel is backdrop while it is within this share of the way from that to the skin's colour. */
const NEAR_BACKDROP = 0.3;

/** A colour with this share of the skin's warmth may be skin. */
const SKIN_WARMTH = 0.6;

/** In spans: beside open backdrop, a pale patch on an arm is a highlight. */
const WIDEST_GAP = 0.15;

const warmth = ([red, , blue]: Rgb) => red - blue;

function apart({ data }: Picture, i: number, colour: Rgb): number {
  return Math.hypot(
    data[4 * i] - colour[0],
    data[4 * i + 1] - colour[1],
    data[4 * i + 2] - colour[2],
  );
}

function floodFrom(
  seed: number,
  photo: Picture,
  { width, data: labels }: Mask,
  skinTone: Rgb,
): void {
  const contrast = apart(photo, seed, skinTone);
  const backdrop: Rgb = [photo.data[4 * seed], photo.data[4 * seed + 1], photo.data[4 * seed + 2]];
  // Only a pale backdrop: shade on an arm can be as dark as any other.
  if (contrast < LEAST_CONTRAST || backdrop[1] < skinTone[1]) return;
  // A sunlit rim of the arm is paler than its middle, and just as warm.
  if (warmth(backdrop) > SKIN_WARMTH * warmth(skinTone)) return;
  const reached = [seed];
  for (const from of reached) {
    for (const to of [from - 1, from + 1, from - width, from + width]) {
      if (!isArm(labels[to]) || apart(photo, to, backdrop) > NEAR_BACKDROP * contrast) continue;
      labels[to] = Region.Background;
      reached.push(to);
    }
  }
}

/** Lets the backdrop run on into the thin end of a gap beside an arm, which the grid misses. In place. */
export function openGapsBesideArms(
  photo: Picture,
  regions: Mask,
  skinTone: Rgb,
  span: number,
): void {
  const { width, data } = regions;
  for (const { y, from, to } of runsOf(maskOfLabels(regions, Region.Background))) {
    if (to - from > WIDEST_GAP * span) continue;
    for (let i = y * width + from; i < y * width + to; i++) {
      if (isArm(data[i - width]) || isArm(data[i + width])) floodFrom(i, photo, regions, skinTone);
    }
  }
}
