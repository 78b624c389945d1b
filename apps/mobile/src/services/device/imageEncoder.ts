import { PICTURE } from '@ar-clothing/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UserError } from '@/utils/errors';
import { atLongSide } from '@/utils/tryOn/crop';
import type { PickedPicture } from './imagePicker';
import { resizePicture } from './imageResizer';

/** A file on this device that the server accepts. */
export type EncodedPicture = { uri: string; type: 'image/jpeg' | 'image/png' };

export const mayBeTransparent = (mimeType = '') => /png|webp|gif|avif/.test(mimeType);

/**
 * Re-encodes a picked picture, upright and no larger than the server keeps it, because pickers
 * hand over HEIC under a JPEG's name. What may be transparent becomes a PNG.
 */
export async function encodePicture({ uri, mimeType }: PickedPicture): Promise<EncodedPicture> {
  const asPng = mayBeTransparent(mimeType);
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > PICTURE.longSide) {
      resizePicture(context, image, atLongSide(image));
      image.release();
      image = await context.renderAsync();
    }
    const format = asPng ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await image.saveAsync({ format, compress: 0.92 });
    image.release();
    return { uri: saved.uri, type: asPng ? 'image/png' : 'image/jpeg' };
  } catch {
    throw new UserError("That file can't be read as a picture. Choose a JPEG or a PNG.");
  } finally {
    context.release();
  }
}
