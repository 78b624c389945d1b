import type { ErrorBody, RefusalCode } from '@ar-clothing/contract';

/** A failure whose message is written for the user. */
export class UserError extends Error {}

/** A permission that only the system's settings can grant now. */
export class PermissionDenied extends UserError {}

/** The server's codes, and the ways in which a call can end without its answer. */
export type ApiErrorCode = RefusalCode | 'network' | 'timed_out' | 'aborted';

export class ApiError extends UserError {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** Undefined when no answer came, so the server may or may not have acted. */
    readonly status?: number,
    readonly body?: ErrorBody,
  ) {
    super(message);
  }
}

export const hasCode = (error: unknown, ...codes: ApiErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** No answer of ours came, so the server may or may not have acted. */
export const isUnanswered = (error: unknown) =>
  hasCode(error, 'network', 'timed_out', 'unavailable');

export const messageOf = (error: unknown) =>
  error instanceof UserError ? error.message : 'Something went wrong. Please try again.';
