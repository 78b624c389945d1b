import {
  TryOnFailure,
  type Engine,
  type GarmentReading,
  type GarmentRequest,
  type Rendering,
  type RenderRequest,
} from '@ar-clothing/tryon';
import { and, inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Platform } from '../../platform/platform.ts';
import { isReadable } from '../media/store.ts';
import { media } from '../media/tables.ts';
import { createPatience, type CallKind } from './patience.ts';
import type { TryOnService } from './service.ts';

/** Stopping a call restarts the engine, which costs more than letting a sound one finish. */
const GRACE_MS = 5000;
const MAX_PHOTOS = 100;

type EngineCall<Output> = (signal: AbortSignal) => Promise<Output>;

/** This process's engine, started at its first use. */
export interface EngineHost {
  /** Aborted once the process is stopping. */
  stopping: AbortSignal;
  readGarment(image: Uint8Array, request: GarmentRequest): Promise<GarmentReading>;
  /** Renders on a picture of nobody real. */
  renderPreview(request: RenderRequest): Promise<Uint8Array>;
  /** Renders on a shopper's photo, whose media key is the `photoId`. */
  render(request: RenderRequest, unwanted: AbortSignal): Promise<Rendering>;
  forgetDeletedPhotos(): Promise<void>;
  stop(): Promise<void>;
}

export function hostEngine({ db, clock }: Platform, service: TryOnService): EngineHost {
  const patience = createPatience(service.leastPatienceMs);
  const inTurn = pLimit(1);
  const stop = new AbortController();
  let started: Engine | undefined;
  const photos = new LRUCache<string, true>({
    max: MAX_PHOTOS,
    noDisposeOnSet: true,
    dispose: (_, key) => started?.forgetPhoto(key),
  });

  function engine(): Engine {
    stop.signal.throwIfAborted();
    return (started ??= service.startEngine());
  }

  async function timed<Output>(kind: CallKind, call: EngineCall<Output>, unwanted?: AbortSignal) {
    unwanted?.throwIfAborted();
    const kill = new AbortController();
    const killAfter = (ms: number) =>
      setTimeout(() => kill.abort(new Error('The try-on engine did not answer.')), ms);
    const timers = [killAfter(patience.limitMs(kind))];
    const startGrace = () => timers.push(killAfter(GRACE_MS));
    unwanted?.addEventListener('abort', startGrace);
    const startedAt = performance.now();
    try {
      const output = await call(kill.signal);
      patience.record(kind, performance.now() - startedAt);
      return output;
    } catch (error) {
      if (!(error instanceof TryOnFailure)) patience.reset();
      throw error;
    } finally {
      unwanted?.removeEventListener('abort', startGrace);
      timers.forEach(clearTimeout);
    }
  }

  // Calls wait here, so that the wait behind another does not count against one.
  const guarded: typeof timed = (...call) => inTurn(() => timed(...call));

  return {
    stopping: stop.signal,
    readGarment: (image, request) =>
      guarded('read', (signal) => engine().readGarment(image, request, signal)),
    renderPreview: (request) =>
      guarded('render', async (signal) => (await engine().render(request, signal)).picture),

    render: (request, unwanted) =>
      guarded(
        'render',
        (signal) => {
          photos.set(request.photoId, true);
          return engine().render(request, signal);
        },
        unwanted,
      ),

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
