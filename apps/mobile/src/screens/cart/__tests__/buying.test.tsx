import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi, NO_CONNECTION, page, refusal } from '@/__tests__/support/fakeApi';
import { orderThrough, sampleCart, sampleLine } from '@/__tests__/support/purchases';
import { choose, press, renderScreen, type } from '@/__tests__/support/render';
import { sampleProduct, sampleUser } from '@/__tests__/support/samples';
import { AddToCartSheet } from '@/screens/cart/AddToCartSheet';
import { CartScreen } from '../CartScreen';
import { CheckoutScreen } from '../CheckoutScreen';

const PHONE = '+92 300 1234567';

async function openCheckout(phone) {
  const api = fakeApi({
    'GET /cart': sampleCart([sampleLine()]),
    'GET /addresses': page([
      { id: 'address-1', label: 'Home', line1: '2 Canal Road', city: 'Lahore' },
    ]),
    'PATCH /me': ({ body }) => sampleUser(body),
    'POST /checkout': { orders: [orderThrough([])] },
  });
  const app = renderScreen(CheckoutScreen, { user: sampleUser({ phone }), routes: ['Payment'] });
  await screen.findByText('Home');
  return { api, ...app };
}

test('a customer without a phone number is asked for one before paying', async () => {
  const { api, currentRoute } = await openCheckout(null);
  await press('Pay');
  await screen.findByText('Enter your phone number');
  expect(api.sent('POST /checkout')).toEqual([]);
  await type('Phone', PHONE);
  await press('Pay');
  await waitFor(() => expect(currentRoute().name).toBe('Payment'));
  expect(api.sent('PATCH /me')).toMatchObject([{ body: { phone: PHONE } }]);
});

test('Pay names the lines that were shown, and a changed cart is shown in their place', async () => {
  const { api } = await openCheckout(PHONE);
  expect(screen.queryByLabelText('Phone')).toBeNull();
  api.routes['GET /cart'] = sampleCart([sampleLine({ variantId: 'variant-2', size: 'L' })]);
  api.routes['POST /checkout'] = refusal('price_changed', 'Your cart has changed.');
  await press('Pay');
  await screen.findByText('Your cart has changed.');
  await screen.findByText('Navy · Size L · Qty 1');
  expect(api.sent('POST /checkout')[0].body.expectedLines).toEqual([
    { variantId: 'variant-1', qty: 1, unitMinor: 1500 },
  ]);
});

async function addOne(product, cart) {
  fakeApi({ 'GET /cart': cart, 'POST /cart/lines/variant-1/changes': NO_CONNECTION });
  renderScreen(() => (
    <>
      <CartScreen />
      <AddToCartSheet product={product} onClose={() => undefined} />
    </>
  ));
  await screen.findByText('Total', { includeHiddenElements: true });
  await choose('Size', 'variant-1');
  await press('Add to cart');
  await screen.findByText('Added to cart', { includeHiddenElements: true });
}

test('adding one more of a size whose price rose still asks about the price', async () => {
  await addOne(sampleProduct({ priceMinor: 1800 }), sampleCart([sampleLine({ unitMinor: 1800 })]));
  expect(screen.getByText('Price updated', { includeHiddenElements: true })).toBeOnTheScreen();
});

test("units held by the customer's own unpaid checkout are not sold out", async () => {
  const product = sampleProduct({ variants: [{ id: 'variant-1', size: 'M', stock: 0 }] });
  const holds = [{ paymentRef: 'track_1', variantId: 'variant-1', qty: 2 }];
  await addOne(product, sampleCart([], { holds }));
  expect(screen.getByText('M · 2 in stock')).toBeOnTheScreen();
});
