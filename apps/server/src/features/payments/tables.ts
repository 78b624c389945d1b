import type { RefundStatus } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { amountColumn, timeColumn } from '../../platform/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { orders } from '../orders/tables.ts';

/** Spelled out, not parameters, so that the planner sees that the partial indexes apply. */
export const isOpen = sql`"payments"."status" = 'open'`;
export const isUnsettled = sql`"refunds"."status" <> 'refunded'`;

/** One payment covers all orders of one checkout; they are paid or cancelled together. */
export const payments = pgTable(
  'payments',
  {
    /** SafePay's tracker. */
    ref: text().primaryKey(),
    customerId: userIdColumn(),
    /** Opens SafePay's page for this payment. */
    pageToken: text().notNull(),
    amountMinor: amountColumn(),
    currency: text().notNull(),
    status: text().$type<'open' | 'paid' | 'cancelled'>().notNull(),
    /** A digest of the lines and address, to tell the same cart from a changed one. */
    basket: text().notNull(),
    /** Digests of the idempotency keys that were answered with this payment. */
    requestKeys: text().array().notNull().default([]),
    /** The ids of SafePay's events for refused attempts. */
    refusals: text().array().notNull().default([]),
    expiresAt: timeColumn().notNull(),
    /** When the shop learned that money was taken, in time or not. */
    chargedAt: timeColumn(),
    /** When to ask SafePay whether this cancelled payment was charged after all. */
    checkAt: timeColumn(),
  },
  (table) => [
    index().on(table.customerId, table.expiresAt),
    uniqueIndex('payments_one_open').on(table.customerId).where(isOpen),
    index()
      .on(table.checkAt)
      .where(sql`check_at is not null`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

/** Keyed on the order, so that no order is refunded twice. A refund is the order's whole total. */
export const refunds = pgTable(
  'refunds',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    status: text().$type<RefundStatus>().notNull(),
    /** When `owed`, the time to try again; when `sending`, the time to stop waiting. */
    dueAt: timeColumn().notNull(),
    attempts: integer().notNull().default(0),
    /** Why it needs a person. */
    problem: text(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index().on(table.status, table.dueAt).where(isUnsettled)],
);
