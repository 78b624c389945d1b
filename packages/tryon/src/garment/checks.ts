import { type GarmentCut, hangsFromShoulders } from '@ar-clothing/contract';
import { detectPerson } from '../body/pose/detect-person.ts';
import { distance, type Point, SIDES } from '../geometry/point.ts';
import { lengthOf } from '../geometry/polyline.ts';
import { steps } from '../geometry/series.ts';
import type { ImageModel } from '../models/litert.ts';
import { boundsOf, crop } from '../raster/box.ts';
import { area } from '../raster/create.ts';
import { close, open } from '../raster/morphology.ts';
import type { Mask, Picture } from '../raster/types.ts';
import type { Flat } from './cutout/straighten.ts';
import { unusable } from './refusal.ts';
import { type Half, halvesOf } from './shape/half.ts';
import type { LowerShape, UpperShape } from './types.ts';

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
/** The share by which the outline steps in below a cuff. Patch pockets and peplums step nearly as far. */
const STEP = { cuff: 0.17, beyondDoubt: 0.27 };
/** In widths across the chest or waistband: the least length of each part, and of a hem's width. */
const LEAST = {
  sleeve: { none: 0, short: 0.15, three_quarter: 0.6, long: 0.7 },
  top: 0.7,
  dress: 1.3,
  lower: 0.5,
  hem: 0.45,
};
const MOST = { length: 6.5, shortSleeve: 1.5 };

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

/** Refuses sleeves or legs on a kind that has none, and a garment that is upside down. */
export function checkKind(flat: Flat, { kind, sleeve }: GarmentCut): void {
  const { top, height } = boundsOf(flat.mask)!;
  const halves = Object.values(halvesOf(flat));
  const rows = (from: number, to: number) =>
    steps(top + from * height, top + to * height, 60).map(Math.round);
  const isUpper = hangsFromShoulders(kind);
  const soon = Math.round(0.06 * height);
  const hasCuff = ({ outer }: Half) =>
    rows(0.15, 0.75).some(
      (y) => outer[y + soon] < (1 - (isUpper ? STEP.cuff : STEP.beyondDoubt)) * outer[y],
    );
  const hasGap = ({ outer, has }: Half) =>
    rows(0.4, 0.8).filter((y) =>
      steps(0.5, 0.85, 30).some((share) => !has(Math.round(share * outer[y]), y)),
    ).length > 30;

  const showsSleeves = halves.every(
    (half) => hasCuff(half) || (kind !== 'trousers' && hasGap(half)),
  );
  if (showsSleeves && !isUpper) throw unusable('shapeless');
  if (showsSleeves && sleeve === 'none') throw unusable('sleeves');

  const hasLegs =
    Math.min(...halves.flatMap((half) => half.bottom.slice(0, 8))) < top + 0.5 * height;
  if (hasLegs && kind !== 'trousers') throw unusable('shapeless');
  const flaresAtOnce = ({ outer }: Half) =>
    rows(0.4, 0.8).some((y) => outer[y] < (1 - STEP.beyondDoubt) * outer[y + soon]);
  if (kind === 'top' && halves.every(flaresAtOnce)) throw unusable('shapeless');
}

/** Refuses proportions that no garment of the declared cut has. */
export function checkShape(shape: UpperShape | LowerShape, { kind, sleeve }: GarmentCut): void {
  const isUpper = shape.hangsFrom === 'shoulders';
  const { seam } = isUpper ? shape.torso : shape;
  const last = (line: Point[]) => line[line.length - 1];
  const width = distance(seam.left[0], seam.right[0]);
  const top = isUpper ? shape.torso.neck.left : seam.left[0];
  const length = (Math.max(last(seam.left).y, last(seam.right).y) - top.y) / width;
  const hem = distance(last(seam.left), last(seam.right)) / width;
  const shortest = kind === 'top' || kind === 'dress' ? LEAST[kind] : LEAST.lower;
  if (!(length > shortest && length < MOST.length && hem > LEAST.hem)) throw unusable('shapeless');

  const sleeves = isUpper ? shape.sleeves : undefined;
  if (!sleeves) return;
  const reach = Math.max(...SIDES.map((side) => lengthOf(sleeves[side].outer))) / width;
  if (reach < LEAST.sleeve[sleeve] || (sleeve === 'short' && reach > MOST.shortSleeve))
    throw unusable('sleeves');
}
