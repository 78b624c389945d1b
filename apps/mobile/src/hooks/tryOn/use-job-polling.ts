import { isUnderWay, TRYON } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { lookAtJob, lookForJob, sendAttempt } from '@/services/tryOnAttempts';
import { attemptFor, changeAttempt } from '@/stores/tryOn';
import type { Attempt, Ending } from '@/utils/tryOn/attempt';
import { clamp } from '@/utils/tryOn/crop';

const onAppFocus = (notify: () => void) => focusManager.subscribe(notify);

/** After these, the server may have made the job all the same. */
const NO_ANSWER: Ending[] = ['offline', 'stalled', 'service_offline'];

/** Begins a look every 2 seconds, the first after `firstMs`, until stopped. Gives the way to stop. */
function keepLooking(firstMs: number, look: (signal: AbortSignal) => Promise<void>) {
  const stop = new AbortController();
  async function next() {
    const startedAt = Date.now();
    await look(stop.signal);
    // The upper bound holds when the device's clock is put back.
    const restMs = clamp(startedAt + TRYON.pollMs - Date.now(), 0, TRYON.pollMs);
    if (!stop.signal.aborted) timer = setTimeout(next, restMs);
  }
  let timer = setTimeout(next, firstMs);
  return () => {
    stop.abort();
    clearTimeout(timer);
  };
}

/** Goes on past the deadline, so that a job which was done meanwhile replaces the ending. */
function pollJob(attempt: Attempt, jobId: string, onAnswered: (answered: boolean) => void) {
  return keepLooking(0, async (signal) => {
    const leftMs = attempt.since + TRYON.timeoutMs - Date.now();
    const wait = clamp(leftMs, 0, TRYON.pollMs) / 1000;
    const isWaiting = await lookAtJob(attempt, jobId, wait, signal).then(
      (job) => job !== undefined && isUnderWay(job),
      () => 'unknown' as const,
    );
    if (signal.aborted || !isWaiting) return;
    onAnswered(isWaiting !== 'unknown');
    // Only a look that began after the deadline ends the wait, so a finished job is never missed.
    if (leftMs > 0) return;
    changeAttempt(attempt, { halt: { ending: onlineManager.isOnline() ? 'timeout' : 'offline' } });
  });
}

/** Picks up a job that was made although no answer came, or sends again once the shop is back. */
function recoverSending(attempt: Attempt) {
  let wasCutOff = !onlineManager.isOnline();
  return keepLooking(TRYON.pollMs, async (signal) => {
    try {
      const job = await lookForJob(attempt, signal);
      if (!job && wasCutOff && !signal.aborted) void sendAttempt(attempt);
    } catch {
      wasCutOff = true;
    }
  });
}

/** Follows an attempt while its screen is in front. Gives true while polls go unanswered. */
export function useJobPolling({ productId, idempotencyKey, since, job, halt }: Attempt) {
  const isAppInFront = useSyncExternalStore(onAppFocus, () => focusManager.isFocused());
  const isWatched = useIsFocused() && isAppInFront;
  const jobId = isWatched && job && isUnderWay(job) ? job.id : undefined;
  const isLost = isWatched && !job && halt !== undefined && NO_ANSWER.includes(halt.ending);
  const [unansweredId, setUnansweredId] = useState<string>();

  useEffect(() => {
    const attempt = attemptFor(productId);
    if (!attempt) return;
    if (isLost) return recoverSending(attempt);
    if (!jobId) return;
    return pollJob(attempt, jobId, (answered) => setUnansweredId(answered ? undefined : jobId));
  }, [productId, idempotencyKey, since, jobId, isLost]);

  return jobId !== undefined && unansweredId === jobId;
}
