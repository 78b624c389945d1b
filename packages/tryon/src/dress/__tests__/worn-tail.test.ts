import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { maskWhere } from '../../raster/create.ts';
import { pointOf } from '../../raster/resample.ts';
import { putOn as dress } from '../dress.ts';
import { rgbGap } from '../underlay/pixels.ts';
import { isWornTop, NO_FIT, repainted, underlayOf } from './beneath.ts';
import { colourAt, COLOURS, dummyBody, dummyGarment } from './dummy.ts';

const [TAN, STRIPE, RED] = [
  [200, 165, 135],
  [170, 170, 180],
  [200, 30, 30],
];
const pinstriped = ({ x }) => (x % 8 < 3 ? STRIPE : COLOURS.trousers);
const isRed = ([r, g]) => r > 2 * g;

/** The worn top ends at `hemAt` each point, over trousers of the given colours. */
const wearing = (hemAt, trousersAt = () => COLOURS.trousers) =>
  repainted(dummyBody(), (region, p) => {
    if (region !== Region.LowerCloth) return undefined;
    return p.y < hemAt(p) ? [Region.UpperCloth, COLOURS.top] : [region, trousersAt(p)];
  });
const inCropTop = (body) => dress(body, dummyGarment({ length: 'waist', hemY: 150 }));
const rowOf = (picture, y) => steps(215, 265, 51).map((x) => colourAt(picture, point(x, y)));

describe('the tail of a long worn top', () => {
  it('gives way to plain trousers', () => {
    for (const colour of rowOf(inCropTop(wearing(() => 325)), 296))
      expect(rgbGap(colour, COLOURS.trousers)).toBeLessThan(20);
  });

  it.each([
    ['tan', () => TAN],
    ['pinstriped', pinstriped],
    ['checked', ({ x, y }) => (((x >> 3) + (y >> 3)) % 2 ? RED : COLOURS.trousers)],
  ])('stays whole over %s trousers that show too little to be pulled up', (_, trousersAt) => {
    expect(rowOf(inCropTop(wearing(() => 325, trousersAt)), 296).every(isWornTop)).toBe(true);
  });

  it('gives way to pinstripes that need only a short pull, and they stay crisp', () => {
    const body = wearing(() => 280, pinstriped);
    const cover = maskWhere(body.photo, (i) => {
      const { x, y } = pointOf(body.photo, i);
      return Math.abs(x - 240) < 50 && y > 120 && y < 258;
    });
    const row = rowOf(
      underlayOf(body, 'top', { cover, fit: { ...NO_FIT, hem: -0.22 } }).picture,
      266,
    );
    expect(row.filter(isWornTop)).toEqual([]);
    for (const colour of [STRIPE, COLOURS.trousers])
      expect(row.filter((each) => rgbGap(each, colour) < 30).length).toBeGreaterThan(8);
  });

  it("of an open jacket gives way to the other hip's pocket, mirrored", () => {
    const pocketed = ({ x, y }) =>
      Math.abs(x - 262) < 3 && y > 285 && y < 320 ? RED : COLOURS.trousers;
    const picture = inCropTop(wearing(({ x }) => (x < 238 ? 325 : 0), pocketed));
    expect(steps(212, 224, 13).some((x) => isRed(colourAt(picture, point(x, 300))))).toBe(true);
    expect(rowOf(picture, 300).filter(isWornTop)).toEqual([]);
  });

  it('takes with it a corner that passed for trousers', () => {
    const corner = point(293, 308);
    const body = repainted(
      wearing(() => 305),
      (region, { x, y }) => {
        if (region !== Region.Background || x < 240 || x > 296 || y < 285 || y > 311)
          return undefined;
        return [y < 305 ? Region.UpperCloth : Region.LowerCloth, COLOURS.top];
      },
    );
    expect(rgbGap(colourAt(inCropTop(body), corner), COLOURS.ground)).toBeLessThan(10);
  });
});
