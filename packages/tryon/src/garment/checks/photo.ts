import { detectPerson } from '../../body/pose/detect-person.ts';
import type { ImageModel } from '../../models/litert.ts';
import { boundsOf, crop } from '../../raster/box.ts';
import { area } from '../../raster/create.ts';
import { close, open } from '../../raster/morphology.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import type { Flat } from '../cutout/straighten.ts';
import { unusable } from '../refusal.ts';

/** Empty clothes score up to about 0.65 with the person detector, and worn ones from 0.76. */
const WORN_SCORE = 0.78;
/** The top of the head is this far up the detector's view. */
const CROWN = 0.4;
/** Shares of the canvas. */
const NOTHING = 0.004;
const TOO_SMALL = 0.03;
/** Even a wrap top with a hanging tie is more symmetric than this. */
const LEAST_SYMMETRY = 0.86;
/** The most of a cut-out that may be shreds and cracks of this radius in pixels. */
const RAGGED = { radius: 7, share: 0.03 };
/** A shape that fills this much of its box is a sheet or a frame. */
const BOXY = 0.985;

export async function checkUnworn(
  detector: ImageModel,
  picture: Picture,
  mask: Mask,
): Promise<void> {
  const [person, box] = [await detectPerson(detector, picture, WORN_SCORE), boundsOf(mask)];
  if (!person || !box) return;
  // A figure in a print is a person too, but its head is below the neckline.
  const crown = person.centre.y + CROWN * person.up.y;
  if (crown < box.top + 0.05 * box.height) throw unusable('worn');
}

export function checkSize(mask: Mask): void {
  const share = area(mask) / mask.data.length;
  if (share < NOTHING) throw unusable('empty');
  if (share < TOO_SMALL) throw unusable('small');
}

export function checkOutline({ mask, symmetry }: Flat): void {
  const cloth = area(mask);
  const belowStraps = Math.round(0.4 * mask.height);
  const lower = crop(mask, {
    left: 0,
    top: belowStraps,
    width: mask.width,
    height: mask.height - belowStraps,
  });
  const shreds = area(close(lower, RAGGED.radius)) - area(open(lower, RAGGED.radius));
  const box = boundsOf(mask)!;
  if (shreds > RAGGED.share * area(lower) || cloth > BOXY * box.width * box.height)
    throw unusable('uncut');
  if (symmetry < LEAST_SYMMETRY) throw unusable('shapeless');
}
