import { type Body, Region } from '../../../body/types.ts';
import { clamp, smoothstep } from '../../../geometry/scalar.ts';
import { quantile } from '../../../geometry/series.ts';
import { lumaAt } from '../../../raster/lab.ts';
import { runsWithin } from '../../../raster/runs.ts';
import type { Mask } from '../../../raster/types.ts';
import type { Canvas } from '../canvas.ts';
import { regionRunsOf } from '../region-runs.ts';
import { Fate } from '../worn/sort-worn.ts';

/** Shadows show as blotches on cloth whose lit parts are lighter than this level. */
const PALE = { from: 90, to: 140 };
/** The share of the sleeves that is no lighter than their lit parts. */
const LIT = 0.75;
/** A shadow, `below` this share of that light, keeps this `power` of its depth, and is lightened by a ratio of at most `most`. */
const LIFT = { below: 0.8, power: 0.4, most: 1.9 };
/** A sleeve has a print if this share of it is `levels` off the pixel a `step` below. */
const PRINT = { share: 0.12, levels: 28, step: 2 };
/** Every this-many-th pixel is looked at. */
const STRIDE = 7;

/** Lightens the deep shadows on plain kept sleeves, which the bulk of the worn top had cast. In place. */
export function liftSleeves({ picture: { width, data } }: Canvas, body: Body, fates: Mask): void {
  const pixels: number[] = [];
  for (const { y, from, to } of runsWithin(regionRunsOf(body)[Region.UpperCloth], fates, false)) {
    for (let i = y * width + from; i < y * width + to; i++)
      if (fates.data[i] === Fate.Over) pixels.push(i);
  }
  const samples = pixels.filter((_, n) => n % STRIDE === 0);
  const lit = quantile(
    samples.map((i) => lumaAt(data, i)),
    LIT,
  );
  const edges = samples.filter(
    (i) => Math.abs(lumaAt(data, i) - lumaAt(data, i + PRINT.step * width)) > PRINT.levels,
  );
  if (!(lit > PALE.from) || edges.length > PRINT.share * samples.length) return;
  const power = (1 - LIFT.power) * smoothstep(PALE.from, PALE.to, lit);
  const gains = Float32Array.from({ length: 256 }, (_, level) =>
    clamp(((LIFT.below * lit) / level) ** power, 1, LIFT.most),
  );
  for (const i of pixels) {
    const level = lumaAt(data, i);
    const added = level * (gains[level | 0] - 1);
    for (let k = 0; k < 3; k++) data[4 * i + k] = Math.min(255, data[4 * i + k] + added);
  }
}
