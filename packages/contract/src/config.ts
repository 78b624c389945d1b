import { z } from 'zod';
import { CURRENCIES } from './money.ts';

/** `GET /config`: what the app needs to know of this shop before anyone signs in. */
export const shopConfigSchema = z.object({
  currency: z.enum(CURRENCIES),
  timeZone: z.string(),
  /** In a sandbox, the local page that stands in for Google's (OpenID's `id_token` flow). */
  googleStandIn: z.object({ clientId: z.string(), authorizationPath: z.string() }).nullable(),
});
export type ShopConfig = z.infer<typeof shopConfigSchema>;
