import type { DeliveryStatus, Place, Position } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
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
import { sessions, userIdColumn, users } from '../accounts/tables.ts';
import { orderIdColumn } from '../orders/tables.ts';

// Spelled out, not parameters, so that the planner sees that the partial indexes apply.
export const isOffered = sql`"deliveries"."status" = 'offered'`;
export const isHeld = sql`"deliveries"."status" in ('assigned', 'picked_up')`;
export const isAlerted = sql`"deliveries"."alerted_at" is not null`;

export const deliveries = pgTable(
  'deliveries',
  {
    id: idColumn(),
    orderId: orderIdColumn().unique(),
    /** Who holds it, or held it last. */
    partnerId: uuid().references(() => users.id),
    status: text().$type<DeliveryStatus>().notNull(),
    feeMinor: amountColumn(),
    /** The shop's pickup point, followed until pickup. Null once the retailer's account is erased. */
    pickup: jsonb().$type<Place>(),
    /** Null when the customer's address has no position. */
    distanceKm: doublePrecision(),
    /** Kept only while a partner holds the job. */
    lastPosition: jsonb().$type<Position>(),
    lastSeenAt: timeColumn(),
    /** Null when nobody was left to ask; the next partner to turn up is then asked at once. */
    nextOfferAt: timeColumn(),
    /** Set while it waits for the back office. */
    alertedAt: timeColumn(),
    wrongCodes: integer().notNull().default(0),
    lockedUntil: timeColumn(),
    createdAt: timeColumn().notNull(),
    updatedAt: timeColumn().notNull(),
  },
  (table) => [
    uniqueIndex('one_job_per_partner').on(table.partnerId).where(isHeld),
    index().on(table.createdAt).where(isOffered),
    index().on(table.alertedAt).where(isAlerted),
  ],
);
export type DeliveryRow = typeof deliveries.$inferSelect;

const deliveryIdColumn = () =>
  uuid()
    .notNull()
    .references(() => deliveries.id);

/** One row for each status reached. A partner's history is read from these. */
export const deliveryEvents = pgTable(
  'delivery_events',
  {
    deliveryId: deliveryIdColumn(),
    seq: seqColumn(),
    status: text().$type<DeliveryStatus>().notNull(),
    partnerId: uuid().references(() => users.id),
    reason: text(),
    at: timeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deliveryId, table.seq] }),
    index().on(table.partnerId, table.seq),
  ],
);

export const offers = pgTable(
  'delivery_offers',
  { deliveryId: deliveryIdColumn(), partnerId: userIdColumn(), declinedAt: timeColumn() },
  (table) => [
    primaryKey({ columns: [table.deliveryId, table.partnerId] }),
    index().on(table.partnerId),
  ],
);

/** Partners whose Available switch is on. Switching off or signing out removes the position. */
export const availablePartners = pgTable('available_partners', {
  partnerId: userIdColumn().primaryKey(),
  sessionHash: text()
    .notNull()
    .unique()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  seenAt: timeColumn().notNull(),
});
