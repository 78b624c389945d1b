import {
  mediaKeySchema,
  mediaQuerySchema,
  PICTURE,
  ROLES,
  UPLOAD_PURPOSES,
  uploadedSchema,
} from '@ar-clothing/contract';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, invalidField, notFound } from '../../platform/errors.ts';
import type { Feature } from '../../platform/feature.ts';
import { readUpload } from '../../platform/http/upload.ts';
import type { Platform } from '../../platform/platform.ts';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { signedIn } from '../accounts/access.ts';
import { cleanPicture } from './clean-picture.ts';
import { isReadable, purgeMedia, storeMedia, thumbnailName } from './store.ts';
import { media, type MediaPurpose } from './tables.ts';

export const UPLOAD_LIMIT: RateLimit = {
  name: 'upload',
  windowMs: 60_000,
  perAccount: PICTURE.uploadsPerMinute,
  perAddress: 10 * PICTURE.uploadsPerMinute,
};

/** Who besides its owner may see a product's picture just now: anyone, this viewer, or nobody. */
export type ShopWindow = (
  file: typeof media.$inferSelect,
  viewer: FastifyRequest['user'],
) => Promise<'anyone' | 'viewer' | undefined>;

const READERS: Record<MediaPurpose, 'shoppers' | 'owner' | 'nobody'> = {
  product: 'shoppers',
  garment: 'shoppers',
  garment_cutout: 'shoppers',
  garment_preview: 'owner',
  garment_reading: 'nobody',
  avatar: 'owner',
  tryon_photo: 'owner',
  tryon_result: 'owner',
};

export const mediaFeature = (platform: Platform, shopWindow: ShopWindow): Feature => ({
  sweeps: [() => purgeMedia(platform)],

  routes(api) {
    api.post(
      '/media',
      {
        config: { access: ROLES },
        schema: {
          description: 'Multipart `purpose` (product, garment or avatar) and `file` (JPEG or PNG).',
          response: { 201: uploadedSchema },
        },
      },
      async (request, reply) => {
        const user = signedIn(request);
        await enforceRateLimit(platform, UPLOAD_LIMIT, { account: user.id, address: request.ip });
        const { fields, bytes } = await readUpload(request, 'file');
        const purpose = UPLOAD_PURPOSES.find((known) => known === fields.purpose);
        if (!purpose)
          throw invalidField('purpose', `Give a purpose: ${UPLOAD_PURPOSES.join(', ')}`);
        if (purpose !== 'avatar' && user.role !== 'retailer') {
          throw new ApiError('forbidden', 'Only retailers can upload product pictures');
        }
        const picture = await cleanPicture(bytes, purpose === 'garment');
        const key = await storeMedia(platform, picture, { ownerId: user.id, purpose });
        return reply.status(201).send({ key });
      },
    );

    api.get(
      '/media/:key',
      {
        config: { access: 'guest' },
        schema: { params: z.object({ key: mediaKeySchema }), querystring: mediaQuerySchema },
      },
      async ({ params: { key }, query, user }, reply) => {
        const [file] = await platform.db
          .select()
          .from(media)
          .where(and(eq(media.key, key), isReadable(platform.clock.now())));
        const readers = file ? READERS[file.purpose] : 'nobody';
        const shownTo = readers === 'shoppers' ? await shopWindow(file, user) : undefined;
        if (readers === 'nobody' || (!shownTo && file.ownerId !== user?.id)) {
          throw notFound('picture');
        }
        const bytes = await platform.files.read(query.size ? thumbnailName(key) : key);
        const fullType = key.endsWith('.png') ? 'image/png' : 'image/jpeg';
        return reply
          .type(query.size ? 'image/webp' : fullType)
          .header(
            'cache-control',
            shownTo === 'anyone' ? 'public, max-age=31536000, immutable' : 'private, no-store',
          )
          .send(bytes);
      },
    );
  },
});
