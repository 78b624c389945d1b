import type { Product } from '@ar-clothing/contract';
import { SizeChooser } from '@/components/catalog/SizeChooser';
import { ItemRow } from '@/components/orders/ItemRow';
import { Button, Sheet } from '@/components/ui';
import { useAddToCart } from '@/hooks/cart/use-cart';
import { useMoney } from '@/hooks/app/use-shop-config';

type Props = { product: Product; onClose: () => void; onAdded?: () => void };

/** Asks for a size where the screen has no room for the choice. Mount it to open it. */
export function AddToCartSheet({ product, onClose, onAdded }: Props) {
  const money = useMoney();
  const { add, busy, size } = useAddToCart(product, () => {
    onClose();
    onAdded?.();
  });
  return (
    <Sheet visible title="Which size?" onClose={onClose}>
      <ItemRow
        coverKey={product.coverKey}
        name={product.name}
        detail={money(product.priceMinor, product.currency)}
      />
      <SizeChooser {...size} />
      <Button label="Add to cart" busy={busy} onPress={add} />
    </Sheet>
  );
}
