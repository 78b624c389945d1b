import { type Body, Region } from '../../../body/types.ts';
import { clamp } from '../../../geometry/scalar.ts';
import { median } from '../../../geometry/series.ts';
import { blur } from '../../../raster/blur.ts';
import type { Box } from '../../../raster/box.ts';
import { type Coarse, coarseAt } from '../../../raster/coarse.ts';
import { fieldOf, newMask, newPicture } from '../../../raster/create.ts';
import { fillUnknown } from '../../../raster/fill.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { pointOf } from '../../../raster/resample.ts';
import type { Mask, Picture } from '../../../raster/types.ts';
import { colourOf, foldInto, medianRgb, rgbGap, setPixel } from '../pixels.ts';

/** In spans: the strip below the worn top that lies in its shadow. */
export const SHADOW = 0.04;
/** In spans: the cells that the cloth's broad colour is worked out on, and how far it is smoothed. */
const BROAD = { cell: 0.02, softness: 0.04 };
/** Cloth has panels of other colours if a `share` of it is this many `levels` off its usual one. */
const PANELS = { share: 0.2, levels: 100, softness: 0.015 };
/** In spans: the weave is copied from a band this deep, which starts below the waistband if it can. */
const BAND = { depth: 0.22, least: 0.05, waistband: 0.12 };
/** Copied detail stays within this many times the weave's usual contrast, which drops buttons and rivets. */
const MOST_DETAIL = 5;
/** In pixels: the cloth's edge is tinted by what lies beside it. */
const FRINGE = 3;

const isClean = ({ regions: { width, data }, span }: Body, i: number) =>
  data[i] === Region.LowerCloth &&
  data[i - FRINGE] === Region.LowerCloth &&
  data[i + FRINGE] === Region.LowerCloth &&
  data[i - Math.ceil(SHADOW * span) * width] === Region.LowerCloth &&
  (data[i + FRINGE * width] ?? Region.LowerCloth) === Region.LowerCloth;

/** Panels run up the leg, so if there are any, each column carries its own colour upwards. In place. */
function carryPanelsUp(colours: Picture, { data: known }: Mask): boolean {
  const seen = [...known.keys()].filter((i) => known[i]).map((i) => colourOf(colours, i));
  const usual = medianRgb(seen);
  const others = seen.filter((colour) => rgbGap(colour, usual) > PANELS.levels);
  if (others.length <= PANELS.share * seen.length) return false;
  for (let cell = known.length - 1; cell >= colours.width; cell--) {
    const above = cell - colours.width;
    if (!known[cell] || known[above]) continue;
    setPixel(colours, above, colourOf(colours, cell), 1);
    known[above] = 255;
  }
  return true;
}

/** The lower garment's colour without its weave, spread over the whole box; one field a channel. */
function broadColourOf(body: Body, box: Box): Coarse[] {
  const step = Math.max(2, Math.round(BROAD.cell * body.span));
  const cells = { width: Math.ceil(box.width / step), height: Math.ceil(box.height / step) };
  const [colours, known] = [newPicture(cells), newMask(cells)];
  for (let cell = 0; cell < known.data.length; cell++) {
    const { x, y } = pointOf(cells, cell);
    const i = (box.top + y * step) * body.photo.width + box.left + x * step;
    if (!isClean(body, i)) continue;
    setPixel(colours, cell, colourOf(body.photo, i), 1);
    known.data[cell] = 255;
  }
  const isPanelled = carryPanelsUp(colours, known);
  const { data } = fillUnknown(colours, known);
  const sigma = ((isPanelled ? PANELS.softness : BROAD.softness) * body.span) / step;
  return [0, 1, 2].map((k) => ({
    ...blur(
      fieldOf(cells, (i) => data[4 * i + k]),
      sigma,
    ),
    step,
  }));
}

/** The first stretch of clean cloth down a column, if it is deep enough to copy. */
function bandIn(body: Body, box: Box, x: number) {
  const { span, photo } = body;
  const bottom = box.top + box.height;
  let top = box.top;
  while (top < bottom && !isClean(body, top * photo.width + x)) top++;
  let end = top;
  const furthest = Math.min(bottom, top + (BAND.waistband + BAND.depth) * span);
  while (end < furthest && isClean(body, end * photo.width + x)) end++;
  const skipped = Math.floor(clamp(end - top - 2 * BAND.least * span, 0, BAND.waistband * span));
  return end - top > BAND.least * span ? { x, top: top + skipped, depth: end - top - skipped } : [];
}

/** Gives the colour that the lower garment would have anywhere in a box, if any of it shows there. */
export function lowerClothIn(body: Body, box: Box): ((x: number, y: number) => Rgb) | undefined {
  const { width, data } = body.photo;
  const columns = Array.from({ length: box.width }, (_, n) => box.left + n);
  const bands = columns.flatMap((x) => bandIn(body, box, x));
  if (bands.length === 0) return undefined;
  const broad = broadColourOf(body, box);
  const detailAt = (x: number, y: number) => {
    const green = 4 * (y * width + x) + 1;
    return data[green] - (data[green - 4 * FRINGE] + data[green] + data[green + 4 * FRINGE]) / 3;
  };
  const most = MOST_DETAIL * median(bands.map(({ x, top }) => Math.abs(detailAt(x, top))));
  // A column that shows none of the cloth borrows from the far side of the nearest one that does.
  const nearest = (x: number) => bands.find((band) => band.x >= x) ?? bands[bands.length - 1];
  const sources = columns.map((x) => nearest(2 * nearest(x).x - x));
  const repeat = Math.ceil(BAND.depth * body.span);
  return (x, y) => {
    const band = sources[x - box.left];
    const row = band.top + (foldInto(y, repeat) % band.depth);
    const detail = clamp(detailAt(band.x, row), -most, most);
    const at = (k: number) => coarseAt(broad[k], x - box.left, y - box.top) + detail;
    return [at(0), at(1), at(2)];
  };
}
