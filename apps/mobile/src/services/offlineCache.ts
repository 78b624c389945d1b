import { hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type KeptQuery = PersistedClient['clientState']['queries'][number];

export const wishlistKey = ['wishlist', 'pages'];

// Android cannot read back a stored value of more than 2 MB.
const MAX_BYTES = 1_500_000;
const MAX_OF_A_KIND = 40;
const MAX_PAGES = 3;

/** `['product', id]` is a product, and `['orders', 'list', filter]` a list of orders. */
const kindOf = ({ queryKey }: KeptQuery) => queryKey.slice(0, queryKey.length > 2 ? 2 : 1).join();

/** Never less than its size in UTF-8. */
const bytesOf = (text: string) => text.length + 2 * text.replace(/[ -~]+/g, '').length;

function firstPages(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) };
}

/** The newest of each kind, then the second newest of each: no kind can crowd out another. */
function byWorth(queries: KeptQuery[]): KeptQuery[] {
  const counts = new Map<string, number>();
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => {
      const place = counts.get(kindOf(query)) ?? 0;
      counts.set(kindOf(query), place + 1);
      return { query, place };
    })
    .filter(({ place }) => place < MAX_OF_A_KIND)
    .sort((a, b) => a.place - b.place)
    .map(({ query }) => query);
}

/** As many queries as fit, each as its last good answer. */
export function packForOffline(client: PersistedClient): string {
  let room = MAX_BYTES;
  const queries = byWorth(client.clientState.queries)
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, data: firstPages(state.data), status: 'success', error: null },
    }))
    .filter((query) => {
      const bytes = bytesOf(JSON.stringify(query));
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Release 0.1.0 kept the wishlist as one array, under a key of its own. */
function withPagedWishlist(query: KeptQuery): KeptQuery {
  if (query.queryHash !== hashKey(['wishlist'])) return query;
  const items = query.state.data as { id: string }[];
  const pages = [{ items, nextCursor: null, productIds: items.map(({ id }) => id) }];
  const state = { ...query.state, data: { pages, pageParams: [null] } };
  return { ...query, queryKey: wishlistKey, queryHash: hashKey(wishlistKey), state };
}

export function unpackFromOffline(stored: string): PersistedClient {
  const client = JSON.parse(stored) as PersistedClient;
  const queries = client.clientState.queries.map(withPagedWishlist);
  return { ...client, clientState: { ...client.clientState, queries } };
}
