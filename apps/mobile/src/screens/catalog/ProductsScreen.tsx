import type { Garment, Product } from '@ar-clothing/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { ProductCard } from '@/components/catalog/ProductCard';
import { ProductGrid } from '@/components/catalog/ProductGrid';
import { Button, Screen, Segments } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOwnProducts } from '@/hooks/listing/use-own-products';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import { type TabRoutes, useAppNavigation } from '@/navigation/routes';
import { stockLabel, unitsInStock } from '@/utils/stock';

const FILTERS = [
  { value: 'active', label: 'Active' },
  { value: 'draft', label: 'Draft' },
  { value: 'archived', label: 'Archived' },
] as const;

const EMPTY = {
  active: { title: 'No products yet', message: 'Publish a product and customers can find it.' },
  draft: { title: 'No drafts', message: 'Products that you save without publishing wait here.' },
  archived: {
    title: 'Nothing archived',
    message: 'Products that you archive can be restored from here.',
  },
};

const TRY_ON_NOTES: Partial<Record<Garment['status'], string>> = {
  unusable: 'Try-on is off: open to see why',
  doubtful: 'Try-on waits: check the cut-out',
};

function noteFor(product: Product) {
  const stock = product.variants.length > 0 ? stockLabel(unitsInStock(product)) : 'No sizes yet';
  if (product.takenDownReason) return `${stock}\nTaken down`;
  const tryOn = product.tryOn && TRY_ON_NOTES[product.tryOn.status];
  return tryOn ? `${stock}\n${tryOn}` : stock;
}

export function ProductsScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Products'>) {
  const stack = useAppNavigation();
  const status = route.params?.status ?? 'active';
  const products = useOwnProducts(status);
  useRefetchOnFocus(products.refetch);
  return (
    <Screen
      title="Products"
      scroll={false}
      footer={
        <Button icon="add" label="Add product" onPress={() => stack.navigate('ProductEditor')} />
      }
    >
      <View style={styles.filter}>
        <Segments
          label="Status"
          options={FILTERS}
          value={status}
          onChange={(next) => navigation.setParams({ status: next })}
        />
      </View>
      <ProductGrid
        key={status}
        query={products}
        empty={{ icon: 'shirt-outline', ...EMPTY[status] }}
        renderItem={(product) => (
          <ProductCard
            product={product}
            note={noteFor(product)}
            onPress={() => stack.navigate('ProductEditor', { productId: product.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
