import type { ListPage, Product, ProductQuery } from '@ar-clothing/contract';
import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { catalogService } from '@/services/catalogService';
import { keptOffline } from '@/services/queryClient';
import { wishlistKey } from '@/services/wishlistService';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';

export const catalogKeys = {
  /** Every paged list of products, the retailer's own included. */
  lists: ['products'],
  details: ['product'],
  product: (id: string) => ['product', id],
};

export const useCategories = () =>
  useQuery({
    queryKey: ['categories'],
    queryFn: catalogService.categories,
    staleTime: 5 * 60 * 1000,
    ...keptOffline,
  });

export const useProducts = (filter: Omit<ProductQuery, 'cursor'>) =>
  usePagedQuery({
    queryKey: [...catalogKeys.lists, filter],
    fetchPage: (cursor) => catalogService.products({ ...filter, cursor }),
    ...(filter.q ? {} : keptOffline),
  });

/** The products that offer try-on, for a strip that asks for more as it nears its end. */
export function useTryOnProducts(tryOn: NonNullable<ProductQuery['tryOn']> = 'true') {
  const { data = [], hasNextPage, fetchNextPage } = useProducts({ tryOn });
  return {
    products: data,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Every product that a list has already brought to this phone. */
const listedProducts = (client: QueryClient) =>
  [catalogKeys.lists, wishlistKey]
    .flatMap((queryKey) => client.getQueriesData<InfiniteData<ListPage<Product>>>({ queryKey }))
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? []);

/** Each product on this phone once, from the newest; a copy that was opened beats a list's. */
export function heldProducts(client: QueryClient): Product[] {
  const opened = client
    .getQueriesData<Product>({ queryKey: catalogKeys.details })
    .flatMap(([, product]) => product ?? []);
  const byId = new Map([...listedProducts(client), ...opened].map((held) => [held.id, held]));
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** Opens at once, and offline, with a list's copy of the product while a fresh one is fetched. */
export function useProduct(id: string) {
  const client = useQueryClient();
  return useQuery({
    queryKey: catalogKeys.product(id),
    queryFn: () => catalogService.product(id),
    initialData: () => listedProducts(client).find((product) => product.id === id),
    initialDataUpdatedAt: 0,
    ...keptOffline,
  });
}
