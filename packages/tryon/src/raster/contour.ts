import { point, type Point } from '../geometry/point.ts';
import type { Mask } from './types.ts';

/** The eight neighbours, clockwise from the east. */
const STEP_X = [1, 1, 0, -1, -1, -1, 0, 1];
const STEP_Y = [0, 1, 1, 1, 0, -1, -1, -1];

/** The outer edge pixels of a hard mask's topmost shape, clockwise on screen. */
export function traceOutline({ width, height, data }: Mask): Point[] {
  const first = data.indexOf(255);
  if (first < 0) return [];
  const isSet = (x: number, y: number) =>
    x >= 0 && y >= 0 && x < width && y < height && data[y * width + x] > 0;
  const start = point(first % width, Math.floor(first / width));
  const outline: Point[] = [];
  let { x, y } = start;
  let heading = 0;
  let firstHeading = -1;
  for (;;) {
    let turns = 0;
    heading = (heading + 6) % 8;
    while (turns < 8 && !isSet(x + STEP_X[heading], y + STEP_Y[heading])) {
      heading = (heading + 1) % 8;
      turns++;
    }
    if (turns === 8) return [start];
    if (x === start.x && y === start.y && heading === firstHeading) return outline;
    if (firstHeading < 0) firstHeading = heading;
    outline.push(point(x, y));
    x += STEP_X[heading];
    y += STEP_Y[heading];
  }
}
