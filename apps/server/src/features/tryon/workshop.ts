import type { EngineHost } from './engine-host.ts';
import type { GarmentReader } from './garments/read.ts';
import type { StandIn } from './service.ts';

/** What the two workers of one process share. */
export interface Workshop {
  host: EngineHost;
  readGarment: GarmentReader;
  standIn(): StandIn | undefined;
}
