import type { GarmentCut } from '@ar-clothing/contract';
import { type Box, boundsOf } from '../../raster/box.ts';
import { findComponents } from '../../raster/components.ts';
import { area, maskWhere, newMask } from '../../raster/create.ts';
import { close } from '../../raster/morphology.ts';
import type { Mask } from '../../raster/types.ts';
import { mayHaveStraps } from './faint-straps.ts';
import type { GroundContrast } from './ground.ts';

// Colour distances from the ground, before its grain is allowed for.
/** Most of a gap matches the ground this closely, and all of it this nearly. */
const SAME_COLOUR = 1.3;
const NEAR_COLOUR = 3.5;
/** Cloth beside a gap differs by this much, within `BANK` pixels. */
const OTHER_COLOUR = 6;
const BANK = 8;
/** Gaps run up and down; stripes and lettering of the ground's colour are lower than this. */
const LOWEST_GAP = 22;
/** A gap that is closed below must be this tall, or it is taken for a print. */
const LOWEST_CLOSED_GAP = 60;
/** Shaded ground: its most tint and depth, its most share of the garment, and its half width. */
const SHADE = { tint: 3, depth: 32, share: 0.04, legsShare: 0.15, radius: 18 };

/**
 * The ground that shows beside sleeves and between legs, which the segmenter paves over. White cloth
 * on a white ground is told from it by its edges: it shades away gently, where a gap has two banks.
 */
export function findGaps(shape: Mask, { apart, grain }: GroundContrast, cut: GarmentCut): Mask {
  const { width } = shape;
  const within = (limit: number, i: number) => apart[i] < limit + 2.5 * grain[i];
  const tall = tallRuns(maskWhere(shape, (i) => within(NEAR_COLOUR, i)));
  const { ids, parts } = findComponents(
    maskWhere(shape, (i) => tall.data[i] > 0 && shape.data[i] > 0),
  );
  const patches = parts.map(() => ({
    top: Infinity,
    bottom: 0,
    sumX: 0,
    same: 0,
    sides: 0,
    banks: 0,
    mouth: 0,
  }));
  const hasBank = (from: number, step: number) => {
    for (let k = 1; k <= BANK; k++) if (!within(OTHER_COLOUR, from + k * step)) return true;
    return false;
  };
  ids.forEach((id, i) => {
    if (!id) return;
    const patch = patches[id - 1];
    patch.bottom = Math.floor(i / width);
    patch.top = Math.min(patch.top, patch.bottom);
    patch.sumX += i % width;
    if (within(SAME_COLOUR, i)) patch.same++;
    if (!shape.data[i + width]) patch.mouth++;
    for (const step of [-1, 1]) {
      if (ids[i + step] === id || !shape.data[i + step]) continue;
      patch.sides++;
      if (hasBank(i, step)) patch.banks++;
    }
  });
  const box = boundsOf(shape)!;
  const isGap = patches.map(({ top, bottom, sumX, same, sides, banks, mouth }, k) => {
    const size = parts[k].area;
    const height = bottom - top + 1;
    const slenderness = (height * height) / size;
    if (same < 0.45 * size || banks < 0.7 * sides || sides < height) return false;
    const isCentral = isMiddle(sumX / size, box);
    const isBetweenStraps = bottom < box.top + box.height / 3;
    if (cut.kind === 'trousers' ? !isCentral : cut.sleeve === 'none' && !isBetweenStraps)
      return false;
    if (mouth > 0) return slenderness > 1.2;
    return isCentral === (cut.kind === 'trousers') && height > LOWEST_CLOSED_GAP && slenderness > 6;
  });
  return maskWhere(shape, (i) => ids[i] > 0 && isGap[ids[i] - 1]);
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
  const coloured = maskWhere(shape, (i) => shape.data[i] > 0 && !isGrey(i));
  if (area(coloured) < (1 - (hasLegs ? SHADE.legsShare : SHADE.share)) * area(shape)) return shape;

  const crooks = close(coloured, SHADE.radius).data;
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
  const clear = maskWhere(
    shape,
    (i) => !shape.data[i] || (crooks[i] > 0 && isGrey(i) && mayBeGap(i)),
  );
  const { ids, parts } = findComponents(clear);
  const opened = new Set(ids.filter((_, i) => !shape.data[i]));
  if (hasStraps)
    for (const { id } of parts.filter((part) => part.area > SHADE.radius ** 2)) opened.add(id);
  return maskWhere(shape, (i) => !opened.has(ids[i]));
}

const isMiddle = (x: number, box: Box): boolean =>
  Math.abs((x - box.left) / box.width - 0.5) < 0.18;

function tallRuns(mask: Mask): Mask {
  const { width, height, data } = mask;
  const tall = newMask(mask);
  for (let x = 0; x < width; x++) {
    for (let y = 0, start = 0; y <= height; y++) {
      if (y < height && data[y * width + x]) continue;
      if (y - start >= LOWEST_GAP) for (let k = start; k < y; k++) tall.data[k * width + x] = 255;
      start = y + 1;
    }
  }
  return tall;
}
