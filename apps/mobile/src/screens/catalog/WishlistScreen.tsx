import type { Product } from '@ar-clothing/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AddToCartSheet } from '@/screens/cart/AddToCartSheet';
import { ProductCard } from '@/components/catalog/ProductCard';
import { ProductGrid } from '@/components/catalog/ProductGrid';
import { WishlistHeart } from '@/components/catalog/WishlistHeart';
import { Button, Screen } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { useWithOwnHolds } from '@/hooks/cart/use-cart';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import { useMovedToCart, useWishlist } from '@/hooks/catalog/use-wishlist';
import { useAppNavigation } from '@/navigation/routes';
import { unitsInStock } from '@/utils/stock';

export function WishlistScreen() {
  const navigation = useAppNavigation();
  const { products, heartOf } = useWishlist();
  const withOwnHolds = useWithOwnHolds();
  const movedToCart = useMovedToCart();
  const [moving, setMoving] = useState<Product>();
  useRefetchOnFocus(products.refetch);
  return (
    <Screen title="Wishlist" scroll={false}>
      <ProductGrid
        query={products}
        empty={{
          icon: 'heart-outline',
          title: 'Nothing saved yet',
          message: 'Tap the heart on a product to keep it here.',
          action: {
            label: 'Browse the shop',
            onPress: () => navigation.popTo('Tabs', { screen: 'Shop' }),
          },
        }}
        renderItem={(product) => (
          <>
            <ProductCard
              product={withOwnHolds(product)}
              corner={<WishlistHeart disc {...heartOf(product)} />}
              onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
            />
            {unitsInStock(withOwnHolds(product)) > 0 && (
              <Button
                variant="outline"
                label="Move to cart"
                onPress={() => setMoving(product)}
                style={styles.move}
              />
            )}
          </>
        )}
      />
      {moving && (
        <AddToCartSheet
          product={moving}
          onClose={() => setMoving(undefined)}
          onAdded={() => movedToCart(moving)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ move: { minHeight: size.touch, marginTop: space.sm } });
