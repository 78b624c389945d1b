import { ACCOUNT, type Session } from '@ar-clothing/contract';
import { addMilliseconds } from 'date-fns';
import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { prepared } from '../../platform/prepared.ts';
import { digest, newToken } from '../../platform/tokens.ts';
import { wrongPassword } from '../../platform/passwords.ts';
import { resetLinks, sessions, users, type UserRow } from './tables.ts';
import { lockUser, toUser } from './users.ts';

/** Starts a session for the user as they were when their credentials were checked. */
export const startSession = ({ db, clock }: Platform, checked: UserRow): Promise<Session> =>
  db.transaction(async (tx) => {
    const user = await lockUser(tx, checked.id);
    // A reset in the meantime has ended all sessions; this one must not outlive it.
    if (user.passwordHash !== checked.passwordHash) throw wrongPassword();
    const token = newToken();
    const expiresAt = addMilliseconds(clock.now(), ACCOUNT.sessionMs);
    await tx.insert(sessions).values({ tokenHash: digest(token), userId: user.id, expiresAt });
    return { token, user: toUser(user) };
  });

const sessionUserQuery = prepared((db) =>
  db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('session_user'),
);

export async function findSessionUser(
  { db, clock }: Platform,
  token: string,
): Promise<UserRow | undefined> {
  const [user] = await sessionUserQuery(db).execute({ tokenHash: digest(token), now: clock.now() });
  return user;
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

/** Ends every session and every unused reset link. */
export async function revokeTokens(tx: Db, userId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.userId, userId));
  await tx.delete(resetLinks).where(eq(resetLinks.userId, userId));
}

export async function dropExpiredTokens({ db, clock }: Platform): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
  await db.delete(resetLinks).where(lte(resetLinks.expiresAt, clock.now()));
}
