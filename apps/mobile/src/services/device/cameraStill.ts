import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

/** One camera picture, upright and not mirrored. */
export type Still = { uri: string; width: number; height: number };

/** Saves it again, upright, because ML Kit on iOS ignores a picture's orientation. */
export async function takeStill(camera: CameraView, width?: number): Promise<Still> {
  const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  const context = ImageManipulator.manipulate(picture);
  try {
    const image = await (width ? context.resize({ width }) : context).renderAsync();
    return await image.saveAsync({ compress: 0.9 }).finally(() => image.release());
  } finally {
    context.release();
    picture.release();
  }
}

export function discardStill(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
