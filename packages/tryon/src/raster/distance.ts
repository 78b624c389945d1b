import { newField } from './create.ts';
import type { Field, Mask } from './types.ts';

/** Stands for "no such pixel": larger than any distance within a picture. */
const FAR = 1e5;

/** Exact Euclidean distance to the nearest pixel that is at least half covered (Felzenszwalb). */
export function distanceTo(mask: Mask): Field {
  const { width, height } = mask;
  const field = newField(mask);
  const { data } = field;
  for (let i = 0; i < data.length; i++) {
    data[i] = mask.data[i] > 127 ? 0 : i < width ? FAR : data[i - width] + 1;
  }
  for (let i = data.length - width - 1; i >= 0; i--) {
    if (data[i + width] + 1 < data[i]) data[i] = data[i + width] + 1;
  }

  // Along each row, the lower envelope of one parabola per column.
  const squares = new Float64Array(width);
  const columns = new Int32Array(width);
  const starts = new Float64Array(width + 1);
  for (let row = 0; row < height * width; row += width) {
    let top = -1;
    for (let x = 0; x < width; x++) {
      if (data[row + x] >= FAR) continue;
      squares[x] = data[row + x] * data[row + x];
      let start = -Infinity;
      for (; top >= 0; top--) {
        const other = columns[top];
        start = (squares[x] + x * x - squares[other] - other * other) / (2 * (x - other));
        if (start > starts[top]) break;
      }
      columns[++top] = x;
      starts[top] = start;
    }
    if (top < 0) continue;
    starts[top + 1] = Infinity;
    for (let x = 0, k = 0; x < width; x++) {
      while (starts[k + 1] < x) k++;
      const across = x - columns[k];
      data[row + x] = Math.sqrt(across * across + squares[columns[k]]);
    }
  }
  return field;
}
