import type { Product } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { catalogService } from '@/services/catalogService';
import { keptOffline } from '@/services/queryClient';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';
import { catalogKeys } from './use-catalog';

const queryKey = catalogKeys.wishlist;

export const useWishlist = () =>
  useQuery({ queryKey, queryFn: catalogService.wishlist, staleTime: 60_000, ...keptOffline });

type Change = { product: Product; saved: boolean };

/** Changes the list at once, and changes it back if the server cannot be told. */
export function useChangeWishlist() {
  const client = useQueryClient();
  const apply = ({ product, saved }: Change) =>
    client.setQueryData<Product[]>(queryKey, (products = []) => [
      ...(saved ? [product] : []),
      ...products.filter(({ id }) => id !== product.id),
    ]);

  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'wishlist' },
    mutationFn: ({ product, saved }: Change) =>
      (saved ? catalogService.addToWishlist : catalogService.removeFromWishlist)(product.id),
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
