import { fieldOf } from '../../raster/create.ts';
import { hintSize } from '../../models/head.ts';
import type { Field, Size } from '../../raster/types.ts';

/** What the garment head tells apart. A limb is a sleeve, or a trouser leg below the crotch. */
export const Part = {
  Ground: 0,
  Body: 1,
  LeftLimb: 2,
  RightLimb: 3,
  Hood: 4,
  /** The inside of the back, seen through the neck, the waist or an open front. */
  Inside: 5,
  /** A hanger, a mannequin or a tag. */
  Prop: 6,
  SecondGarment: 7,
} as const;
export type Part = (typeof Part)[keyof typeof Part];

/** The parts that show when the garment is worn. */
export const WORN_PARTS: Part[] = [Part.Body, Part.LeftLimb, Part.RightLimb, Part.Hood];
export const GARMENT_PARTS: Part[] = [...WORN_PARTS, Part.Inside];

/** The head sees a picture stretched to the nearest of these. */
export const FRAMES: Size[] = [
  { width: 320, height: 448 },
  { width: 384, height: 384 },
  { width: 448, height: 320 },
];

export const frameFor = ({ width, height }: Size): Size =>
  FRAMES[width < 0.85 * height ? 0 : height < 0.85 * width ? 2 : 1];

/** The head's hints: how far across and down each cell is. */
export function placeHints(frame: Size): Field[] {
  const size = hintSize(frame);
  return [
    fieldOf(size, (i) => (2 * (i % size.width) + 1) / size.width - 1),
    fieldOf(size, (i) => (2 * Math.floor(i / size.width) + 1) / size.height - 1),
  ];
}
