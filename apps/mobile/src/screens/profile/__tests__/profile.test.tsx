import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { fakeApi, NO_CONNECTION } from '@/__tests__/support/fakeApi';
import { press, renderScreen, type } from '@/__tests__/support/render';
import { sampleUser } from '@/__tests__/support/samples';
import { recordEdit } from '@/stores/cartEdits';
import { useSessionStore } from '@/stores/session';
import { AddressEditorScreen } from '../AddressEditorScreen';
import { EditProfileScreen } from '../EditProfileScreen';
import { ProfileScreen } from '../ProfileScreen';
import { ShopDetailsScreen } from '../ShopDetailsScreen';

jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 31.5204, longitude: 74.3587 } }),
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));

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
  return { api, saved };
}

test("an address takes the phone's location", async () => {
  const { saved } = await startAddress();
  await press('Use my current location');
  await screen.findByDisplayValue('31.520400, 74.358700');
  await press('Save');
  expect(await saved()).toMatchObject([{ lat: 31.5204, lng: 74.3587 }]);
});

test('with location denied, a map link is pasted, and one without coordinates is explained', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  const { saved } = await startAddress();
  await press('Use my current location');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await type('Location', 'https://maps.app.goo.gl/AbCd123');
  await press('Save');
  await screen.findByText(/holds no coordinates/);
  await type('Location', 'https://maps.google.com/?q=-33.86,151.2');
  await press('Save');
  expect(await saved()).toMatchObject([{ lat: -33.86, lng: 151.2 }]);
});

test('a tap on the map sets the position', async () => {
  const { saved } = await startAddress();
  await press('Tap the spot on a map');
  const nativeEvent = { coordinate: { latitude: 31.5, longitude: 74.3 } };
  await act(async () => screen.getByTestId('pin-map').props.onPress({ nativeEvent }));
  await press('Save');
  expect(await saved()).toMatchObject([{ lat: 31.5, lng: 74.3 }]);
});

test('an address needs no position, and is sent again under the same key', async () => {
  const { api, saved } = await startAddress();
  api.routes['POST /addresses'] = NO_CONNECTION;
  await press('Save');
  await screen.findByText(/Can't reach the server/);
  api.routes['POST /addresses'] = { id: 'address-1' };
  await press('Save');
  expect((await saved())[1]).toMatchObject({ lat: null, lng: null });
  const [first, second] = api
    .sent('POST /addresses')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect([first, second]).toEqual([expect.any(String), first]);
});

const PLACE = { line1: '1 Mall Road', city: 'Lahore', lat: 31.5, lng: 74.3 };
const ADDRESS = { ...PLACE, id: '1', label: 'Home', postcode: null, isDefault: true };

test.each([
  ['PATCH /me', EditProfileScreen, 'Name', { name: 'New' }],
  ['PATCH /addresses/1', AddressEditorScreen, 'Label', { label: 'New' }],
  ['PUT /shop', ShopDetailsScreen, 'Shop name', { name: 'New' }],
])(
  "%s sends only what was edited, so it undoes no other phone's change",
  async (route, Screen, label, body) => {
    const api = fakeApi({ 'GET /shop': { name: 'Old', ...PLACE }, [route]: sampleUser() });
    renderScreen(Screen, { params: { address: ADDRESS } });
    await type(label, 'New');
    await press('Save');
    await waitFor(() => expect(api.sent(route).map((sent) => sent.body)).toEqual([body]));
  },
);

test('a shop can be renamed without a pickup point, but not with half of one', async () => {
  const shop = { name: 'Test Shop', line1: null, city: null, lat: null, lng: null };
  const api = fakeApi({ 'GET /shop': shop, 'PUT /shop': shop });
  renderScreen(ShopDetailsScreen);
  await type('Shop name', 'Linen House');
  await type('City', 'Lahore');
  await press('Save');
  await screen.findByText('Enter the street address');
  expect(screen.getByText(/Add the location/)).toBeOnTheScreen();
  await type('City', '');
  await press('Save');
  await waitFor(() => expect(api.sent('PUT /shop')).toHaveLength(1));
  expect(api.sent('PUT /shop')[0].body).toEqual({ name: 'Linen House' });
});

test('a notification switch is sent alone, and moves back if it could not be saved', async () => {
  const api = fakeApi({ 'PATCH /me': NO_CONNECTION });
  renderScreen(ProfileScreen);
  const toggle = () => screen.getByLabelText('New arrivals');
  await act(async () => fireEvent(toggle(), 'valueChange', false));
  await screen.findByText(/Can't reach the server/);
  expect(api.sent('PATCH /me')[0].body).toEqual({ notifications: { new_arrival: false } });
  await waitFor(() => expect(toggle().props.value).toBe(true));
});

test("Profile opens the shop's privacy policy and support address", async () => {
  const links = {
    privacyPolicyUrl: 'https://example.com/privacy',
    supportEmail: 'help@example.com',
  };
  fakeApi({ 'GET /config': links });
  Linking.openURL.mockResolvedValue();
  renderScreen(ProfileScreen);
  await press('Privacy policy');
  await press('Help: help@example.com');
  expect(Linking.openURL.mock.calls).toEqual([
    [links.privacyPolicyUrl],
    ['mailto:help@example.com'],
  ]);
});

test('signing out asks first while the cart has changes that were never sent', async () => {
  recordEdit({ variantId: 'variant-1' });
  renderScreen(ProfileScreen);
  await press('Sign out');
  await screen.findByText(/signing out discards them/);
  expect(useSessionStore.getState().token).not.toBeNull();
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );
  expect(useSessionStore.getState().token).toBeNull();
});
