import type { Product, ProductStatus } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { catalogService } from '@/services/catalogService';
import { createProductSaver } from '@/services/productSaver';
import { keptOffline } from '@/services/queryClient';
import {
  productFormSchema,
  type ProductValues,
  toProductInput,
  toProductValues,
} from '@/utils/productForm';
import { toast } from '@/utils/toast';
import { catalogKeys } from '@/hooks/catalog/use-catalog';
import { useForm } from '@/hooks/ui/use-form';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';
import { useUploadQueue } from './use-upload-queue';

export const useOwnProducts = (status: ProductStatus) =>
  usePagedQuery({
    queryKey: [...catalogKeys.lists, 'own', status],
    fetchPage: (cursor) => catalogService.ownProducts(status, cursor),
    ...keptOffline,
  });

/** Fetched once each time the editor opens, so that a save never puts back an old copy. */
export const useProductToEdit = (id: string) =>
  useQuery({
    queryKey: ['product-to-edit', id],
    queryFn: () => catalogService.product(id),
    staleTime: Infinity,
    gcTime: 0,
  });

function useRefreshLists() {
  const client = useQueryClient();
  return () => void client.invalidateQueries({ queryKey: catalogKeys.lists });
}

export function useProductEditor(product: Product | undefined, onSaved: (saved: Product) => void) {
  const refreshLists = useRefreshLists();
  const [saveProduct] = useState(() => createProductSaver(product?.id));

  const form = useForm({
    initialValues: toProductValues(product),
    schema: productFormSchema,
    save: (values) => saveProduct(toProductInput(values)).finally(refreshLists),
    onSaved,
  });

  const queue = useUploadQueue((purpose, key) => {
    void form.setValues((values) =>
      purpose === 'garment'
        ? { ...values, tryOn: { ...values.tryOn, imageKey: key } }
        : { ...values, photoKeys: [...values.photoKeys, key] },
    );
  });

  // Formik validates the values of the last render, so the submit waits for the next one.
  const [presses, setPresses] = useState(0);
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (presses > 0) submit();
  }, [presses]);

  return {
    form,
    queue,
    uploading: queue.uploads.some(({ problem }) => !problem),
    saveAs(status: ProductValues['status']) {
      if (queue.uploads.length > 0) toast.error('A picture has not uploaded. Retry or remove it.');
      else {
        void form.setFieldValue('status', status, false);
        setPresses(presses + 1);
      }
    },
  };
}

export function useArchiveProduct() {
  return useMutation({ mutationFn: catalogService.archiveProduct, onSuccess: useRefreshLists() });
}
