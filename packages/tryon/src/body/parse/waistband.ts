import { fillHoles, keepComponents } from '../../raster/components.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { close, dilate } from '../../raster/morphology.ts';
import { paintRuns, runsOf } from '../../raster/runs.ts';
import { intersection, subset, union, without } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { Material } from './material.ts';
import { paletteOf } from './palette.ts';
import type { Scene } from './scene.ts';

/** In spans: the depth of a waistband, and the widest seam or loop on it. */
const DEPTH = 0.16;
const SEAM = 0.03;
/** In square spans. */
const LARGEST_BUCKLE = 0.01;
/** A waistband's colour is this many times commoner on the trousers than on the top. */
const ODDS = 2;
/** It also makes up less than this share of the top. */
const RARE = 0.015;

/** A claim for the top above this stands, whatever the colour. */
const SURELY_TOP = 1.5;

/** Gives the trousers their waistband and its buttons, which neither prompt is sure of. In place. */
export function claimWaistband({ bins, span }: Scene, labels: Mask, top: Field): void {
  const [trousers, worn] = [Material.Lower, Material.Upper].map((k) => maskOfLabels(labels, k));
  const near = dilate(trousers, DEPTH * span);
  const topColours = paletteOf(bins, without(worn, near));
  const lowerColours = paletteOf(bins, trousers);
  const band = subset(
    intersection(worn, near),
    (i) =>
      top.data[i] < SURELY_TOP &&
      lowerColours[bins[i]] > ODDS * topColours[bins[i]] &&
      topColours[bins[i]] < RARE,
  );
  const joined = keepComponents(
    union(trousers, band),
    (part, largest) => part.area > 0.1 * largest,
  );
  const whole = fillHoles(close(joined, SEAM * span), LARGEST_BUCKLE * span * span);
  paintRuns(labels, runsOf(intersection(whole, worn)), Material.Lower);
}
