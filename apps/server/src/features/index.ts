import type { Feature } from '../platform/feature.ts';
import type { Platform } from '../platform/platform.ts';
import { accountsPage, approvalsPage } from './accounts/approval-pages.tsx';
import type { DeletionPart } from './accounts/deletion.ts';
import { deletionsPage } from './accounts/deletions-page.tsx';
import { accountsFeature } from './accounts/feature.ts';
import type { GoogleTrust } from './accounts/google.ts';
import { decisionsDeletion } from './admin/decisions.tsx';
import { adminFeature } from './admin/feature.ts';
import type { OfficePage } from './admin/office-page.tsx';
import { cartDeletion, cartFeature } from './cart/feature.ts';
import { categoriesPage } from './catalog/categories-page.tsx';
import { catalogDeletion } from './catalog/deletion.ts';
import { catalogFeature } from './catalog/feature.ts';
import { listingsPage } from './catalog/listings-page.tsx';
import { shopWindow } from './catalog/pictures.ts';
import { dashboardFeature } from './dashboard/feature.ts';
import { deliveriesPage } from './deliveries/back-office.tsx';
import { carrier } from './deliveries/carrier.ts';
import { deliveriesDeletion, deliveriesFeature } from './deliveries/feature.ts';
import { movePickup } from './deliveries/order-hooks.ts';
import { garmentsFeature } from './garments/feature.ts';
import type { TryOnService } from './garments/service.ts';
import { openWorkshop } from './garments/workshop.ts';
import { listingFeature } from './listing/feature.ts';
import { tellRetailer } from './listing/notices.ts';
import { liveFeature } from './live/feature.ts';
import { mediaDeletion, swapAvatar } from './media/avatars.ts';
import { mediaFeature } from './media/feature.ts';
import { notificationsDeletion, notificationsFeature } from './notifications/feature.ts';
import { ordersDeletion } from './orders/deletion.ts';
import { ordersFeature } from './orders/feature.ts';
import { ordersPage } from './orders/orders-page.tsx';
import { refundsPage } from './orders/refunds-page.tsx';
import type { SafePay } from './orders/safepay.ts';
import { uncheckedPaymentsPage } from './orders/unchecked-page.tsx';
import { statusFeature, type GoogleStandInFor } from './status/feature.ts';
import { shoppersAreWaiting, tryOnDeletion, tryOnFeature } from './tryon/feature.ts';

/** What differs between a sandbox and a live shop, beyond the platform. */
export interface Services {
  google: GoogleTrust;
  safePay: SafePay;
  tryOn: TryOnService;
  googleStandInFor: GoogleStandInFor;
}

/** Every feature of the shop. Sweeps run in this order. */
export function createFeatures(platform: Platform, services: Services): Feature[] {
  const desk = { ...platform, carrier };
  // The catalogue comes last, since variants are always locked last.
  const trade = [ordersDeletion(desk), deliveriesDeletion(platform), catalogDeletion];
  const deletionParts: DeletionPart[] = [
    cartDeletion,
    ...trade,
    notificationsDeletion,
    tryOnDeletion,
    decisionsDeletion,
    mediaDeletion(platform),
  ];
  const officePages: OfficePage[] = [
    approvalsPage(platform),
    deliveriesPage(platform),
    ordersPage(desk),
    refundsPage(platform),
    uncheckedPaymentsPage(platform),
    listingsPage(platform),
    categoriesPage(platform),
    accountsPage(platform, trade),
    deletionsPage(platform),
  ];
  const workshop = openWorkshop(platform, services.tryOn, tellRetailer(platform));

  return [
    statusFeature(platform, services.googleStandInFor),
    liveFeature,
    catalogFeature(platform),
    listingFeature(platform),
    cartFeature(platform),
    ordersFeature(desk, services.safePay),
    deliveriesFeature(platform),
    dashboardFeature(platform),
    notificationsFeature(platform),
    tryOnFeature(platform, services.tryOn, workshop),
    garmentsFeature(platform, workshop, () => shoppersAreWaiting(platform)),
    accountsFeature(platform, services.google, deletionParts, {
      onAvatarChosen: swapAvatar(platform),
      onPickupSaved: (...saved) => movePickup(platform, ...saved),
    }),
    adminFeature(platform, officePages),
    // Last, so that its sweep removes the files that the others have just let go of.
    mediaFeature(platform, shopWindow(platform)),
  ];
}
