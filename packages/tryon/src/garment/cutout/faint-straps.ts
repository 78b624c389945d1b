import { type GarmentCut, hangsFromShoulders } from '@ar-clothing/contract';
import { boundsOf } from '../../raster/box.ts';
import { findComponents } from '../../raster/components.ts';
import { maskWhere } from '../../raster/create.ts';
import { dilate, open } from '../../raster/morphology.ts';
import type { Mask } from '../../raster/types.ts';

/** Straps rise at least this many pixels above the bodice, and join it within as many below its top. */
const RISE = 25;

export const mayHaveStraps = ({ kind, sleeve }: GarmentCut): boolean =>
  sleeve === 'none' && hangsFromShoulders(kind);

/** Adds faint lines that rise from the top of the shape. Nothing up there can be its shadow. */
export function withFaintStraps(shape: Mask, standsOut: (index: number) => boolean): Mask {
  const top = boundsOf(open(shape, 5))?.top ?? 0;
  const [above, below] = [top - RISE, top + RISE].map((y) => y * shape.width);
  const { ids } = findComponents(
    dilate(
      maskWhere(shape, (i) => i < below && standsOut(i)),
      1,
    ),
  );
  const rising = new Set(ids.filter((id, i) => id > 0 && i < above));
  const joined = new Set(ids.filter((id, i) => rising.has(id) && shape.data[i] > 0));
  return maskWhere(shape, (i) => shape.data[i] > 0 || joined.has(ids[i]));
}
