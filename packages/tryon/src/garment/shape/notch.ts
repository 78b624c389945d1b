import { point, type Point } from '../../geometry/point.ts';
import { boundsOf } from '../../raster/box.ts';
import { keepComponents, overlaps } from '../../raster/components.ts';
import { area } from '../../raster/create.ts';
import { close, open } from '../../raster/morphology.ts';
import { medianOver, runsOf } from '../../raster/runs.ts';
import { subset } from '../../raster/sets.ts';
import type { Flat } from '../cutout/straighten.ts';

// Lengths are in chests: the distance from the axis to the armpit.
/** A notch's colour is taken in a disc of this radius, this far below the neckline. */
const SEED = { radius: 0.04, down: 0.09 };
/** It is between these widths, at least this deep for its width, and fills at most this much of its box. */
const NOTCH = { narrowest: 0.2, widest: 0.8, steepness: 0.35, fill: 0.72 };
/** Its tip lies this near the middle. */
const STRAY = 0.08;
/** In 8-bit levels: its colour is even to within this. */
const EVEN = 30;
/** Solid areas of that colour elsewhere are at most this many times its size. */
const ELSEWHERE = 0.5;

/**
 * A round neck may have a V cut into it, which no one curve follows. The wrong side of the back
 * shows there: a triangle of a colour that the front lacks. Takes the line down round it.
 */
export function withNotch(line: Point[], { picture, mask }: Flat, chest: number): Point[] {
  const low = line[line.length >> 1];
  const radius = SEED.radius * chest;
  const front = subset(mask, (_, __, y) => y > low.y && y < low.y + 2 * chest);
  const seed = subset(
    front,
    (_, x, y) => (x - low.x) ** 2 + (y - low.y - SEED.down * chest) ** 2 < radius ** 2,
  );
  const { data } = picture;
  const [red, green, blue] = [0, 1, 2].map((c) => medianOver(seed, (i) => data[4 * i + c]));
  const isAlike = (at: number) =>
    Math.max(
      Math.abs(data[at] - red),
      Math.abs(data[at + 1] - green),
      Math.abs(data[at + 2] - blue),
    ) < EVEN;
  const alike = open(
    close(
      subset(front, (i) => isAlike(4 * i)),
      1,
    ),
    radius,
  );
  const notch = keepComponents(alike, (part) => overlaps(part, seed));
  const box = boundsOf(notch);
  if (!box) return line;

  const { from, to, y } = runsOf(notch).at(-1)!;
  const tip = point((from + to) / 2, y + radius);
  const isNotch =
    box.width > NOTCH.narrowest * chest &&
    box.width < NOTCH.widest * chest &&
    box.height > NOTCH.steepness * box.width &&
    area(notch) < NOTCH.fill * box.width * box.height &&
    area(alike) < (1 + ELSEWHERE) * area(notch) &&
    Math.abs(tip.x - low.x) < STRAY * chest;
  if (!isNotch) return line;
  const half = line.length >> 1;
  const corners = [box.left - radius, box.left + box.width + radius].map((x) => point(x, box.top));
  const [first, last] = [line[half >> 1], line[half + (half >> 1)]];
  return [
    ...line.filter(({ x }) => x <= Math.min(first.x, corners[0].x - 1)),
    corners[0],
    tip,
    corners[1],
    ...line.filter(({ x }) => x >= Math.max(last.x, corners[1].x + 1)),
  ];
}
