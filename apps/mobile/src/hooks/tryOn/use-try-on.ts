import { isUnderWay, type Product, TRYON } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  adoptJob,
  cancelAttempt,
  deleteJob,
  retryAttempt,
  sendAttempt,
  startAttempt,
} from '@/services/tryOnAttempts';
import { tryOnKeys, tryOnService } from '@/services/tryOnService';
import { attemptFor, dropAttempt, useTryOnStore, useUploadStore } from '@/stores/tryOn';
import { toast } from '@/utils/toast';
import { type Attempt, progressOf, type TryOnPhoto } from '@/utils/tryOn/attempt';
import { useTryOnProducts } from '@/hooks/catalog/use-catalog';
import { useJobPolling } from './use-job-polling';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';

export const useTryOnAllowance = () =>
  useQuery({ queryKey: tryOnKeys.allowance, queryFn: tryOnService.allowance });

/** The attempt that the try-on screen shows. `show` turns the screen to another product. */
export function useTryOn(productId: string, show: (productId: string) => void) {
  const attempt = useTryOnStore(({ attempts }) => attempts[productId]);
  const [cameFrom, setCameFrom] = useState<string>();

  return {
    attempt,

    start(photo: TryOnPhoto) {
      setCameFrom(undefined);
      startAttempt(productId, photo);
    },

    startOver: () => void dropAttempt(productId),

    /** A garment that was already tried on this photo is shown again, and costs no try. */
    wear(otherId: string) {
      if (!attempt || otherId === productId) return;
      const earlier = attemptFor(otherId);
      const isTried = earlier?.job && earlier.photo.key === attempt.photo.key;
      if (!isTried) startAttempt(otherId, attempt.photo);
      setCameFrom(productId);
      show(otherId);
    },

    cancel() {
      if (!attempt) return;
      cancelAttempt(attempt).catch(() =>
        toast.info("Couldn't reach the shop. You can delete it later in My try-ons."),
      );
      if (cameFrom && attemptFor(cameFrom)) show(cameFrom);
    },
  };
}

/** Sees an attempt through to its result or its ending. */
export function useAttempt(attempt: Attempt) {
  const { productId, idempotencyKey, photo } = attempt;
  const progress = progressOf(attempt);
  const isUnanswered = useJobPolling(attempt);
  const sent = useUploadStore((uploads) => uploads.sent[idempotencyKey]);
  const uploaded = useUploadStore((uploads) => uploads.uploaded);
  const retry = useMutation({ mutationFn: () => retryAttempt(productId), onError: toast.error });

  // A restart may have cut the sending short.
  useEffect(() => {
    const current = attemptFor(productId);
    if (current && progressOf(current).phase === 'sending') void sendAttempt(current);
  }, [productId]);

  return {
    progress,
    isUnanswered,
    /** From 0 to 1, or undefined when there is nothing to upload. */
    sent: photo.uri ? (sent ?? 0) : undefined,
    photo: {
      mediaKey: photo.key,
      uri: photo.uri ?? (uploaded?.key === photo.key ? uploaded?.uri : undefined),
    },
    retry: () => retry.mutate(),
    isRetrying: retry.isPending,
  };
}

/** The strip: the product that the screen opened with stays first, so that nothing jumps. */
export function useOtherGarments(productId: string, shown: Product | undefined) {
  const { products, loadMore } = useTryOnProducts();
  const [openedId] = useState(productId);
  const [opened, setOpened] = useState<Product>();
  if (!opened && shown?.id === openedId && shown.tryOnImageUrl) setOpened(shown);
  const others = products.filter(({ id }) => id !== openedId);
  return {
    garments: (opened ? [opened, ...others] : others).map((product) => ({ product })),
    loadMore,
  };
}

export function useMyTryOns() {
  const jobs = usePagedQuery({
    queryKey: tryOnKeys.jobs,
    fetchPage: tryOnService.jobs,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.pages[0].items.some(isUnderWay) ? TRYON.pollMs : false,
  });
  return { jobs, open: adoptJob, remove: useMutation({ mutationFn: deleteJob }) };
}
