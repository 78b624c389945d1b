import { and, eq, gt, sql } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { isOnSale } from '../cart/cart.ts';
import { products, variants } from '../catalog/tables.ts';
import { outOfStock } from './stock.ts';
import { isOpen, orderLines, orders, payments, type PaymentRow } from './tables.ts';

/** A payment that its customer may still make: it is open, and all that it buys is still sold. */
export async function reopenPayment({ db, clock }: Platform, ref: string): Promise<PaymentRow> {
  const [open] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.ref, ref), isOpen, gt(payments.expiresAt, clock.now())));
  if (!open) throw new ApiError('conflict', 'This order is no longer waiting for payment');

  const gone = await db
    .select({
      variantId: orderLines.variantId,
      name: orderLines.nameSnapshot,
      size: orderLines.size,
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .innerJoin(variants, eq(variants.id, orderLines.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(eq(orders.paymentRef, ref), sql`not (${isOnSale})`));
  if (gone.length > 0) throw outOfStock(gone.map((line) => ({ ...line, available: 0 })));
  return open;
}
