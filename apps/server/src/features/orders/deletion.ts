import { and, eq, inArray, or } from 'drizzle-orm';
import type { DeletionPart } from '../accounts/deletion.ts';
import { callOff, cancelPayment } from './cancel.ts';
import type { OrderDesk } from './desk.ts';
import { moveStock } from './stock.ts';
import { isOpen, orderLines, orders, payments, type OrderRow } from './tables.ts';
import { lockOrders, lockPayments } from './transition.ts';

const involves = (userId: string) =>
  or(eq(orders.customerId, userId), eq(orders.retailerId, userId));

export const ordersDeletion = (desk: OrderDesk): DeletionPart => ({
  async onRequest(tx, { id, role }) {
    const reason = role === 'retailer' ? 'A shop has closed' : 'The customer closed their account';
    const refs = tx.select({ ref: orders.paymentRef }).from(orders).where(involves(id));
    const unpaid: OrderRow[] = [];
    for (const payment of await lockPayments(tx, and(inArray(payments.ref, refs), isOpen))) {
      unpaid.push(...(await cancelPayment(desk, tx, payment, reason)));
    }

    const isInShop = inArray(orders.status, ['paid', 'accepted', 'ready']);
    const paid = await lockOrders(tx, and(involves(id), isInShop));
    for (const order of paid) await callOff(desk, tx, order, 'cancelled', reason);
    await moveStock(tx, [...unpaid, ...paid]);
  },

  isUnderWay: async (tx, { id }) =>
    (await tx.$count(orders, and(involves(id), eq(orders.status, 'picked_up')))) > 0,

  async onErase(tx, { id, role }) {
    await lockOrders(tx, involves(id));
    // A typed reason can name either party.
    await tx
      .update(orders)
      .set({ reason: null, addressSnapshot: role === 'customer' ? null : undefined })
      .where(involves(id));
    const sold = tx.select({ id: orders.id }).from(orders).where(eq(orders.retailerId, id));
    await tx.update(orderLines).set({ coverKey: null }).where(inArray(orderLines.orderId, sold));
  },
});
