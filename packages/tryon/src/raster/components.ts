import { invert, maskWhere } from './create.ts';
import type { Mask } from './types.ts';

export interface Component {
  id: number;
  area: number;
  touchesFrame: boolean;
}

export interface Components {
  /** Each pixel's component, counted from 1; 0 outside the mask. */
  ids: Int32Array;
  /** In the order of their ids. */
  parts: Component[];
}

/** The four-connected pieces of the pixels that are at least half covered. */
export function findComponents({ width, data }: Mask): Components {
  const ids = new Int32Array(data.length);
  const parts: Component[] = [];
  const isNew = (i: number) => data[i] > 127 && ids[i] === 0;
  for (let seed = 0; seed < data.length; seed++) {
    if (!isNew(seed)) continue;
    const part = { id: parts.length + 1, area: 0, touchesFrame: false };
    parts.push(part);
    const pending = [seed];
    for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
      if (ids[at]) continue;
      const row = at - (at % width);
      let [from, to] = [at, at + 1];
      while (from > row && isNew(from - 1)) from--;
      while (to < row + width && isNew(to)) to++;
      ids.fill(part.id, from, to);
      part.area += to - from;
      part.touchesFrame ||= from === row || to === row + width;
      for (let step = -width; step <= width; step += 2 * width) {
        if (row + step < 0 || row + step >= data.length) {
          part.touchesFrame = true;
          continue;
        }
        for (let i = from + step; i < to + step; i++) {
          if (isNew(i) && (i === from + step || !isNew(i - 1))) pending.push(i);
        }
      }
    }
  }
  return { ids, parts };
}

export function keepComponents(
  mask: Mask,
  keep: (part: Component, largestArea: number) => boolean,
): Mask {
  const { ids, parts } = findComponents(mask);
  const largest = parts.reduce((most, part) => Math.max(most, part.area), 0);
  const kept = [false, ...parts.map((part) => keep(part, largest))];
  return maskWhere(mask, (i) => kept[ids[i]]);
}

export const largestComponent = (mask: Mask): Mask =>
  keepComponents(mask, (part, largest) => part.area === largest);

/** Fills enclosed holes of up to `maxArea` pixels. */
export const fillHoles = (mask: Mask, maxArea = Infinity): Mask =>
  invert(keepComponents(invert(mask), (hole) => hole.touchesFrame || hole.area > maxArea));
