import { randomUUID } from 'node:crypto';
import { TRYON } from '@ar-clothing/contract';
import { eq, gt, not, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/database.ts';
import { ApiError } from '../../../platform/errors.ts';
import type { Platform } from '../../../platform/platform.ts';
import { isOpen, tryOnJobs, tryOnWorkers } from './tables.ts';

const BEAT_EVERY_MS = 5000;
const isAlive = gt(tryOnWorkers.seenAt, sql`now() - interval '20 seconds'`);

/** The rest is room for slower photos and for a restart of the engine. */
const PLANNED_MS = 0.75 * TRYON.timeoutMs;
/** Until a worker has timed its own jobs. */
const ASSUMED_PACE = { newPhotoMs: 2500, reusedPhotoMs: 1000 };
const LATEST_JOB_WEIGHT = 0.25;

type Pace = typeof ASSUMED_PACE;
const paceFor = (reusesPhoto: boolean): keyof Pace =>
  reusesPhoto ? 'reusedPhotoMs' : 'newPhotoMs';

/** Refuses a job that the running workers could not finish in time, behind those they have. */
export async function checkCapacity(db: Db, now: Date, reusesPhoto: boolean): Promise<void> {
  const workers = await db.select().from(tryOnWorkers).where(isAlive);
  if (workers.length === 0) {
    throw new ApiError('unavailable', 'Try-on is offline at the moment. Try again shortly.');
  }
  const ahead = await db
    .select({ reusesPhoto: tryOnJobs.reusesPhoto })
    .from(tryOnJobs)
    .where(isOpen(now));
  // An idle worker always gets a job, or a slow spell would never be found to have ended.
  if (ahead.length < workers.length) return;
  const sharedMs = (job: { reusesPhoto: boolean }) =>
    1 / workers.reduce((rate, worker) => rate + 1 / worker[paceFor(job.reusesPhoto)], 0);
  if (ahead.reduce((sum, job) => sum + sharedMs(job), sharedMs({ reusesPhoto })) > PLANNED_MS) {
    throw new ApiError('busy', 'Try-on is very busy at the moment. Try again in a minute.');
  }
}

/** Tells the API's processes that this one renders, and how fast. */
export interface Presence {
  start(): Promise<void>;
  recordJob(reusesPhoto: boolean, tookMs: number): Promise<void>;
  stop(): Promise<void>;
}

export function createPresence({ db, log }: Platform): Presence {
  const id = randomUUID();
  const pace = { ...ASSUMED_PACE };
  let timer: NodeJS.Timeout | undefined;
  let latest = Promise.resolve();

  async function write() {
    const set = { ...pace, seenAt: sql`now()` };
    await db
      .insert(tryOnWorkers)
      .values({ id, ...set })
      .onConflictDoUpdate({ target: tryOnWorkers.id, set });
  }
  const beat = () =>
    (latest = latest.then(write).catch((err: unknown) => log.warn({ err }, 'heartbeat failed')));

  return {
    async start() {
      await db.delete(tryOnWorkers).where(not(isAlive));
      timer = setInterval(beat, BEAT_EVERY_MS);
      await beat();
    },
    async recordJob(reusesPhoto, tookMs) {
      const name = paceFor(reusesPhoto);
      pace[name] = Math.ceil(pace[name] + LATEST_JOB_WEIGHT * (tookMs - pace[name]));
      if (timer) await beat();
    },
    async stop() {
      clearInterval(timer);
      timer = undefined;
      await latest;
      await db.delete(tryOnWorkers).where(eq(tryOnWorkers.id, id));
    },
  };
}
