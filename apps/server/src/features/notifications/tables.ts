import type { Notification, NotificationData } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, seqColumn, timeColumn } from '../../platform/columns.ts';
import { sessions, userIdColumn, users } from '../accounts/tables.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    seq: seqColumn(),
    userId: userIdColumn(),
    kind: text().$type<Notification['kind']>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    data: jsonb().$type<NotificationData>().notNull(),
    /** The shop that an announcement is from, and the shop's day on which it was made. */
    retailerId: uuid().references(() => users.id),
    day: text(),
    readAt: timeColumn(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.seq),
    index()
      .on(table.userId)
      .where(sql`read_at is null`),
    index().on(table.createdAt),
    uniqueIndex('one_announcement_a_day')
      .on(
        table.retailerId,
        table.day,
        table.userId,
        // Each product's deal is a subject of its own; a shop's arrivals share one.
        sql`(case kind when 'deal' then data ->> 'productId' else kind end)`,
      )
      .where(sql`retailer_id is not null`),
  ],
);

/** A token goes with its session, so a phone that is signed out is no longer addressed. */
export const pushTokens = pgTable('push_tokens', {
  sessionHash: text()
    .primaryKey()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  userId: userIdColumn(),
  token: text().notNull().unique(),
  platform: text().notNull(),
});
