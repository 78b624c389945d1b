import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { sampleDelivery } from '@/__tests__/support/deliveries';
import { fakeApi, NO_CONNECTION, page, refusal } from '@/__tests__/support/fakeApi';
import { press, renderScreen, setOnline, type } from '@/__tests__/support/render';
import { sampleUser } from '@/__tests__/support/samples';
import { useLocationSharing } from '@/hooks/deliveries/use-availability';
import { DeliveriesScreen } from '../DeliveriesScreen';

jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const HERE = { lat: 31.5, lng: 74.3 };
const FIX = { coords: { latitude: HERE.lat, longitude: HERE.lng } };
const STEP = 'POST /deliveries/delivery-1';

function setPermission(status) {
  const answer = { status, granted: status === 'granted' };
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setPermission('granted');
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
});

afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

function PartnerApp() {
  useLocationSharing();
  return <DeliveriesScreen />;
}

async function start({ available = true, items = [], routes = {} } = {}) {
  const api = fakeApi({
    'GET /partner/status': { available },
    'PUT /partner/status': ({ body }) => ({ available: body.available }),
    'GET /deliveries': page(items),
    [`${STEP}/location`]: '',
    ...routes,
  });
  renderScreen(PartnerApp, { user: sampleUser({ role: 'partner' }) });
  await screen.findByLabelText('Available');
  await pass(0);
  return { ...api, bodies: (route) => api.sent(route).map(({ body }) => body) };
}

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000 + 50));
const flip = (on) =>
  act(async () => fireEvent(screen.getByLabelText('Available'), 'valueChange', on));
const button = (name) => screen.getByRole('button', { name });

describe('location', () => {
  test('goes to the job every 30 seconds, only in the foreground, and never with a prompt', async () => {
    const api = await start({ items: [sampleDelivery({ status: 'picked_up' })] });
    const reports = () => api.bodies(`${STEP}/location`);
    expect(reports()).toEqual([HERE]);
    await pass(25);
    expect(reports()).toHaveLength(1);
    await pass(5);
    expect(reports()).toHaveLength(2);

    await act(async () => focusManager.setFocused(false));
    await pass(90);
    expect(reports()).toHaveLength(2);
    await act(async () => focusManager.setFocused(true));
    await pass(0);
    expect(reports()).toHaveLength(3);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is not even read while off duty', async () => {
    await start({ available: false });
    await pass(60);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('that is found after the switch went off does not put it back on', async () => {
    const api = await start();
    let find;
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise((done) => (find = done)));
    await pass(30);
    await flip(false);
    await act(async () => find(FIX));
    await pass(60);
    expect(api.bodies('PUT /partner/status')).toEqual([
      { available: true, ...HERE },
      { available: false },
    ]);
  });

  test('that is refused leaves the switch off, and offers Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    setPermission('denied');
    const api = await start({ available: false });
    await flip(true);
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(screen.getByLabelText('Available').props.value).toBe(false);
    expect(api.sent('PUT /partner/status')).toEqual([]);
  });

  test('that was withdrawn a moment ago blocks Accept, until it is allowed in Settings', async () => {
    const api = await start({ items: [sampleDelivery()] });
    setPermission('denied');
    await press('Accept');
    await screen.findByText(/^Location access is off/);
    expect(button('Accept')).toBeDisabled();
    expect(api.sent(`${STEP}/accept`)).toEqual([]);

    await act(async () => focusManager.setFocused(false));
    setPermission('granted');
    await act(async () => focusManager.setFocused(true));
    await waitFor(() => expect(button('Accept')).toBeEnabled());
  });
});

test('an offer that another partner took says so and goes', async () => {
  const taken = refusal('conflict', 'Another partner has taken this delivery');
  const api = await start({ items: [sampleDelivery()], routes: { [`${STEP}/accept`]: taken } });
  api.routes['GET /deliveries'] = page([]);
  await press('Accept');
  await screen.findByText('Another partner has taken this delivery');
  await screen.findByText('No offers yet');
});

test('offline, the job stays in view, its steps are off, and the customer can be called', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const api = await start({ items: [sampleDelivery({ status: 'assigned' })] });
  api.routes['GET /deliveries'] = NO_CONNECTION;
  await setOnline(false);
  await pass(10);
  expect(button('Picked up')).toBeDisabled();
  expect(button("Can't deliver")).toBeDisabled();
  await press('Call Test Customer');
  expect(openURL).toHaveBeenCalledWith('tel:+923001234567');
});

describe('the code', () => {
  const carried = (changes) => sampleDelivery({ status: 'picked_up', ...changes });
  const typed = () => screen.getByLabelText('Delivery code').props.value;

  test('is checked before it is sent, and kept when the call fails', async () => {
    const api = await start({ items: [carried()], routes: { [`${STEP}/deliver`]: NO_CONNECTION } });
    await press('Delivered');
    await type('Delivery code', '04');
    await press('Confirm delivery');
    await screen.findByText('Enter all 4 digits');

    await type('Delivery code', '۰۴ ۲۱');
    await press('Confirm delivery');
    await pass(0);
    expect(api.bodies(`${STEP}/deliver`)).toEqual([{ code: '0421' }]);
    expect(typed()).toBe('0421');
  });

  test("counts its lock down by the server's time, and is empty again afterwards", async () => {
    const locked = refusal('code_locked');
    const api = await start({ items: [carried()], routes: { [`${STEP}/deliver`]: locked } });
    await press('Delivered');
    await type('Delivery code', '1111');
    api.routes['GET /deliveries'] = page([
      carried({ lockedUntil: '2001-01-01T00:00:00.000Z', lockLeftMs: 600_000 }),
    ]);
    await press('Confirm delivery');
    await screen.findByText('Try again in 10:00');
    expect(button('Confirm delivery')).toBeDisabled();

    api.routes['GET /deliveries'] = NO_CONNECTION;
    await pass(61);
    expect(screen.getByText(/^Try again in (8:59|9:00)$/)).toBeOnTheScreen();
    await pass(540);
    expect(screen.queryByText(/Locked|code_locked/)).toBeNull();
    expect(button('Confirm delivery')).toBeEnabled();
    expect(typed()).toBe('');
  });
});
