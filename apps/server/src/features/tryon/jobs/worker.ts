import { TRYON, type TryOnError } from '@ar-clothing/contract';
import { TryOnFailure } from '@ar-clothing/tryon';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../platform/database.ts';
import type { Platform } from '../../../platform/platform.ts';
import { worker, type JobKind, type Worker } from '../../../platform/queue.ts';
import { discardKeys, keepMedia, storeBriefly } from '../../media/store.ts';
import type { Workshop } from '../../garments/workshop.ts';
import type { Presence } from './capacity.ts';
import { isOpen, tryOnJobs, type TryOnJobRow } from './tables.ts';

/** When a worker dies, its heartbeat stops and another one takes the job over. */
export const RENDER: JobKind<{ jobId: string }> = {
  name: 'render-tryon',
  options: {
    heartbeatSeconds: 10,
    retryLimit: 2,
    retryDelay: 0,
    retryBackoff: false,
    expireInSeconds: (2 * TRYON.timeoutMs) / 1000,
  },
};

const WATCH_EVERY_MS = 250;

export function renderWorker(
  platform: Platform,
  { host, readGarment, standIn }: Workshop,
  presence: Presence,
): Worker {
  const { db, clock, files, queue, log } = platform;
  const whileOpen = (id: string) => and(eq(tryOnJobs.id, id), isOpen(clock.now()));

  /** Changes nothing, and gives nothing, once the job has ended, timed out or been deleted. */
  async function advance(
    tx: Db,
    id: string,
    change: Partial<TryOnJobRow>,
  ): Promise<TryOnJobRow | undefined> {
    const [job] = await tx.update(tryOnJobs).set(change).where(whileOpen(id)).returning();
    return job;
  }
  const fail = (id: string, error: TryOnError) => advance(db, id, { status: 'failed', error });

  /** The job may be cancelled through any process, so the database is where that shows. */
  function watch(id: string) {
    const unwanted = new AbortController();
    const timer = setInterval(() => {
      db.$count(tryOnJobs, whileOpen(id)).then(
        (open) => open === 0 && unwanted.abort(),
        (err: unknown) => log.warn({ err }, 'could not look at a running try-on'),
      );
    }, WATCH_EVERY_MS);
    return { unwanted: unwanted.signal, stop: () => clearInterval(timer) };
  }

  async function render(job: TryOnJobRow, unwanted: AbortSignal): Promise<Uint8Array> {
    const readingKey = (await readGarment(job.garmentId))?.readingKey;
    if (!readingKey) throw new TryOnFailure('garment_unusable', 'The try-on image is unusable.');
    const startedAt = performance.now();
    const [photo, garment] = await Promise.all([
      files.read(job.inputPhotoKey),
      files.read(readingKey),
    ]);
    const { picture } = await host.render({ photoId: job.inputPhotoKey, photo, garment }, unwanted);
    void presence.recordJob(job.reusesPhoto, performance.now() - startedAt);
    return picture;
  }

  async function finish({ id, userId, expiresAt }: TryOnJobRow, bytes: Uint8Array) {
    const resultKey = await storeBriefly(
      platform,
      { bytes, extension: 'jpg' },
      userId,
      'tryon_result',
    );
    await db.transaction(async (tx) => {
      const isWanted = await advance(tx, id, { status: 'done', resultKey });
      await (isWanted ? keepMedia(tx, [resultKey], expiresAt) : discardKeys(tx, [resultKey]));
    });
  }

  const handBack = (jobId: string) =>
    db.transaction(async (tx) => {
      if (await advance(tx, jobId, { status: 'queued' })) await queue.send(tx, RENDER, { jobId });
    });

  return worker(RENDER, async ({ jobId }) => {
    const job = await advance(db, jobId, { status: 'processing' });
    if (!job) return;
    const { unwanted, stop } = watch(jobId);
    try {
      const picture = await (standIn()?.render(
        job.createdAt,
        AbortSignal.any([unwanted, host.stopping]),
      ) ?? render(job, unwanted));
      if (picture) await finish(job, picture);
    } catch (err) {
      if (host.stopping.aborted) await handBack(jobId);
      else if (err instanceof TryOnFailure) await fail(jobId, err.code);
      else if ((await fail(jobId, 'service_failed')) && !standIn())
        log.error({ err }, 'try-on failed');
    } finally {
      stop();
    }
  });
}
