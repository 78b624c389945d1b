import { clamp } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { boundsOf, boxAround, crop, paste } from '../../raster/box.ts';
import { meanNear } from '../../raster/coarse.ts';
import { extentOf, keepComponents } from '../../raster/components.ts';
import { area, maskWhere } from '../../raster/create.ts';
import { lumaOf } from '../../raster/colour.ts';
import { close, erode } from '../../raster/morphology.ts';
import { eachCovered } from '../../raster/runs.ts';
import { subset } from '../../raster/sets.ts';
import type { Picture } from '../../raster/types.ts';
import type { TorsoShape } from '../types.ts';

/** In shares of the chest's whole width: a collar lies this near the neckline, and stands this high. */
const COLLAR = { reach: 0.13, stand: 0.04 };
/** In 8-bit levels: cloth this bright in every channel is burnt out. It fills this share of a collar's box. */
const WHITE = { level: 226, share: 0.3 };
/** In pixels: prints ring this far, an edge is darker than the cloth within this, and is this long. */
const CLEAR_OF_PRINTS = 3;
const AROUND = 10;
const SHORTEST_EDGE = 30;
/** In levels: a dip beyond the noise is deepened this many times, by at most the last. */
const DIP = { noise: 0.7, gain: 9, most: 36 };

/** Shops light white cloth until a collar's edges all but vanish. Deepens them again, in place. */
export function deepenWhiteCollar(texture: Picture, { neck, neckFront, seam }: TorsoShape): void {
  const chest = seam.right[0].x - seam.left[0].x;
  const box = boxAround([neck.left, neck.right, neckFront], COLLAR.reach * chest, texture);
  const collar = crop(texture, box);
  const { data } = collar;
  const white = maskWhere(
    collar,
    (i) => Math.min(data[4 * i], data[4 * i + 1], data[4 * i + 2], data[4 * i + 3]) > WHITE.level,
  );
  const stand = neck.left.y - box.top - (boundsOf(white)?.top ?? 0);
  if (area(white) < WHITE.share * white.data.length || stand < COLLAR.stand * chest) return;
  const plain = erode(white, CLEAR_OF_PRINTS);
  const luma = blur(lumaOf(collar), 1);
  const usual = meanNear(luma, plain, AROUND);
  const dipAt = (i: number) => usual[i] - luma.data[i] - DIP.noise;
  const edges = keepComponents(
    close(
      subset(plain, (i) => dipAt(i) > DIP.noise),
      1,
    ),
    (edge) => extentOf(edge) > SHORTEST_EDGE,
  );
  eachCovered(edges, (i) => {
    for (let c = 0; c < 3; c++) data[4 * i + c] -= clamp(DIP.gain * dipAt(i), 0, DIP.most);
  });
  paste(texture, collar, box);
}
