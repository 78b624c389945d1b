import type {
  CollarPoints,
  Garment,
  GarmentKind,
  GarmentLength,
  Sleeve,
} from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../platform/columns.ts';
import { media } from '../media/tables.ts';

/** One try-on image, read as one cut. */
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
    status: text().$type<Garment['status']>().notNull().default('reading'),
    problem: text(),
    cutoutKey: text(),
    collar: jsonb().$type<CollarPoints>(),
    /** The engine that found it ready or unusable. */
    engineVersion: integer(),
    readingKey: text(),
    previewKey: text(),
    /** Set while a worker's check is awaited; the sweep gives up on it at this time. */
    checkBy: timeColumn(),
  },
  (table) => [
    unique().on(table.imageKey, table.kind, table.sleeve, table.length),
    index()
      .on(table.checkBy)
      .where(sql`check_by is not null`),
  ],
);
export type GarmentRow = typeof garments.$inferSelect;
