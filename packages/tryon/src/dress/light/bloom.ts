import { Region, type Body } from '../../body/types.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { coarseBlur, type Coarse } from '../../raster/coarse.ts';
import { fieldOf } from '../../raster/create.ts';
import { lightnessAt } from './surfaces.ts';

/** The levels between which the background starts to dazzle, and does. */
const DAZZLE = { from: 205, to: 250 };
/** In spans: how far its light spills over the person. */
const REACH = 0.11;
/** The share of the way to white that cloth surrounded by it would go. */
const STRENGTH = 0.55;

/** For a person against the light: how much of a bright background's light veils each place, from 0 to 1. */
export function readBloom({ photo, regions, span }: Body, glare: number): Coarse {
  const dazzling = fieldOf(photo, (i) =>
    regions.data[i] === Region.Background
      ? STRENGTH * glare * smoothstep(DAZZLE.from, DAZZLE.to, lightnessAt(photo.data, i))
      : 0,
  );
  return coarseBlur(dazzling, REACH * span, 2);
}
