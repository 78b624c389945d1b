import type { GarmentCut } from '@ar-clothing/contract';
import { between, point, type Point, SIDES } from '../geometry/point.ts';
import { bridge, interpolate, smoothSeries, steps } from '../geometry/series.ts';
import { boundsOf } from '../raster/box.ts';
import { keepComponents } from '../raster/components.ts';
import { area, maskOfLabels } from '../raster/create.ts';
import { dilate, open } from '../raster/morphology.ts';
import { indexAt } from '../raster/resample.ts';
import { intersection, subset, without } from '../raster/sets.ts';
import type { Mask } from '../raster/types.ts';
import type { Flat } from './flat.ts';
import { Part } from './see/head-format.ts';
import { outermost } from './shape/outline.ts';

// Lengths are in chests: the distance between the armpits.
/** A hood covers at least this area. Worn down, it is a roll of this half width and height round an opening. */
const HOOD = { area: 0.03, across: 0.3, height: 0.14, opening: 0.16, crossing: 0.1 };
/** The lowest point of a neckline is sought this far above and below where the head saw it. */
const SEARCH = { above: 0.5, below: 0.14 };
/** Cutting into the front shows more than leaving some of the inside, so it counts this many times as much. */
const CAUTION = 3.5;
/** No neckline is more than this many times as deep as it is wide. */
const DEEPEST = 2;
/** A neck that stands this high, and is closed this near its base, is a roll neck. It opens only at its top. */
const ROLL = { least: 0.15, most: 0.4, front: 0.16 };
/** What each unit of that distance costs, against the area that the head gives to the wrong side. */
const PULL = 0.02;
/** An opening's half width, as a share of the neck's. Collars close in. */
const WIDTHS = steps(0.45, 1, 8);
/** 1 is a V, 2 an ellipse, and 4 nearly a square. */
const ROUNDNESS = [1, 1.3, 1.65, 2, 2.6, 4];
/** A front hangs open when the inside shows this far below the armpits. */
const OPEN_BELOW = 0.3;
/** Cutting through a collar can leave horns thinner than twice this. */
const HORN = 0.018;
/** In pixels: a neckline is cut this much lower than it is seen, so that no inside is left. */
const ALLOWANCE = 3;

type Chance = (p: Point) => number;

interface Opening {
  left: Point;
  right: Point;
  lowest: Point;
  roundness: number;
}

/** The row at which an opening ends in a column; above the picture where it does not reach. */
function depthAt({ left, right, lowest, roundness }: Opening, x: number): number {
  const end = x < lowest.x ? left : right;
  const share = Math.abs((x - lowest.x) / (end.x - lowest.x));
  if (!(share < 1)) return -Infinity;
  return end.y + (lowest.y - end.y) * (1 - share ** roundness) ** (1 / roundness);
}

/** The smooth opening that best suits what the head saw, which is often ragged. */
function fitOpening({ mask, points }: Flat, worn: Chance, chest: number): Opening {
  const { neckLeft, neckRight, neckFront } = points;
  const { width, height } = mask;
  const columns = steps(neckLeft.x, neckRight.x, 40);
  // For each column, what is gained by opening it down to each row.
  const gains = columns.map((x) => {
    let sum = 0;
    return Array.from({ length: height }, (_, y) => {
      return (sum += mask.data[indexAt(mask, { x, y })]
        ? Math.max(-1, 1 - CAUTION * worn({ x, y }))
        : 0);
    });
  });
  const onTop = (x: number, otherwise: number) => {
    const column = indexAt(mask, { x, y: 0 });
    let y = 0;
    while (y < otherwise && !mask.data[y * width + column]) y++;
    return point(x, y);
  };
  const middle = neckFront.isMoved ? neckFront.x : (neckFront.x + neckLeft.x + neckRight.x) / 3;
  const [base, crest] = [between(neckLeft, neckRight).y, onTop(middle, neckFront.y).y];
  const rise = (base - crest) / chest;
  const isRoll = rise > ROLL.least && rise < ROLL.most && neckFront.y - base < ROLL.front * chest;
  if (isRoll && !neckFront.isMoved) {
    const [left, right] = [neckLeft, neckRight].map(({ x }) => point(x, crest));
    return { left, right, lowest: point(middle, crest + 0.04 * chest), roundness: 2 };
  }
  const depths = neckFront.isMoved ? [0] : steps(-SEARCH.above * chest, SEARCH.below * chest, 65);
  const isHeld = neckLeft.isMoved || neckRight.isMoved;
  const candidates = (isHeld ? [1] : WIDTHS).flatMap((share) => {
    const [left, right] = [neckLeft, neckRight].map(({ x, y }) =>
      onTop(middle + share * (x - middle), y),
    );
    return depths.flatMap((down) =>
      ROUNDNESS.map((roundness) => ({
        left,
        right,
        roundness,
        lowest: point(
          middle,
          neckFront.isMoved
            ? neckFront.y
            : Math.min(neckFront.y + down, base + DEEPEST * (right.x - left.x)),
        ),
      })),
    );
  });
  const step = columns[1] - columns[0];
  const scores = candidates.map((opening) =>
    columns.reduce(
      (sum, x, k) => sum + step * (gains[k][Math.round(depthAt(opening, x))] ?? 0),
      -PULL * chest * Math.abs(opening.lowest.y - neckFront.y),
    ),
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}

function withHoodDown({ mask, points }: Flat, hood: Mask, chest: number): [Mask, Opening] {
  const { neckLeft, neckRight, neckFront } = points;
  const middle = between(neckLeft, neckRight);
  const base = middle.y + 0.04 * chest;
  const isAboveRoll = (x: number, y: number) =>
    y < base && Math.hypot((x - middle.x) / HOOD.across, (y - base) / HOOD.height) > chest;
  const [left, right] = [-1, 1].map((way) =>
    point(middle.x + way * HOOD.opening * chest, base - HOOD.height * chest),
  );
  const lowest = neckFront.isMoved ? neckFront : point(middle.x, middle.y + HOOD.crossing * chest);
  const rest = subset(
    mask,
    (i, x, y) => !isAboveRoll(x, y) || (!hood.data[i] && y > middle.y - 0.05 * chest),
  );
  return [rest, { left, right, lowest, roundness: 1.4 }];
}

/** The gap down a jacket that hangs open, if it does. */
function openFrontOf({ mask, parts, points }: Flat, chest: number): Mask {
  const row = between(points.armpitLeft, points.armpitRight).y;
  const gap = keepComponents(
    maskOfLabels(parts, Part.Inside),
    ({ runs }) => runs[0].y < row && runs[runs.length - 1].y > row + OPEN_BELOW * chest,
  );
  const box = boundsOf(gap);
  if (!box) return gap;
  const hem = Math.min(points.hemLeft.y, points.hemRight.y);
  const bottom = box.top + box.height;
  const rows = steps(row - 0.25 * chest, bottom - 0.08 * chest, 24);
  const [left, right] = SIDES.map((side) =>
    smoothSeries(
      bridge(
        rows.map((y) => outermost(gap, y, side)),
        points.neckFront.x,
      ),
      6,
    ),
  );
  // A gap that nearly reaches the hem runs right through it.
  const last = bottom > hem - 0.2 * chest ? mask.height : bottom;
  return subset(
    mask,
    (_, x, y) =>
      y < last &&
      y > box.top &&
      x > interpolate(rows, left, y) - ALLOWANCE &&
      x < interpolate(rows, right, y) + ALLOWANCE,
  );
}

/**
 * A top or a dress without the inside of its back, and with its hood down. `worn` is the head's
 * probability that each pixel is of the front.
 */
export function withNeckOpen(flat: Flat, worn: Chance, { kind, sleeve }: GarmentCut): Flat {
  const { parts, points } = flat;
  const chest = Math.abs(points.armpitRight.x - points.armpitLeft.x);
  const hood = maskOfLabels(parts, Part.Hood);
  const hasHood = area(intersection(hood, flat.mask)) > HOOD.area * chest ** 2;
  const [mask, opening] = hasHood
    ? withHoodDown(flat, dilate(hood, 8), chest)
    : [flat.mask, fitOpening(flat, worn, chest)];
  const depths = Array.from({ length: mask.width }, (_, x) => depthAt(opening, x) + ALLOWANCE);
  // A strap may lean in over the opening.
  const isStrap = (x: number, y: number) =>
    sleeve === 'none' &&
    Math.abs(x - opening.lowest.x) > 0.35 * (opening.right.x - opening.left.x) &&
    worn({ x, y }) > 0.5;
  const cut = subset(mask, (_, x, y) => y > depths[x] || isStrap(x, y));
  const front = kind === 'top' && sleeve !== 'none' ? without(cut, openFrontOf(flat, chest)) : cut;
  const blunt = sleeve === 'none' ? front.data : open(front, HORN * chest).data;
  const collar = Math.max(points.neckLeft.y, points.neckRight.y) + 0.03 * chest;
  return {
    ...flat,
    mask: keepComponents(
      subset(front, (i, _, y) => blunt[i] > 0 || y > collar),
      (part, largest) => part.area > 0.03 * largest,
    ),
    points: { ...points, neckFront: { ...points.neckFront, ...opening.lowest } },
  };
}
