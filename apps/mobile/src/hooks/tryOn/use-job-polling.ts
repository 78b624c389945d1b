import { isUnderWay, TRYON } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { lookAtJob } from '@/services/tryOnAttempts';
import { attemptFor, changeAttempt } from '@/stores/tryOn';
import type { Attempt } from '@/utils/tryOn/attempt';

const onAppFocus = (notify: () => void) => focusManager.subscribe(notify);

function pollJob(attempt: Attempt, jobId: string, onAnswered: (answered: boolean) => void) {
  const stop = new AbortController();
  const deadline = attempt.since + TRYON.timeoutMs;
  let timer: ReturnType<typeof setTimeout>;

  function lookAt(time: number) {
    // The upper bound holds when the device's clock is put back.
    timer = setTimeout(look, Math.min(TRYON.pollMs, Math.max(0, time - Date.now())));
  }

  async function look() {
    const startedAt = Date.now();
    const isWaiting = await lookAtJob(attempt, jobId, stop.signal).then(
      (job) => job !== undefined && isUnderWay(job),
      () => 'unknown' as const,
    );
    if (stop.signal.aborted || !isWaiting) return;
    onAnswered(isWaiting !== 'unknown');
    // Only a look that began after the deadline is the last, so a finished job is never missed.
    if (startedAt < deadline) return lookAt(Math.min(startedAt + TRYON.pollMs, deadline));
    changeAttempt(attempt, { halt: { ending: onlineManager.isOnline() ? 'timeout' : 'offline' } });
  }

  lookAt(attempt.since + TRYON.firstPollMs);
  return () => {
    stop.abort();
    clearTimeout(timer);
  };
}

/** Follows an attempt's job while its screen is in front. Gives true while polls go unanswered. */
export function useJobPolling({ productId, job, halt }: Attempt) {
  const isAppInFront = useSyncExternalStore(onAppFocus, () => focusManager.isFocused());
  const isWatched = useIsFocused() && isAppInFront;
  const jobId = isWatched && !halt && job && isUnderWay(job) ? job.id : undefined;
  const [unansweredId, setUnansweredId] = useState<string>();

  useEffect(() => {
    const attempt = attemptFor(productId);
    if (!attempt || !jobId) return;
    return pollJob(attempt, jobId, (answered) => setUnansweredId(answered ? undefined : jobId));
  }, [productId, jobId]);

  return jobId !== undefined && unansweredId === jobId;
}
