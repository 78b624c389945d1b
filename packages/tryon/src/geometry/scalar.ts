export const clamp = (value: number, low: number, high: number): number =>
  value < low ? low : value > high ? high : value;

export const mix = (a: number, b: number, t: number): number => a + (b - a) * t;

/** Rises smoothly from 0 at `from` to 1 at `to`; `to` may be the smaller. */
export function smoothstep(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from), 0, 1);
  return t * t * (3 - 2 * t);
}

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** A smooth hump, 1 high, that is about a third as high at `width` from its middle. */
export function bump(offset: number, width: number): number {
  const inside = 1 - (offset * offset) / (4 * width * width);
  return inside > 0 ? inside * inside * inside * inside : 0;
}

/** The larger of two values, with the corner between them rounded where they are within `reach`. */
export function smoothMax(a: number, b: number, reach: number): number {
  const overlap = reach - Math.abs(a - b);
  return Math.max(a, b) + (overlap > 0 ? (overlap * overlap) / (4 * reach) : 0);
}
