import type { PushToken } from '@ar-clothing/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { digest } from '../../platform/tokens.ts';
import { sessions } from '../accounts/tables.ts';
import { pushTokens } from './tables.ts';

/** A session has one token, and a token belongs to whoever registered it last. */
export const savePushToken = (db: Db, sessionToken: string, { token, platform }: PushToken) =>
  db.transaction(async (tx) => {
    const sessionHash = digest(sessionToken);
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.tokenHash, sessionHash))
      .for('no key update');
    if (!session) return;
    await tx
      .delete(pushTokens)
      .where(and(eq(pushTokens.sessionHash, sessionHash), ne(pushTokens.token, token)));
    const holder = { sessionHash, userId: session.userId, platform };
    await tx
      .insert(pushTokens)
      .values({ ...holder, token })
      .onConflictDoUpdate({ target: pushTokens.token, set: holder });
  });
