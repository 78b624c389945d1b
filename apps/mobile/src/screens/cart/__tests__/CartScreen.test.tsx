import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi, NO_CONNECTION, refusal } from '@/__tests__/support/fakeApi';
import { press, renderScreen, setOnline } from '@/__tests__/support/render';
import { useCartEdits } from '@/stores/cartEdits';
import { CartScreen } from '../CartScreen';

const PUT = 'PUT /cart/lines/variant-1';
const MORE = 'More of Striped tee, size M';

const cartWith = (changes) => ({
  lines: [
    {
      variantId: 'variant-1',
      productId: 'product-1',
      retailerId: 'retailer-1',
      shopName: 'Test Shop',
      name: 'Striped tee',
      size: 'M',
      coverKey: null,
      unitMinor: 1500,
      seenUnitMinor: 1500,
      available: 5,
      qty: 1,
      ...changes,
    },
  ],
});

async function open(line) {
  const api = fakeApi({
    'GET /cart': cartWith(line),
    [PUT]: ({ body }) => (api.routes['GET /cart'] = cartWith({ ...line, ...body })),
  });
  renderScreen(CartScreen);
  await screen.findByText('Striped tee');
  return api;
}

const checkout = () => screen.getByRole('button', { name: 'Checkout' });
const quantitiesSent = (api) => api.sent(PUT).map(({ body }) => body.qty);
const untilSynced = () => waitFor(() => expect(useCartEdits.getState().edits).toEqual([]));

test('taps made while an edit is on its way follow it, as one edit', async () => {
  const api = await open();
  const save = api.routes[PUT];
  let answer;
  api.routes[PUT] = (request) => new Promise((resolve) => (answer = () => resolve(save(request))));
  for (let taps = 0; taps < 3; taps++) await press(MORE);
  expect(screen.getByText('PKR 62')).toBeOnTheScreen();
  expect(quantitiesSent(api)).toEqual([2]);

  api.routes[PUT] = save;
  answer();
  await untilSynced();
  expect(quantitiesSent(api)).toEqual([2, 4]);
  expect(screen.getByText('PKR 62')).toBeOnTheScreen();
});

test.each([NO_CONNECTION, refusal('internal')])('an edit is kept after %p', async (failure) => {
  const api = await open();
  const save = api.routes[PUT];
  api.routes[PUT] = failure;
  await setOnline(false);
  await press(MORE);
  await screen.findByText(/Saved on this phone/);
  expect(checkout()).toBeDisabled();

  api.routes[PUT] = save;
  await setOnline(true);
  await untilSynced();
  expect(screen.getByText('PKR 32')).toBeOnTheScreen();
});

test('an edit that the shop refuses is dropped, with the reason', async () => {
  const api = await open();
  Object.assign(api.routes, { [PUT]: refusal('not_found'), 'GET /cart': { lines: [] } });
  await press(MORE);
  await screen.findByText('Striped tee is no longer available');
  await screen.findByText('Your cart is empty');
});

test('a new price blocks checkout until it is confirmed, whatever the quantity', async () => {
  const api = await open({ unitMinor: 1800 });
  await press(MORE);
  await untilSynced();
  expect(screen.getByText('Price updated')).toBeOnTheScreen();
  expect(checkout()).toBeDisabled();
  await press('Confirm new prices');
  await untilSynced();
  expect(api.sent(PUT).at(-1).body).toEqual({ qty: 2, seenUnitMinor: 1800 });
  expect(checkout()).toBeEnabled();
});

test('a short line blocks checkout, and one tap lowers it to what is left', async () => {
  const api = await open({ qty: 5, available: 2 });
  expect(screen.getByText('Only 2 left')).toBeOnTheScreen();
  expect(checkout()).toBeDisabled();
  await press('Fewer of Striped tee, size M');
  await untilSynced();
  expect(quantitiesSent(api)).toEqual([2]);
  expect(checkout()).toBeEnabled();
  expect(screen.getByRole('button', { name: MORE })).toBeDisabled();
});
