import type {
  CollarPoints,
  Garment,
  GarmentCorrections,
  GarmentCut,
  GarmentKind,
  GarmentLength,
  GarmentRemedy,
  Sleeve,
  Tracing,
} from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../platform/columns.ts';
import { media } from '../media/tables.ts';

/** One try-on image, read as one cut with one set of corrections. */
export const garments = pgTable(
  'garments',
  {
    id: idColumn(),
    imageKey: text()
      .notNull()
      .references(() => media.key, { onDelete: 'cascade' }),
    kind: text().$type<GarmentKind>().notNull(),
    sleeve: text().$type<Sleeve>().notNull(),
    length: text().$type<GarmentLength>().notNull(),
    /** The choices that were left to the engine. They are guesses until its first reading. */
    leftOpen: text().array().$type<(keyof GarmentCut)[]>().notNull().default([]),
    corrections: jsonb().$type<GarmentCorrections>().notNull().default({}),
    /** Doubt does not keep it from shoppers. */
    confirmed: boolean().notNull().default(false),
    status: text().$type<Garment['status']>().notNull().default('reading'),
    problem: text(),
    remedy: text().$type<GarmentRemedy>(),
    tracing: jsonb().$type<Tracing>(),
    maskKey: text(),
    cutoutKey: text(),
    collar: jsonb().$type<CollarPoints>(),
    /** The engine that found it ready or unusable. */
    engineVersion: integer(),
    readingKey: text(),
    previewKey: text(),
    /** Set while a worker's check is awaited; the sweep gives up on it at this time. */
    checkBy: timeColumn(),
    /** Its round among the checks that retailers wait for. */
    turn: integer(),
    /** Set until a product uses it; the sweep drops it at this time. */
    draftUntil: timeColumn(),
  },
  (table) => [
    index().on(table.imageKey),
    index().on(table.cutoutKey),
    index()
      .on(table.draftUntil)
      .where(sql`draft_until is not null`),
    index()
      .on(table.checkBy)
      .where(sql`check_by is not null`),
  ],
);
export type GarmentRow = typeof garments.$inferSelect;
