import {
  DELIVERY,
  type Delivery,
  deliverSchema,
  isActiveJob,
  type Order,
  reasonSchema,
  UNDER_WAY_STATUSES,
} from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { object } from 'yup';
import { deliveryService } from '@/services/deliveryService';
import { keptOffline } from '@/services/queryClient';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';
import { contractRule } from '@/utils/validation';
import { useForm } from '@/hooks/ui/use-form';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';

export const DELIVERIES_KEY = ['deliveries'];

/** Kept on the phone, so that the address is there in a street without signal. */
export const currentDeliveriesQuery = queryOptions({
  queryKey: [...DELIVERIES_KEY, 'current'],
  queryFn: deliveryService.current,
  ...keptOffline,
});

/** The partner's job, or else their offers. */
export function useCurrentDeliveries() {
  const refetchInterval = useIsFocused() && DELIVERY.pollMs;
  const query = useQuery({ ...currentDeliveriesQuery, refetchInterval });
  useRefetchOnFocus(query.refetch);
  const job = query.data?.find(isActiveJob);
  return {
    query,
    job,
    /** By the phone's own clock. */
    lockEndsAt: job?.lockLeftMs ? query.dataUpdatedAt + job.lockLeftMs : undefined,
  };
}

export function useDeliveryHistory() {
  const query = usePagedQuery({
    queryKey: [...DELIVERIES_KEY, 'history'],
    fetchPage: deliveryService.history,
  });
  useRefetchOnFocus(query.refetch);
  return query;
}

/** The delivery of a customer's order, followed for as long as it is under way. */
export function useOrderDelivery({ deliveryId, deliveryCode, status }: Order) {
  const isCustomers = deliveryCode !== undefined;
  const enabled = isCustomers && deliveryId !== null && UNDER_WAY_STATUSES.includes(status);
  return useQuery({
    queryKey: [...DELIVERIES_KEY, deliveryId, status],
    queryFn: () => deliveryService.one(deliveryId ?? ''),
    enabled,
    refetchInterval: useIsFocused() && DELIVERY.pollMs,
  });
}

/** Runs a step, and then shows what the server holds: a refusal may mean that the job has moved on. */
export function useDeliveryStep() {
  const client = useQueryClient();
  const { queryKey } = currentDeliveriesQuery;
  return async (step: () => Promise<Delivery | void>) => {
    try {
      const changed = await step();
      if (changed) client.setQueryData(queryKey, [changed].filter(isActiveJob));
    } finally {
      void client.invalidateQueries({ queryKey: DELIVERIES_KEY });
    }
  };
}

export function useDecline({ id }: Delivery) {
  const client = useQueryClient();
  const run = useDeliveryStep();
  const decline = async () => {
    await deliveryService.decline(id);
    client.setQueryData(currentDeliveriesQuery.queryKey, (offers) =>
      offers?.filter((offer) => offer.id !== id),
    );
  };
  return useMutation({ mutationFn: () => run(decline), onError: toast.error });
}

export function usePickUp({ id }: Delivery) {
  const run = useDeliveryStep();
  return useMutation({
    mutationFn: () => run(() => deliveryService.pickUp(id)),
    onError: toast.error,
  });
}

const NO_CODE = { code: '' };
const codeSchema = object({ code: contractRule(deliverSchema.shape.code) });

export function useCodeForm({ id }: Delivery) {
  const client = useQueryClient();
  const run = useDeliveryStep();
  const form = useForm({
    initialValues: NO_CODE,
    schema: codeSchema,
    save: async ({ code }): Promise<void> => {
      try {
        await run(() => deliveryService.deliver(id, code));
        toast.success('Delivery complete');
      } catch (error) {
        if (!hasCode(error, 'wrong_code', 'code_locked')) throw error;
        clear();
        if (error.code === 'wrong_code') throw error;
        // The job then carries the lock, and its notice goes when the lock does.
        const { queryKey } = currentDeliveriesQuery;
        await client.refetchQueries({ queryKey }, { cancelRefetch: false, throwOnError: true });
      }
    },
    onSaved: clear,
  });
  function clear() {
    form.resetForm({ values: NO_CODE });
  }
  return { ...form, problem: (form.submitCount > 0 && form.errors.code) || form.failure };
}

const giveUpSchema = object({
  reason: contractRule(reasonSchema.shape.reason, 'Say what went wrong'),
});

export function useGiveUpForm({ id }: Delivery) {
  const run = useDeliveryStep();
  return useForm({
    initialValues: { reason: '' },
    schema: giveUpSchema,
    save: async ({ reason }) => {
      await run(() => deliveryService.giveUp(id, reason));
      toast.info('Our team has been told and will take it from here.');
    },
  });
}
