import type { GarmentCut } from '@ar-clothing/contract';
import { type Box, boundsOf } from '../../raster/box.ts';
import {
  type Component,
  keepComponents,
  maskOfPieces,
  overlaps,
  piecesOf,
} from '../../raster/components.ts';
import { area, invert, maskWhere, newMask } from '../../raster/create.ts';
import { close } from '../../raster/morphology.ts';
import { intersection, subset, union, without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { mayHaveStraps } from './faint-straps.ts';
import { DEEPEST_SHADOW, type GroundContrast } from './ground.ts';

// Colour distances from the ground, before its grain is allowed for.
/** Most of a gap matches the ground this closely, and all of it this nearly. */
const SAME_COLOUR = 1.3;
const NEAR_COLOUR = 3.5;
/** Cloth beside a gap differs by this much, within `BANK` pixels. */
const OTHER_COLOUR = 6;
const BANK = 8;
/** Past a soft shadow, it may be this far off, if it differs by more than any shade. */
const SHADED_BANK = 32;
/** Gaps run up and down; stripes and lettering of the ground's colour are lower than this. */
const LOWEST_GAP = 22;
/** A gap that is closed below must be this tall, or it is taken for a print. */
const LOWEST_CLOSED_GAP = 40;
/** Shaded ground: its most tint and depth, its most share of the garment, and its half width. */
const SHADE = { tint: 3, depth: DEEPEST_SHADOW, share: 0.04, legsShare: 0.15, radius: 18 };

/**
 * The ground that shows beside sleeves and between legs, which the segmenter paves over. White cloth
 * on a white ground is told from it by its edges: it shades away gently, where a gap has two banks.
 */
export function findGaps(shape: Mask, { apart, grain }: GroundContrast, cut: GarmentCut): Mask {
  const { width } = shape;
  const within = (limit: number, i: number) => apart[i] < limit + 2.5 * grain[i];
  const patches = piecesOf(
    intersection(shape, tallRuns(maskWhere(shape, (i) => within(NEAR_COLOUR, i)))),
  );
  const hasBank = (from: number, step: number) => {
    for (let k = 1; k <= BANK; k++) if (!within(OTHER_COLOUR, from + k * step)) return true;
    for (let k = BANK; k <= SHADED_BANK; k++)
      if (!within(SHADE.depth, from + k * step)) return true;
    return false;
  };
  const measure = ({ runs }: Component) => {
    const counts = { sumX: 0, same: 0, sides: 0, banks: 0, mouth: 0 };
    for (const { y, from, to } of runs) {
      for (let x = from, i = y * width + x; x < to; x++, i++) {
        counts.sumX += x;
        if (within(SAME_COLOUR, i)) counts.same++;
        if (!shape.data[i + width]) counts.mouth++;
      }
      for (const [end, step] of [
        [y * width + from, -1],
        [y * width + to - 1, 1],
      ]) {
        if (!shape.data[end + step]) continue;
        counts.sides++;
        if (hasBank(end, step)) counts.banks++;
      }
    }
    return counts;
  };
  const box = boundsOf(shape)!;
  const gaps = patches.filter((patch) => {
    const { sumX, same, sides, banks, mouth } = measure(patch);
    const { area: size, runs } = patch;
    const bottom = runs[runs.length - 1].y;
    const height = bottom - runs[0].y + 1;
    const slenderness = (height * height) / size;
    if (same < 0.35 * size || banks < 0.7 * sides || sides < height) return false;
    const isCentral = isMiddle(sumX / size, box);
    const isBetweenStraps = bottom < box.top + box.height / 3;
    if (cut.kind === 'trousers' ? !isCentral : cut.sleeve === 'none' && !isBetweenStraps)
      return false;
    if (mouth > 0) return slenderness > 1.2;
    return isCentral === (cut.kind === 'trousers') && height > LOWEST_CLOSED_GAP && slenderness > 6;
  });
  return maskOfPieces(shape, gaps);
}

/**
 * The tip of a gap lies in shade, so it no longer matches the ground. It is still grey, though, which
 * gives it away in a garment that has no greys of its own.
 */
export function withoutShadedCrooks(
  shape: Mask,
  { apart, tint, grain }: GroundContrast,
  cut: GarmentCut,
): Mask {
  const { width } = shape;
  const hasLegs = cut.kind === 'trousers';
  const isGrey = (i: number) => tint[i] < SHADE.tint + 3 * grain[i] && apart[i] < SHADE.depth;
  const coloured = subset(shape, (i) => !isGrey(i));
  if (area(coloured) < (1 - (hasLegs ? SHADE.legsShare : SHADE.share)) * area(shape)) return shape;

  const crooks = close(coloured, SHADE.radius);
  const box = boundsOf(shape)!;
  const isHigh = (i: number) => i < (box.top + 0.2 * box.height) * width;
  const hasStraps = mayHaveStraps(cut);
  // A white collar or a stripe down a leg is grey too, so only some places can be gaps.
  const mayBeGap = (i: number) =>
    hasLegs
      ? isMiddle(i % width, box) && !isHigh(i)
      : hasStraps
        ? isHigh(i) && !isMiddle(i % width, box)
        : !isHigh(i);
  const outside = invert(shape);
  const clear = union(
    outside,
    subset(without(crooks, coloured), (i) => isGrey(i) && mayBeGap(i)),
  );
  return invert(
    keepComponents(
      clear,
      (part) => overlaps(part, outside) || (hasStraps && part.area > SHADE.radius ** 2),
    ),
  );
}

const isMiddle = (x: number, box: Box): boolean =>
  Math.abs((x - box.left) / box.width - 0.5) < 0.18;

function tallRuns(mask: Mask): Mask {
  const { width, height, data } = mask;
  const tall = newMask(mask);
  const heights = new Int32Array(width);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const run = (heights[x] = data[i] ? heights[x] + 1 : 0);
      if (run > LOWEST_GAP) tall.data[i] = 255;
      else if (run === LOWEST_GAP) for (let k = 0; k < run; k++) tall.data[i - k * width] = 255;
    }
  }
  return tall;
}
