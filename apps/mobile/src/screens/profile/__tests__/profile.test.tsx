import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { fakeApi, NO_CONNECTION } from '@/__tests__/support/fakeApi';
import { press, renderScreen, type } from '@/__tests__/support/render';
import { AddressEditorScreen } from '../AddressEditorScreen';
import { ProfileScreen } from '../ProfileScreen';
import { ShopDetailsScreen } from '../ShopDetailsScreen';

jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 31.5204, longitude: 74.3587 } }),
}));

async function startAddress() {
  const api = fakeApi({ 'POST /addresses': { id: 'address-1' } });
  const { currentRoute } = renderScreen(AddressEditorScreen);
  await type('Label', 'Home');
  await type('Street address', '1 Mall Road');
  await type('City', 'Lahore');
  const saved = async () => {
    await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
    return api.sent('POST /addresses').map(({ body }) => body);
  };
  return { saved };
}

test("an address takes the phone's location", async () => {
  const { saved } = await startAddress();
  await press('Use my current location');
  await screen.findByDisplayValue('31.520400');
  await press('Save');
  expect(await saved()).toMatchObject([{ lat: 31.5204, lng: 74.3587, postcode: null }]);
});

test('with location denied, coordinates are typed, and neither blank nor 0, 0 passes', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  const { saved } = await startAddress();
  await press('Use my current location');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Save');
  await screen.findByText(/from -90 to 90/);
  await type('Latitude', '0');
  await type('Longitude', '0');
  await screen.findByText('0, 0 is not a real location');
  await type('Latitude', ' −33,86° ');
  await type('Longitude', '۱۵۱٫۲');
  await press('Save');
  expect(await saved()).toMatchObject([{ lat: -33.86, lng: 151.2 }]);
});

test('a shop can be renamed without a pickup point, but not with half of one', async () => {
  const shop = { name: 'Test Shop', line1: null, city: null, lat: null, lng: null };
  const api = fakeApi({ 'GET /shop': shop, 'PUT /shop': shop });
  renderScreen(ShopDetailsScreen);
  await type('Shop name', 'Linen House');
  await type('City', 'Lahore');
  await press('Save');
  await screen.findByText('Enter the street address');
  await type('City', '');
  await press('Save');
  await waitFor(() => expect(api.sent('PUT /shop')).toHaveLength(1));
  expect(api.sent('PUT /shop')[0].body).toEqual({ name: 'Linen House' });
});

test('a notification switch that could not be saved moves back', async () => {
  const api = fakeApi({ 'PATCH /me': NO_CONNECTION });
  renderScreen(ProfileScreen);
  const toggle = () => screen.getByLabelText('New arrivals');
  await act(async () => fireEvent(toggle(), 'valueChange', false));
  await screen.findByText(/Can't reach the shop/);
  expect(api.sent('PATCH /me')[0].body.notifications.new_arrival).toBe(false);
  await waitFor(() => expect(toggle().props.value).toBe(true));
});
