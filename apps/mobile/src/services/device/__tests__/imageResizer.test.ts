import { Platform } from 'react-native';
import { resizePicture } from '../imageResizer';

function sizesOn(system, from, to) {
  jest.replaceProperty(Platform, 'OS', system);
  const resize = jest.fn();
  resizePicture({ resize }, from, to);
  return resize.mock.calls.map(([size]) => size);
}

/** One row of pixels, resized as Android's `createScaledBitmap` does it. */
const bilinear = (row, { width }) =>
  Array.from({ length: width }, (_, index) => {
    const at = Math.min(
      row.length - 1.001,
      Math.max(0, ((index + 0.5) * row.length) / width - 0.5),
    );
    return row[Math.floor(at)] * (1 - (at % 1)) + row[Math.floor(at) + 1] * (at % 1);
  });

function swingOfStripes(period, width, sizes) {
  const stripes = Array.from(
    { length: width },
    (_, x) => 128 + 127 * Math.cos((2 * Math.PI * x) / period),
  );
  const row = sizes.reduce(bilinear, stripes).slice(8, -8);
  return Math.max(...row) - Math.min(...row);
}

const SMALL = { width: 1024, height: 768 };

afterEach(() => jest.restoreAllMocks());

test.each([4032, 8064])(
  'on Android, from %i pixels, stripes too fine to keep fade, and others stay',
  (width) => {
    const sizes = sizesOn('android', { width, height: 0.75 * width }, SMALL);
    expect(sizes.at(-1)).toEqual(SMALL);
    const swing = (period, steps) => swingOfStripes((period * width) / 4032, width, steps);
    expect(swing(5, [SMALL])).toBeGreaterThan(190);
    for (const period of [4, 5, 6]) expect(swing(period, sizes)).toBeLessThan(40);
    expect(swing(24, sizes)).toBeGreaterThan(200);
  },
);

test('iOS gets one step with both sides, and a picture of the right size none', () => {
  expect(sizesOn('ios', { width: 4032, height: 3024 }, SMALL)).toEqual([SMALL]);
  expect(sizesOn('android', SMALL, SMALL)).toEqual([]);
});
