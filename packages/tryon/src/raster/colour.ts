import { clamp, mix } from '../geometry/scalar.ts';
import { median } from '../geometry/series.ts';
import { newField } from './create.ts';
import type { Field, Picture } from './types.ts';

export type Rgb = [number, number, number];

/** Moves a pixel's colour towards another. */
export function blendColour({ data }: Picture, index: number, colour: Rgb, share: number): void {
  for (let k = 0; k < 3; k++)
    data[4 * index + k] = mix(data[4 * index + k], clamp(colour[k], 0, 255), share) + 0.5;
}

export const colourOf = ({ data }: Picture, index: number): Rgb => [
  data[4 * index],
  data[4 * index + 1],
  data[4 * index + 2],
];

/** The colour between pixels, blended bilinearly. */
export function sampleColour({ width, height, data }: Picture, x: number, y: number): Rgb {
  const across = clamp(x, 0, width - 1.001);
  const down = clamp(y, 0, height - 1.001);
  const colour: Rgb = [0, 0, 0];
  for (let k = 0, i = 4 * ((down | 0) * width + (across | 0)); k < 3; k++, i++) {
    const upper = mix(data[i], data[i + 4], across % 1);
    colour[k] = mix(upper, mix(data[i + 4 * width], data[i + 4 * width + 4], across % 1), down % 1);
  }
  return colour;
}

export const medianRgb = (colours: Rgb[]): Rgb =>
  [0, 1, 2].map((k) => median(colours.map((colour) => colour[k]))) as Rgb;

export const mixRgb = (a: Rgb, b: Rgb, t: number): Rgb => [
  mix(a[0], b[0], t),
  mix(a[1], b[1], t),
  mix(a[2], b[2], t),
];

export const scaleRgb = ([red, green, blue]: Rgb, by: number): Rgb => [
  red * by,
  green * by,
  blue * by,
];

/** Added to each channel, so that noise gives near-black no hue. */
const NOISE_FLOOR = 24;

/** How far apart two colours are in hue, whatever their lightness, as a log ratio. */
export function hueGap(a: Rgb, b: Rgb): number {
  const ratio = (k: number) => Math.log((a[k] + NOISE_FLOOR) / (b[k] + NOISE_FLOOR));
  const green = ratio(1);
  return Math.max(Math.abs(ratio(0) - green), Math.abs(green - ratio(2)));
}

/** The brightness of a picture's pixel, from 0 to 255, as JPEG weighs it. */
export const lumaAt = (data: Uint8Array | Uint8ClampedArray, i: number): number =>
  0.299 * data[4 * i] + 0.587 * data[4 * i + 1] + 0.114 * data[4 * i + 2];

export function lumaOf(picture: Picture): Field {
  const luma = newField(picture);
  const [from, to] = [picture.data, luma.data];
  for (let i = 0; i < to.length; i++) {
    to[i] = lumaAt(from, i);
  }
  return luma;
}
