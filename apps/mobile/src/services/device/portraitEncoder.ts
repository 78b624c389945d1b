import { PICTURE } from '@ar-clothing/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_ASPECT } from '@/constants/theme';
import { beforeTurns, type Crop, cropRect, type Size, turnedSize } from '@/utils/tryOn/crop';
import { mayBeTransparent } from './imageEncoder';
import { onWhiteGround } from './whiteGround';

/** A picked photo, with its size as it is decoded: upright. */
export type Portrait = Size & { uri: string; mimeType?: string };

const OUTPUT = { width: PICTURE.longSide * PHOTO_ASPECT, height: PICTURE.longSide };
const QUALITY = 0.9;

const isSameSize = (a: Size, b: Size) => a.width === b.width && a.height === b.height;

/** Cuts the frame out at full size, and gives the address of a file that the server accepts. */
export async function encodePortrait(portrait: Portrait, crop: Crop): Promise<string> {
  const rect = beforeTurns(portrait, crop.turns, cropRect(portrait, crop));
  const output = turnedSize(OUTPUT, crop.turns);
  const context = ImageManipulator.manipulate(portrait.uri);
  try {
    if (!isSameSize(rect, portrait)) context.crop(rect);
    if (!isSameSize(rect, output)) context.resize(output);
    const format = mayBeTransparent(portrait.mimeType)
      ? onWhiteGround(context, output)
      : SaveFormat.JPEG;
    // Last, on the small picture: iOS turns it on the main thread, and may round a side down.
    if (crop.turns > 0) context.rotate(90 * crop.turns);
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format, compress: QUALITY });
    image.release();
    return saved.uri;
  } finally {
    context.release();
  }
}
