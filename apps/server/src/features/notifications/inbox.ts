import { NOTIFICATION, type InboxPage } from '@ar-clothing/contract';
import { subDays } from 'date-fns';
import { and, desc, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { beforeCursor, PAGE_FETCH, toPage } from '../../platform/paging.ts';
import type { Platform } from '../../platform/platform.ts';
import { notifications } from './tables.ts';

const unreadBy = (userId: string) =>
  and(eq(notifications.userId, userId), isNull(notifications.readAt));

export async function listInbox(db: Db, userId: string, cursor?: string): Promise<InboxPage> {
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), beforeCursor(notifications.seq, cursor)))
    .orderBy(desc(notifications.seq))
    .limit(PAGE_FETCH);
  const page = toPage(
    rows.map((row) => ({
      ...row,
      readAt: row.readAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    })),
  );
  return { ...page, unreadCount: await db.$count(notifications, unreadBy(userId)) };
}

export async function markRead({ db, clock }: Platform, userId: string, id: string) {
  const marked = await db
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${clock.now().toISOString()})` })
    .where(and(eq(notifications.id, id), eq(notifications.userId, userId)))
    .returning({ id: notifications.id });
  if (marked.length === 0) throw notFound('notification');
}

export async function markAllRead({ db, clock }: Platform, userId: string) {
  await db.update(notifications).set({ readAt: clock.now() }).where(unreadBy(userId));
}

export async function dropOldNotifications({ db, clock }: Platform) {
  const oldest = subDays(clock.now(), NOTIFICATION.keepDays);
  await db.delete(notifications).where(lte(notifications.createdAt, oldest));
}
