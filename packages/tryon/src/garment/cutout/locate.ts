import { quantile } from '../../geometry/series.ts';
import { blur } from '../../raster/blur.ts';
import { type Box, boundsOf } from '../../raster/box.ts';
import { keepComponents } from '../../raster/components.ts';
import { fieldOf } from '../../raster/create.ts';
import { erode } from '../../raster/morphology.ts';
import { above, subset } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import type { Canvas } from './canvas.ts';

/** The faintest step in colour that counts as an edge, in 8-bit levels over two pixels. */
const FAINTEST_EDGE = 1.6;
/** Ground with more grain than this has a weave or a pattern, whose edges say nothing. */
const PLAIN_GRAIN = 1.5;
/** Where a garment may lie on a patterned ground: shares of the photo left free at each side. */
const INSETS = [0.03, 0.1, 0.18];
/** Edges that fill this share of the frame are the ground's, unless its rim is smooth, with few edges. */
const WHOLE_FRAME = 0.93;
const SMOOTH_GRAIN = 0.1;
const PATTERN = { edges: 10, step: 8 };
/** Specks of fewer pixels than this are dust. */
const DUST = 150;

/** Boxes that may hold the garment: on a plain ground the one round its edges, or none if it is blank. */
export function locateGarment(canvas: Canvas): { boxes: Box[]; onPlainGround: boolean } {
  const { picture, photo, rim } = canvas;
  const { width, data } = picture;
  const grey = blur(
    fieldOf(picture, (i) => (data[4 * i + 1] + data[4 * i + 2]) / 2),
    1.4,
  ).data;
  const stepAt = (i: number) =>
    Math.sqrt((grey[i + 1] - grey[i - 1]) ** 2 + (grey[i + width] - grey[i - width]) ** 2);
  const inner = erode(photo, 5);
  const rimSteps = rim.filter((i) => inner.data[i]).map(stepAt);
  // A tightly cropped garment can take up much of the rim.
  const isSmooth = quantile(rimSteps, 0.3) < SMOOTH_GRAIN;
  const grain = isSmooth ? 0 : quantile(rimSteps, 0.7);
  const frame = boundsOf(photo)!;
  if (grain < PLAIN_GRAIN) {
    const threshold = Math.max(FAINTEST_EDGE, 4 * grain);
    const box = boxRound(
      subset(inner, (i) => stepAt(i) > threshold),
      0.005,
    );
    if (!box) return { boxes: [], onPlainGround: true };
    const isTight =
      isSmooth &&
      edgesAlongRim(frame, (x, y) => stepAt(y * width + x) > PATTERN.step) < PATTERN.edges;
    if (isTight || box.width * box.height < WHOLE_FRAME * frame.width * frame.height)
      return { boxes: [box], onPlainGround: true };
  }
  const insets = INSETS.map((share) => ({
    left: frame.left + share * frame.width,
    top: frame.top + share * frame.height,
    width: (1 - 2 * share) * frame.width,
    height: (1 - 2 * share) * frame.height,
  }));
  const byColour = boxRound(standingOut(canvas), 0.2);
  return { boxes: byColour ? [byColour, ...insets] : insets, onPlainGround: false };
}

/** How many edges cross the frame's top side or its left one, whichever has more. */
function edgesAlongRim(
  { left, top, width, height }: Box,
  isEdge: (x: number, y: number) => boolean,
): number {
  const count = (length: number, at: (k: number) => boolean) =>
    Array.from({ length }, (_, k) => at(k) && !at(k - 1)).filter(Boolean).length;
  return Math.max(
    count(width, (k) => isEdge(left + k, top + 6)),
    count(height, (k) => isEdge(left + 6, top + k)),
  );
}

/** The box round the pieces that are at least `smallest` of the largest one's size. */
const boxRound = (mask: Mask, smallest: number): Box | undefined =>
  boundsOf(
    keepComponents(mask, (part, largest) => part.area > Math.max(DUST, smallest * largest)),
    4,
  );

/** Areas whose colour is much further from the ground's than the rim's own pattern is. */
function standingOut({ picture, ground, rim }: Canvas): Mask {
  const difference = (at: number) => Math.abs(picture.data[at] - ground.data[at]);
  const apart = blur(
    fieldOf(picture, (i) => difference(4 * i) + difference(4 * i + 1) + difference(4 * i + 2)),
    8,
  );
  const usual = quantile(
    rim.map((i) => apart.data[i]),
    0.9,
  );
  return above(apart, 1.3 * usual + 25);
}
