import { useState } from 'react';
import { wearableOf, type Wearable } from '@/utils/live/wearable';
import { useProducts } from './use-catalog';

/** The garment that was opened, then the shop's other tops and dresses. */
export function useLiveGarments(opened: Wearable) {
  const products = useProducts({ tryOn: 'true' });
  const [worn, wear] = useState(opened);
  const others = (products.data ?? [])
    .filter(({ id }) => id !== opened.product.id)
    .flatMap((product) => wearableOf(product) ?? []);
  const loadMore = () => {
    if (products.hasNextPage) void products.fetchNextPage({ cancelRefetch: false });
  };
  return { garments: [opened, ...others], worn, wear, loadMore };
}
