import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../../accounts/tables.ts';
import { variants } from '../tables.ts';

/** Units that an open payment has taken off a size's stock. A customer has one such payment. */
export const stockHolds = pgTable(
  'stock_holds',
  {
    customerId: userIdColumn(),
    variantId: uuid()
      .notNull()
      .references(() => variants.id, { onDelete: 'cascade' }),
    paymentRef: text().notNull(),
    qty: integer().notNull(),
    /** Those of them that the retailer has taken off sale. They can be paid for, but never return. */
    withdrawn: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.paymentRef, table.variantId] }),
    index().on(table.variantId, table.customerId),
    index().on(table.customerId),
  ],
);
