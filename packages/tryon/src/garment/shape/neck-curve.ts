import { between, type Pair, point, type Point } from '../../geometry/point.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { median, steps, valueAt } from '../../geometry/series.ts';
import { sample } from '../../raster/resample.ts';
import type { Edges } from './edges.ts';
import type { Half } from './half.ts';

/** The inside back lies in shade, which counts this much beside the edge itself. */
const SHADE_WEIGHT = 0.2;
/** A true neckline has an edge all the way round, where stripes and prints give only parts of one. */
const WEAKEST_WEIGHT = 0.4;
const CURVE_POINTS = 41;
const STRETCH_ENDS = [5, 11, 17, 23, 29, 35, 40];
/** In 8-bit levels: how far the middle of a neckband may differ from the rest of it. */
const EVEN_SHADE = 28;

/** A neckline, from its ends on the top of the garment. */
export interface Curve {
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

export const ROUND = { blunt: 2, steep: 1.7 };
/** Where the search starts: three kinds of V; a shallow curve, a round neck and a square one. */
export const POINTED = [
  { blunt: 1, steep: 1 },
  { blunt: 1.15, steep: 1.35 },
  { blunt: 1, steep: 1.8 },
];
export const ROUNDED = [{ blunt: 2, steep: 1.1 }, ROUND, { blunt: 3.5, steep: 2.5 }];

export interface Scored {
  curve: Curve;
  score: number;
}

export const highest = (all: Scored[]): Scored => all.reduce((a, b) => (b.score > a.score ? b : a));

/** Nudges one measure at a time for as long as the score rises. */
export function climb(start: Scored, scoreOf: (curve: Curve) => number, chest: number): Scored {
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

export function draw({ left, right, low, lean, blunt, steep }: Curve, halves: Pair<Half>): Point[] {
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
export function support(line: Point[], { at, grey }: Edges): number {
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

/** A neckband looks the same all the way round, where an inside back has a label in its middle. */
export function isEven(upper: Point[], lower: Point[], { grey }: Edges): boolean {
  const shades = upper.map((p, i) => between(p, lower[i])).map(({ x, y }) => sample(grey, x, y));
  const middle = CURVE_POINTS >> 1;
  const flanks = [...shades.slice(6, middle - 7), ...shades.slice(middle + 8, -6)];
  const centre = median(shades.slice(middle - 3, middle + 4));
  return centre > Math.min(...flanks) - EVEN_SHADE && centre < Math.max(...flanks) + EVEN_SHADE;
}
