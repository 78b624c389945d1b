import { addHours, addMinutes } from 'date-fns';
import { and, asc, eq, inArray, isNull, lte } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { JobKind } from '../../platform/queue.ts';
import { settleEach } from '../../platform/sweeper.ts';
import { removeBought } from '../cart/cart.ts';
import { EXPIRED, PAID_TOO_LATE, tellCustomer } from './announce.ts';
import { cancelPayment } from './cancel.ts';
import { oweRefund } from './refunds.ts';
import { SafePayError, type Money, type SafePay, type Tracker } from './safepay.ts';
import { moveStock } from './stock.ts';
import { isOpen, orders, payments, type PaymentRow } from './tables.ts';
import { lockPayments, moveOrder } from './transition.ts';

export const CHECK_PAYMENT: JobKind<{ ref: string }> = { name: 'check-payment' };

const RETRY_CHECK_MINUTES = 5;
/**
 * Hours after expiry at which an unpaid tracker is read again: 1, 2, 4 and so on, to 85 days. Its
 * lifetime is not documented, and each gap is well inside the 90 days in which a card is refunded.
 */
const CHECK_HOURS = Array.from({ length: 12 }, (_, index) => 2 ** index);

/** The states of a tracker whose money, or some of it, is with the shop. */
const CHARGED_STATES = ['TRACKER_ENDED', 'TRACKER_PARTIAL_REFUND', 'TRACKER_DISPUTED'];
/** The states of one that holds no money and can take none. */
const CLOSED_STATES = [
  'TRACKER_CANCELLED',
  'TRACKER_EXPIRED',
  'TRACKER_REVERSED',
  'TRACKER_VOIDED',
  'TRACKER_REFUNDED',
];

export const isExactly = ({ amountMinor, currency }: PaymentRow, money?: Partial<Money>) =>
  money?.amount === amountMinor && money.currency === currency;

/** Marks a locked, open payment's orders as paid. Only the webhook calls this. */
export async function acceptCharge(platform: Platform, tx: Db, { ref, customerId }: PaymentRow) {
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
  await removeBought(tx, customerId, ref);
}

/** Owes back, once, the money that came for a cancelled payment: its stock is on sale again. */
export async function returnLateCharge(platform: Platform, tx: Db, ref: string, problem?: string) {
  const noted = await tx
    .update(payments)
    .set({ chargedAt: platform.clock.now(), checkAt: null })
    .where(and(eq(payments.ref, ref), isNull(payments.chargedAt)))
    .returning({ ref: payments.ref });
  if (noted.length === 0) return;
  for (const order of await tx.select().from(orders).where(eq(orders.paymentRef, ref))) {
    await oweRefund(platform, tx, order.id, problem);
    await tellCustomer(platform, tx, order, PAID_TOO_LATE);
  }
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

/** Until a check gets its answer from SafePay, it keeps coming due. */
export const queueDueChecks = ({ db, clock, queue }: Platform): Promise<void> =>
  db.transaction(async (tx) => {
    const due = tx
      .select({ ref: payments.ref })
      .from(payments)
      .where(lte(payments.checkAt, clock.now()))
      .for('no key update', { skipLocked: true });
    const queued = await tx
      .update(payments)
      .set({ checkAt: addMinutes(clock.now(), RETRY_CHECK_MINUTES) })
      .where(inArray(payments.ref, due))
      .returning({ ref: payments.ref });
    for (const job of queued) await queue.send(tx, CHECK_PAYMENT, job);
  });

function doubtAbout(payment: PaymentRow, { state, purchase_totals }: Tracker): string | undefined {
  if (state !== 'TRACKER_ENDED') return `It was not sent: SafePay shows the payment as ${state}.`;
  if (isExactly(payment, purchase_totals?.quote_amount)) return undefined;
  return 'It was not sent: SafePay shows a charge, but not of the amount that was asked for.';
}

/** Finds money whose webhook was lost. It is refunded; it never makes an order `paid`. */
export async function checkPayment(platform: Platform, safePay: SafePay, ref: string) {
  const { db, clock, log } = platform;
  const isUncharged = and(eq(payments.ref, ref), isNull(payments.chargedAt));
  const [payment] = await db.select().from(payments).where(isUncharged);
  if (!payment) return;

  const askedAt = clock.now();
  let tracker: Tracker | undefined;
  try {
    tracker = await safePay.readTracker(ref);
  } catch (err) {
    if (!(err instanceof SafePayError)) throw err;
    if (err.status !== 404) return log.warn({ err, ref }, 'payment not checked yet');
  }

  if (tracker && CHARGED_STATES.includes(tracker.state)) {
    const problem = doubtAbout(payment, tracker);
    return db.transaction((tx) => returnLateCharge(platform, tx, ref, problem));
  }
  const isClosed = tracker && CLOSED_STATES.includes(tracker.state);
  const checks = isClosed ? [] : CHECK_HOURS.map((hours) => addHours(payment.expiresAt, hours));
  await db
    .update(payments)
    .set({ checkAt: checks.find((time) => time > askedAt) ?? null })
    .where(isUncharged);
}
