import type { RefusalCode, ErrorDetails } from '@ar-clothing/contract';

/** A refusal. Its message is shown to the user as it is. */
export class ApiError extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** Also the answer for something that belongs to another user. */
export const notFound = (what: string) => new ApiError('not_found', `That ${what} was not found`);

export const invalidField = (field: string, message: string) =>
  new ApiError('invalid_request', message, { fields: { [field]: message } });
