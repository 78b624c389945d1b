import type { Platform } from '../../platform/platform.ts';
import { hostEngine, type EngineHost } from './engine-host.ts';
import { isOffered, type OnWithdrawn } from './outcome.ts';
import { createGarmentReader, type GarmentReader } from './read.ts';
import type { StandIn, TryOnService } from './service.ts';

/** What the two workers of one process share: one checks garments, the other renders try-ons. */
export interface Workshop {
  host: EngineHost;
  /** Gives nothing for a garment that shoppers are not offered. */
  readGarment: GarmentReader;
  readAnyGarment: GarmentReader;
  onWithdrawn: OnWithdrawn;
  standIn(): StandIn | undefined;
}

export function openWorkshop(
  platform: Platform,
  service: TryOnService,
  onWithdrawn: OnWithdrawn,
): Workshop {
  const host = hostEngine(platform, service);
  const readAnyGarment = createGarmentReader(platform, host, onWithdrawn);
  return {
    host,
    async readGarment(id) {
      const garment = await readAnyGarment(id);
      return garment && isOffered(garment) ? garment : undefined;
    },
    readAnyGarment,
    onWithdrawn,
    standIn: () => service.standIn?.(),
  };
}
