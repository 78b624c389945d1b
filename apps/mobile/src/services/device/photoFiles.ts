import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { Size } from '@/utils/tryOn/crop';
import type { PickedPicture } from './imagePicker';

const DOWNLOADS = 'TryOn';
/** Where the picker, the camera, the manipulator and `downloadPhoto` leave their copies. */
const FOLDERS = ['ImagePicker', 'Camera', 'ImageManipulator', DOWNLOADS];

/** On iOS the picker's copies can lie loose in the cache, each named by a UUID. */
const LOOSE_COPY = /^[\dA-F-]{36}\.\w+$/;

/** A picker may report the sides from before rotation, and a crop by those crashes Android. */
export async function measurePhoto({ uri }: PickedPicture): Promise<Size> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();
    return { width, height };
  } finally {
    context.release();
  }
}

export async function downloadPhoto(url: string, headers: Record<string, string>) {
  const folder = new Directory(Paths.cache, DOWNLOADS);
  folder.create({ idempotent: true });
  const file = new File(folder, `try-on-${Date.now()}.jpg`);
  return (await File.downloadFileAsync(url, file, { headers })).uri;
}

function remove(find: () => (File | Directory)[]) {
  try {
    for (const entry of find()) entry.delete();
  } catch {
    // It was never made, or the system has already emptied the cache.
  }
}

/** Removes the app's own copy of a photo, and never the original. */
export function discardPickedCopy(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) remove(() => [new File(uri)]);
}

export function clearPhotoFiles() {
  for (const name of FOLDERS) remove(() => [new Directory(Paths.cache, name)]);
  remove(() => Paths.cache.list().filter(({ name }) => LOOSE_COPY.test(name)));
}
