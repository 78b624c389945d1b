import { type Body, Region } from '../../../body/types.ts';
import { clamp, mix } from '../../../geometry/scalar.ts';
import { bridge, median, smoothSeries, valueAt } from '../../../geometry/series.ts';
import type { Box } from '../../../raster/box.ts';
import type { Mask } from '../../../raster/types.ts';
import type { Hips } from './hips.ts';
import { SHADOW } from './lower-cloth.ts';

/** Cloth is pulled up by at most this share of what shows of it above the crotch. */
export const MOST_PULL = 1.4;
/** In spans: the pull is worked out for strips this wide. */
const STRIP = 0.04;
/** In spans: a tail that hangs this much lower on one side is an open jacket's. */
const LOPSIDED = 0.25;
/** The pull dies away over this many times its own length, if there is room. */
const SLACK = 4;

/** How one column of the lower garment is pulled up: `by` so many rows at the `hem`, and not at all from `end` on. */
export interface Pull {
  hem: number;
  by: number;
  end: number;
  /** Whether that falls short of the hem, so that some cloth has to be made up. */
  isShort: boolean;
}

/** The rows where a column comes out from under the new cloth, and where its lower garment begins. */
function dropIn({ regions }: Body, hidden: Mask, box: Box, x: number) {
  const { width, data } = regions;
  const bottom = box.top + box.height;
  let hem = bottom - 1;
  while (hem > box.top && !hidden.data[hem * width + x]) hem--;
  let top = hem;
  while (top < bottom && data[top * width + x] !== Region.LowerCloth) top++;
  const isSeen = top === hem || data[(top - 2) * width + x] === Region.UpperCloth;
  return hem > box.top && top < bottom && isSeen ? { hem, top } : undefined;
}

/** For each column of the box, the pull that brings the lower garment's top to the new hem. */
export function pullsOf(body: Body, hidden: Mask, box: Box, hips: Hips, crotch: number): Pull[] {
  const { span } = body;
  const strip = Math.ceil(STRIP * span);
  const [left, right] = [hips.left.smooth[0], hips.right.smooth[0]];
  const count = Math.max(2, Math.floor((right - left) / strip));
  const drops = Array.from({ length: count }, (_, n) =>
    dropIn(body, hidden, box, Math.round(mix(left, right, (n + 0.5) / count))),
  );
  const hems = smoothSeries(
    bridge(
      drops.map((drop) => drop?.hem),
      box.top,
    ),
    8,
  );
  const seen = bridge(
    drops.map((drop) => drop && drop.top - drop.hem),
    0,
  );
  const halves = [seen.slice(0, count >> 1), seen.slice(count >> 1)].map(median);
  // The hidden half is then mirrored from the other.
  const gaps =
    Math.abs(halves[0] - halves[1]) > LOPSIDED * span ? seen.map(() => Math.min(...halves)) : seen;
  const needs = smoothSeries(
    gaps.map((_, n) => Math.max(...gaps.slice(Math.max(0, n - 2), n + 3)) + SHADOW.close * span),
    16,
  );
  return Array.from({ length: box.width }, (_, n) => {
    const at = ((box.left + n - left) / (right - left)) * count - 0.5;
    const [hem, need] = [valueAt(hems, at), valueAt(needs, at)];
    const by = clamp(MOST_PULL * (crotch - hem - need), 0, need);
    return {
      hem,
      by,
      end: Math.min(crotch, hem + SLACK * need),
      isShort: need - by > SHADOW.loose * span,
    };
  });
}
