import type { GarmentCheck, GarmentCheckInput } from '@ar-clothing/contract';
import { useQuery } from '@tanstack/react-query';
import { tryOnService } from '@/services/tryOnService';

const POLL_MS = 1000;

/** What the engine makes of a try-on image as one cut, followed until the worker is done with it. */
export const useGarmentCheck = (input: GarmentCheckInput) =>
  useQuery({
    queryKey: ['garment-check', input],
    queryFn({ client, queryKey }) {
      const known = client.getQueryData<GarmentCheck>(queryKey);
      return known?.pending
        ? tryOnService.garmentCheck(known.id)
        : tryOnService.checkGarment(input);
    },
    refetchInterval: ({ state }) => (state.data?.pending ? POLL_MS : false),
    staleTime: Infinity,
  });
