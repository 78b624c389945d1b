import { TRYON, type GarmentCut } from '@ar-clothing/contract';
import type { Engine, GarmentReading, RenderRequest } from '@ar-clothing/tryon';
import { and, inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../../platform/platform.ts';
import { isReadable } from '../media/store.ts';
import { media } from '../media/tables.ts';

/** Any shorter, and a starved engine would be killed again and again while it loads its models. */
const HUNG_MS = TRYON.timeoutMs;
/** Stopping a call restarts the engine, which costs more than letting a sound one finish. */
const GRACE_MS = 5000;
const MAX_PHOTOS = 100;

/** This process's engine, started at its first use. */
export interface EngineHost {
  /** Aborted once the process is stopping. */
  stopping: AbortSignal;
  readGarment(image: Uint8Array, cut: GarmentCut): Promise<GarmentReading>;
  /** Renders on a picture of nobody real. */
  renderPreview(request: RenderRequest): Promise<Uint8Array>;
  /** Renders on a shopper's photo, whose media key is the `photoId`. */
  render(request: RenderRequest, unwanted: AbortSignal): Promise<Uint8Array>;
  forgetDeletedPhotos(): Promise<void>;
  stop(): Promise<void>;
}

export function hostEngine({ db, clock }: Platform, startEngine: () => Engine): EngineHost {
  const stop = new AbortController();
  let started: Engine | undefined;
  const photos = new LRUCache<string, true>({
    max: MAX_PHOTOS,
    noDisposeOnSet: true,
    dispose: (_, key) => started?.forgetPhoto(key),
  });

  function engine(): Engine {
    stop.signal.throwIfAborted();
    return (started ??= startEngine());
  }

  async function guarded<Output>(
    call: (signal: AbortSignal) => Promise<Output>,
    unwanted?: AbortSignal,
  ): Promise<Output> {
    unwanted?.throwIfAborted();
    const kill = new AbortController();
    const killAfter = (ms: number) =>
      setTimeout(() => kill.abort(new Error('The try-on engine did not answer.')), ms);
    const timers = [killAfter(HUNG_MS)];
    const startGrace = () => timers.push(killAfter(GRACE_MS));
    unwanted?.addEventListener('abort', startGrace);
    try {
      return await call(kill.signal);
    } finally {
      unwanted?.removeEventListener('abort', startGrace);
      timers.forEach(clearTimeout);
    }
  }

  return {
    stopping: stop.signal,
    readGarment: (image, cut) => guarded((signal) => engine().readGarment(image, cut, signal)),
    renderPreview: (request) => guarded((signal) => engine().render(request, signal)),

    render: (request, unwanted) =>
      guarded((signal) => {
        photos.set(request.photoId, true);
        return engine().render(request, signal);
      }, unwanted),

    // Any process may have done the deleting, so each one looks after its own engine.
    async forgetDeletedPhotos() {
      const keys = [...photos.keys()];
      if (keys.length === 0) return;
      const kept = await db
        .select({ key: media.key })
        .from(media)
        .where(and(inArray(media.key, keys), isReadable(clock.now())));
      for (const key of keys) if (!kept.some((row) => row.key === key)) photos.delete(key);
    },

    async stop() {
      stop.abort();
      await started?.close();
    },
  };
}
