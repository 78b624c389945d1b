import { shopConfigSchema, type ShopConfig } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.ts';
import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';

export const statusFeature = (
  { db, settings }: Platform,
  googleStandIn: ShopConfig['googleStandIn'],
): Feature => ({
  routes(api) {
    const config = { access: 'public' } as const;

    api.get('/health', { config, logLevel: 'warn' }, async () => {
      await db.execute(sql`select 1`).catch(() => {
        throw new ApiError('unavailable', 'The database cannot be reached');
      });
      return { status: 'ok' };
    });

    api.get('/config', { config, schema: { response: { 200: shopConfigSchema } } }, () => ({
      ...settings,
      googleStandIn,
    }));
  },
});
