import { describe, expect, it } from 'vitest';
import { fieldOf, maskWhere } from '../create.ts';
import { stretchMembrane } from '../membrane.ts';

const SIZE = { width: 40, height: 5 };

/** The middle row, of a strip that is pinned to 1 in its first column. */
function stretched(reach, gap = -1) {
  const pinned = maskWhere(SIZE, (i) => i === 2 * SIZE.width + 1);
  const free = maskWhere(SIZE, (i) => Math.floor(i / SIZE.width) === 2 && i % SIZE.width !== gap);
  const field = fieldOf(SIZE, (i) => pinned.data[i] / 255);
  stretchMembrane([field], pinned, free, reach);
  return [...field.data.subarray(2 * SIZE.width + 1, 3 * SIZE.width)];
}

describe('a membrane', () => {
  it('keeps its pinned value, and sags to about a third of it at its reach', () => {
    const row = stretched(8);
    expect(row[0]).toBe(1);
    expect(row[8]).toBeCloseTo(1 / Math.E, 1);
  });

  it('does not cross a gap', () => {
    const row = stretched(8, 5);
    expect(row[3]).toBeGreaterThan(0.8);
    expect(row.slice(4).every((value) => value === 0)).toBe(true);
  });
});
