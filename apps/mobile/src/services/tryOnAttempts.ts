import { isUnderWay, type TryOnJob } from '@ar-clothing/contract';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  attemptFor,
  changeAttempt,
  dropAttempt,
  keepAttempts,
  putAttempt,
  useUploadStore,
} from '@/stores/tryOn';
import { hasCode } from '@/utils/errors';
import { type Attempt, haltFor, isRetriable, type TryOnPhoto } from '@/utils/tryOn/attempt';
import { queryClient } from './queryClient';
import { tryOnKeys, tryOnService } from './tryOnService';

// Sending happens here and not in a screen, so that it carries on when the shopper looks elsewhere.
const sendings = new Map<string, { upload: AbortController; isCancelled: boolean }>();

const refreshQueries = () => void queryClient.invalidateQueries({ queryKey: tryOnKeys.all });

const reportSent = (idempotencyKey: string, fraction: number | undefined) =>
  useUploadStore.setState(({ sent }) => ({ sent: { ...sent, [idempotencyKey]: fraction } }));

/** Also cancels a job that is under way. One that is already gone is no error. */
export async function deleteJob(id: string) {
  await tryOnService.remove(id).catch((error) => {
    if (!hasCode(error, 'not_found')) throw error;
  });
  keepAttempts(({ job }) => job?.id !== id);
  refreshQueries();
}

/** Safe to repeat: the server answers a key that it knows with the job that it made for it. */
export async function sendAttempt(attempt: Attempt) {
  const { idempotencyKey, photo } = attempt;
  if (sendings.has(idempotencyKey)) return;
  const sending = { upload: new AbortController(), isCancelled: false };
  sendings.set(idempotencyKey, sending);
  changeAttempt(attempt, { halt: undefined, since: Date.now() });
  try {
    const job = await tryOnService.submit(attempt, {
      signal: sending.upload.signal,
      onProgress: (fraction) => reportSent(idempotencyKey, fraction),
    });
    if (sending.isCancelled) return await deleteJob(job.id);
    const key = job.inputPhotoKey;
    if (photo.uri) useUploadStore.setState({ uploaded: { key, uri: photo.uri } });
    changeAttempt(attempt, { job, photo: { key }, since: Date.now() });
    refreshQueries();
  } catch (error) {
    changeAttempt(attempt, { halt: haltFor(error, onlineManager.isOnline()) });
  } finally {
    sendings.delete(idempotencyKey);
    reportSent(idempotencyKey, undefined);
  }
}

export function startAttempt(productId: string, photo: TryOnPhoto) {
  const attempt = { idempotencyKey: randomUUID(), productId, photo, since: Date.now() };
  putAttempt(attempt);
  void sendAttempt(attempt);
}

/** Shows a job from the list of past ones. */
export const adoptJob = (job: TryOnJob) =>
  putAttempt({
    idempotencyKey: job.id,
    productId: job.productId,
    photo: { key: job.inputPhotoKey },
    since: Date.now(),
    job,
  });

/** Brings an attempt's job up to date. Throws when no answer came. */
export async function lookAtJob(attempt: Attempt, jobId: string, signal?: AbortSignal) {
  try {
    const job = await tryOnService.job(jobId, signal);
    changeAttempt(attempt, { job });
    if (!isUnderWay(job)) refreshQueries();
    return job;
  } catch (error) {
    if (!hasCode(error, 'not_found')) throw error;
    changeAttempt(attempt, { halt: { ending: 'photo_gone' } });
    return undefined;
  }
}

/** Makes a new job only once the server has said that the old one failed. */
export async function retryAttempt(productId: string) {
  const attempt = attemptFor(productId);
  if (!attempt) return;
  if (!attempt.job) return void sendAttempt(attempt);
  const job = isUnderWay(attempt.job) ? await lookAtJob(attempt, attempt.job.id) : attempt.job;
  if (!job || attemptFor(productId)?.idempotencyKey !== attempt.idempotencyKey) return;
  if (job.error && isRetriable(job.error)) startAttempt(productId, attempt.photo);
  else changeAttempt(attempt, { halt: undefined, since: Date.now() });
}

export async function cancelAttempt({ productId, idempotencyKey, job }: Attempt) {
  dropAttempt(productId);
  if (job) return deleteJob(job.id);
  const sending = sendings.get(idempotencyKey);
  if (!sending) return;
  sending.isCancelled = true;
  // Once all of it has left, only the answer can name the job to delete.
  if (useUploadStore.getState().sent[idempotencyKey] !== 1) sending.upload.abort();
}
