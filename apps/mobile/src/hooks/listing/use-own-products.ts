import type { ProductStatus } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { catalogKeys } from '@/hooks/catalog/use-catalog';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';
import { listingService } from '@/services/listingService';
import { keptOffline } from '@/services/queryClient';

export const useOwnProducts = (status: ProductStatus) =>
  usePagedQuery({
    queryKey: [...catalogKeys.lists, 'own', status],
    fetchPage: (cursor) => listingService.products(status, cursor),
    ...keptOffline,
  });

/** Fetched once each time the editor opens, so that a save never puts back an old copy. */
export const useProductToEdit = (id: string) =>
  useQuery({
    queryKey: ['product-to-edit', id],
    queryFn: () => listingService.product(id),
    staleTime: Infinity,
    gcTime: 0,
  });

export function useRefreshLists() {
  const client = useQueryClient();
  return () => void client.invalidateQueries({ queryKey: catalogKeys.lists });
}

export const useArchiveProduct = () =>
  useMutation({ mutationFn: listingService.archive, onSuccess: useRefreshLists() });

export type Archiving = ReturnType<typeof useArchiveProduct>;
