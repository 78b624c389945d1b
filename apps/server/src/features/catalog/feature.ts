import { eq } from 'drizzle-orm';
import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import type { DeletionPart } from '../accounts/deletion.ts';
import { addProductRoutes } from './product-routes.ts';
import { dropOldSaveKeys } from './save-product.ts';
import { products, wishlistItems } from './tables.ts';
import { addWishlistRoutes } from './wishlist-routes.ts';

export const catalogFeature = (platform: Platform): Feature => ({
  routes(api) {
    addProductRoutes(api, platform);
    addWishlistRoutes(api, platform);
  },
  sweeps: [() => dropOldSaveKeys(platform)],
});

export const catalogDeletion: DeletionPart = {
  async onRequest(tx, { id }) {
    await tx.update(products).set({ status: 'archived' }).where(eq(products.retailerId, id));
  },
  async onErase(tx, { id }) {
    await tx.delete(wishlistItems).where(eq(wishlistItems.userId, id));
  },
};
