import type { Session, User } from '@ar-clothing/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { secureStorage } from '@/services/device/secureStorage';
import { clearUserData, restoreUserData } from './userData';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';

type SessionState = {
  restored: boolean;
  /** Null when nobody is signed in. */
  token: string | null;
  /** Whose data this phone holds. It outlasts an expired token, so their edits can be kept. */
  user: User | null;
};

export const useSessionStore = create<SessionState>(() => ({
  restored: false,
  token: null,
  user: null,
}));

const { getState, setState } = useSessionStore;

const storeUser = (user: User) => AsyncStorage.setItem(USER_KEY, JSON.stringify(user));

export async function restoreSession() {
  try {
    const [token, saved] = await Promise.all([
      secureStorage.get(TOKEN_KEY),
      AsyncStorage.getItem(USER_KEY),
      restoreUserData(),
    ]);
    // The keychain outlives an uninstall; a token without its user is from an earlier install.
    if (saved) setState({ token, user: JSON.parse(saved) as User });
  } catch {
    // Storage that cannot be read means signing in again.
  }
  setState({ restored: true });
}

export async function startSession({ token, user }: Session) {
  if (getState().user?.id !== user.id) await endSession();
  await secureStorage.set(TOKEN_KEY, token);
  await storeUser(user);
  setState({ token, user });
}

/** Ignores a late answer about someone who has signed out since. */
export function refreshStoredUser(user: User) {
  if (getState().user?.id !== user.id) return;
  setState({ user });
  // The next refresh of the account stores it again.
  storeUser(user).catch(() => undefined);
}

/** The server no longer accepts the token. The user's data stays for when they sign in again. */
export async function expireSession() {
  setState({ token: null });
  // A refused token opens nothing, even if it cannot be removed.
  await secureStorage.remove(TOKEN_KEY).catch(() => undefined);
}

/** Each step is tried whatever became of the others; without its user, a token signs nobody in. */
export async function endSession() {
  setState({ token: null, user: null });
  await Promise.allSettled([secureStorage.remove(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
  await clearUserData();
}
