import { type GarmentCut, hangsFromShoulders } from '@ar-clothing/contract';
import { boundsOf } from '../../raster/box.ts';
import { keepComponents, overlaps } from '../../raster/components.ts';
import { maskWhere } from '../../raster/create.ts';
import { dilate, open } from '../../raster/morphology.ts';
import { union } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';

/** Straps rise at least this many pixels above the bodice, and join it within as many below its top. */
const RISE = 25;

export const mayHaveStraps = ({ kind, sleeve }: GarmentCut): boolean =>
  sleeve === 'none' && hangsFromShoulders(kind);

/** Adds faint lines that rise from the top of the shape. Nothing up there can be its shadow. */
export function withFaintStraps(shape: Mask, standsOut: (index: number) => boolean): Mask {
  const top = boundsOf(open(shape, 5))?.top ?? 0;
  const lines = maskWhere(shape, (i) => i < (top + RISE) * shape.width && standsOut(i));
  const straps = keepComponents(
    dilate(lines, 1),
    (line) => line.runs[0].y < top - RISE && overlaps(line, shape),
  );
  return union(shape, straps);
}
