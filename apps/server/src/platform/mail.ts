import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { isLoopbackHost } from './loopback.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Throws only when the mail has surely not gone, so trying again never sends it twice. */
export type SendMail = (mail: Mail) => Promise<void>;

const STEP_TIMEOUT_MS = 45_000;

/** Longer than two conversations of ten steps each, so that no send outlives its job. */
export const MAIL_JOB_SECONDS = (21 * STEP_TIMEOUT_MS) / 1000;

export const smtpOptions = (url: string) => ({
  url,
  // Mail carries reset links, so it leaves this machine encrypted or not at all.
  requireTLS: !isLoopbackHost(new URL(url).hostname),
  connectionTimeout: STEP_TIMEOUT_MS,
  socketTimeout: STEP_TIMEOUT_MS,
});

export function smtpSender(
  options: ReturnType<typeof smtpOptions>,
  from: string,
  log: Logger,
): SendMail {
  const transport = createTransport(options, { from });
  return async (mail) => {
    // A server that is down fails here, where nothing can have been sent.
    await transport.verify();
    await transport.sendMail(mail).catch((err: Error & { responseCode?: number }) => {
      if (err.responseCode) throw err;
      log.error({ err }, 'the mail server did not confirm a mail, which is not sent again');
    });
  };
}
