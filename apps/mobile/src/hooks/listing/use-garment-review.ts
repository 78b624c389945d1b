import type { GarmentQuery, GarmentReview } from '@ar-clothing/contract';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listingService } from '@/services/listingService';

/** A correction is answered within the quick polls; a first reading may wait its turn. */
const POLL = { quickMs: 150, quickCount: 30, slowMs: 1000 };

/**
 * What the engine makes of a try-on image, followed until the worker is done with it. Changes made
 * meanwhile are asked for together afterwards, and the last answers stay on show until then.
 */
export function useGarmentReview(wanted: GarmentQuery | undefined) {
  const [asked, setAsked] = useState(wanted);
  const { data, error, isFetching, refetch } = useQuery<GarmentReview>({
    queryKey: ['garment-review', asked],
    queryFn: asked
      ? ({ client, queryKey }) => {
          const known = client.getQueryData<GarmentReview>(queryKey);
          return known?.pending
            ? listingService.review(known.id)
            : listingService.requestReview(asked);
        }
      : skipToken,
    refetchInterval: ({ state }) =>
      !!state.data?.pending &&
      (state.dataUpdateCount < POLL.quickCount && !state.error ? POLL.quickMs : POLL.slowMs),
    staleTime: Infinity,
  });
  const isWaiting = isFetching || (!error && data?.pending === true);
  const isBehind = hashKey([asked]) !== hashKey([wanted]);
  if (isBehind && (!isWaiting || asked?.imageKey !== wanted?.imageKey)) setAsked(wanted);

  const [traced, setTraced] = useState<GarmentReview>();
  const [finished, setFinished] = useState<GarmentReview>();
  if (data?.tracing && data !== traced) setTraced(data);
  if (data && !data.pending && data !== finished) setFinished(data);
  const ofThisImage = (review?: GarmentReview) =>
    review?.imageKey === wanted?.imageKey ? review : undefined;

  return {
    /** The last answer with a cut-out to show, which comes before its preview. */
    traced: ofThisImage(traced),
    finished: ofThisImage(finished),
    isUpdating: isWaiting || isBehind,
    /** The answer to just what is wanted. */
    current: isWaiting || isBehind || data?.pending ? undefined : data,
    error,
    retry: () => void refetch(),
  };
}
