import { mix } from '../../geometry/scalar.ts';
import type { Box } from '../../raster/box.ts';
import type { Paint, PaintAt } from './painter.ts';

/** In levels of green: corners of a cell that differ by more than this have an edge between them. */
const SMOOTH = 22;

/** A model that is painted only at the corners of cells, and only when one is asked for. */
export interface Lattice {
  paintAt: PaintAt;
  box: Box;
  /** The width of a cell in pixels. */
  step: number;
  columns: number;
  /** Null until it is painted. */
  corners: (Paint | undefined | null)[];
  blended: Paint;
}

export function newLattice(paintAt: PaintAt, box: Box, step: number): Lattice {
  const columns = Math.ceil(box.width / step) + 1;
  const rows = Math.ceil(box.height / step) + 1;
  return {
    paintAt,
    box,
    step,
    columns,
    corners: new Array<Paint | undefined | null>(columns * rows).fill(null),
    blended: {
      colour: [0, 0, 0],
      depth: 0,
      clothed: 0,
      arm: undefined,
    },
  };
}

function cornerOf({ paintAt, box, step, columns, corners }: Lattice, column: number, row: number) {
  const known = corners[row * columns + column];
  if (known !== null) return known;
  return (corners[row * columns + column] = paintAt(
    box.left + column * step,
    box.top + row * step,
  ));
}

const isWellOff = (corner: Paint | undefined, step: number) => !corner || corner.depth < -step;

const isAlike = (one: Paint, other: Paint) =>
  one.clothed === other.clothed && Math.abs(one.colour[1] - other.colour[1]) < SMOOTH;

const blend = (a: number, b: number, c: number, d: number, across: number, down: number) =>
  mix(mix(a, b, across), mix(c, d, across), down);

/**
 * The paint at a pixel of the box, blended from its cell's corners unless an edge runs between
 * them. The next call overwrites it.
 */
export function paintOn(lattice: Lattice, x: number, y: number): Paint | undefined {
  const { box, step, blended } = lattice;
  const column = ((x - box.left) / step) | 0;
  const row = ((y - box.top) / step) | 0;
  const a = cornerOf(lattice, column, row);
  const b = cornerOf(lattice, column + 1, row);
  const c = cornerOf(lattice, column, row + 1);
  const d = cornerOf(lattice, column + 1, row + 1);
  const isOff =
    isWellOff(a, step) && isWellOff(b, step) && isWellOff(c, step) && isWellOff(d, step);
  if (!a || !b || !c || !d) return isOff ? undefined : lattice.paintAt(x, y);
  if (!isOff && !(isAlike(a, b) && isAlike(a, c) && isAlike(a, d))) return lattice.paintAt(x, y);
  const across = (x - box.left) / step - column;
  const down = (y - box.top) / step - row;
  for (let k = 0; k < 3; k++)
    blended.colour[k] = blend(a.colour[k], b.colour[k], c.colour[k], d.colour[k], across, down);
  blended.depth = blend(a.depth, b.depth, c.depth, d.depth, across, down);

  blended.clothed = a.clothed;
  blended.arm = a.arm;
  return blended;
}
