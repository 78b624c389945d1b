import type { Sleeve } from '@ar-clothing/contract';
import {
  add,
  dot,
  point,
  type Point,
  scale,
  subtract,
} from '../../../packages/tryon/src/geometry/point.ts';
import { mix, smoothstep } from '../../../packages/tryon/src/geometry/scalar.ts';
import { steps } from '../../../packages/tryon/src/geometry/series.ts';
import type { Random } from '../../shared/random.ts';
import { bezier } from './piece.ts';

/** From the armpit to the cuff. */
const UNDERARM = { short: [1, 13], three_quarter: [22, 32], long: [38, 54] } as const;

/** Settles what both sleeves share, and gives a function that draws one of them, on the right. */
export function sleeveMaker(random: Random, sleeve: Exclude<Sleeve, 'none'>, hangs: boolean) {
  const { between, chance } = random;
  const isShort = sleeve === 'short';
  const length = between(UNDERARM[sleeve][0], UNDERARM[sleeve][1]);
  const isCap = isShort && chance(0.2);
  const isDown = hangs || (!isShort && chance(0.45));
  const spread = isShort
    ? between(isDown ? 0.05 : 0.35, isDown ? 0.55 : 1.15)
    : between(isDown ? -0.05 : 0.2, isDown ? 0.2 : chance(0.25) ? 1.35 : 0.65);
  const girth = isCap
    ? between(4, 9)
    : isDown
      ? between(7, 13)
      : between(11, 15) + 5 * Math.sin(spread);
  const isBell = chance(0.12);
  const cuff =
    girth * (isBell ? between(1.1, 2) : isShort ? between(0.8, 1.05) : between(0.55, 0.95));
  const puff = chance(0.25) ? between(0.1, 0.45) : 0;
  const squareness = between(0.3, 0.75) + puff / 2;
  const tiers = chance(0.06) ? between(0.15, 0.4) : 0;
  const bend = isShort ? 0 : chance(0.15) && !hangs ? between(-1.3, -0.4) : between(-0.3, 0.08);

  return (shoulder: Point, armpit: Point): { outer: Point[]; inner: Point[] } => {
    const start = spread + between(-1, 1) * (isDown ? 0.05 : 0.18);
    const elbow = bend * between(0.4, 1.3);
    const inner: Point[] = [];
    const beside: Point[] = [];
    let at = armpit;
    for (const t of steps(0, 1, 24)) {
      const heading = start + elbow * smoothstep(0.3, 0.65, t);
      const fullness =
        puff * Math.sin(Math.PI * t ** (isShort ? 0.5 : 2.2)) + tiers * ((3 * t) % 1);
      const width = mix(girth, cuff, isBell ? t * t : t) * (1 + fullness);
      inner.push(at);
      beside.push(add(at, scale(point(Math.cos(heading), -Math.sin(heading)), width)));
      at = add(at, scale(point(Math.sin(heading), Math.cos(heading)), (isCap ? 0.5 : length) / 23));
    }
    const way = point(Math.sin(start), Math.cos(start));
    const drop = Math.max(0, dot(subtract(beside[0], shoulder), way));
    const head = bezier(shoulder, subtract(beside[0], scale(way, drop * squareness)), beside[0]);
    return { outer: isCap ? head.slice(0, 8) : [...head, ...beside], inner };
  };
}
