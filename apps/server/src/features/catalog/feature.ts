import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import { announcers } from './announcements.ts';
import { addProductRoutes } from './product-routes.ts';
import { dropOldSaveKeys } from './save-product.ts';
import { refreshStaleTerms } from './search-terms.ts';
import { addWishlistRoutes } from './wishlist-routes.ts';

export const catalogFeature = (platform: Platform): Feature => ({
  routes(api) {
    addProductRoutes(api, platform);
    addWishlistRoutes(api, platform);
  },
  workers: announcers(platform),
  sweeps: [() => dropOldSaveKeys(platform), () => refreshStaleTerms(platform.db)],
});
