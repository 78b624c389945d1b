import { applyChanges } from '@ar-clothing/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, NO_CONNECTION, refusal } from '@/__tests__/support/fakeApi';
import { sampleCart, sampleLine } from '@/__tests__/support/purchases';
import { press, renderScreen, setOnline } from '@/__tests__/support/render';
import { useUnsentCartNotice } from '@/hooks/cart/use-cart';
import { useCartEdits } from '@/stores/cartEdits';
import { useSentPayment } from '@/stores/sentPayment';
import { CartScreen } from '../CartScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));
jest.useFakeTimers();

const CHANGE = 'POST /cart/lines/variant-1/changes';
const MORE = 'More of Striped tee, size M';
const FEWER = 'Fewer of Striped tee, size M';
const holds = [{ paymentRef: 'track_1', variantId: 'variant-1', qty: 2 }];

async function open(line = {}, more = {}) {
  const api = fakeApi({
    'GET /cart': sampleCart([sampleLine(line)], more),
    [CHANGE]: ({ body }) => {
      const [stored] = api.routes['GET /cart'].lines;
      const changed = sampleLine({ ...stored, ...applyChanges(stored, body.changes) });
      return (api.routes['GET /cart'] = sampleCart(changed.qty > 0 ? [changed] : [], more));
    },
  });
  renderScreen(CartScreen);
  await screen.findByText('Total');
  return api;
}

const checkout = () => screen.getByRole('button', { name: 'Checkout' });
const changesSent = (api) => api.sent(CHANGE).map(({ body }) => body.changes.map(({ by }) => by));
const untilSynced = () => waitFor(() => expect(useCartEdits.getState().edits).toEqual([]));

/** Makes `taps` offline, while the server's cart becomes `elsewhere`. */
async function editOffline(api, taps, elsewhere) {
  const save = api.routes[CHANGE];
  api.routes[CHANGE] = NO_CONNECTION;
  await setOnline(false);
  for (const name of taps) await press(name);
  Object.assign(api.routes, { [CHANGE]: save, 'GET /cart': sampleCart(elsewhere) });
  await setOnline(true);
  await untilSynced();
}

test("a line names its colour, and the total has the shop's own fee", async () => {
  await open({}, { parcelFeeMinor: 500 });
  expect(screen.getByText(/^Navy · Size M/)).toBeOnTheScreen();
  expect(screen.getByText('PKR 20')).toBeOnTheScreen();
});

test('taps made while an edit is on its way follow it, in one call', async () => {
  const api = await open();
  const save = api.routes[CHANGE];
  let answer;
  api.routes[CHANGE] = (request) =>
    new Promise((resolve) => (answer = () => resolve(save(request))));
  for (let taps = 0; taps < 3; taps++) await press(MORE);
  expect(screen.getByText('PKR 62')).toBeOnTheScreen();
  expect(changesSent(api)).toEqual([[1]]);

  api.routes[CHANGE] = save;
  answer();
  await untilSynced();
  expect(changesSent(api)).toEqual([[1], [1, 1]]);
  expect(screen.getByText('PKR 62')).toBeOnTheScreen();
});

test.each([NO_CONNECTION, refusal('internal')])('an edit is kept after %p', async (failure) => {
  const api = await open();
  const save = api.routes[CHANGE];
  api.routes[CHANGE] = failure;
  await setOnline(false);
  await press(MORE);
  await screen.findByText(/Saved on this phone/);
  expect(checkout()).toBeDisabled();

  api.routes[CHANGE] = save;
  await setOnline(true);
  await untilSynced();
  expect(screen.getByText('PKR 32')).toBeOnTheScreen();
  const ids = api.sent(CHANGE).map(({ body }) => body.changes[0].id);
  expect([...new Set(ids)]).toEqual([expect.any(String)]);
});

test("an offline edit adds to another device's", async () => {
  await editOffline(await open(), [MORE], [sampleLine({ qty: 4 })]);
  expect(screen.getByText('PKR 77')).toBeOnTheScreen();
});

test('offline taps put nothing back that was paid for meanwhile', async () => {
  await editOffline(await open({ qty: 3 }), [FEWER, FEWER, MORE], []);
  await screen.findByText('Your cart is empty');
});

test('units that the limit left out are reported', async () => {
  await editOffline(await open(), [MORE], [sampleLine({ qty: 10, available: 20 })]);
  expect(useCartEdits.getState().notices).toEqual([expect.stringContaining('the limit of 10')]);
});

test('an edit that the shop refuses leaves a notice, until it has been read', async () => {
  const api = await open();
  Object.assign(api.routes, { [CHANGE]: refusal('not_found'), 'GET /cart': sampleCart([]) });
  await press(MORE);
  await screen.findByText('Your cart is empty');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  const name = 'Striped tee (M) was not added. It is no longer available.';
  expect(await AsyncStorage.getItem('cart-edits')).toContain(name);
  expect(screen.getAllByText(name)[0]).toBeOnTheScreen();
  await press('Got it');
  expect(screen.queryByRole('button', { name: 'Got it' })).toBeNull();
});

test('an edit stored by version 0.1.0 is warned of at sign-out, shown and sent', async () => {
  const stored = { ...sampleLine({ qty: 3 }), colour: undefined };
  await AsyncStorage.setItem(
    'cart-edits',
    JSON.stringify({ state: { edits: [stored] }, version: 0 }),
  );
  await useCartEdits.persist.rehydrate();
  expect(renderHook(useUnsentCartNotice).result.current).toMatch(/signing out discards/);

  const api = fakeApi({ 'PUT /cart/lines/variant-1': NO_CONNECTION });
  await setOnline(false);
  renderScreen(CartScreen);
  await screen.findByText('PKR 47');
  await press(MORE);
  await screen.findByText('PKR 62');
  api.routes['PUT /cart/lines/variant-1'] = sampleCart([sampleLine({ qty: 3 })]);
  api.routes[CHANGE] = sampleCart([sampleLine({ qty: 4 })]);
  await setOnline(true);
  await untilSynced();
  expect(api.sent('PUT /cart/lines/variant-1').at(-1).body).toEqual({
    qty: 3,
    seenUnitMinor: 1500,
  });
  expect(changesSent(api)).toEqual([[1]]);
});

test('what was just paid for is gone before its webhook comes', async () => {
  useSentPayment.setState({ ref: 'track_1' });
  await open({ qty: 3 }, { holds });
  expect(screen.getByText(/We are confirming your payment/)).toBeOnTheScreen();
  expect(screen.getByText('PKR 17')).toBeOnTheScreen();
  expect(checkout()).toBeDisabled();
});

test('a cart with an open payment empties by itself once that is paid', async () => {
  const api = await open({ qty: 2 }, { holds });
  expect(screen.getByText(/A payment of yours is still open/)).toBeOnTheScreen();
  api.routes['GET /cart'] = sampleCart([]);
  await act(() => jest.advanceTimersByTimeAsync(5000));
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
  expect(api.sent(CHANGE).at(-1).body.changes).toMatchObject([{ by: 0, seenUnitMinor: 1800 }]);
  expect(checkout()).toBeEnabled();
});

test('a short line blocks checkout, and one tap lowers it to what is left', async () => {
  const api = await open({ qty: 5, available: 2 });
  expect(screen.getByText('Only 2 left')).toBeOnTheScreen();
  expect(checkout()).toBeDisabled();
  await press(FEWER);
  await untilSynced();
  expect(changesSent(api)).toEqual([[-3]]);
  expect(checkout()).toBeEnabled();
  expect(screen.getByRole('button', { name: MORE })).toBeDisabled();
});
