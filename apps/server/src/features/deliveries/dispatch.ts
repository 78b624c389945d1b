import { DELIVERY, distanceKm, type Position } from '@ar-clothing/contract';
import { addMilliseconds, subMilliseconds } from 'date-fns';
import { and, asc, eq, inArray, isNull, lte, notInArray, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { settleEach } from '../../platform/sweeper.ts';
import { tellPartner } from './messages.ts';
import { activePartners, type ActivePartner } from './partners.ts';
import { deliveries, isHeld, isOffered, offers, type DeliveryRow } from './tables.ts';

/** The partners in reach of a pickup who have not been asked yet, nearest first. */
function nextInLine(partners: ActivePartner[], pickup: Position | null, asked: string[]): string[] {
  if (!pickup) return [];
  const hasBeenAsked = new Set(asked);
  return partners
    .map((partner) => ({ id: partner.partnerId, km: distanceKm(partner, pickup) }))
    .filter(({ id, km }) => km <= DELIVERY.radiusKm && !hasBeenAsked.has(id))
    .sort((a, b) => a.km - b.km)
    .map(({ id }) => id);
}

/**
 * Offers a locked delivery to the nearest partner not yet asked, and to one more for each turn
 * that has passed since `dueAt`.
 */
export async function offerNext(tx: Db, now: Date, delivery: DeliveryRow, dueAt: Date = now) {
  const { id, pickup } = delivery;
  const turns = 1 + Math.floor((now.getTime() - dueAt.getTime()) / DELIVERY.nextOfferMs);
  const earlier = await tx.select().from(offers).where(eq(offers.deliveryId, id));
  const asked = earlier.map(({ partnerId }) => partnerId);
  const chosen = nextInLine(await activePartners(tx, now), pickup, asked).slice(0, turns);
  for (const partnerId of chosen) {
    await tx.insert(offers).values({ deliveryId: id, partnerId });
    await tellPartner(tx, now, partnerId, delivery, 'offered');
  }
  const nextOfferAt =
    chosen.length === turns ? addMilliseconds(dueAt, turns * DELIVERY.nextOfferMs) : null;
  await tx.update(deliveries).set({ nextOfferAt }).where(eq(deliveries.id, id));
}

/** For a locked delivery whose pickup has moved: offers out of reach go, and the nearest is asked. */
export async function offerAfresh(tx: Db, now: Date, delivery: DeliveryRow) {
  const inReach = nextInLine(await activePartners(tx, now), delivery.pickup, []);
  await tx
    .delete(offers)
    .where(
      and(
        eq(offers.deliveryId, delivery.id),
        isNull(offers.declinedAt),
        notInArray(offers.partnerId, inReach),
      ),
    );
  await offerNext(tx, now, delivery);
}

export async function makeDueOffers({ db, clock, log }: Platform): Promise<void> {
  const now = clock.now();
  const { nextOfferAt, createdAt } = deliveries;
  const isDue = and(isOffered, or(isNull(nextOfferAt), lte(nextOfferAt, now)));
  const due = await db
    .select({
      id: deliveries.id,
      pickup: deliveries.pickup,
      dueAt: nextOfferAt,
      asked: sql<string[]>`to_json(array_remove(array_agg(${offers.partnerId}), null))`,
    })
    .from(deliveries)
    .leftJoin(offers, eq(offers.deliveryId, deliveries.id))
    .where(isDue)
    .groupBy(deliveries.id)
    .orderBy(asc(createdAt));
  if (due.length === 0) return;
  const partners = await activePartners(db, now);

  await settleEach(log, due, async ({ id, pickup, dueAt, asked }) => {
    // One that is waiting for anybody at all is not written to while there is still nobody.
    if (!dueAt && nextInLine(partners, pickup, asked).length === 0) return;
    await db.transaction(async (tx) => {
      const [delivery] = await tx
        .select()
        .from(deliveries)
        .where(and(eq(deliveries.id, id), isDue))
        .for('no key update');
      if (delivery) await offerNext(tx, now, delivery, delivery.nextOfferAt ?? now);
    });
  });
}

/**
 * Puts before the back office what nobody has accepted in time, and jobs whose partner has gone
 * silent. Offers stay open, and the job stays the partner's: their phone may only be in a pocket.
 */
export async function alertStalled({ db, clock }: Platform): Promise<void> {
  const now = clock.now();
  const since = subMilliseconds(now, DELIVERY.alertAfterMs);
  const { alertedAt, createdAt, updatedAt, lastSeenAt } = deliveries;
  const isUnclaimed = and(isOffered, lte(createdAt, since));
  const isSilent = and(
    isHeld,
    lte(updatedAt, since),
    or(isNull(lastSeenAt), lte(lastSeenAt, since)),
  );
  const overdue = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(isNull(alertedAt), or(isUnclaimed, isSilent)))
    .for('no key update', { skipLocked: true });
  await db.update(deliveries).set({ alertedAt: now }).where(inArray(deliveries.id, overdue));
}
