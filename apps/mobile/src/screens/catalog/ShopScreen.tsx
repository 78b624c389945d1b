import { ProductCard } from '@/components/catalog/ProductCard';
import { ProductGrid } from '@/components/catalog/ProductGrid';
import { CategoryChips, SearchBox } from '@/components/catalog/ShopFilters';
import { WishlistHeart } from '@/components/catalog/WishlistHeart';
import { type EmptyStateProps, Screen } from '@/components/ui';
import { useShopBrowsing } from '@/hooks/catalog/use-shop-browsing';
import { useAppNavigation } from '@/navigation/routes';

export function ShopScreen() {
  const navigation = useAppNavigation();
  const shop = useShopBrowsing();

  const empty: EmptyStateProps = shop.search
    ? {
        icon: 'search-outline',
        title: 'No matches',
        message: shop.categoryId
          ? 'Try other words, or look in all categories.'
          : 'Check the spelling, or try fewer words.',
      }
    : {
        icon: 'shirt-outline',
        title: 'No products yet',
        message: shop.categoryId
          ? 'Nothing is listed in this category. Try another one.'
          : 'New arrivals will show up here. Check back soon.',
      };

  return (
    <Screen title="Shop" scroll={false}>
      <SearchBox value={shop.typed} onChange={shop.setTyped} />
      <CategoryChips
        categories={shop.categories}
        chosenId={shop.categoryId}
        onChoose={shop.setCategoryId}
      />
      <ProductGrid
        key={`${shop.categoryId} ${shop.search}`}
        query={shop.products}
        empty={empty}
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
