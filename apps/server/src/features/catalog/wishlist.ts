import { PRODUCT, type WishlistItem } from '@ar-clothing/contract';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { loadProducts, viewProduct } from './products.ts';
import { isListed, products, wishlistItems } from './tables.ts';

/** Newest first. A product that is off sale is left out until it is back. */
const savedItems = (db: Db, userId: string) =>
  db
    .select({ productId: wishlistItems.productId, addedAt: wishlistItems.addedAt })
    .from(wishlistItems)
    .innerJoin(products, eq(products.id, wishlistItems.productId))
    .where(and(eq(wishlistItems.userId, userId), isListed))
    .orderBy(desc(wishlistItems.addedAt));

export async function listWishlist(db: Db, userId: string): Promise<WishlistItem[]> {
  const saved = await savedItems(db, userId);
  const ids = saved.map(({ productId }) => productId);
  const loaded = await loadProducts(db, inArray(products.id, ids), ids.length);
  const byId = new Map(loaded.map((product) => [product.id, product]));
  return saved.flatMap(({ productId, addedAt }) => {
    const product = byId.get(productId);
    return product ? [{ productId, addedAt: addedAt.toISOString(), product }] : [];
  });
}

export async function addToWishlist({ db, clock }: Platform, userId: string, productId: string) {
  await viewProduct(db, productId);
  const others = (await savedItems(db, userId)).filter((item) => item.productId !== productId);
  if (others.length >= PRODUCT.maxWishlisted) {
    throw new ApiError('conflict', `A wishlist holds up to ${PRODUCT.maxWishlisted} products`);
  }
  await db
    .insert(wishlistItems)
    .values({ userId, productId, addedAt: clock.now() })
    .onConflictDoNothing();
}

export async function removeFromWishlist(db: Db, userId: string, productId: string) {
  await db
    .delete(wishlistItems)
    .where(and(eq(wishlistItems.userId, userId), eq(wishlistItems.productId, productId)));
}
