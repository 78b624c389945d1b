import { z } from 'zod';

export const UPLOAD_PURPOSES = ['product', 'garment', 'avatar'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export const mediaKeySchema = z.string().regex(/^[0-9a-f-]{36}\.[a-z]{3}$/, 'Not a picture key');

/** The answer to `POST /media`, which takes multipart `purpose` and `file`. */
export const uploadedSchema = z.object({ key: mediaKeySchema });
export type Uploaded = z.infer<typeof uploadedSchema>;

export const mediaQuerySchema = z.object({ size: z.literal('thumb').optional() });

/** Product pictures are public. Avatars and try-on pictures need their owner's bearer token. */
export const mediaPath = (key: string, size?: 'thumb'): string =>
  size ? `/media/${key}?size=${size}` : `/media/${key}`;
