import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { lockUser } from '../accounts/users.ts';
import { notify } from '../notifications/notify.ts';
import { announceListing } from './announcements.ts';
import { viewProduct } from './products.ts';
import { isListed, products, type ProductRow } from './tables.ts';

export const isTakenDown = isNotNull(products.takenDownReason);

export function checkNotTakenDown({ takenDownReason }: ProductRow): void {
  if (takenDownReason === null) return;
  const message = `This product was taken down, and only our staff can put it back. Reason: ${takenDownReason}`;
  throw new ApiError('conflict', message);
}

/** Takes turns with the retailer's own saves, and changes the product if it is still as expected. */
async function changeIf(tx: Db, id: string, expected: SQL, change: Partial<ProductRow>) {
  const [found] = await tx.select().from(products).where(eq(products.id, id));
  if (!found) throw notFound('product');
  const retailer = await lockUser(tx, found.retailerId);
  const [row] = await tx
    .update(products)
    .set(change)
    .where(and(eq(products.id, id), expected))
    .returning();
  if (!row) throw new ApiError('conflict', 'That listing has changed since. Look at it again');
  return { row, retailer };
}

const tellRetailer = ({ clock }: Platform, tx: Db, row: ProductRow, title: string, body: string) =>
  notify(tx, clock.now(), {
    userId: row.retailerId,
    kind: 'listing',
    title,
    body,
    data: { productId: row.id },
  });

/** Makes a listed product a draft that its retailer can edit but not publish. */
export const takeDown = (platform: Platform, id: string, reason: string) =>
  platform.db.transaction(async (tx) => {
    const { row } = await changeIf(tx, id, isListed, { status: 'draft', takenDownReason: reason });
    await tellRetailer(platform, tx, row, 'A listing was taken down', `${row.name}: ${reason}`);
    return viewProduct(tx, id, row.retailerId);
  });

/** It goes on sale again, unless its retailer has archived it or left it incomplete meanwhile. */
export const putBack = (platform: Platform, id: string) =>
  platform.db.transaction(async (tx) => {
    const { row, retailer } = await changeIf(tx, id, isTakenDown, { takenDownReason: null });
    const product = await viewProduct(tx, id, row.retailerId);
    const isComplete = product.variants.length > 0 && product.coverKey !== null;
    const goesOnSale = isComplete && row.status === 'draft' && retailer.approval === 'approved';
    if (goesOnSale) {
      await tx.update(products).set({ status: 'active' }).where(eq(products.id, id));
      await announceListing(platform, tx, row, row.priceMinor);
    }
    const news = goesOnSale ? 'is on sale again' : 'can be published again';
    await tellRetailer(platform, tx, row, 'A listing was put back', `${row.name} ${news}.`);
    return { product, goesOnSale };
  });
