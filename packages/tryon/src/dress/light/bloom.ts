import { type Body, Region } from '../../body/types.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { asCoarse, type Coarse, coarsen } from '../../raster/coarse.ts';
import { lumaAt } from '../../raster/colour.ts';
import { fieldOf } from '../../raster/create.ts';
import type { Mask } from '../../raster/types.ts';

/** The levels between which the background starts to dazzle, and does. */
const DAZZLE = { from: 205, to: 250 };
/** In spans: how far its light spills over the person. It is worked out on cells of a third of that. */
const REACH = 0.11;
const CELLS = 3;
/** The share of the way to white that cloth surrounded by it would go. */
const STRENGTH = 0.55;

/** Where the background dazzles, for a person who stands `glare` (from 0 to 1) against the light. */
export function readDazzle({ photo, regions, span }: Body, glare: number): Coarse {
  const dazzle = fieldOf(photo, (i) =>
    regions.data[i] === Region.Background
      ? glare * smoothstep(DAZZLE.from, DAZZLE.to, lumaAt(photo.data, i))
      : 0,
  );
  return coarsen(dazzle, Math.ceil((REACH * span) / CELLS));
}

/** How far that light veils each place, from 0 to 1. None comes from behind the new cloth. */
export function bloomOver(cover: Mask, dazzle: Coarse): Coarse {
  const covered = coarsen(cover, dazzle.step).data;
  const shining = fieldOf(dazzle, (i) => STRENGTH * dazzle.data[i] * (1 - covered[i] / 255));
  return asCoarse(blur(shining, CELLS), dazzle.step);
}
