import { fromPicture, toPicture } from '../../picture/open.ts';
import { lookUp, planeOf } from '../../raster/create.ts';
import { lumaAt } from '../../raster/colour.ts';
import { medianOver } from '../../raster/runs.ts';
import type { Picture } from '../../raster/types.ts';

/** In 8-bit levels: cloth or ground brighter than this is pale. */
const PALE = 205;
/** A picture with this share of pale pixels is of white on white, and their contrast is raised this many times. */
const WHITE_ON_WHITE = { share: 0.75, gain: 3 };

const KNEE = 255 - WHITE_ON_WHITE.gain * (255 - PALE);
const STRETCHED = Uint8Array.from({ length: 256 }, (_, level) =>
  level < PALE ? (level * KNEE) / PALE : KNEE + WHITE_ON_WHITE.gain * (level - PALE),
);

/** The head takes no alpha, so a cut-out is shown on a ground that it stands out from. */
export function onPlainGround(picture: Picture): Promise<Picture> {
  const isPale = medianOver(planeOf(picture, 3), (i) => lumaAt(picture.data, i)) > PALE;
  return toPicture(fromPicture(picture).flatten({ background: isPale ? '#777' : '#fff' }));
}

/** Brings out the faint edge of pale cloth on a pale ground. Any other picture stays as it is. */
export function withWhitesApart(picture: Picture): Picture {
  const { width, height, data } = picture;
  let pale = 0;
  for (let i = 0; i < width * height; i++) if (lumaAt(data, i) > PALE) pale++;
  if (pale < WHITE_ON_WHITE.share * width * height) return picture;
  return { width, height, data: lookUp({ width: 4 * width, height, data }, STRETCHED).data };
}
