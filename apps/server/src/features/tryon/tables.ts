import {
  TRYON,
  type Advice,
  type GarmentKind,
  type RefusalReason,
  type TryOnError,
  type TryOnStatus,
} from '@ar-clothing/contract';
import { subMilliseconds } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, seqColumn, timeColumn } from '../../platform/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';

export const isUnfinished = sql`status in ('queued', 'processing')`;

/** Products and garments have no foreign key here, because a shopper's picture outlives them. */
export const tryOnJobs = pgTable(
  'tryon_jobs',
  {
    id: idColumn(),
    seq: seqColumn(),
    userId: userIdColumn(),
    productId: uuid().notNull(),
    productName: text().notNull(),
    garmentId: uuid().notNull(),
    withProductId: uuid(),
    withProductName: text(),
    withGarmentId: uuid(),
    bare: boolean().notNull().default(false),
    idempotencyKey: text(),
    inputPhotoKey: text().notNull(),
    reusesPhoto: boolean().notNull(),
    /** The queue is served round by round, and a shopper has one job in each. */
    round: integer().notNull().default(0),
    resultKey: text(),
    status: text().$type<TryOnStatus>().notNull().default('queued'),
    error: text().$type<TryOnError>(),
    reason: text().$type<RefusalReason>(),
    advice: jsonb().$type<Advice[]>().notNull().default([]),
    unfitKinds: jsonb().$type<GarmentKind[]>().notNull().default([]),
    /** The retry of a failed job, which takes its place in the list. */
    replacedBy: uuid(),
    createdAt: timeColumn().notNull(),
    /** Deleting brings this forward. The row stays a little longer, for the day's count. */
    expiresAt: timeColumn().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.idempotencyKey),
    index().on(table.userId, table.seq),
    index().on(table.createdAt).where(isUnfinished),
    index().on(table.expiresAt),
  ],
);
export type TryOnJobRow = typeof tryOnJobs.$inferSelect;

/** Jobs made at this time or earlier have run out of time. */
export const timeoutCutoff = (now: Date) => subMilliseconds(now, TRYON.timeoutMs);

export const isKept = (now: Date) => gt(tryOnJobs.expiresAt, now);

/** Somebody is waiting for it, and it still has time. */
export const isOpen = (now: Date) =>
  and(isUnfinished, isKept(now), gt(tryOnJobs.createdAt, timeoutCutoff(now)));

/** Idempotency keys that were cancelled before their job was made, so that it never is. */
export const tryOnCancellations = pgTable(
  'tryon_cancellations',
  { userId: userIdColumn(), idempotencyKey: text().notNull(), createdAt: timeColumn().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.idempotencyKey] })],
);

export const sentAs = (
  table: typeof tryOnJobs | typeof tryOnCancellations,
  userId: string,
  idempotencyKey: string,
) => and(eq(table.userId, userId), eq(table.idempotencyKey, idempotencyKey));

/** The processes that render, and how long a job has lately taken each of them. */
export const tryOnWorkers = pgTable('tryon_workers', {
  id: uuid().primaryKey(),
  /** By the database's clock. */
  seenAt: timeColumn().notNull(),
  newPhotoMs: integer().notNull(),
  reusedPhotoMs: integer().notNull(),
});
