import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, formatDistance } from '../distance.ts';

const SEEDED = { seed: 7, numRuns: 500 };
const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const evenly = (max) =>
  fc.noBias(fc.integer({ min: -max * 1e6, max: max * 1e6 })).map((n) => n / 1e6);
const position = fc.oneof(
  fc.record({ lat: degrees(90), lng: degrees(180) }),
  fc.record({ lat: evenly(90), lng: evenly(180) }),
);
const A_METRE = 0.001;

/** The same distance by another road: the angle between two vectors from the Earth's centre. */
function byVectors(a, b) {
  const [u, v] = [a, b].map(({ lat, lng }) => {
    const [north, east] = [lat, lng].map((angle) => (angle * Math.PI) / 180);
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  });
  const length = (sign) => Math.hypot(...u.map((part, i) => part + sign * v[i]));
  return 2 * Math.atan2(length(-1), length(1)) * 6371.0088;
}

test.each([
  ['Lahore to Karachi', { lat: 31.5204, lng: 74.3587 }, { lat: 24.8607, lng: 67.0011 }, 1033],
  ['across the date line', { lat: 0, lng: 179.95 }, { lat: 0, lng: -179.95 }, 11],
  ['pole to pole', { lat: 90, lng: 0 }, { lat: -90, lng: 45 }, 20015],
])('%s', (_name, from, to, km) => {
  expect(Math.round(distanceKm(from, to))).toBe(km);
});

test('a distance agrees with vector geometry to a metre, in both directions', () => {
  fc.assert(
    fc.property(position, position, (a, b) => {
      expect(Math.abs(distanceKm(a, b) - byVectors(a, b))).toBeLessThan(A_METRE);
      expect(distanceKm(b, a)).toBe(distanceKm(a, b));
      expect(distanceKm(a, a)).toBe(0);
    }),
    SEEDED,
  );
});

test('no detour is shorter', () => {
  fc.assert(
    fc.property(position, position, position, (a, b, via) => {
      expect(distanceKm(a, b)).toBeLessThan(distanceKm(a, via) + distanceKm(via, b) + A_METRE);
    }),
    SEEDED,
  );
});

test('a distance is written to a tenth of a kilometre', () => {
  expect([0.04, 0.1, 12.46].map(formatDistance)).toEqual([
    'under 100\u00a0m',
    '0.1\u00a0km',
    '12.5\u00a0km',
  ]);
});
