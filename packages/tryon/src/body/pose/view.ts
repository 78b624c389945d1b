import { add, distance, type Point, scale, subtract, turned } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import type { Picture } from '../../raster/types.ts';

/** A square of the photo as a model sees it, which may be turned and may overhang the frame. */
export interface View {
  centre: Point;
  /** From the middle of the bottom edge to the middle of the top edge. */
  up: Point;
}

/** The landmark models were trained on squares this many times the hip-to-crown distance. */
const BODY_VIEW_SCALE = 2.5;

export const viewOfBody = (hips: Point, crown: Point): View => ({
  centre: hips,
  up: scale(subtract(crown, hips), BODY_VIEW_SCALE),
});

export const sideOf = ({ up }: View): number => distance(up, { x: 0, y: 0 });

/** `across` and `down` run from 0 to 1 over the view. */
export const inPhoto = ({ centre, up }: View, across: number, down: number): Point =>
  add(centre, add(scale(turned(up), across - 0.5), scale(up, 0.5 - down)));

/** The view as `side` by `side` RGB values from `black` to 1. Outside the frame is black. */
export function viewAsInput(photo: Picture, view: View, side: number, black = 0): Float32Array {
  const { width, height, data } = photo;
  const taps = clamp(Math.round(sideOf(view) / side), 2, 3);
  const fine = side * taps;
  const origin = inPhoto(view, 0.5 / fine, 0.5 / fine);
  const right = scale(turned(view.up), 1 / fine);
  const down = scale(view.up, -1 / fine);
  const gain = (1 - black) / (255 * taps * taps);
  const input = new Float32Array(side * side * 3).fill(black);
  for (let row = 0; row < fine; row++) {
    const start = ((row / taps) | 0) * side;
    for (let column = 0; column < fine; column++) {
      const x = origin.x + right.x * column + down.x * row;
      const y = origin.y + right.y * column + down.y * row;
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const from = ((y | 0) * width + (x | 0)) * 4;
      const to = (start + ((column / taps) | 0)) * 3;
      input[to] += data[from] * gain;
      input[to + 1] += data[from + 1] * gain;
      input[to + 2] += data[from + 2] * gain;
    }
  }
  return input;
}
