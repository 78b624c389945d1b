import { isDeepStrictEqual } from 'node:util';
import {
  distanceKm,
  isActiveJob,
  positionOf,
  UNDER_WAY_STATUSES,
  type Place,
  type Position,
} from '@ar-clothing/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { users } from '../accounts/tables.ts';
import { orders, type OrderRow } from '../orders/tables.ts';
import { lockOrders } from '../orders/transition.ts';
import { offerAfresh, offerNext } from './dispatch.ts';
import { tellPartner } from './messages.ts';
import { deliveries, deliveryEvents } from './tables.ts';
import { moveDelivery } from './transition.ts';

function tripKm(pickup: Position, { addressSnapshot }: OrderRow): number | null {
  const dropoff = addressSnapshot && positionOf(addressSnapshot);
  return dropoff && distanceKm(pickup, dropoff);
}

/** For a locked order that has just become ready, from a shop with a pickup point. */
export async function openDelivery(tx: Db, now: Date, order: OrderRow): Promise<void> {
  const [{ pickup }] = await tx.select().from(users).where(eq(users.id, order.retailerId));
  if (!pickup || !order.addressSnapshot) throw new Error('A delivery needs both of its ends');
  const [delivery] = await tx
    .insert(deliveries)
    .values({
      orderId: order.id,
      status: 'offered',
      feeMinor: order.deliveryFeeMinor,
      pickup,
      distanceKm: tripKm(pickup, order),
      createdAt: now,
      updatedAt: now,
    })
    .returning();
  await tx.insert(deliveryEvents).values({ deliveryId: delivery.id, status: 'offered', at: now });
  await offerNext(tx, now, delivery);
}

/** Sends partners to a shop's corrected pickup point, for every parcel that is still there. */
export async function movePickup({ clock }: Platform, tx: Db, retailerId: string, pickup: Place) {
  const now = clock.now();
  // Not only the ready ones: an order that is being marked so would read the old point.
  const underWay = await lockOrders(
    tx,
    and(eq(orders.retailerId, retailerId), inArray(orders.status, UNDER_WAY_STATUSES)),
  );
  for (const order of underWay.filter(({ status }) => status === 'ready')) {
    const ofOrder = eq(deliveries.orderId, order.id);
    const [before] = await tx.select().from(deliveries).where(ofOrder);
    if (isDeepStrictEqual(before.pickup, pickup)) continue;
    const [delivery] = await tx
      .update(deliveries)
      .set({ pickup, distanceKm: tripKm(pickup, order) })
      .where(ofOrder)
      .returning();
    if (delivery.status === 'offered') await offerAfresh(tx, now, delivery);
    if (delivery.status === 'assigned' && delivery.partnerId) {
      await tellPartner(tx, now, delivery.partnerId, delivery, 'moved');
    }
  }
}

/** For a locked order that has just been cancelled. Does nothing if it had no delivery. */
export async function closeDelivery(tx: Db, now: Date, orderId: string): Promise<void> {
  const ofOrder = eq(deliveries.orderId, orderId);
  const [delivery] = await tx.select().from(deliveries).where(ofOrder).for('no key update');
  if (!delivery) return;
  if (delivery.status === 'failed') {
    await tx.update(deliveries).set({ alertedAt: null }).where(ofOrder);
    return;
  }
  await moveDelivery(tx, now, delivery, { status: 'failed', reason: 'The order was cancelled' });
  if (delivery.partnerId && isActiveJob(delivery)) {
    await tellPartner(tx, now, delivery.partnerId, delivery, 'cancelled');
  }
}
