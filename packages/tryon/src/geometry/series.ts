import { clamp, mix } from './scalar.ts';

/** `count` evenly spaced numbers, both ends included. */
export function steps(from: number, to: number, count: number): number[] {
  const values: number[] = [];
  for (let i = 0; i < Math.floor(count); i++) values.push(mix(from, to, i / (count - 1)));
  return values;
}

/** The value at a fractional index, held beyond either end. */
export function valueAt(values: ArrayLike<number>, index: number): number {
  const first = clamp(Math.floor(index), 0, values.length - 2);
  return mix(values[first], values[first + 1], clamp(index - first, 0, 1));
}

/** Straight lines through the knots, whose `xs` must rise; held beyond either end. */
export function interpolate(xs: readonly number[], ys: readonly number[], x: number): number {
  let i = 0;
  while (i < xs.length - 2 && x > xs[i + 1]) i++;
  return mix(ys[i], ys[i + 1], clamp((x - xs[i]) / (xs[i + 1] - xs[i] || 1), 0, 1));
}

/** Each pass averages every value with its neighbours. */
export function smoothSeries(values: readonly number[], passes: number): number[] {
  if (passes <= 0) return [...values];
  const smoothed = values.map((v, i) => ((values[i - 1] ?? v) + 2 * v + (values[i + 1] ?? v)) / 4);
  return smoothSeries(smoothed, passes - 1);
}

/** The value that `share` of the others lie below; NaN when there are none. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  values.length ? new Float64Array(values).sort()[Math.round(share * (values.length - 1))] : NaN;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

/** Fills the unseen values from the seen ones on either side. */
export function bridge(values: (number | undefined)[], fallback: number): number[] {
  const seen = values.flatMap((value, i) => (value === undefined ? [] : [{ i, value }]));
  if (seen.length < 2) return values.map(() => fallback);
  const [xs, ys] = [seen.map(({ i }) => i), seen.map(({ value }) => value)];
  return values.map((_, i) => interpolate(xs, ys, i));
}

/** The whole number from `from` to `to` that scores highest. */
export function bestOf(from: number, to: number, score: (value: number) => number): number {
  let [best, highest] = [Math.round(from), -Infinity];
  for (let value = Math.round(from); value <= to; value++) {
    const mark = score(value);
    if (mark > highest) [best, highest] = [value, mark];
  }
  return best;
}
