import { PICTURE } from '@ar-clothing/contract';
import { openPicture } from '@ar-clothing/tryon';
import sharp from 'sharp';
import { ApiError } from '../../platform/errors.ts';

export interface EncodedPicture {
  bytes: Uint8Array;
  extension: 'jpg' | 'png';
}

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_START = Buffer.from([0x89, 0x50, 0x4e, 0x47]);
const JPEG = { quality: 92, chromaSubsampling: '4:4:4' };

const damaged = (): never => {
  throw new ApiError('image_damaged', 'The picture is damaged or cut short. Save it again.');
};

/**
 * Judges an upload by its bytes alone, and makes it an upright sRGB picture with no metadata.
 * Transparent areas turn white unless `keepAlpha` is set.
 */
export async function cleanPicture(bytes: Buffer, keepAlpha = false): Promise<EncodedPicture> {
  // Checked here, so that no other format's decoder ever sees an upload.
  if (![JPEG_START, PNG_START].some((start) => start.equals(bytes.subarray(0, start.length)))) {
    throw new ApiError('unsupported_type', 'The file is not a JPEG or PNG picture');
  }
  const { width, height, hasAlpha } = await sharp(bytes, {
    limitInputPixels: false,
    failOn: 'error',
  })
    .metadata()
    .catch(damaged);
  if (width * height > PICTURE.maxPixels) {
    throw new ApiError('too_large', `The picture has over ${PICTURE.maxPixels / 1e6} megapixels`);
  }
  const picture = openPicture(bytes);
  if (keepAlpha && hasAlpha) {
    return { bytes: await picture.png().toBuffer().catch(damaged), extension: 'png' };
  }
  const flat = picture.flatten({ background: '#fff' }).jpeg(JPEG);
  return { bytes: await flat.toBuffer().catch(damaged), extension: 'jpg' };
}
