import { findComponents } from '../../raster/components.ts';
import { maskWhere, newMask } from '../../raster/create.ts';
import type { Mask } from '../../raster/types.ts';
import type { GroundContrast } from './ground.ts';

/** Ground seen through a gap matches the ground outside this closely, grain aside. */
const SAME_COLOUR = 1.3;
/** Cloth beside a gap differs from the ground by this much, within `BANK` pixels. */
const OTHER_COLOUR = 6;
const BANK = 9;
/** Gaps run up and down; stripes and lettering of the ground's colour are lower than this. */
const LOWEST_GAP = 22;
/** A gap that is closed at both ends must be this tall, or it is taken for a print. */
const LOWEST_CLOSED_GAP = 60;

/**
 * The ground that shows beside sleeves and between legs, which the segmenter paves over. White cloth
 * on a white ground is told from it by its edges: it shades away gently, where a gap has two banks.
 */
export function findGaps(shape: Mask, { apart, grain }: GroundContrast): Mask {
  const { width } = shape;
  const isGround = (i: number) => apart[i] < SAME_COLOUR + 2.5 * grain[i];
  const isCloth = (i: number) => apart[i] > OTHER_COLOUR + 3 * grain[i];
  const tall = tallRuns(maskWhere(shape, isGround));
  const { ids, parts } = findComponents(
    maskWhere(shape, (i) => tall.data[i] > 0 && shape.data[i] > 0),
  );
  const patches = parts.map(() => ({ top: Infinity, bottom: 0, sides: 0, banks: 0, mouth: 0 }));
  const hasBank = (from: number, step: number) => {
    for (let i = from + step, shaded = 0; shape.data[i] && shaded < BANK; i += step) {
      if (isCloth(i)) return true;
      if (!isGround(i)) shaded++;
    }
    return false;
  };
  ids.forEach((id, i) => {
    if (!id) return;
    const patch = patches[id - 1];
    patch.bottom = Math.floor(i / width);
    patch.top = Math.min(patch.top, patch.bottom);
    for (const step of [-1, 1, -width, width]) {
      if (ids[i + step] === id) continue;
      if (!shape.data[i + step]) patch.mouth++;
      else if (Math.abs(step) === 1) {
        patch.sides++;
        if (hasBank(i, step)) patch.banks++;
      }
    }
  });
  const isGap = patches.map(({ top, bottom, sides, banks, mouth }, k) => {
    const height = bottom - top + 1;
    const slenderness = (height * height) / parts[k].area;
    if (banks < 0.8 * sides || sides < height) return false;
    return mouth > 0 ? slenderness > 1.2 : height > LOWEST_CLOSED_GAP && slenderness > 7;
  });
  const gaps = maskWhere(shape, (i) => ids[i] > 0 && isGap[ids[i] - 1]);
  // Compression noise and shade hide a gap's narrow tip from the strict test.
  for (let i = gaps.data.length - width - 1; i > 0; i--) {
    const below = gaps.data[i + width] || gaps.data[i + width - 1] || gaps.data[i + width + 1];
    const narrow = () => isCloth(i - BANK) && isCloth(i + BANK);
    if (!isCloth(i) && below && narrow() && shape.data[i]) gaps.data[i] = 255;
  }
  return gaps;
}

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
