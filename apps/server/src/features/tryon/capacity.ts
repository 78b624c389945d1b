import { TRYON } from '@ar-clothing/contract';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import { LEAST_PATIENCE_MS } from '../garments/patience.ts';
import { paceFor, runningWorkers } from './presence.ts';
import { isOpen, tryOnJobs } from './tables.ts';

const RESTART_MS = 5000;
/** A full queue still ends in time if the engine hangs once and is restarted. */
const PLANNED_MS = TRYON.timeoutMs - LEAST_PATIENCE_MS - RESTART_MS;
/** An engine remembers few photos, so in a long queue reuse is quick only this soon after. */
const REMEMBERED_JOBS = 3;

/**
 * The round in which a shopper's next job runs: the one after the present, or after their own
 * last. Refuses a job that the running workers could not finish in time from that place.
 */
export async function placeInLine(
  db: Db,
  now: Date,
  userId: string,
  photoKey?: string,
): Promise<number> {
  const workers = await runningWorkers(db);
  if (workers.length === 0) {
    throw new ApiError('unavailable', 'Try-on is offline at the moment. Try again shortly.');
  }
  const line = await db
    .select({ userId: tryOnJobs.userId, round: tryOnJobs.round, key: tryOnJobs.inputPhotoKey })
    .from(tryOnJobs)
    .where(isOpen(now))
    .orderBy(tryOnJobs.round, tryOnJobs.seq);
  const follows = line.filter((job) => job.userId === userId).at(-1) ?? line.at(0);
  const round = (follows?.round ?? 0) + 1;
  const ahead = line.filter((job) => job.round <= round);
  // An idle worker always gets a job, or a slow spell would never be found to have ended.
  if (ahead.length < workers.length) return round;

  const photos = [...ahead.map((job) => job.key), photoKey];
  const plannedMs = photos.reduce((sum, key, place) => {
    const pace = paceFor(photos.slice(Math.max(0, place - REMEMBERED_JOBS), place).includes(key));
    return sum + 1 / workers.reduce((rate, worker) => rate + 1 / worker[pace], 0);
  }, 0);
  if (plannedMs > PLANNED_MS) {
    throw new ApiError('busy', 'Try-on is very busy at the moment. Try again in a minute.');
  }
  return round;
}
