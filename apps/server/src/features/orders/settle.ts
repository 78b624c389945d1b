import { and, asc, eq, lte } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { settleEach } from '../../platform/sweeper.ts';
import { removeBought } from '../cart/cart.ts';
import { EXPIRED, tellCustomer } from './announce.ts';
import { cancelPayment } from './cancel.ts';
import type { Money } from './safepay.ts';
import { moveStock } from './stock.ts';
import { isOpen, orders, payments, type PaymentRow } from './tables.ts';
import { lockPayments, moveOrder } from './transition.ts';

export const isExactly = ({ amountMinor, currency }: PaymentRow, money?: Partial<Money>) =>
  money?.amount === amountMinor && money.currency === currency;

/** Marks a locked, open payment's orders as paid. Only the webhook calls this. */
export async function acceptCharge(platform: Platform, tx: Db, { ref }: PaymentRow) {
  const charged = tx
    .update(payments)
    .set({ status: 'paid', chargedAt: platform.clock.now() })
    .where(eq(payments.ref, ref));
  const covered = await tx
    .with(tx.$with('charged').as(charged))
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.paymentRef, ref))
    .orderBy(asc(orders.id));
  for (const { id } of covered) await moveOrder(platform, tx, id, 'paid');
  await removeBought(tx, ref);
}

export async function expirePayments(platform: Platform): Promise<void> {
  const { db, clock, log } = platform;
  const isDue = and(isOpen, lte(payments.expiresAt, clock.now()));
  const due = await db.select({ ref: payments.ref }).from(payments).where(isDue);
  await settleEach(log, due, ({ ref }) =>
    db.transaction(async (tx) => {
      const [payment] = await lockPayments(tx, and(eq(payments.ref, ref), isOpen));
      if (!payment) return;
      const expired = await cancelPayment(platform, tx, payment, 'It was not paid in time');
      for (const order of expired) await tellCustomer(platform, tx, order, EXPIRED);
      await moveStock(tx, expired);
    }),
  );
}
