import { ProductCard } from '@/components/catalog/ProductCard';
import { ProductGrid } from '@/components/catalog/ProductGrid';
import { CategoryChips, SearchBox } from '@/components/catalog/ShopFilters';
import { WishlistHeart } from '@/components/catalog/WishlistHeart';
import { type BlankStateProps, IconButton, Screen } from '@/components/ui';
import { useWithOwnHolds } from '@/hooks/cart/use-cart';
import { useShopBrowsing } from '@/hooks/catalog/use-shop-browsing';
import { useWishlist } from '@/hooks/catalog/use-wishlist';
import { useAppNavigation } from '@/navigation/routes';

function whenEmpty(shop: ReturnType<typeof useShopBrowsing>): BlankStateProps {
  if (!shop.search) {
    return {
      icon: 'shirt-outline',
      title: 'No products yet',
      message: shop.categoryId
        ? 'Nothing is listed in this category. Try another one.'
        : 'New arrivals will show up here. Check back soon.',
    };
  }
  const advice = shop.categoryId
    ? 'Try other words, or look in all categories.'
    : 'Check the spelling, or try fewer words.';
  return {
    icon: 'search-outline',
    title: 'No matches',
    message: shop.isFromPhone
      ? 'Only the products saved on this phone were searched. Reconnect to search them all.'
      : advice,
  };
}

export function ShopScreen() {
  const navigation = useAppNavigation();
  const shop = useShopBrowsing();
  const { heartOf } = useWishlist();
  const withOwnHolds = useWithOwnHolds();

  return (
    <Screen
      title="Shop"
      scroll={false}
      headerRight={
        <IconButton
          icon="sparkles-outline"
          label="My try-ons"
          onPress={() => navigation.navigate('MyTryOns')}
        />
      }
    >
      <SearchBox value={shop.typed} onChange={shop.setTyped} />
      <CategoryChips
        categories={shop.categories}
        chosenId={shop.categoryId}
        onChoose={shop.setCategoryId}
      />
      <ProductGrid
        key={`${shop.categoryId} ${shop.search}`}
        query={shop.products}
        empty={whenEmpty(shop)}
        renderItem={(product) => (
          <ProductCard
            product={withOwnHolds(product)}
            corner={<WishlistHeart disc {...heartOf(product)} />}
            onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
          />
        )}
      />
    </Screen>
  );
}
