import { PHOTO_ERRORS, TRYON } from '@ar-clothing/contract';
import { tz } from '@date-fns/tz';
import { addDays, startOfDay } from 'date-fns';
import { and, desc, eq, gte, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { TryOnService } from '../garments/service.ts';
import { isKept, isOpen, tryOnJobs } from './tables.ts';

/** A job counts, deleted or not, unless it was cancelled or failed through no fault of the photo. */
export async function countTries(
  { clock, settings }: Platform,
  service: TryOnService,
  db: Db,
  userId: string,
) {
  const inShop = { in: tz(settings.timeZone) };
  const now = clock.now();
  const used = await db.$count(
    tryOnJobs,
    and(
      eq(tryOnJobs.userId, userId),
      gte(tryOnJobs.createdAt, new Date(startOfDay(now, inShop))),
      or(isOpen(now), eq(tryOnJobs.status, 'done'), inArray(tryOnJobs.error, PHOTO_ERRORS)),
    ),
  );
  return {
    triesLeft: service.standIn?.()?.isAtLimit ? 0 : Math.max(0, TRYON.jobsPerDay - used),
    resetsAt: new Date(startOfDay(addDays(now, 1, inShop), inShop)).toISOString(),
  };
}

/** A photo that expires while its job waits would fail it. */
export const isReusable = (now: Date) => isKept(new Date(now.getTime() + TRYON.timeoutMs));

export async function lastPhotoKey(
  { db, clock }: Platform,
  userId: string,
): Promise<string | null> {
  const [photo] = await db
    .select({ key: tryOnJobs.inputPhotoKey })
    .from(tryOnJobs)
    .where(and(eq(tryOnJobs.userId, userId), isReusable(clock.now())))
    .groupBy(tryOnJobs.inputPhotoKey)
    .having(
      sql`bool_and(${tryOnJobs.error} is distinct from 'no_person' and ${tryOnJobs.reason} is distinct from 'back_view')`,
    )
    .orderBy(desc(sql`max(${tryOnJobs.seq})`))
    .limit(1);
  return photo?.key ?? null;
}
