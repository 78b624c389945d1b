import { type Body, Region } from '../../body/types.ts';
import { mix } from '../../geometry/scalar.ts';
import { boundsOf } from '../../raster/box.ts';
import { blendColour, colourOf, sampleColour } from '../../raster/colour.ts';
import { maskOfLabels, newMask, newPicture } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import type { Rgb } from '../../raster/lab.ts';
import { dilate } from '../../raster/morphology.ts';
import { pointOf } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, intersection, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Fitting } from '../types.ts';

/** Hair at least this dense, out of 255, shows its own colour. */
const DENSE = 240;
/** In pixels: the hair's own colour is worked out on cells of this size. */
const CELL = 3;

/** The thin hair near worn cloth, whose colour it is mixed with, and the colour of the dense hair beside it. */
const strandsOf = oncePerBody(({ photo, regions, hair }: Body) => {
  const box = boundsOf(hair, CELL);
  if (!box) return [];
  const size = { width: Math.floor(box.width / CELL), height: Math.floor(box.height / CELL) };
  const [colours, known] = [newPicture(size), newMask(size)];
  known.data.forEach((_, cell) => {
    const { x, y } = pointOf(size, cell);
    const i = (box.top + CELL * y) * photo.width + box.left + CELL * x;
    known.data[cell] = hair.data[i] >= DENSE ? 255 : 0;
    blendColour(colours, cell, colourOf(photo, i), 1);
  });
  const own = fillUnknown(colours, known);
  const thin = without(above(hair, 0), above(hair, DENSE));
  const strands: { index: number; colour: Rgb }[] = [];
  eachCovered(
    intersection(thin, dilate(maskOfLabels(regions, Region.UpperCloth), 2 * CELL)),
    (index, x, y) =>
      strands.push({
        index,
        colour: sampleColour(own, (x - box.left) / CELL, (y - box.top) / CELL),
      }),
  );
  return strands;
});

/** Redraws the thin hair that lay on the worn top, so that it carries none of its colour. In place. */
export function restoreStrands(picture: Picture, { body, cover }: Fitting, gone: Mask): void {
  for (const { index, colour } of strandsOf(body)) {
    // Over new cloth the compositor thins the hair; elsewhere it is thinned here.
    const alone = gone.data[index] ? (body.hair.data[index] / 255) ** 2 : 0;
    blendColour(picture, index, colour, mix(alone, 1, cover.data[index] / 255));
  }
}
