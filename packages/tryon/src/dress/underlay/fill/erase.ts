import { type Body, Region, isArm } from '../../../body/types.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { coarseAt, coarsen } from '../../../raster/coarse.ts';
import { newMask } from '../../../raster/create.ts';
import { dilate } from '../../../raster/morphology.ts';
import { eachCovered } from '../../../raster/runs.ts';
import { without } from '../../../raster/sets.ts';
import type { Canvas } from '../canvas.ts';
import { blendPixel } from '../pixels.ts';
import { backdropBrush, clearOf, rimOf } from './backdrop.ts';

/** In pixels: an arm's soft edge lies this far outside its label. */
const SOFT_EDGE = 2;
/** How much of a renewed pixel is the renewed pixel above it. For speed, every other row only repeats that. */
const ROW_BLEND = 0.35;
/** Out of 255: with this much erased round it, the rim starts to be renewed, is `fully`, and is a `cuff`. */
const NEARNESS = { least: 3, fully: 25, cuff: 50 };

/** Replaces what is gone, and the rim round it, with the backdrop, wherever that can show. In place. */
export function eraseToBackdrop({ picture, gone, hidden }: Canvas, body: Body): void {
  const rim = rimOf(body.span);
  const { width, data: regions } = body.regions;
  const brush = backdropBrush(picture, body);
  const step = Math.round(rim / 2);
  const near = { ...boxBlur(coarsen(gone, step, 0, 2), 2), step };
  const isKeptArm = (i: number) => isArm(regions[i]) && !gone.data[i];
  const isBesideArm = (i: number) =>
    isKeptArm(i - SOFT_EDGE) ||
    isKeptArm(i + SOFT_EDGE) ||
    isKeptArm(i - SOFT_EDGE * width) ||
    isKeptArm(i + SOFT_EDGE * width);
  const renewed = newMask(gone).data;
  eachCovered(without(without(dilate(gone, rim), hidden), clearOf(body)), (i, x, y) => {
    let share = 1;
    if (regions[i] === Region.Background) {
      const nearness = coarseAt(near, x, y);
      if (nearness <= NEARNESS.cuff && isBesideArm(i)) return;
      share = smoothstep(NEARNESS.least, NEARNESS.fully, nearness);
      if (share === 0) return;
    } else if (!gone.data[i]) return;
    // Each row is mirrored about its own edge, which combs the backdrop unless rows are blended.
    const isRepeat = y % 2 === 1 && renewed[i - width];
    if (!isRepeat) brush(i, share);
    if (renewed[i - width])
      blendPixel(picture, i, picture, i - width, (isRepeat ? 1 : ROW_BLEND) * share);
    renewed[i] = 1;
  });
}
