import type { Product } from '@ar-clothing/contract';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { keptOffline } from '@/services/queryClient';
import {
  type SavedPages,
  showAsSaved,
  wishlistKey as queryKey,
  wishlistService,
  withoutProducts,
} from '@/services/wishlistService';
import { recordMove, useWishlistMoves } from '@/stores/wishlistMoves';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';

const FRESH_MS = 60_000;

/** The server's list, less what was moved to the cart since. Fetching it also sends those moves. */
function useSavedPages<Picked>(pick: (pages: SavedPages['pages']) => Picked) {
  const moved = useWishlistMoves((state) => state.productIds);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => wishlistService.sync(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (list) => pick(withoutProducts(list, moved).pages),
    staleTime: moved.length > 0 ? 0 : FRESH_MS,
    ...keptOffline,
  });
}

export function useWishlist() {
  const products = useSavedPages((pages) => pages.flatMap(({ items }) => items));
  const savedIds = useSavedPages(([first]) => first.productIds ?? []).data;
  const change = useChangeWishlist();
  return {
    products,
    /** Props for a WishlistHeart. */
    heartOf(product: Product) {
      const saved = savedIds?.includes(product.id) ?? false;
      return { saved, onPress: () => change({ product, saved: !saved }) };
    },
  };
}

/** Takes a product that is now in the cart off the list, offline too. */
export function useMovedToCart() {
  const client = useQueryClient();
  return ({ id }: Product) => {
    recordMove(id);
    void client.invalidateQueries({ queryKey });
  };
}

type Change = { product: Product; saved: boolean };

/** Changes the list at once, and changes it back if the server cannot be told. */
function useChangeWishlist() {
  const client = useQueryClient();
  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'wishlist' },
    mutationFn: ({ product, saved }: Change) =>
      (saved ? wishlistService.add : wishlistService.remove)(product.id),
    onMutate: async ({ product, saved }) => {
      await client.cancelQueries({ queryKey });
      showAsSaved(product, saved);
    },
    onError: (error, { product, saved }) => {
      // The list is by now another user's.
      if (hasCode(error, 'aborted')) return;
      showAsSaved(product, !saved);
      toast.error(error);
    },
    onSettled: () => {
      const isLast = client.isMutating({ mutationKey: queryKey }) === 1;
      if (isLast) void client.invalidateQueries({ queryKey });
    },
  }).mutate;
}
