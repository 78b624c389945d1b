import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import { endOverdueChecks, queueAllChecks } from './check.ts';
import { dropOldDrafts } from './drafts.ts';
import { warmUp } from './preview.ts';
import { addGarmentRoutes } from './routes.ts';
import { checkGarmentWorker } from './worker.ts';
import type { Workshop } from './workshop.ts';

export function garmentsFeature(
  platform: Platform,
  workshop: Workshop,
  shoppersAreWaiting: () => Promise<boolean>,
): Feature {
  const { host } = workshop;
  return {
    routes: (api) => addGarmentRoutes(api, platform),
    workers: [checkGarmentWorker(platform, workshop, shoppersAreWaiting)],
    sweeps: [
      () => endOverdueChecks(platform),
      () => dropOldDrafts(platform),
      host.forgetDeletedPhotos,
    ],
    async start() {
      await queueAllChecks(platform);
      await warmUp(platform, host);
    },
    stop: host.stop,
  };
}
