import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../platform/database.ts';
import { stockHolds } from './tables.ts';

/** For a query of `variants`: the units that go back on sale if their checkouts are not paid. */
export const heldSql = sql<number>`(
  select coalesce(sum(hold.qty - hold.withdrawn), 0)::int from ${stockHolds} hold
  where hold.variant_id = variants.id)`;

/** Locks the matching holds in one order, so that a payment and a product's save never deadlock. */
const inLockOrder = (where: SQL) => sql`(payment_ref, variant_id) in (
  select payment_ref, variant_id from ${stockHolds} where ${where}
  order by variant_id, payment_ref for update)`;

/** For locked sizes that their retailer has just taken off sale. */
export async function withdrawHolds(tx: Db, variantIds: string[]): Promise<void> {
  if (variantIds.length === 0) return;
  await tx
    .update(stockHolds)
    .set({ withdrawn: sql`${stockHolds.qty}` })
    .where(inLockOrder(inArray(stockHolds.variantId, variantIds)));
}

/** Gives the holds that these payments had. */
export const endHolds = (tx: Db, paymentRefs: string[]) =>
  tx
    .delete(stockHolds)
    .where(inLockOrder(inArray(stockHolds.paymentRef, paymentRefs)))
    .returning();
