import {
  DELIVERY,
  type Delivery,
  type DeliveryStatus,
  isActiveJob,
  type Position,
} from '@ar-clothing/contract';
import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { deliveryService } from '@/services/deliveryService';
import { currentLocation, locationIfAllowed } from '@/services/device/location';
import { keptOffline } from '@/services/queryClient';
import { toast } from '@/utils/toast';
import { currentDeliveriesQuery, DELIVERIES_KEY, useDeliveryStep } from './use-deliveries';

const STATUS_KEY = ['partner-status'];
const SHARING_KEY = ['location-sharing'];

const statusQuery = queryOptions({
  queryKey: STATUS_KEY,
  queryFn: deliveryService.status,
  ...keptOffline,
});

async function report(client: QueryClient, jobId: string | undefined, position: Position) {
  if (jobId) return deliveryService.reportLocation(jobId, position);
  // The switch may have gone off while the phone was finding its position.
  const isSwitching = client.isMutating({ mutationKey: STATUS_KEY }) > 0;
  if (isSwitching || !client.getQueryData(statusQuery.queryKey)?.available) return;
  await deliveryService.setStatus({ available: true, ...position });
}

type Stage = { jobId?: string; status?: DeliveryStatus };

/** Each fetch sends the position, and tells whether there was one. A new stage sends at once. */
const sharingQuery = ({ jobId, status }: Stage) =>
  queryOptions({
    queryKey: [...SHARING_KEY, jobId, status],
    queryFn: async ({ client }) => {
      const outcome = await locationIfAllowed();
      if (outcome.status === 'found') {
        await report(client, jobId, outcome.position).catch(() =>
          // The job may have been cancelled.
          client.invalidateQueries({ queryKey: DELIVERIES_KEY }),
        );
      }
      return outcome.status;
    },
  });

function useDuty() {
  const { data, error } = useQuery(statusQuery);
  const available = data?.available;
  const job = useQuery(currentDeliveriesQuery).data?.find(isActiveJob);
  const stage: Stage = { jobId: job?.id, status: job?.status };
  return { available, error, stage, isSharing: available === true || job !== undefined };
}

/**
 * Call once, above the partner's screens; tells whether they are on duty. React Query stops the
 * repeats in the background.
 */
export function useLocationSharing() {
  const { stage, isSharing } = useDuty();
  useQuery({
    ...sharingQuery(stage),
    enabled: isSharing,
    refetchInterval: DELIVERY.locationEveryMs,
  });
  return isSharing;
}

function useAvailableSwitch() {
  const client = useQueryClient();
  return useMutation({
    mutationKey: STATUS_KEY,
    mutationFn: async (available: boolean) => {
      const outcome = available ? await currentLocation() : undefined;
      if (outcome && outcome.status !== 'found') return outcome.status;
      const status = await deliveryService.setStatus(
        outcome ? { available: true, ...outcome.position } : { available: false },
      );
      await client.cancelQueries({ queryKey: STATUS_KEY });
      client.setQueryData(statusQuery.queryKey, status);
      await client.invalidateQueries({ queryKey: currentDeliveriesQuery.queryKey });
      return outcome?.status;
    },
    onError: (error) => {
      toast.error(error);
      void client.invalidateQueries({ queryKey: STATUS_KEY });
    },
  });
}

/** The Available switch, and what keeps the position from going out, if anything does. */
export function useAvailability() {
  const client = useQueryClient();
  const { available, error, stage, isSharing } = useDuty();
  const sharing = useQuery({ ...sharingQuery(stage), enabled: false });
  const change = useAvailableSwitch();
  const askAgain = useMutation({
    mutationFn: currentLocation,
    onSuccess: () => client.invalidateQueries({ queryKey: SHARING_KEY }),
  });
  const status = isSharing ? sharing.data : change.data;
  return {
    /** Undefined until it is known. */
    available: change.isPending ? change.variables : available,
    error,
    isChanging: change.isPending,
    change: (on: boolean) => change.mutate(on),
    problem: status === 'found' ? undefined : status,
    retry: () => (isSharing ? askAgain.mutate() : change.mutate(true)),
    isRetrying: askAgain.isPending,
    refresh: () => client.invalidateQueries({ queryKey: STATUS_KEY }),
  };
}

export type Availability = ReturnType<typeof useAvailability>;

export function useAccept({ id }: Delivery) {
  const client = useQueryClient();
  const run = useDeliveryStep();
  return useMutation({
    mutationFn: async () => {
      // The location may have gone since the last report. A new one then brings up the explanation.
      const location = await client.fetchQuery(sharingQuery({}));
      if (location === 'found') await run(() => deliveryService.accept(id));
    },
    onError: toast.error,
  });
}
