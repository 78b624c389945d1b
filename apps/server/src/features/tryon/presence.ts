import { randomUUID } from 'node:crypto';
import { eq, gt, not, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { tryOnWorkers } from './tables.ts';

const BEAT_EVERY_MS = 5000;
const isAlive = gt(tryOnWorkers.seenAt, sql`now() - interval '20 seconds'`);

/** Until a worker has timed its own jobs. */
const ASSUMED_PACE = { newPhotoMs: 1200, reusedPhotoMs: 300 };
const LATEST_JOB_WEIGHT = 0.2;

export type Pace = typeof ASSUMED_PACE;

export const paceFor = (reusesPhoto: boolean): keyof Pace =>
  reusesPhoto ? 'reusedPhotoMs' : 'newPhotoMs';

export const runningWorkers = (db: Db): Promise<Pace[]> =>
  db.select().from(tryOnWorkers).where(isAlive);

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
