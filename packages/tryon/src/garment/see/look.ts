import { GARMENT_POINTS, type GarmentPoint } from '@ar-clothing/contract';
import { point, type Point } from '../../geometry/point.ts';
import { planesOf } from '../../models/head.ts';
import type { Models } from '../../models/load-models.ts';
import { fromPicture, toPicture } from '../../picture/open.ts';
import { type Box, boxAround, crop, eachInBox } from '../../raster/box.ts';
import { fieldOf } from '../../raster/create.ts';
import { pointOf, sample } from '../../raster/resample.ts';
import type { Field, Picture } from '../../raster/types.ts';
import { frameFor, Part, placeHints } from './head-format.ts';

/** A point's heat is gathered this many pixels of its map round the peak. */
const PEAK = 3;
const MIRRORED_PARTS: Record<number, Part> = {
  [Part.LeftLimb]: Part.RightLimb,
  [Part.RightLimb]: Part.LeftLimb,
};

export type Eyes = Pick<Models, 'embed' | 'garmentHead'>;

/** What the head makes of one box of a picture. Its planes are small, and are stretched over the box. */
export interface Look {
  box: Box;
  /** Each `Part`'s probability. */
  parts: Field[];
  /** A map for each of `GARMENT_POINTS`, which adds up to 1. */
  heat: Field[];
  /** The probability of each kind, then of each sleeve, then of each length. */
  choices: Float32Array;
}

export interface SeenPoint extends Point {
  /** From 0 to 1. */
  certainty: number;
}

export type SeenPoints = Record<GarmentPoint, SeenPoint>;

async function askHead({ embed, garmentHead }: Eyes, part: Picture): Promise<Omit<Look, 'box'>> {
  const frame = frameFor(part);
  const answer = await garmentHead(await embed(part, frame), placeHints(frame));
  return {
    parts: planesOf(answer.probabilities),
    heat: planesOf(answer.points),
    choices: answer.choices.data,
  };
}

export async function lookOnce(eyes: Eyes, picture: Picture): Promise<Look> {
  const box = { left: 0, top: 0, width: picture.width, height: picture.height };
  return { box, ...(await askHead(eyes, picture)) };
}

const otherSide = (name: GarmentPoint) =>
  name.replace(/Left|Right/, (side) => (side === 'Left' ? 'Right' : 'Left')) as GarmentPoint;

const meanWithMirrored = (plane: Field, { width, data }: Field) =>
  fieldOf(plane, (i) => (plane.data[i] + data[i + width - 1 - 2 * (i % width)]) / 2);

/** Looks at a box and at its mirror image. Where the two looks differ, their mean is unsure. */
export async function lookBothWays(eyes: Eyes, picture: Picture, box: Box): Promise<Look> {
  const part = crop(picture, box);
  const plain = await askHead(eyes, part);
  const mirrored = await askHead(eyes, await toPicture(fromPicture(part).flop()));
  return {
    box,
    parts: plain.parts.map((each, k) =>
      meanWithMirrored(each, mirrored.parts[MIRRORED_PARTS[k] ?? k]),
    ),
    heat: GARMENT_POINTS.map((name, k) =>
      meanWithMirrored(plain.heat[k], mirrored.heat[GARMENT_POINTS.indexOf(otherSide(name))]),
    ),
    choices: plain.choices.map((chance, k) => (chance + mirrored.choices[k]) / 2),
  };
}

/** The summed probability of some parts. */
export const chanceOf = ({ parts }: Look, ...wanted: Part[]): Field =>
  fieldOf(parts[0], (i) => wanted.reduce<number>((sum, part) => sum + parts[part].data[i], 0));

/** The same at one of the picture's pixels. */
export function chanceAt({ box, parts }: Look, { x, y }: Point, wanted: Part[]): number {
  const across = ((x - box.left + 0.5) * parts[0].width) / box.width - 0.5;
  const down = ((y - box.top + 0.5) * parts[0].height) / box.height - 0.5;
  return wanted.reduce<number>((sum, part) => sum + sample(parts[part], across, down), 0);
}

/** In the picture's pixels. */
export function pointsIn({ box, heat }: Look): SeenPoints {
  const entries = heat.map((map, k) => {
    const peak = map.data.reduce((best, value, i) => (value > map.data[best] ? i : best), 0);
    let [across, down, certainty] = [0, 0, 0];
    eachInBox(boxAround([pointOf(map, peak)], PEAK, map), map, (_, i, x, y) => {
      across += map.data[i] * (x + 0.5);
      down += map.data[i] * (y + 0.5);
      certainty += map.data[i];
    });
    const at = point(
      box.left + ((across / certainty) * box.width) / map.width,
      box.top + ((down / certainty) * box.height) / map.height,
    );
    return [GARMENT_POINTS[k], { ...at, certainty }];
  });
  return Object.fromEntries(entries);
}
