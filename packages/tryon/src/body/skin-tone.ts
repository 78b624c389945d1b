import { median } from '../geometry/series.ts';
import type { Rgb } from '../raster/lab.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { Region } from './types.ts';

/** The middle colour of the bare arms and neck, or of the face where too little else shows. */
export function skinToneOf({ data }: Picture, regions: Mask, span: number): Rgb {
  const pixelsOf = (...wanted: number[]) => {
    const pixels: number[] = [];
    for (let i = 0; i < regions.data.length; i += 7)
      if (wanted.includes(regions.data[i])) pixels.push(i);
    return pixels;
  };
  const body = pixelsOf(Region.LeftArm, Region.RightArm, Region.TorsoSkin);
  const pixels = 7 * body.length > 0.3 * span * span ? body : [...body, ...pixelsOf(Region.Face)];
  return [0, 1, 2].map((k) => median(pixels.map((i) => data[4 * i + k]))) as Rgb;
}
