import { z } from 'zod';
import { ADVICE, REFUSAL_REASONS } from './advice.ts';
import { idSchema, pageQuerySchema, timeSchema } from './common.ts';
import { GARMENT_KINDS, type GarmentKind } from './garments.ts';
import { mediaKeySchema } from './media.ts';

export const TRYON_STATUSES = ['queued', 'processing', 'done', 'failed'] as const;
export type TryOnStatus = (typeof TRYON_STATUSES)[number];

/** Failures that the shopper's photo caused. Only these count toward the daily limit. */
export const PHOTO_ERRORS = ['no_person', 'body_not_visible'] as const;
export const TRYON_ERRORS = [
  ...PHOTO_ERRORS,
  'garment_unusable',
  'timeout',
  'service_failed',
] as const;
export type TryOnError = (typeof TRYON_ERRORS)[number];

export const tryOnJobSchema = z.object({
  id: idSchema,
  userId: idSchema,
  productId: idSchema,
  productName: z.string(),
  /** The other half of an outfit. */
  withProductId: idSchema.nullable(),
  withProductName: z.string().nullable(),
  bare: z.boolean(),
  /** The `Idempotency-Key` that it was sent with. */
  idempotencyKey: z.string().nullable(),
  inputPhotoKey: z.string(),
  resultKey: z.string().nullable(),
  status: z.enum(TRYON_STATUSES),
  error: z.enum(TRYON_ERRORS).nullable(),
  /** Why it ended in `body_not_visible`. */
  reason: z.enum(REFUSAL_REASONS).nullable(),
  advice: z.array(z.enum(ADVICE)),
  /** The kinds of garment that this job found its photo unable to show. */
  unfitKinds: z.array(z.enum(GARMENT_KINDS)),
  createdAt: timeSchema,
  /** When the photo, and this job with it, is deleted. */
  expiresAt: timeSchema,
});
export type TryOnJob = z.infer<typeof tryOnJobSchema>;

export const isUnderWay = ({ status }: Pick<TryOnJob, 'status'>): boolean =>
  status === 'queued' || status === 'processing';

/** The half of an outfit that a garment is. A dress is worn alone. */
export const OUTFIT_HALF: Record<GarmentKind, 'top' | 'lower' | undefined> = {
  top: 'top',
  dress: undefined,
  trousers: 'lower',
  skirt: 'lower',
};

export function makeOutfit(a: GarmentKind, b: GarmentKind): boolean {
  const halves = [OUTFIT_HALF[a], OUTFIT_HALF[b]];
  return halves.includes('top') && halves.includes('lower');
}

/** What a shopper asks to see on a photo. */
const lookSchema = z.object({
  productId: idSchema,
  /** The other half of an outfit: trousers or a skirt for a top, or the reverse. */
  withProductId: idSchema.nullish(),
  /** Draws the arms and legs that the photo covers and the garments would not. */
  bare: z.boolean().optional(),
});
export type Look = z.infer<typeof lookSchema>;

/** `POST /tryon` as multipart, beside the file `photo`. */
export const tryOnUploadSchema = lookSchema.extend({ bare: z.stringbool().optional() });

/** `POST /tryon` as JSON, with the photo of an earlier job. */
export const tryOnReuseSchema = lookSchema.extend({ inputPhotoKey: mediaKeySchema });

/** `GET /tryon`: with `inputPhotoKey`, the jobs on that photo alone. */
export const tryOnListQuerySchema = pageQuerySchema.extend({
  inputPhotoKey: mediaKeySchema.optional(),
});
export type TryOnListQuery = z.infer<typeof tryOnListQuerySchema>;

/** `GET /tryon/:id`: the answer is held for up to `wait` seconds, until the job ends. */
export const tryOnPollQuerySchema = z.object({ wait: z.coerce.number().min(0).default(0) });

/** `GET /tryon/allowance`: what a shopper can start a try-on with. */
export const tryOnAllowanceSchema = z.object({
  triesLeft: z.int(),
  resetsAt: timeSchema,
  /** The newest stored photo that was not found to be empty. */
  lastPhotoKey: z.string().nullable(),
});
export type TryOnAllowance = z.infer<typeof tryOnAllowanceSchema>;
