import {
  GARMENT_KINDS,
  hangsFromShoulders,
  TRYON,
  type GarmentKind,
  type RefusalReason,
} from '@ar-clothing/contract';
import { TryOnFailure, type Rendering } from '@ar-clothing/tryon';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { worker, type JobKind, type Queue, type Worker } from '../../platform/queue.ts';
import { discardKeys, keepMedia, storeBriefly } from '../media/store.ts';
import type { Workshop } from '../garments/workshop.ts';
import { announceEnded } from './endings.ts';
import type { Presence } from './presence.ts';
import { isOpen, tryOnJobs, type TryOnJobRow } from './tables.ts';

/** When a worker dies, its heartbeat stops and another one takes the job over. */
const RENDER: JobKind<{ jobId: string }> = {
  name: 'render-tryon',
  options: {
    heartbeatSeconds: 10,
    retryLimit: 2,
    retryDelay: 0,
    retryBackoff: false,
    expireInSeconds: (2 * TRYON.timeoutMs) / 1000,
  },
};

export const queueRender = (queue: Queue, tx: Db, { id, round }: TryOnJobRow) =>
  queue.send(tx, RENDER, { jobId: id }, -round);

const WATCH_EVERY_MS = 250;

const UNFIT_KINDS: Record<RefusalReason, GarmentKind[]> = {
  no_shoulders: GARMENT_KINDS.filter(hangsFromShoulders),
  no_hips: GARMENT_KINDS.filter((kind) => !hangsFromShoulders(kind)),
  back_view: [...GARMENT_KINDS],
  hard_pose: [],
};

const refusalOf = ({ code, reason }: TryOnFailure) => ({
  error: code,
  reason,
  unfitKinds: reason && UNFIT_KINDS[reason],
});

type Drawn = Partial<Rendering> & Pick<Rendering, 'picture'>;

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

  async function end(tx: Db, id: string, outcome: Partial<TryOnJobRow>) {
    const job = await advance(tx, id, outcome);
    if (job) await announceEnded(tx, [job]);
    return job;
  }
  const fail = (id: string, why: Partial<TryOnJobRow>) => end(db, id, { status: 'failed', ...why });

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

  async function readingOf(garmentId: string) {
    const readingKey = (await readGarment(garmentId))?.readingKey;
    if (!readingKey) throw new TryOnFailure('garment_unusable', 'The try-on image is unusable.');
    return files.read(readingKey);
  }

  async function render(job: TryOnJobRow, unwanted: AbortSignal): Promise<Drawn | null> {
    const standing = standIn();
    if (standing) {
      const stopped = AbortSignal.any([unwanted, host.stopping]);
      const picture = await standing.render(job.createdAt, stopped);
      return picture && { picture };
    }
    const { inputPhotoKey: photoId, withGarmentId, bare } = job;
    const garment = await readingOf(job.garmentId);
    const withGarment = withGarmentId ? await readingOf(withGarmentId) : undefined;
    const startedAt = performance.now();
    const photo = await files.read(photoId);
    const rendering = await host.render({ photoId, photo, garment, withGarment, bare }, unwanted);
    void presence.recordJob(job.reusesPhoto, performance.now() - startedAt);
    return rendering;
  }

  async function finish({ id, userId, expiresAt }: TryOnJobRow, { picture, ...findings }: Drawn) {
    const resultKey = await storeBriefly(
      platform,
      { bytes: picture, extension: 'jpg' },
      userId,
      'tryon_result',
    );
    await db.transaction(async (tx) => {
      const isWanted = await end(tx, id, { status: 'done', resultKey, ...findings });
      await (isWanted ? keepMedia(tx, [resultKey], expiresAt) : discardKeys(tx, [resultKey]));
    });
  }

  const handBack = (jobId: string) =>
    db.transaction(async (tx) => {
      const job = await advance(tx, jobId, { status: 'queued' });
      if (job) await queueRender(queue, tx, job);
    });

  return worker(RENDER, async ({ jobId }) => {
    const job = await advance(db, jobId, { status: 'processing' });
    if (!job) return;
    const { unwanted, stop } = watch(jobId);
    try {
      const drawn = await render(job, unwanted);
      if (drawn) await finish(job, drawn);
    } catch (err) {
      if (host.stopping.aborted) await handBack(jobId);
      else if (err instanceof TryOnFailure) await fail(jobId, refusalOf(err));
      else if ((await fail(jobId, { error: 'service_failed' })) && !standIn())
        log.error({ err }, 'try-on failed');
    } finally {
      stop();
    }
  });
}
