import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { fakeApi, NO_CONNECTION, page } from '@/__tests__/support/fakeApi';
import { press, renderScreen, setOnline } from '@/__tests__/support/render';
import { sampleProduct, sampleUser } from '@/__tests__/support/samples';
import { usePush } from '@/hooks/notifications/use-notifications';
import { useOpenNotification } from '@/navigation/use-open-notification';
import { ShopScreen } from '@/screens/catalog/ShopScreen';
import { endSession } from '@/stores/session';
import { InboxScreen } from '../InboxScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'random' }));

const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const ORDER_ID = uuid(999);

const message = (n, changes) => ({
  id: uuid(n),
  kind: 'order_status',
  title: `Title ${n}`,
  body: `Body ${n}`,
  data: { orderId: ORDER_ID },
  readAt: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...changes,
});
const inbox = (...items) => ({ ...page(items), unreadCount: items.length });
const tapOn = (content) => ({ notification: { request: { content } } });
const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000 + 50));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});
afterEach(() => jest.useRealTimers());

function SignedIn({ children }) {
  usePush(useOpenNotification());
  return children;
}

async function start(routes, { content = <InboxScreen />, user } = {}) {
  const api = fakeApi({ 'GET /notifications': inbox(), 'POST /push-tokens': '', ...routes });
  const view = renderScreen(() => <SignedIn>{content}</SignedIn>, {
    user,
    routes: ['OrderDetail', 'ProductDetail', 'ProductEditor'],
  });
  await pass(0);
  async function receive(...items) {
    api.routes['GET /notifications'] = inbox(...items);
    await pass(10);
  }
  const tokens = () => api.sent('POST /push-tokens').map(({ body }) => body);
  return { ...view, api, receive, tokens };
}

test("the phone's token is registered, and again after a failure", async () => {
  const { api, tokens } = await start({ 'POST /push-tokens': NO_CONNECTION });
  api.routes['POST /push-tokens'] = '';
  for (let reconnects = 0; reconnects < 2; reconnects++) {
    await setOnline(false);
    await setOnline(true);
    await pass(0);
  }
  expect(tokens()).toEqual(Array(2).fill({ token: 'device-token', platform: 'ios' }));
});

test('Android gets its channel before the question, and works without a system token', async () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No Firebase app'));
  const { receive, tokens } = await start();
  await receive(message(1));
  android.restore();

  const { setNotificationChannelAsync: channel, requestPermissionsAsync: ask } = Notifications;
  expect(channel.mock.invocationCallOrder[0]).toBeLessThan(ask.mock.invocationCallOrder[0]);
  expect(tokens()).toEqual([{ token: 'local:random', platform: 'android' }]);
  expect(shown()).toMatchObject([{ trigger: { channelId: channel.mock.calls[0][0] } }]);
});

test('each new message is shown once; old ones, read ones and a flood are not', async () => {
  const { receive } = await start({ 'GET /notifications': inbox(message(1)) });
  const read = message(3, { readAt: '2027-01-01T00:00:00.000Z' });
  await receive(read, message(2), message(1));
  await receive(read, message(2), message(1));
  await receive(...[8, 7, 6, 5, 4, 2, 1].map((n) => message(n)));
  expect(shown().map(({ content }) => content.title)).toEqual(
    [2, 6, 7, 8].map((n) => `Title ${n}`),
  );
  expect(screen.getByText('Body 4')).toBeOnTheScreen();
});

test('tapping a banner opens its order and marks it read', async () => {
  const { api, receive, currentRoute } = await start();
  await receive(message(1));
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  await act(async () => listener(tapOn(shown()[0].content)));
  expect(currentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: ORDER_ID } });
  await waitFor(() => expect(api.sent(`POST /notifications/${uuid(1)}/read`)).toHaveLength(1));
});

test('the tap that started the app opens its product, once', async () => {
  const data = { id: uuid(1), data: { productId: uuid(5) } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn({ data }));
  const { currentRoute } = await start();
  expect(currentRoute()).toMatchObject({ name: 'ProductDetail', params: { productId: uuid(5) } });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('without permission, a message is a toast', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  const { receive } = await start();
  await receive(message(1));
  await waitFor(() => expect(screen.getAllByText('Title 1')).toHaveLength(2));
  expect(shown()).toEqual([]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a new arrival is in Shop as it is announced', async () => {
  const { api, receive } = await start({ 'GET /products': page([]) }, { content: <ShopScreen /> });
  await screen.findByText('No products yet');
  api.routes['GET /products'] = page([sampleProduct()]);
  await receive(message(1, { kind: 'new_arrival', data: { productId: 'product-1' } }));
  expect(await screen.findByText('Striped tee')).toBeOnTheScreen();
});

test("a retailer's message about a listing opens its editor", async () => {
  const about = message(1, { kind: 'listing', data: { productId: uuid(5) } });
  const user = sampleUser({ role: 'retailer' });
  const { currentRoute } = await start({ 'GET /notifications': inbox(about) }, { user });
  await press(/Title 1/);
  expect(currentRoute()).toMatchObject({ name: 'ProductEditor', params: { productId: uuid(5) } });
});

test('all can be marked read', async () => {
  const { api } = await start({
    'GET /notifications': inbox(message(1)),
    'POST /notifications/read': '',
  });
  await screen.findByLabelText('Unread');
  const read = message(1, { readAt: '2027-01-01T00:00:00.000Z' });
  api.routes['GET /notifications'] = { ...inbox(read), unreadCount: 0 };
  await press('Mark all as read');
  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
});

test("signing out clears the phone's tray", async () => {
  await endSession();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
