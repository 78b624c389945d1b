import { noise } from '../geometry/noise.ts';
import { clamp, mix } from '../geometry/scalar.ts';
import { maskOfLabels } from '../raster/create.ts';
import { dilate, erode } from '../raster/morphology.ts';
import { runsOf } from '../raster/runs.ts';
import { above, intersection, subset, union } from '../raster/sets.ts';
import type { Field, Mask, Picture } from '../raster/types.ts';
import { headAxes } from './skeleton.ts';
import { type Pose, Region } from './types.ts';

/** In spans: how far a strand's end is drawn past the edge, or short of it, and how long it fades. */
const END = { longer: 0.045, shorter: 0.045, fade: 0.075 };
/** In spans: the widths of a lock and of a strand, and the length of their wave. */
const WIDTH = { lock: 0.04, strand: 0.008, wave: 0.11 };
/** The steepest that hair is taken to hang from upright, as a slope. */
const MOST_SLANT = 0.6;
const TAPS = 8;

/** How far the hair runs across for each pixel down, from the grain of its picture. */
function slantOf({ data, width }: Picture, hair: Mask): number {
  let [squares, products] = [1, 0];
  for (const { y, from, to } of runsOf(erode(hair, 2))) {
    if (y === 0 || y === hair.height - 1) continue;
    for (let i = y * width + from + 1; i < y * width + to - 1; i++) {
      const across = data[4 * i + 5] - data[4 * i - 3];
      squares += across * across;
      products += across * (data[4 * (i + width) + 1] - data[4 * (i - width) + 1]);
    }
  }
  return clamp(-products / squares, -MOST_SLANT, MOST_SLANT);
}

/** From 0 to 1: how far down its stretch the strand through a point ends. Both are in spans. */
function strandLength(across: number, down: number): number {
  const wavy = across + 0.02 * noise(across / WIDTH.wave, down / WIDTH.wave + 9);
  return clamp(
    0.5 + 0.35 * noise(wavy / WIDTH.lock, 3) + 0.35 * noise(wavy / WIDTH.strand, 7),
    0,
    1,
  );
}

/**
 * Where colour cannot tell hair from the top, as on a print or black on black, a lock would end in
 * a blunt lump. This draws each strand there to a length of its own, along the lie of the hair.
 * `share` says how fully, from 0 to 1.
 */
export function frayEnds(
  photo: Picture,
  regions: Mask,
  matte: Mask,
  share: Field,
  pose: Pose,
  span: number,
): Mask {
  const { width, height } = matte;
  const head = headAxes(pose);
  const [hair, cloth] = [Region.Hair, Region.UpperCloth].map((k) => maskOfLabels(regions, k));
  const reach = (END.longer + END.fade) * span;
  const ends = intersection(dilate(hair, reach), dilate(cloth, reach));
  const frayed = { ...matte, data: matte.data.slice() };
  const toFray = intersection(intersection(ends, union(hair, cloth)), above(share, 0));
  for (const side of [-1, 1]) {
    const band = subset(toFray, (_, x, y) => side * head.across(x, y) > 0);
    const slant = slantOf(photo, intersection(band, hair));
    for (const { y, from, to } of runsOf(band)) {
      for (let x = from, i = y * width + from; x < to; x++, i++) {
        const across = (x - slant * y) / span;
        const one = strandLength(across - 0.4 / span, y / span);
        const other = strandLength(across + 0.4 / span, y / span);
        let sum = 0;
        for (let tap = 0; tap < TAPS; tap++) {
          const shift = mix(END.shorter, -END.longer, tap & 1 ? one : other);
          const down = (shift + END.fade * (tap / (TAPS - 1) - 0.5)) * span;
          const at =
            clamp(Math.round(y + down), 0, height - 1) * width +
            clamp(Math.round(x + slant * down), 0, width - 1);
          sum += matte.data[hair.data[at] || cloth.data[at] ? at : i];
        }
        frayed.data[i] = mix(matte.data[i], sum / TAPS, share.data[i]);
      }
    }
  }
  return frayed;
}
