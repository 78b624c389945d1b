import { point } from '../../../geometry/point.ts';
import { fromShoulders } from '../../figure/trunk.ts';
import type { UnderlayRequest } from '../../types.ts';

/** In spans: half the width of the widest neckline of a sleeved garment, seen from the front. */
const WIDEST = 0.4;

/** Gives a function that tells whether a pixel near the shoulders is one that the garment leaves open. */
export function openingTest({ body, figure, cut, cover, sleeveCover }: UnderlayRequest) {
  const { width } = cover;
  const rows = new Map<number, { first: number; last: number }>();
  const trunkClothIn = (y: number) => {
    const isCloth = (x: number) =>
      cover.data[y * width + x] > 127 && sleeveCover.data[y * width + x] < 128;
    const row = { first: 0, last: width - 1 };
    while (row.first < width && !isCloth(row.first)) row.first++;
    while (row.last > row.first && !isCloth(row.last)) row.last--;
    rows.set(y, row);
    return row;
  };
  return (x: number, y: number): boolean => {
    if (cut.sleeve === 'none') return true;
    if (Math.abs(fromShoulders(figure.trunk, point(x, y)).across) < WIDEST * body.span) return true;
    // On a turned body the neckline lies far from the spine, but still has cloth on both sides.
    const { first, last } = rows.get(y) ?? trunkClothIn(y);
    return x > first && x < last;
  };
}
