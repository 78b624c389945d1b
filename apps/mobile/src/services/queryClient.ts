import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { onUserDataCleared } from '@/stores/userData';
import { hasCode } from '@/utils/errors';

const KEEP_OFFLINE_MS = 7 * 24 * 60 * 60 * 1000;
// Android cannot read back a stored value of more than 2 MB.
const MAX_KEPT_QUERIES = 40;
const MAX_KEPT_PAGES = 3;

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

function firstPages(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MAX_KEPT_PAGES), pageParams: pageParams.slice(0, MAX_KEPT_PAGES) };
}

/** The newest queries, each as its last good answer. */
function serialize(client: PersistedClient) {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_KEPT_QUERIES)
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, data: firstPages(state.data), status: 'success', error: null },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, serialize });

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
