import {
  DELIVERY,
  distanceKm,
  KM_PER_DEGREE_OF_LATITUDE,
  type Position,
} from '@ar-clothing/contract';
import { subMilliseconds } from 'date-fns';
import { and, between, eq, gte, notExists, type Column } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { availablePartners, deliveries, isHeld, offers } from './tables.ts';

const RADIUS_IN_DEGREES = DELIVERY.radiusKm / KM_PER_DEGREE_OF_LATITUDE;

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

/** The active partners in reach of a pickup who have not been asked yet, nearest first. */
export async function partnersToAsk(
  db: Db,
  now: Date,
  deliveryId: string,
  pickup: Position,
): Promise<string[]> {
  const { partnerId, lat, seenAt } = availablePartners;
  const earlierOffer = db
    .select()
    .from(offers)
    .where(and(eq(offers.deliveryId, deliveryId), eq(offers.partnerId, partnerId)));
  const partners = await db
    .select()
    .from(availablePartners)
    .where(
      and(
        gte(seenAt, activeSince(now)),
        between(lat, pickup.lat - RADIUS_IN_DEGREES, pickup.lat + RADIUS_IN_DEGREES),
        holdsNoJob(db, partnerId),
        notExists(earlierOffer),
      ),
    );
  return partners
    .map((partner) => ({ id: partner.partnerId, km: distanceKm(partner, pickup) }))
    .filter(({ km }) => km <= DELIVERY.radiusKm)
    .sort((a, b) => a.km - b.km)
    .map(({ id }) => id);
}
