import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import type { DeletionPart } from '../accounts/deletion.ts';
import { hostEngine } from './engine-host.ts';
import { endOverdueChecks, queueAllChecks } from './garments/check.ts';
import { warmUp } from './garments/preview.ts';
import { createGarmentReader } from './garments/read.ts';
import { addGarmentRoutes } from './garments/routes.ts';
import { checkGarmentWorker } from './garments/worker.ts';
import { createPresence } from './jobs/capacity.ts';
import { deleteAllJobs, dropExpiredJobs, timeOutJobs } from './jobs/records.ts';
import { addJobRoutes } from './jobs/routes.ts';
import { renderWorker } from './jobs/worker.ts';
import type { TryOnService } from './service.ts';
import type { Workshop } from './workshop.ts';

export function tryOnFeature(platform: Platform, service: TryOnService): Feature {
  const host = hostEngine(platform, service);
  const presence = createPresence(platform);
  const workshop: Workshop = {
    host,
    readGarment: createGarmentReader(platform, host),
    standIn: () => service.standIn?.(),
  };

  return {
    routes(api) {
      addJobRoutes(api, platform, service);
      addGarmentRoutes(api, platform);
    },
    workers: [renderWorker(platform, workshop, presence), checkGarmentWorker(platform, workshop)],
    sweeps: [
      () => timeOutJobs(platform),
      () => dropExpiredJobs(platform),
      () => endOverdueChecks(platform),
      host.forgetDeletedPhotos,
    ],
    async start() {
      await presence.start();
      await queueAllChecks(platform);
      await warmUp(platform, host);
    },
    async stop() {
      await Promise.all([host.stop(), presence.stop()]);
    },
  };
}

export const tryOnDeletion: DeletionPart = { onRequest: (tx, { id }) => deleteAllJobs(tx, id) };
