import type { GarmentCut } from '@ar-clothing/contract';
import { forBothSides, type Pair, point, type Point } from '../../geometry/point.ts';
import { bestOf, median } from '../../geometry/series.ts';
import type { EdgeAt } from './edges.ts';
import { type Half } from './half.ts';

// Lengths are in chests: the distance from the axis to the armpit.
/** Tees, blouses and dresses alike have their armpit about this far below the top of the shoulder. */
const ARMPIT_DEPTH = 1.17;
const SLEEVELESS_ARMPIT_DEPTH = 1.3;
/** The least distance from the back of the neck to the cuff. */
const SLEEVE_REACH = { none: 0, short: 1.3, three_quarter: 2.6, long: 3.1 };
/** A sleeve lying against the body shows between these widths. */
const NARROWEST_SLEEVE = 0.2;
const WIDEST_SLEEVE = 0.55;
/** At the armpit it shows at least this wide, and the shoulder above has dropped no more than this. */
const SLEEVE_ROOM = 0.25;
const SHOULDER_DROP = 0.14;
/** The body widens by at most this much in the next chest down; a hood's edge would lead further. */
const FLARE = 0.15;

/** The seam is traced through every so many rows. */
const ROW_STEP = 8;
/** What a row of the seam costs, by what it passes through. */
const Cost = {
  Outline: -1,
  Crease: -0.6,
  WideSleeve: 0.12,
  WideShortSleeve: 0.5,
  Air: 0.4,
  Sleeve: 4,
  Slope: 3.5,
  Misfit: 100,
};

/**
 * Each side seam from armpit to hem, in its half's coordinates. It is the cheapest near-upright
 * path that follows the outline where the body has one, and leaves room for the declared sleeve
 * where that lies against the body.
 */
export function traceSideSeams(halves: Pair<Half>, edgeAt: EdgeAt, cut: GarmentCut): Pair<Point[]> {
  const { left, right } = halves;
  const middle = Math.ceil(0.25 * left.width);
  const hem = median([...left.bottom.slice(0, middle), ...right.bottom.slice(0, middle)]);
  const tables = forBothSides((side) => costsToHem(halves[side], edgeAt, cut, hem));
  const armpitRow = (chest: number) => {
    const from = Math.round((cut.sleeve === 'none' ? 0.3 : 0.8) * chest);
    const top = Math.min(...left.top.slice(from, chest), ...right.top.slice(from, chest));
    const depth = cut.sleeve === 'none' ? SLEEVELESS_ARMPIT_DEPTH : ARMPIT_DEPTH;
    return Math.floor(Math.min(top + depth * chest, top + 0.75 * (hem - top), hem) / ROW_STEP);
  };
  const merit = (half: Half, table: Float32Array[], x: number, row: number) => {
    const y = row * ROW_STEP;
    if (cut.sleeve === 'none') {
      // A halter widens all the way from the neck, so its armpit is where it stops widening.
      const widening = (half.outer[y + (x >> 1)] ?? 0) / x - 1;
      return -Math.abs(half.outer[y] - x) - Cost.Misfit * Math.max(0, widening - FLARE / 2);
    }
    const room = half.widest[Math.min(y, half.height - 1)] / x - 1;
    const drop = (half.top[x] - half.top[Math.round(0.78 * x)]) / x;
    if (!(table[row]?.[x] < Infinity)) return -Infinity;
    const flare = follow(table, x, row, Math.round(x / ROW_STEP)).at(-1)!.x / x - 1;
    const misfit = [SLEEVE_ROOM - room, drop - SHOULDER_DROP, 2 * (flare - FLARE)].reduce(
      (sum, excess) => sum + Math.max(0, excess),
      0,
    );
    return -table[row][x] - Cost.Misfit * misfit;
  };
  const startFor = (side: keyof Pair<Half>, chest: number, row: number) => {
    const score = (x: number) =>
      merit(halves[side], tables[side], x, row) - (12 * Math.abs(x - chest)) / chest;
    const x = bestOf(0.92 * chest, 1.08 * chest, score);
    return { x, score: score(x) };
  };
  const chest =
    2 *
    bestOf(0.12 * left.width, left.width / 2, (halfChest) => {
      const row = armpitRow(2 * halfChest);
      return (
        startFor('left', 2 * halfChest, row).score + startFor('right', 2 * halfChest, row).score
      );
    });
  const row = armpitRow(chest);
  return forBothSides((side) => {
    const path = follow(tables[side], startFor(side, chest, row).x, row);
    const seam = trimAtHem(path, halves[side], chest);
    return cut.sleeve === 'none' ? seam : climbToArmpit(seam, halves[side], chest);
  });
}

const slopeCost = (shift: number) => Cost.Slope * (shift / ROW_STEP) ** 2;

/** For each traced row and column, the cost of the cheapest path from there down to the hem. */
function costsToHem(half: Half, edgeAt: EdgeAt, cut: GarmentCut, hem: number): Float32Array[] {
  const neck = Math.min(...half.top);
  let furthest = 0;
  const reach = half.outer.map(
    (x, y) => (furthest = Math.max(furthest, x < 0 ? 0 : Math.hypot(x, y - neck))),
  );
  const table: Float32Array[] = [];
  for (let row = Math.floor(hem / ROW_STEP); row >= 0; row--) {
    const y = row * ROW_STEP;
    const costs = new Float32Array(half.width);
    let pastBody = false;
    for (let x = 1; x < half.width; x++) {
      const sleeve = half.outer[y] / x - 1;
      if (!half.has(x, y)) {
        costs[x] = Cost.Air;
        pastBody ||= x > 0.2 * half.width && half.has(x - 1, y);
      } else if (pastBody) costs[x] = Cost.Sleeve;
      else if (sleeve < NARROWEST_SLEEVE && reach[y] < SLEEVE_REACH[cut.sleeve] * x)
        costs[x] = Cost.Sleeve;
      else if (!half.has(x + 3, y) || !half.has(x + 1, y)) costs[x] = Cost.Outline;
      else {
        const crease = Math.max(0, edgeAt(half.place(point(x, y)).x, y, 1, 0));
        costs[x] =
          Cost.Crease * crease +
          Math.min(
            cut.sleeve === 'short' ? Cost.WideShortSleeve : Cost.WideSleeve,
            Math.max(0, sleeve - WIDEST_SLEEVE),
          );
      }
      if (table[row + 1]) {
        const next = nextColumn(table[row + 1], x);
        costs[x] += table[row + 1][next] + slopeCost(next - x);
      }
    }
    costs[0] = Infinity;
    table[row] = costs;
  }
  return table;
}

function nextColumn(below: Float32Array, x: number): number {
  let best = Math.max(1, x - ROW_STEP);
  let least = Infinity;
  for (let next = best; next <= Math.min(below.length - 1, x + ROW_STEP); next++) {
    const cost = below[next] + slopeCost(next - x);
    if (cost >= least) continue;
    best = next;
    least = cost;
  }
  return best;
}

function follow(table: Float32Array[], x: number, firstRow: number, rows = Infinity): Point[] {
  const path = [point(x, firstRow * ROW_STEP)];
  for (let row = firstRow + 1; row < table.length && path.length <= rows; row++) {
    path.push(point(nextColumn(table[row], path[path.length - 1].x), row * ROW_STEP));
  }
  return path;
}

/** A curved hem leaves the side before its lowest point. */
function trimAtHem(path: Point[], half: Half, chest: number): Point[] {
  const slack = Math.round(0.04 * chest);
  const edges = path.map(({ x, y }) => {
    let edge = x - slack;
    while (edge < x + 4 * slack && half.has(edge + 1, y)) edge++;
    return edge;
  });
  const isUpright = (i: number) => i < 2 || edges[i - 2] - edges[i] < 1.2 * ROW_STEP;
  const last = path.findLastIndex(({ x, y }, i) => half.has(x - slack, y) && isUpright(i));
  return path.slice(0, Math.max(2, last + 1));
}

/** Sleeves spread wide show the true armpit, which may be higher than usual. */
function climbToArmpit(seam: Point[], half: Half, chest: number): Point[] {
  const [{ x, y }] = seam;
  const isOpen = (row: number) => [1, 2, 3, 4, 6, 8].some((out) => !half.has(x + out, row));
  let armpit = y;
  while (y - armpit < 0.35 * chest && isOpen(armpit - 1)) armpit--;
  return armpit < y ? [point(x, armpit), ...seam] : seam;
}
