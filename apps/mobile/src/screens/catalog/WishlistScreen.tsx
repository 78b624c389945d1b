import { ProductCard } from '@/components/catalog/ProductCard';
import { ProductGrid } from '@/components/catalog/ProductGrid';
import { WishlistHeart } from '@/components/catalog/WishlistHeart';
import { Screen } from '@/components/ui';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useWishlist } from '@/hooks/use-wishlist';
import { useAppNavigation } from '@/navigation/routes';

export function WishlistScreen() {
  const navigation = useAppNavigation();
  const wishlist = useWishlist();
  useRefetchOnFocus(wishlist.refetch);
  return (
    <Screen title="Wishlist" scroll={false}>
      <ProductGrid
        query={wishlist}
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
          <ProductCard
            product={product}
            corner={<WishlistHeart disc product={product} />}
            onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
          />
        )}
      />
    </Screen>
  );
}
