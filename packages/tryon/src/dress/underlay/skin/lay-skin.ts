import { type Body, isArm, Region } from '../../../body/types.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { boundsOf } from '../../../raster/box.ts';
import { newMask } from '../../../raster/create.ts';
import { dilate } from '../../../raster/morphology.ts';
import { type Run, runsOf, runsWithin } from '../../../raster/runs.ts';
import type { Mask } from '../../../raster/types.ts';
import type { UnderlayRequest } from '../../types.ts';
import type { Canvas } from '../canvas.ts';
import { backdropBrush } from '../fill/backdrop.ts';
import { rimOf } from '../fill/clear.ts';
import { type Lattice, newLattice, paintOn } from './lattice.ts';
import type { Paint, Painter } from './painter.ts';
import {
  type Away,
  awayAt,
  covers,
  isSkin,
  matchedToSkin,
  measureAway,
  SEAM,
  seamOn,
} from './seam.ts';
import { grainAt, textureOf } from './texture.ts';

/** In pixels: skin is painted this far under the new cloth's edge. */
const UNDER_EDGE = 3;
/** In spans: a speck is narrower than this. */
const STRAY = 0.03;
/** In spans: skin is modelled on cells of this size. */
const CELL = 0.013;

/** The erased cloth that will show inside the painter's box. */
function baredPart(
  { gone, hidden }: Canvas,
  { body, sleeveCover }: UnderlayRequest,
  { box, front }: Painter,
) {
  const rows = Array.from({ length: box.height }, (_, n) => ({
    y: box.top + n,
    from: box.left,
    to: box.left + box.width,
  }));
  const erased = runsWithin(rows, gone);
  const bared = newMask(gone);
  for (const { y, from, to } of [
    ...runsWithin(erased, hidden, false),
    ...(front ? runsWithin(erased, front) : []),
  ]) {
    for (let i = y * gone.width + from; i < y * gone.width + to; i++)
      if (sleeveCover.data[i] < 255 && !isArm(body.regions.data[i])) bared.data[i] = 255;
  }
  return bared;
}

/** All that laying one pixel needs. */
interface Work {
  canvas: Canvas;
  body: Body;
  softness: number;
  lattice: Lattice;
  away: Away;
  texture: Float32Array;
  front: Mask | undefined;
  /** `front`, and a little more. */
  overFilled: Mask | undefined;
  erase: (index: number, share: number) => void;
}

function lay(
  { canvas, texture }: Work,
  i: number,
  x: number,
  y: number,
  { colour }: Paint,
  share: number,
) {
  const { data } = canvas.picture;
  const grain = grainAt(texture, x, y);
  for (let k = 0; k < 3; k++)
    data[4 * i + k] = mix(data[4 * i + k], clamp(colour[k] + grain, 0, 255), share) + 0.5;
}

function claim({ canvas, front }: Work, i: number) {
  canvas.backdrop.data[i] = 0;
  if (front?.data[i]) canvas.paintedFront.data[i] = 255;
}

function layOnErased(work: Work, i: number, x: number, y: number): void {
  const isOpen = work.canvas.backdrop.data[i] > 0;
  // What has already been filled in lies in front of a limb that hangs behind it.
  if (!isOpen && !work.overFilled?.data[i]) return;
  const paint = paintOn(work.lattice, x, y);
  if (!paint || paint.depth <= -work.softness || (paint.sureness === 0 && !isOpen)) return;
  const alpha = smoothstep(-work.softness, work.softness, paint.depth);
  lay(work, i, x, y, paint, alpha);
  if (alpha > 0.5) claim(work, i);
}

/** Whether a pixel of skin has hardly any of its kind round it, and so is a bit of the old cloth's edge. */
function isStray({ body: { regions, span }, canvas: { gone } }: Work, i: number): boolean {
  const reach = Math.ceil(STRAY * span);
  let company = 0;
  for (let down = -reach; down <= reach; down += reach) {
    for (let at = i + down * gone.width - reach, n = 0; n < 3; n++, at += reach)
      if (regions.data[at] === regions.data[i] && !gone.data[at]) company++;
  }
  return company < 3;
}

/** A cuff's dark inside often passes for skin, and its shadow for backdrop. Both stick out beside the painted limb. */
function sticksOut(work: Work, i: number, { trims, limb = trims, depth }: Paint): boolean {
  const region = work.body.regions.data[i];
  if (region === Region.LowerCloth) return false;
  if (region === Region.Background) return limb !== undefined && depth > -rimOf(work.body.span);
  return region === trims || isStray(work, i);
}

/** Paints over the real skin beside erased cloth, and makes its outline follow the painted one. */
function layOnSeam(work: Work, i: number, x: number, y: number): void {
  const region = work.body.regions.data[i];
  const isBackdrop =
    region === Region.Background || (region === Region.LowerCloth && work.overFilled?.data[i]);
  if (!isBackdrop && !isSkin(region)) return;
  const isOnTrunk = isBackdrop || region === Region.TorsoSkin;
  if (isOnTrunk && work.canvas.hidden.data[i] && !work.front?.data[i]) return;
  const seam = seamOn(work.body, region);
  const share = smoothstep(seam, SEAM.whole * seam, awayAt(work.away, x, y));
  const paint = share > 0 && paintOn(work.lattice, x, y);
  if (!paint || paint.sureness === 0 || !covers(paint, region)) return;
  const alpha = smoothstep(-work.softness, work.softness, paint.depth);
  // A half-changed outline would be a ghost, so it changes sooner than the colour.
  const firmly = Math.min(1, 3 * share);
  const isRedrawn = alpha < 1 && sticksOut(work, i, paint);
  if (isRedrawn) {
    work.erase(i, firmly * paint.sureness);
    work.canvas.backdrop.data[i] = 255;
  }
  // Real skin is never covered by the under-layer.
  const shown = (isBackdrop || isRedrawn ? firmly : share) * paint.sureness * (1 - paint.clothed);
  if (alpha > 0) lay(work, i, x, y, paint, alpha * shown);
  if (alpha > 0.5 && (!isBackdrop || firmly > 0.5)) claim(work, i);
  if (isRedrawn || alpha * shown > 0.1) work.canvas.repainted.data[i] = 255;
}

function layRuns(work: Work, runs: Run[], layPixel: typeof layOnSeam): void {
  const { width } = work.canvas.gone;
  for (const { y, from, to } of runs)
    for (let x = from; x < to; x++) layPixel(work, y * width + x, x, y);
}

/** Paints a part of the body where its old cloth is gone, fading into the real skin beside it. */
export function laySkin(canvas: Canvas, request: UnderlayRequest, painter: Painter): void {
  const { body, scene } = request;
  const bared = baredPart(canvas, request, painter);
  const box = boundsOf(bared, (SEAM.limb + 3 * CELL) * body.span);
  if (!box) return;
  const step = Math.ceil(CELL * body.span);
  const away = measureAway(bared, box, step);
  const work: Work = {
    canvas,
    body,
    softness: scene.softness,
    lattice: newLattice(matchedToSkin(painter.paintAt, body, canvas.gone, away), box, step),
    away,
    texture: textureOf(body),
    front: painter.front,
    overFilled: painter.front && dilate(painter.front, UNDER_EDGE),
    erase: backdropBrush(canvas.picture, body),
  };
  const near = (reach: number, isGone: boolean) =>
    runsWithin(runsOf(dilate(bared, reach)), canvas.gone, isGone);
  layRuns(work, near(UNDER_EDGE, true), layOnErased);
  layRuns(work, near(SEAM.limb * body.span, false), layOnSeam);
}
