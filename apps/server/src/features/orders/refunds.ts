import { addMilliseconds, addMinutes } from 'date-fns';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { JobKind } from '../../platform/queue.ts';
import { refundSent, tellCustomer } from './announce.ts';
import { REFUND_TIMEOUT_MS, SafePayError, type SafePay } from './safepay.ts';
import { isUnsettled, orders, refunds } from './tables.ts';

export const SEND_REFUND: JobKind<{ orderId: string }> = { name: 'send-refund' };

const RETRY_MINUTES = 2;
const MAX_ATTEMPTS = 15;
const GIVE_UP_WAITING_MS = 4 * REFUND_TIMEOUT_MS;

const retryTime = ({ clock }: Platform) => addMinutes(clock.now(), RETRY_MINUTES);

/** With a `problem`, the refund goes to a person and not to SafePay. */
export async function oweRefund(platform: Platform, tx: Db, orderId: string, problem?: string) {
  const status = problem ? 'in_review' : 'owed';
  const times = { dueAt: retryTime(platform), createdAt: platform.clock.now() };
  await tx.insert(refunds).values({ orderId, status, problem, ...times });
  if (!problem) await platform.queue.send(tx, SEND_REFUND, { orderId });
}

/** Makes the matching refunds owed, each with a job. Gives how many there were. */
export const queueRefunds = (platform: Platform, where: SQL | undefined): Promise<number> =>
  platform.db.transaction(async (tx) => {
    const free = tx
      .select({ id: refunds.orderId })
      .from(refunds)
      .where(where)
      .for('update', { skipLocked: true });
    const queued = await tx
      .update(refunds)
      .set({ status: 'owed', problem: null, dueAt: retryTime(platform) })
      .where(inArray(refunds.orderId, free))
      .returning({ orderId: refunds.orderId });
    for (const job of queued) await platform.queue.send(tx, SEND_REFUND, job);
    return queued.length;
  });

/** Gives false if the refund does not match, as when it is recorded already. */
export const recordRefunded = (platform: Platform, orderId: string, where: SQL): Promise<boolean> =>
  platform.db.transaction(async (tx) => {
    const recorded = await tx
      .update(refunds)
      .set({ status: 'refunded', problem: null })
      .where(and(eq(refunds.orderId, orderId), where))
      .returning();
    if (recorded.length === 0) return false;
    const [order] = await tx.select().from(orders).where(eq(orders.id, orderId));
    await tellCustomer(platform, tx, order, refundSent(order));
    return true;
  });

/** The claim commits before the call, so a second run, even after a crash, sends nothing. */
export async function sendRefund(platform: Platform, safePay: SafePay, orderId: string) {
  const { db, clock } = platform;
  const isThis = eq(refunds.orderId, orderId);
  const [claimed] = await db
    .update(refunds)
    .set({
      status: 'sending',
      attempts: sql`${refunds.attempts} + 1`,
      dueAt: addMilliseconds(clock.now(), GIVE_UP_WAITING_MS),
    })
    .from(orders)
    .where(and(isThis, eq(refunds.status, 'owed'), eq(orders.id, refunds.orderId)))
    .returning({
      attempts: refunds.attempts,
      ref: orders.paymentRef,
      amount: orders.totalMinor,
      currency: orders.currency,
    });
  if (!claimed) return;

  const { attempts, ref, ...money } = claimed;
  try {
    await safePay.refund(ref, money);
  } catch (error) {
    if (!(error instanceof SafePayError)) throw error;
    const canRetry = error.outcome === 'not_sent' && attempts < MAX_ATTEMPTS;
    const verdict = error.outcome === 'unknown' ? 'It may have been made.' : 'It was not made.';
    await db
      .update(refunds)
      .set(
        canRetry
          ? { status: 'owed', dueAt: retryTime(platform) }
          : { status: 'in_review', problem: `${verdict} ${error.message}` },
      )
      .where(and(isThis, eq(refunds.status, 'sending'), eq(refunds.attempts, attempts)));
    return;
  }
  await recordRefunded(platform, orderId, isUnsettled);
}

export async function sweepRefunds(platform: Platform): Promise<void> {
  const isDue = and(isUnsettled, lte(refunds.dueAt, platform.clock.now()));
  await platform.db
    .update(refunds)
    .set({
      status: 'in_review',
      problem: 'It may have been made. The server stopped while waiting for SafePay.',
    })
    .where(and(isDue, eq(refunds.status, 'sending')));
  await queueRefunds(platform, and(isDue, eq(refunds.status, 'owed')));
}
