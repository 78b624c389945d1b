import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { PermissionDenied } from '@/utils/errors';

/** Adds a JPEG file on this device to the user's photos, without the right to read them. */
export async function saveToGallery(uri: string) {
  const { granted } = await requestPermissionsAsync(true);
  if (!granted)
    throw new PermissionDenied('Allow Ar Clothing to add photos in Settings, then save again.');
  await Asset.create(uri);
}
