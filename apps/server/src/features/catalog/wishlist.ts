import { PAGE_SIZE, PRODUCT, type Wishlist, type WishlistQuery } from '@ar-clothing/contract';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { loadInOrder, viewProduct } from './products.ts';
import { isListed, products, wishlistItems } from './tables.ts';

/** Newest first. A product that is off sale is left out until it is back. */
const savedItems = (db: Db, userId: string) =>
  db
    .select({ productId: wishlistItems.productId, addedAt: wishlistItems.addedAt })
    .from(wishlistItems)
    .innerJoin(products, eq(products.id, wishlistItems.productId))
    .where(and(eq(wishlistItems.userId, userId), isListed))
    .orderBy(desc(wishlistItems.addedAt), desc(wishlistItems.productId));

type Saved = Awaited<ReturnType<typeof savedItems>>[number];

/** Sorts as the list does, so it leads on even when its own product has since been removed. */
const cursorOf = ({ addedAt, productId }: Saved) =>
  `${addedAt.getTime()}_${productId.replaceAll('-', '')}`;

export async function listWishlist(
  db: Db,
  userId: string,
  { cursor, limit = cursor === undefined ? undefined : PAGE_SIZE }: WishlistQuery,
): Promise<Wishlist> {
  const saved = await savedItems(db, userId);
  const rest = cursor ? saved.filter((item) => cursorOf(item) < cursor) : saved;
  const page = rest.slice(0, limit);
  const addedAt = new Map(page.map((item) => [item.productId, item.addedAt.toISOString()]));
  const loaded = await loadInOrder(db, [...addedAt.keys()]);
  return {
    items: loaded.map((product) => ({
      productId: product.id,
      addedAt: addedAt.get(product.id)!,
      product,
    })),
    nextCursor: rest.length > page.length ? cursorOf(page[page.length - 1]) : null,
    productIds: limit && !cursor ? saved.map(({ productId }) => productId) : undefined,
  };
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
