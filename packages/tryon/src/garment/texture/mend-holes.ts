import { fillHoles, piecesOf, shareIn } from '../../raster/components.ts';
import { area, maskOfLabels, newMask } from '../../raster/create.ts';
import { dilate } from '../../raster/morphology.ts';
import { paintRuns, runsOf, runsWithin } from '../../raster/runs.ts';
import { above, intersection, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import type { Flat } from '../flat.ts';
import { Part, WORN_PARTS } from '../see/head-format.ts';
import { Panel } from '../types.ts';
import { patchOver } from './patch.ts';

/** A hole lies within one panel when this share of its rows have that panel at both ends. */
const WITHIN = 0.9;
/** As shares of the cloth: the inside shows through any larger hole, and nothing larger is patched. */
const OPENING = 0.006;
const LARGEST_PATCH = 0.05;
/** In pixels: a tag's edge and shadow reach this far into the cloth. */
const BLUR = 4;
/** A hanger's clip covers less than this share of the garment's width. */
const CLIP = 0.09;

/**
 * Closes, in place, the holes that lie within one panel. Where a tag or the retailer's brush made the
 * hole, the picture given back has it patched. Any other was a print that passed for ground.
 */
export function mendHoles({ picture, parts }: Flat, panels: Mask): Picture {
  const { width, data } = panels;
  const cloth = above(panels, 0);
  const size = area(cloth);
  const covered = maskOfLabels(parts, Part.Prop, ...WORN_PARTS);
  const inside = maskOfLabels(parts, Part.Inside);
  const patches = newMask(panels);
  for (const hole of piecesOf(without(fillHoles(cloth), cloth))) {
    const ends = hole.runs.map(({ y, from, to }) => [
      data[y * width + from - 1],
      data[y * width + to],
    ]);
    const isWithin = ends.filter(([a, b]) => a === b).length >= WITHIN * ends.length;
    if (!isWithin || (hole.area > OPENING * size && shareIn(hole, inside) > 0.5)) continue;
    paintRuns(panels, hole.runs, ends[0][0]);
    if (shareIn(hole, covered) > 0.7 && hole.area < LARGEST_PATCH * size)
      paintRuns(patches, hole.runs);
  }
  // A hanger's clips bite into the outline.
  const props = dilate(maskOfLabels(parts, Part.Prop), BLUR);
  const gaps = runsOf(above(panels, 0), false).filter(
    ({ from, to }) => from > 0 && to < width && to - from < CLIP * width,
  );
  const bites = runsWithin(gaps, props);
  paintRuns(panels, bites, Panel.Body);
  paintRuns(patches, bites);
  const whole = above(panels, 0);
  return patchOver(picture, intersection(dilate(patches, BLUR), whole), whole);
}
