import type { GarmentCut } from '@ar-clothing/contract';
import { point, type Point } from '../../geometry/point.ts';
import { bestOf } from '../../geometry/series.ts';
import type { Sam } from '../../models/sam.ts';
import { type Box, boundsOf } from '../../raster/box.ts';
import { keepComponents } from '../../raster/components.ts';
import { area, maskWhere } from '../../raster/create.ts';
import { indexAt } from '../../raster/resample.ts';
import { above, union } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { unusable } from '../refusal.ts';
import type { Canvas } from './canvas.ts';
import { locateGarment } from './locate.ts';

/** A sure mask hardly changes between these logits and their negatives. */
const SURE_LOGIT = 2;
/** A second opinion that changes the garment's area by more than this has gone astray. */
const MOST_CHANGE = 0.25;
/** A shape below this share of the canvas is a piece of the ground's pattern. */
const PATTERN_PIECE = 0.03;

export interface Segmented {
  rough: Mask;
  onPlainGround: boolean;
}

/** The garment as the segmenter sees it. */
export async function segmentGarment(
  sam: Sam,
  canvas: Canvas,
  cut: GarmentCut,
): Promise<Segmented> {
  const { boxes, onPlainGround } = locateGarment(canvas);
  if (boxes.length === 0) throw unusable('empty');
  const segment = await sam.embed(canvas.picture);
  const tries: Field[] = [];
  for (const box of boxes) tries.push(await segment({ box, inside: [] }));
  const first =
    tries.length > 1
      ? tries[bestOf(0, tries.length - 1, (k) => merit(tries[k], canvas))]
      : tries[0];
  const found = mainShape(above(first, 0));
  if (area(found) === 0) throw unusable('empty');
  const box = onPlainGround ? boxes[0] : boundsOf(found, 6)!;
  // A box alone can drop pale patches. Points bring them back, unless they lead somewhere else.
  const second = await segment({ box, inside: spotsOn(found, box, cut) });
  const both = mainShape(
    onPlainGround
      ? union(above(first, 0), above(second, 0))
      : maskWhere(first, (i) => first.data[i] + second.data[i] > 0),
  );
  const agree = Math.abs(area(both) / area(found) - 1) < MOST_CHANGE;
  return { rough: agree ? both : found, onPlainGround };
}

const mainShape = (mask: Mask): Mask =>
  keepComponents(mask, (part, largest) => part.area > 0.05 * largest);

/** Places that are cloth on any garment of the kind, and seldom printed. */
function spotsOn(found: Mask, box: Box, { kind }: GarmentCut): Point[] {
  const spots =
    kind === 'trousers'
      ? [point(0.5, 0.12), point(0.3, 0.3), point(0.7, 0.3)]
      : [point(0.3, 0.2), point(0.7, 0.2), point(0.5, 0.75)];
  return spots
    .map(({ x, y }) => point(box.left + x * box.width, box.top + y * box.height))
    .filter((spot) => found.data[indexAt(found, spot)] > 0);
}

/** High for a large, sure shape that keeps clear of the photo's rim. */
function merit(logits: Field, { rim }: Canvas): number {
  const areaAbove = (level: number) => area(above(logits, level));
  const sureness = areaAbove(SURE_LOGIT) / (areaAbove(-SURE_LOGIT) + 1);
  const onRim = rim.filter((i) => logits.data[i] > 0).length / rim.length;
  const size = areaAbove(0) / logits.data.length;
  return size < PATTERN_PIECE ? -1 : sureness + 0.8 * Math.sqrt(size) - onRim;
}
