import fc from 'fast-check';
import { sketchOffset, tripRegion } from '../tripLayout';

const SEEDED = { seed: 3, numRuns: 300 };
const REACH = { x: 100, y: 60, min: 18 };
const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const position = fc.record({ lat: degrees(85), lng: degrees(180) });
const trips = fc.record({ partner: position, destination: position });
const home = { lat: 31.5, lng: 74.3 };

test("a map's region holds both ends, across the date line too", () => {
  fc.assert(
    fc.property(trips, (trip) => {
      const region = tripRegion(trip);
      for (const { lat, lng } of Object.values(trip)) {
        const apart = Math.abs(lng - region.longitude);
        expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
        expect(Math.min(apart, 360 - apart)).toBeLessThan(region.longitudeDelta / 2);
      }
    }),
    SEEDED,
  );
});

test("a sketch's pins stay inside it, and never cover each other", () => {
  fc.assert(
    fc.property(trips, (trip) => {
      const { x, y } = sketchOffset(trip, REACH);
      expect(Math.max(Math.abs(x) / REACH.x, Math.abs(y) / REACH.y)).toBeLessThan(1.001);
      expect(Math.hypot(x, y)).toBeGreaterThan(REACH.min - 0.001);
    }),
    { ...SEEDED, examples: [[{ partner: home, destination: home }]] },
  );
});

test('a partner to the north-east is drawn up and to the right', () => {
  const { x, y } = sketchOffset({ partner: { lat: 31.52, lng: 74.32 }, destination: home }, REACH);
  expect([Math.sign(x), Math.sign(y)]).toEqual([1, -1]);
});
