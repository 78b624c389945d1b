import { type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import type { Size } from '@/utils/tryOn/crop';

/**
 * Sees to it that a picture's transparent parts end up white, and gives the format to save it in.
 * A phone's manipulator cannot paint them, and its JPEG may turn them black, so the server does it.
 */
export const onWhiteGround = (_picture: ImageManipulatorContext, _size: Size) => SaveFormat.PNG;
