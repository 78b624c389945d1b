import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distance, point } from '../../geometry/point.ts';
import { blur } from '../blur.ts';
import { boundsOf, boxAround, crop, paste } from '../box.ts';
import { fillHoles, piecesOf } from '../components.ts';
import { area, invert, maskWhere, newField, newMask, newPicture } from '../create.ts';
import { distanceTo } from '../distance.ts';
import { colourDistance, rgbToLab } from './colour-distance.ts';
import { fillUnknown } from '../fill.ts';
import { above, intersection, subset, union, without } from '../sets.ts';
import { close, dilate, erode, open } from '../morphology.ts';
import { pointOf, sample } from '../resample.ts';

const SIZE = { width: 13, height: 9 };
const masks = fc
  .uniqueArray(fc.nat(SIZE.width * SIZE.height - 1), { minLength: 1, maxLength: 70, size: 'max' })
  .map((set) => maskWhere(SIZE, (i) => set.includes(i)));
const forAnyMask = (check) => fc.assert(fc.property(masks, check), { seed: 7, numRuns: 40 });
const drawn = (...rows) =>
  maskWhere({ width: rows[0].length, height: rows.length }, (i) => rows.join('')[i] === '#');

it('measures exact distances', () =>
  forAnyMask((mask) => {
    const set = [...mask.data.keys()].filter((i) => mask.data[i]).map((i) => pointOf(mask, i));
    const errors = distanceTo(mask).data.map((measured, i) =>
      Math.abs(measured - Math.min(...set.map((each) => distance(each, pointOf(mask, i))))),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-4);
  }));

it('only removes by opening, and only adds by closing', () =>
  forAnyMask((mask) => {
    expect(open(mask, 1.5).data.every((value, i) => value <= mask.data[i])).toBe(true);
    expect(close(mask, 1.5).data.every((value, i) => value >= mask.data[i])).toBe(true);
  }));

it('grows and shrinks by a true disc', () =>
  forAnyMask((mask) => {
    expect(dilate(mask, 2.5)).toEqual(invert(above(distanceTo(mask), 2.5)));
    expect(erode(invert(mask), 1.5)).toEqual(above(distanceTo(mask), 1.5));
  }));

it('combines masks as sets', () =>
  forAnyMask((mask) => {
    const isStriped = (i) => i % 7 < 5;
    const stripes = maskWhere(SIZE, isStriped);
    const where = (test) => maskWhere(SIZE, (i) => test(mask.data[i] > 0, isStriped(i)));
    expect(union(mask, stripes)).toEqual(where((one, other) => one || other));
    expect(without(mask, stripes)).toEqual(where((one, other) => one && !other));
    expect(intersection(mask, stripes)).toEqual(where((one, other) => one && other));
    expect(subset(mask, isStriped)).toEqual(intersection(mask, stripes));
  }));

it('thresholds, inverts and bounds a soft mask as it would pixel by pixel', () => {
  const size = { width: 37, height: 3 };
  const spots = fc.array(fc.tuple(fc.nat(110), fc.integer({ min: 1, max: 255 })), { minLength: 1 });
  const check = (levels, level) => {
    const mask = newMask(size);
    for (const [i, value] of levels) mask.data[i] = value;
    expect(above(mask, level)).toEqual(maskWhere(size, (i) => mask.data[i] > level));
    expect(invert(mask).data).toEqual(mask.data.map((value) => 255 - value));
    const points = levels.map(([i]) => pointOf(size, i));
    expect(boundsOf(mask)).toEqual(boxAround(points, 0, size));
  };
  fc.assert(fc.property(spots, fc.double({ min: -2, max: 256, noNaN: true }), check), { seed: 7 });
});

it('gives two pixels that meet along a side the same component', () =>
  forAnyMask((mask) => {
    const parts = piecesOf(mask);
    const ids = new Int32Array(mask.data.length);
    for (const { id, runs } of parts)
      for (const { y, from, to } of runs) ids.fill(id, y * mask.width + from, y * mask.width + to);
    const isSplit = (i, other) => ids[i] > 0 && ids[other] > 0 && ids[i] !== ids[other];
    const { width } = mask;
    expect(ids.some((_, i) => isSplit(i, i - width) || (i % width > 0 && isSplit(i, i - 1)))).toBe(
      false,
    );
    expect(parts.reduce((sum, part) => sum + part.area, 0)).toBe(area(mask));
  }));

it('spreads the known colour over the rest, and keeps alpha', () =>
  forAnyMask((mask) => {
    const picture = newPicture(SIZE);
    mask.data.forEach((known, i) =>
      picture.data.set(known ? [200, 90, 30, 7] : [1, 2, 3, 7], 4 * i),
    );
    const expected = picture.data.map((_, at) => [200, 90, 30, 7][at % 4]);
    expect(fillUnknown(picture, mask).data).toEqual(expected);
  }));

it('loses nothing by cropping to the bounds and pasting back', () =>
  forAnyMask((mask) => {
    const box = boundsOf(mask);
    expect(paste(newMask(mask), crop(mask, box), box)).toEqual(mask);
  }));

it('tells pieces apart, and fills only enclosed holes', () => {
  const mask = drawn('.....#', '.###..', '.#.#..', '.###..', '......');
  expect(piecesOf(mask)).toMatchObject([
    { id: 1, area: 1, touchesFrame: true },
    { id: 2, area: 8, touchesFrame: false },
  ]);
  expect(area(fillHoles(mask))).toBe(10);
});

it('spreads a point by the sigma asked for, and keeps its sum', () => {
  const field = newField({ width: 61, height: 61 });
  field.data[30 * 61 + 30] = 1;
  const { data } = blur(field, 5);
  const variance = data.reduce((sum, value, i) => sum + value * ((i % 61) - 30) ** 2, 0);
  expect(data.reduce((sum, value) => sum + value)).toBeCloseTo(1, 4);
  expect(Math.abs(Math.sqrt(variance) - 5)).toBeLessThan(0.3);
});

it('samples between pixels, and holds the edge beyond the frame', () => {
  const field = { width: 2, height: 2, data: Float32Array.of(0, 10, 20, 30) };
  const values = [point(0.5, 0.5), point(9, -3)].map(({ x, y }) => sample(field, x, y));
  expect(values).toEqual([15, 10]);
});

it('agrees with the published CIELAB values of white and red', () => {
  expect(colourDistance(rgbToLab([255, 255, 255]), [100, 0, 0])).toBeLessThan(0.1);
  expect(colourDistance(rgbToLab([255, 0, 0]), [53.24, 80.09, 67.2])).toBeLessThan(0.1);
});
