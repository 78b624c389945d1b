import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { PermissionDenied } from '@/utils/errors';

const ANDROID_11 = 30;

/** Adds a JPEG file on this device to the user's photos, without the right to read them. */
export async function saveToGallery(uri: string) {
  const needsNoPermission = Platform.OS === 'android' && Platform.Version >= ANDROID_11;
  if (!needsNoPermission && !(await requestPermissionsAsync(true)).granted)
    throw new PermissionDenied('Allow Ar Clothing to add photos in Settings, then save again.');
  await Asset.create(uri);
}
