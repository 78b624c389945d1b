import { ACCOUNT, type DeletionRequest } from '@ar-clothing/contract';
import { subHours } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { settleEach } from '../../platform/sweeper.ts';
import { revokeTokens } from './sessions.ts';
import { addresses, deletionRequests, users, type UserRow } from './tables.ts';
import { lockUser } from './users.ts';

/** One feature's part in deleting an account. A step with a `tx` runs in the deletion's transaction. */
export interface DeletionPart {
  /** As soon as deletion is asked for. */
  onRequest?(tx: Db, user: UserRow): Promise<void>;
  afterRequest?(): Promise<void>;
  /** True puts the erasure off, until its last day. */
  isUnderWay?(tx: Db, user: UserRow): Promise<boolean>;
  onErase?(tx: Db, user: UserRow): Promise<void>;
}

const daysBefore = (now: Date, days: number) => subHours(now, 24 * days);

export async function requestDeletion(
  platform: Platform,
  parts: DeletionPart[],
  userId: string,
  requestedAt = platform.clock.now(),
): Promise<DeletionRequest> {
  const request = await platform.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    await tx.update(users).set({ closedAt: requestedAt }).where(eq(users.id, userId));
    await revokeTokens(tx, userId);
    for (const part of parts) await part.onRequest?.(tx, user);
    const [row] = await tx
      .insert(deletionRequests)
      .values({ userId, requestedAt, status: 'open' })
      .returning();
    return row;
  });
  // The account is closed whatever becomes of these: the next start or sweep makes up for them.
  try {
    await platform.deletionLog.add(userId, requestedAt);
    for (const part of parts) await part.afterRequest?.();
  } catch (err) {
    platform.log.error({ err, userId }, 'deletion left work undone');
  }
  return { ...request, requestedAt: requestedAt.toISOString() };
}

async function eraseAccount(tx: Db, { id }: UserRow): Promise<void> {
  await tx.delete(addresses).where(eq(addresses.userId, id));
  await tx
    .update(users)
    .set({
      email: `${id}@deleted.invalid`,
      name: 'Deleted account',
      phone: null,
      avatarKey: null,
      passwordHash: null,
      googleSub: null,
      shopName: null,
      pickup: null,
    })
    .where(eq(users.id, id));
}

async function finishDeletion(tx: Db, parts: DeletionPart[], requestId: string, now: Date) {
  const [found] = await tx
    .select({ user: users, requestedAt: deletionRequests.requestedAt })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .where(and(eq(deletionRequests.id, requestId), eq(deletionRequests.status, 'open')))
    .for('no key update', { skipLocked: true });
  if (!found) return;
  const { user, requestedAt } = found;

  if (requestedAt > daysBefore(now, ACCOUNT.eraseByDays)) {
    for (const part of parts) if (await part.isUnderWay?.(tx, user)) return;
  }
  for (const part of parts) await part.onErase?.(tx, user);
  await eraseAccount(tx, user);
  await tx
    .update(deletionRequests)
    .set({ status: 'done' })
    .where(eq(deletionRequests.id, requestId));
}

export async function finishDueDeletions({ db, clock, log }: Platform, parts: DeletionPart[]) {
  const now = clock.now();
  const due = await db
    .select({ id: deletionRequests.id })
    .from(deletionRequests)
    .where(
      and(
        eq(deletionRequests.status, 'open'),
        lte(deletionRequests.requestedAt, daysBefore(now, ACCOUNT.eraseAfterDays)),
      ),
    );
  await settleEach(log, due, ({ id }) =>
    db.transaction((tx) => finishDeletion(tx, parts, id, now)),
  );
}
