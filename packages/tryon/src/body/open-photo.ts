import { PICTURE } from '@ar-clothing/contract';
import { openPicture, toPicture } from '../picture/open.ts';
import type { Picture } from '../raster/types.ts';

/** Opaque and at the working size. A small photo is enlarged, so that prints on it stay legible. */
export const openPhoto = (bytes: Uint8Array): Promise<Picture> =>
  toPicture(
    openPicture(bytes)
      .resize(PICTURE.longSide, PICTURE.longSide, { fit: 'inside', withoutEnlargement: false })
      .flatten({ background: 'white' }),
  );
