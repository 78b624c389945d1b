import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { AccessibilityInfo, Linking } from 'react-native';
import { NO_CONNECTION, refusal } from '@/__tests__/support/fakeApi';
import { press, renderScreen, setOnline } from '@/__tests__/support/render';
import { useResumeTryOn } from '@/hooks/use-try-on-visit';
import { endSession } from '@/stores/session';
import { useTryOnStore } from '@/stores/tryOn';
import {
  DONE,
  fakePhoto,
  fakeShop,
  job,
  layOut,
  openTryOn,
  pass,
  PICKED,
  POLL,
  product,
  submitNewPhoto,
} from './tryOnPhone';

const mockDeleted = [];
const mockLeftByPicker = '0F8FAD5B-D9CB-469F-A165-70867728950E.heic';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  function Entry(...parts) {
    const uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
    return { uri, create() {}, delete: () => mockDeleted.push(uri) };
  }
  Entry.downloadFileAsync = jest.fn(async (_, file) => file);
  const list = () =>
    [mockLeftByPicker, 'font.ttf'].map((name) => ({ ...Entry(cache, name), name }));
  const cache = { uri: 'file:///cache/', list };
  return { File: Entry, Directory: Entry, Paths: { cache } };
});

const SUBMIT = 'POST /tryon';
const keysOf = (requests) => requests.map(({ headers }) => headers['Idempotency-Key']);
const shows = (words) => expect(screen.getByText(words)).toBeOnTheScreen();
const setInFront = (isInFront) => act(async () => focusManager.setFocused(isInFront));

/** A request that is answered by hand, or fails when it is aborted. */
function heldRequest() {
  const held = {
    answer: ({ config }) =>
      new Promise((resolve) => {
        held.progress = (progress) => act(async () => config.onUploadProgress({ progress }));
        held.finish = (body) => act(async () => resolve(body));
        config.signal.addEventListener('abort', () => resolve(NO_CONNECTION));
      }),
  };
  return held;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockDeleted.length = 0;
  fakePhoto();
});
afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

describe('choosing and cropping', () => {
  test('a refused camera explains itself and offers Settings', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    openTryOn();
    await press('Take a photo');
    shows('Camera access is off');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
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

  test('the cut follows the decoded size, not the picker’s, and comes before the turn', async () => {
    const steps = fakePhoto({ width: 4001, height: 2999 });
    openTryOn();
    await press('Pick a photo');
    await press('Rotate');
    await press('Try it on');
    expect(steps.slice(-4, -1)).toEqual([
      ['crop', { originX: 1, originY: 0, width: 3999, height: 2999 }],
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
});

describe('when Android closes the app behind the camera', () => {
  /** Gives what the next start opens. */
  async function restartDuringCamera(pending) {
    let stored;
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockImplementation(
      () => new Promise(() => (stored = useTryOnStore.getState())),
    );
    ImagePicker.getPendingResultAsync.mockResolvedValue(pending);
    openTryOn();
    await press('Take a photo');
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
    expect(await restartDuringCamera({ canceled: false, assets: [PICKED] })).toEqual([
      [product.id, PICKED],
    ]);
  });

  test.each([null, { code: 'ERR', message: 'Lost' }])(
    'with %p it reopens and says so',
    async (pending) => {
      expect(await restartDuringCamera(pending)).toEqual([[product.id, undefined]]);
      shows(/closed before your photo arrived/);
    },
  );

  test('a recovered photo opens in the crop step', async () => {
    const { navigation } = openTryOn();
    await act(async () => navigation.setParams({ picture: PICKED }));
    expect(await screen.findByText('Frame your photo')).toBeOnTheScreen();
  });
});

describe('waiting', () => {
  async function startWaiting(routes) {
    const opened = openTryOn(routes);
    await press('Use last photo');
    return { ...opened, polls: () => opened.sent(POLL).length };
  }

  test('polls after 1 second, then every 2, through a failed poll, until the job ends', async () => {
    const { routes, polls, sent } = await startWaiting();
    expect(sent(SUBMIT)[0].body).toEqual({ productId: product.id, inputPhotoKey: 'photo-1.jpg' });
    const counts = [];
    for (const ms of [999, 1, 1999, 1]) {
      await pass(ms);
      counts.push(polls());
    }
    expect(counts).toEqual([0, 1, 1, 2]);

    await layOut();
    routes[POLL] = NO_CONNECTION;
    await pass(2000);
    shows(/Reconnecting/);
    routes[POLL] = DONE;
    await pass(10_000);
    expect(polls()).toBe(4);
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('does not poll behind another screen', async () => {
    const { navigation, polls } = await startWaiting();
    await act(async () => navigation.navigate('Other'));
    await pass(10_000);
    expect(polls()).toBe(0);
    await act(async () => navigation.goBack());
    await pass(0);
    expect(polls()).toBe(1);
  });

  test('does not poll in the background, and looks once before it speaks of a timeout', async () => {
    const { polls } = await startWaiting({ [POLL]: DONE });
    await setInFront(false);
    await pass(120_000);
    expect(polls()).toBe(0);
    await setInFront(true);
    await pass(0);
    expect(screen.queryByText('That took too long')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('after a timeout, Retry makes a new job only once the old one is known to have failed', async () => {
    const { routes, sent } = await startWaiting();
    await pass(89_999);
    expect(screen.queryByText('That took too long')).toBeNull();
    await pass(1);
    shows('That took too long');

    await press('Retry');
    await pass(0);
    expect(sent(SUBMIT)).toHaveLength(1);

    routes[POLL] = NO_CONNECTION;
    await setOnline(false);
    await pass(90_000);
    shows('No connection');
    routes[POLL] = job({ status: 'failed', error: 'timeout' });
    await press('Retry');
    await pass(0);
    expect(new Set(keysOf(sent(SUBMIT))).size).toBe(2);
  });

  test('a slow upload may take any time, but one that stops for 20 seconds has stalled', async () => {
    const upload = heldRequest();
    const { routes, sent } = openTryOn({ [SUBMIT]: upload.answer });
    await submitNewPhoto();
    await layOut();
    for (const fraction of [0.1, 0.25, 0.4]) {
      await pass(15_000);
      await upload.progress(fraction);
    }
    shows('40%');
    await pass(20_000);
    shows('The upload stalled');

    routes[SUBMIT] = job();
    await press('Retry');
    const [first, second] = keysOf(sent(SUBMIT));
    expect(second).toBe(first);
  });

  test('Cancel stops an upload, or deletes the job of one that had already left', async () => {
    const upload = heldRequest();
    const { sent } = openTryOn({ [SUBMIT]: upload.answer, 'DELETE /tryon/job-1': {} });
    await submitNewPhoto();
    await press('Cancel');
    expect(sent(SUBMIT)[0].config.signal.aborted).toBe(true);

    await press('Try it on');
    await pass(0);
    await upload.progress(1);
    await press('Cancel');
    await upload.finish(job());
    expect(sent('DELETE /tryon/job-1')).toHaveLength(1);
    shows('Frame your photo');
  });

  test('a photo that was deleted elsewhere asks for another', async () => {
    await startWaiting({
      [SUBMIT]: refusal('not_found', 'Gone', { fields: { inputPhotoKey: 'Gone' } }),
    });
    shows('This photo was deleted');
    await press('Another photo');
    shows('See it on you');
  });

  test('each state is spoken', async () => {
    const { routes } = await startWaiting();
    await layOut();
    await pass(1000);
    routes[POLL] = job({ status: 'failed', error: 'no_person' });
    await pass(2000);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Queued for fitting',
      'Fitting the garment',
      expect.stringContaining('No person detected'),
    ]);
  });
});

describe('the result', () => {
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
});
