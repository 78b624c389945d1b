import { ENGINE_VERSION } from '@ar-clothing/tryon';
import { addMinutes } from 'date-fns';
import { and, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { JobKind } from '../../platform/queue.ts';
import { garments, type GarmentRow } from './tables.ts';

/** Reads a garment and draws its preview. */
export const CHECK_GARMENT: JobKind<{ garmentId: string }> = {
  name: 'check-garment',
  options: { heartbeatSeconds: 30, retryLimit: 2, expireInSeconds: 300 },
};

const CHECK_WITHIN_MINUTES = 10;
/** Reading a whole catalogue again takes hours, and a retailer waits for a new image. */
const CATCH_UP_PRIORITY = -1;

const needsCheck = sql`(${garments.engineVersion} is distinct from ${ENGINE_VERSION}
  or (${garments.previewKey} is null and ${garments.problem} is null))`;

const changeStatus = (from: GarmentRow['status'], to: GarmentRow['status']) =>
  sql`case when ${garments.status} = ${from} then ${to} else ${garments.status} end`;

/** Queues a check of those garments that need one and have none coming, and gives their rows. */
export async function queueChecks(
  { clock, queue }: Platform,
  tx: Db,
  which?: SQL,
  priority?: number,
) {
  const due = await tx
    .update(garments)
    .set({
      checkBy: addMinutes(clock.now(), CHECK_WITHIN_MINUTES),
      status: changeStatus('unchecked', 'reading'),
    })
    .where(and(which, needsCheck, isNull(garments.checkBy)))
    .returning();
  for (const { id } of due) await queue.send(tx, CHECK_GARMENT, { garmentId: id }, priority);
  return due;
}

/** Catches up on garments that an older engine read, or that none did. */
export const queueAllChecks = (platform: Platform) =>
  platform.db.transaction((tx) => queueChecks(platform, tx, undefined, CATCH_UP_PRIORITY));

export async function endChecks(db: Db, which: SQL): Promise<void> {
  await db
    .update(garments)
    .set({ checkBy: null, status: changeStatus('reading', 'unchecked') })
    .where(which);
}

export const endOverdueChecks = ({ db, clock }: Platform) =>
  endChecks(db, lte(garments.checkBy, clock.now()));
