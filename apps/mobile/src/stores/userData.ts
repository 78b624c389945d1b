import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
const restores: Cleanup[] = [];

/**
 * Registers how to forget something that belongs to one user. It runs at sign-out and when a
 * different user signs in, but not when a session merely expires. Call it at module level.
 */
export function onUserDataCleared(cleanup: Cleanup) {
  cleanups.push(cleanup);
}

export const clearUserData = () => Promise.allSettled(cleanups.map(async (cleanup) => cleanup()));

export const restoreUserData = () => Promise.all(restores.map((restore) => restore()));

/** A store of JSON data that survives a restart, is loaded before any screen, and is one user's. */
export function createUserStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  restores.push(() => store.persist.rehydrate());
  onUserDataCleared(() => store.setState(initial, true));
  return store;
}
