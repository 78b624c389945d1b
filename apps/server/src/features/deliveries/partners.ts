import { DELIVERY } from '@ar-clothing/contract';
import { subMilliseconds } from 'date-fns';
import { and, eq, gte, notExists, type Column } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { availablePartners, deliveries, isHeld } from './tables.ts';

export const heldBy = (partnerId: string | Column) =>
  and(eq(deliveries.partnerId, partnerId), isHeld);

export const holdsNoJob = (db: Db, partnerId: Column) =>
  notExists(db.select().from(deliveries).where(heldBy(partnerId)));

export const activeSince = (now: Date) => subMilliseconds(now, DELIVERY.activeWithinMs);

/** Undefined while the partner's Available switch is off. */
export async function findAvailability(db: Db, partnerId: string) {
  const rows = await db
    .select()
    .from(availablePartners)
    .where(eq(availablePartners.partnerId, partnerId));
  return rows.at(0);
}

export const activePartners = (db: Db, now: Date) =>
  db
    .select()
    .from(availablePartners)
    .where(
      and(
        gte(availablePartners.seenAt, activeSince(now)),
        holdsNoJob(db, availablePartners.partnerId),
      ),
    );
export type ActivePartner = typeof availablePartners.$inferSelect;
