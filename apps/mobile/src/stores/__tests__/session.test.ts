import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { sampleUser } from '@/__tests__/support/samples';
import '@/hooks/ui/use-media-source';
import { secureStorage } from '@/services/device/secureStorage';
import { queryClient } from '@/services/queryClient';
import {
  endSession,
  expireSession,
  restoreSession,
  startSession,
  useSessionStore,
} from '../session';
import { createUserStore } from '../userData';

const edits = createUserStore('test-edits', { count: 0 });
const signIn = (id) => startSession({ token: `token-of-${id}`, user: sampleUser({ id }) });

function restart() {
  useSessionStore.setState({ token: null, user: null, restored: false });
  return restoreSession();
}

beforeEach(async () => {
  await signIn('first');
  edits.setState({ count: 3 });
  queryClient.setQueryData(['orders'], ['order']);
});

test('a restart keeps the session', async () => {
  await restart();
  expect(useSessionStore.getState()).toMatchObject({ token: 'token-of-first', restored: true });
});

test('a token left in the keychain by an earlier install signs nobody in', async () => {
  await AsyncStorage.clear();
  await restart();
  expect(useSessionStore.getState().token).toBeNull();
});

test('an expired session keeps its edits for the same user, across a restart', async () => {
  await expireSession();
  await restart();
  await signIn('first');
  expect(edits.getState().count).toBe(3);
});

test.each([
  ['signing out', endSession],
  ['another user signing in', () => expireSession().then(() => signIn('second'))],
])('%s clears the edits and the cache', async (_name, leave) => {
  await leave();
  expect(edits.getState().count).toBe(0);
  expect(JSON.parse(await AsyncStorage.getItem('test-edits')).state.count).toBe(0);
  expect(queryClient.getQueryData(['orders'])).toBeUndefined();
});

test('signing out empties the memory of pictures', async () => {
  const clear = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  await endSession();
  expect(clear).toHaveBeenCalledTimes(1);
});

test('signing out clears the edits, and holds across a restart, when the keychain fails', async () => {
  jest.spyOn(secureStorage, 'remove').mockRejectedValueOnce(new Error('Locked'));
  await endSession();
  await restart();
  expect(edits.getState().count).toBe(0);
  expect(useSessionStore.getState()).toMatchObject({ token: null, user: null });
});

test("a sign-in that breaks off never pairs the new token with the last user's data", async () => {
  await expireSession();
  const store = secureStorage.set;
  jest.spyOn(secureStorage, 'set').mockImplementationOnce(async (...entry) => {
    await store(...entry);
    throw new Error('Closed');
  });
  await expect(signIn('second')).rejects.toThrow('Closed');
  await restart();
  expect(useSessionStore.getState()).toMatchObject({ token: null, user: null });
});
