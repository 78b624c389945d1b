import { ORDER, type CartEdit, type CartLine } from '@ar-clothing/contract';
import { and, asc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import { prepared } from '../../platform/prepared.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { coverKeySql } from '../catalog/products.ts';
import { isListed, products, variants } from '../catalog/tables.ts';
import { isOpen, orderLines, orders, payments } from '../orders/tables.ts';
import { garments } from '../garments/tables.ts';
import { cartLines } from './tables.ts';

const isOnSale = sql`${isListed} and not ${variants.archived}`;

const heldByOwnPayment = sql`coalesce((
  select ${orderLines.qty} from ${payments}
  join ${orders} on ${orders.paymentRef} = ${payments.ref}
  join ${orderLines} on ${orderLines.orderId} = ${orders.id}
  where ${payments.customerId} = ${cartLines.userId} and ${isOpen}
    and ${orderLines.variantId} = ${cartLines.variantId}), 0)`;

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
      coverKey: coverKeySql,
      unitMinor: products.priceMinor,
      seenUnitMinor: cartLines.seenUnitMinor,
      available: sql<number>`case when ${isOnSale} then ${variants.stock} + ${heldByOwnPayment} else 0 end`,
    })
    .from(cartLines)
    .innerJoin(variants, eq(variants.id, cartLines.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .innerJoin(users, eq(users.id, products.retailerId))
    .leftJoin(garments, eq(garments.id, products.garmentId))
    .where(isOwn)
    .orderBy(asc(cartLines.seq))
    .prepare('cart_lines'),
);

export const loadCartLines = (db: Db, userId: string): Promise<CartLine[]> =>
  linesQuery(db).execute({ userId });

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

/** Takes a paid checkout's units out of the cart; any added since it began stay. */
export async function removeBought(tx: Db, userId: string, paymentRef: string): Promise<void> {
  const isBought = sql`user_id = ${userId} and cart_lines.variant_id = bought.variant_id`;
  await tx.execute(sql`
    with bought as (
      select variant_id, qty from ${orderLines}
      join ${orders} on ${orders.id} = ${orderLines.orderId}
      where ${orders.paymentRef} = ${paymentRef}
    ), emptied as (
      delete from ${cartLines} using bought where ${isBought} and cart_lines.qty <= bought.qty
    )
    update ${cartLines} set qty = cart_lines.qty - bought.qty
    from bought where ${isBought} and cart_lines.qty > bought.qty`);
}
