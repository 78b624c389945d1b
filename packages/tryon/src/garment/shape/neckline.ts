import { type Pair, point, type Point } from '../../geometry/point.ts';
import { clamp, smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { sample } from '../../raster/resample.ts';
import type { Edges } from './edges.ts';
import type { Half } from './half.ts';
import {
  climb,
  type Curve,
  draw,
  highest,
  isEven,
  ROUND,
  type Scored,
  POINTED,
  ROUNDED,
  support,
} from './neck-curve.ts';
import type { ShoulderPoints } from './shoulders.ts';

// Lengths are in chests: the distance from the axis to the armpit.
/** Most necklines end this far below the shoulder line; others need clearer edges to be believed. */
const USUAL_DEPTH = 0.35;
const DEEPEST = 1.8;
/** Beneath a standing collar, an opening seldom goes deeper than this. */
const OPEN_COLLAR = 0.6;
const DOUBT = { shallower: 0.3, deeper: 0.04, skewed: 0.5, square: 0.2, pointed: 0.12 };
/** An outline that dips this far is itself the neckline, unless an edge beneath it scores more. */
const OPEN_NECK = 0.33;
const OUTLINE_SCORE = 0.42;
/** When nothing scores this much, a plain round neck of this depth is cut. */
const LEAST_SCORE = 0.2;
const PLAIN_DEPTH = { neck: 0.36, collar: 0.22 };
/** The least height of the inside back, where it shows. */
const LOWEST_BACK = 0.1;
/** A neckband has two edges, up to this far apart. The upper one wins on this share of the score. */
const WIDEST_BAND = 0.27;
const UPPER_EDGE_SHARE = 0.73;
/** The back's own neckband is at most this wide. A label hangs within the second length below it. */
const BACK_BAND = 0.135;
const LABEL_DROP = 0.2;
/** A neckline that passes under the whole of a label is at least this blunt, and one or two such gaps beneath it. */
const UNDER_LABEL = { blunt: 3, gap: 0.03 };
/** In 8-bit levels: the least contrast of a label's lettering. */
const LABEL_CONTRAST = 80;
/** Curves that score within this share of each other are told apart by what lies between them. */
const CLOSE_SHARE = 0.85;
/** The best few starts of each family are refined. */
const CLIMBS = 7;
/** No opening is deeper than this many times its width. */
const SLENDEREST = 2.2;

/**
 * The front edge of the neck opening, from left to right, in the texture's pixels. Where no inside
 * back shows, it is the lowest point alone. `label` is the last row of a label on an open neck.
 */
export function findNeckline(
  halves: Pair<Half>,
  { left, right }: Pair<ShoulderPoints>,
  chest: number,
  edges: Edges,
  label?: number,
): Point[] {
  const crest = (left.crest.y + right.crest.y) / 2;
  const base = (left.neck.y + right.neck.y) / 2;
  const back = clamp(halves.left.top[0], crest, base + DEEPEST * chest);
  const hasCollar = base - crest > 0.1 * chest;
  const isOpen = back - crest > OPEN_NECK * chest;
  const shallowest = label
    ? label + UNDER_LABEL.gap * chest
    : back + (isOpen ? 0.04 : LOWEST_BACK) * chest;
  const endFits = (x: number, { crest: { x: widest } }: ShoulderPoints) =>
    x > 0.1 * chest && x > widest - 0.25 * chest && x < widest + (hasCollar ? 0.09 : 0.16) * chest;
  const scoreOf = (curve: Curve) => {
    if (!endFits(curve.left, left) || !endFits(curve.right, right) || curve.low < shallowest)
      return -Infinity;
    if (Math.min(curve.blunt, curve.steep) < 0.95 || curve.blunt * curve.steep > 12)
      return -Infinity;
    if (
      label &&
      (curve.blunt < UNDER_LABEL.blunt || curve.low > shallowest + UNDER_LABEL.gap * chest)
    )
      return -Infinity;
    if (!isOpen && curve.low - crest > SLENDEREST * (curve.left + curve.right)) return -Infinity;
    const extra = (curve.low - base) / chest - (hasCollar ? 0 : USUAL_DEPTH);
    const doubt =
      extra < 0
        ? -extra * DOUBT.shallower
        : extra * DOUBT.deeper + (hasCollar ? Math.max(0, extra - OPEN_COLLAR) : 0);
    const skew =
      Math.abs(curve.lean) + Math.abs(curve.left - left.crest.x - curve.right + right.crest.x) / 2;
    return (
      support(draw(curve, halves), edges) -
      doubt -
      (DOUBT.skewed * skew) / chest -
      DOUBT.square * Math.max(0, curve.blunt - 2.1) -
      (hasCollar ? 0 : DOUBT.pointed * shallowVee(curve, extra))
    );
  };

  const depths = steps(shallowest, Math.max(shallowest, base + DEEPEST * chest), 60);
  const insets = steps(-0.1 * chest, 0.18 * chest, 7);
  // A round curve that fits half a V would hide the V itself, so each family is searched apart.
  const found = [POINTED, ROUNDED].flatMap((styles) => {
    const byDepth = depths.map((low) => {
      const starts = insets.flatMap((inset) =>
        styles.map((style) => ({
          left: left.crest.x - inset,
          right: right.crest.x - inset,
          low,
          lean: 0,
          ...style,
        })),
      );
      return highest(starts.map((curve) => ({ curve, score: scoreOf(curve) })));
    });
    return byDepth
      .filter((each, i) => highest(byDepth.slice(Math.max(0, i - 1), i + 2)) === each)
      .sort((a, b) => b.score - a.score)
      .slice(0, CLIMBS)
      .map((start) => climb(start, scoreOf, chest));
  });
  const candidates = { found, halves, chest, edges };
  // A neckband's shadow makes a second edge beside the true one, so each side is tried further out.
  const { curve: first } = highest(found);
  for (const hop of [0.03 * chest, 0.06 * chest]) {
    for (const curve of [
      { ...first, left: first.left + hop, lean: first.lean - hop / 2 },
      { ...first, right: first.right + hop, lean: first.lean + hop / 2 },
    ]) {
      found.push(climb({ curve, score: scoreOf(curve) }, scoreOf, chest));
    }
  }
  const strongest = highest(found);
  if (label && strongest.score > -Infinity) return draw(strongest.curve, halves);
  if (isOpen && strongest.score < OUTLINE_SCORE) return [halves.left.place(point(0, back))];
  const best = isOpen
    ? strongest
    : pastTheBack(strongest, candidates, hasCollar ? -Infinity : back);

  if (best && best.score >= LEAST_SCORE) return draw(upperEdgeOf(best, candidates).curve, halves);
  const low = Math.max(
    back + 0.03 * chest,
    crest + PLAIN_DEPTH[hasCollar ? 'collar' : 'neck'] * chest,
  );
  return draw(
    { left: 0.9 * left.crest.x, right: 0.9 * right.crest.x, low, lean: 0, ...ROUND },
    halves,
  );
}

/** From 0 to 1. A shallow V is rare, and two stray creases can make one. */
const shallowVee = ({ blunt }: Curve, extraDepth: number): number =>
  smoothstep(1.7, 1.2, blunt) * smoothstep(0.35, 0.1, extraDepth);

interface Candidates {
  found: Scored[];
  halves: Pair<Half>;
  chest: number;
  edges: Edges;
}

/** Whether two curves could be the edges of one neckband: the lower one is wider too, and no more pointed. */
function formBand(upper: Curve, lower: Curve, chest: number, leastInset = 0.3): boolean {
  const band = (lower.low - upper.low) / chest;
  const inset = (lower.left + lower.right - upper.left - upper.right) / 2 / chest;
  const [upperIsV, lowerIsV] = [upper.blunt < 1.25, lower.blunt < 1.25];
  return (upperIsV || !lowerIsV) && band > 0.035 && band < WIDEST_BAND && inset > leastInset * band;
}

/** The clearest edge may be on the inside back: just under the back's top, or above a label. */
function pastTheBack(
  best: Scored,
  { found, halves, chest, edges }: Candidates,
  back: number,
): Scored | undefined {
  const deeper = found.filter(({ curve }) => curve.low > best.curve.low + LABEL_DROP * chest);
  const next = deeper.length ? highest(deeper) : undefined;
  const hasBand = found.some(
    ({ curve, score }) => score > OUTLINE_SCORE && formBand(best.curve, curve, chest),
  );
  if (best.curve.low - back < BACK_BAND * chest && !hasBand) return next;
  const { x, y } = halves.left.place(point(0, best.curve.low));
  const beneath = steps(y + 4, y + LABEL_DROP * chest, 12).flatMap((row) =>
    steps(x - 0.1 * chest, x + 0.1 * chest, 9).map((column) => sample(edges.grey, column, row)),
  );
  const hasLabel = Math.max(...beneath) - Math.min(...beneath) > LABEL_CONTRAST;
  return hasLabel && next && next.score > CLOSE_SHARE * best.score ? next : best;
}

function upperEdgeOf(best: Scored, { found, halves, chest, edges }: Candidates): Scored {
  const upper = found.filter(
    ({ curve, score }) =>
      score > UPPER_EDGE_SHARE * best.score &&
      formBand(curve, best.curve, chest, score > CLOSE_SHARE * best.score ? -0.2 : undefined) &&
      isEven(draw(curve, halves), draw(best.curve, halves), edges),
  );
  return upper.length ? highest(upper) : best;
}
