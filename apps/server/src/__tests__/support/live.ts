import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startSafePayStandIn } from '../../sandbox/safepay/stand-in.ts';
import { backOffice, sandboxClient } from './client.ts';
import { runCommand, startCommand } from './command.ts';
import { createDatabase } from './database.ts';
import { startMailServer } from './mail-server.ts';

const READY = /"msg":"ready"/;

/**
 * All that a live shop needs around it, for one test: a database, a media folder, a mail server
 * and SafePay's stand-in. Webhooks go to the API process that was started last.
 */
export async function liveSite() {
  const database = await createDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'ar-live-'));
  const mail = await startMailServer();
  let latestUrl;
  const safePay = await startSafePayStandIn({ webhookUrl: () => `${latestUrl}/webhooks/safepay` });
  const running = [];

  const env = {
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDir,
    PUBLIC_URL: 'https://shop.example.com',
    SMTP_URL: mail.url,
    MAIL_FROM: 'shop@example.com',
    SAFEPAY_ENVIRONMENT: 'sandbox',
    SAFEPAY_API_KEY: safePay.settings.apiKey,
    SAFEPAY_SECRET_KEY: safePay.settings.secretKey,
    SAFEPAY_WEBHOOK_SECRET: safePay.settings.webhookSecret,
    SAFEPAY_API_URL: safePay.settings.apiUrl,
    SAFEPAY_PAGE_URL: safePay.settings.pageUrl,
  };

  onTestFinished(async () => {
    await Promise.all(running.map((command) => command.stop('SIGKILL')));
    await mail.close();
    await safePay.close();
    await database.drop();
    await rm(mediaDir, { recursive: true, force: true, maxRetries: 3 });
  });

  async function start(...args) {
    const command = await startCommand(args, READY, { env });
    running.push(command);
    return command;
  }

  async function serve(...flags) {
    const command = await start('serve', '--port', '0', ...flags);
    const url = (latestUrl = /listening at (http:[^"]+)/.exec(command.output())[1]);
    const { nobody, signUp, withSession } = sandboxClient(() => url);

    async function signUpRetailer() {
      const retailer = await signUp('retailer');
      const email = 'admin@example.com';
      const [, password] = /Password: (\S+)/.exec((await runCommand(['admin', email], env)).output);
      const office = await backOffice(nobody, { email, password });
      await office.act('approvals', 'approve', retailer.user.id);
      return retailer;
    }
    return { ...command, url, nobody, signUp, withSession, signUpRetailer };
  }

  return { env, safePay, mails: mail.mails, serve, worker: () => start('worker') };
}
