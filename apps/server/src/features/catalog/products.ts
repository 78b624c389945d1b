import {
  GARMENT_KINDS,
  mediaPath,
  NO_TRY_ON_STATUSES,
  PAGE_SIZE,
  type GarmentKind,
  type Page,
  type Product,
  type ProductQuery,
  type ProductStatus,
} from '@ar-clothing/contract';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  ne,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { beforeCursor, PAGE_FETCH, toPage } from '../../platform/paging.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { garments } from '../garments/tables.ts';
import { searchHits } from './search.ts';
import { isListed, products, variants } from './tables.ts';

const { searchTerms: _, ...productColumns } = getTableColumns(products);
const { imageKey, kind, sleeve, length, status, problem, cutoutKey, collar } = garments;
const garmentColumns = { imageKey, kind, sleeve, length, status, problem, cutoutKey, collar };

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
    .select({
      ...productColumns,
      shopName: shopNameSql,
      coverKey: coverKeySql,
      tryOn: garmentColumns,
    })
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
    tryOnImageUrl:
      tryOn && !NO_TRY_ON_STATUSES.includes(tryOn.status) ? mediaPath(tryOn.imageKey) : null,
    photos: row.photoKeys.map((key) => mediaPath(key)),
    variants: sizes.filter(({ productId }) => productId === row.id),
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function loadInOrder(db: Db, ids: string[]): Promise<Product[]> {
  if (ids.length === 0) return [];
  const loaded = await loadProducts(db, inArray(products.id, ids), ids.length);
  const byId = new Map(loaded.map((product) => [product.id, product]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

const loadPage = async (db: Db, where: SQL | undefined) =>
  toPage(await loadProducts(db, where, PAGE_FETCH));

const TRY_ON_KINDS: Record<NonNullable<ProductQuery['tryOn']>, readonly GarmentKind[]> = {
  true: GARMENT_KINDS,
  top: ['top'],
  lower: ['trousers', 'skirt'],
};

const offersTryOn = (kinds: readonly GarmentKind[]) => sql`exists (select from ${garments}
  where ${garments.id} = ${products.garmentId} and ${inArray(garments.kind, kinds)}
    and ${notInArray(garments.status, [...NO_TRY_ON_STATUSES])})`;

export async function browseProducts(db: Db, query: ProductQuery): Promise<Page<Product>> {
  const { cursor, categoryId, tryOn, q } = query;
  const among = and(
    isListed,
    categoryId ? eq(products.categoryId, categoryId) : undefined,
    tryOn && offersTryOn(TRY_ON_KINDS[tryOn]),
  );
  if (!q) return loadPage(db, and(among, beforeCursor(products.seq, cursor)));

  const hits = await searchHits(db, q, among, cursor);
  const ids = hits.slice(0, PAGE_SIZE).map(({ id }) => id);
  const nextCursor = hits.length > PAGE_SIZE ? hits[PAGE_SIZE - 1].cursor : null;
  return { items: await loadInOrder(db, ids), nextCursor };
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
