import { screen } from '@testing-library/react-native';
import { sampleDelivery } from '@/__tests__/support/deliveries';
import { fakeApi, NO_CONNECTION } from '@/__tests__/support/fakeApi';
import { press, renderScreen } from '@/__tests__/support/render';
import { settings } from '@/constants/settings';
import { OrderTracking } from '../OrderTracking';

const ROUTE = 'GET /deliveries/delivery-1';
const onTheWay = sampleDelivery({
  status: 'picked_up',
  lastLat: 31.53,
  lastLng: 74.35,
  lastSeenAt: new Date(2026, 2, 5, 14, 7).toISOString(),
});

function show(delivery, addressSnapshot = { lat: 31.52, lng: 74.35 }) {
  const api = fakeApi({ [ROUTE]: delivery });
  const order = {
    status: 'picked_up',
    deliveryId: 'delivery-1',
    deliveryCode: '0042',
    addressSnapshot,
  };
  renderScreen(() => <OrderTracking order={order} />);
  return api;
}

afterEach(() => jest.restoreAllMocks());

test('a phone shows the partner and the door on a map, with the time', async () => {
  show(onTheWay);
  await screen.findByText('Your parcel is 1.1 km away');
  expect(screen.getByText(/^Last seen: .*, 14:07$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery code 0 0 4 2')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType('Marker').map(({ props }) => props.coordinate)).toEqual([
    { latitude: 31.52, longitude: 74.35 },
    { latitude: 31.53, longitude: 74.35 },
  ]);
});

test('an address without a position shows the partner alone, and no distance', async () => {
  show(onTheWay, { lat: null, lng: null });
  await screen.findByText('Your parcel is with your delivery partner');
  expect(screen.UNSAFE_getByType('Marker').props.coordinate.latitude).toBe(31.53);
});

test('a build without a maps key draws the sketch and never mounts a map', async () => {
  jest.replaceProperty(settings, 'canShowMap', false);
  show(onTheWay);
  await screen.findByText('Sketch, not to scale');
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
});

test('the code still shows when the position cannot be loaded, or there is none yet', async () => {
  const api = show(NO_CONNECTION);
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Delivery code 0 0 4 2')).toBeOnTheScreen();
  api.routes[ROUTE] = sampleDelivery({ status: 'picked_up' });
  await press('Retry');
  await screen.findByText('Your delivery partner has not shared a location yet.');
});
