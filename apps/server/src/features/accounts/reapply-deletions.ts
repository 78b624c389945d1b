import { and, isNull, sql } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { requestDeletion, type DeletionPart } from './deletion.ts';
import { deletionRequests, users } from './tables.ts';

/** Closes each account that a restored backup has brought back, and logs those the log lacks. */
export async function reapplyDeletions(platform: Platform, parts: DeletionPart[]): Promise<void> {
  const { db, deletionLog, log } = platform;
  const logged = new Set(await deletionLog.userIds());
  for (const { userId, requestedAt } of await db.select().from(deletionRequests)) {
    if (!logged.delete(userId)) await deletionLog.add(userId, requestedAt);
  }

  const revived = await db
    .select({ id: users.id })
    .from(users)
    .where(and(isNull(users.closedAt), sql`${users.id} = any(${sql.param([...logged])}::uuid[])`));
  for (const { id } of revived) {
    try {
      await requestDeletion(platform, parts, id, await deletionLog.requestedAt(id));
      log.warn({ userId: id }, 'deletion reapplied');
    } catch (error) {
      // A process that started at the same moment has done it.
      if (!(error instanceof ApiError && error.code === 'account_closed')) throw error;
    }
  }
}
