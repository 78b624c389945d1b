import { mediaPath, type User } from '@ar-clothing/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { users, type UserRow } from './tables.ts';

export const toUser = (row: UserRow): User => ({
  id: row.id,
  email: row.email,
  name: row.name,
  phone: row.phone,
  avatarKey: row.avatarKey,
  avatarUrl: row.avatarKey && mediaPath(row.avatarKey),
  role: row.role,
  approval: row.approval,
  hasPassword: row.passwordHash !== null,
  hasGoogle: row.googleSub !== null,
  notifications: row.notifications,
  createdAt: row.createdAt.toISOString(),
});

type NewUser = Pick<UserRow, 'name' | 'email' | 'role'> & Partial<UserRow>;

/** Customers are approved at once; retailers and partners wait for the back office. */
export async function createUser({ db, clock }: Platform, user: NewUser): Promise<UserRow> {
  const approval = user.role === 'customer' ? 'approved' : 'pending';
  const [created] = await db
    .insert(users)
    .values({ approval, createdAt: clock.now(), ...user })
    .onConflictDoNothing()
    .returning();
  if (created) return created;
  const message = 'This e-mail address already has an account';
  throw new ApiError('email_taken', message, { fields: { email: message } });
}

export async function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/**
 * Holds an open account's row until `tx` ends. A user's own changes then take turns, and none
 * slips in behind a deletion request.
 */
export async function lockUser(tx: Db, userId: string): Promise<UserRow> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.closedAt)))
    .for('no key update');
  if (!user) throw new ApiError('account_closed', 'This account is being deleted');
  return user;
}
