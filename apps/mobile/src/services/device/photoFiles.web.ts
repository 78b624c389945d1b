import type { Size } from '@/utils/tryOn/crop';
import type { PickedPicture } from './imagePicker';

/** The browser's picker has decoded the photo upright, and reports no size for what it cannot. */
export async function measurePhoto({ width, height }: PickedPicture): Promise<Size> {
  if (!(width > 0 && height > 0)) throw new Error('Not a picture');
  return { width, height };
}

export async function downloadPhoto(url: string, headers: Record<string, string>) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Answered ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

export const discardPickedCopy = (uri: string) => URL.revokeObjectURL(uri);

/** A page keeps no files. */
export function clearPhotoFiles() {}
