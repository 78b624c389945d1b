import { type Body, isArm, Region } from '../../body/types.ts';
import { scatter } from '../../geometry/noise.ts';
import { median } from '../../geometry/series.ts';
import { blur } from '../../raster/blur.ts';
import { lumaAt } from '../../raster/colour.ts';
import { fieldOf } from '../../raster/create.ts';
import { oncePerBody } from '../once-per-body.ts';

/** The texture repeats after this many pixels, which is a power of two. */
const TILE = 128;
/**
 * Skin is uneven at each `size` in pixels. Its unevenness is measured as the levels by which a pixel
 * departs from those `reach` pixels to either side, and counts up to `most`: more is hair or bones.
 */
const BANDS = [
  { size: 0.6, reach: 1, most: 1.1, gain: 1.5 },
  { size: 1.4, reach: 3, most: 1.5, gain: 0.6 },
  { size: 4, reach: 8, most: 1.8, gain: 0.3 },
];
/** Every this-many-th pixel is looked at; a prime, so that no column is favoured. */
const STRIDE = 97;

/** Noise with blobs of about this size and a deviation of 1, which tiles without a seam. */
function noiseOf(size: number, seed: number): Float32Array {
  const margin = Math.ceil(3 * size);
  const width = TILE + 2 * margin;
  const white = fieldOf({ width, height: width }, (i) =>
    scatter(((i % width) % TILE) + seed * TILE, Math.floor(i / width) % TILE),
  );
  const soft = blur(white, size).data;
  const { data } = fieldOf({ width: TILE, height: TILE }, (i) => {
    const at = (Math.floor(i / TILE) + margin) * width + (i % TILE) + margin;
    return size < 1 ? soft[at] + 0.3 * white.data[at] : soft[at];
  });
  const deviation = Math.sqrt(data.reduce((sum, value) => sum + value * value, 0) / data.length);
  return data.map((value) => value / deviation);
}

let noises: Float32Array[] | undefined;

/** Pixels of bare arm and neck, spread evenly. */
function samplesOf({ regions: { data } }: Body): number[] {
  const samples: number[] = [];
  for (let i = 0; i < data.length; i += STRIDE)
    if (isArm(data[i]) || data[i] === Region.TorsoSkin) samples.push(i);
  return samples;
}

/** In levels: how far bare skin usually departs from the skin `step` pixels of the photo to either side. */
function unevenness({ photo, regions: { data } }: Body, samples: number[], step: number): number {
  const gaps: number[] = [];
  for (const i of samples) {
    if (data[i - step] !== data[i] || data[i + step] !== data[i]) continue;
    const around = (lumaAt(photo.data, i - step) + lumaAt(photo.data, i + step)) / 2;
    gaps.push(Math.abs(lumaAt(photo.data, i) - around));
  }
  return median(gaps) || 0;
}

/** A tile of the person's skin texture. Read it with `grainAt`. */
export const textureOf = oncePerBody((body: Body) => {
  noises ??= BANDS.map(({ size }, seed) => noiseOf(size, seed));
  const samples = samplesOf(body);
  const tile = new Float32Array(TILE * TILE);
  noises.forEach((noise, band) => {
    const { reach, most, gain } = BANDS[band];
    // Across a limb, its roundness would pass for texture.
    const ways = [1, body.photo.width].map((way) => unevenness(body, samples, way * reach));
    const amount = gain * Math.min(most, ...ways);
    for (let i = 0; i < tile.length; i++) tile[i] += amount * noise[i];
  });
  return tile;
});

/** By how many levels a pixel of painted skin is lighter than its neighbours. */
export const grainAt = (texture: Float32Array, x: number, y: number): number =>
  texture[(y & (TILE - 1)) * TILE + (x & (TILE - 1))];
