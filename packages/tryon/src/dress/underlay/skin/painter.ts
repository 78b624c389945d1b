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
  /** From 1 down to 0, where the model is too unsure to cover anything but bare backdrop. */
  sureness: number;
}

/** Undefined is well off the part. */
type PaintAt = (x: number, y: number) => Paint | undefined;

/** A model of a part of the body without its clothes. */
export interface Painter {
  box: Box;
  paintAt: PaintAt;
  /** Where the part lies in front of the new cloth. */
  front?: Mask;
}

/** In levels of green: corners of a cell that differ by more than this have an edge between them. */
const SMOOTH = 14;

const isAlike = (one: Paint, other: Paint | undefined): other is Paint =>
  other !== undefined &&
  one.clothed === other.clothed &&
  one.trims === other.trims &&
  Math.abs(one.colour[1] - other.colour[1]) < SMOOTH;

/** Paints only the corners of cells `step` pixels wide, and blends between them wherever that is smooth. */
export function onLattice(paintAt: PaintAt, box: Box, step: number): PaintAt {
  const columns = Math.ceil(box.width / step) + 1;
  const known = new Uint8Array(columns * (Math.ceil(box.height / step) + 1));
  const corners = new Array<Paint | undefined>(known.length);
  const cornerAt = (column: number, row: number) => {
    const i = row * columns + column;
    if (!known[i]) corners[i] = paintAt(box.left + column * step, box.top + row * step);
    known[i] = 1;
    return corners[i];
  };
  const blend = (a: number, b: number, c: number, d: number, across: number, down: number) =>
    mix(mix(a, b, across), mix(c, d, across), down);
  return (x, y) => {
    const column = ((x - box.left) / step) | 0;
    const row = ((y - box.top) / step) | 0;
    const a = cornerAt(column, row);
    const b = cornerAt(column + 1, row);
    const c = cornerAt(column, row + 1);
    const d = cornerAt(column + 1, row + 1);
    if (!a && !b && !c && !d) return undefined;
    if (!a || !isAlike(a, b) || !isAlike(a, c) || !isAlike(a, d)) return paintAt(x, y);
    const across = (x - box.left) / step - column;
    const down = (y - box.top) / step - row;
    return {
      colour: [
        blend(a.colour[0], b.colour[0], c.colour[0], d.colour[0], across, down),
        blend(a.colour[1], b.colour[1], c.colour[1], d.colour[1], across, down),
        blend(a.colour[2], b.colour[2], c.colour[2], d.colour[2], across, down),
      ],
      depth: blend(a.depth, b.depth, c.depth, d.depth, across, down),
      clothed: a.clothed,
      trims: a.trims,
      sureness: blend(a.sureness, b.sureness, c.sureness, d.sureness, across, down),
    };
  };
}
