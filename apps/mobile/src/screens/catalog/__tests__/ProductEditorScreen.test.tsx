import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi, NO_CONNECTION, page, refusal } from '@/__tests__/support/fakeApi';
import { choose, press, renderScreen, type } from '@/__tests__/support/render';
import { sampleCategory, sampleProduct, sampleUser } from '@/__tests__/support/samples';
import { pickPictures } from '@/services/device/imagePicker';
import { ProductEditorScreen } from '../ProductEditorScreen';

jest.mock('@/services/device/imagePicker', () => ({ pickPictures: jest.fn() }));
jest.mock('@/services/device/imageEncoder', () => ({
  encodePicture: async ({ uri }) => ({ uri, type: 'image/jpeg' }),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));

const product = sampleProduct({ tryOn: null, tryOnImageUrl: null });
const PATCH = 'PATCH /products/product-1';

function openEditor(routes, productId) {
  const api = fakeApi({
    'GET /categories': page([sampleCategory]),
    'GET /shop/products/product-1': product,
    ...routes,
  });
  const user = sampleUser({ role: 'retailer' });
  return { api, ...renderScreen(ProductEditorScreen, { user, params: { productId } }) };
}

async function fillBasics() {
  await type('Name', 'Linen shirt');
  await choose('Category', sampleCategory.id);
  await type('Price (PKR)', ' 1,500.5');
}

async function addPhotos(count) {
  const pictures = Array.from({ length: count }, (_, index) => ({ uri: `file:///${index}.heic` }));
  pickPictures.mockResolvedValueOnce({ status: 'picked', pictures });
  await press('Add photos');
  await press('Choose from library');
}

test('publishing needs a size and a picture, and a draft does not', async () => {
  const { api } = openEditor({ 'POST /products': { ...product, status: 'draft' } });
  await fillBasics();
  await press('Publish');
  await screen.findByText('Add at least one size to publish');
  expect(screen.getByText('Add a photo or a try-on image to publish')).toBeOnTheScreen();
  expect(api.sent('POST /products')).toEqual([]);

  await press('Save draft');
  await screen.findByText('Draft saved');
  expect(api.sent('POST /products')[0].body).toMatchObject({
    status: 'draft',
    priceMinor: 150050,
    variants: [],
  });
});

test('a repeated size and a fractional stock are named beside their rows', async () => {
  openEditor({}, product.id);
  await press('Add size');
  await type('Size 2', 'm ');
  await type('Stock 2', '1.5');
  await press('Save changes');
  expect(await screen.findAllByText('Listed more than once')).toHaveLength(2);
  expect(screen.getByText(/Enter a whole number/)).toBeOnTheScreen();
});

test('a failed upload keeps the form, blocks the save and can be retried', async () => {
  const { api } = openEditor({ 'POST /media': NO_CONNECTION, [PATCH]: product }, product.id);
  await type('Name', 'Renamed tee');
  await addPhotos(1);
  await screen.findByText(/Can't reach the server/);
  await press('Save changes');
  expect(api.sent(PATCH)).toEqual([]);

  api.routes['POST /media'] = { key: 'second.jpg' };
  await press('Retry');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  await press('Save changes');
  await screen.findByText('Changes saved');
  expect(api.sent(PATCH)[0].body).toMatchObject({
    name: 'Renamed tee',
    photoKeys: ['photo.jpg', 'second.jpg'],
  });
});

test('photos past the sixth are left out', async () => {
  let uploaded = 0;
  openEditor({ 'POST /media': () => ({ key: `${++uploaded}.jpg` }) }, product.id);
  await addPhotos(7);
  await screen.findByRole('button', { name: 'Remove photo 6' });
  expect(uploaded).toBe(5);
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('a refused save keeps the stock that the editor opened with', async () => {
  const { api } = openEditor({ [PATCH]: refusal('invalid_request', 'Not saved') }, product.id);
  await type('Stock 1', '12');
  await press('Save changes');
  await screen.findByText('Not saved');
  api.routes[PATCH] = product;
  await press('Save changes');
  await screen.findByText('Changes saved');
  const row = { id: 'variant-1', size: 'M', stock: 12, stockSeen: 2 };
  expect(api.sent(PATCH).map(({ body }) => body.variants)).toEqual([[row], [row]]);
});

test('a save that got no answer is repeated under its key, and later edits build on it', async () => {
  const { api } = openEditor({ [PATCH]: NO_CONNECTION }, product.id);
  await type('Stock 1', '12');
  await press('Save changes');
  await screen.findByText(/Can't reach the server/);
  api.routes[PATCH] = product;
  await type('Stock 1', '15');
  await press('Save changes');
  await screen.findByText('Changes saved');

  const [lost, repeat, next] = api.sent(PATCH);
  expect(repeat.body).toEqual(lost.body);
  expect(repeat.headers['Idempotency-Key']).toBe(lost.headers['Idempotency-Key']);
  expect(next.headers['Idempotency-Key']).not.toBe(lost.headers['Idempotency-Key']);
  expect(next.body.variants[0]).toMatchObject({ stock: 15, stockSeen: 12 });
});

test('leaving with unsaved edits asks first', async () => {
  const { currentRoute } = openEditor({}, product.id);
  await type('Name', 'Half typed');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
});

test('archiving leaves the editor without a second question', async () => {
  const { api, currentRoute } = openEditor({ [PATCH]: product }, product.id);
  await type('Name', 'Half typed');
  await press('Archive product');
  await press('Archive');
  await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
  expect(api.sent(PATCH)[0].body).toEqual({ status: 'archived' });
});

test('a denied camera is explained', async () => {
  openEditor();
  pickPictures.mockResolvedValueOnce({ status: 'denied' });
  await press('Add photos');
  await press('Take a photo');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a save carries only what was changed here, so another device’s edits stand', async () => {
  const { api } = openEditor({ [PATCH]: product }, product.id);
  await type('Name', 'Renamed tee');
  await press('Save changes');
  await screen.findByText('Changes saved');
  expect(api.sent(PATCH)[0].body).toEqual({ name: 'Renamed tee' });
});

test('a change that is taken back after a lost answer is taken back in the shop too', async () => {
  const { api } = openEditor({ [PATCH]: NO_CONNECTION }, product.id);
  await type('Name', 'Renamed tee');
  await press('Save changes');
  await screen.findByText(/Can't reach the server/);
  api.routes[PATCH] = product;
  await type('Name', product.name);
  await press('Save changes');
  await screen.findByText('Changes saved');
  expect(api.sent(PATCH).at(-1).body).toEqual({ name: product.name });
});

test('a size that is typed over is sent as a new one', async () => {
  const { api } = openEditor({ [PATCH]: product }, product.id);
  await type('Size 1', 'XL');
  await press('Save changes');
  await screen.findByText('Changes saved');
  expect(api.sent(PATCH)[0].body).toEqual({
    variants: [{ size: 'XL', stock: 2 }],
    sizesSeen: ['M'],
  });
});

test('held units are shown, and can be kept off sale', async () => {
  const variants = [{ ...product.variants[0], stock: 0, held: 2 }];
  const { api } = openEditor(
    { 'GET /shop/products/product-1': { ...product, variants }, [PATCH]: product },
    product.id,
  );
  await screen.findByText(/^2 more held .* go back on sale/);
  await press('Keep at 0');
  expect(screen.getByText(/the stock stays at 0/)).toBeOnTheScreen();
  await press('Save changes');
  await screen.findByText('Changes saved');
  expect(api.sent(PATCH)[0].body.variants).toEqual([{ id: 'variant-1', size: 'M', stock: 0 }]);
});

test('one tap adds S to XL, which share the first stock until given their own', async () => {
  const { api } = openEditor({ 'POST /products': { ...product, status: 'draft' } });
  await fillBasics();
  await press('Add S to XL');
  await type('Stock 4', '1');
  await type('Stock 1', '6');
  await press('Save draft');
  await screen.findByText('Draft saved');
  const { variants } = api.sent('POST /products')[0].body;
  expect(variants.map(({ size, stock }) => `${size} ${stock}`)).toEqual([
    'S 6',
    'M 6',
    'L 6',
    'XL 1',
  ]);
});
