import { type Body, Region } from '../../../body/types.ts';
import { maskOfLabels } from '../../../raster/create.ts';
import { dilate, erode } from '../../../raster/morphology.ts';
import type { Picture } from '../../../raster/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { blendColour, blendPixel, foldInto } from '../pixels.ts';
import { hairBehindOf } from './hair-behind.ts';

/** The rim round a person that is not trusted as backdrop, and is renewed beside erased cloth. */
const RIM = { spans: 0.035, leastPixels: 8 };
/** In spans: how much backdrop is mirrored before the mirror turns back. */
const MIRRORED = 0.22;
/** Backdrops are mostly level (horizons, floors, benches), so looking up or down costs this much more. */
const UPRIGHT_COST = 2;
/** Backdrop whose `samples` along a line differ by `doubles` levels on average costs twice as much. */
const CHANGE = { samples: 3, doubles: 16 };
/** Backdrop that costs this many times as much as the nearest has no say. */
const OUTWEIGHED = 2.5;
/** Backdrop is trusted from this share of the rim outwards. */
const CLEAR_OF_RIM = 0.85;
/** A strip of backdrop whose half width is less than this share of the rim lies in the person's shade. */
const NARROWEST = 0.6;
/** In pixels: the search for clear backdrop takes strides this long. */
const STRIDE = 3;
/** A speck is narrower than `width` pixels, and differs from plain backdrop by more than `levels`. */
const SPECK = { width: 9, levels: 8 };

export const rimOf = (span: number) => Math.max(RIM.leastPixels, RIM.spans * span);

export const backgroundOf = oncePerBody(({ regions }: Body) =>
  maskOfLabels(regions, Region.Background),
);

/** Backdrop that is clear of the person's rim. */
export const clearOf = oncePerBody((body: Body) =>
  dilate(
    erode(backgroundOf(body), rimOf(body.span) * (CLEAR_OF_RIM + NARROWEST)),
    rimOf(body.span) * NARROWEST,
  ),
);

/** A stray hair or a speck on plain backdrop would be mirrored too, so the `edge` pixel stands in for it. */
function withoutSpeck({ data }: Picture, index: number, edge: number, stride: number): number {
  const beyond = data[4 * (index + SPECK.width * stride) + 1];
  const isPlain = Math.abs(beyond - data[4 * edge + 1]) < SPECK.levels;
  return isPlain && Math.abs(beyond - data[4 * index + 1]) > SPECK.levels ? edge : index;
}

/** How much the backdrop changes along a line. One that changes little is likely to run on behind the person. */
function changeAlong({ data }: Picture, edge: number, length: number, stride: number): number {
  let change = 0;
  for (let n = 1; n <= CHANGE.samples; n++) {
    const further = edge + Math.floor((n * length) / CHANGE.samples) * stride;
    change +=
      Math.abs(data[4 * further] - data[4 * edge]) +
      Math.abs(data[4 * further + 2] - data[4 * edge + 2]);
  }
  return change / (2 * CHANGE.samples * CHANGE.doubles);
}

/**
 * Gives a function that moves a pixel towards what is likely behind the person: the backdrop
 * beside them, mirrored inwards so that its grain and its level lines carry on.
 */
export function backdropBrush(
  picture: Picture,
  body: Body,
): (index: number, share: number) => void {
  const { photo, span } = body;
  const { width, height, data } = photo;
  const clear = clearOf(body);
  const turn = Math.ceil(MIRRORED * span);
  const hairAbove = hairBehindOf(body);
  return (index, share) => {
    if (clear.data[index]) return;
    const hair = hairAbove(index);
    if (hair >= 0) return blendPixel(picture, index, photo, hair, share);
    let total = 0;
    let red = 0;
    let green = 0;
    let blue = 0;
    const x = index % width;
    const y = (index - x) / width;
    let furthest = Infinity;
    for (let way = 0; way < 4; way++) {
      const stride = (way & 1 ? 1 : -1) * (way < 2 ? 1 : width);
      const cost = way < 2 ? 1 : UPRIGHT_COST;
      const room = way === 0 ? x : way === 1 ? width - 1 - x : way === 2 ? y : height - 1 - y;
      const limit = Math.min(room, furthest / cost);
      let gap = 1;
      while (gap <= limit && !clear.data[index + gap * stride]) gap += STRIDE;
      if (gap > limit) continue;
      while (clear.data[index + (gap - 1) * stride]) gap--;
      const edge = index + gap * stride;
      const mirrored = edge + Math.min(room - gap, foldInto(gap, turn)) * stride;
      const from = 4 * (clear.data[mirrored] ? withoutSpeck(photo, mirrored, edge, stride) : edge);
      const away = gap * cost * (1 + changeAlong(photo, edge, Math.min(room - gap, turn), stride));
      const nearness = 1 / (away * away);
      furthest = Math.min(furthest, OUTWEIGHED * away);
      const weight = nearness * nearness;
      total += weight;
      red += weight * data[from];
      green += weight * data[from + 1];
      blue += weight * data[from + 2];
    }
    if (total === 0) return;
    blendColour(picture, index, [red / total, green / total, blue / total], share);
  };
}
