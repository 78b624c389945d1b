import { mkdir } from 'node:fs/promises';
import { startEngine } from '@ar-clothing/tryon';
import { trustGoogle } from './features/accounts/google.ts';
import { createFeatures } from './features/index.ts';
import { SAFEPAY_ADDRESSES, safePayClient } from './features/orders/safepay.ts';
import { systemClock } from './platform/clock.ts';
import { openPostgres } from './platform/database.ts';
import { deletionLogIn } from './platform/deletion-log.ts';
import { termsOf, type LiveEnvironment } from './platform/environment.ts';
import { folderStore } from './platform/files.ts';
import { createLog } from './platform/log.ts';
import { smtpOptions, smtpSender } from './platform/mail.ts';
import { describeDatabase } from './platform/mode.ts';
import type { Platform } from './platform/platform.ts';
import { openQueue } from './platform/queue.ts';
import { openShop } from './shop.ts';
import { slowRuntimeWarning } from './slow-runtime.ts';

export interface Duties {
  serves: boolean;
  works: boolean;
}

const safePayOf = (env: LiveEnvironment) =>
  safePayClient({
    environment: env.SAFEPAY_ENVIRONMENT,
    apiKey: env.SAFEPAY_API_KEY,
    secretKey: env.SAFEPAY_SECRET_KEY,
    webhookSecret: env.SAFEPAY_WEBHOOK_SECRET,
    apiUrl: env.SAFEPAY_API_URL ?? SAFEPAY_ADDRESSES[env.SAFEPAY_ENVIRONMENT].apiUrl,
    pageUrl: env.SAFEPAY_PAGE_URL ?? SAFEPAY_ADDRESSES[env.SAFEPAY_ENVIRONMENT].pageUrl,
  });

/** Starts one process of a live shop: real services only. */
export async function startLive(env: LiveEnvironment, { serves, works }: Duties) {
  const log = createLog(env.LOG_LEVEL ?? 'info');
  await mkdir(env.MEDIA_DIR, { recursive: true, mode: 0o700 });
  const database = await openPostgres(env.DATABASE_URL, log, 'live');
  const platform: Platform = {
    db: database.db,
    clock: systemClock,
    queue: await openQueue(database, log),
    files: folderStore(env.MEDIA_DIR),
    deletionLog: deletionLogIn(env.MEDIA_DIR),
    sendMail: smtpSender(smtpOptions(env.SMTP_URL), env.MAIL_FROM, log),
    settings: {
      ...termsOf(env),
      publicUrl: () => env.PUBLIC_URL,
      trustedProxies: env.TRUSTED_PROXIES,
      limitsLoopback: true,
    },
    log,
  };
  const features = createFeatures(platform, {
    google: trustGoogle(env.GOOGLE_CLIENT_IDS),
    googleStandInFor: () => null,
    safePay: safePayOf(env),
    tryOn: { startEngine: () => startEngine({ weightsDir: env.TRYON_WEIGHTS_DIR }) },
  });
  const shop = await openShop(platform, features);
  if (works) {
    const warning = await slowRuntimeWarning();
    if (warning) log.warn(warning);
    await shop.work();
  }
  if (serves) await shop.api.listen({ host: env.HOST, port: env.PORT });
  log.info({ serves, works, database: describeDatabase(env.DATABASE_URL) }, 'ready');

  return {
    async close() {
      await shop.close();
      await database.close();
      log.info('stopped');
    },
  };
}
