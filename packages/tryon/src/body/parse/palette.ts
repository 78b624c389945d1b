import { clamp } from '../../geometry/scalar.ts';
import type { LabPlanes } from '../../raster/lab.ts';
import type { Mask } from '../../raster/types.ts';

const LEVELS = 28;
const LIGHTNESS_STEP = 4;
/** Every this-many-th pixel is counted. */
const SAMPLE_STEP = 3;

/** Each pixel's cell in a coarse cube of colours. */
export type ColourBins = Uint16Array;

/** The share of a region's pixels that lie in or beside each cell of the colour cube. */
export type Palette = Float32Array;

/** Finer near grey, where a white top must be told from a pale wall. */
const chromaLevel = (value: number) =>
  clamp(Math.round(LEVELS / 2 + value / (2.5 + 0.05 * Math.abs(value))), 1, LEVELS - 2);

export function binColours({ l, a, b }: LabPlanes): ColourBins {
  const bins = new Uint16Array(l.data.length);
  for (let i = 0; i < bins.length; i++) {
    const lightness = 1 + Math.round(l.data[i] / LIGHTNESS_STEP);
    bins[i] = (lightness * LEVELS + chromaLevel(a.data[i])) * LEVELS + chromaLevel(b.data[i]);
  }
  return bins;
}

/** A cell and its 26 neighbours, each with the share of a pixel's weight that it takes. */
const AROUND = [-1, 0, 1].flatMap((l) =>
  [-1, 0, 1].flatMap((a) =>
    [-1, 0, 1].map((b) => ({
      stride: (l * LEVELS + a) * LEVELS + b,
      weight: 0.5 ** (l * l + a * a + b * b),
    })),
  ),
);

/** The palette of the pixels that pass a test, or that are set in a mask. */
export function paletteOf(bins: ColourBins, region: Mask | ((index: number) => boolean)): Palette {
  const palette = new Float32Array(LEVELS ** 3);
  const seen: number[] = [];
  let total = 0;
  for (let i = 0; i < bins.length; i += SAMPLE_STEP) {
    if (!(typeof region === 'function' ? region(i) : region.data[i])) continue;
    if (palette[bins[i]]++ === 0) seen.push(bins[i]);
    total++;
  }
  const shares = seen.map((bin) => palette[bin] / total);
  for (const bin of seen) palette[bin] = 0;
  for (const { stride, weight } of AROUND) {
    for (let k = 0; k < seen.length; k++) palette[seen[k] + stride] += weight * shares[k];
  }
  return palette;
}

/** From 0 to 1: the share of their colours that two regions have in common. */
export function overlap(one: Palette, other: Palette): number {
  let [common, total] = [0, 0];
  for (let bin = 0; bin < one.length; bin++) {
    common += Math.min(one[bin], other[bin]);
    total += one[bin];
  }
  return common / (total || 1);
}
