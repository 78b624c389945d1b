import type { Body } from '../../body/types.ts';
import { lumaAt } from '../../raster/colour.ts';

/** Every this-many-th pixel is looked at; a prime, so that no column is favoured. */
const STRIDE = 79;

/** A pixel of the photo, by its index. It has a neighbour on each side. */
export interface Sample {
  index: number;
  region: number;
  lightness: number;
}

export const samplesOf = ({ photo, regions: { data } }: Body): Sample[] =>
  Array.from({ length: Math.floor((data.length - 2) / STRIDE) }, (_, n) => {
    const index = 1 + n * STRIDE;
    return { index, region: data[index], lightness: lumaAt(photo.data, index) };
  });

/** The lightness of the samples in some regions, or in all. */
export const levelsOf = (samples: Sample[], regions?: number[]): number[] =>
  samples
    .filter(({ region }) => regions?.includes(region) ?? true)
    .map(({ lightness }) => lightness);
