import { expect, it } from 'vitest';
import { maskWhere, newPicture } from '../../raster/create.ts';
import { makeTexture } from '../texture.ts';

const SIZE = { width: 100, height: 100 };

function alphaOf(isCloth) {
  const { data } = makeTexture(
    newPicture(SIZE),
    maskWhere(SIZE, (i) => isCloth(i % 100, Math.floor(i / 100))),
  );
  return (x, y) => data[4 * (100 * y + x) + 3];
}

it('evens out nicks in the outline', () => {
  const alphaAt = alphaOf((x, y) => x < (y % 8 < 4 ? 50 : 52));
  const alongEdge = [40, 42, 44, 46].map((y) => alphaAt(51, y));

  expect(Math.max(...alongEdge) - Math.min(...alongEdge)).toBeLessThan(20);
});

it('keeps a thin strap solid, and a thin slit open', () => {
  const alphaAt = alphaOf((x, y) => (y < 50 ? Math.abs(x - 20) < 3 : Math.abs(x - 70) >= 3));

  expect([alphaAt(20, 20), alphaAt(70, 80)]).toEqual([255, 0]);
});
