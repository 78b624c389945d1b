import { ORDER, priceCart, type Cart, type CartEdit, type CartLine } from '@ar-clothing/contract';
import { and, asc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { prepared } from '../../platform/prepared.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { endHolds } from '../catalog/holds/holds.ts';
import { stockHolds } from '../catalog/holds/tables.ts';
import { coverKeySql } from '../catalog/products.ts';
import { isListed, products, variants } from '../catalog/tables.ts';
import { garments } from '../garments/tables.ts';
import { cartLines } from './tables.ts';

export const isOnSale = sql`${isListed} and not ${variants.archived}`;

const isOwn = eq(cartLines.userId, sql.placeholder('userId'));
const isThisLine = and(isOwn, eq(cartLines.variantId, sql.placeholder('variantId')));

const linesQuery = prepared((db) =>
  db
    .select({
      id: cartLines.id,
      userId: cartLines.userId,
      variantId: cartLines.variantId,
      qty: cartLines.qty,
      productId: products.id,
      retailerId: products.retailerId,
      shopName: shopNameSql,
      name: products.name,
      size: variants.size,
      colour: products.colour,
      coverKey: coverKeySql,
      unitMinor: products.priceMinor,
      seenUnitMinor: cartLines.seenUnitMinor,
      available: sql<number>`case when ${isOnSale} then ${variants.stock} + coalesce(${stockHolds.qty}, 0) else 0 end`,
    })
    .from(cartLines)
    .innerJoin(variants, eq(variants.id, cartLines.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .innerJoin(users, eq(users.id, products.retailerId))
    .leftJoin(garments, eq(garments.id, products.garmentId))
    .leftJoin(
      stockHolds,
      and(eq(stockHolds.variantId, variants.id), eq(stockHolds.customerId, cartLines.userId)),
    )
    .where(isOwn)
    .orderBy(asc(cartLines.seq))
    .prepare('cart_lines'),
);

export const loadCart = async ({ settings }: Platform, db: Db, userId: string) =>
  priceCart<CartLine>(await linesQuery(db).execute({ userId }), settings.deliveryFeeMinor);

const holdsQuery = prepared((db) =>
  db
    .select()
    .from(stockHolds)
    .where(eq(stockHolds.customerId, sql.placeholder('userId')))
    .prepare('cart_holds'),
);

export async function viewCart(platform: Platform, userId: string): Promise<Cart> {
  // Holds first: a payment that lands in between then leaves no bought unit looking unbought.
  const holds = await holdsQuery(platform.db).execute({ userId });
  return { ...(await loadCart(platform, platform.db, userId)), holds };
}

const offerQuery = prepared((db) =>
  db
    .select({
      priceMinor: products.priceMinor,
      isOnSale: sql<boolean>`${isOnSale}`,
      lineId: cartLines.id,
      lineCount: db.$count(cartLines, isOwn),
    })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .leftJoin(cartLines, isThisLine)
    .where(eq(variants.id, sql.placeholder('variantId')))
    .prepare('cart_offer'),
);

/** More units than are in stock are kept and flagged, so that an edit made offline is not lost. */
export async function setCartLine(db: Db, userId: string, variantId: string, edit: CartEdit) {
  if (edit.qty === 0) {
    await db
      .delete(cartLines)
      .where(and(eq(cartLines.userId, userId), eq(cartLines.variantId, variantId)));
    return;
  }

  const [found] = await offerQuery(db).execute({ userId, variantId });
  if (!found?.lineId) {
    if (!found?.isOnSale) throw notFound('item');
    if (found.lineCount >= ORDER.maxCartLines) {
      throw new ApiError('conflict', `A cart holds up to ${ORDER.maxCartLines} different items`);
    }
  }
  await db
    .insert(cartLines)
    .values({ seenUnitMinor: found.priceMinor, ...edit, userId, variantId })
    .onConflictDoUpdate({ target: [cartLines.userId, cartLines.variantId], set: edit });
}

/** Ends a paid checkout's holds, and takes their units out of the cart; any added since stay. */
export async function removeBought(tx: Db, paymentRef: string): Promise<void> {
  // Locking the lines makes `rest` count an edit that commits meanwhile.
  await tx.execute(sql`
    with bought as ${endHolds(tx, [paymentRef])}, counted as (
      select line.id, line.qty - bought.qty as rest from ${cartLines} line
      join bought on bought.customer_id = line.user_id and bought.variant_id = line.variant_id
      for update of line
    ), emptied as (
      delete from ${cartLines} using counted where cart_lines.id = counted.id and rest <= 0
    )
    update ${cartLines} set qty = rest from counted where cart_lines.id = counted.id and rest > 0`);
}
