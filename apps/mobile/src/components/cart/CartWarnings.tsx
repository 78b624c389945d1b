import { isShort } from '@ar-clothing/contract';
import { Button, Notice } from '@/components/ui';
import { type CartItem, hasNewPrice } from '@/utils/cart';

type Props = { lines: CartItem[]; onConfirmPrices: (lines: CartItem[]) => void };

/** Says what the customer has to settle before paying. */
export function CartWarnings({ lines, onConfirmPrices }: Props) {
  if (lines.some(isShort)) {
    return <Notice message="Some items have run out. Reduce or remove them to continue." />;
  }
  if (!lines.some(hasNewPrice)) return null;
  return (
    <Notice tone="warning" message="Price updated">
      <Button variant="outline" label="Confirm new prices" onPress={() => onConfirmPrices(lines)} />
    </Notice>
  );
}
