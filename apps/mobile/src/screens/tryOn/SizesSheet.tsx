import { formatMoney, type Product } from '@ar-clothing/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddToCartSheet } from '@/screens/cart/AddToCartSheet';
import { SizeChooser } from '@/components/catalog/SizeChooser';
import { ItemRow } from '@/components/orders/ItemRow';
import { Button, Sheet, StatusChip } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAddToCart } from '@/hooks/cart/use-cart';

type Props = { products: Product[]; onClose: () => void };

function useHalf(product: Product) {
  const [isAdded, setAdded] = useState(false);
  return { product, isAdded, ...useAddToCart(product, () => setAdded(true)) };
}

function OutfitSizes({ products, onClose }: Props) {
  const halves = [useHalf(products[0]), useHalf(products[1])];
  const left = halves.filter(({ isAdded }) => !isAdded);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (left.length === 0) close();
  }, [left.length]);

  // Adding a half with no size only asks for one, so neither goes in until both have theirs.
  const unsized = left.filter(({ size }) => !size.value);
  const add = () => (unsized.length > 0 ? unsized : left).forEach((half) => half.add());

  return (
    <Sheet visible title="Which sizes?" onClose={onClose}>
      {halves.map(({ product, isAdded, size }) => (
        <View key={product.id} role="group" aria-label={product.name} style={styles.half}>
          <ItemRow
            coverKey={product.coverKey}
            name={product.name}
            detail={formatMoney(product.priceMinor, product.currency)}
          />
          {isAdded ? <StatusChip tone="success" label="In your cart" /> : <SizeChooser {...size} />}
        </View>
      ))}
      <Button
        label={left.length > 1 ? 'Add both to cart' : 'Add to cart'}
        busy={left.some(({ busy }) => busy)}
        onPress={add}
      />
    </Sheet>
  );
}

/** Puts a look's one or two garments in the cart, each in its size. Mount it to open it. */
export function SizesSheet({ products, onClose }: Props) {
  if (products.length > 1) return <OutfitSizes products={products} onClose={onClose} />;
  return products[0] && <AddToCartSheet product={products[0]} onClose={onClose} />;
}

const styles = StyleSheet.create({ half: { gap: space.sm } });
