import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { lookAtJob, retryAttempt, sendAttempt } from '@/services/tryOnAttempts';
import { attemptFor, useUploadStore } from '@/stores/tryOn';
import { toast } from '@/utils/toast';
import { type Attempt, progressOf } from '@/utils/tryOn/attempt';
import { useJobPolling } from './use-job-polling';

/** Sees an attempt through to its result or its ending. */
export function useAttempt(attempt: Attempt) {
  const { productId, idempotencyKey, photo, job } = attempt;
  const isUnanswered = useJobPolling(attempt);
  const sent = useUploadStore((uploads) => uploads.sent[idempotencyKey]);
  const uploaded = useUploadStore((uploads) => uploads.uploaded);
  const retry = useMutation({ mutationFn: () => retryAttempt(productId), onError: toast.error });

  // A restart or a lost connection may have cut the sending short.
  useEffect(() => {
    const current = attemptFor(productId);
    const isUnsent =
      current && !current.job && (!current.halt || current.halt.ending === 'offline');
    if (isUnsent) void sendAttempt(current);
  }, [productId]);

  return {
    progress: progressOf(attempt),
    isUnanswered,
    /** From 0 to 1, or undefined when there is nothing to upload. */
    sent: photo.uri ? (sent ?? 0) : undefined,
    photo: {
      mediaKey: photo.key,
      uri: photo.uri ?? (uploaded?.key === photo.key ? uploaded?.uri : undefined),
    },
    retry: () => retry.mutate(),
    isRetrying: retry.isPending,
    /** For a picture that will not load: its try-on may have been deleted on another device. */
    recheck: () => job && void lookAtJob(attempt, job.id).catch(() => undefined),
  };
}
