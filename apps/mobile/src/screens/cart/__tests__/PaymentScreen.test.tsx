import { ORDER } from '@ar-clothing/contract';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { fakeApi } from '@/__tests__/support/fakeApi';
import { orderThrough } from '@/__tests__/support/purchases';
import { press, renderScreen } from '@/__tests__/support/render';
import { useSentPayment } from '@/stores/sentPayment';
import { PaymentScreen } from '../PaymentScreen';

const PAGE = 'https://pay.example.com/embedded/';

const pending = (refusals = 0) => {
  const order = orderThrough([]);
  return { ...order, openPayment: { ...order.openPayment, refusals } };
};
const settled = (status, changes) => orderThrough([status], changes);

async function open(order = pending()) {
  const api = fakeApi({ 'GET /orders/order-1': order });
  const checkout = { paymentUrl: `${PAGE}?tracker=t&tbt=b`, paymentRef: 't', orders: [order] };
  renderScreen(PaymentScreen, { params: { checkout } });
  await screen.findByText('Payment');
  async function serverSays(next) {
    api.routes['GET /orders/order-1'] = next;
    await act(() => jest.advanceTimersByTimeAsync(2 * ORDER.pollMs));
  }
  await serverSays(order);
  return { serverSays };
}

const page = () => screen.UNSAFE_getByType(WebView).props;
const isPageShown = () => screen.UNSAFE_queryByType(WebView) !== null;
const goTo = (url) => act(async () => page().onNavigationStateChange({ url }));

jest.useFakeTimers();

beforeEach(() => void jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true));

test("SafePay's success page is a hint, and only the order says that it is paid", async () => {
  const { serverSays } = await open();
  await goTo(`${PAGE}external/complete?tracker=t`);
  await screen.findByText('Confirming your payment');
  expect(useSentPayment.getState().ref).toBe('t');
  await serverSays(settled('paid'));
  await screen.findByText('Payment successful');
});

test.each([
  `${PAGE}?cancel_url=${PAGE}external/error`,
  'https://bank.example.com/embedded/external/complete',
  'https://pay.example.com.example.net/embedded/external/complete',
  `${PAGE}external/completed`,
  'https://[broken',
  'about:blank',
])('a visit to %s ends nothing', async (url) => {
  await open();
  await goTo(url);
  expect(isPageShown()).toBe(true);
});

test("a refusal's late webhook is no news of the next attempt", async () => {
  const { serverSays } = await open();
  await goTo(`${PAGE}external/error`);
  await screen.findByText('Payment failed');
  await press('Try again');
  await serverSays(pending(1));
  expect(screen.queryByText(/Payment failed/)).toBeNull();
  await serverSays(pending(2));
  await screen.findByText(/Payment failed/);
});

test("a refusal's webhook leaves the same page open, for another card", async () => {
  const { serverSays } = await open();
  const before = screen.UNSAFE_getByType(WebView);
  await serverSays(pending(1));
  await screen.findByText(/try again on SafePay's page/);
  expect(screen.UNSAFE_getByType(WebView) === before).toBe(true);
});

test('a success that follows a failure wins', async () => {
  const { serverSays } = await open();
  await goTo(`${PAGE}external/error`);
  await serverSays(settled('paid'));
  await screen.findByText('Payment successful');
});

test('an order that expires closes the page', async () => {
  const { serverSays } = await open();
  await serverSays(settled('cancelled', { reason: 'It was not paid in time' }));
  await screen.findByText(/It was not paid in time/);
  expect(isPageShown()).toBe(false);
});

test.each([
  ['https://bank.example.com/3ds', true, undefined],
  ['about:blank', true, undefined],
  ['wallet://pay?id=1', false, 'wallet://pay?id=1'],
  ['intent://pay?id=1#Intent;package=com.example;scheme=wallet;end', false, 'wallet://pay?id=1'],
  ['intent://x#Intent;scheme=file;end', false, undefined],
  ['intent://x#Intent;package=com.example;end', false, undefined],
  ['file:///data/secrets', false, undefined],
  ['JavaScript:alert(1)', false, undefined],
])('%s: loads in the page is %s, and the system gets %s', async (url, loads, handedOver) => {
  await open();
  expect(page().onShouldStartLoadWithRequest({ url })).toBe(loads);
  expect(Linking.openURL.mock.calls).toEqual(handedOver ? [[handedOver]] : []);
});

test('a missing wallet app or a dead page is no failed payment, and polling goes on', async () => {
  const { serverSays } = await open();
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await act(async () => void page().onShouldStartLoadWithRequest({ url: 'wallet://pay' }));
  await screen.findByText(/not installed/);
  await act(async () => page().onRenderProcessGone());
  expect(isPageShown()).toBe(true);
  await serverSays(settled('paid'));
  await screen.findByText('Payment successful');
});
