import { DELIVERY } from '@ar-clothing/contract';
import { addMilliseconds, subMilliseconds } from 'date-fns';
import { and, asc, eq, inArray, isNull, lte, or } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { tellPartner } from './messages.ts';
import { partnersToAsk } from './partners.ts';
import { deliveries, isOffered, offers, type DeliveryRow } from './tables.ts';

/**
 * Offers a locked delivery to the nearest partner not yet asked, and to one more for each turn
 * that has passed since `dueAt`.
 */
export async function offerNext(tx: Db, now: Date, delivery: DeliveryRow, dueAt: Date = now) {
  const { id, pickup } = delivery;
  const turns = 1 + Math.floor((now.getTime() - dueAt.getTime()) / DELIVERY.nextOfferMs);
  const asked = pickup ? (await partnersToAsk(tx, now, id, pickup)).slice(0, turns) : [];
  for (const partnerId of asked) {
    await tx.insert(offers).values({ deliveryId: id, partnerId });
    await tellPartner(tx, now, partnerId, delivery, 'offered');
  }
  const nextOfferAt =
    asked.length === turns ? addMilliseconds(dueAt, turns * DELIVERY.nextOfferMs) : null;
  await tx.update(deliveries).set({ nextOfferAt }).where(eq(deliveries.id, id));
}

export async function makeDueOffers({ db, clock }: Platform): Promise<void> {
  const now = clock.now();
  const { nextOfferAt, createdAt } = deliveries;
  const isDue = and(isOffered, or(isNull(nextOfferAt), lte(nextOfferAt, now)));
  const due = await db.select().from(deliveries).where(isDue).orderBy(asc(createdAt));

  for (const { id, pickup, nextOfferAt: dueAt } of due) {
    // One that is waiting for anybody at all is not written to while there is still nobody.
    if (!dueAt && !(pickup && (await partnersToAsk(db, now, id, pickup)).length > 0)) continue;
    await db.transaction(async (tx) => {
      const [delivery] = await tx
        .select()
        .from(deliveries)
        .where(and(eq(deliveries.id, id), isDue))
        .for('no key update');
      if (delivery) await offerNext(tx, now, delivery, delivery.nextOfferAt ?? now);
    });
  }
}

/** Puts what nobody has accepted in time before the back office. Its offers stay open. */
export async function alertUnclaimed({ db, clock }: Platform): Promise<void> {
  const now = clock.now();
  const openedBy = subMilliseconds(now, DELIVERY.alertAfterMs);
  const overdue = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(isOffered, isNull(deliveries.alertedAt), lte(deliveries.createdAt, openedBy)))
    .for('no key update', { skipLocked: true });
  await db.update(deliveries).set({ alertedAt: now }).where(inArray(deliveries.id, overdue));
}
