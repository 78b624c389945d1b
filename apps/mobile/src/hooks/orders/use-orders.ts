import { type Order, type OrderStatus, reasonSchema } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { object } from 'yup';
import { purchaseService } from '@/services/purchaseService';
import { keptOffline } from '@/services/queryClient';
import { mayStillChange } from '@/utils/orders';
import { contractRule } from '@/utils/validation';
import { useForm } from '@/hooks/ui/use-form';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';

const LIST_POLL_MS = 10_000;
const DETAIL_POLL_MS = 5_000;
const DASHBOARD_POLL_MS = 30_000;

export const orderKeys = {
  all: ['orders'],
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

export function useOrder(id: string) {
  const focused = useIsFocused();
  return useQuery({
    queryKey: orderKeys.one(id),
    queryFn: () => purchaseService.order(id),
    refetchInterval: ({ state }) =>
      focused && !!state.data && mayStillChange(state.data) && DETAIL_POLL_MS,
    ...keptOffline,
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
    save: ({ reason }) => purchaseService.reject(id, reason).finally(() => void refresh()),
    onSaved,
  });
}
