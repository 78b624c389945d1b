import { CURRENCIES, ORDER, type ShopTerms } from '@ar-clothing/contract';
import { z } from 'zod';

/** A fault in how a command was set up or called; shown without a stack trace. */
export class SetupError extends Error {}

const required = z.string({ error: 'is required' });
const commaList = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));
const urlWith = (protocol: RegExp, shape: string) =>
  required.pipe(z.url({ protocol, error: `must look like ${shape}` }));

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const databaseUrl = urlWith(/^postgres(ql)?$/, 'postgres://user:password@host/database');

/** Keys and card details go to these addresses, so plain HTTP is for this machine alone. */
const secureUrl = z
  .url({ error: 'must look like https://example.com' })
  .regex(/^(https:|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/, 'must use https');

export const databaseEnvironment = z.object({ DATABASE_URL: databaseUrl });

export const sandboxEnvironment = z.object({
  DATABASE_URL: databaseUrl.optional(),
  CURRENCY: z.enum(CURRENCIES, `must be one of ${CURRENCIES.join(', ')}`).default('PKR'),
  SHOP_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a time zone such as Asia/Karachi')
    .default('Asia/Karachi'),
  DELIVERY_FEE_MINOR: z
    .string()
    .regex(/^\d{1,9}$/, 'must be a whole number of minor units, such as 25000 for 250.00')
    .transform(Number)
    .default(ORDER.deliveryFeeMinor),
  PRIVACY_POLICY_URL: urlWith(/^https$/, 'https://shop.example.com/privacy').optional(),
  SUPPORT_EMAIL: z.email('must look like help@example.com').optional(),
  TRYON_WEIGHTS_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

export const termsOf = (env: z.infer<typeof sandboxEnvironment>): ShopTerms => ({
  currency: env.CURRENCY,
  timeZone: env.SHOP_TIME_ZONE,
  deliveryFeeMinor: env.DELIVERY_FEE_MINOR,
  privacyPolicyUrl: env.PRIVACY_POLICY_URL ?? null,
  supportEmail: env.SUPPORT_EMAIL ?? null,
});

export const liveEnvironment = sandboxEnvironment.extend({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: urlWith(/^https$/, 'https://shop.example.com').transform(
    (url) => new URL(url).origin,
  ),
  MEDIA_DIR: required,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: commaList.default(['loopback']),
  SMTP_URL: urlWith(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: required,
  GOOGLE_CLIENT_IDS: commaList.default([]),
  SAFEPAY_ENVIRONMENT: z.enum(['production', 'sandbox'], 'must be production or sandbox'),
  SAFEPAY_API_KEY: required,
  SAFEPAY_SECRET_KEY: required,
  SAFEPAY_WEBHOOK_SECRET: required,
  SAFEPAY_API_URL: secureUrl.optional(),
  SAFEPAY_PAGE_URL: secureUrl.optional(),
});
export type LiveEnvironment = z.infer<typeof liveEnvironment>;

/** Reads the settings, or names every one that is missing or wrong. An empty one is unset. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, v]) => v)));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new SetupError(['These settings need attention:', ...faults].join('\n'));
}
