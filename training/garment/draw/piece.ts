import type { GarmentPoint } from '@ar-clothing/contract';
import type { Part } from '../../../packages/tryon/src/garment/see/head-format.ts';
import {
  add,
  point,
  type Point,
  scale,
  subtract,
  turned,
  unit,
} from '../../../packages/tryon/src/geometry/point.ts';
import { lengthOf, onCurve, resample } from '../../../packages/tryon/src/geometry/polyline.ts';
import { steps } from '../../../packages/tryon/src/geometry/series.ts';
import type { Rgb } from '../../../packages/tryon/src/raster/colour.ts';
import type { Choices } from '../answers.ts';

export type Fabric = 'cloth' | 'sleeve' | 'trim' | 'lining' | 'other' | 'print';

/** A flat shape, in centimetres. One without a part is a mark on the garment, and shows only there. */
export interface Piece {
  outline: Point[];
  paint: Fabric | Rgb;
  part?: Part;
  /** Multiplies its colour. */
  tone?: number;
  opacity?: number;
  /** How strong a shadow it casts on what lies beneath, where 1 is usual. */
  lift?: number;
}

/** A garment with its top at y = 0 and its middle at x = 0, as pieces from back to front. */
export interface Sketch {
  pieces: Piece[];
  points: Partial<Record<GarmentPoint, Point>>;
  choices: Choices;
}

export const BLACK: Rgb = [8, 8, 10];

export const flipped = (line: Point[]): Point[] => line.map(({ x, y }) => point(-x, y));

/** A line from left to right, given its right half from the middle outwards. */
export const bothWays = (half: Point[]): Point[] => [...flipped(half).reverse(), ...half];

export const bezier = (...controls: Point[]): Point[] =>
  steps(0, 1, 10).map((t) => onCurve(controls, t));

export const box = (left: number, top: number, right: number, bottom: number): Point[] => [
  point(left, top),
  point(right, top),
  point(right, bottom),
  point(left, bottom),
];

export const ellipse = ({ x, y }: Point, across: number, down = across): Point[] =>
  steps(0, 2 * Math.PI, 20).map((a) => point(x + across * Math.cos(a), y + down * Math.sin(a)));

/** The outline of a line of some width. */
export function ribbon(line: Point[], width: number): Point[] {
  const fine = resample(line, Math.ceil(lengthOf(line) / 1.5) + 2);
  const edge = (way: number) =>
    fine.map((p, i) => {
      const along = unit(subtract(fine[i + 1] ?? p, fine[i - 1] ?? p));
      return add(p, scale(turned(along), (way * width) / 2));
    });
  return [...edge(1), ...edge(-1).reverse()];
}

export const stitch = (line: Point[], opacity: number, width = 0.35): Piece => ({
  outline: ribbon(line, width),
  paint: BLACK,
  opacity,
});
