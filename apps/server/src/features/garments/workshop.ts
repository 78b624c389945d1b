import type { Platform } from '../../platform/platform.ts';
import { hostEngine, type EngineHost } from './engine-host.ts';
import { createGarmentReader, type GarmentReader } from './read.ts';
import type { StandIn, TryOnService } from './service.ts';

/** What the two workers of one process share: one checks garments, the other renders try-ons. */
export interface Workshop {
  host: EngineHost;
  readGarment: GarmentReader;
  standIn(): StandIn | undefined;
}

export function openWorkshop(platform: Platform, service: TryOnService): Workshop {
  const host = hostEngine(platform, service);
  return {
    host,
    readGarment: createGarmentReader(platform, host),
    standIn: () => service.standIn?.(),
  };
}
