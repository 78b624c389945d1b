import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { readBody } from '../body/read-body.ts';
import type { Body } from '../body/types.ts';
import { dress } from '../dress/dress.ts';
import { readGarment } from '../garment/read-garment.ts';
import { type Study, studyImage } from '../garment/see/study.ts';
import { cutoutOf, restoreGarment, storeGarment } from '../garment/stored.ts';
import type { Garment } from '../garment/types.ts';
import { loadModels } from '../models/load-models.ts';
import { THREADS } from '../models/threads.ts';
import { fromPicture } from '../picture/open.ts';
import type { EngineOptions } from './engine.ts';
import type { CallName, Calls } from './protocol.ts';

export type Handlers = {
  [Name in CallName]: (input: Calls[Name]['input']) => Promise<Calls[Name]['output']>;
};

/** A body with its derived fields takes about 13 MB, a garment up to 4 MB, and a studied image about 8 MB. */
const REMEMBERED = { bodies: 6, garments: 8, studies: 3 };
/** Full colour resolution keeps thin coloured lettering sharp. */
const JPEG = { quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false };

const digestOf = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

async function recall<T extends object>(
  cache: LRUCache<string, T>,
  key: string,
  make: () => Promise<T>,
) {
  const value = cache.get(key) ?? (await make());
  cache.set(key, value);
  return value;
}

/** The engine's work, inside its own process. The models start loading at once. */
export function createHandlers(options: EngineOptions): Handlers {
  // libvips would otherwise keep copies of photos that have been forgotten.
  sharp.cache(false);
  // On Linux it keeps to one thread by default, for fear of the many heaps that this process rules out.
  sharp.concurrency(THREADS);
  const loading = loadModels(options);
  // Each call that needs the models reports a failure to load them.
  loading.catch(() => undefined);
  const bodies = new LRUCache<string, Body>({ max: REMEMBERED.bodies });
  const garments = new LRUCache<string, Garment>({ max: REMEMBERED.garments });
  const studies = new LRUCache<string, Study>({ max: REMEMBERED.studies });
  const recallGarment = (stored: Uint8Array) =>
    recall(garments, digestOf(stored), async () => restoreGarment(stored));

  return {
    async readGarment({ image, request }) {
      const { crop, turn } = request.corrections ?? {};
      const key = JSON.stringify([digestOf(image), crop, turn]);
      const study = await recall(studies, key, async () =>
        studyImage(await loading, image, { crop, turn }),
      );
      const { garment, tracing, doubt } = await readGarment(study, request);
      return { stored: storeGarment(garment), ...(await cutoutOf(garment)), tracing, doubt };
    },

    async render({ photoId, photo, garment, withGarment, bare = false }) {
      const outfit = await Promise.all([garment, withGarment ?? []].flat().map(recallGarment));
      const body = await recall(bodies, photoId, async () => readBody(await loading, photo));
      const { picture, ...judged } = dress(body, outfit, { bare });
      return { picture: await fromPicture(picture).jpeg(JPEG).toBuffer(), ...judged };
    },

    async forgetPhoto(photoId) {
      bodies.delete(photoId);
    },

    usage: async () => ({
      modelMs: (await loading).elapsedMs(),
      memoryBytes: process.memoryUsage.rss(),
      peakMemoryBytes: 1024 * process.resourceUsage().maxRSS,
    }),
  };
}
