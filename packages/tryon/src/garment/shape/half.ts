import { forBothSides, type Pair, point, type Point } from '../../geometry/point.ts';
import { type Run, runsOf } from '../../raster/runs.ts';
import type { Flat } from '../cutout/straighten.ts';

/** One side of a garment, seen as if it were the right: `x` runs outwards from the axis. */
export interface Half {
  width: number;
  height: number;
  /** Its cloth. */
  runs: Run[];
  has(x: number, y: number): boolean;
  /** By row, the outermost cloth; -1 where there is none. */
  outer: number[];
  /** By row, the outermost cloth in it or above it. */
  widest: number[];
  /** By column, the first and last row of cloth; `height` and -1 where there is none. */
  top: number[];
  bottom: number[];
  /** The same point in the texture's pixels. */
  place(p: Point): Point;
}

export type Outline = Pick<Flat, 'mask' | 'axis'>;

export function halvesOf({ mask, axis }: Outline): Pair<Half> {
  const { height } = mask;
  const width = Math.max(axis + 1, mask.width - axis);
  const cloth = runsOf(mask);
  return forBothSides((side) => {
    const outwards = side === 'left' ? -1 : 1;
    const has = (x: number, y: number) => {
      const column = axis + outwards * x;
      return column >= 0 && column < mask.width && mask.data[y * mask.width + column] > 0;
    };
    const outer = new Array<number>(height).fill(-1);
    const top = new Array<number>(width).fill(height);
    const bottom = new Array<number>(width).fill(-1);
    const runs = cloth.flatMap(({ y, from, to }) => {
      const [near, far] =
        side === 'left' ? [axis + 1 - to, axis + 1 - from] : [from - axis, to - axis];
      return far > 0 ? [{ y, from: Math.max(0, near), to: far }] : [];
    });
    for (const { y, from, to } of runs) {
      outer[y] = Math.max(outer[y], to - 1);
      for (let x = from; x < to; x++) {
        top[x] = Math.min(top[x], y);
        bottom[x] = y;
      }
    }
    let most = -1;
    const widest = outer.map((x) => (most = Math.max(most, x)));
    const place = ({ x, y }: Point) => point(axis + outwards * x, y);
    return { width, height, runs, has, outer, widest, top, bottom, place };
  });
}
