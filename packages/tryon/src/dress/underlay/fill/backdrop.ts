import { type Body, isArm, Region } from '../../../body/types.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import type { Rgb } from '../../../raster/lab.ts';
import type { Mask, Picture } from '../../../raster/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { blendColour, blendPixel, foldInto } from '../pixels.ts';
import { clearOf, isPastEdge, rimOf } from './clear.ts';
import { alongGrain, grainOf } from './follow-lines.ts';
import { hairBehindOf } from './hair-behind.ts';

/** In spans: how much backdrop is mirrored before the mirror turns back. */
const MIRRORED = 0.22;
/** Backdrops are mostly level (horizons, floors, benches), so looking up or down costs this much more. */
const UPRIGHT_COST = 2;
/** Backdrop whose `samples` along a line differ by `doubles` levels on average costs twice as much. */
const CHANGE = { samples: 3, doubles: 16 };
/** One steady line among busy ones is chance, so this share of the last line's change carries over. */
const LINGERS = 0.88;
/** Backdrop that costs this many times as much as the nearest has no say. */
const OUTWEIGHED = 2.5;
/** In pixels: the search for clear backdrop takes strides this long. */
const STRIDE = 3;
/** Mirroring combs a busy backdrop, so between these changes its lines are followed instead, and neighbours `blend`. */
const BUSY = { from: 0.7, to: 2, blend: 0.5 };
/** A speck is narrower than `width` pixels, and differs from plain backdrop by more than `levels`. */
const SPECK = { width: 9, levels: 8 };

const linesOf = oncePerBody((body: Body) => grainOf(body, clearOf(body)));

/** A stray hair or a speck on plain backdrop would be mirrored too, so the `edge` pixel stands in for it. */
function withoutSpeck({ data }: Picture, index: number, edge: number, stride: number): number {
  const beyond = data[4 * (index + SPECK.width * stride) + 1];
  const isPlain = Math.abs(beyond - data[4 * edge + 1]) < SPECK.levels;
  return isPlain && Math.abs(beyond - data[4 * index + 1]) > SPECK.levels ? edge : index;
}

/** How much the backdrop changes along a line. One that changes little is likely to run on behind the person. */
function changeAlong({ data }: Picture, edge: number, length: number, stride: number): number {
  let change = 0;
  for (let n = 1; n <= CHANGE.samples; n++) {
    const further = edge + Math.floor((n * length) / CHANGE.samples) * stride;
    change +=
      Math.abs(data[4 * further] - data[4 * edge]) +
      Math.abs(data[4 * further + 2] - data[4 * edge + 2]);
  }
  return change / (2 * CHANGE.samples * CHANGE.doubles);
}

/** The pixel of the lower garment that is mirrored into a pixel of arm, if that is what lies nearest beside it; or -1. */
function clothBeside({ regions: { data }, span }: Body, index: number): number {
  for (let n = 1; n < MIRRORED * span; n++) {
    for (const way of [-1, 1]) {
      const region = data[index + way * n];
      if (region === Region.Background) return -1;
      const mirrored = index + 2 * way * (n + STRIDE);
      if (region === Region.LowerCloth) return data[mirrored] === region ? mirrored : -1;
    }
  }
  return -1;
}

/** Hair that overhangs a pixel hides the backdrop above it; gives the clear pixel on a slant past the hair, or -1. */
function nookBeside({ regions: { width, data }, span }: Body, clear: Mask, index: number): number {
  const rim = Math.ceil(rimOf(span));
  const above = index - rim * width;
  const way = data[above + rim] === Region.Hair ? -1 : data[above - rim] === Region.Hair ? 1 : 0;
  for (let n = 1; way !== 0 && n < MIRRORED * span; n++) {
    const slanting = index + n * (way - width);
    if (clear.data[slanting]) return slanting;
  }
  return -1;
}

/** Whether the frame ends, or clear backdrop is met, within `reach` above or below; in ever longer leaps. */
function isClearNear({ data }: Mask, index: number, reach: number, leap: number): boolean {
  if (index < reach || index + reach >= data.length) return true;
  for (let away = leap; away < reach; away *= 2)
    if (data[index - away] || data[index + away]) return true;
  return data[index - reach] > 0 || data[index + reach] > 0;
}

/** Where clear backdrop begins, at one end of a stretch of a row or a column that the person hides. */
interface Shore {
  /** Its place along the line, which is off the frame if there is no backdrop that way. */
  at: number;
  index: number;
  /** What to add to an index to go further out, and how many times that can be done. */
  stride: number;
  room: number;
  change: number;
  cost: number;
}

/** Gives a function that finds the shores on both sides of a pixel; it remembers the last of each line. */
function shoreFinder(
  { photo, span }: Body,
  clear: Mask,
  stride: number,
  length: number,
  cost: number,
) {
  const shoreFrom = (start: number, from: number, way: number, beside?: Shore): Shore => {
    const isClear = (at: number) => at < 0 || at >= length || clear.data[start + at * stride] > 0;
    let at = from + way;
    while (!isClear(at)) at += way * STRIDE;
    while (at - way !== from && isClear(at - way)) at -= way;
    const [index, room] = [start + at * stride, way < 0 ? at : length - 1 - at];
    const reach = Math.min(room, Math.ceil(MIRRORED * span));
    const own = room < 0 ? Infinity : changeAlong(photo, index, reach, way * stride);
    const isNext = beside && beside.room >= 0 && Math.abs(beside.at - at) < reach;
    const lingering = isNext ? LINGERS * beside.change : 0;
    const change = Math.max(own, lingering);
    return { at, index, stride: way * stride, room, change, cost: cost * (1 + change) };
  };
  const known = new Array<[Shore, Shore] | undefined>(clear.data.length / length);
  return (line: number, at: number, index: number) => {
    const shores = known[line];
    if (shores && shores[0].at < at && at < shores[1].at) return shores;
    const start = index - at * stride;
    const before = known[line - 1] ?? known[line - 2];
    return (known[line] = [
      shoreFrom(start, at, -1, before?.[0]),
      shoreFrom(start, at, 1, before?.[1]),
    ]);
  };
}

/**
 * Gives a function that moves a pixel towards what is likely behind the person: the backdrop
 * beside them, mirrored inwards so that its grain and its level lines carry on.
 */
export function backdropBrush(
  picture: Picture,
  body: Body,
): (index: number, share: number) => void {
  const { photo, span } = body;
  const { width, height, data } = photo;
  const regions = body.regions.data;
  const clear = clearOf(body);
  const turn = Math.ceil(MIRRORED * span);
  const hairAbove = hairBehindOf(body);
  const inRow = shoreFinder(body, clear, 1, width, 1);
  const inColumn = shoreFinder(body, clear, width, height, UPRIGHT_COST);
  const leap = Math.ceil(rimOf(span)) * width;
  let last = -1;
  return (index, share) => {
    if (clear.data[index]) return;
    const hair = hairAbove(index);
    if (hair >= 0) return blendPixel(picture, index, photo, hair, share);
    const beside = isArm(regions[index])
      ? clothBeside(body, index)
      : nookBeside(body, clear, index);
    if (beside >= 0) return blendPixel(picture, index, photo, beside, share);
    const y = (index / width) | 0;
    const x = index - y * width;
    const row = inRow(y, x, index);
    const sideways = Math.min((x - row[0].at) * row[0].cost, (row[1].at - x) * row[1].cost);
    // Columns are slow to search, so a few looks each way first tell whether they can have a say.
    const reach = Math.ceil(Math.min(height, (OUTWEIGHED * sideways) / UPRIGHT_COST)) * width;
    const column = isClearNear(clear, index, reach, leap) ? inColumn(x, y, index) : undefined;
    const nearest = column
      ? Math.min(sideways, (y - column[0].at) * column[0].cost, (column[1].at - y) * column[1].cost)
      : sideways;
    if (nearest === Infinity) return;
    let doubt = 0;
    let total = 0;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let way = 0; way < (column ? 4 : 2); way++) {
      const {
        at,
        index: edge,
        stride,
        room,
        change,
        cost,
      } = (column && way > 1 ? column : row)[way & 1];
      const gap = Math.abs((way < 2 ? x : y) - at);
      const nearness = nearest / (gap * cost);
      if (nearness * OUTWEIGHED < 1) continue;
      const mirrored = edge + Math.min(room, foldInto(gap, turn)) * stride;
      const from = 4 * (clear.data[mirrored] ? withoutSpeck(photo, mirrored, edge, stride) : edge);
      const weight = nearness * nearness * nearness * nearness;
      total += weight;
      doubt += weight * change;
      red += weight * data[from];
      green += weight * data[from + 1];
      blue += weight * data[from + 2];
    }
    const colour: Rgb = [red / total, green / total, blue / total];
    const busy = smoothstep(BUSY.from, BUSY.to, doubt / total);
    if (busy > 0 && isPastEdge(body, index))
      return blendColour(picture, index, colour, share * (1 - busy));
    const behind = busy > 0 ? alongGrain(body, linesOf(body), x, y, colour, busy) : colour;
    blendColour(picture, index, behind, share);
    if (busy > 0 && last === index - 1)
      blendPixel(picture, index, picture, last, BUSY.blend * busy * share);
    last = index;
  };
}
