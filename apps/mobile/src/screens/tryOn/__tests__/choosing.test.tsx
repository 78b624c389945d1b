import { mockDeleted, mockLeftByPicker } from './deviceMocks';
import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { press } from '@/__tests__/support/render';
import { endSession } from '@/stores/session';
import { useTryOnStore } from '@/stores/tryOn';
import { fakePhoto, openTryOn, PICKED, shows, SUBMIT, submitNewPhoto } from './tryOnPhone';

test('a refused camera explains itself and offers Settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openTryOn();
  await press('Take a photo');
  shows('Camera access is off');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Back');
  shows('See it on you');
});

test('a picker that Android has lost is not blamed on the picture', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(
    new Error('Attempting to launch an unregistered ActivityResultLauncher with contract'),
  );
  openTryOn();
  await press('Pick a photo');
  shows(/didn't open its photo picker/);
});

test('any picked file is encoded again, with no crop that changes nothing, and sent as a typed file part', async () => {
  const steps = fakePhoto();
  const append = jest.spyOn(FormData.prototype, 'append');
  const { sent } = openTryOn();
  await submitNewPhoto();

  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(steps).toEqual([
    ['resize', { width: 768, height: 1024 }],
    ['save', 'jpeg'],
  ]);
  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///cache/ImageManipulator/cropped.jpg',
    type: 'image/jpeg',
    name: 'image.jpeg',
  });
  expect(sent(SUBMIT)[0].headers['Content-Type']).toBe('multipart/form-data');
});

test('a photo that may be transparent stays a PNG, for the server to put on white', async () => {
  const steps = fakePhoto();
  const assets = [{ ...PICKED, mimeType: 'image/png' }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const append = jest.spyOn(FormData.prototype, 'append');
  openTryOn();
  await submitNewPhoto();
  expect(steps.at(-1)).toEqual(['save', 'png']);
  expect(append).toHaveBeenCalledWith('photo', expect.objectContaining({ type: 'image/png' }));
});

test('the cut follows the decoded size, not the picker’s, and comes before the turn', async () => {
  const steps = fakePhoto({ width: 4001, height: 2999 });
  openTryOn();
  await press('Pick a photo');
  await press('Rotate');
  await press('Zoom in');
  await press('Try it on');
  expect(steps.slice(-4, -1)).toEqual([
    ['crop', { originX: 400, originY: 299, width: 3201, height: 2401 }],
    ['resize', { width: 1024, height: 768 }],
    ['rotate', 90],
  ]);
});

test('a photo that is too small is refused with the reason', async () => {
  fakePhoto({ width: 90, height: 120 });
  openTryOn();
  await press('Pick a photo');
  expect(await screen.findByText(/too small/)).toBeOnTheScreen();
});

test('signing out removes a copy that the picker of iOS left, and nobody else’s files', async () => {
  await endSession();
  expect(mockDeleted).toContain(`file:///cache/${mockLeftByPicker}`);
  expect(mockDeleted).not.toContain('file:///cache/font.ttf');
});

test('copies of the photo leave the phone with the screen, and at sign-out', async () => {
  const { navigation } = openTryOn();
  await submitNewPhoto();
  await act(async () => navigation.goBack());
  expect(mockDeleted).toEqual(
    expect.arrayContaining([PICKED.uri, 'file:///cache/ImageManipulator']),
  );

  mockDeleted.length = 0;
  await act(endSession);
  expect(mockDeleted).toContain('file:///cache/ImagePicker');
  expect(useTryOnStore.getState().attempts).toEqual({});
});
