import { act, screen } from '@testing-library/react-native';
import { fakeApi, NO_CONNECTION, page, refusal } from '@/__tests__/support/fakeApi';
import { orderThrough } from '@/__tests__/support/purchases';
import { press, renderScreen, setOnline, type } from '@/__tests__/support/render';
import { sampleUser } from '@/__tests__/support/samples';
import { useSentPayment } from '@/stores/sentPayment';
import { OrderDetailScreen } from '../OrderDetailScreen';
import { OrdersScreen } from '../OrdersScreen';

jest.useFakeTimers();

const retailer = sampleUser({ role: 'retailer' });
const params = { orderId: 'order-1' };
const READY = ['paid', 'accepted', 'ready'];
const untilPolled = () => act(() => jest.advanceTimersByTimeAsync(11_000));

async function openList(orders, user = retailer) {
  const api = fakeApi({
    'GET /orders': page(orders),
    'GET /shop': { name: 'Test Shop', pickup: null },
  });
  renderScreen(OrdersScreen, { user });
  await screen.findAllByText('Navy · Size M · Qty 2');
  return api;
}

async function openOrder(order) {
  const api = fakeApi({ 'GET /orders/order-1': order });
  renderScreen(OrderDetailScreen, { params });
  await screen.findByText('Progress');
  return api;
}

test('a new order arrives below the ones with buttons, and a further page below all', async () => {
  const [fresh, read, done, older] = [
    orderThrough(['paid'], { id: 'fresh' }),
    orderThrough(['paid'], { id: 'read' }),
    orderThrough(READY, { id: 'done' }),
    orderThrough(['paid'], { id: 'older' }),
  ];
  const api = await openList([read, done]);
  api.routes['GET /orders'] = page([fresh, read, done, older]);
  await untilPolled();
  const labels = screen.getAllByText(/^Order #/).map(({ children }) => children.at(-1));
  expect(labels).toEqual(['#READ', '#FRESH', '#DONE', '#OLDER']);
});

test('a Reject that lost to a cancellation says so', async () => {
  const api = await openList([orderThrough(['paid'])]);
  await press('Reject');
  await type('Reason', 'Torn');
  Object.assign(api.routes, {
    'GET /orders': page([]),
    'GET /orders/order-1': orderThrough(['paid', 'cancelled']),
    'POST /orders/order-1/reject': refusal('conflict', 'This order has been cancelled'),
  });
  await untilPolled();
  await press('Reject order');
  await screen.findByText('Not rejected. This order has been cancelled.');
});

test.each([NO_CONNECTION, refusal('conflict', 'This order has been accepted')])(
  'an Accept that was made is no failure after %p',
  async (answer) => {
    const api = await openList([orderThrough(['paid'])]);
    const accepted = orderThrough(['paid', 'accepted']);
    Object.assign(api.routes, {
      'GET /orders': page([accepted]),
      'GET /orders/order-1': accepted,
      'POST /orders/order-1/accept': answer,
    });
    await press('Accept');
    await screen.findByRole('button', { name: 'Ready for pickup' });
    expect(screen.queryByText(/Can't reach|has been accepted/)).toBeNull();
  },
);

test('a retailer sees who will collect, and a parcel that is coming back', async () => {
  await openList([
    orderThrough(READY, { delivery: { status: 'assigned', partnerName: 'Test Partner' } }),
    orderThrough([...READY, 'picked_up'], { id: 'order-2', delivery: { status: 'failed' } }),
  ]);
  expect(screen.getByText('Test Partner will collect it.')).toBeOnTheScreen();
  expect(screen.getByText('Coming back')).toBeOnTheScreen();
  expect(screen.queryByText('Out for delivery')).toBeNull();
});

test('offline, an order opens as the list last had it, with its delivery code', async () => {
  await openOrder(orderThrough([]));
  screen.unmount();
  await untilPolled();
  const api = await openList([orderThrough(READY, { deliveryCode: '0421' })], sampleUser());
  screen.unmount();
  api.routes['GET /orders/order-1'] = NO_CONNECTION;
  await setOnline(false);
  renderScreen(OrderDetailScreen, { params });
  await screen.findByLabelText('Delivery code 0 4 2 1');
});

test('an order that was just paid offers no Pay while its webhook is late', async () => {
  useSentPayment.setState({ ref: 'track_1' });
  await openOrder(orderThrough([]));
  expect(screen.getByText('Confirming payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

test('a shared payment explains its sum, and a withdrawn product its refusal', async () => {
  const order = orderThrough([]);
  const api = await openOrder({
    ...order,
    openPayment: { ...order.openPayment, amountMinor: 4100 },
  });
  expect(screen.getByText(/PKR 32 for this order and PKR 9 for/)).toBeOnTheScreen();
  api.routes['GET /orders/order-1/payment'] = refusal(
    'out_of_stock',
    'Tee (M) is no longer available',
  );
  await press(/^Pay PKR 41/);
  await screen.findByText(/no longer available. Remove it from your cart/);
});
