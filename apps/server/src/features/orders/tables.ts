import type { AddressSnapshot, OrderStatus, RefundStatus } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { amountColumn, idColumn, seqColumn, timeColumn } from '../../platform/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';

/**
 * To rule out deadlocks, a transaction takes its locks in this order, and several of one kind in
 * order of id: its own user, other users, payments, orders, deliveries, variants, holds, cart lines.
 */
export const orders = pgTable(
  'orders',
  {
    id: idColumn(),
    seq: seqColumn(),
    customerId: userIdColumn(),
    retailerId: userIdColumn(),
    /** Null once the customer's account is erased. */
    addressSnapshot: jsonb().$type<AddressSnapshot>(),
    itemsMinor: amountColumn(),
    deliveryFeeMinor: amountColumn(),
    totalMinor: amountColumn(),
    currency: text().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    reason: text(),
    paymentRef: text().notNull(),
    deliveryCode: text().notNull(),
    /** Null for an order that was never `paid`, which its retailer never sees. */
    paidAt: timeColumn(),
    createdAt: timeColumn().notNull(),
    updatedAt: timeColumn().notNull(),
  },
  (table) => [
    index().on(table.customerId, table.seq),
    index().on(table.retailerId, table.seq),
    index().on(table.retailerId, table.paidAt),
    index().on(table.paymentRef),
    index().on(table.status, table.seq),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

export const orderIdColumn = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: orderIdColumn(),
    /** No foreign key: the line outlives an erased retailer's listings. */
    variantId: uuid().notNull(),
    sort: integer().notNull(),
    nameSnapshot: text().notNull(),
    size: text().notNull(),
    colour: text().notNull().default(''),
    coverKey: text(),
    unitMinor: integer().notNull(),
    qty: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.variantId] })],
);

export const orderEvents = pgTable(
  'order_events',
  {
    orderId: orderIdColumn(),
    seq: seqColumn(),
    status: text().$type<OrderStatus>().notNull(),
    at: timeColumn().notNull(),
  },
  // No order has the same status twice.
  (table) => [primaryKey({ columns: [table.orderId, table.status] })],
);

/** Spelled out, not parameters, so that the planner sees that the partial indexes apply. */
export const isOpen = sql`"payments"."status" = 'open'`;
export const isUnchecked = sql`"payments"."problem" is not null`;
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
    /** Why the last such look-up left that unknown. It then waits for a person too. */
    problem: text(),
  },
  (table) => [
    index().on(table.customerId, table.expiresAt),
    uniqueIndex('payments_one_open').on(table.customerId).where(isOpen),
    index()
      .on(table.checkAt)
      .where(sql`check_at is not null`),
    index().on(table.expiresAt).where(isUnchecked),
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
    /** What last kept it from being sent. A person who sends it again overrules that, and no other. */
    doubt: text(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index().on(table.status, table.dueAt).where(isUnsettled)],
);
