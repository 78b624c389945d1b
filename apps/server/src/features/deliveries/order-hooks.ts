import { distanceKm, isActiveJob, positionOf, type Position } from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { users } from '../accounts/tables.ts';
import type { OrderRow } from '../orders/tables.ts';
import { offerNext } from './dispatch.ts';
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
