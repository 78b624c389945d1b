import { integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, seqColumn } from '../../platform/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { variants } from '../catalog/tables.ts';

export const cartLines = pgTable(
  'cart_lines',
  {
    id: idColumn(),
    seq: seqColumn(),
    userId: userIdColumn(),
    variantId: uuid()
      .notNull()
      .references(() => variants.id, { onDelete: 'cascade' }),
    qty: integer().notNull(),
    /** The unit price that the customer last saw or confirmed. */
    seenUnitMinor: integer().notNull(),
  },
  (table) => [unique().on(table.userId, table.variantId)],
);

/** The ids of each customer's latest changes, newest first, by which a resent one is known. */
export const cartChanges = pgTable('cart_changes', {
  userId: userIdColumn().primaryKey(),
  ids: uuid().array().notNull().default([]),
});
