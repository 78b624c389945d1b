import type { ShopConfig } from '@ar-clothing/contract';
import type { Feature } from '../platform/feature.ts';
import type { Platform } from '../platform/platform.ts';
import { approvalsPage, deletionsPage } from './accounts/back-office.tsx';
import type { DeletionPart } from './accounts/deletion.ts';
import { accountsFeature } from './accounts/feature.ts';
import type { GoogleTrust } from './accounts/google.ts';
import { adminFeature } from './admin/feature.ts';
import type { OfficePage } from './admin/office-page.tsx';
import { catalogDeletion, catalogFeature } from './catalog/feature.ts';
import { liveFeature } from './live/feature.ts';
import { mediaFeature } from './media/feature.ts';
import { notificationsDeletion, notificationsFeature } from './notifications/feature.ts';
import { statusFeature } from './status/feature.ts';
import { tryOnDeletion, tryOnFeature } from './tryon/feature.ts';
import type { TryOnService } from './tryon/service.ts';

/** What differs between a sandbox and a live shop, beyond the platform. */
export interface Services {
  google: GoogleTrust;
  tryOn: TryOnService;
  googleStandIn: ShopConfig['googleStandIn'];
}

/** Every feature of the shop. Sweeps run in this order. */
export function createFeatures(platform: Platform, services: Services): Feature[] {
  const deletionParts: DeletionPart[] = [catalogDeletion, notificationsDeletion, tryOnDeletion];
  const officePages: OfficePage[] = [approvalsPage(platform), deletionsPage(platform)];

  return [
    statusFeature(platform, services.googleStandIn),
    liveFeature,
    catalogFeature(platform),
    notificationsFeature(platform),
    tryOnFeature(platform, services.tryOn),
    accountsFeature(platform, services.google, deletionParts),
    adminFeature(platform, officePages),
    // Last, so that its sweep removes the files that the others have just let go of.
    mediaFeature(platform),
  ];
}
