import { fillHoles, keepComponents } from '../../raster/components.ts';
import { maskOfLabels, maskWhere } from '../../raster/create.ts';
import { close, dilate } from '../../raster/morphology.ts';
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
  const { data } = labels;
  const trousers = maskOfLabels(labels, Material.Lower);
  const near = dilate(trousers, DEPTH * span).data;
  const topColours = paletteOf(bins, (i) => data[i] === Material.Upper && !near[i]);
  const lowerColours = paletteOf(bins, (i) => trousers.data[i] > 0);
  const isBand = (i: number) =>
    data[i] === Material.Upper &&
    near[i] > 0 &&
    top.data[i] < SURELY_TOP &&
    lowerColours[bins[i]] > ODDS * topColours[bins[i]] &&
    topColours[bins[i]] < RARE;
  const joined = keepComponents(
    maskWhere(labels, (i) => trousers.data[i] > 0 || isBand(i)),
    (part, largest) => part.area > 0.1 * largest,
  );
  const whole = fillHoles(close(joined, SEAM * span), LARGEST_BUCKLE * span * span).data;
  for (let i = 0; i < data.length; i++) {
    if (whole[i] && data[i] === Material.Upper) data[i] = Material.Lower;
  }
}
