import { mockDeleted } from './deviceMocks';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { fakeApi, page } from '@/__tests__/support/fakeApi';
import { press, renderScreen } from '@/__tests__/support/render';
import { sampleProduct } from '@/__tests__/support/samples';
import { PhotoTryOnScreen } from '../PhotoTryOnScreen';

export const product = sampleProduct();
export const PICKED = {
  uri: 'file:///cache/picked.jpg',
  width: 3000,
  height: 4000,
  mimeType: 'image/jpeg',
};
export const SUBMIT = 'POST /tryon';
export const POLL = 'GET /tryon/job-1';

export const job = (changes) => ({
  id: 'job-1',
  productId: product.id,
  productName: product.name,
  withProductId: null,
  bare: false,
  advice: [],
  unfitKinds: [],
  inputPhotoKey: 'photo-1.jpg',
  resultKey: null,
  status: 'queued',
  error: null,
  ...changes,
});
export const DONE = job({ status: 'done', resultKey: 'result-1.jpg' });

/** The picker gives `PICKED`, which decodes at this size. Gives the manipulator's steps so far. */
export function fakePhoto(decoded = PICKED) {
  const steps = [];
  const step = (name) => (value) => void steps.push([name, value]);
  const image = {
    width: decoded.width,
    height: decoded.height,
    release() {},
    async saveAsync({ format }) {
      steps.push(['save', format]);
      return { uri: `file:///cache/ImageManipulator/cropped.${format === 'png' ? 'png' : 'jpg'}` };
    },
  };
  const context = {
    rotate: step('rotate'),
    crop: step('crop'),
    resize: step('resize'),
    renderAsync: async () => image,
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PICKED] });
  return steps;
}

export const fakeShop = (routes) =>
  fakeApi({
    'GET /products': page([product]),
    'GET /products/product-1': product,
    'GET /tryon/allowance': {
      triesLeft: 20,
      resetsAt: '2027-01-01T19:00:00.000Z',
      lastPhotoKey: 'photo-1.jpg',
    },
    'GET /tryon': page([]),
    [SUBMIT]: job(),
    [POLL]: job({ status: 'processing' }),
    ...routes,
  });

export const openTryOn = (routes) => ({
  ...fakeShop(routes),
  ...renderScreen(PhotoTryOnScreen, { params: { productId: product.id }, routes: ['Other'] }),
});

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function layOut() {
  const layout = { width: 300, height: 400 };
  fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout } });
}

export async function submitNewPhoto() {
  await press('Pick a photo');
  await press('Try it on');
  await pass(0);
}

export const shows = (words) => expect(screen.getByText(words)).toBeOnTheScreen();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockDeleted.length = 0;
  fakePhoto();
});
afterEach(() => jest.useRealTimers());
