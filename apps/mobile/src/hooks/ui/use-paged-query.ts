import type { ListPage } from '@ar-clothing/contract';
import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

export type PagedQuery<Item> = {
  data: Item[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  isFetching?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
};

type Options<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<ListPage<Item>>;
  enabled?: boolean;
  refetchInterval?:
    | number
    | false
    | ((query: { state: { data?: InfiniteData<ListPage<Item>> } }) => number | false);
  staleTime?: number;
  gcTime?: number;
  meta?: Record<string, unknown>;
};

const allItems = <Item>({ pages }: InfiniteData<ListPage<Item>>) =>
  pages.flatMap(({ items }) => items);

/** A list that the server pages by cursor; `data` holds the items of all pages so far. */
export function usePagedQuery<Item>({ fetchPage, ...options }: Options<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page: ListPage<Item>) => page.nextCursor,
    select: allItems<Item>,
  });
}
