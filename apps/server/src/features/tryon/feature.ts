import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import type { DeletionPart } from '../accounts/deletion.ts';
import type { TryOnService } from '../garments/service.ts';
import type { Workshop } from '../garments/workshop.ts';
import { createPresence } from './presence.ts';
import { deleteAllJobs, dropExpiredJobs, timeOutJobs } from './records.ts';
import { addJobRoutes } from './routes.ts';
import { isOpen, tryOnJobs } from './tables.ts';
import { renderWorker } from './worker.ts';

export function tryOnFeature(
  platform: Platform,
  service: TryOnService,
  workshop: Workshop,
): Feature {
  const presence = createPresence(platform);
  return {
    routes: (api) => addJobRoutes(api, platform, service),
    workers: [renderWorker(platform, workshop, presence)],
    sweeps: [() => timeOutJobs(platform), () => dropExpiredJobs(platform)],
    start: presence.start,
    stop: presence.stop,
  };
}

export const shoppersAreWaiting = async ({ db, clock }: Platform) =>
  (await db.$count(tryOnJobs, isOpen(clock.now()))) > 0;

export const tryOnDeletion: DeletionPart = { onRequest: (tx, { id }) => deleteAllJobs(tx, id) };
