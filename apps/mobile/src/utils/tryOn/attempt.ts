import {
  isUnderWay,
  type Look,
  type RefusalReason,
  type TryOnError,
  type TryOnJob,
} from '@ar-clothing/contract';
import { ApiError, type ApiErrorCode, hasCode } from '../errors';
import { isResult, type Result } from './looks';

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
  | 'product_gone'
  | 'kept_gone';

/** Why an attempt stopped with no picture. */
export type Halt = { ending: Ending; reason?: RefusalReason | null; resetsAt?: string };

/** One wish to see one look on one photo. However often it is sent, it makes one job. */
export type Attempt = Look & {
  idempotencyKey: string;
  photo: TryOnPhoto;
  /** By this device's clock: when the job was accepted or, until then, when the attempt began. */
  since: number;
  job?: TryOnJob;
  /** Set once a poll has come back with no ending. Every job is `queued` for a moment. */
  isInLine?: boolean;
  /** Set where the attempt stopped before its job could say why. */
  halt?: Halt;
};

export type Progress =
  | { phase: 'sending' | 'queued' | 'processing' }
  | { phase: 'done'; result: Result }
  | ({ phase: 'ended' } & Halt);

export function progressOf({ job, isInLine, halt }: Attempt): Progress {
  if (halt) return { phase: 'ended', ...halt };
  if (!job) return { phase: 'sending' };
  if (isResult(job)) return { phase: 'done', result: job };
  if (isUnderWay(job)) {
    return { phase: job.status === 'queued' && isInLine ? 'queued' : 'processing' };
  }
  return { phase: 'ended', ending: job.error ?? 'service_failed', reason: job.reason };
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

const UNUSABLE_PHOTO: Ending[] = ['no_person', 'photo_refused', 'photo_gone'];

/** Whether no garment at all can go on the photo. */
export const isPhotoUnusable = ({ ending, reason }: Halt) =>
  UNUSABLE_PHOTO.includes(ending) || reason === 'back_view';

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

/** A missing product or photo is named as a field. With none named, the try-on itself is gone. */
export const isDeletedTryOn = (error: unknown) =>
  hasCode(error, 'not_found') && !error.body?.fields;

export function haltFor(error: unknown, isOnline: boolean): Halt {
  if (!(error instanceof ApiError)) return { ending: 'service_failed' };
  if (error.body?.fields?.inputPhotoKey) return { ending: 'photo_gone' };
  if (error.body?.fields?.withProductId) return { ending: 'kept_gone' };
  if (error.code === 'timed_out' && !isOnline) return { ending: 'offline' };
  return { ending: ENDING_BY_CODE[error.code] ?? 'service_failed', resetsAt: error.body?.resetsAt };
}
