import { clamp } from '../../geometry/scalar.ts';
import type { LabPlanes } from '../../raster/lab.ts';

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

export function paletteOf(bins: ColourBins, includes: (index: number) => boolean): Palette {
  let counts = new Float32Array(LEVELS ** 3);
  let total = 0;
  for (let i = 0; i < bins.length; i += SAMPLE_STEP) {
    if (!includes(i)) continue;
    counts[bins[i]]++;
    total++;
  }
  for (const stride of [1, LEVELS, LEVELS * LEVELS]) {
    const spread = new Float32Array(counts.length);
    const share = stride === 1 ? 1 / (total || 1) : 1;
    for (let bin = stride; bin < counts.length - stride; bin++) {
      spread[bin] = (counts[bin] + (counts[bin - stride] + counts[bin + stride]) / 2) * share;
    }
    counts = spread;
  }
  return counts;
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
