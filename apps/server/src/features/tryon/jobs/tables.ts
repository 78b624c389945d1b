import { TRYON, type TryOnError, type TryOnStatus } from '@ar-clothing/contract';
import { subMilliseconds } from 'date-fns';
import { and, gt, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, seqColumn, timeColumn } from '../../../platform/columns.ts';
import { userIdColumn } from '../../accounts/tables.ts';
import { productIdColumn } from '../../catalog/tables.ts';
import { garments } from '../../garments/tables.ts';

export const isUnfinished = sql`status in ('queued', 'processing')`;

export const tryOnJobs = pgTable(
  'tryon_jobs',
  {
    id: idColumn(),
    seq: seqColumn(),
    userId: userIdColumn(),
    productId: productIdColumn(),
    productName: text().notNull(),
    garmentId: uuid()
      .notNull()
      .references(() => garments.id),
    idempotencyKey: text(),
    inputPhotoKey: text().notNull(),
    reusesPhoto: boolean().notNull(),
    resultKey: text(),
    status: text().$type<TryOnStatus>().notNull().default('queued'),
    error: text().$type<TryOnError>(),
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

/** The processes that render, and how long a job has lately taken each of them. */
export const tryOnWorkers = pgTable('tryon_workers', {
  id: uuid().primaryKey(),
  /** By the database's clock. */
  seenAt: timeColumn().notNull(),
  newPhotoMs: integer().notNull(),
  reusedPhotoMs: integer().notNull(),
});
