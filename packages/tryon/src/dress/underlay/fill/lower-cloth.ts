import { type Body, Region } from '../../../body/types.ts';
import { noise } from '../../../geometry/noise.ts';
import { point } from '../../../geometry/point.ts';
import { bump, clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { bridge, median, smoothSeries, steps, valueAt } from '../../../geometry/series.ts';
import { blur, boxBlur } from '../../../raster/blur.ts';
import type { Box } from '../../../raster/box.ts';
import { type Coarse, coarseAt } from '../../../raster/coarse.ts';
import { fieldOf, newMask, newPicture } from '../../../raster/create.ts';
import { fillUnknown } from '../../../raster/fill.ts';
import { lumaAt, type Rgb } from '../../../raster/lab.ts';
import { indexAt, pointOf, sample } from '../../../raster/resample.ts';
import type { Field } from '../../../raster/types.ts';
import { colourOf, mixRgb, sampleColour, setPixel } from '../pixels.ts';
import type { Hips } from './hips.ts';

/** In spans: the strip below the worn top that lies in its shadow, which is deeper under a `loose` tail. */
export const SHADOW = { close: 0.04, loose: 0.12 };
/** In spans: the cells that the cloth's broad colour is worked out on, and how far it is smoothed. */
const BROAD = { cell: 0.02, softness: 0.04 };
/** The weave is measured at this many places each way, and made up as noise this many times as strong. */
const WEAVE = { samples: 30, gain: 1.3 };
/** In pixels: the cloth's edge is tinted by what lies beside it. */
const FRINGE = 3;

/** Cloth darkens by `shade` within `width` spans of the hips' outline, as it turns away. */
const ROUNDING = { shade: 0.1, width: 0.14 };
/** Made-up cloth has a `seam` down its middle, a crease at each `groin`, and `folds`: shares of light, and widths in spans. */
const SEAM = { shade: 0.11, width: 0.008 };
const GROIN = { shade: 0.1, width: 0.03, slope: 0.75, reach: 0.4, above: 0.14 };
const FOLDS = { shade: 0.035, width: 0.07, length: 0.3 };

/** In spans: the real cloth is reflected upwards this far, so that its folds run on. */
const REFLECTED = 0.3;
/** In levels: borrowed cloth is relit by at most this much. More would be a print, and not the light. */
const MOST_RELIT = 22;
/** The top of the real cloth is found in this many columns. */
const COLUMNS = 48;

const isClean = ({ regions: { width, data }, span }: Body, i: number, shadow: number) =>
  data[i] === Region.LowerCloth &&
  data[i - FRINGE] === Region.LowerCloth &&
  data[i + FRINGE] === Region.LowerCloth &&
  data[i - Math.ceil(shadow * span) * width] === Region.LowerCloth &&
  (data[i + FRINGE * width] ?? Region.LowerCloth) === Region.LowerCloth;

/** The lower garment's colour without its weave, spread over the whole box; one field a channel. */
function broadColourOf(body: Body, box: Box, shadow: number): Coarse[] {
  const step = Math.max(2, Math.round(BROAD.cell * body.span));
  const cells = { width: Math.ceil(box.width / step), height: Math.ceil(box.height / step) };
  const [colours, known] = [newPicture(cells), newMask(cells)];
  for (let cell = 0; cell < known.data.length; cell++) {
    const { x, y } = pointOf(cells, cell);
    const i = (box.top + y * step) * body.photo.width + box.left + x * step;
    if (!isClean(body, i, shadow)) continue;
    setPixel(colours, cell, colourOf(body.photo, i), 1);
    known.data[cell] = 255;
  }
  const { data } = fillUnknown(colours, known);
  const sigma = (BROAD.softness * body.span) / step;
  return [0, 1, 2].map((k) => ({
    ...blur(
      fieldOf(cells, (i) => data[4 * i + k]),
      sigma,
    ),
    step,
  }));
}

/** The light on made-up cloth, `aside` of the middle and `up` from the crotch, in spans. */
function reliefAt(aside: number, up: number, inside: number): number {
  const out = Math.abs(aside);
  const offCrease = up - GROIN.above - GROIN.slope * out;
  const crease =
    bump(offCrease, GROIN.width) - 0.4 * bump(offCrease + 2 * GROIN.width, GROIN.width);
  return (
    1 -
    ROUNDING.shade * smoothstep(ROUNDING.width, 0, inside) -
    SEAM.shade *
      (bump(aside, SEAM.width) + 0.5 * bump(aside, 8 * SEAM.width) * smoothstep(0.4, 0.1, up)) -
    GROIN.shade * crease * smoothstep(GROIN.reach, 0, out) +
    FOLDS.shade * noise((aside - 0.4 * up * aside) / FOLDS.width, up / FOLDS.length)
  );
}

/** Gives the colour and the weave of the lower garment anywhere in a box, if any of it shows there. */
function plainClothIn(body: Body, box: Box, broad: Coarse[]) {
  const { photo } = body;
  const samples = steps(0, 1, WEAVE.samples)
    .flatMap((down) =>
      steps(0, 1, WEAVE.samples).map((across) =>
        point(box.left + across * box.width, box.top + down * box.height),
      ),
    )
    .map((p) => indexAt(photo, p))
    .filter((i) => isClean(body, i, SHADOW.close));
  if (samples.length === 0) return undefined;
  const weave =
    WEAVE.gain *
    median(samples.map((i) => Math.abs(lumaAt(photo.data, i) - lumaAt(photo.data, i + 2))));
  return (x: number, y: number): Rgb => {
    const detail = weave * noise(0.7 * x, 0.45 * y);
    const at = (k: number) => coarseAt(broad[k], x - box.left, y - box.top) + detail;
    return [at(0), at(1), at(2)];
  };
}

/** Out of 255: how far each pixel of a box is inside clean cloth. */
function trustIn(body: Body, box: Box, shadow: number) {
  const clean = newMask(box);
  for (let y = 0, i = 0; y < box.height; y++) {
    const row = (box.top + y) * body.photo.width + box.left;
    for (let x = 0; x < box.width; x++, i++)
      if (isClean(body, row + x, shadow)) clean.data[i] = 255;
  }
  return boxBlur(clean, 0.5 * SHADOW.close * body.span);
}

/** The first row of trusted cloth in each of `COLUMNS` across the box. */
function topsOf({ width, height, data }: Field, box: Box): number[] {
  const tops = steps(0, width - 1, COLUMNS).map((x) => {
    let y = 0;
    while (y < height && data[y * width + Math.round(x)] < 200) y++;
    return y < height ? box.top + y : undefined;
  });
  const known = bridge(tops, box.top);
  return smoothSeries(
    known.map((_, n) => median(known.slice(Math.max(0, n - 3), n + 4))),
    3,
  );
}

/**
 * Gives the colour that the lower garment would have anywhere in a box, if any of it shows there:
 * its own where that shows, or else the other hip's mirrored, or else made up.
 */
export function lowerClothIn(body: Body, box: Box, hips: Hips, crotch: number, shadow: number) {
  const { photo, span } = body;
  const broad = broadColourOf(body, box, shadow);
  const plainAt = plainClothIn(body, box, broad);
  if (!plainAt) return undefined;
  const trust = trustIn(body, box, shadow);
  const trustAt = (x: number, y: number) =>
    smoothstep(128, 250, sample(trust, x - box.left, y - box.top));
  const tops = topsOf(trust, box);
  // Only the detail is borrowed; the broad light stays that of the place where it goes.
  const borrow = (
    colour: Rgb,
    x: number,
    y: number,
    fromX: number,
    fromY: number,
    most: number,
  ) => {
    const share = most && most * trustAt(fromX, fromY);
    if (share === 0) return;
    const other = sampleColour(photo, fromX, fromY);
    for (let k = 0; k < 3; k++) {
      const light =
        coarseAt(broad[k], x - box.left, y - box.top) -
        coarseAt(broad[k], fromX - box.left, fromY - box.top);
      colour[k] = mix(colour[k], other[k] + clamp(light, -MOST_RELIT, MOST_RELIT), share);
    }
  };
  const hiddenAt = (x: number, y: number): Rgb => {
    const left = valueAt(hips.left.smooth, y - box.top);
    const right = valueAt(hips.right.smooth, y - box.top);
    const opposite = left + right - x;
    const light = reliefAt(
      (x - opposite) / 2 / span,
      (crotch - y) / span,
      Math.min(x - left, right - x) / span,
    );
    const above = Math.abs(valueAt(tops, ((x - box.left) / (box.width - 1)) * (COLUMNS - 1)) - y);
    const madeUp = smoothstep(0, REFLECTED * span, above);
    const colour = mixRgb([0, 0, 0], plainAt(x, y), mix(1, light, Math.sqrt(madeUp)));
    borrow(colour, x, y, x, y + 2 * above, 1 - madeUp);
    borrow(colour, x, y, opposite, y, 1);
    return colour;
  };
  return (x: number, y: number): Rgb => {
    const own = trustAt(x, y);
    if (own === 0) return hiddenAt(x, y);
    return own === 1
      ? sampleColour(photo, x, y)
      : mixRgb(hiddenAt(x, y), sampleColour(photo, x, y), own);
  };
}
