import sharp from 'sharp';
import type { Scene } from '../../packages/tryon/src/body/parser/scene.ts';
import { boxBlur } from '../../packages/tryon/src/raster/blur.ts';
import type { Mask, Size } from '../../packages/tryon/src/raster/types.ts';
import type { Random } from '../shared/random.ts';
import type { Colour } from './colours.ts';

/** A scene that is being altered, with the part that each of its pixels shows. */
export interface Example extends Scene {
  labels: Mask;
  random: Random;
  /** A random CC0 photo of clothes at home, at the scene's size: all of it, or its middle. */
  homePhoto(part: 'whole' | 'fabric'): Promise<Uint8Array>;
}

/** A channel's level at a pixel. */
export type Paint = (pixel: number, channel: number) => number;

export async function maskOfSvg({ width, height }: Size, ...shapes: string[]): Promise<Mask> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`;
  return {
    width,
    height,
    data: await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer(),
  };
}

/** Paints through a mask, with an edge as soft as a camera's, and relabels it if a part is given. */
export function paintOver(
  { picture, labels }: Example,
  mask: Mask,
  paint: Paint,
  part?: number,
): void {
  const soft = boxBlur(mask, 1).data;
  const pixels = new Uint8ClampedArray(picture.data.buffer, picture.data.byteOffset);
  for (let i = 0; i < soft.length; i++) {
    if (soft[i] < 1) continue;
    const cover = (0.7 * soft[i] + 0.3 * mask.data[i]) / 255;
    for (let c = 0; c < 3; c++) pixels[4 * i + c] += cover * (paint(i, c) - pixels[4 * i + c]);
    if (part !== undefined && mask.data[i] > 127) labels.data[i] = part;
  }
}

export function meanColour(rgba: Uint8Array, mask?: Mask): Colour {
  const sums = [0, 0, 0];
  let count = 0;
  for (let i = 0; 4 * i < rgba.length; i += 3) {
    if (mask && !mask.data[i]) continue;
    for (let c = 0; c < 3; c++) sums[c] += rgba[4 * i + c];
    count++;
  }
  return sums.map((sum) => sum / (count || 1));
}

/** Each pixel's light and shade, about 1 on average. `depth` is how much of it is kept. */
export function shadingOf(rgba: Uint8Array, depth: number, mask?: Mask): Float32Array {
  const [red, green, blue] = meanColour(rgba, mask);
  const curve = Float32Array.from({ length: 766 }, (_, level) =>
    Math.min(1.8, ((level + 40) / (red + green + blue + 40)) ** depth),
  );
  return new Float32Array(rgba.length / 4).map(
    (_, i) => curve[rgba[4 * i] + rgba[4 * i + 1] + rgba[4 * i + 2]],
  );
}
