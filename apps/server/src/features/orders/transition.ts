import { ORDER_STATUSES, type OrderStatus } from '@ar-clothing/contract';
import { and, asc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { announceStatus } from './announce.ts';
import { orderEvents, orders, payments, type OrderRow, type PaymentRow } from './tables.ts';

/** An order's whole life: the statuses that may follow each one. */
const NEXT: Record<OrderStatus, readonly OrderStatus[]> = {
  pending_payment: ['paid', 'cancelled'],
  paid: ['accepted', 'rejected', 'cancelled'],
  accepted: ['ready', 'cancelled'],
  ready: ['picked_up', 'cancelled'],
  picked_up: ['delivered', 'cancelled'],
  delivered: [],
  rejected: [],
  cancelled: [],
};

const STANDING: Record<OrderStatus, string> = {
  pending_payment: 'has not been paid for',
  paid: 'has not been accepted yet',
  accepted: 'has been accepted, and is being prepared',
  ready: 'is already waiting for pickup',
  picked_up: 'is already out for delivery',
  delivered: 'has already been delivered',
  rejected: 'has been rejected',
  cancelled: 'has been cancelled',
};

export const wrongStatus = ({ status }: OrderRow) =>
  new ApiError('conflict', `This order ${STANDING[status]}`);

/** Holds the matching payments until `tx` ends. Their unpaid orders change only under this lock. */
export const lockPayments = (tx: Db, where: SQL | undefined): Promise<PaymentRow[]> =>
  tx.select().from(payments).where(where).orderBy(asc(payments.ref)).for('no key update');

/** Holds the matching orders until `tx` ends. */
export const lockOrders = (tx: Db, where: SQL | undefined): Promise<OrderRow[]> =>
  tx.select().from(orders).where(where).orderBy(asc(orders.id)).for('no key update');

export async function lockOrder(tx: Db, id: string, where?: SQL): Promise<OrderRow> {
  const [order] = await lockOrders(tx, and(eq(orders.id, id), where));
  if (!order) throw notFound('order');
  return order;
}

/**
 * The one way in which an order's status changes: a compare-and-set against the table above, with
 * its timeline event and notifications, all in the caller's transaction.
 */
export async function moveOrder(
  platform: Platform,
  tx: Db,
  id: string,
  to: OrderStatus,
  reason?: string,
): Promise<OrderRow> {
  const at = platform.clock.now();
  const from = ORDER_STATUSES.filter((status) => NEXT[status].includes(to));
  const [moved] = await tx
    .update(orders)
    .set({ status: to, reason, updatedAt: at, paidAt: to === 'paid' ? at : undefined })
    .where(and(eq(orders.id, id), inArray(orders.status, from)))
    .returning();
  if (!moved) throw wrongStatus(await lockOrder(tx, id));
  await tx.insert(orderEvents).values({ orderId: id, status: to, at });
  await announceStatus(platform, tx, moved);
  return moved;
}
