import './deviceMocks';
import { act, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { press, renderScreen } from '@/__tests__/support/render';
import { useResumeTryOn } from '@/hooks/tryOn/use-try-on-visit';
import { useTryOnStore } from '@/stores/tryOn';
import { fakeShop, openTryOn, pass, PICKED, product, shows } from './tryOnPhone';

// Android may close the app while its picker is in front.

/** Gives what the next start opens. */
async function restartDuringPicker(pending) {
  let stored;
  ImagePicker.launchImageLibraryAsync.mockImplementation(
    () => new Promise(() => (stored = useTryOnStore.getState())),
  );
  ImagePicker.getPendingResultAsync.mockResolvedValue(pending);
  openTryOn();
  await press('Pick a photo');
  screen.unmount();

  useTryOnStore.setState(stored);
  const open = jest.fn();
  fakeShop();
  renderScreen(function Start() {
    useResumeTryOn(open);
    return null;
  });
  await pass(0);
  return open.mock.calls;
}

test('the photo is recovered for the same product', async () => {
  expect(await restartDuringPicker({ canceled: false, assets: [PICKED] })).toEqual([
    [product.id, PICKED],
  ]);
});

test.each([null, { code: 'ERR', message: 'Lost' }])(
  'with %p it reopens and says so',
  async (pending) => {
    expect(await restartDuringPicker(pending)).toEqual([[product.id, undefined]]);
    shows(/closed before your photo arrived/);
  },
);

test('a recovered photo opens in the crop step', async () => {
  const { navigation } = openTryOn();
  await act(async () => navigation.setParams({ picture: PICKED }));
  expect(await screen.findByText('Frame your photo')).toBeOnTheScreen();
});
