import { type Body, Region } from '../../body/types.ts';
import { boundsOf, crop } from '../../raster/box.ts';
import { coarseBlur, readRow } from '../../raster/coarse.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { inpaint } from '../../raster/inpaint.ts';
import { dilate, erode } from '../../raster/morphology.ts';
import { eachCovered, runsOf } from '../../raster/runs.ts';
import { intersection, union, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { shade } from '../light/shadow.ts';
import { oncePerBody } from '../once-per-body.ts';

/** In spans: the backdrop this near worn cloth holds its fringe and its shadow, and goes with it. */
const RIM = { spans: 0.03, leastPixels: 5 };
/** In spans: the spacing of the patches that make up backdrop. */
const PATCH = 0.05;
/** Backdrops are mostly level (horizons, floors, benches), so a patch is better moved sideways. */
const TOLL = { x: 2, y: 14 };
/** Kept cloth darkens by this share towards an outline that it was given, over about `reach` spans. */
const ROUNDING = { depth: 0.55, reach: 0.035 };

const rimOf = (span: number) => Math.max(RIM.leastPixels, RIM.spans * span);

const backdropOf = oncePerBody((body: Body) => {
  const all = maskOfLabels(body.regions, Region.Background);
  return { all, clear: erode(all, 0.8 * rimOf(body.span)) };
});

/** Replaces what is gone, and the rim round it, with backdrop wherever that can show. In place. */
export function eraseToBackdrop(picture: Picture, body: Body, gone: Mask, hidden: Mask): Mask {
  const { all, clear } = backdropOf(body);
  const rim = intersection(dilate(gone, rimOf(body.span)), all);
  const hole = without(union(gone, rim), hidden);
  const cell = Math.max(4, Math.round(PATCH * body.span));
  inpaint(picture, hole, without(clear, hole), { cell, toll: TOLL });
  return hole;
}

/** Shades cloth where it turns away at a new outline, in place, so that it does not look cut out. */
export function roundOff(picture: Picture, { span }: Body, cloth: Mask, backdrop: Mask): void {
  const box = boundsOf(backdrop, 3 * ROUNDING.reach * span);
  if (!box) return;
  const nearness = coarseBlur(crop(backdrop, box), ROUNDING.reach * span, 2);
  const row = new Float32Array(box.width);
  for (const { y, from, to } of runsOf(crop(cloth, box))) {
    readRow(nearness, 0, y, row, from, to);
    for (let x = from, i = (box.top + y) * picture.width + box.left + x; x < to; x++, i++)
      if (row[x] > 3) shade(picture.data, 4 * i, (ROUNDING.depth * Math.min(row[x], 128)) / 255);
  }
}

/** Blurs the steps out of the outline of what was filled, in place. */
export function softenOutline({ width, height, data }: Picture, filled: Mask, hidden: Mask): void {
  const edge = without(without(dilate(filled, 1.5), erode(filled, 1)), dilate(hidden, 1));
  const blurred: number[] = [];
  eachCovered(edge, (i, x, y) => {
    if (x === 0 || y === 0 || x === width - 1 || y === height - 1) return;
    for (let at = 4 * i; at < 4 * i + 3; at++) {
      const across = (from: number) => data[from - 4] + 2 * data[from] + data[from + 4];
      blurred.push(at, (across(at - 4 * width) + 2 * across(at) + across(at + 4 * width) + 8) >> 4);
    }
  });
  for (let n = 0; n < blurred.length; n += 2) data[blurred[n]] = blurred[n + 1];
}
