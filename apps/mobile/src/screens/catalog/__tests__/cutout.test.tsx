import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, NO_CONNECTION, page } from '@/__tests__/support/fakeApi';
import { choose, press, renderScreen } from '@/__tests__/support/render';
import { sampleCategory, sampleProduct, sampleUser } from '@/__tests__/support/samples';
import { ProductEditorScreen } from '../ProductEditorScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));

const product = sampleProduct({ tryOn: null, tryOnImageUrl: null, status: 'draft' });
const skirts = { ...sampleCategory, id: 'skirts', name: 'Skirts', defaultCut: { kind: 'skirt' } };
const [ASK, PATCH] = ['POST /garments', 'PATCH /products/product-1'];
const KURTA = { kind: 'top', sleeve: 'long', length: 'knee' };
const DOUBTFUL = { status: 'doubtful', problem: 'A hanger may be left in.', remedy: 'cutout' };
/** With its margin, this stage shows the picture at 100 points a side. */
const STAGE = { width: 128, height: 128 };
const MARGIN = 14;

const answer = (body, fields) => ({
  id: 'garment-1',
  status: 'ready',
  ...KURTA,
  ...body,
  tracing: { width: 500, height: 500, points: { hemLeft: { x: 0.2, y: 0.8 } } },
  maskKey: 'mask.png',
  previewKey: 'preview.jpg',
  pending: false,
  ...fields,
});

async function openStep(review = ({ body }) => answer(body)) {
  const api = fakeApi({
    'GET /categories': page([sampleCategory, skirts]),
    'GET /shop/products/product-1': product,
    'POST /garment-images': { key: 'copy.jpg' },
    [ASK]: review,
    [PATCH]: { ...product, status: 'active' },
  });
  const user = sampleUser({ role: 'retailer' });
  renderScreen(ProductEditorScreen, { user, params: { productId: product.id } });
  await press('Use this photo for try-on: photo 1');
  const corrections = () => api.sent(ASK).at(-1).body.corrections;
  return { api, corrections };
}

async function findStage() {
  const stage = await screen.findByTestId('cut-out');
  fireEvent(stage, 'layout', { nativeEvent: { layout: STAGE } });
  return stage;
}

/** Each step gives the fingers' places, in hundredths of the picture. */
async function touch(...steps) {
  const stage = await findStage();
  const eventOf = (fingers) => {
    const touches = fingers.map(([x, y]) => ({ pageX: MARGIN + x, pageY: MARGIN + y }));
    const [{ pageX, pageY }] = touches;
    return { nativeEvent: { touches, pageX, pageY, locationX: pageX, locationY: pageY } };
  };
  await act(async () => stage.props.onResponderGrant(eventOf(steps[0])));
  for (const step of steps) await act(async () => stage.props.onResponderMove(eventOf(step)));
  await act(async () => stage.props.onResponderRelease());
}

async function pickOption(name) {
  const option = (await screen.findAllByRole('radio', { name })).at(-1);
  await act(async () => fireEvent.press(option));
}

async function confirm() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Looks right' })).toBeEnabled());
  await press('Looks right');
}

async function published(api, button = 'Publish') {
  await press(button);
  await screen.findByText('Published');
  return api.sent(PATCH)[0].body.tryOn;
}

test('a good photo needs one tap, and is saved with the suggested choices', async () => {
  const { api } = await openStep();
  await screen.findByText('Top · long sleeves · to the knee');
  await confirm();
  expect(await published(api)).toEqual({
    imageKey: 'copy.jpg',
    ...KURTA,
    corrections: {},
    confirmed: true,
  });
});

test('a tap removes a part, a drag brushes, a pinch does neither, and Undo goes back', async () => {
  const { api, corrections } = await openStep();
  await touch([[50, 10]]);
  await touch(
    [[20, 20]],
    [[20, 40]],
    [
      [20, 40],
      [60, 40],
    ],
  );
  await pickOption('Keep');
  await touch([[10, 50]], [[30, 50]]);
  const tap = { tool: 'tap', keep: false, at: { x: 0.5, y: 0.1 } };
  const path = [
    { x: 0.1, y: 0.5 },
    { x: 0.3, y: 0.5 },
  ];
  await waitFor(() =>
    expect(corrections().edits).toEqual([tap, { tool: 'brush', keep: true, radius: 0.08, path }]),
  );
  await press('Undo');
  await confirm();
  expect((await published(api)).corrections).toEqual({ edits: [tap] });
});

test('points and the crop move by a drag, a tap or the arrows', async () => {
  const { corrections } = await openStep();
  const expectSent = (sent) => waitFor(() => expect(corrections()).toMatchObject(sent));
  await pickOption('Points');
  await touch([[25, 80]], [[35, 90]]);
  await expectSent({ points: { hemLeft: { x: 0.3, y: 0.9 } } });
  await touch([[70, 50]]);
  await press('Show arrow buttons');
  await press('Move up');
  await expectSent({ points: { hemLeft: { x: 0.7, y: 0.46 } } });

  await pickOption('Crop');
  await touch([[60, 70]], [[40, 30]]);
  await expectSent({ crop: { left: 0.4, top: 0.3, width: 0.2, height: 0.4 } });
  await press('Undo');
  await touch([[30, 20]]);
  await press('Rotate');
  await expectSent({ crop: { left: 0.3, top: 0.2, width: 0.7, height: 0.8 }, turn: 90 });
  expect(corrections().points).toBeUndefined();
});

test('changes made while one is being read are asked for together', async () => {
  const { api } = await openStep();
  await findStage();
  api.routes[ASK] = ({ body }) => answer(body, { pending: true });
  api.routes['GET /garments/garment-1'] = answer(
    { imageKey: 'copy.jpg', corrections: {} },
    { pending: true },
  );
  for (const x of [10, 20, 30]) await touch([[x, 10]]);
  expect(screen.getByRole('button', { name: 'Looks right' })).toBeDisabled();
  api.routes[ASK] = ({ body }) => answer(body);
  api.routes['GET /garments/garment-1'] = answer({ imageKey: 'copy.jpg', corrections: {} });
  await waitFor(() =>
    expect(api.sent(ASK).map(({ body }) => body.corrections.edits?.length ?? 0)).toEqual([0, 1, 3]),
  );
});

test('a doubtful reading is not published unawares', async () => {
  const { api } = await openStep(({ body }) => answer(body, DOUBTFUL));
  await screen.findByText('Try-on waits for your check');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1)));
  await press('Publish');
  expect(api.sent(PATCH)).toEqual([]);
  expect((await published(api, 'Publish without try-on')).confirmed).toBeUndefined();
});

test('a category of another kind points to Kind of garment', async () => {
  const refusal = { status: 'unusable', remedy: 'kind', problem: 'This looks like a top.' };
  await openStep(({ body }) => answer(body, body.kind === 'skirt' && refusal));
  await findStage();
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1)));
  await choose('Category', skirts.id);
  await screen.findByText('This looks like a top.');
  expect(screen.getByText('Check this choice')).toBeOnTheScreen();
  await pickOption('Top');
  await screen.findByText('Ready for try-on');
});

test('a lost connection keeps the corrections, and is retried', async () => {
  const { api, corrections } = await openStep();
  await findStage();
  api.routes[ASK] = NO_CONNECTION;
  await touch([[50, 10]]);
  const retries = await screen.findAllByRole('button', { name: 'Check again' });
  api.routes[ASK] = ({ body }) => answer(body);
  await act(async () => fireEvent.press(retries.at(-1)));
  await confirm();
  expect(corrections().edits).toHaveLength(1);
});
