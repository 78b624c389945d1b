import { eq, sql } from 'drizzle-orm';
import type { Platform } from '../../platform/platform.ts';
import { prepared } from '../../platform/prepared.ts';
import { garments } from '../garments/tables.ts';
import type { ShopWindow } from '../media/feature.ts';
import { products } from './tables.ts';

const key = sql.placeholder('key');
const standing = { status: products.status, firstPublishedAt: products.firstPublishedAt };

const productsShowing = prepared((db) =>
  db
    .select(standing)
    .from(products)
    .where(sql`${products.photoKeys} @> array[${key}::text]`)
    .unionAll(
      db
        .select(standing)
        .from(garments)
        .innerJoin(products, eq(products.garmentId, garments.id))
        .where(sql`${key} in (${garments.imageKey}, ${garments.cutoutKey})`),
    )
    .prepare('products_showing'),
);

/**
 * A picture is public while a listed product shows it. After that, customers still see it in their
 * carts and orders. One that was only uploaded, or is in a product never published, is not shown.
 */
export const shopWindow =
  ({ db }: Platform): ShopWindow =>
  async (file, viewer) => {
    const showing = await productsShowing(db).execute({ key: file.key });
    if (showing.some(({ status }) => status === 'active')) return 'anyone';
    const wasOnSale =
      showing.length > 0
        ? showing.some(({ firstPublishedAt }) => firstPublishedAt)
        : file.expiresAt === null;
    return wasOnSale && viewer?.role === 'customer' ? 'viewer' : undefined;
  };
