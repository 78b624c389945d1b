import type { GarmentCut, ProductStatus } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, seqColumn, timeColumn } from '../../platform/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { garments } from '../garments/tables.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const categories = pgTable('categories', {
  id: idColumn(),
  name: text().notNull().unique(),
  sort: integer().notNull(),
  defaultCut: jsonb().$type<GarmentCut>().notNull(),
  /** It has no chip and takes no more products. Those already in it stay on sale. */
  hidden: boolean().notNull().default(false),
});

/** Spelled out, not a parameter, so that the planner sees that the partial indexes apply. */
export const isListed = sql`"products"."status" = 'active'`;

export const products = pgTable(
  'products',
  {
    id: idColumn(),
    seq: seqColumn(),
    retailerId: userIdColumn(),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    name: text().notNull(),
    description: text().notNull().default(''),
    priceMinor: integer().notNull(),
    currency: text().notNull(),
    colour: text().notNull().default(''),
    photoKeys: text().array().notNull().default([]),
    garmentId: uuid().references(() => garments.id),
    status: text().$type<ProductStatus>().notNull().default('draft'),
    takenDownReason: text(),
    searchTerms: tsvector().notNull(),
    /** Set by a migration that changes what the terms are; the sweep then writes them anew. */
    hasStaleTerms: boolean().notNull().default(false),
    /** The last price that customers could see. */
    listedPriceMinor: integer(),
    firstPublishedAt: timeColumn(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    index().on(table.seq).where(isListed),
    index().on(table.categoryId, table.seq).where(isListed),
    index().on(table.retailerId, table.seq),
    index().on(table.garmentId),
    index().using('gin', table.photoKeys).with({ fastupdate: false }),
    index('products_stale_terms_index')
      .on(table.id)
      .where(sql`has_stale_terms`),
    index('products_taken_down_index')
      .on(table.seq)
      .where(sql`taken_down_reason is not null`),
    // Without the pending list, a search costs the same right after many saves.
    index().using('gin', table.searchTerms).with({ fastupdate: false }).where(isListed),
  ],
);
export type ProductRow = typeof products.$inferSelect;

export const productIdColumn = () =>
  uuid()
    .notNull()
    .references(() => products.id);

/** The idempotency keys of recent saves. */
export const productSaves = pgTable(
  'product_saves',
  {
    keyHash: text().primaryKey(),
    productId: productIdColumn(),
    savedAt: timeColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.savedAt)],
);

/** Whoever changes several variants' stock in one transaction locks them in order of id. */
export const variants = pgTable(
  'variants',
  {
    id: idColumn(),
    productId: productIdColumn(),
    size: text().notNull(),
    /** Units that can be bought now; reserved ones are already taken off. */
    stock: integer().notNull(),
    sort: integer().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index().on(table.productId), check('stock_not_negative', sql`${table.stock} >= 0`)],
);

export const wishlistItems = pgTable(
  'wishlist_items',
  { userId: userIdColumn(), productId: productIdColumn(), addedAt: timeColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.productId] }),
    index().on(table.productId),
  ],
);
