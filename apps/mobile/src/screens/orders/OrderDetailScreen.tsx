import { CANCELLABLE_STATUSES, formatMoney, type Order } from '@ar-clothing/contract';
import { View } from 'react-native';
import { OrderTracking } from '@/screens/deliveries/OrderTracking';
import { ItemRow } from '@/components/orders/ItemRow';
import { OrderHeading } from '@/components/orders/OrderCard';
import { OrderNotices } from '@/components/orders/OrderNotices';
import { Sums } from '@/components/orders/Sums';
import { Timeline } from '@/components/orders/Timeline';
import { Surface, Loaded, Screen, Text } from '@/components/ui';
import { useOrder, useStandpoint } from '@/hooks/orders/use-orders';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import type { ScreenProps } from '@/navigation/routes';
import { lineDetail, needsRetailer, type Standpoint } from '@/utils/orders';
import { addressLine } from '@/utils/placeForm';
import { CustomerActions } from './CustomerActions';
import { useRejectSheet } from './RejectSheet';
import { RetailerActions } from './RetailerActions';

function Details({ order, standpoint }: { order: Order; standpoint: Standpoint }) {
  const money = (minor: number) => formatMoney(minor, order.currency);
  const address = order.addressSnapshot;
  return (
    <>
      <Surface>
        <OrderHeading order={order} standpoint={standpoint} />
        <OrderNotices order={order} standpoint={standpoint} />
      </Surface>
      <OrderTracking order={order} />
      <Surface title="Progress">
        <Timeline order={order} />
      </Surface>
      <Surface title={order.shopName}>
        {order.lines.map((line) => (
          <ItemRow
            key={line.variantId}
            coverKey={line.coverKey}
            name={line.nameSnapshot}
            detail={lineDetail(line)}
          >
            <Text variant="label">{money(line.unitMinor * line.qty)}</Text>
          </ItemRow>
        ))}
        <Sums amounts={order} money={money} withTotal />
      </Surface>
      {address && (
        <Surface title="Deliver to">
          <View>
            <Text variant="label">{address.name}</Text>
            <Text color="body">{addressLine(address)}</Text>
            {!!address.phone && <Text color="body">{address.phone}</Text>}
          </View>
        </Surface>
      )}
    </>
  );
}

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const query = useOrder(route.params.orderId);
  const standpointOn = useStandpoint();
  const rejection = useRejectSheet();
  useRefetchOnFocus(query.refetch);

  const actionsFor = (order: Order) =>
    standpointOn(order).isRetailer
      ? needsRetailer(order) && <RetailerActions order={order} onReject={rejection.ask} />
      : CANCELLABLE_STATUSES.includes(order.status) && (
          <CustomerActions
            order={order}
            isConfirming={standpointOn(order).isConfirming}
            onPay={(checkout) => navigation.navigate('Payment', { checkout })}
          />
        );

  return (
    <Screen title="Order" onRefresh={query.refetch} footer={query.data && actionsFor(query.data)}>
      <Loaded query={query}>
        {(order) => <Details order={order} standpoint={standpointOn(order)} />}
      </Loaded>
      {rejection.sheet}
    </Screen>
  );
}
