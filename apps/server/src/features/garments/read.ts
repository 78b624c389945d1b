import type { GarmentConcern } from '@ar-clothing/contract';
import { ENGINE_VERSION, GarmentRefusal, type GarmentTracing } from '@ar-clothing/tryon';
import sharp from 'sharp';
import type { Platform } from '../../platform/platform.ts';
import { storeBriefly } from '../media/store.ts';
import type { EngineHost } from './engine-host.ts';
import {
  findGarment,
  saveOutcome,
  type OnWithdrawn,
  type Outcome,
  type OwnedGarment,
} from './outcome.ts';
import { settledChoices } from './request.ts';

/** Gives a garment as this version of the engine reads it, reading it first where that is due. */
export type GarmentReader = (id: string) => Promise<OwnedGarment | undefined>;

const NOT_READ = {
  problem: null,
  remedy: null,
  tracing: null,
  readingKey: null,
  cutoutKey: null,
  maskKey: null,
  previewKey: null,
  collar: null,
};

const asProblem = ({ message, remedy }: GarmentConcern) => ({ problem: message, remedy });

/** The editor lays a ground over what is left out, so it needs the mask the other way round. */
async function invert(mask: Uint8Array): Promise<Buffer> {
  const { data, info } = await sharp(mask)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = Buffer.alloc(2 * data.length, 255);
  data.forEach((kept, index) => (pixels[2 * index + 1] -= kept));
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 2 } })
    .png()
    .toBuffer();
}

export function createGarmentReader(
  platform: Platform,
  host: EngineHost,
  onWithdrawn: OnWithdrawn,
): GarmentReader {
  const underWay = new Map<string, ReturnType<GarmentReader>>();

  const storePng = (bytes: Uint8Array, ownerId: string) =>
    storeBriefly(platform, { bytes, extension: 'png' }, ownerId, 'garment_cutout');

  async function storeTracing({ cut, mask, ...tracing }: GarmentTracing, ownerId: string) {
    return { ...cut, tracing, maskKey: await storePng(await invert(mask), ownerId) };
  }

  async function read(garment: OwnedGarment): Promise<Outcome> {
    const { imageKey, ownerId, corrections } = garment;
    try {
      const image = await platform.files.read(imageKey);
      const request = { ...settledChoices(garment), corrections };
      const { stored, cutout, collar, tracing, doubt } = await host.readGarment(image, request);
      const [readingKey, cutoutKey, traced] = await Promise.all([
        storeBriefly(platform, { bytes: stored, extension: 'bin' }, ownerId, 'garment_reading'),
        storePng(cutout, ownerId),
        storeTracing(tracing, ownerId),
      ]);
      const reading = { ...traced, readingKey, cutoutKey, collar };
      return doubt
        ? { ...reading, status: 'doubtful', ...asProblem(doubt) }
        : { ...reading, status: 'ready' };
    } catch (error) {
      if (!(error instanceof GarmentRefusal)) throw error;
      const traced = error.tracing && (await storeTracing(error.tracing, ownerId));
      return { ...traced, status: 'unusable', ...asProblem(error.concern) };
    }
  }

  async function readIfDue(id: string) {
    const garment = await findGarment(platform, id);
    if (!garment || garment.engineVersion === ENGINE_VERSION) return garment;
    const outcome = { ...NOT_READ, ...(await read(garment)), engineVersion: ENGINE_VERSION };
    await saveOutcome(platform, onWithdrawn, garment, outcome);
    return findGarment(platform, id);
  }

  // A job and the background check often want the same new garment at the same moment.
  return (id) => {
    const reading = underWay.get(id) ?? readIfDue(id).finally(() => underWay.delete(id));
    underWay.set(id, reading);
    return reading;
  };
}
