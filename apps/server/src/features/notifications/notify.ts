import type { Notification } from '@ar-clothing/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { users } from '../accounts/tables.ts';
import { notifications } from './tables.ts';

type Message = Pick<Notification, 'kind' | 'title' | 'body' | 'data'>;

interface Announcement extends Message {
  retailerId?: string;
  day?: string;
}

/**
 * Writes to each of the `audience` among the users whose toggle for this kind is on. One who has
 * heard of this shop's arrivals, or of this product's deal, on this day is passed over.
 */
export async function notifyAll(
  tx: Db,
  now: Date,
  audience: SQL,
  { kind, title, body, data, retailerId, day }: Announcement,
): Promise<void> {
  const wantsIt =
    kind === 'listing' ? undefined : sql`(${users.notifications} ->> ${kind}::text)::boolean`;
  // Rows go in by user, so that two announcements at once wait for each other in one order.
  await tx.execute(sql`
    insert into ${notifications} (user_id, kind, title, body, data, retailer_id, day, created_at)
    select ${users.id}, ${kind}, ${title}, ${body}, ${JSON.stringify(data)}::text::jsonb,
      ${retailerId ?? null}::uuid, ${day ?? null}, ${now.toISOString()}::timestamptz
    from ${users} where ${and(audience, wantsIt, isNull(users.closedAt))}
    order by ${users.id}
    on conflict do nothing`);
}

/** Commits with `tx`. The text must name nobody: it outlives other people's accounts. */
export const notify = (tx: Db, now: Date, { userId, ...message }: Message & { userId: string }) =>
  notifyAll(tx, now, eq(users.id, userId), message);
