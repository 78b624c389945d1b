import { addHours } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { digest, newToken } from '../../platform/tokens.ts';
import { checkPassword, hashPassword } from '../../platform/passwords.ts';
import { admins, adminSessions } from './tables.ts';

const SESSION_HOURS = 12;

/** Removing an admin ends their sessions too. False if there was none. */
export async function removeAdmin(db: Db, email: string): Promise<boolean> {
  const removed = await db.delete(admins).where(eq(admins.email, email)).returning();
  return removed.length > 0;
}

/** Makes or replaces an admin, and gives their new random password. */
export async function makeAdmin(db: Db, email: string): Promise<string> {
  const password = newToken(15);
  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    await removeAdmin(tx, email);
    await tx.insert(admins).values({ email, passwordHash });
  });
  return password;
}

export async function signInAdmin(
  platform: Platform,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<string> {
  const { db, clock } = platform;
  const [found] = await db.select().from(admins).where(eq(admins.email, email));
  const attempt = { account: `admin ${email}`, address, password };
  const { id: adminId } = await checkPassword(platform, found, attempt);
  const token = newToken();
  const expiresAt = addHours(clock.now(), SESSION_HOURS);
  await db.delete(adminSessions).where(lte(adminSessions.expiresAt, clock.now()));
  await db.insert(adminSessions).values({ tokenHash: digest(token), adminId, expiresAt });
  return token;
}

/** The e-mail of the admin whose session this is. */
export async function adminOf({ db, clock }: Platform, token: string): Promise<string | undefined> {
  const found = await db
    .select({ email: admins.email })
    .from(adminSessions)
    .innerJoin(admins, eq(admins.id, adminSessions.adminId))
    .where(
      and(eq(adminSessions.tokenHash, digest(token)), gt(adminSessions.expiresAt, clock.now())),
    );
  return found.at(0)?.email;
}

export async function signOutAdmin({ db }: Platform, token: string): Promise<void> {
  await db.delete(adminSessions).where(eq(adminSessions.tokenHash, digest(token)));
}
