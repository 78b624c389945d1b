import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney, parsePrice, priceToText, PRODUCT } from '../index.ts';

test.each([
  [150_000, '1,500'],
  [150_050, '1,500.50'],
  [5, '0.05'],
  [0, '0'],
])('%i minor units are shown as %s', (minor, shown) => {
  expect(formatMoney(minor, 'PKR')).toBe(`PKR\u00a0${shown}`);
});

describe('a typed price', () => {
  test.each([
    ['1,500', 150_000],
    ['1500.5', 150_050],
    [' 1 500 ', 150_000],
    ['1\u00a0500.05', 150_005],
    ['1,50,000', 15_000_000],
    ['19.99', 1999],
    ['.5', 50],
    ['۱۵۰۰', 150_000],
    ['١٥٫٥', 1550],
    ['１５００', 150_000],
  ])('%j is %i minor units', (typed, minor) => {
    expect(parsePrice(typed)).toEqual({ minor });
  });

  test.each([
    ['15,50', /point for decimals/],
    ['15 50', /point for decimals/],
    ['0,500', /point for decimals/],
    ['1.500', /two digits/],
    ['1.500,50', /in digits/],
    ['1e3', /in digits/],
    ['-5', /in digits/],
    ['', /in digits/],
    ['0.00', /above zero/],
    ['99999999999', /at most/],
  ])('%j is refused with the reason', (typed, reason) => {
    expect(parsePrice(typed).problem).toMatch(reason);
  });

  test('every price reads back exactly as it is shown or edited', () => {
    const price = fc.integer({ min: 1, max: PRODUCT.maxPriceMinor });
    fc.assert(
      fc.property(price, (minor) => {
        expect(parsePrice(priceToText(minor))).toEqual({ minor });
        expect(parsePrice(formatMoney(minor, 'PKR').replace('PKR', ''))).toEqual({ minor });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
