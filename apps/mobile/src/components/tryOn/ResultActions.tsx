import type { Product } from '@ar-clothing/contract';
import { useState } from 'react';
import { AddToCartSheet } from '@/components/cart/AddToCartSheet';
import { PermissionSheet } from '@/components/ui';
import { useSaveResult } from '@/hooks/tryOn/use-save-result';
import { ActionRow } from './ActionRow';

/** Without a product, which may have left the shop, the picture can still be saved. */
export function ResultActions({ resultKey, product }: { resultKey: string; product?: Product }) {
  const { save, isSaving, isDenied, dismissDenial } = useSaveResult(resultKey);
  const [isChoosingSize, setChoosingSize] = useState(false);
  return (
    <>
      <ActionRow
        actions={[
          {
            variant: 'outline',
            icon: 'download-outline',
            label: 'Save',
            busy: isSaving,
            onPress: save,
          },
          product && { label: 'Add to cart', onPress: () => setChoosingSize(true) },
        ]}
      />
      {product && isChoosingSize && (
        <AddToCartSheet product={product} onClose={() => setChoosingSize(false)} />
      )}
      <PermissionSheet permission="gallery" visible={isDenied} onClose={dismissDenial} />
    </>
  );
}
