import type { ShopConfig } from '@ar-clothing/contract';
import type { Feature } from '../platform/feature.ts';
import type { Platform } from '../platform/platform.ts';
import { approvalsPage, deletionsPage } from './accounts/back-office.tsx';
import type { DeletionPart } from './accounts/deletion.ts';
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
import { garmentsFeature } from './garments/feature.ts';
import type { TryOnService } from './garments/service.ts';
import { openWorkshop } from './garments/workshop.ts';
import { liveFeature } from './live/feature.ts';
import { mediaFeature } from './media/feature.ts';
import { notificationsDeletion, notificationsFeature } from './notifications/feature.ts';
import { ordersDeletion } from './orders/deletion.ts';
import { ordersFeature } from './orders/feature.ts';
import { ordersPage } from './orders/orders-page.tsx';
import { refundsPage } from './orders/refunds-page.tsx';
import type { SafePay } from './orders/safepay.ts';
import { uncheckedPaymentsPage } from './orders/unchecked-page.tsx';
import { statusFeature } from './status/feature.ts';
import { shoppersAreWaiting, tryOnDeletion, tryOnFeature } from './tryon/feature.ts';

/** What differs between a sandbox and a live shop, beyond the platform. */
export interface Services {
  google: GoogleTrust;
  safePay: SafePay;
  tryOn: TryOnService;
  googleStandIn: ShopConfig['googleStandIn'];
}

/** Every feature of the shop. Sweeps run in this order. */
export function createFeatures(platform: Platform, services: Services): Feature[] {
  const desk = { ...platform, carrier };
  const deletionParts: DeletionPart[] = [
    cartDeletion,
    ordersDeletion(desk),
    deliveriesDeletion(platform),
    // After orders and deliveries, since variants are always locked last.
    catalogDeletion,
    notificationsDeletion,
    tryOnDeletion,
    decisionsDeletion,
  ];
  const officePages: OfficePage[] = [
    approvalsPage(platform),
    deliveriesPage(platform),
    ordersPage(desk),
    refundsPage(platform),
    uncheckedPaymentsPage(platform),
    listingsPage(platform),
    categoriesPage(platform),
    deletionsPage(platform),
  ];
  const workshop = openWorkshop(platform, services.tryOn);

  return [
    statusFeature(platform, services.googleStandIn),
    liveFeature,
    catalogFeature(platform),
    cartFeature(platform),
    ordersFeature(desk, services.safePay),
    deliveriesFeature(platform),
    dashboardFeature(platform),
    notificationsFeature(platform),
    tryOnFeature(platform, services.tryOn, workshop),
    garmentsFeature(platform, workshop, () => shoppersAreWaiting(platform)),
    accountsFeature(platform, services.google, deletionParts),
    adminFeature(platform, officePages),
    // Last, so that its sweep removes the files that the others have just let go of.
    mediaFeature(platform, shopWindow(platform)),
  ];
}
