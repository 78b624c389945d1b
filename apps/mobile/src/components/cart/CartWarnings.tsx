import { isShort } from '@ar-clothing/contract';
import { Button, Notice } from '@/components/ui';
import { confirmPrices } from '@/hooks/cart/use-cart';
import { type CartItem, hasNewPrice } from '@/utils/cart';

export const blocksPayment = (item: CartItem) => isShort(item) || hasNewPrice(item);

/** Says what the customer has to settle before paying. */
export function CartWarnings({ lines }: { lines: CartItem[] }) {
  if (lines.some(isShort)) {
    return <Notice message="Some items have run out. Reduce or remove them to continue." />;
  }
  if (!lines.some(hasNewPrice)) return null;
  return (
    <Notice tone="warning" message="Price updated">
      <Button variant="outline" label="Confirm new prices" onPress={() => confirmPrices(lines)} />
    </Notice>
  );
}
