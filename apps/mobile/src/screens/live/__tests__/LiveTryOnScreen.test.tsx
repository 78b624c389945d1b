import AsyncStorage from '@react-native-async-storage/async-storage';
import FaceDetection from '@react-native-ml-kit/face-detection';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { AppState, Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fakeApi, page } from '@/__tests__/support/fakeApi';
import { press, renderScreen } from '@/__tests__/support/render';
import { sampleProduct } from '@/__tests__/support/samples';
import { GarmentOverlay } from '@/components/live/GarmentOverlay';
import { LiveTryOnScreen } from '../LiveTryOnScreen';

const mockFiles = new Set();
let mockSaved = 0;

jest.mock('@react-native-ml-kit/face-detection', () => ({ detect: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'file:///stage.jpg',
  releaseCapture: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    componentDidMount = () => void Promise.resolve().then(this.props.onCameraReady);
    takePictureAsync = async () => ({ release() {} });
    render = () => null;
  },
}));
jest.mock('expo-image-manipulator', () => {
  async function saveAsync() {
    const uri = `file:///still-${++mockSaved}.jpg`;
    mockFiles.add(uri);
    return { uri, width: 480, height: 640 };
  }
  const renderAsync = async () => ({ saveAsync, release() {} });
  const context = { resize: () => context, renderAsync, release() {} };
  return { ImageManipulator: { manipulate: () => context } };
});
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return { exists: mockFiles.has(uri), delete: () => mockFiles.delete(uri) };
  },
}));

const at = (x, y) => ({ position: { x, y } });
const FACE = {
  frame: { width: 120 },
  landmarks: {
    leftEye: at(215, 150),
    rightEye: at(265, 150),
    noseBase: at(240, 180),
    mouthLeft: at(220, 200),
    mouthRight: at(260, 200),
  },
};
const collar = {
  width: 600,
  height: 700,
  neckLeft: { x: 220, y: 0 },
  neckRight: { x: 380, y: 0 },
  shoulderLeft: { x: 100, y: 40 },
  shoulderRight: { x: 500, y: 40 },
};
const product = (id, tryOn) =>
  sampleProduct({ id, name: id, tryOn: { ...sampleProduct().tryOn, cutoutKey: id, ...tryOn } });
const tee = product('Tee', { collar });
const dress = product('Dress', { collar, kind: 'dress' });
const jeans = product('Jeans', { kind: 'trousers' });

function open(opened) {
  const api = fakeApi({
    [`GET /products/${opened.id}`]: opened,
    'GET /products': page([jeans, dress, tee]),
  });
  const options = { params: { productId: opened.id }, routes: ['PhotoTryOn'] };
  return { api, ...renderScreen(LiveTryOnScreen, options) };
}

beforeEach(() => {
  jest.clearAllMocks();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  FaceDetection.detect.mockResolvedValue([FACE]);
});

// No picture from the camera outlives the screen.
afterEach(() => waitFor(() => expect([...mockFiles]).toEqual([])));

it('explains a denied camera, opens the settings, and starts on return', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  open(tee);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, on]) => on('active')));
  await screen.findByLabelText('Tee on you');
});

it('switches between tops and dresses only', async () => {
  open(tee);
  await screen.findByLabelText('Tee on you');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dress' }));
  await screen.findByLabelText('Dress on you');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

const overlay = () => screen.UNSAFE_getByType(GarmentOverlay).props;

it('keeps the screen awake, and glides for as long as a sample takes', async () => {
  FaceDetection.detect.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 500, [FACE])),
  );
  open(tee);
  await screen.findByLabelText('Tee on you');
  expect(overlay().glideMs).toBeGreaterThan(490);
  expect(useKeepAwake).toHaveBeenCalled();
});

it('lets the shopper drag and pinch a garment hung from the face, and remembers that', async () => {
  const storedFit = async () => JSON.parse(await AsyncStorage.getItem('live-fit')).state.fit;
  open(tee);
  const layout = { width: 480, height: 640 };
  fireEvent(await screen.findByTestId('live-stage'), 'layout', { nativeEvent: { layout } });
  await screen.findByText('Drag and pinch to fit it to your shoulders.');
  await waitFor(() => expect(getByGestureTestId('fit-drag').config.enabled).toBe(true));

  const { span } = overlay().anchor;
  await act(async () => {
    fireGestureHandler(getByGestureTestId('fit-drag'), [
      { translationX: 0 },
      { translationX: 0 },
      { translationX: span / 4 },
    ]);
    fireGestureHandler(getByGestureTestId('fit-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 1.2 },
    ]);
  });
  await waitFor(async () => expect(await storedFit()).toEqual({ x: 0.25, y: 0, scale: 1.2 }));
  expect(screen.queryByText(/^Drag and pinch/)).toBeNull();

  screen.unmount();
  open(dress);
  await screen.findByLabelText('Dress on you');
  expect(overlay().fit.get()).toEqual({ x: 0.25, y: 0, scale: 1.2 });
  await press('Reset fit');
  await waitFor(async () => expect(await storedFit()).toBeNull());
});

it('takes the garment off and gives a hint when the face turns away', async () => {
  open(tee);
  await screen.findByLabelText('Tee on you');
  FaceDetection.detect.mockResolvedValue([{ ...FACE, landmarks: { leftEye: at(215, 150) } }]);
  await screen.findByText(/No face seen/);
  expect(screen.queryByLabelText('Tee on you')).toBeNull();
  expect(screen.getByRole('button', { name: 'Take snapshot' })).toBeDisabled();
});

it('keeps a snapshot through a refused save, and saves it afterwards', async () => {
  open(tee);
  await screen.findByLabelText('Tee on you');
  await press('Take snapshot');
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Save');
  await screen.findByText(/Settings/);
  expect(Asset.create).not.toHaveBeenCalled();

  await press('Save');
  await screen.findByText('Snapshot saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///stage.jpg');
});

it('offers Retry when the detector fails', async () => {
  FaceDetection.detect.mockRejectedValueOnce(new Error('not linked'));
  open(tee);
  await press('Retry');
  await screen.findByLabelText('Tee on you');
});

it('waits for a garment that is still being read', async () => {
  const { api } = open(product('Tee', { status: 'reading' }));
  await screen.findByText('Getting this garment ready');
  api.routes['GET /products/Tee'] = tee;
  await screen.findByLabelText('Tee on you');
});

it('sends trousers to photo try-on, without asking for the camera', async () => {
  const { currentRoute } = open(jeans);
  await press('Try on photo');
  expect(currentRoute()).toMatchObject({ name: 'PhotoTryOn', params: { productId: 'Jeans' } });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
