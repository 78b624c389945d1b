import type { Product } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { keptOffline } from '@/services/queryClient';
import { wishlistKey as queryKey, wishlistService, without } from '@/services/wishlistService';
import { recordMove, useWishlistMoves } from '@/stores/wishlistMoves';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';

const FRESH_MS = 60_000;

/** The server's list, less what was moved to the cart since. Fetching it also sends those moves. */
export function useWishlist() {
  const moved = useWishlistMoves((state) => state.productIds);
  return useQuery({
    queryKey,
    queryFn: wishlistService.sync,
    select: (saved) => without(saved, moved),
    staleTime: moved.length > 0 ? 0 : FRESH_MS,
    ...keptOffline,
  });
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
export function useChangeWishlist() {
  const client = useQueryClient();
  const apply = ({ product, saved }: Change) =>
    client.setQueryData<Product[]>(queryKey, (products = []) => [
      ...(saved ? [product] : []),
      ...without(products, [product.id]),
    ]);

  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'wishlist' },
    mutationFn: ({ product, saved }: Change) =>
      (saved ? wishlistService.add : wishlistService.remove)(product.id),
    onMutate: async (change) => {
      await client.cancelQueries({ queryKey });
      apply(change);
    },
    onError: (error, change) => {
      // The list is by now another user's.
      if (hasCode(error, 'aborted')) return;
      apply({ ...change, saved: !change.saved });
      toast.error(error);
    },
    onSettled: () => {
      const isLast = client.isMutating({ mutationKey: queryKey }) === 1;
      if (isLast) void client.invalidateQueries({ queryKey });
    },
  }).mutate;
}
