import * as ImagePicker from 'expo-image-picker';

export type PictureSource = 'camera' | 'library';

/** As the system hands it over: any size, any format. */
export type PickedPicture = { uri: string; width: number; height: number; mimeType?: string };

type PickOutcome =
  { status: 'picked'; pictures: PickedPicture[] } | { status: 'cancelled' } | { status: 'denied' };

/** The system's library picker needs no permission; only the camera can be denied. */
export async function pickPictures(source: PictureSource, limit = 1): Promise<PickOutcome> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const options: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
  const result = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(options)
    : ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }));
  return result.canceled ? { status: 'cancelled' } : { status: 'picked', pictures: result.assets };
}

/** Once Android has rebuilt the app's screen, as for a new language, Expo loses hold of the picker. */
export const isPickerBroken = (error: unknown) =>
  error instanceof Error && error.message.includes('unregistered ActivityResultLauncher');

/** The picture that Android's picker came back with after the system had closed the app. */
export async function recoverPicture(): Promise<PickedPicture | undefined> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}
