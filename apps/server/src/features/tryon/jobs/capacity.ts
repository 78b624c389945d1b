import { randomUUID } from 'node:crypto';
import { TRYON } from '@ar-clothing/contract';
import { eq, gt, not, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Db } from '../../../platform/database.ts';
import { ApiError } from '../../../platform/errors.ts';
import type { Platform } from '../../../platform/platform.ts';
import { LEAST_PATIENCE_MS } from '../../garments/patience.ts';
import { isOpen, tryOnJobs, tryOnWorkers } from './tables.ts';

const BEAT_EVERY_MS = 5000;
const isAlive = gt(tryOnWorkers.seenAt, sql`now() - interval '20 seconds'`);

const RESTART_MS = 5000;
/** The uploads and polls of a full queue take the engine's processor time. */
const CROWDED_SLOWDOWN = 1.25;
/** A full queue still ends in time if the engine hangs once and is restarted. */
const PLANNED_MS = (TRYON.timeoutMs - LEAST_PATIENCE_MS - RESTART_MS) / CROWDED_SLOWDOWN;
/** Until a worker has timed its own jobs. */
const ASSUMED_PACE = { newPhotoMs: 2500, reusedPhotoMs: 1000 };
/** An engine remembers few photos, so in a long queue reuse is quick only this soon after. */
const REMEMBERED_JOBS = 3;
const LATEST_JOB_WEIGHT = 0.25;

type Pace = typeof ASSUMED_PACE;
const paceFor = (reusesPhoto: boolean): keyof Pace =>
  reusesPhoto ? 'reusedPhotoMs' : 'newPhotoMs';

/** Refuses a job that the running workers could not finish in time, behind those they have. */
export async function checkCapacity(db: Db, now: Date, photoKey?: string): Promise<void> {
  const workers = await db.select().from(tryOnWorkers).where(isAlive);
  if (workers.length === 0) {
    throw new ApiError('unavailable', 'Try-on is offline at the moment. Try again shortly.');
  }
  const ahead = await db
    .select({ photoKey: tryOnJobs.inputPhotoKey })
    .from(tryOnJobs)
    .where(isOpen(now))
    .orderBy(tryOnJobs.seq);
  // An idle worker always gets a job, or a slow spell would never be found to have ended.
  if (ahead.length < workers.length) return;

  const photos = [...ahead.map((job) => job.photoKey), photoKey];
  const plannedMs = photos.reduce((sum, key, place) => {
    const pace = paceFor(photos.slice(Math.max(0, place - REMEMBERED_JOBS), place).includes(key));
    return sum + 1 / workers.reduce((rate, worker) => rate + 1 / worker[pace], 0);
  }, 0);
  if (plannedMs > PLANNED_MS) {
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
  const inTurn = pLimit(1);

  async function write() {
    const set = { ...pace, seenAt: sql`now()` };
    await db
      .insert(tryOnWorkers)
      .values({ id, ...set })
      .onConflictDoUpdate({ target: tryOnWorkers.id, set });
  }
  const beat = () => inTurn(write).catch((err: unknown) => log.warn({ err }, 'heartbeat failed'));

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
      await inTurn(() => db.delete(tryOnWorkers).where(eq(tryOnWorkers.id, id)));
    },
  };
}
