import { type Dashboard, PRODUCT } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { RevenueCard } from '@/components/dashboard/RevenueCard';
import { RevenueChart } from '@/components/dashboard/RevenueChart';
import { ItemRow } from '@/components/orders/ItemRow';
import { Surface, Loaded, Screen, Skeleton, StatusChip, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useMoney } from '@/hooks/app/use-shop-config';
import { useDashboard } from '@/hooks/orders/use-orders';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import { useAppNavigation } from '@/navigation/routes';
import { counted } from '@/utils/orders';

function LowStock({ lowStock, lowStockCount }: Dashboard) {
  const navigation = useAppNavigation();
  const unlisted = lowStockCount - lowStock.length;
  return (
    <Surface title="Low stock">
      {lowStockCount === 0 && (
        <Text color="muted">
          Sizes with fewer than {PRODUCT.lowStockBelow} left will show here.
        </Text>
      )}
      {lowStock.map(({ variantId, productId, coverKey, name, size, stock }) => (
        <Touchable
          key={variantId}
          onPress={() => navigation.navigate('ProductEditor', { productId })}
        >
          <ItemRow coverKey={coverKey} name={name} detail={`Size ${size}`}>
            <StatusChip
              tone={stock > 0 ? 'warning' : 'danger'}
              label={stock > 0 ? `${stock} left` : 'Sold out'}
            />
          </ItemRow>
        </Touchable>
      ))}
      {unlisted > 0 && <Text color="muted">and {counted(unlisted, 'more size')}</Text>}
    </Surface>
  );
}

export function DashboardScreen() {
  const query = useDashboard();
  const money = useMoney();
  useRefetchOnFocus(query.refetch);
  return (
    <Screen title="Dashboard" onRefresh={query.refetch}>
      <Loaded
        query={query}
        skeleton={
          <View style={styles.skeletons}>
            <Skeleton style={styles.block} />
            <Skeleton style={styles.block} />
          </View>
        }
      >
        {(dashboard) => (
          <>
            <RevenueCard {...dashboard} money={money} />
            <Surface title="Daily revenue">
              <RevenueChart daily={dashboard.daily} money={money} />
            </Surface>
            <LowStock {...dashboard} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: space.lg },
  block: { height: 210, borderRadius: radius.md },
});
