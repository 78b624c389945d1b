import type { CameraView } from 'expo-camera';
import type { Still } from './cameraStill';

/** A browser's camera picture is small already, so it is never scaled. */
export const takeStill = (camera: CameraView): Promise<Still> =>
  camera.takePictureAsync({ imageType: 'jpg', quality: 0.9 });

/** In a browser a still is a data URI, with no file behind it. */
export const discardStill = () => undefined;
