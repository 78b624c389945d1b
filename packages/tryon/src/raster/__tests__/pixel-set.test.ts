import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distance, point } from '../../geometry/point.ts';
import { maskWhere } from '../create.ts';
import { PixelSet } from '../pixel-set.ts';
import { pointOf } from '../resample.ts';

const spot = fc.record({ x: fc.integer({ min: 0, max: 69 }), y: fc.integer({ min: 0, max: 11 }) });
const scene = fc.record({
  width: fc.constantFrom(31, 32, 33, 64, 70),
  spots: fc.array(spot, { maxLength: 12 }),
  radius: fc.double({ min: 0, max: 5, noNaN: true }),
});

it('grows by a true disc, at any width and right up to the frame', () =>
  fc.assert(
    fc.property(scene, ({ width, spots, radius }) => {
      const size = { width, height: 12 };
      const inside = spots.filter(({ x }) => x < width);
      const set = new PixelSet(
        size,
        inside.map(({ x, y }) => ({ y, from: x, to: x + 1 })),
      );
      const near = maskWhere(size, (i) =>
        inside.some((p) => distance(p, pointOf(size, i)) <= radius),
      );
      const grown = set.grown(radius);

      expect(grown.toMask()).toEqual(near);
      for (const { x, y } of inside)
        expect(
          set.meets({ y, from: 0, to: x + 1 }) && !set.inverse().meets({ y, from: x, to: x + 1 }),
        ).toBe(true);
      expect(set.inverse().shrunk(radius).runs()).toEqual(grown.inverse().runs());
      expect(grown.minus(set).count() + set.and(grown).count()).toBe(grown.count());
    }),
    { seed: 1, numRuns: 60 },
  ));

it('fills a polygon, clipped at the frame', () => {
  const square = [point(-5, 2), point(40, 2), point(40, 30), point(-5, 30)];
  const set = new PixelSet({ width: 64, height: 10 }).addPolygon(square);
  expect(set.bounds()).toEqual({ left: 0, top: 2, width: 40, height: 8 });
  expect([point(39, 9), point(40, 9), point(5, 10)].map((p) => set.has(p))).toEqual([
    true,
    false,
    false,
  ]);
});
