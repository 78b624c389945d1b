import { z } from 'zod';
import { CURRENCIES } from './money.ts';

/** `GET /config`: what the app needs to know of this shop before anyone signs in. */
export const shopConfigSchema = z.object({
  currency: z.enum(CURRENCIES),
  /** The shop's day, for the try-on limit and the dashboard, starts at midnight here. */
  timeZone: z.string(),
  /** For each parcel. */
  deliveryFeeMinor: z.int(),
  privacyPolicyUrl: z.string().nullable(),
  supportEmail: z.string().nullable(),
  /** In a sandbox, the local page that stands in for Google's (OpenID's `id_token` flow). */
  googleStandIn: z.object({ clientId: z.string(), authorizationPath: z.string() }).nullable(),
});
export type ShopConfig = z.infer<typeof shopConfigSchema>;

/** What an operator chooses for their shop. */
export type ShopTerms = Omit<ShopConfig, 'googleStandIn'>;
