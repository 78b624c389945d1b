import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distance, point } from '../point.ts';
import { lengthOf, nearestOn, resample, smoothLine } from '../polyline.ts';
import { interpolate, quantile } from '../series.ts';

const coordinate = fc.integer({ min: -500, max: 500 });
const lines = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 2 });
const forAnyLine = (check) => fc.assert(fc.property(lines, check), { seed: 1 });

it('resamples onto the line itself, from end to end', () =>
  forAnyLine((line) => {
    const points = resample(line, 9);
    for (const p of points) expect(nearestOn(line, p).distance).toBeLessThan(1e-6);
    expect(distance(points[8], line.at(-1))).toBeLessThan(1e-6);
  }));

it('never lengthens a line by smoothing it', () =>
  forAnyLine((line) => {
    expect(lengthOf(smoothLine(line, 3))).toBeLessThanOrEqual(lengthOf(line) + 1e-6);
  }));

it('finds the nearest place on a bent line', () => {
  const line = [point(0, 0), point(10, 0), point(10, 10)];
  expect(nearestOn(line, point(13, 5))).toEqual({ index: 1.5, distance: 3 });
});

it('interpolates between knots and holds beyond them', () => {
  expect([-5, 5, 15, 99].map((x) => interpolate([0, 10, 20], [0, 1, 5], x))).toEqual([
    0, 0.5, 3, 5,
  ]);
});

it('sorts by value to take a quantile', () => {
  expect(quantile([100, 9, 20, 3, 1], 0.75)).toBe(20);
});
