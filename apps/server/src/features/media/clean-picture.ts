import { PICTURE } from '@ar-clothing/contract';
import { openPicture } from '@ar-clothing/tryon';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../../platform/errors.ts';

export interface EncodedPicture {
  bytes: Uint8Array;
  extension: 'jpg' | 'png';
}

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_START = Buffer.from([0x89, 0x50, 0x4e, 0x47]);
const ADOBE_MARKER = Buffer.from('\xff\xee\x00\x0eAdobe', 'latin1');
const JPEG = { quality: 92, chromaSubsampling: '4:4:4' };

/** Wider than any panorama. */
const MAX_ASPECT = 20;
const DECODE_TIMEOUT = { seconds: 30 };
/** Above this a picture is heavy, unless it is a plain JPEG, which shrinks as it is read. */
const HEAVY_PIXELS = 4_000_000;
const MAX_HEAVY_WAITING = 12;

// The cache would keep each upload's decoder alive: 400 MB for a large progressive JPEG.
sharp.cache(false);

const damaged = (): never => {
  throw new ApiError('image_damaged', 'The picture is damaged or cut short. Save it again.');
};

const heavyLine = pLimit(1);

/** A progressive JPEG or an interlaced PNG is held whole, at up to 512 MB, so these take turns. */
function inTurn<Output>(decode: () => Promise<Output>): Promise<Output> {
  if (heavyLine.activeCount + heavyLine.pendingCount >= MAX_HEAVY_WAITING) {
    throw new ApiError('busy', 'Many large pictures are arriving at once. Try again in a minute.');
  }
  return heavyLine(decode);
}

async function inspect(bytes: Buffer): Promise<Metadata> {
  // Checked here, so that no other format's decoder ever sees an upload.
  if (![JPEG_START, PNG_START].some((start) => start.equals(bytes.subarray(0, start.length)))) {
    throw new ApiError('unsupported_type', 'The file is not a JPEG or PNG picture');
  }
  const metadata = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(damaged);
  const { width, height, space } = metadata;
  if (width * height > PICTURE.maxPixels) {
    throw new ApiError(
      'too_large',
      `The picture has over ${PICTURE.maxPixels / 2 ** 20} megapixels`,
    );
  }
  if (Math.max(width, height) > MAX_ASPECT * Math.min(width, height)) {
    throw new ApiError(
      'invalid_request',
      `The picture is too thin, at ${width} by ${height} pixels`,
    );
  }
  // Without the marker nothing says whether the inks are inverted, and a guess can be a negative.
  if (space === 'cmyk' && !bytes.includes(ADOBE_MARKER)) {
    throw new ApiError('unsupported_type', 'This CMYK picture cannot be read. Save it as RGB.');
  }
  return metadata;
}

/**
 * Judges an upload by its bytes alone, and makes it an upright sRGB picture with no metadata.
 * Transparent areas turn white unless `keepAlpha` is set.
 */
export async function cleanPicture(bytes: Buffer, keepAlpha = false): Promise<EncodedPicture> {
  const { width, height, hasAlpha, format, isProgressive } = await inspect(bytes);
  const asPng = keepAlpha && hasAlpha;
  function decode() {
    const picture = openPicture(bytes).timeout(DECODE_TIMEOUT);
    const encoded = asPng ? picture.png() : picture.flatten({ background: '#fff' }).jpeg(JPEG);
    return encoded.toBuffer().catch(damaged);
  }
  const isHeavy = width * height > HEAVY_PIXELS && (isProgressive || format === 'png');
  return { bytes: await (isHeavy ? inTurn(decode) : decode()), extension: asPng ? 'png' : 'jpg' };
}
