import { ENGINE_VERSION } from '@ar-clothing/tryon';
import { addMinutes } from 'date-fns';
import { and, eq, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { JobKind } from '../../platform/queue.ts';
import { media } from '../media/tables.ts';
import { garments, type GarmentRow } from './tables.ts';

/** Reads a garment and draws its preview. */
export const CHECK_GARMENT: JobKind<{ garmentId: string }> = {
  name: 'check-garment',
  options: { heartbeatSeconds: 30, retryLimit: 2, expireInSeconds: 300 },
};

const CHECK_WITHIN_MINUTES = 10;
/** Reading a whole catalogue again takes long, so it comes after every turn that someone awaits. */
const CATCH_UP_PRIORITY = -(2 ** 31);

const needsCheck = sql`(${garments.engineVersion} is distinct from ${ENGINE_VERSION}
  or (${garments.previewKey} is null and ${garments.status} <> 'unusable'))`;

const changeStatus = (from: GarmentRow['status'], to: GarmentRow['status']) =>
  sql`case when ${garments.status} = ${from} then ${to} else ${garments.status} end`;

async function queueChecks({ clock, queue }: Platform, tx: Db, which?: SQL, turn?: number) {
  const due = await tx
    .update(garments)
    .set({
      checkBy: addMinutes(clock.now(), CHECK_WITHIN_MINUTES),
      turn,
      status: changeStatus('unchecked', 'reading'),
    })
    .where(and(which, needsCheck))
    .returning();
  const priority = turn === undefined ? CATCH_UP_PRIORITY : -turn;
  for (const { id } of due) await queue.send(tx, CHECK_GARMENT, { garmentId: id }, priority);
  return due;
}

/**
 * Checks go in rounds, with one of each shop's in a round. A shop's drafts count apart from its
 * saved products, so that its editor does not wait for its own import either.
 */
async function nextTurn(tx: Db, { draftUntil }: GarmentRow, ownerId: string): Promise<number> {
  const isOwn = and(
    eq(media.ownerId, ownerId),
    (draftUntil ? isNotNull : isNull)(garments.draftUntil),
  );
  const [{ turn }] = await tx
    .select({
      turn: sql<number>`greatest(0, min(${garments.turn}), 1 + max(${garments.turn}) filter (where ${isOwn}))`,
    })
    .from(garments)
    .innerJoin(media, eq(media.key, garments.imageKey))
    .where(isNotNull(garments.checkBy));
  return turn;
}

/** Queues a check that a retailer waits for, if one is needed, and gives the garment as it then is. */
export async function queueCheck(platform: Platform, tx: Db, garment: GarmentRow, ownerId: string) {
  const which = and(eq(garments.id, garment.id), isNull(garments.turn));
  const [queued] = await queueChecks(platform, tx, which, await nextTurn(tx, garment, ownerId));
  return queued ?? garment;
}

/** Catches up on products' garments that an older engine read, or that none did. */
export const queueAllChecks = (platform: Platform) =>
  platform.db.transaction((tx) =>
    queueChecks(platform, tx, and(isNull(garments.checkBy), isNull(garments.draftUntil))),
  );

export async function endChecks(db: Db, which: SQL): Promise<void> {
  await db
    .update(garments)
    .set({ checkBy: null, turn: null, status: changeStatus('reading', 'unchecked') })
    .where(which);
}

export const endOverdueChecks = ({ db, clock }: Platform) =>
  endChecks(db, lte(garments.checkBy, clock.now()));
