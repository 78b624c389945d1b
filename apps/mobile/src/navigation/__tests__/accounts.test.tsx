import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { fakeApi, NO_CONNECTION, refusal } from '@/__tests__/support/fakeApi';
import { choose, press, Providers, signInAs, type } from '@/__tests__/support/render';
import { sampleUser } from '@/__tests__/support/samples';
import { requestGoogleIdToken } from '@/services/device/googleSignIn';
import { AuthNavigator, PendingNavigator } from '../AuthNavigator';
import { useSessionStore } from '@/stores/session';

jest.mock('@/services/device/googleSignIn', () => ({
  offersGoogle: () => true,
  requestGoogleIdToken: jest.fn(async () => 'google-token'),
}));

const open = (Navigator) =>
  render(
    <NavigationContainer>
      <Navigator />
    </NavigationContainer>,
    { wrapper: Providers },
  );

const session = (user = sampleUser()) => ({ token: 'new-token', user });
const token = () => useSessionStore.getState().token;

test('sign-up names each problem and sends nothing', async () => {
  const api = fakeApi();
  open(AuthNavigator);
  await press('Sign up');
  await type('E-mail', 'not an address');
  await type('Password', 'short');
  await press('Create account');
  await screen.findByText('Enter your name');
  expect(screen.getByText(/Enter an e-mail address like/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(api.sent('POST /auth/signup')).toEqual([]);
});

test('sign-up sends the chosen role and keeps the token in the keychain alone', async () => {
  const api = fakeApi({ 'POST /auth/signup': session() });
  open(AuthNavigator);
  await press('Sign up');
  await type('Name', 'Test Retailer');
  await type('E-mail', 'retailer@example.com');
  await type('Password', 'long enough');
  await choose('Role', 'retailer');
  await press('Create account');
  await waitFor(() => expect(token()).toBe('new-token'));
  expect(api.sent('POST /auth/signup')[0].body.role).toBe('retailer');
  expect(await SecureStore.getItemAsync('session-token')).toBe('new-token');
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('new-token');
});

test('a refused sign-in shows why and keeps what was typed', async () => {
  fakeApi({ 'POST /auth/login': refusal('invalid_credentials', 'Wrong e-mail or password') });
  open(AuthNavigator);
  await type('E-mail', 'customer@example.com');
  await type('Password', 'a wrong one');
  await press('Sign in');
  await screen.findByText('Wrong e-mail or password');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('customer@example.com');
});

test('forgot password claims no link was sent until the server has answered, even with a limit', async () => {
  const api = fakeApi({ 'POST /auth/forgot': NO_CONNECTION });
  open(AuthNavigator);
  await type('E-mail', 'customer@example.com');
  await press('Forgot password?');
  await press('Send reset link');
  await screen.findByText(/Can't reach the server/);
  api.routes['POST /auth/forgot'] = refusal('rate_limited');
  await press('Send reset link');
  await screen.findByText('If the account exists, a link was sent');
  expect(api.sent('POST /auth/forgot')[1].body).toEqual({ email: 'customer@example.com' });
});

test('a new Google user picks a role', async () => {
  const api = fakeApi({
    'POST /auth/google': ({ body }) => (body.role ? session() : refusal('role_required')),
  });
  open(AuthNavigator);
  await press('Continue with Google');
  await choose('Role', 'partner');
  await press('Create account');
  await waitFor(() => expect(token()).toBe('new-token'));
  expect(api.sent('POST /auth/google')[1].body).toEqual({
    idToken: 'google-token',
    role: 'partner',
  });
});

test('the role chosen on Sign up stays chosen after Google', async () => {
  const api = fakeApi({
    'POST /auth/google': ({ body }) => (body.role ? session() : refusal('role_required')),
  });
  open(AuthNavigator);
  await press('Sign up');
  await choose('Role', 'retailer');
  await press('Continue with Google');
  await screen.findByText('Choose your role');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Create account' }).at(-1)),
  );
  await waitFor(() => expect(api.sent('POST /auth/google')[1]?.body.role).toBe('retailer'));
});

test('a sign-up whose answer was lost signs in at the next try', async () => {
  const api = fakeApi({ 'POST /auth/signup': NO_CONNECTION, 'POST /auth/login': session() });
  open(AuthNavigator);
  await press('Sign up');
  await type('Name', 'Test Customer');
  await type('E-mail', 'customer@example.com');
  await type('Password', 'long enough');
  await press('Create account');
  await screen.findByText(/Can't reach the server/);
  api.routes['POST /auth/signup'] = refusal('email_taken');
  await press('Create account');
  await waitFor(() => expect(token()).toBe('new-token'));
});

test('backing out of Google calls nothing', async () => {
  const api = fakeApi();
  requestGoogleIdToken.mockResolvedValueOnce(null);
  open(AuthNavigator);
  await press('Continue with Google');
  await screen.findByText('Continue with Google');
  expect(api.sent('POST /auth/google')).toEqual([]);
});

test('Pending shows a rejection, and a wrong password leaves the user signed in', async () => {
  const user = sampleUser({ role: 'retailer', approval: 'pending' });
  fakeApi({
    'GET /me': { ...user, approval: 'rejected' },
    'GET /config': { supportEmail: 'help@example.com' },
    'POST /auth/delete-request': refusal('invalid_credentials', 'Wrong password'),
  });
  signInAs(user);
  open(PendingNavigator);
  await screen.findByText('Application rejected');
  await screen.findByText('Help: help@example.com');
  await press('Check again');
  await screen.findByText('Check again');
  expect(screen.queryByText('No change yet')).toBeNull();
  await press('Delete my account and data');
  await type('Password', 'a wrong one');
  await press('Delete account');
  await screen.findByText('Wrong password');
  expect(token()).toBe('token-1');
});

test('a Google account confirms its deletion with a fresh token', async () => {
  const user = sampleUser({ approval: 'pending', hasPassword: false, hasGoogle: true });
  const api = fakeApi({ 'GET /me': user, 'POST /auth/delete-request': { status: 'open' } });
  signInAs(user);
  open(PendingNavigator);
  await press('Delete my account and data');
  expect(screen.queryByLabelText('Password')).toBeNull();
  await press('Confirm with Google and delete');
  await screen.findByText(/Deletion requested/);
  expect(token()).toBeNull();
  expect(api.sent('POST /auth/delete-request')[0].body).toEqual({ idToken: 'google-token' });
});

test('a deletion whose answer was lost is reported as done', async () => {
  const user = sampleUser({ approval: 'pending' });
  fakeApi({
    'GET /me': user,
    'POST /auth/delete-request': NO_CONNECTION,
    [`GET /auth/deleted/${user.id}`]: { deleted: true },
  });
  signInAs(user);
  open(PendingNavigator);
  await press('Delete my account and data');
  await type('Password', 'the right one');
  await press('Delete account');
  await screen.findByText(/Deletion requested/);
  expect(useSessionStore.getState().user).toBeNull();
});
