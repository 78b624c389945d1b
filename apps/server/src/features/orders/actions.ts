import { CANCELLABLE_STATUSES } from '@ar-clothing/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.ts';
import type { UserRow } from '../accounts/tables.ts';
import { callOff, cancelPayment } from './cancel.ts';
import type { OrderDesk } from './desk.ts';
import { moveStock } from './stock.ts';
import { isOpen, orders, payments } from './tables.ts';
import { lockOrder, lockPayments, moveOrder, wrongStatus } from './transition.ts';
import { isSeenBy } from './view.ts';

const BY_CUSTOMER = 'Cancelled by the customer';

export const acceptOrder = (desk: OrderDesk, retailer: UserRow, id: string) =>
  desk.db.transaction(async (tx) => {
    await lockOrder(tx, id, isSeenBy(retailer));
    await moveOrder(desk, tx, id, 'accepted');
  });

export const rejectOrder = (desk: OrderDesk, retailer: UserRow, id: string, reason: string) =>
  desk.db.transaction(async (tx) => {
    const order = await lockOrder(tx, id, isSeenBy(retailer));
    await callOff(desk, tx, order, 'rejected', reason);
    await moveStock(tx, [order]);
  });

export const readyOrder = (desk: OrderDesk, retailer: UserRow, id: string) =>
  desk.db.transaction(async (tx) => {
    await lockOrder(tx, id, isSeenBy(retailer));
    const order = await moveOrder(desk, tx, id, 'ready');
    if (!retailer.pickup) {
      throw new ApiError('pickup_required', 'Add your pickup point, so that a partner can find it');
    }
    await desk.carrier.open(tx, desk.clock.now(), order);
  });

/** An unpaid order takes the others of its checkout with it, as they share one payment. */
export const cancelOrder = (desk: OrderDesk, customer: UserRow, id: string) =>
  desk.db.transaction(async (tx) => {
    const paymentRef = tx
      .select({ ref: orders.paymentRef })
      .from(orders)
      .where(and(eq(orders.id, id), isSeenBy(customer)));
    const [unpaid] = await lockPayments(tx, and(inArray(payments.ref, paymentRef), isOpen));
    if (unpaid) return moveStock(tx, await cancelPayment(desk, tx, unpaid, BY_CUSTOMER));

    const order = await lockOrder(tx, id, isSeenBy(customer));
    if (!CANCELLABLE_STATUSES.includes(order.status)) throw wrongStatus(order);
    await callOff(desk, tx, order, 'cancelled', BY_CUSTOMER);
    await moveStock(tx, [order]);
  });
