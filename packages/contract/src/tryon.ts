import { z } from 'zod';
import { garmentSchema } from './catalog.ts';
import { idSchema, timeSchema } from './common.ts';
import { garmentCutSchema } from './garments.ts';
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
  inputPhotoKey: z.string(),
  resultKey: z.string().nullable(),
  status: z.enum(TRYON_STATUSES),
  error: z.enum(TRYON_ERRORS).nullable(),
  createdAt: timeSchema,
  /** When the photo, and this job with it, is deleted. */
  expiresAt: timeSchema,
});
export type TryOnJob = z.infer<typeof tryOnJobSchema>;

export const isUnderWay = ({ status }: Pick<TryOnJob, 'status'>): boolean =>
  status === 'queued' || status === 'processing';

/** `POST /tryon` as multipart, beside the file `photo`. */
export const tryOnUploadSchema = z.object({ productId: idSchema });

/** `POST /tryon` as JSON, with the photo of an earlier job. */
export const tryOnReuseSchema = tryOnUploadSchema.extend({ inputPhotoKey: mediaKeySchema });

/** `GET /tryon/allowance`: what a shopper can start a try-on with. */
export const tryOnAllowanceSchema = z.object({
  triesLeft: z.int(),
  resetsAt: timeSchema,
  /** The newest stored photo that was not found to be empty. */
  lastPhotoKey: z.string().nullable(),
});
export type TryOnAllowance = z.infer<typeof tryOnAllowanceSchema>;

/** `POST /garments`: asks for a preview of an uploaded try-on image, saved in a product or not. */
export const garmentCheckInputSchema = garmentCutSchema.extend({ imageKey: mediaKeySchema });
export type GarmentCheckInput = z.infer<typeof garmentCheckInputSchema>;

/** Also the answer to `GET /garments/:id`. */
export const garmentCheckSchema = garmentSchema.extend({
  id: idSchema,
  /** The garment on the drawn figure. */
  previewKey: z.string().nullable(),
  /** While true, ask again. */
  pending: z.boolean(),
});
export type GarmentCheck = z.infer<typeof garmentCheckSchema>;
