import { colors } from '@/constants/theme';
import { type Crop, cutOf, PORTRAIT_QUALITY, turnedSize } from '@/utils/tryOn/crop';
import type { Portrait } from './portraitEncoder';

/**
 * One draw on a canvas, because in a browser the manipulator resizes in script and stops the page.
 * Gives a JPEG as a `data:` address, which outlasts a reload.
 */
export async function encodePortrait(portrait: Portrait, crop: Crop): Promise<string> {
  const { rect, output } = cutOf(portrait, crop);
  const photo = await createImageBitmap(await (await fetch(portrait.uri)).blob());
  const canvas = Object.assign(document.createElement('canvas'), turnedSize(output, crop.turns));
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = colors.photoGround;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate((crop.turns * Math.PI) / 2);
  pen.imageSmoothingQuality = 'high';
  const { width, height } = output;
  const from = [rect.originX, rect.originY, rect.width, rect.height] as const;
  pen.drawImage(photo, ...from, -width / 2, -height / 2, width, height);
  photo.close();
  return canvas.toDataURL('image/jpeg', PORTRAIT_QUALITY);
}
