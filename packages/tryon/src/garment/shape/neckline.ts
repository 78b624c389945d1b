import { type Pair, point, type Point } from '../../geometry/point.ts';
import { mix } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import type { EdgeAt } from './edges.ts';
import type { Half } from './half.ts';
import type { ShoulderPoints } from './shoulders.ts';

// Lengths are in chests: the distance from the axis to the armpit.
/** Most necklines end this far below the shoulder line; others need clearer edges to be believed. */
const USUAL_DEPTH = 0.3;
const DEEPEST = 1.5;
const DOUBT = 0.1;
/** An outline that dips this far is itself the neckline, with little or no back to be seen. */
const OPEN_NECK = 0.33;
/** The least height of the inside back, where it shows. */
const LOWEST_BACK = 0.13;

/** A V, a soft V, a shallow curve, a round neck and a square one, as superellipse exponents. */
const STYLES = [
  [1, 1],
  [1.35, 1],
  [2, 1],
  [2, 1.5],
  [2, 2],
  [3.5, 2.5],
];
const CURVE_POINTS = 41;

const PROFILES = STYLES.map(([across, down]) =>
  steps(-1, 1, CURVE_POINTS).map((t) => {
    const x = down > 1 ? Math.sin((t * Math.PI) / 2) : t;
    return point(x, (1 - Math.abs(x) ** across) ** (1 / down));
  }),
);

/** The front edge of the neck opening, from left to right, in the texture's pixels. */
export function findNeckline(
  halves: Pair<Half>,
  shoulders: Pair<ShoulderPoints>,
  chest: number,
  edgeAt: EdgeAt,
): Point[] {
  const { left, right } = shoulders;
  const crest = (left.crest.y + right.crest.y) / 2;
  const base = (left.neck.y + right.neck.y) / 2;
  const back = Math.max(halves.left.top[0], crest);
  const shallowest = back - crest > OPEN_NECK * chest ? back : back + LOWEST_BACK * chest;
  const endOn = (half: Half, x: number) => half.place(point(x, half.top[Math.round(x)]));

  let best = { line: [] as Point[], score: -Infinity };
  for (const inset of steps(-0.04 * chest, 0.16 * chest, 9)) {
    const from = endOn(halves.left, Math.max(0.1 * chest, left.crest.x - inset));
    const to = endOn(halves.right, Math.max(0.1 * chest, right.crest.x - inset));
    for (let y = shallowest; y <= Math.max(shallowest, base + DEEPEST * chest); y += 2) {
      const depth = y - (from.y + to.y) / 2;
      const doubt = DOUBT * Math.abs((y - base) / chest - USUAL_DEPTH);
      for (const profile of PROFILES) {
        for (const lean of [0, -0.025 * chest, 0.025 * chest]) {
          const line = profile.map((p) => {
            const t = (p.x + 1) / 2;
            return point(mix(from.x, to.x, t) + lean * p.y, mix(from.y, to.y, t) + depth * p.y);
          });
          const score = support(line, edgeAt) - doubt;
          if (score > best.score) best = { line, score };
        }
      }
    }
  }
  return best.line;
}

/** How well edges follow the line, on average over its length. */
function support(line: Point[], edgeAt: EdgeAt): number {
  let [sum, length] = [0, 0];
  for (let i = 1; i < line.length; i++) {
    const [dx, dy] = [line[i].x - line[i - 1].x, line[i].y - line[i - 1].y];
    const step = Math.sqrt(dx * dx + dy * dy);
    sum += step * edgeAt(line[i].x - dx / 2, line[i].y - dy / 2, -dy / step, dx / step);
    length += step;
  }
  return sum / length;
}
