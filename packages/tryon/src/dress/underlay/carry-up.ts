import { type Body, Region } from '../../body/types.ts';
import type { Mask } from '../../raster/types.ts';
import type { Canvas } from './lay-skin.ts';
import { blendPixel } from './pixels.ts';
import { Fate } from './sort-worn.ts';

/** In spans: the strip below the worn top that lies in its shadow, and is replaced as well. */
const SHADOW = 0.03;
/** In spans: how deep a band of the lower garment is mirrored upwards. */
const BAND = 0.12;

/** Fills from the side what is left of the tail between the lower garment and another part of the body. */
function carryAcross(
  { picture, backdrop }: Canvas,
  { regions }: Body,
  { data: fates }: Mask,
): void {
  const isLeft = (i: number) => fates[i] === Fate.Tail && backdrop.data[i] > 0;
  const isLower = (i: number) =>
    regions.data[i] === Region.LowerCloth || (fates[i] === Fate.Tail && !isLeft(i));
  for (let from = fates.indexOf(Fate.Tail); from >= 0; from = fates.indexOf(Fate.Tail, from + 1)) {
    if (!isLeft(from)) continue;
    let to = from;
    while (isLeft(to + 1)) to++;
    const isEnclosed = [from - 1, to + 1].every((i) => regions.data[i] !== Region.Background);
    const [edge, step] = isLower(from - 1) ? [from - 1, -1] : [to + 1, 1];
    if (isEnclosed && isLower(edge)) {
      for (let n = 1, source = edge; n <= to - from + 1; n++) {
        if (isLower(source + step)) source += step;
        blendPixel(picture, edge - n * step, picture, source, 1);
      }
      backdrop.data.fill(0, from, to + 1);
    }
    from = to;
  }
}

/** Continues the lower garment upwards through the worn top's tail, column by column. In place. */
export function carryLowerUp(canvas: Canvas, body: Body, fates: Mask): void {
  const { picture, backdrop } = canvas;
  const { photo, regions, span } = body;
  const { width, height, data } = regions;
  const [shadow, band] = [Math.ceil(SHADOW * span), Math.ceil(BAND * span)];
  const [first, end] = [fates.data.indexOf(Fate.Tail), fates.data.lastIndexOf(Fate.Tail)];
  if (first < 0) return;
  const [top, bottom] = [first, end].map((i) => Math.min(height - 1, Math.floor(i / width) + 1));
  for (let x = 0; x < width; x++) {
    for (let y = top; y <= bottom; y++) {
      if (
        fates.data[(y - 1) * width + x] !== Fate.Tail ||
        data[y * width + x] !== Region.LowerCloth
      )
        continue;
      let last = y;
      while (last < y + shadow + band && data[(last + 3) * width + x] === Region.LowerCloth) last++;
      if (last < y + 2 * shadow && last + 4 < height) continue;
      const mirror = Math.min(y + shadow, last);
      for (let row = mirror - 1; row >= 0; row--) {
        const i = row * width + x;
        if (row < y && data[i] !== Region.UpperCloth) break;
        if (row < y && fates.data[i] !== Fate.Tail && fates.data[i + shadow * width] !== Fate.Tail)
          break;
        const back = band - Math.abs(((mirror - row) % (2 * band)) - band);
        blendPixel(picture, i, photo, Math.min(mirror + back, last) * width + x, 1);
        backdrop.data[i] = 0;
      }
    }
  }
  carryAcross(canvas, body, fates);
}
