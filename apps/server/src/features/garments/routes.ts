import { garmentCheckInputSchema, garmentCheckSchema, idParamsSchema } from '@ar-clothing/contract';
import { notFound } from '../../platform/errors.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { signedIn } from '../accounts/access.ts';
import { draftGarment } from './attach.ts';
import { findGarment } from './outcome.ts';
import type { GarmentRow } from './tables.ts';

const CHECK_LIMIT: RateLimit = {
  name: 'garment-check',
  windowMs: 60_000,
  perAccount: 30,
  perAddress: 300,
};

const toCheck = (garment: GarmentRow) => ({ ...garment, pending: garment.checkBy !== null });

export function addGarmentRoutes(api: Api, platform: Platform): void {
  const config = { access: ['retailer'] } as const;
  const response = { 200: garmentCheckSchema };

  api.post(
    '/garments',
    { config, schema: { body: garmentCheckInputSchema, response } },
    async (request) => {
      const { id } = signedIn(request);
      await enforceRateLimit(platform, CHECK_LIMIT, { account: id, address: request.ip });
      return toCheck(await draftGarment(platform, id, request.body));
    },
  );

  api.get(
    '/garments/:id',
    { config, schema: { params: idParamsSchema, response } },
    async (request) => {
      const garment = await findGarment(platform, request.params.id);
      if (garment?.ownerId !== signedIn(request).id) throw notFound('try-on image');
      return toCheck(garment);
    },
  );
}
