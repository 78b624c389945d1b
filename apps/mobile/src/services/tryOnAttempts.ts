import { isUnderWay, type Look, type TryOnJob } from '@ar-clothing/contract';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  attemptFor,
  changeAttempt,
  dropAttempt,
  isCurrent,
  keepAttempts,
  putAttempt,
  useTryOnStore,
  useUploadStore,
} from '@/stores/tryOn';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';
import {
  type Attempt,
  haltFor,
  isDeletedTryOn,
  isRetriable,
  type TryOnPhoto,
} from '@/utils/tryOn/attempt';
import { productIdsOf } from '@/utils/tryOn/looks';
import { queryClient } from './queryClient';
import { tryOnKeys, tryOnService } from './tryOnService';

// Sending happens here and not in a screen, so that it carries on when the shopper looks elsewhere.
const sendings = new Map<string, AbortController>();

const refreshQueries = () => void queryClient.invalidateQueries({ queryKey: tryOnKeys.all });

const reportSent = (idempotencyKey: string, fraction: number | undefined) =>
  useUploadStore.setState(({ sent }) => ({ sent: { ...sent, [idempotencyKey]: fraction } }));

function noteEnded(job: TryOnJob) {
  queryClient.setQueryData<TryOnJob[]>(tryOnKeys.onPhoto(job.inputPhotoKey), (jobs = []) => [
    job,
    ...jobs.filter(({ id }) => id !== job.id),
  ]);
  refreshQueries();
}

function forgetJob({ id, idempotencyKey, inputPhotoKey }: TryOnJob) {
  // An attempt whose answer was lost knows its job by the key alone.
  keepAttempts((attempt) => attempt.job?.id !== id && attempt.idempotencyKey !== idempotencyKey);
  queryClient.setQueryData<TryOnJob[]>(tryOnKeys.onPhoto(inputPhotoKey), (jobs) =>
    jobs?.filter((job) => job.id !== id),
  );
  refreshQueries();
}

function startAfresh(attempt: Attempt) {
  if (!isCurrent(attempt)) return;
  dropAttempt(attempt.productId);
  refreshQueries();
  toast.info('That try-on was deleted. You can start a new one.');
}

export async function deleteJob(job: TryOnJob) {
  await tryOnService.remove(job.id);
  forgetJob(job);
}

function acceptJob(attempt: Attempt, job: TryOnJob) {
  const key = job.inputPhotoKey;
  const { uri } = attempt.photo;
  if (uri) useUploadStore.setState({ uploaded: { key, uri } });
  changeAttempt(attempt, { job, photo: { key }, halt: undefined, since: Date.now() });
  if (!isUnderWay(job)) noteEnded(job);
}

/** Safe to repeat: the server answers a key that it knows with the job that it made for it. */
export async function sendAttempt(attempt: Attempt) {
  const { idempotencyKey } = attempt;
  if (sendings.has(idempotencyKey)) return;
  const sending = new AbortController();
  sendings.set(idempotencyKey, sending);
  changeAttempt(attempt, { halt: undefined, since: Date.now() });
  try {
    const job = await tryOnService.submit(attempt, {
      signal: sending.signal,
      onProgress: (fraction) => reportSent(idempotencyKey, fraction),
    });
    acceptJob(attempt, job);
  } catch (error) {
    if (isDeletedTryOn(error)) return startAfresh(attempt);
    changeAttempt(attempt, { halt: haltFor(error, onlineManager.isOnline()) });
    if (hasCode(error, 'daily_limit')) refreshQueries();
  } finally {
    sendings.delete(idempotencyKey);
    reportSent(idempotencyKey, undefined);
  }
}

export function startAttempt({ productId, withProductId, bare }: Look, photo: TryOnPhoto) {
  const look = { productId, withProductId, bare };
  const attempt = { ...look, idempotencyKey: randomUUID(), photo, since: Date.now() };
  putAttempt(attempt);
  void sendAttempt(attempt);
}

/** Shows a job that the server has already, under either product of an outfit. */
export const adoptJob = (job: TryOnJob, productId = job.productId) =>
  putAttempt({
    idempotencyKey: job.id,
    productId,
    withProductId: productIdsOf(job).find((id) => id !== productId),
    bare: job.bare,
    photo: { key: job.inputPhotoKey },
    since: Date.now(),
    job,
  });

/** Brings an attempt's job up to date. Throws when no answer came. */
export async function lookAtJob(attempt: Attempt, jobId: string, wait = 0, signal?: AbortSignal) {
  try {
    const job = await tryOnService.job(jobId, wait, signal);
    changeAttempt(attempt, isUnderWay(job) ? { job, isInLine: true } : { job, halt: undefined });
    if (!isUnderWay(job)) noteEnded(job);
    return job;
  } catch (error) {
    if (!hasCode(error, 'not_found')) throw error;
    startAfresh(attempt);
    return undefined;
  }
}

/** Finds the job of a sending whose answer was lost, with no second upload. Throws as `lookAtJob`. */
export async function lookForJob(attempt: Attempt, signal: AbortSignal) {
  const { items } = await tryOnService.jobs({}, signal);
  const job = items.find(({ idempotencyKey }) => idempotencyKey === attempt.idempotencyKey);
  if (job) acceptJob(attempt, job);
  return job;
}

/** Makes a new job only once the server has said that the old one failed. */
export async function retryAttempt(productId: string) {
  const attempt = attemptFor(productId);
  if (!attempt) return;
  if (!attempt.job) return void sendAttempt(attempt);
  const job = isUnderWay(attempt.job) ? await lookAtJob(attempt, attempt.job.id) : attempt.job;
  if (!job || !isCurrent(attempt)) return;
  if (job.error && isRetriable(job.error)) startAttempt(attempt, attempt.photo);
  else changeAttempt(attempt, { halt: undefined, since: Date.now() });
}

/** Tells the server of each cancellation that it has not confirmed. Rejects if one stays unsent. */
export const sendCancellations = () =>
  Promise.all(
    useTryOnStore.getState().cancellations.map(async (sent) => {
      const { jobId, idempotencyKey } = sent;
      await (jobId ? tryOnService.remove(jobId) : tryOnService.cancelSending(idempotencyKey));
      useTryOnStore.setState(({ cancellations }) => ({
        cancellations: cancellations.filter((each) => each !== sent),
      }));
      refreshQueries();
    }),
  );

/** Goes by the key while the job is unknown, since any part of the sending may have arrived. */
export function cancelAttempt({ productId, idempotencyKey, job }: Attempt) {
  dropAttempt(productId);
  sendings.get(idempotencyKey)?.abort();
  useTryOnStore.setState(({ cancellations }) => ({
    cancellations: [...cancellations, { idempotencyKey, jobId: job?.id }],
  }));
  return sendCancellations();
}
