import { eq, inArray } from 'drizzle-orm';
import type { DeletionPart } from '../accounts/deletion.ts';
import { discardMedia } from '../media/store.ts';
import { media } from '../media/tables.ts';
import { products, productSaves, variants, wishlistItems } from './tables.ts';

export const catalogDeletion: DeletionPart = {
  async onRequest(tx, { id }) {
    await tx.update(products).set({ status: 'archived' }).where(eq(products.retailerId, id));
  },

  async onErase(tx, { id, role }) {
    await tx.delete(wishlistItems).where(eq(wishlistItems.userId, id));
    if (role !== 'retailer') return;
    const own = tx.select({ id: products.id }).from(products).where(eq(products.retailerId, id));
    for (const table of [wishlistItems, productSaves, variants]) {
      await tx.delete(table).where(inArray(table.productId, own));
    }
    await tx.delete(products).where(eq(products.retailerId, id));
    // Garments go with their images. This also takes pictures that no product uses any longer.
    await discardMedia(tx, eq(media.ownerId, id));
  },
};
