import { enforceAccess } from './features/accounts/access.ts';
import { seedCategories } from './features/catalog/categories.ts';
import type { Feature } from './platform/feature.ts';
import { createApi, type Api } from './platform/http/api.ts';
import { serveOpenApi } from './platform/http/openapi.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import type { Platform } from './platform/platform.ts';
import { dropSpentRateCounters } from './platform/rate-limit.ts';
import { createSweeper } from './platform/sweeper.ts';

export interface Shop {
  /** Not listening yet. */
  api: Api;
  /** Every route of the features, as "GET /path". */
  routes: string[];
  sweep(): Promise<void>;
  /** Starts taking jobs and sweeping. */
  work(): Promise<void>;
  /** Finishes the requests, sweep and jobs that are under way. */
  close(): Promise<void>;
}

/** Puts features together into an API and a worker; a process may run either or both. */
export async function openShop(platform: Platform, features: Feature[]): Promise<Shop> {
  const { db, queue, log } = platform;
  const workers = features.flatMap((feature) => feature.workers ?? []);
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
  const sweeper = createSweeper([...sweeps, () => dropSpentRateCounters(platform)], log);

  await seedCategories(db);
  for (const { kind } of workers) await queue.declare(kind);
  for (const feature of features) await feature.open?.();

  const api = await createApi(platform);
  await serveOpenApi(api);
  await serveWebApp(api);
  enforceAccess(api, platform);
  const routes: string[] = [];
  api.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routes.push(`${method} ${url}`);
  });
  for (const feature of features) await feature.routes?.(api);

  return {
    api,
    routes,
    sweep: sweeper.sweep,
    async work() {
      for (const feature of features) await feature.start?.();
      for (const worker of workers) await queue.work(worker);
      sweeper.start();
    },
    async close() {
      await api.close();
      await sweeper.stop();
      await Promise.all([queue.close(), ...features.map((feature) => feature.stop?.())]);
    },
  };
}
