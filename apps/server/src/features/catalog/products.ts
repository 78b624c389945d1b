import {
  mediaPath,
  type Page,
  type Product,
  type ProductQuery,
  type ProductStatus,
} from '@ar-clothing/contract';
import { and, asc, desc, eq, getTableColumns, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { beforeCursor, PAGE_FETCH, toPage } from '../../platform/paging.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { garments } from '../garments/tables.ts';
import { searchPage } from './search.ts';
import { isListed, products, variants } from './tables.ts';

const { searchTerms: _, ...productColumns } = getTableColumns(products);

/** Needs `garments` left-joined. */
export const coverKeySql = sql<
  string | null
>`coalesce(${products.photoKeys}[1], ${garments.imageKey})`;

/** The newest products that match, each with its sizes. */
export async function loadProducts(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<(Product & { seq: number })[]> {
  const rows = await db
    .select({ ...productColumns, shopName: shopNameSql, coverKey: coverKeySql, tryOn: garments })
    .from(products)
    .innerJoin(users, eq(users.id, products.retailerId))
    .leftJoin(garments, eq(garments.id, products.garmentId))
    .where(where)
    .orderBy(desc(products.seq))
    .limit(limit);
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const sizes = await db
    .select()
    .from(variants)
    .where(and(inArray(variants.productId, ids), eq(variants.archived, false)))
    .orderBy(asc(variants.sort));

  return rows.map(({ tryOn, ...row }) => ({
    ...row,
    tryOn,
    tryOnImageUrl: tryOn && tryOn.status !== 'unusable' ? mediaPath(tryOn.imageKey) : null,
    photos: row.photoKeys.map((key) => mediaPath(key)),
    variants: sizes.filter(({ productId }) => productId === row.id),
    createdAt: row.createdAt.toISOString(),
  }));
}

const loadPage = async (db: Db, where: SQL | undefined) =>
  toPage(await loadProducts(db, where, PAGE_FETCH));

const offersTryOn = sql`exists (select from ${garments}
  where ${garments.id} = ${products.garmentId} and ${garments.status} <> 'unusable')`;

export async function browseProducts(db: Db, query: ProductQuery): Promise<Page<Product>> {
  const { cursor, categoryId, tryOn, q } = query;
  const among = and(
    isListed,
    beforeCursor(products.seq, cursor),
    categoryId ? eq(products.categoryId, categoryId) : undefined,
    tryOn && offersTryOn,
  );
  return loadPage(db, q ? inArray(products.id, await searchPage(db, q, among)) : among);
}

export const listOwnProducts = (
  db: Db,
  retailerId: string,
  { cursor, status }: { cursor?: string; status?: ProductStatus },
): Promise<Page<Product>> =>
  loadPage(
    db,
    and(
      eq(products.retailerId, retailerId),
      beforeCursor(products.seq, cursor),
      status ? eq(products.status, status) : ne(products.status, 'archived'),
    ),
  );

/** A listed product, or any of the viewer's own. */
export async function viewProduct(db: Db, id: string, viewerId?: string): Promise<Product> {
  const isVisible = or(isListed, viewerId ? eq(products.retailerId, viewerId) : undefined);
  const [product] = await loadProducts(db, and(eq(products.id, id), isVisible), 1);
  if (!product) throw notFound('product');
  return product;
}
