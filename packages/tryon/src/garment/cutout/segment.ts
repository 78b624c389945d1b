import type { GarmentCut } from '@ar-clothing/contract';
import { point, type Point } from '../../geometry/point.ts';
import type { Sam } from '../../models/sam.ts';
import { blur } from '../../raster/blur.ts';
import { type Box, boundsOf } from '../../raster/box.ts';
import { keepComponents } from '../../raster/components.ts';
import { area, fieldOf, maskWhere } from '../../raster/create.ts';
import { erode } from '../../raster/morphology.ts';
import { indexAt } from '../../raster/resample.ts';
import type { Field, Mask } from '../../raster/types.ts';
import type { Canvas } from './canvas.ts';
import { unusable } from '../refusal.ts';

/** The faintest step in colour that counts as an edge, in 8-bit levels over two pixels. */
const FAINTEST_EDGE = 1.6;
/** Ground with more grain than this has a weave or a pattern, whose edges say nothing. */
const PLAIN_GRAIN = 1.5;
/** Where a garment may lie on a patterned ground: shares of the photo left free at each side. */
const INSETS = [0.03, 0.1, 0.18];
/** A sure mask hardly changes between these logits and their negatives. */
const SURE_LOGIT = 2;
/** A second opinion that changes the garment's area by more than this has gone astray. */
const MOST_CHANGE = 0.25;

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
  const boxes = likelyBoxes(canvas);
  if (boxes.length === 0) throw unusable('empty');
  const segment = await sam.embed(canvas.picture);
  const tries: Field[] = [];
  for (const box of boxes) tries.push(await segment({ box, inside: [] }));
  const merits = tries.map((logits) => merit(logits, canvas));
  const first = tries[merits.indexOf(Math.max(...merits))];
  const found = mainShape(first);
  if (area(found) === 0) throw unusable('empty');
  const onPlainGround = boxes.length === 1;
  const box = onPlainGround ? boxes[0] : boundsOf(found, 6)!;
  // A box alone can drop pale patches. Points bring them back, unless they lead somewhere else.
  const second = await segment({ box, inside: spotsOn(found, box, cut) });
  const join = onPlainGround ? Math.max : (a: number, b: number) => a + b;
  const both = mainShape(fieldOf(first, (i) => join(first.data[i], second.data[i])));
  const agree = Math.abs(area(both) / area(found) - 1) < MOST_CHANGE;
  return { rough: agree ? both : found, onPlainGround };
}

const mainShape = (logits: Field): Mask =>
  keepComponents(
    maskWhere(logits, (i) => logits.data[i] > 0),
    (part, largest) => part.area > 0.05 * largest,
  );

function likelyBoxes({ picture, ground, photo, rim }: Canvas): Box[] {
  const { width } = picture;
  const difference = (i: number, c: number) =>
    Math.abs(picture.data[4 * i + c] - ground.data[4 * i + c]);
  const grey = blur(
    fieldOf(picture, (i) => picture.data[4 * i + 1] + picture.data[4 * i + 2]),
    1.4,
  ).data;
  const step = (i: number) =>
    Math.hypot(grey[i + 1] - grey[i - 1], grey[i + width] - grey[i - width]) / 2;
  const inner = erode(photo, 5);
  const grain = Float32Array.from(
    rim.filter((i) => inner.data[i]),
    step,
  ).sort();
  const usualGrain = grain[Math.floor(0.7 * grain.length)];
  const boxOf = (mask: Mask, smallest: number) =>
    boundsOf(
      keepComponents(mask, (part, largest) => part.area > Math.max(150, smallest * largest)),
      4,
    );
  if (usualGrain < PLAIN_GRAIN) {
    const threshold = Math.max(FAINTEST_EDGE, 4 * usualGrain);
    const box = boxOf(
      maskWhere(picture, (i) => inner.data[i] > 0 && step(i) > threshold),
      0.005,
    );
    if (!box) return [];
    const frame = boundsOf(photo)!;
    if (box.width * box.height < 0.93 * frame.width * frame.height) return [box];
  }
  const apart = blur(
    fieldOf(picture, (i) => difference(i, 0) + difference(i, 1) + difference(i, 2)),
    8,
  );
  const usual = Float32Array.from(rim, (i) => apart.data[i]).sort()[Math.floor(0.9 * rim.length)];
  const standsOut = boxOf(
    maskWhere(picture, (i) => apart.data[i] > 2.5 * usual + 20),
    0.2,
  );
  const { left, top, width: across, height: down } = boundsOf(photo)!;
  const insets = INSETS.map((share) => ({
    left: left + share * across,
    top: top + share * down,
    width: (1 - 2 * share) * across,
    height: (1 - 2 * share) * down,
  }));
  return standsOut ? [standsOut, ...insets] : insets;
}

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
  const above = (level: number) => area(maskWhere(logits, (i) => logits.data[i] > level));
  const sureness = above(SURE_LOGIT) / (above(-SURE_LOGIT) + 1);
  const onRim = rim.filter((i) => logits.data[i] > 0).length / rim.length;
  return sureness + 0.3 * Math.sqrt(above(0) / logits.data.length) - onRim;
}
