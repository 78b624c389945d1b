import { isActiveJob, type DeliveryStatus } from '@ar-clothing/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import { orders, type OrderRow } from '../orders/tables.ts';
import { lockOrders } from '../orders/transition.ts';
import { deliveries, deliveryEvents, type DeliveryRow } from './tables.ts';

/** A delivery's whole life: the statuses that may follow each one. */
const NEXT: Record<DeliveryStatus, readonly DeliveryStatus[]> = {
  offered: ['assigned', 'failed'],
  assigned: ['picked_up', 'failed'],
  picked_up: ['delivered', 'failed'],
  delivered: [],
  failed: ['assigned'],
};

const STANDING: Record<DeliveryStatus, string> = {
  offered: 'has not been accepted yet',
  assigned: 'is waiting to be picked up',
  picked_up: 'has already been picked up',
  delivered: 'has already been delivered',
  failed: 'has been called off',
};

export const wrongStatus = ({ status }: DeliveryRow) =>
  new ApiError('conflict', `This delivery ${STANDING[status]}`);

export interface Parcel {
  order: OrderRow;
  delivery: DeliveryRow;
}

/** Holds a delivery's order, and then the delivery, until `tx` ends. */
export async function lockParcel(tx: Db, deliveryId: string): Promise<Parcel> {
  const isIt = eq(deliveries.id, deliveryId);
  const orderId = tx.select({ id: deliveries.orderId }).from(deliveries).where(isIt);
  const [order] = await lockOrders(tx, eq(orders.id, orderId));
  if (!order) throw notFound('delivery');
  const [delivery] = await tx.select().from(deliveries).where(isIt).for('no key update');
  return { order, delivery };
}

type Change = Pick<DeliveryRow, 'status'> &
  Partial<Pick<DeliveryRow, 'partnerId' | 'alertedAt' | 'lastPosition' | 'lastSeenAt'>> & {
    reason?: string;
  };

const NO_TRACKING = { lastPosition: null, lastSeenAt: null, lockedUntil: null };

/** The one way in which a delivery's status changes: a compare-and-set, with its event row. */
export async function moveDelivery(
  tx: Db,
  at: Date,
  from: DeliveryRow,
  { reason, ...change }: Change,
): Promise<DeliveryRow> {
  if (!NEXT[from.status].includes(change.status)) throw wrongStatus(from);
  const [moved] = await tx
    .update(deliveries)
    .set({ alertedAt: null, ...(!isActiveJob(change) && NO_TRACKING), ...change, updatedAt: at })
    .where(and(eq(deliveries.id, from.id), eq(deliveries.status, from.status)))
    .returning();
  if (!moved) throw wrongStatus(from);
  const { id: deliveryId, status, partnerId } = moved;
  await tx.insert(deliveryEvents).values({ deliveryId, status, partnerId, reason, at });
  return moved;
}
