import type { Approval, NotificationKind, Place, Role } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, seqColumn, timeColumn } from '../../platform/columns.ts';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    /** In lower case. */
    email: text().notNull().unique(),
    name: text().notNull(),
    phone: text(),
    avatarKey: text(),
    role: text().$type<Role>().notNull(),
    approval: text().$type<Approval>().notNull(),
    passwordHash: text(),
    googleSub: text().unique(),
    notifications: jsonb()
      .$type<Record<NotificationKind, boolean>>()
      .notNull()
      .default({ order_status: true, new_arrival: true, deal: true }),
    /** A retailer's; null while the shop goes by its owner's name. */
    shopName: text(),
    pickup: jsonb().$type<Place>(),
    /** When deletion was asked for. The row outlives the erasure, emptied, for orders to point at. */
    closedAt: timeColumn(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    index()
      .on(table.createdAt)
      .where(sql`approval = 'pending'`),
    index('users_retailers_index')
      .on(table.id)
      .where(sql`role = 'retailer'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const shopNameSql = sql<string>`coalesce(${users.shopName}, ${users.name})`;

export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userIdColumn(), expiresAt: timeColumn().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const resetLinks = pgTable(
  'reset_links',
  { tokenHash: text().primaryKey(), userId: userIdColumn(), expiresAt: timeColumn().notNull() },
  (table) => [index().on(table.userId)],
);

export const addresses = pgTable(
  'addresses',
  {
    id: idColumn(),
    seq: seqColumn(),
    userId: userIdColumn(),
    label: text().notNull(),
    line1: text().notNull(),
    city: text().notNull(),
    postcode: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    isDefault: boolean().notNull().default(false),
    /** The `Idempotency-Key` that it was added under. */
    saveKey: text(),
  },
  (table) => [index().on(table.userId)],
);

export const deletionRequests = pgTable('deletion_requests', {
  id: idColumn(),
  userId: userIdColumn().unique(),
  requestedAt: timeColumn().notNull(),
  status: text().$type<'open' | 'done'>().notNull(),
});
