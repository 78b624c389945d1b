import { UNDER_WAY_STATUSES } from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { OrderDesk } from './desk.ts';
import { oweRefund } from './refunds.ts';
import { moveStock } from './stock.ts';
import { orders, payments, type OrderRow, type PaymentRow } from './tables.ts';
import { lockOrder, lockOrders, moveOrder, wrongStatus } from './transition.ts';

/** Ends a locked, paid order and owes its refund. The caller moves the stock. */
export async function callOff(
  desk: OrderDesk,
  tx: Db,
  order: OrderRow,
  to: 'rejected' | 'cancelled',
  reason: string,
): Promise<void> {
  await moveOrder(desk, tx, order.id, to, reason);
  await desk.carrier.close(tx, desk.clock.now(), order.id);
  await oweRefund(desk, tx, order.id);
}

/** Cancels a locked, open payment and gives its orders, whose stock the caller puts back. */
export async function cancelPayment(
  platform: Platform,
  tx: Db,
  { ref, expiresAt }: PaymentRow,
  reason: string,
): Promise<OrderRow[]> {
  // SafePay cannot be told to close its page, so money may still arrive.
  await tx
    .update(payments)
    .set({ status: 'cancelled', checkAt: expiresAt })
    .where(eq(payments.ref, ref));
  const cancelled: OrderRow[] = [];
  for (const { id } of await lockOrders(tx, eq(orders.paymentRef, ref))) {
    cancelled.push(await moveOrder(platform, tx, id, 'cancelled', reason));
  }
  return cancelled;
}

/** For the back office: ends any paid order that is not delivered. */
export async function cancelAndRefund(desk: OrderDesk, tx: Db, id: string, reason: string) {
  const order = await lockOrder(tx, id);
  if (!UNDER_WAY_STATUSES.includes(order.status)) throw wrongStatus(order);
  await callOff(desk, tx, order, 'cancelled', reason);
  // Goods that have left the shop are not on its shelves.
  if (order.status !== 'picked_up') await moveStock(tx, [order]);
}
