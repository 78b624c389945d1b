import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type Crop, cutOf, PORTRAIT_QUALITY, type Size } from '@/utils/tryOn/crop';
import { mayBeTransparent } from './imageEncoder';
import { resizePicture } from './imageResizer';

/** A picked photo, with its size as it is decoded: upright. */
export type Portrait = Size & { uri: string; mimeType?: string };

/** Cuts the framed part out at full size, and gives the address of a file that the server accepts. */
export async function encodePortrait(portrait: Portrait, crop: Crop): Promise<string> {
  const { rect, output } = cutOf(portrait, crop);
  const context = ImageManipulator.manipulate(portrait.uri);
  try {
    if (rect.width < portrait.width || rect.height < portrait.height) context.crop(rect);
    resizePicture(context, rect, output);
    // Last, on the small picture: iOS turns it on the main thread, and may round a side down.
    if (crop.turns > 0) context.rotate(90 * crop.turns);
    const image = await context.renderAsync();
    // A phone's JPEG may turn transparent parts black, so the server gets them to paint white.
    const format = mayBeTransparent(portrait.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await image.saveAsync({ format, compress: PORTRAIT_QUALITY });
    image.release();
    return saved.uri;
  } finally {
    context.release();
  }
}
