import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { sampleProduct } from '@/__tests__/support/samples';
import { packForOffline, unpackFromOffline, wishlistKey } from '../offlineCache';

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

/** Fetches these in turn, and gives what was stored and what a restart then has. */
function restartAfter(entries) {
  const before = newClient();
  entries.forEach(([key, data], index) => before.setQueryData(key, data, { updatedAt: index + 1 }));
  const stored = packForOffline({ timestamp: 0, buster: '', clientState: dehydrate(before) });
  const after = newClient();
  hydrate(after, unpackFromOffline(stored).clientState);
  return { stored, kept: (key) => after.getQueryData(key) };
}

const EARLY = [['config'], ['categories'], ['cart'], ['orders', 'list', null]];
const many = (keyOf, data) => Array.from({ length: 200 }, (_, n) => [keyOf(n), data]);

test.each([
  ['products', (n) => ['product', n], sampleProduct()],
  ['orders', (n) => ['orders', 'one', n], {}],
  ['long lists in Urdu', (n) => ['products', { n }], 'قمیض'.repeat(20_000)],
])('opening many %s leaves the rest of the cache in place', (_what, keyOf, data) => {
  const { stored, kept } = restartAfter([
    ...EARLY.map((key) => [key, 'early']),
    ...many(keyOf, data),
  ]);
  expect(EARLY.map(kept)).toEqual(EARLY.map(() => 'early'));
  expect([kept(keyOf(199)), kept(keyOf(0))]).toEqual([data, undefined]);
  expect(Buffer.byteLength(stored)).toBeLessThan(2_000_000);
});

test("release 0.1.0's wishlist opens whole", () => {
  const { kept } = restartAfter([[['wishlist'], [sampleProduct()]]]);
  expect(kept(wishlistKey).pages).toEqual([
    { items: [sampleProduct()], nextCursor: null, productIds: ['product-1'] },
  ]);
});
