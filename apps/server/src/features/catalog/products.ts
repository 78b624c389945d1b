import {
  GARMENT_KINDS,
  mediaPath,
  NO_TRY_ON_STATUSES,
  PAGE_SIZE,
  type GarmentKind,
  type ListPage,
  type Product,
  type ProductQuery,
  type ProductStatus,
  type Variant,
} from '@ar-clothing/contract';
import {
  and,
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
import { prepared } from '../../platform/prepared.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { garments } from '../garments/tables.ts';
import { cursorAfter, searchHits } from './search.ts';
import { isListed, products, variants } from './tables.ts';

const { searchTerms: _, ...productColumns } = getTableColumns(products);
const { imageKey, kind, sleeve, length, status, problem, cutoutKey, collar } = garments;
const garmentColumns = { imageKey, kind, sleeve, length, status, problem, cutoutKey, collar };

/** Needs `garments` left-joined. */
export const coverKeySql = sql<
  string | null
>`coalesce(${products.photoKeys}[1], ${garments.imageKey})`;

const sizesSql = sql<Variant[]>`(
  select coalesce(json_agg(json_build_object(
    'id', v.id, 'productId', v.product_id, 'size', v.size, 'stock', v.stock) order by v.sort), '[]')
  from ${variants} v where v.product_id = ${products.id} and not v.archived)`;

const selectProducts = (db: Db, where: SQL | undefined) =>
  db
    .select({
      ...productColumns,
      shopName: shopNameSql,
      coverKey: coverKeySql,
      tryOn: garmentColumns,
      variants: sizesSql,
    })
    .from(products)
    .innerJoin(users, eq(users.id, products.retailerId))
    .leftJoin(garments, eq(garments.id, products.garmentId))
    .where(where);

type Selected = Awaited<ReturnType<typeof selectProducts>>[number];

const toProduct = (row: Selected): Product & { seq: number } => ({
  ...row,
  tryOnImageUrl:
    row.tryOn && !NO_TRY_ON_STATUSES.includes(row.tryOn.status)
      ? mediaPath(row.tryOn.imageKey)
      : null,
  photos: row.photoKeys.map((key) => mediaPath(key)),
  createdAt: row.createdAt.toISOString(),
});

/** The newest products that match. */
export const loadProducts = async (db: Db, where: SQL | undefined, limit: number) =>
  (await selectProducts(db, where).orderBy(desc(products.seq)).limit(limit)).map(toProduct);

const productsById = prepared((db) =>
  selectProducts(db, sql`${products.id} = any(${sql.placeholder('ids')})`).prepare(
    'products_by_id',
  ),
);

export async function loadInOrder(db: Db, ids: string[]): Promise<Product[]> {
  if (ids.length === 0) return [];
  const rows = await productsById(db).execute({ ids });
  const byId = new Map(rows.map((row) => [row.id, toProduct(row)]));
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

export async function browseProducts(db: Db, query: ProductQuery): Promise<ListPage<Product>> {
  const { cursor, categoryId, tryOn, q } = query;
  const wearable = tryOn && offersTryOn(TRY_ON_KINDS[tryOn]);
  if (!q) {
    const inCategory = categoryId ? eq(products.categoryId, categoryId) : undefined;
    return loadPage(db, and(isListed, inCategory, wearable, beforeCursor(products.seq, cursor)));
  }

  const hits = await searchHits(db, query, wearable);
  const ids = hits.slice(0, PAGE_SIZE).map(({ id }) => id);
  const nextCursor = hits.length > PAGE_SIZE ? cursorAfter(hits[PAGE_SIZE - 1]) : null;
  return { items: await loadInOrder(db, ids), nextCursor };
}

export const listOwnProducts = (
  db: Db,
  retailerId: string,
  { cursor, status }: { cursor?: string; status?: ProductStatus },
): Promise<ListPage<Product>> =>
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
