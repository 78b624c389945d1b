import { bestOf, steps } from '../../geometry/series.ts';
import { boundsOf } from '../../raster/box.ts';

import { type Half, halvesOf, type Outline } from '../shape/half.ts';

/** What an outline shows by itself, whatever was declared. Each is the lesser of its two sides. */
export interface Silhouette {
  /** How far the top edge is from level, over its width. A waistband is level. */
  topRelief: number;
  /** The width where hips would be, over the top's. */
  hipFlare: number;
  /** The share of the height by which a gap rises into the middle of the hem. */
  legGap: number;
  /** Its greatest width over its height. */
  breadth: number;
  /** The largest share by which the outline steps in, as below a cuff, and out, as above one. */
  stepIn: number;
  stepOut: number;
  /** From the shoulder to that step in, over the width beneath it. */
  cuffReach: number;
  /** The share of the middle rows that have a gap between the body and a sleeve. */
  sleeveGap: number;
  /** The share of the width that is cloth, a little below the top. Straps fill little of it. */
  shoulderCover: number;
  /** How far the top edge falls from the neck outwards, over the half width. A hem hardly falls. */
  shoulderSlope: number;
  /** The half width of the upper part, over the height. */
  upperWidth: number;
  /** The greatest width down to below the waist, over that at the shoulders. Hanging sleeves add to it. */
  widening: number;
  /** The share of the height by which the outermost cloth hangs below the middle of the hem. */
  overhang: number;
  /** The share of the height by which a gap falls from the top, between the middle and a sleeve. */
  topGap: number;
}

/** The same garment turned half round. */
export const upsideDown = ({ mask, axis }: Outline): Outline => ({
  mask: { ...mask, data: mask.data.toReversed() },
  axis: mask.width - 1 - axis,
});

/** A step happens within this share of the height. */
const SOON = 0.06;

export function readSilhouette(flat: Outline): Silhouette {
  const { top, height } = boundsOf(flat.mask)!;
  const rowAt = (share: number) => Math.round(top + share * height);
  const rows = (from: number, to: number) => steps(from, to, 60).map(rowAt);
  const soon = Math.round(SOON * height);

  const measure = (half: Half): Silhouette => {
    const { outer, bottom, has } = half;
    const first = Math.min(...half.top);
    const band = outer[bestOf(first, rowAt(0.5), (y) => outer[y] - 0.6 * y)];
    const edge = steps(0, 0.85 * band, 20).map((x) => half.top[Math.round(x)]);
    const stepIn = (y: number) => 1 - outer[y + soon] / outer[y];
    const cuff = bestOf(rowAt(0.12), rowAt(0.75), stepIn);
    const body = outer[cuff + soon];
    const chest = half.widest[rowAt(0.35)];
    const upper = half.widest[rowAt(0.3)];
    const full = Math.max(...outer);
    const highest = (from: number, to?: number) => Math.min(...half.top.slice(from, to));
    const lowest = (from: number, to?: number) => Math.max(...bottom.slice(from, to));
    const middle = highest(0, 1 + 0.1 * full);
    return {
      shoulderSlope: (half.top[Math.floor(0.8 * upper)] - highest(0, 1 + 0.55 * upper)) / upper,
      upperWidth: upper / height,
      widening: half.widest[rowAt(0.6)] / outer[Math.round(first + 0.45 * upper)],
      overhang: (lowest(0.8 * full) - lowest(0, 1 + 0.4 * full)) / height,
      topGap:
        Math.max(
          ...steps(0.4 * full, 0.85 * full, 40)
            .map(Math.round)
            .map((x) => half.top[x] - Math.max(middle, highest(x))),
        ) / height,
      topRelief: (Math.max(...edge) - Math.min(...edge)) / (2 * band),
      hipFlare: (outer[Math.round(first + 1.2 * band)] ?? 0) / band,
      legGap:
        (Math.max(...bottom.slice(0.3 * band, 0.7 * band)) -
          Math.min(...bottom.slice(0, 1 + 0.15 * band))) /
        height,
      breadth: (2 * Math.max(...outer)) / height,
      stepIn: stepIn(cuff),
      stepOut: Math.max(...rows(0.4, 0.8).map((y) => 1 - outer[y] / outer[y + soon])),
      cuffReach:
        Math.hypot(half.widest[cuff] - body, cuff - half.top[Math.max(0, body)]) / (2 * body),
      sleeveGap:
        rows(0.4, 0.8).filter((y) =>
          steps(0.5, 0.85, 30).some((share) => !has(Math.round(share * outer[y]), y)),
        ).length / 60,
      shoulderCover:
        steps(0, chest, 40).filter((x) => has(Math.round(x), Math.round(first + 0.45 * chest)))
          .length / 40,
    };
  };
  const [left, right] = Object.values(halvesOf(flat)).map(measure);
  const keys = Object.keys(left) as (keyof Silhouette)[];
  return keys.reduce((both, key) => ({ ...both, [key]: Math.min(left[key], right[key]) }), left);
}
