import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { onUserDataCleared } from '@/stores/userData';
import { hasCode } from '@/utils/errors';
import { packForOffline, unpackFromOffline } from './offlineCache';

const KEEP_OFFLINE_MS = 7 * 24 * 60 * 60 * 1000;

/** Spread into a query's options to keep its data on the phone, for use offline. */
export const keptOffline = { gcTime: KEEP_OFFLINE_MS, meta: { keptOffline: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls are tried even while offline: they fail at once, and a success ends the offline state.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 2 && onlineManager.isOnline() && hasCode(error, 'network', 'unavailable'),
    },
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  serialize: packForOffline,
  deserialize: unpackFromOffline,
});

export const persistOptions = {
  persister,
  maxAge: KEEP_OFFLINE_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: KEEP_OFFLINE_MS } } },
  dehydrateOptions: {
    shouldDehydrateQuery: (query: { meta?: Record<string, unknown>; state: { data: unknown } }) =>
      query.meta?.keptOffline === true && query.state.data !== undefined,
  },
};

onUserDataCleared(() => {
  // The shop's settings are nobody's, and the sign-in screen is already reading them.
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'config' });
  queryClient.getMutationCache().clear();
  return persister.removeClient();
});
