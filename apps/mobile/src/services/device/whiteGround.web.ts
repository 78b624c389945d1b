import { type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { colors } from '@/constants/theme';
import type { Size } from '@/utils/tryOn/crop';

/** An unsent photo waits in the browser's storage, which a PNG could fill. */
export function onWhiteGround(picture: ImageManipulatorContext, size: Size) {
  picture.extent({ ...size, backgroundColor: colors.photoGround });
  return SaveFormat.JPEG;
}
