import { mediaPath, type Uploaded, type UploadPurpose } from '@ar-clothing/contract';
import { settings } from '@/constants/settings';
import { api, type UploadOptions } from './client';
import { encodePicture } from './device/imageEncoder';
import type { PickedPicture } from './device/imagePicker';
import { discardPickedCopy } from './device/photoFiles';

export const mediaUrl = (key: string, size?: 'thumb') => settings.apiUrl + mediaPath(key, size);

/** Resolves to the stored picture's key. */
export async function uploadPicture(
  purpose: UploadPurpose,
  picture: PickedPicture,
  options?: Pick<UploadOptions, 'onProgress' | 'signal'>,
) {
  const file = await encodePicture(picture);
  const { key } = await api
    .upload<Uploaded>('/media', 'file', file, { ...options, fields: { purpose } })
    .finally(() => discardPickedCopy(file.uri));
  discardPickedCopy(picture.uri);
  return key;
}
