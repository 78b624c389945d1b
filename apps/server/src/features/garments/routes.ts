import {
  garmentQuerySchema,
  garmentReviewSchema,
  idParamsSchema,
  photoToWearSchema,
  uploadedSchema,
  type GarmentReview,
} from '@ar-clothing/contract';
import { notFound } from '../../platform/errors.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { signedIn } from '../accounts/access.ts';
import { UPLOAD_LIMIT } from '../media/feature.ts';
import { holdMedia, storeMedia } from '../media/store.ts';
import { draftGarment } from './drafts.ts';
import { findGarment } from './outcome.ts';
import type { GarmentRow } from './tables.ts';

/** The editor asks once for each correction, and waits for one answer before the next. */
const CHECK_LIMIT: RateLimit = {
  name: 'garment-check',
  windowMs: 60_000,
  perAccount: 120,
  perAddress: 1200,
};

export const toReview = (garment: GarmentRow): GarmentReview => ({
  ...garment,
  pending: garment.checkBy !== null,
});

export function addGarmentRoutes(api: Api, platform: Platform): void {
  const config = { access: ['retailer'] } as const;
  const response = { 200: garmentReviewSchema };

  api.post(
    '/garments',
    { config, schema: { body: garmentQuerySchema, response } },
    async (request) => {
      const { id } = signedIn(request);
      await enforceRateLimit(platform, CHECK_LIMIT, { account: id, address: request.ip });
      return toReview(await draftGarment(platform, id, request.body));
    },
  );

  api.get(
    '/garments/:id',
    { config, schema: { params: idParamsSchema, response } },
    async (request) => {
      const garment = await findGarment(platform, request.params.id);
      if (garment?.ownerId !== signedIn(request).id) throw notFound('try-on image');
      return toReview(garment);
    },
  );

  api.post(
    '/garment-images',
    { config, schema: { body: photoToWearSchema, response: { 201: uploadedSchema } } },
    async (request, reply) => {
      const [{ id: ownerId }, { photoKey }] = [signedIn(request), request.body];
      await enforceRateLimit(platform, UPLOAD_LIMIT, { account: ownerId, address: request.ip });
      const photo = { keys: [photoKey], ownerId, field: 'photoKey' };
      await holdMedia(platform.db, platform.clock.now(), { ...photo, purpose: 'product' });
      const copy = { bytes: await platform.files.read(photoKey), extension: 'jpg' } as const;
      const key = await storeMedia(platform, copy, { ownerId, purpose: 'garment' });
      return reply.status(201).send({ key });
    },
  );
}
