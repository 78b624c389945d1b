import { setTimeout as pause } from 'node:timers/promises';
import { shopConfigSchema, type ShopConfig } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/errors.ts';
import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import { refuseOtherCurrency } from './currency.ts';

const HEALTH_TIMEOUT_MS = 3000;

/** The stand-in for Google that this caller can use, if any. */
export type GoogleStandInFor = (request: FastifyRequest) => ShopConfig['googleStandIn'];

const databaseAnswers = ({ db }: Platform): Promise<boolean> =>
  Promise.race([
    db.execute(sql`select 1`).then(
      () => true,
      () => false,
    ),
    pause(HEALTH_TIMEOUT_MS, false, { ref: false }),
  ]);

export const statusFeature = (platform: Platform, googleStandInFor: GoogleStandInFor): Feature => ({
  open: () => refuseOtherCurrency(platform),

  routes(api) {
    const config = { access: 'public' } as const;

    api.get('/health', { config, logLevel: 'warn' }, async () => {
      if (await databaseAnswers(platform)) return { status: 'ok' };
      throw new ApiError('unavailable', 'The database cannot be reached');
    });

    api.get('/config', { config, schema: { response: { 200: shopConfigSchema } } }, (request) => ({
      ...platform.settings,
      googleStandIn: googleStandInFor(request),
    }));
  },
});
