import { type Body, Region } from '../../body/types.ts';
import type { Mask } from '../../raster/types.ts';
import type { Canvas } from './lay-skin.ts';
import { blendPixel } from './pixels.ts';
import { Fate } from './sort-worn.ts';

/** In spans: the strip below the worn top that lies in its shadow, and is replaced as well. */
const SHADOW = 0.03;
/** In spans: how deep a band of the lower garment is mirrored upwards. */
const BAND = 0.12;

/** Continues the lower garment upwards through the worn top's tail, column by column. In place. */
export function carryLowerUp(
  { picture, backdrop }: Canvas,
  { photo, regions, span }: Body,
  fates: Mask,
): void {
  const { width, height, data } = regions;
  const [shadow, band] = [Math.ceil(SHADOW * span), Math.ceil(BAND * span)];
  for (let x = 0; x < width; x++) {
    for (let y = 1; y < height; y++) {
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
}
