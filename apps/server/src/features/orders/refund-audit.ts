import { formatMoney } from '@ar-clothing/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Tracker } from './safepay.ts';
import { orders, payments, refunds, type OrderRow } from './tables.ts';

/** What SafePay's books say of one order's refund. */
export type Finding =
  | { is: 'due' | 'made' }
  /** With `passing`, another refund of the payment is on its way, and may explain it. */
  | { is: 'doubtful'; doubt: string; passing?: boolean };

function refundedOf({ state, charge }: Tracker, chargedMinor: number): number | undefined {
  if (state === 'TRACKER_ENDED') return 0;
  if (state !== 'TRACKER_PARTIAL_REFUND' || !charge) return undefined;
  return chargedMinor - charge.balance.amount;
}

/**
 * The shop's own records can be behind SafePay's: after a restore from a backup, a lost answer or
 * a refund made by hand. So a refund is due only if those of the payment's other orders explain
 * all that SafePay has given back. Call it after reading the tracker, so that none is missed.
 */
export async function auditRefund(db: Db, order: OrderRow, tracker: Tracker): Promise<Finding> {
  if (tracker.state === 'TRACKER_REFUNDED') return { is: 'made' };
  const [payment] = await db.select().from(payments).where(eq(payments.ref, order.paymentRef));
  const refunded = refundedOf(tracker, payment.amountMinor);
  if (refunded === undefined) {
    return { is: 'doubtful', doubt: `SafePay shows the payment as ${tracker.state}.` };
  }

  const others = await db
    .select({ status: refunds.status, totalMinor: orders.totalMinor })
    .from(refunds)
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(and(eq(orders.paymentRef, order.paymentRef), ne(orders.id, order.id)));
  const sumOf = (wanted: (typeof others)[number]['status']) =>
    others.reduce((sum, { status, totalMinor }) => (status === wanted ? sum + totalMinor : sum), 0);

  const unexplained = refunded - sumOf('refunded') - sumOf('in_review');
  if (unexplained <= 0) return { is: 'due' };
  const passing = sumOf('sending') > 0;
  if (unexplained === order.totalMinor && !passing && sumOf('in_review') === 0)
    return { is: 'made' };
  const amount = formatMoney(unexplained, order.currency);
  const doubt = `SafePay has already refunded ${amount} of this payment that no other order accounts for.`;
  return { is: 'doubtful', doubt, passing };
}
