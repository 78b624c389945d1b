import { TRYON } from '@ar-clothing/contract';
import { addHours } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/database.ts';
import { ApiError, notFound } from '../../../platform/errors.ts';
import type { Platform } from '../../../platform/platform.ts';
import { lockUser } from '../../accounts/users.ts';
import { isListed, products } from '../../catalog/tables.ts';
import { cleanPicture } from '../../media/clean-picture.ts';
import { discardKeys, keepMedia, purgeMedia, storeBriefly } from '../../media/store.ts';
import { garments } from '../../garments/tables.ts';
import type { TryOnService } from '../../garments/service.ts';
import { countTries, isReusable } from './allowance.ts';
import { checkCapacity } from './capacity.ts';
import { tryOnJobs, type TryOnJobRow } from './tables.ts';
import { RENDER } from './worker.ts';

export interface Submission {
  userId: string;
  productId: string;
  idempotencyKey?: string;
}

async function findRepeat(db: Db, now: Date, { userId, productId, idempotencyKey }: Submission) {
  if (!idempotencyKey) return undefined;
  const [job] = await db
    .select()
    .from(tryOnJobs)
    .where(and(eq(tryOnJobs.userId, userId), eq(tryOnJobs.idempotencyKey, idempotencyKey)));
  if (!job) return undefined;
  if (job.expiresAt <= now) throw notFound('try-on');
  if (job.productId !== productId.toLowerCase()) {
    throw new ApiError('conflict', 'This Idempotency-Key was used for another product');
  }
  return job;
}

async function findWearable(db: Db, productId: string) {
  const [product] = await db
    .select({ name: products.name, garment: { id: garments.id, status: garments.status } })
    .from(products)
    .leftJoin(garments, eq(garments.id, products.garmentId))
    .where(and(eq(products.id, productId), isListed));
  if (!product) throw notFound('product');
  if (!product.garment || product.garment.status === 'unusable') {
    throw new ApiError('garment_unusable', 'This product cannot be tried on');
  }
  return { productName: product.name, garmentId: product.garment.id };
}

async function findStoredPhoto(db: Db, now: Date, userId: string, key: string) {
  const [photo] = await db
    .select({ inputPhotoKey: tryOnJobs.inputPhotoKey, expiresAt: tryOnJobs.expiresAt })
    .from(tryOnJobs)
    .where(and(eq(tryOnJobs.userId, userId), eq(tryOnJobs.inputPhotoKey, key), isReusable(now)))
    .limit(1);
  if (photo) return photo;
  const message = 'That photo is no longer stored. Choose a photo again.';
  throw new ApiError('not_found', message, { fields: { inputPhotoKey: message } });
}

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
      const { userId, productId } = submission;
      await lockUser(tx, userId);
      const now = clock.now();
      const repeat = await findRepeat(tx, now, submission);
      if (repeat) return repeat;

      const wearable = await findWearable(tx, productId);
      const photo = reusesPhoto
        ? await findStoredPhoto(tx, now, userId, photoKey)
        : { inputPhotoKey: photoKey, expiresAt: addHours(now, 24 * TRYON.keepDays) };
      await checkTries(tx, userId);
      // One at a time through the door, so that a burst cannot all take the same last place.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('tryon door'))`);
      await checkCapacity(tx, now, photoKey);

      const [job] = await tx
        .insert(tryOnJobs)
        .values({ ...submission, ...wearable, ...photo, reusesPhoto, createdAt: now })
        .returning();
      if (!reusesPhoto) await keepMedia(tx, [photoKey], photo.expiresAt);
      await queue.send(tx, RENDER, { jobId: job.id });
      return job;
    });

  /** Spares the decoding of a photo whose job is a repeat, or is sure to be refused. */
  async function lookAhead(submission: Submission) {
    const now = clock.now();
    const refusal = await findWearable(db, submission.productId)
      .then(() => checkTries(db, submission.userId))
      .then(() => checkCapacity(db, now))
      .catch((error: unknown) => error);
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
