import { mockDeleted } from './deviceMocks';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { press } from '@/__tests__/support/render';
import { saveToGallery } from '@/services/device/gallery';
import { endSession } from '@/stores/session';
import { DONE, layOut, openTryOn, pass, POLL } from './tryOnPhone';

beforeEach(async () => {
  openTryOn({ [POLL]: DONE });
  await press('Use last photo');
  await pass(1000);
});

test.each(['all', 'limited'])(
  'is saved with the token in a header and write-only access (%s)',
  async (accessPrivileges) => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({
      granted: true,
      accessPrivileges,
    });
    await press('Save');
    expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
    const [url, file, { headers }] = File.downloadFileAsync.mock.calls[0];
    expect([url.endsWith('/media/result-1.jpg'), headers]).toEqual([
      true,
      { Authorization: 'Bearer token-1' },
    ]);
    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith(file.uri);
  },
);

test('a refused gallery offers Settings', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
});

test.each([
  [29, 1],
  [30, 0],
])('Android API %i asks for the storage permission %i times', async (version, times) => {
  const level = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await saveToGallery('file:///cache/result.jpg');
  system.restore();
  level.mockRestore();
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledTimes(times);
  expect(MediaLibrary.Asset.create).toHaveBeenCalled();
});

test('is shared as a card with its name and price, which leaves the phone at sign-out', async () => {
  await press('Share');
  const nativeEvent = { source: { width: 768, height: 1024 } };
  fireEvent(screen.getByLabelText('The picture to share'), 'load', { nativeEvent });
  await press('Share picture');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/card.jpg',
    expect.objectContaining({
      mimeType: 'image/jpeg',
      dialogTitle: expect.stringMatching(/^Striped tee, .*\d/),
    }),
  );
  await act(endSession);
  expect(mockDeleted).toContain('file:///cache/card.jpg');
});

test('a screen reader can move the slider', async () => {
  await layOut();
  fireEvent(screen.getByLabelText('You, wearing Striped tee'), 'load', { nativeEvent: {} });
  const slider = screen.getByRole('slider');
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ now: 25 });
});
