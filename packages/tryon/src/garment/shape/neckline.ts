import { between, type Pair, point, type Point } from '../../geometry/point.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { median, steps, valueAt } from '../../geometry/series.ts';
import { sample } from '../../raster/resample.ts';
import type { Edges } from './edges.ts';
import type { Half } from './half.ts';
import type { ShoulderPoints } from './shoulders.ts';

// Lengths are in chests: the distance from the axis to the armpit.
/** Most necklines end this far below the shoulder line; others need clearer edges to be believed. */
const USUAL_DEPTH = 0.35;
const DEEPEST = 1.8;
const DOUBT = { shallower: 0.3, deeper: 0.04, skewed: 0.5, square: 0.1 };
/** An outline that dips this far is itself the neckline, unless an edge beneath it scores more. */
const OPEN_NECK = 0.33;
const OUTLINE_SCORE = 0.42;
/** When nothing scores this much, a plain round neck of this depth is cut. */
const LEAST_SCORE = 0.2;
const PLAIN_DEPTH = 0.36;
/** The least height of the inside back, where it shows. */
const LOWEST_BACK = 0.1;
/** A neckband has two edges, up to this far apart. The upper one wins on this share of the score. */
const WIDEST_BAND = 0.27;
const UPPER_EDGE_SHARE = 0.74;
/** In 8-bit levels: how much the shade of a neckband varies. */
const EVEN_SHADE = 22;
/** The inside back lies in shade, which counts this much beside the edge itself. */
const SHADE_WEIGHT = 0.2;
/** A true neckline has an edge all the way round, where stripes and prints give only parts of one. */
const WEAKEST_WEIGHT = 0.4;
const CURVE_POINTS = 41;
const STRETCH_ENDS = [5, 11, 17, 23, 29, 35, 40];
/** No opening is deeper than this many times its width. */
const SLENDEREST = 2.2;

/** A neckline, from its ends on the top of the garment. */
interface Curve {
  /** Each end's distance from the axis. */
  left: number;
  right: number;
  /** The row of its lowest point, and how far right of the middle that is. */
  low: number;
  lean: number;
  /** Superellipse exponents: the first flattens the bottom, the second steepens the sides. */
  blunt: number;
  steep: number;
}

const ROUND = { blunt: 2, steep: 1.7 };
/** Where the search starts: three kinds of V, a shallow curve, a round neck and a square one. */
const STYLES = [
  { blunt: 1, steep: 1 },
  { blunt: 1.2, steep: 1.4 },
  { blunt: 1, steep: 2 },
  { blunt: 2, steep: 1.1 },
  ROUND,
  { blunt: 3.5, steep: 2.5 },
];

/**
 * The front edge of the neck opening, from left to right, in the texture's pixels. Where no inside
 * back shows, it is the lowest point alone.
 */
export function findNeckline(
  halves: Pair<Half>,
  { left, right }: Pair<ShoulderPoints>,
  chest: number,
  edges: Edges,
): Point[] {
  const crest = (left.crest.y + right.crest.y) / 2;
  const base = (left.neck.y + right.neck.y) / 2;
  const back = clamp(halves.left.top[0], crest, base + DEEPEST * chest);
  const isOpen = back - crest > OPEN_NECK * chest;
  const shallowest = back + (isOpen ? 0.04 : LOWEST_BACK) * chest;
  const endFits = (x: number, { crest: { x: widest } }: ShoulderPoints) =>
    x > 0.1 * chest && x > widest - 0.25 * chest && x < widest + 0.16 * chest;
  const scoreOf = (curve: Curve) => {
    if (!endFits(curve.left, left) || !endFits(curve.right, right) || curve.low < shallowest)
      return -Infinity;
    if (Math.min(curve.blunt, curve.steep) < 0.95 || curve.blunt * curve.steep > 12)
      return -Infinity;
    if (!isOpen && curve.low - crest > SLENDEREST * (curve.left + curve.right)) return -Infinity;
    const extra = (curve.low - base) / chest - (base - crest > 0.1 * chest ? 0 : USUAL_DEPTH);
    const doubt = extra < 0 ? -extra * DOUBT.shallower : extra * DOUBT.deeper;
    const skew =
      Math.abs(curve.lean) + Math.abs(curve.left - left.crest.x - curve.right + right.crest.x) / 2;
    return (
      support(draw(curve, halves), edges) -
      doubt -
      (DOUBT.skewed * skew) / chest -
      DOUBT.square * Math.max(0, curve.blunt - 2.2)
    );
  };

  const byDepth = steps(shallowest, Math.max(shallowest, base + DEEPEST * chest), 70).map((low) => {
    const starts = steps(-0.1 * chest, 0.18 * chest, 8).flatMap((inset) =>
      STYLES.map((style) => ({
        left: left.crest.x - inset,
        right: right.crest.x - inset,
        low,
        lean: 0,
        ...style,
      })),
    );
    return highest(starts.map((curve) => ({ curve, score: scoreOf(curve) })));
  });
  const found = byDepth
    .filter((each, i) => highest(byDepth.slice(Math.max(0, i - 1), i + 2)) === each)
    .map((start) => climb(start, scoreOf, chest));
  const best = highest(found);
  if (isOpen && best.score < OUTLINE_SCORE) return [halves.left.place(point(0, back))];
  if (best.score < LEAST_SCORE) {
    const low = Math.max(back + 0.03 * chest, crest + PLAIN_DEPTH * chest);
    return draw(
      { left: 0.9 * left.crest.x, right: 0.9 * right.crest.x, low, lean: 0, ...ROUND },
      halves,
    );
  }
  const upperEdges = found.filter(({ curve, score }) => {
    const band = (best.curve.low - curve.low) / chest;
    const inset = (best.curve.left + best.curve.right - curve.left - curve.right) / 2 / chest;
    return (
      band > 0.035 &&
      inset > 0.3 * band &&
      band < WIDEST_BAND &&
      score > UPPER_EDGE_SHARE * best.score &&
      isEven(draw(curve, halves), draw(best.curve, halves), edges)
    );
  });
  return draw((upperEdges.length ? highest(upperEdges) : best).curve, halves);
}

/** A neckband looks the same all the way round, where an inside back has a label in its middle. */
function isEven(upper: Point[], lower: Point[], { grey }: Edges): boolean {
  const shades = upper.map((p, i) => between(p, lower[i])).map(({ x, y }) => sample(grey, x, y));
  const middle = CURVE_POINTS >> 1;
  const flanks = median([...shades.slice(4, middle - 8), ...shades.slice(middle + 9, -4)]);
  return (
    median(shades.slice(middle - 3, middle + 4).map((shade) => Math.abs(shade - flanks))) <
    EVEN_SHADE
  );
}

interface Scored {
  curve: Curve;
  score: number;
}

const highest = (all: Scored[]): Scored => all.reduce((a, b) => (b.score > a.score ? b : a));

/** Nudges one measure at a time for as long as the score rises. */
function climb(start: Scored, scoreOf: (curve: Curve) => number, chest: number): Scored {
  const nudges = {
    left: 0.015 * chest,
    right: 0.015 * chest,
    low: 0.008 * chest,
    lean: 0.015 * chest,
    blunt: 0.12,
    steep: 0.12,
  };
  const measures = Object.keys(nudges) as (keyof Curve)[];
  for (let best = start; ;) {
    const { curve: from } = best;
    const near = measures.flatMap((measure) =>
      [-1, 1].map((way) => ({ ...from, [measure]: from[measure] + way * nudges[measure] })),
    );
    const next = highest(near.map((curve) => ({ curve, score: scoreOf(curve) })));
    if (next.score <= best.score) return best;
    best = next;
  }
}

function draw({ left, right, low, lean, blunt, steep }: Curve, halves: Pair<Half>): Point[] {
  const endOn = (half: Half, x: number) => half.place(point(x, valueAt(half.top, x)));
  const [from, to] = [endOn(halves.left, left), endOn(halves.right, right)];
  const depth = low - (from.y + to.y) / 2;
  return steps(-1, 1, CURVE_POINTS).map((step) => {
    const x = mix(step, Math.sin((step * Math.PI) / 2), Math.min(1, steep - 1));
    const dip = Math.max(0, 1 - Math.abs(x) ** blunt) ** (1 / steep);
    const t = (x + 1) / 2;
    return point(mix(from.x, to.x, t) + lean * dip, mix(from.y, to.y, t) + depth * dip);
  });
}

/** How well edges follow the line, on average and along its weakest stretch. */
function support(line: Point[], { at, grey }: Edges): number {
  const sums = STRETCH_ENDS.map(() => 0);
  const lengths = STRETCH_ENDS.map(() => 0);
  for (let i = 1, stretch = 0; i < line.length; i++) {
    if (i > STRETCH_ENDS[stretch]) stretch++;
    const [dx, dy] = [line[i].x - line[i - 1].x, line[i].y - line[i - 1].y];
    const step = Math.sqrt(dx * dx + dy * dy) || 1;
    const [x, y, nx, ny] = [line[i].x - dx / 2, line[i].y - dy / 2, -dy / step, dx / step];
    const front = sample(grey, x + 4 * nx, y + 4 * ny);
    const shade = clamp((front - sample(grey, x - 4 * nx, y - 4 * ny)) / (3 + 0.06 * front), -1, 1);
    sums[stretch] += step * (at(x, y, nx, ny) + SHADE_WEIGHT * shade);
    lengths[stretch] += step;
  }
  const total = (values: number[]) => values.reduce((a, b) => a + b);
  // The two ends lie near the outline, where no edges are measured.
  const weakest = Math.min(...sums.map((sum, k) => sum / lengths[k]).slice(1, -1));
  return mix(total(sums) / total(lengths), weakest, WEAKEST_WEIGHT);
}
