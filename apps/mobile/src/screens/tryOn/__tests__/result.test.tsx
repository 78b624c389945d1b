import './deviceMocks';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import { press } from '@/__tests__/support/render';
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

test('a screen reader can move the slider', async () => {
  await layOut();
  fireEvent(screen.getByLabelText('You, wearing Striped tee'), 'load', { nativeEvent: {} });
  const slider = screen.getByRole('slider');
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ now: 25 });
});
