import type { Product } from '@ar-clothing/contract';
import { useProduct } from '@/hooks/catalog/use-catalog';
import { hasCode } from '@/utils/errors';
import type { Attempt } from '@/utils/tryOn/attempt';
import type { Piece } from '@/utils/tryOn/looks';

function useProductOnSale(id: string): Product | undefined {
  const { data, error } = useProduct(id);
  return hasCode(error, 'not_found') ? undefined : data;
}

/** The one or two garments of a look. */
export function usePieces({
  productId,
  withProductId,
  job,
}: Pick<Attempt, 'productId' | 'withProductId' | 'job'>): Piece[] {
  const first = useProductOnSale(productId);
  const second = useProductOnSale(withProductId ?? productId);
  function piece(id: string, product: Product | undefined) {
    const formerName = job?.productId === id ? job.productName : job?.withProductName;
    return { id, product, name: product?.name ?? formerName ?? 'This garment' };
  }
  return [piece(productId, first), ...(withProductId ? [piece(withProductId, second)] : [])];
}
