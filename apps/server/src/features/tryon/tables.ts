import type {
  CollarPoints,
  Garment,
  GarmentKind,
  GarmentLength,
  Sleeve,
} from '@ar-clothing/contract';
import { jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { idColumn } from '../../platform/columns.ts';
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
  },
  (table) => [unique().on(table.imageKey, table.kind, table.sleeve, table.length)],
);
export type GarmentRow = typeof garments.$inferSelect;
