import { type Body, Region } from '../../body/types.ts';
import { mix } from '../../geometry/scalar.ts';
import { boundsOf } from '../../raster/box.ts';
import { blendColour, colourOf, type Rgb, sampleColour } from '../../raster/colour.ts';
import { newMask, newPicture } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { pointOf } from '../../raster/resample.ts';
import { above } from '../../raster/sets.ts';
import type { Picture } from '../../raster/types.ts';
import { pixelsOf } from '../figure/parts.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Fitting } from '../types.ts';

/** Hair at least this dense, out of 255, shows its own colour. */
const DENSE = 240;
/** In pixels: the hair's own colour is worked out on cells of this size. */
const CELL = 3;

/** The thin hair near worn cloth, whose colour it is mixed with, and the colour of the dense hair beside it. */
const strandsOf = oncePerBody((body: Body) => {
  const { photo, hair } = body;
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
  const thin = PixelSet.of(above(hair, 0)).minus(PixelSet.of(above(hair, DENSE)));
  const strands: { index: number; colour: Rgb }[] = [];
  thin.and(pixelsOf(body, Region.UpperCloth).grown(2 * CELL)).each((index, x, y) =>
    strands.push({
      index,
      colour: sampleColour(own, (x - box.left) / CELL, (y - box.top) / CELL),
    }),
  );
  return strands;
});

/** Redraws the thin hair that lay on the worn top, so that it carries none of its colour. In place. */
export function restoreStrands(picture: Picture, { body, cover }: Fitting, gone: PixelSet): void {
  for (const { index, colour } of strandsOf(body)) {
    // Over new cloth the compositor thins the hair; elsewhere it is thinned here.
    const alone = gone.has(pointOf(gone, index)) ? (body.hair.data[index] / 255) ** 2 : 0;
    blendColour(picture, index, colour, mix(alone, 1, cover.data[index] / 255));
  }
}
