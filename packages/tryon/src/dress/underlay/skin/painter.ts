import { mix } from '../../../geometry/scalar.ts';
import type { Box } from '../../../raster/box.ts';
import type { Rgb } from '../../../raster/lab.ts';
import type { Mask } from '../../../raster/types.ts';

/** What a part of the body looks like at one pixel. */
export interface Paint {
  colour: Rgb;
  /** Pixels from the part's outline; negative outside. */
  depth: number;
  /** 1 on the plain under-layer and 0 on skin. */
  clothed: number;
  /** The region whose real outline gives way to the painted one near a cuff or hem. */
  trims: number | undefined;
  /** The one limb whose real skin it may cover, so that a hand resting on it is spared. Otherwise `trims`. */
  limb?: number;
  /** From 1 down to 0, where the model is too unsure to cover anything but bare backdrop. */
  sureness: number;
}

/** Undefined is well off the part. */
export type PaintAt = (x: number, y: number) => Paint | undefined;

/** A model of a part of the body without its clothes. */
export interface Painter {
  box: Box;
  paintAt: PaintAt;
  /** Where the part lies in front of the new cloth. */
  front?: Mask;
}

/** In levels of green: corners of a cell that differ by more than this have an edge between them. */
const SMOOTH = 22;

const isAlike = (one: Paint, other: Paint | undefined) =>
  other !== undefined &&
  one.clothed === other.clothed &&
  Math.abs(one.colour[1] - other.colour[1]) < SMOOTH;

const blend = (a: number, b: number, c: number, d: number, across: number, down: number) =>
  mix(mix(a, b, across), mix(c, d, across), down);

/**
 * Paints only the corners of cells `step` pixels wide, and blends between them wherever that is smooth. The paint that
 * it gives is overwritten by the next call.
 */
export function onLattice(paintAt: PaintAt, box: Box, step: number): PaintAt {
  const columns = Math.ceil(box.width / step) + 1;
  const known = new Uint8Array(columns * (Math.ceil(box.height / step) + 1));
  const corners = new Array<Paint | undefined>(known.length).fill(undefined);
  const cornerAt = (column: number, row: number) => {
    const i = row * columns + column;
    if (!known[i]) corners[i] = paintAt(box.left + column * step, box.top + row * step);
    known[i] = 1;
    return corners[i];
  };
  const blended: Paint = {
    colour: [0.5, 0.5, 0.5],
    depth: 0.5,
    clothed: 0,
    trims: undefined,
    limb: undefined,
    sureness: 0.5,
  };
  let [lastColumn, lastRow, isSmooth] = [-1, -1, false];
  let a: Paint | undefined, b: Paint | undefined, c: Paint | undefined, d: Paint | undefined;
  return (x, y) => {
    const column = ((x - box.left) / step) | 0;
    const row = ((y - box.top) / step) | 0;
    if (column !== lastColumn || row !== lastRow) {
      lastColumn = column;
      lastRow = row;
      a = cornerAt(column, row);
      b = cornerAt(column + 1, row);
      c = cornerAt(column, row + 1);
      d = cornerAt(column + 1, row + 1);
      isSmooth = a !== undefined && isAlike(a, b) && isAlike(a, c) && isAlike(a, d);
    }
    if (!isSmooth || !a || !b || !c || !d) return (a ?? b ?? c ?? d) && paintAt(x, y);
    const across = (x - box.left) / step - column;
    const down = (y - box.top) / step - row;
    for (let k = 0; k < 3; k++)
      blended.colour[k] = blend(a.colour[k], b.colour[k], c.colour[k], d.colour[k], across, down);
    blended.depth = blend(a.depth, b.depth, c.depth, d.depth, across, down);
    blended.sureness = blend(a.sureness, b.sureness, c.sureness, d.sureness, across, down);
    blended.clothed = a.clothed;
    blended.trims = a.trims;
    blended.limb = a.limb;
    return blended;
  };
}
