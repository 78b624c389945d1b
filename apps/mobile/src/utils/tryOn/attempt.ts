import { isUnderWay, type TryOnError, type TryOnJob } from '@ar-clothing/contract';
import { ApiError, type ApiErrorCode } from '../errors';

/** A cropped photo: on this device until the server has it. */
export type TryOnPhoto = { uri: string; key?: undefined } | { key: string; uri?: undefined };

export type Ending =
  | TryOnError
  | 'service_offline'
  | 'busy'
  | 'stalled'
  | 'offline'
  | 'daily_limit'
  | 'photo_refused'
  | 'photo_gone'
  | 'product_gone';

/** Why an attempt stopped before its job could say. */
export type Halt = { ending: Ending; resetsAt?: string };

/** One wish to see one product on one photo. However often it is sent, it makes one job. */
export type Attempt = {
  idempotencyKey: string;
  productId: string;
  photo: TryOnPhoto;
  /** By this device's clock: when the job was accepted or, until then, when the attempt began. */
  since: number;
  job?: TryOnJob;
  halt?: Halt;
};

export type Progress =
  | { phase: 'sending' | 'queued' | 'processing' }
  | { phase: 'done'; resultKey: string }
  | ({ phase: 'ended' } & Halt);

export function progressOf({ job, halt }: Attempt): Progress {
  if (halt) return { phase: 'ended', ...halt };
  if (!job) return { phase: 'sending' };
  if (job.resultKey) return { phase: 'done', resultKey: job.resultKey };
  if (job.status === 'queued' || job.status === 'processing') return { phase: job.status };
  return { phase: 'ended', ending: job.error ?? 'service_failed' };
}

const RETRIABLE: Ending[] = [
  'timeout',
  'service_failed',
  'service_offline',
  'busy',
  'stalled',
  'offline',
];

/** Whether the same photo and garment may well succeed the next time. */
export const isRetriable = (ending: Ending) => RETRIABLE.includes(ending);

/** Whether there is anything to come back to: a job under way, or a photo not sent yet. */
export const isUnsettled = ({ job, halt }: Attempt) =>
  (!halt || isRetriable(halt.ending)) && (!job || isUnderWay(job));

const ENDING_BY_CODE: Partial<Record<ApiErrorCode, Ending>> = {
  network: 'offline',
  timed_out: 'stalled',
  unavailable: 'service_offline',
  busy: 'busy',
  rate_limited: 'busy',
  daily_limit: 'daily_limit',
  garment_unusable: 'garment_unusable',
  image_damaged: 'photo_refused',
  unsupported_type: 'photo_refused',
  too_large: 'photo_refused',
  not_found: 'product_gone',
};

export function haltFor(error: unknown, isOnline: boolean): Halt {
  if (!(error instanceof ApiError)) return { ending: 'service_failed' };
  if (error.body?.fields?.inputPhotoKey) return { ending: 'photo_gone' };
  if (error.code === 'timed_out' && !isOnline) return { ending: 'offline' };
  return { ending: ENDING_BY_CODE[error.code] ?? 'service_failed', resetsAt: error.body?.resetsAt };
}
