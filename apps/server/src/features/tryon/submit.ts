import { TRYON, type Look } from '@ar-clothing/contract';
import { addHours } from 'date-fns';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { lockUser } from '../accounts/users.ts';
import type { TryOnService } from '../garments/service.ts';
import { cleanPicture } from '../media/clean-picture.ts';
import { discardKeys, keepMedia, purgeMedia, storeBriefly } from '../media/store.ts';
import { countTries, isReusable } from './allowance.ts';
import { placeInLine } from './capacity.ts';
import { asksFor, draws, findOutfit, type AskedOutfit } from './outfit.ts';
import {
  isKept,
  isOpen,
  sentAs,
  tryOnCancellations,
  tryOnJobs,
  type TryOnJobRow,
} from './tables.ts';
import { queueRender } from './worker.ts';

export interface Submission extends Look {
  userId: string;
  idempotencyKey?: string;
}

async function findRepeat(db: Db, now: Date, submission: Submission) {
  const { userId, idempotencyKey, productId, withProductId, bare = false } = submission;
  if (!idempotencyKey) return undefined;
  const [job] = await db
    .select()
    .from(tryOnJobs)
    .where(sentAs(tryOnJobs, userId, idempotencyKey));
  const isDeleted = job
    ? job.expiresAt <= now
    : await db.$count(tryOnCancellations, sentAs(tryOnCancellations, userId, idempotencyKey));
  if (isDeleted) throw notFound('try-on');
  if (!job) return undefined;
  const isSame =
    job.productId === productId.toLowerCase() &&
    job.withProductId === (withProductId?.toLowerCase() ?? null) &&
    job.bare === bare;
  if (!isSame) throw new ApiError('conflict', 'This Idempotency-Key was used for another try-on');
  return job;
}

const onPhoto = (userId: string, key: string) =>
  and(eq(tryOnJobs.userId, userId), eq(tryOnJobs.inputPhotoKey, key));

/** The job that has drawn this picture already, or is drawing it. */
async function findDrawn(db: Db, now: Date, userId: string, key: string, outfit: AskedOutfit) {
  const isSound = or(and(eq(tryOnJobs.status, 'done'), isKept(now)), isOpen(now));
  const [job] = await db
    .select()
    .from(tryOnJobs)
    .where(and(onPhoto(userId, key), draws(outfit), isSound))
    .limit(1);
  return job as TryOnJobRow | undefined;
}

async function findStoredPhoto(db: Db, now: Date, userId: string, key: string) {
  const [photo] = await db
    .select({ inputPhotoKey: tryOnJobs.inputPhotoKey, expiresAt: tryOnJobs.expiresAt })
    .from(tryOnJobs)
    .where(and(onPhoto(userId, key), isReusable(now)))
    .limit(1);
  if (photo) return photo;
  const message = 'That photo is no longer stored. Choose a photo again.';
  throw new ApiError('not_found', message, { fields: { inputPhotoKey: message } });
}

const replaceFailed = (tx: Db, job: TryOnJobRow) =>
  tx
    .update(tryOnJobs)
    .set({ replacedBy: job.id })
    .where(
      and(onPhoto(job.userId, job.inputPhotoKey), asksFor(job), eq(tryOnJobs.status, 'failed')),
    );

export function createSubmitter(platform: Platform, service: TryOnService) {
  const { db, clock, queue } = platform;

  async function checkTries(tx: Db, userId: string) {
    const { triesLeft, resetsAt } = await countTries(platform, service, tx, userId);
    if (triesLeft > 0) return;
    const message = `You have used today’s ${TRYON.jobsPerDay} try-ons`;
    throw new ApiError('daily_limit', message, { resetsAt });
  }

  const admit = (submission: Submission, photoKey: string, reusesPhoto: boolean) =>
    db.transaction(async (tx): Promise<TryOnJobRow> => {
      const { userId, idempotencyKey } = submission;
      await lockUser(tx, userId);
      const now = clock.now();
      const repeat = await findRepeat(tx, now, submission);
      if (repeat) return repeat;

      const outfit = await findOutfit(tx, submission);
      const drawn = reusesPhoto && (await findDrawn(tx, now, userId, photoKey, outfit));
      if (drawn) return drawn;
      const photo = reusesPhoto
        ? await findStoredPhoto(tx, now, userId, photoKey)
        : { inputPhotoKey: photoKey, expiresAt: addHours(now, 24 * TRYON.keepDays) };
      await checkTries(tx, userId);
      // One at a time through the door, so that a burst cannot all take the same last place.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('tryon door'))`);
      const round = await placeInLine(tx, now, userId, photoKey);

      const [job] = await tx
        .insert(tryOnJobs)
        .values({ userId, idempotencyKey, ...outfit, ...photo, reusesPhoto, round, createdAt: now })
        .returning();
      await (reusesPhoto ? replaceFailed(tx, job) : keepMedia(tx, [photoKey], photo.expiresAt));
      await queueRender(queue, tx, job);
      return job;
    });

  /** Spares the decoding of a photo whose job is a repeat, or is sure to be refused. */
  async function lookAhead(submission: Submission) {
    const now = clock.now();
    const refusal = await findOutfit(db, submission)
      .then(() => checkTries(db, submission.userId))
      .then(() => placeInLine(db, now, submission.userId))
      .then(
        () => undefined,
        (error: unknown) => error,
      );
    // Looked for last: the place that was just taken may be the first sending's own.
    const repeat = await findRepeat(db, now, submission);
    if (refusal && !repeat) throw refusal;
    return repeat;
  }

  return {
    withStoredPhoto: (submission: Submission, key: string) => admit(submission, key, true),

    async withNewPhoto(submission: Submission, bytes: Buffer): Promise<TryOnJobRow> {
      let job = await lookAhead(submission);
      if (job) return job;
      const photo = await cleanPicture(bytes);
      const key = await storeBriefly(platform, photo, submission.userId, 'tryon_photo');
      try {
        job = await admit(submission, key, false);
        return job;
      } finally {
        if (job?.inputPhotoKey !== key) {
          await discardKeys(db, [key]);
          await purgeMedia(platform);
        }
      }
    },
  };
}
