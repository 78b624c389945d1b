import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timeColumn } from './columns.ts';

export const rateCounters = pgTable(
  'rate_counters',
  { key: text().primaryKey(), count: integer().notNull(), resetsAt: timeColumn().notNull() },
  (table) => [index().on(table.resetsAt)],
);
