import { addHours, addMinutes } from 'date-fns';
import { and, eq, inArray, isNotNull, isNull, lte } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { JobKind } from '../../platform/queue.ts';
import { PAID_TOO_LATE, tellCustomer } from './announce.ts';
import { oweRefund } from './refunds.ts';
import { asFailure, SafePayError, type SafePay, type Tracker } from './safepay.ts';
import { isExactly } from './settle.ts';
import { orders, payments, type PaymentRow } from './tables.ts';

export const CHECK_PAYMENT: JobKind<{ ref: string }> = { name: 'check-payment' };

const RETRY_CHECK_MINUTES = 5;
/**
 * Hours after expiry at which an unpaid tracker is read again: 1, 2, 4 and so on, to 85 days. Its
 * lifetime is not documented, and each gap is well inside the 90 days in which a card is refunded.
 */
const CHECK_HOURS = Array.from({ length: 12 }, (_, index) => 2 ** index);

/** The states of a tracker whose money, or some of it, is with the shop. */
const CHARGED_STATES = ['TRACKER_ENDED', 'TRACKER_PARTIAL_REFUND', 'TRACKER_DISPUTED'];
/** The states of one that holds no money yet. */
const UNPAID_STATES = ['TRACKER_STARTED', 'TRACKER_ENROLLED', 'TRACKER_AUTHORIZED'];
/** The states of one that holds no money and can take none. */
export const CLOSED_STATES = [
  'TRACKER_CANCELLED',
  'TRACKER_EXPIRED',
  'TRACKER_REVERSED',
  'TRACKER_VOIDED',
  'TRACKER_REFUNDED',
];

/** Owes back, once, the money that came for a cancelled payment: its stock is on sale again. */
export async function returnLateCharge(platform: Platform, tx: Db, ref: string, problem?: string) {
  const noted = await tx
    .update(payments)
    .set({ chargedAt: platform.clock.now(), checkAt: null, problem: null })
    .where(and(eq(payments.ref, ref), isNull(payments.chargedAt)))
    .returning({ ref: payments.ref });
  if (noted.length === 0) return;
  for (const order of await tx.select().from(orders).where(eq(orders.paymentRef, ref))) {
    await oweRefund(platform, tx, order.id, problem);
    await tellCustomer(platform, tx, order, PAID_TOO_LATE);
  }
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

/**
 * Finds money whose webhook was lost. It is refunded; it never makes an order `paid`. An answer
 * that says neither charged nor unpaid, "not found" included, is put before a person.
 */
export async function checkPayment(platform: Platform, safePay: SafePay, ref: string) {
  const { db, clock } = platform;
  const isWatched = and(eq(payments.ref, ref), isNotNull(payments.checkAt));
  const [payment] = await db.select().from(payments).where(isWatched);
  if (!payment) return;

  const askedAt = clock.now();
  const times = CHECK_HOURS.map((hours) => addHours(payment.expiresAt, hours));
  const nextCheck = times.find((time) => time > askedAt) ?? null;
  const note = async (problem: string | null, checkAt?: Date | null) =>
    void (await db.update(payments).set({ problem, checkAt }).where(isWatched));

  const tracker = await safePay.readTracker(ref).catch(asFailure);
  if (tracker instanceof SafePayError) {
    return note(tracker.message, tracker.status === 404 ? nextCheck : undefined);
  }
  if (CLOSED_STATES.includes(tracker.state)) return note(null, null);
  if (UNPAID_STATES.includes(tracker.state)) return note(null, nextCheck);
  if (!CHARGED_STATES.includes(tracker.state)) {
    return note(`SafePay shows the payment as ${tracker.state.slice(0, 100)}.`, nextCheck);
  }
  await db.transaction((tx) => returnLateCharge(platform, tx, ref, doubtAbout(payment, tracker)));
}
