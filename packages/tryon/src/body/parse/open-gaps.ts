import type { Rgb } from '../../raster/lab.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { Region, isArm } from '../types.ts';

/** In sRGB steps: a backdrop nearer the skin's colour than this cannot be told from it. */
const LEAST_CONTRAST = 110;
/** A pixel is backdrop while it is within this share of the way from that to the skin's colour. */
const NEAR_BACKDROP = 0.3;

/** A colour with this share of the skin's warmth may be skin. */
const SKIN_WARMTH = 0.6;

const warmth = ([red, , blue]: Rgb) => red - blue;

/** Lets the backdrop run on into the thin end of a gap beside an arm, which the grid misses. In place. */
export function openGapsBesideArms({ data }: Picture, regions: Mask, skinTone: Rgb): void {
  const { width, data: labels } = regions;
  const apart = (i: number, [r, g, b]: Rgb) =>
    Math.hypot(data[4 * i] - r, data[4 * i + 1] - g, data[4 * i + 2] - b);
  const strides = [-1, 1, -width, width];

  const flood = (seed: number) => {
    const contrast = apart(seed, skinTone);
    const backdrop: Rgb = [data[4 * seed], data[4 * seed + 1], data[4 * seed + 2]];
    // Only a pale backdrop: shade on an arm can be as dark as any other.
    if (contrast < LEAST_CONTRAST || backdrop[1] < skinTone[1]) return;
    // A sunlit rim of the arm is paler than its middle, and just as warm.
    if (warmth(backdrop) > SKIN_WARMTH * warmth(skinTone)) return;
    const reached = [seed];
    for (const from of reached) {
      for (const to of strides.map((stride) => from + stride)) {
        if (!isArm(labels[to]) || apart(to, backdrop) > NEAR_BACKDROP * contrast) continue;
        labels[to] = Region.Background;
        reached.push(to);
      }
    }
  };

  const seeds: number[] = [];
  for (let i = width; i < labels.length - width; i++) {
    if (labels[i] === Region.Background && (isArm(labels[i - width]) || isArm(labels[i + width])))
      seeds.push(i);
  }
  seeds.forEach(flood);
}
