import type { GarmentCut } from '@ar-clothing/contract';
import type { Sam } from '../../models/sam.ts';
import { type Box, boundsOf, crop, paste } from '../../raster/box.ts';
import { fillHoles, keepComponents } from '../../raster/components.ts';
import { newMask, planeOf } from '../../raster/create.ts';
import { dilate, open } from '../../raster/morphology.ts';
import { intersection, subset, without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import type { Canvas } from './canvas.ts';
import { mayHaveStraps, withBrokenStraps } from './faint-straps.ts';
import { refineOnPatternedGround } from './patterned-ground.ts';
import { refineOnPlainGround } from './plain-ground.ts';
import { segmentGarment } from './segment.ts';

/** How far round the segmenter's outline the ground is studied. Missed straps rise further. */
const SURROUNDINGS = { around: 64, above: 160 };
/** Holes of up to this many pixels are noise. */
const PINHOLE = 40;
/** Half the width of a thread, and the share of the height that straps may take. */
const THREAD = 3;
const STRAPS_END = 0.4;

/** The pixels of the canvas that are cloth. */
export async function cutOut(sam: Sam, canvas: Canvas, cut: GarmentCut): Promise<Mask> {
  const { picture, photo } = canvas;
  if (canvas.precut) return tidy(planeOf(picture, 3));
  const { rough, onPlainGround } = await segmentGarment(sam, canvas, cut);
  const box = surroundingsOf(rough);
  const refine = onPlainGround ? refineOnPlainGround : refineOnPatternedGround;
  const refined = paste(newMask(rough), refine(crop(picture, box), crop(rough, box), cut), box);

  const cloth = tidy(withoutThreads(intersection(refined, photo)));
  return mayHaveStraps(cut) ? withBrokenStraps(picture, cloth) : cloth;
}

/** Takes specks of shadow and loose threads off the outline, below any straps. */
function withoutThreads(mask: Mask): Mask {
  const box = boundsOf(mask);
  if (!box) return mask;
  const threads = without(mask, dilate(open(mask, THREAD), 1));
  return without(
    mask,
    subset(threads, (_, __, y) => y > box.top + STRAPS_END * box.height),
  );
}

function surroundingsOf(rough: Mask): Box {
  const { top } = boundsOf(rough, SURROUNDINGS.above)!;
  const box = boundsOf(rough, SURROUNDINGS.around)!;
  return { ...box, top, height: box.top + box.height - top };
}

const tidy = (mask: Mask): Mask =>
  fillHoles(
    keepComponents(mask, (part, largest) => part.area > 0.03 * largest),
    PINHOLE,
  );
