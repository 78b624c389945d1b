import type { AddressSnapshot, OrderStatus } from '@ar-clothing/contract';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { amountColumn, idColumn, seqColumn, timeColumn } from '../../platform/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { variants } from '../catalog/tables.ts';

/**
 * To rule out deadlocks, a transaction takes its locks in this order, and several of one kind in
 * order of id: its own user, other users, payments, orders, deliveries, variants.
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
    variantId: uuid()
      .notNull()
      .references(() => variants.id),
    sort: integer().notNull(),
    nameSnapshot: text().notNull(),
    size: text().notNull(),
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
