import { isActiveJob } from '@ar-clothing/contract';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { Linking, StyleSheet } from 'react-native';
import { sampleDelivery } from '@/__tests__/support/deliveries';
import { fakeApi, NO_CONNECTION, page, refusal } from '@/__tests__/support/fakeApi';
import { press, renderScreen, setOnline, type } from '@/__tests__/support/render';
import { sampleUser } from '@/__tests__/support/samples';
import { CodeBoxes } from '@/components/deliveries/CodeBoxes';
import { useLocationSharing } from '@/hooks/deliveries/use-availability';
import { PartnerNavigator } from '@/navigation/PartnerNavigator';
import { toast } from '@/utils/toast';
import { DeliveriesScreen } from '../DeliveriesScreen';

jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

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

async function start({ available = true, items = [], routes = {}, App = PartnerApp } = {}) {
  const api = fakeApi({
    'GET /partner/status': { available },
    'PUT /partner/status': ({ body }) => ({ available: body.available }),
    'GET /deliveries': page(items),
    [`${STEP}/location`]: '',
    ...routes,
  });
  renderScreen(App, { user: sampleUser({ role: 'partner' }) });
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

  test('that can no longer be found blocks Accept, until it is found again', async () => {
    const accepted = { [`${STEP}/accept`]: sampleDelivery({ status: 'assigned' }) };
    const api = await start({ items: [sampleDelivery()], routes: accepted });
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
    await press('Accept');
    await screen.findByText(/^Couldn't find your location/);
    expect(button('Accept')).toBeDisabled();
    expect(api.sent(`${STEP}/accept`)).toEqual([]);

    Location.getCurrentPositionAsync.mockResolvedValue(FIX);
    await press('Try again');
    await waitFor(() => expect(button('Accept')).toBeEnabled());
  });
});

test('the screen stays awake only on duty', async () => {
  await start({ available: false, App: PartnerNavigator });
  expect(useKeepAwake).not.toHaveBeenCalled();
  await flip(true);
  await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
});

describe('a lost answer', () => {
  async function giveCode() {
    await press('Delivered');
    await type('Delivery code', '0421');
    await press('Confirm delivery');
  }
  async function giveUp() {
    await press("Can't deliver");
    await type('Reason', 'Flat tyre');
    await press('End job');
  }
  const STEPS = [
    ['accept', 'offered', 'assigned', () => press('Accept'), 'To pick up'],
    ['decline', 'offered', undefined, () => press('Decline'), 'No offers yet'],
    ['pickup', 'assigned', 'picked_up', () => press('Picked up'), 'On the way'],
    ['deliver', 'picked_up', 'delivered', giveCode, 'Delivery complete'],
    ['fail', 'assigned', 'failed', giveUp, /^Our team has been told/],
  ];

  describe.each([
    ['itself', NO_CONNECTION],
    ['or its refused repeat', refusal('conflict')],
  ])('%s', (_, answer) => {
    test.each(STEPS)('is no failure of %s', async (name, before, after, take, outcome) => {
      const failures = jest.spyOn(toast, 'error');
      const api = await start({ items: [sampleDelivery({ status: before })] });
      api.routes[`${STEP}/${name}`] = () => {
        const moved = sampleDelivery({ status: after });
        api.routes['GET /deliveries/delivery-1'] = moved;
        api.routes['GET /deliveries'] = page([moved].filter(isActiveJob));
        return answer;
      };
      await take();
      await screen.findByText(outcome);
      expect(failures).not.toHaveBeenCalled();
    });
  });

  test('that cannot be checked is not called a failure', async () => {
    const routes = {
      [`${STEP}/accept`]: NO_CONNECTION,
      'GET /deliveries/delivery-1': NO_CONNECTION,
    };
    await start({ items: [sampleDelivery()], routes });
    await press('Accept');
    await screen.findByText(/this may have gone through/);
  });
});

test('a drop-off without a position shows no distance', async () => {
  await start({ items: [sampleDelivery({ distanceKm: null })] });
  expect(screen.getByText('Your fee')).toBeOnTheScreen();
  expect(screen.queryByText('Distance')).toBeNull();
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

  test('reads from left to right in any language', () => {
    const row = render(<CodeBoxes digits="0421" />).toJSON();
    expect(StyleSheet.flatten(row.props.style).direction).toBe('ltr');
  });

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
