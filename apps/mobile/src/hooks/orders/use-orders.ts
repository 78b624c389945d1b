import { type Order, type OrderStatus, type ListPage, reasonSchema } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { object } from 'yup';
import { purchaseService } from '@/services/purchaseService';
import { keptOffline } from '@/services/queryClient';
import { useSentPayment } from '@/stores/sentPayment';
import { hasCode, UserError } from '@/utils/errors';
import { mayStillChange, type Standpoint } from '@/utils/orders';
import { contractRule } from '@/utils/validation';
import { useUser } from '@/hooks/auth/use-session';
import { useForm } from '@/hooks/ui/use-form';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';

const LIST_POLL_MS = 10_000;
const DETAIL_POLL_MS = 5_000;
const DASHBOARD_POLL_MS = 30_000;

export const orderKeys = {
  all: ['orders'],
  lists: ['orders', 'list'],
  list: (statuses?: readonly OrderStatus[]) => ['orders', 'list', statuses],
  one: (id: string) => ['orders', 'one', id],
};

export const useOrderList = (statuses?: readonly OrderStatus[]) =>
  usePagedQuery({
    queryKey: orderKeys.list(statuses),
    fetchPage: (cursor) => purchaseService.orders(statuses, cursor),
    refetchInterval: useIsFocused() && LIST_POLL_MS,
    ...keptOffline,
  });

/** The order from the list that was fetched last, if that was after `since`. */
function findListed(client: QueryClient, id: string, since: number): Order | undefined {
  return client
    .getQueryCache()
    .findAll({ queryKey: orderKeys.lists })
    .filter(({ state }) => state.dataUpdatedAt > since)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(
      ({ queryKey }) => client.getQueryData<InfiniteData<ListPage<Order>>>(queryKey)?.pages ?? [],
    )
    .flatMap(({ items }) => items)
    .find((order) => order.id === id);
}

/** An order that is in a list opens at once, and offline too. */
export function useOrder(id: string) {
  const client = useQueryClient();
  const focused = useIsFocused();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: orderKeys.one(id),
    queryFn: () => purchaseService.order(id),
    refetchInterval: ({ state }) =>
      focused && !!state.data && mayStillChange(state.data) && DETAIL_POLL_MS,
    ...keptOffline,
  });
  return { data: findListed(client, id, dataUpdatedAt) ?? data, error, refetch };
}

export function useStandpoint(): (order: Order) => Standpoint {
  const isRetailer = useUser()?.role === 'retailer';
  const sentRef = useSentPayment((state) => state.ref);
  return ({ openPayment, paymentRef }) => ({
    isRetailer,
    isConfirming: !!openPayment && paymentRef === sentRef,
  });
}

export const useDashboard = () =>
  useQuery({
    queryKey: ['dashboard'],
    queryFn: purchaseService.dashboard,
    refetchInterval: useIsFocused() && DASHBOARD_POLL_MS,
    ...keptOffline,
  });

/** After a refusal or a lost answer too, as the order may have moved on. */
function useRefreshOrders() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: orderKeys.all });
}

export function useOrderAction(action: 'accept' | 'ready' | 'cancel', { id }: Order) {
  const refresh = useRefreshOrders();
  return useMutation({
    mutationFn: () => purchaseService[action](id),
    onSuccess: refresh,
    onError: () => void refresh(),
  });
}

const schema = object({ reason: contractRule(reasonSchema.shape.reason, 'Tell the customer why') });

export function useRejectForm({ id }: Order, onSaved: () => void) {
  const refresh = useRefreshOrders();
  return useForm({
    initialValues: { reason: '' },
    schema,
    save: ({ reason }) =>
      purchaseService
        .reject(id, reason)
        .catch((error) => {
          throw hasCode(error, 'conflict')
            ? new UserError(`Not rejected. ${error.message}.`)
            : error;
        })
        .finally(() => void refresh()),
    onSaved,
  });
}
