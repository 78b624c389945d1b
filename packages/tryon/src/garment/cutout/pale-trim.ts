import { boxBlur } from '../../raster/blur.ts';
import {
  keepComponents,
  largestComponent,
  maskOfPieces,
  piecesOf,
  shareIn,
} from '../../raster/components.ts';
import { area, newMask } from '../../raster/create.ts';
import { hullOf } from '../../raster/hull.ts';
import { lumaOf } from '../../raster/lab.ts';
import { close, dilate, erode, open } from '../../raster/morphology.ts';
import { medianOver, paintRuns, runsOf } from '../../raster/runs.ts';
import { intersection, subset, union, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';

/** In pixels from the outline: where its own blur ends, then JPEG's ringing, then any trim. */
const EDGE_BLUR = 5;
const RINGING = 13;
const WIDEST_TRIM = 56;
/** In 8-bit levels: a pixel this far from the mean round it is on a rib, a seam or an edge. */
const MARK = 0.8;
/** If more of the ground beside the outline than this is marked, it is grain, ringing or a shadow. */
const MOST_MARKED = 0.25;
/** Marks of fewer pixels than this are dust. */
const SPECK = 20;
/** The marks of one trim lie within twice this of each other. */
const JOIN = 40;
/** The least half width and area of a trim, and the least shares of it that are marked and beside the outline. */
const LEAST = { radius: 6, area: 700, marked: 0.15, beside: 0.2 };
/** A shadow is darker than the ground all over; this share of a trim is as light, within these levels. */
const LIGHT = { share: 0.25, levels: 5 };
/** A hook or a cord is darker than any fold of a trim. */
const DARK = { share: 0.01, levels: 100 };

/**
 * Adds cuffs, collars and hem bands of the ground's own colour, which the segmenter leaves out. On a
 * spotless ground their ribs, seams and edges are the only marks beside the garment.
 */
export function withPaleTrim(picture: Picture, found: Mask): Mask {
  const shape = largestComponent(found);
  const grey = lumaOf(picture);
  const blurred = dilate(shape, EDGE_BLUR);
  const reach = dilate(shape, WIDEST_TRIM);
  const around = without(reach, blurred);
  const ground = medianOver(without(reach, erode(reach, 2)), (i) => grey.data[i]);
  const { width } = grey;
  for (const { y, from, to } of runsOf(blurred))
    grey.data.fill(ground, y * width + from, y * width + to);
  const [fine, mean] = [boxBlur(grey, 1).data, boxBlur(grey, 4).data];
  const marks = subset(around, (i) => Math.abs(fine[i] - mean[i]) > MARK);
  const beside = without(dilate(shape, RINGING), blurred);
  if (area(intersection(marks, beside)) > MOST_MARKED * area(beside)) return found;

  const light = subset(around, (i) => grey.data[i] > ground - LIGHT.levels);
  const dark = subset(around, (i) => grey.data[i] < ground - DARK.levels);
  const clear = keepComponents(without(marks, beside), (part) => part.area > SPECK);
  const sure = intersection(marks, dilate(clear, RINGING - EDGE_BLUR));
  const hulls = piecesOf(dilate(clear, JOIN)).flatMap((cluster) =>
    hullOf(runsOf(intersection(sure, maskOfPieces(shape, [cluster])))),
  );
  const trim = keepComponents(
    open(intersection(paintRuns(newMask(shape), hulls), around), LEAST.radius),
    (part) =>
      part.area > LEAST.area &&
      shareIn(part, beside) > LEAST.beside &&
      shareIn(part, dark) < DARK.share &&
      shareIn(part, marks) > LEAST.marked &&
      shareIn(part, light) > LIGHT.share,
  );
  if (area(trim) === 0) return found;
  // Marks spread a little beyond the edge that makes them.
  const joined = close(union(shape, erode(trim, 3)), RINGING);
  return union(found, intersection(joined, dilate(trim, RINGING)));
}
