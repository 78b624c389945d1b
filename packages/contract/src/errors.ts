import { z } from 'zod';

/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_credentials: 400,
  invalid_google_token: 400,
  invalid_signature: 400,
  image_damaged: 400,
  unauthenticated: 401,
  approval_required: 403,
  account_closed: 403,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  password_required: 409,
  conflict: 409,
  cart_empty: 409,
  out_of_stock: 409,
  price_changed: 409,
  pickup_required: 409,
  too_large: 413,
  unsupported_type: 415,
  role_required: 422,
  wrong_code: 422,
  code_locked: 423,
  garment_unusable: 422,
  rate_limited: 429,
  daily_limit: 429,
  internal: 500,
  unavailable: 503,
  busy: 503,
} as const;

export type RefusalCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [RefusalCode]),
  message: z.string(),
  /** What is wrong with each field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The cart lines that ask for more units than there are. */
  lines: z.array(z.object({ variantId: z.uuid(), available: z.int() })).optional(),
  /** When a limit or a lock ends. */
  resetsAt: z.iso.datetime().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;
