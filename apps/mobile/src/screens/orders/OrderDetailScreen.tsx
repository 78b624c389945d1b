import { CANCELLABLE_STATUSES, formatMoney, type Order } from '@ar-clothing/contract';
import { View } from 'react-native';
import { OrderTracking } from '@/components/deliveries/OrderTracking';
import { CustomerActions } from '@/components/orders/CustomerActions';
import { ItemRow } from '@/components/orders/ItemRow';
import { OrderHeading } from '@/components/orders/OrderCard';
import { OrderNotices } from '@/components/orders/OrderNotices';
import { needsRetailer, RetailerActions } from '@/components/orders/RetailerActions';
import { Sums } from '@/components/orders/Sums';
import { Timeline } from '@/components/orders/Timeline';
import { Card, Loaded, Screen, Text } from '@/components/ui';
import { useOrder } from '@/hooks/orders/use-orders';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import { useUser } from '@/hooks/auth/use-session';
import type { ScreenProps } from '@/navigation/routes';
import { addressLine } from '@/utils/placeForm';

function Details({ order }: { order: Order }) {
  const address = order.addressSnapshot;
  return (
    <>
      <Card>
        <OrderHeading order={order} />
        <OrderNotices order={order} />
      </Card>
      <OrderTracking order={order} />
      <Card title="Progress">
        <Timeline order={order} />
      </Card>
      <Card title={order.shopName}>
        {order.lines.map(({ variantId, coverKey, nameSnapshot, size, qty, unitMinor }) => (
          <ItemRow
            key={variantId}
            coverKey={coverKey}
            name={nameSnapshot}
            detail={`Size ${size} · Qty ${qty}`}
          >
            <Text variant="label">{formatMoney(unitMinor * qty, order.currency)}</Text>
          </ItemRow>
        ))}
        <Sums amounts={order} withTotal />
      </Card>
      {address && (
        <Card title="Deliver to">
          <View>
            <Text variant="label">{address.name}</Text>
            <Text color="body">{addressLine(address)}</Text>
            {!!address.phone && <Text color="body">{address.phone}</Text>}
          </View>
        </Card>
      )}
    </>
  );
}

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const query = useOrder(route.params.orderId);
  const isRetailer = useUser()?.role === 'retailer';
  useRefetchOnFocus(query.refetch);

  const actionsFor = (order: Order) =>
    isRetailer
      ? needsRetailer(order) && <RetailerActions order={order} />
      : CANCELLABLE_STATUSES.includes(order.status) && (
          <CustomerActions
            order={order}
            onPay={(checkout) => navigation.navigate('Payment', { checkout })}
          />
        );

  return (
    <Screen title="Order" onRefresh={query.refetch} footer={query.data && actionsFor(query.data)}>
      <Loaded query={query}>{(order) => <Details order={order} />}</Loaded>
    </Screen>
  );
}
