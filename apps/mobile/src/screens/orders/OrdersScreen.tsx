import { type OrderStatus, UNDER_WAY_STATUSES } from '@ar-clothing/contract';
import { useState } from 'react';
import { OrderCard } from '@/components/orders/OrderCard';
import { ChipRow, PagedList, Screen } from '@/components/ui';
import { useOrderList, useStandpoint } from '@/hooks/orders/use-orders';
import { useSteadyList } from '@/hooks/orders/use-steady-list';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import { useUser } from '@/hooks/auth/use-session';
import { useAppNavigation } from '@/navigation/routes';
import { needsRetailer } from '@/utils/orders';
import { useRejectSheet } from './RejectSheet';
import { RetailerActions } from './RetailerActions';

type Filter = { label: string; value: readonly OrderStatus[] | undefined };

const ALL: Filter = { label: 'All', value: undefined };
const ENDED: Filter[] = [
  { label: 'Completed', value: ['delivered'] },
  { label: 'Cancelled', value: ['rejected', 'cancelled'] },
];
const CUSTOMER_FILTERS: Filter[] = [
  ALL,
  { label: 'In progress', value: ['pending_payment', ...UNDER_WAY_STATUSES] },
  ...ENDED,
];
const RETAILER_FILTERS: Filter[] = [
  ALL,
  { label: 'To do', value: ['paid', 'accepted'] },
  { label: 'In delivery', value: ['ready', 'picked_up'] },
  ...ENDED,
];

export function OrdersScreen() {
  const navigation = useAppNavigation();
  const isRetailer = useUser()?.role === 'retailer';
  const [statuses, setStatuses] = useState(ALL.value);
  const orders = useOrderList(statuses);
  const steady = useSteadyList(orders, statuses);
  const standpointOn = useStandpoint();
  const rejection = useRejectSheet();
  useRefetchOnFocus(orders.refetch);

  const firstOrder = isRetailer
    ? 'An order appears here as soon as a customer has paid for it.'
    : 'What you buy appears here, from payment to your door.';
  return (
    <Screen title="Orders" scroll={false}>
      <ChipRow
        label="Show"
        options={isRetailer ? RETAILER_FILTERS : CUSTOMER_FILTERS}
        value={statuses}
        onChange={setStatuses}
      />
      <PagedList
        query={isRetailer ? steady : orders}
        empty={{
          icon: 'receipt-outline',
          title: statuses ? 'No such orders' : 'No orders yet',
          message: statuses ? 'Choose All to see the others.' : firstOrder,
        }}
        renderItem={(order) => (
          <OrderCard
            order={order}
            standpoint={standpointOn(order)}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          >
            {isRetailer && needsRetailer(order) && (
              <RetailerActions order={order} onReject={rejection.ask} />
            )}
          </OrderCard>
        )}
      />
      {rejection.sheet}
    </Screen>
  );
}
