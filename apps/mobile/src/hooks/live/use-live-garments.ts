import { useState } from 'react';
import { wearableOf, type Wearable } from '@/utils/live/wearable';
import { useTryOnProducts } from '@/hooks/catalog/use-catalog';

/** The garment that was opened, then the shop's other tops and dresses. */
export function useLiveGarments(opened: Wearable) {
  const { products, loadMore } = useTryOnProducts();
  const [worn, wear] = useState(opened);
  const others = products
    .filter(({ id }) => id !== opened.product.id)
    .flatMap((product) => wearableOf(product) ?? []);
  return { garments: [opened, ...others], worn, wear, loadMore };
}
