import { PICTURE } from '@ar-clothing/contract';
import sharp, { type Sharp } from 'sharp';
import type { Picture } from '../raster/types.ts';

/** Any JPEG or PNG as upright 8-bit sRGB, at most `longSide` pixels long, with no metadata. */
export const openPicture = (bytes: Uint8Array, longSide: number = PICTURE.longSide): Sharp =>
  // 'error' lets through the harmless warnings of Samsung JPEGs, and still rejects a cut-off file.
  sharp(bytes, { failOn: 'error', limitInputPixels: PICTURE.maxPixels, autoOrient: true })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb');

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .ensureAlpha()
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export const fromPicture = ({ width, height, data }: Picture): Sharp =>
  sharp(data, { raw: { width, height, channels: 4 } });
