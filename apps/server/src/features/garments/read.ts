import { ENGINE_VERSION, TryOnFailure } from '@ar-clothing/tryon';
import type { Platform } from '../../platform/platform.ts';
import { storeBriefly } from '../media/store.ts';
import type { EngineHost } from './engine-host.ts';
import { findGarment, saveOutcome, type OwnedGarment } from './outcome.ts';

/** Gives a garment as this version of the engine reads it, reading it first where that is due. */
export type GarmentReader = (id: string) => Promise<OwnedGarment | undefined>;

const NOT_READ = {
  problem: null,
  readingKey: null,
  cutoutKey: null,
  previewKey: null,
  collar: null,
};

export function createGarmentReader(platform: Platform, host: EngineHost): GarmentReader {
  const underWay = new Map<string, ReturnType<GarmentReader>>();

  async function read({ imageKey, ownerId, kind, sleeve, length }: OwnedGarment) {
    try {
      const image = await platform.files.read(imageKey);
      const { stored, cutout, collar } = await host.readGarment(image, { kind, sleeve, length });
      const [readingKey, cutoutKey] = await Promise.all([
        storeBriefly(platform, { bytes: stored, extension: 'bin' }, ownerId, 'garment_reading'),
        storeBriefly(platform, { bytes: cutout, extension: 'png' }, ownerId, 'garment_cutout'),
      ]);
      return { status: 'ready', readingKey, cutoutKey, collar } as const;
    } catch (error) {
      if (!(error instanceof TryOnFailure)) throw error;
      return { status: 'unusable', problem: error.message } as const;
    }
  }

  async function readIfDue(id: string) {
    const garment = await findGarment(platform, id);
    if (!garment || garment.engineVersion === ENGINE_VERSION) return garment;
    const outcome = { ...NOT_READ, ...(await read(garment)), engineVersion: ENGINE_VERSION };
    await saveOutcome(platform, garment, outcome);
    return findGarment(platform, id);
  }

  // A job and the background check often want the same new garment at the same moment.
  return (id) => {
    const reading = underWay.get(id) ?? readIfDue(id).finally(() => underWay.delete(id));
    underWay.set(id, reading);
    return reading;
  };
}
