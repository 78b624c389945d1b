import { ACCOUNT, FORGOT_PASSWORD_MESSAGE } from '@ar-clothing/contract';
import { addMilliseconds } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { MAIL_JOB_SECONDS } from '../../platform/mail.ts';
import type { Platform } from '../../platform/platform.ts';
import type { JobKind } from '../../platform/queue.ts';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { digest, newToken } from '../../platform/tokens.ts';
import { forgetGuesses, hashPassword } from '../../platform/passwords.ts';
import { revokeTokens } from './sessions.ts';
import { resetLinks, users } from './tables.ts';
import { findUserByEmail } from './users.ts';

export const RESET_PATH = '/auth/reset';

export const RESET_MAIL: JobKind<{ userId: string | null }> = {
  name: 'reset-mail',
  options: { expireInSeconds: MAIL_JOB_SECONDS },
};

const FORGOT_LIMIT: RateLimit = {
  name: 'forgot',
  windowMs: 60 * 60_000,
  perAccount: 5,
  perAddress: 100,
  message: FORGOT_PASSWORD_MESSAGE,
};

/** Queues a job for any address, so that not even the time taken shows whether it has an account. */
export async function requestReset(platform: Platform, email: string, address: string) {
  await enforceRateLimit(platform, FORGOT_LIMIT, { account: email, address });
  const user = await findUserByEmail(platform.db, email);
  await platform.queue.send(platform.db, RESET_MAIL, { userId: user?.id ?? null });
}

export async function mailResetLink(platform: Platform, userId: string | null): Promise<void> {
  if (!userId) return;
  const { db, clock, settings, sendMail } = platform;
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.closedAt)));
  if (!user) return;
  const token = newToken();
  const expiresAt = addMilliseconds(clock.now(), ACCOUNT.resetLinkMs);
  await db.insert(resetLinks).values({ tokenHash: digest(token), userId, expiresAt });
  await sendMail({
    to: user.email,
    subject: 'Reset your Ar Clothing password',
    text: [
      'Open this link to choose a new password. It works once, within an hour.',
      // A browser never sends what follows the #, so no proxy can log it.
      `${settings.publicUrl()}${RESET_PATH}#token=${token}`,
      'If you did not ask for this, ignore it; your password stays as it is.',
    ].join('\n\n'),
  });
}

const usableLink = (token: string, now: Date) =>
  and(eq(resetLinks.tokenHash, digest(token)), gt(resetLinks.expiresAt, now));

export const isUsableResetLink = async ({ db, clock }: Platform, token: string) =>
  (await db.$count(resetLinks, usableLink(token, clock.now()))) > 0;

/** False if the link has expired or was used. */
export async function redeemResetLink(platform: Platform, token: string, password: string) {
  const passwordHash = await hashPassword(password);
  const user = await platform.db.transaction(async (tx) => {
    const [link] = await tx
      .delete(resetLinks)
      .where(usableLink(token, platform.clock.now()))
      .returning();
    if (!link) return undefined;
    const [changed] = await tx
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, link.userId))
      .returning();
    await revokeTokens(tx, link.userId);
    return changed;
  });
  if (user) await forgetGuesses(platform, user.email);
  return user !== undefined;
}
