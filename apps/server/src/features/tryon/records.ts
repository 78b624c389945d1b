import {
  isUnderWay,
  type ListPage,
  type TryOnJob,
  type TryOnListQuery,
} from '@ar-clothing/contract';
import { subHours } from 'date-fns';
import { and, desc, eq, isNull, lte, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { beforeCursor, PAGE_FETCH, toPage } from '../../platform/paging.ts';
import type { Platform } from '../../platform/platform.ts';
import { lockUser } from '../accounts/users.ts';
import { discardKeys, purgeMedia } from '../media/store.ts';
import { announceEnded } from './endings.ts';
import {
  isKept,
  isUnfinished,
  sentAs,
  timeoutCutoff,
  tryOnCancellations,
  tryOnJobs,
  type TryOnJobRow,
} from './tables.ts';

const DELETED = new Date(0);
/** Longer than any shop's day, so that a deleted job is counted until its day is over. */
const COUNTED_HOURS = 48;

export const toJob = (row: TryOnJobRow): TryOnJob => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt.toISOString(),
});

const keptBy = (userId: string, now: Date) => and(eq(tryOnJobs.userId, userId), isKept(now));

export async function timeOutJobs({ db, clock }: Platform): Promise<void> {
  const now = clock.now();
  const overdue = await db
    .update(tryOnJobs)
    .set({ status: 'failed', error: 'timeout' })
    .where(and(isUnfinished, isKept(now), lte(tryOnJobs.createdAt, timeoutCutoff(now))))
    .returning({ id: tryOnJobs.id });
  await announceEnded(db, overdue);
}

/** Settles overdue jobs first, because with no worker running there is no sweep to do it. */
async function loadSettled(platform: Platform, load: () => Promise<TryOnJobRow[]>) {
  const cutoff = timeoutCutoff(platform.clock.now());
  const rows = await load();
  if (!rows.some((row) => isUnderWay(row) && row.createdAt <= cutoff)) return rows;
  await timeOutJobs(platform);
  return load();
}

export async function viewJob(platform: Platform, userId: string, id: string): Promise<TryOnJob> {
  const { db, clock } = platform;
  const [row] = await loadSettled(platform, () =>
    db
      .select()
      .from(tryOnJobs)
      .where(and(eq(tryOnJobs.id, id), keptBy(userId, clock.now()))),
  );
  if (!row) throw notFound('try-on');
  return toJob(row);
}

export async function listJobs(
  platform: Platform,
  userId: string,
  { cursor, inputPhotoKey }: TryOnListQuery,
): Promise<ListPage<TryOnJob>> {
  const { db, clock } = platform;
  const rows = await loadSettled(platform, () =>
    db
      .select()
      .from(tryOnJobs)
      .where(
        and(
          keptBy(userId, clock.now()),
          isNull(tryOnJobs.replacedBy),
          inputPhotoKey ? eq(tryOnJobs.inputPhotoKey, inputPhotoKey) : undefined,
          beforeCursor(tryOnJobs.seq, cursor),
        ),
      )
      .orderBy(desc(tryOnJobs.seq))
      .limit(PAGE_FETCH),
  );
  const { items, nextCursor } = toPage(rows);
  return { items: items.map(toJob), nextCursor };
}

/** The result goes at once, and the photo with its last job. Says whether there was such a job. */
async function deleteWhere(tx: Db, now: Date, userId: string, which: SQL | undefined) {
  const isOwn = keptBy(userId, now);
  const expire = (rows: SQL | undefined) =>
    tx.update(tryOnJobs).set({ expiresAt: DELETED }).where(and(rows, isOwn)).returning();
  const [job] = await expire(which);
  if (!job) return false;
  await expire(eq(tryOnJobs.replacedBy, job.id));
  if (job.resultKey) await discardKeys(tx, [job.resultKey]);
  const others = await tx.$count(
    tryOnJobs,
    and(isOwn, eq(tryOnJobs.inputPhotoKey, job.inputPhotoKey)),
  );
  if (others === 0) await discardKeys(tx, [job.inputPhotoKey]);
  await announceEnded(tx, [job]);
  return true;
}

/** Also cancels. */
export async function deleteJob(platform: Platform, userId: string, id: string): Promise<void> {
  await platform.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const wasKept = await deleteWhere(tx, platform.clock.now(), userId, eq(tryOnJobs.id, id));
    if (!wasKept) throw notFound('try-on');
  });
  await purgeMedia(platform);
}

/** Deletes the job that was sent with this key, and refuses one that is still on its way. */
export async function cancelSending(
  platform: Platform,
  userId: string,
  idempotencyKey: string,
): Promise<void> {
  await platform.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const now = platform.clock.now();
    if (await deleteWhere(tx, now, userId, sentAs(tryOnJobs, userId, idempotencyKey))) return;
    await tx
      .insert(tryOnCancellations)
      .values({ userId, idempotencyKey, createdAt: now })
      .onConflictDoNothing();
  });
  await purgeMedia(platform);
}

export async function deleteAllJobs(tx: Db, userId: string): Promise<void> {
  await tx.delete(tryOnCancellations).where(eq(tryOnCancellations.userId, userId));
  const jobs = await tx.delete(tryOnJobs).where(eq(tryOnJobs.userId, userId)).returning();
  await discardKeys(
    tx,
    jobs.flatMap((job) => [job.inputPhotoKey, job.resultKey ?? []].flat()),
  );
}

/** Their files expire by themselves. */
export async function dropExpiredJobs({ db, clock }: Platform): Promise<void> {
  const now = clock.now();
  const uncounted = subHours(now, COUNTED_HOURS);
  await db
    .delete(tryOnJobs)
    .where(and(lte(tryOnJobs.expiresAt, now), lte(tryOnJobs.createdAt, uncounted)));
  await db.delete(tryOnCancellations).where(lte(tryOnCancellations.createdAt, uncounted));
}
