import { type Body, Region, isArm } from '../../../body/types.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { asCoarse, coarsen, readRow } from '../../../raster/coarse.ts';
import { runsWithin } from '../../../raster/runs.ts';
import { oncePerBody } from '../../once-per-body.ts';
import type { Canvas } from '../canvas.ts';
import { blendPixel } from '../pixels.ts';
import { regionRunsOf } from '../region-runs.ts';
import { backdropBrush } from './backdrop.ts';
import { clearOf, rimOf } from './clear.ts';

/** In pixels: an arm's soft edge lies this far outside its label. */
const SOFT_EDGE = 2;
/** How much of a renewed pixel is the renewed pixel above it. For speed, every other row only repeats that. */
const ROW_BLEND = 0.35;
/** Out of 255: with this much erased round it, the rim starts to be renewed, is `fully`, and is a `cuff`. */
const NEARNESS = { least: 3, fully: 25, cuff: 50 };

const rimRunsOf = oncePerBody((body) =>
  runsWithin(regionRunsOf(body)[Region.Background], clearOf(body), false),
);

/** Replaces what is gone, and the rim round it, with the backdrop, wherever that can show. In place. */
export function eraseToBackdrop({ picture, gone, bared, hidden }: Canvas, body: Body): void {
  const rim = rimOf(body.span);
  const { width, data: regions } = body.regions;
  const brush = backdropBrush(picture, body);
  const step = Math.round(0.8 * rim);
  const near = asCoarse(boxBlur(coarsen(gone, step, 0, 2), 1), step);
  const isKeptArm = (i: number) => isArm(regions[i]) && !gone.data[i];
  const isBesideArm = (i: number) =>
    isKeptArm(i - SOFT_EDGE) ||
    isKeptArm(i + SOFT_EDGE) ||
    isKeptArm(i - SOFT_EDGE * width) ||
    isKeptArm(i + SOFT_EDGE * width);
  const rims = runsWithin(runsWithin(rimRunsOf(body), hidden, false), gone, false);
  const runs = [...rims, ...bared].sort((a, b) => a.y - b.y);
  const renewedIn = new Int32Array(width).fill(-2);
  const nearness = new Float32Array(width);
  for (const { y, from, to } of runs) {
    const isRim = !gone.data[y * width + from];
    if (isRim) readRow(near, from, y, nearness.subarray(from, to));
    for (let x = from, i = y * width + from; x < to; x++, i++) {
      const share = isRim ? smoothstep(NEARNESS.least, NEARNESS.fully, nearness[x]) : 1;
      if (share === 0 || (isRim && nearness[x] <= NEARNESS.cuff && isBesideArm(i))) continue;
      // Each row is mirrored about its own edge, which combs the backdrop unless rows are blended.
      const follows = renewedIn[x] === y - 1;
      const isRepeat = follows && y % 2 === 1;
      if (!isRepeat) brush(i, share);
      if (follows) blendPixel(picture, i, picture, i - width, (isRepeat ? 1 : ROW_BLEND) * share);
      renewedIn[x] = y;
    }
  }
}
