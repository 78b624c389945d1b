import type { z } from 'zod';
import { ApiError } from '../../platform/errors.ts';

/** A field of a back-office form, or a refusal that names it. */
export function readField<Value>(label: string, schema: z.ZodType<Value>, typed = ''): Value {
  const read = schema.safeParse(typed);
  if (read.success) return read.data;
  throw new ApiError('invalid_request', `${label}: ${read.error.issues[0].message}`);
}
