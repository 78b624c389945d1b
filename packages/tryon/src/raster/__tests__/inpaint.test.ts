import { expect, it } from 'vitest';
import { maskWhere, newPicture } from '../create.ts';
import { inpaint } from '../inpaint.ts';
import { PixelSet } from '../pixel-set.ts';
import { pointOf } from '../resample.ts';

const SIZE = { width: 160, height: 120 };

/** How far each pixel of a filled upright band is from what was there. */
function errorsOn(levelAt) {
  const picture = newPicture(SIZE);
  const truth = picture.data.map((_, i) => levelAt(pointOf(SIZE, i >> 2)));
  const hole = maskWhere(SIZE, (i) => Math.abs(pointOf(SIZE, i).x - 80) < 16);
  picture.data.set(truth.map((level, i) => (hole.data[i >> 2] ? 0 : level)));
  inpaint(picture, PixelSet.of(hole), PixelSet.of(hole).inverse(), {
    cell: 6,
    toll: { x: 2, y: 14 },
  });
  return [...truth.keys()]
    .filter((i) => i % 4 === 0)
    .map((i) => Math.abs(picture.data[i] - truth[i]));
}

it('carries level lines through a hole', () => {
  const errors = errorsOn(({ y }) => (y % 30 < 12 ? 60 : 200));
  expect(errors.filter((error) => error > 40).length).toBeLessThan(0.02 * errors.length);
});

it('leaves no step in a wall that darkens to one side', () => {
  expect(Math.max(...errorsOn(({ x }) => 150 + x / 5))).toBeLessThan(6);
});
