import { addMilliseconds, addMinutes } from 'date-fns';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { JobKind } from '../../platform/queue.ts';
import { refundSent, tellCustomer } from './announce.ts';
import { auditRefund, type Finding } from './refund-audit.ts';
import { asFailure, REFUND_TIMEOUT_MS, SafePayError, type SafePay } from './safepay.ts';
import { isUnsettled, orders, refunds, type OrderRow } from './tables.ts';

interface RefundJob {
  orderId: string;
  /** Only looks whether it was made, and sends nothing. */
  wasCutOff?: boolean;
}

export const SEND_REFUND: JobKind<RefundJob> = { name: 'send-refund' };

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

/** Why a refund is not recorded as made. */
interface Setback {
  problem: string;
  /** Nothing was sent, and waiting may help. */
  canRetry?: boolean;
  doubt?: string;
}

/** Gives nothing once the money is back with the customer. */
async function makeRefund(
  db: Db,
  safePay: SafePay,
  order: OrderRow,
  overruled: string | null,
): Promise<Setback | undefined> {
  const tracker = await safePay.readTracker(order.paymentRef).catch(asFailure);
  const finding: Finding =
    tracker instanceof SafePayError
      ? {
          is: 'doubtful',
          doubt: `Earlier refunds could not be looked up. ${tracker.message}`,
          passing: tracker.outcome !== 'refused',
        }
      : await auditRefund(db, order, tracker);
  if (finding.is === 'made') return undefined;
  if (finding.is === 'doubtful' && finding.doubt !== overruled) {
    const { doubt, passing } = finding;
    return { problem: `It was not made. ${doubt}`, canRetry: passing, doubt };
  }

  const money = { amount: order.totalMinor, currency: order.currency };
  const failure = await safePay.refund(order.paymentRef, money).catch(asFailure);
  if (!failure) return undefined;
  const verdict = failure.outcome === 'unknown' ? 'It may have been made.' : 'It was not made.';
  return { problem: `${verdict} ${failure.message}`, canRetry: failure.outcome === 'not_sent' };
}

/** The claim commits before the call, so a second run, even after a crash, sends nothing. */
async function sendRefund(platform: Platform, safePay: SafePay, order: OrderRow) {
  const { db, clock } = platform;
  const isThis = eq(refunds.orderId, order.id);
  const [claimed] = await db
    .update(refunds)
    .set({
      status: 'sending',
      attempts: sql`${refunds.attempts} + 1`,
      dueAt: addMilliseconds(clock.now(), GIVE_UP_WAITING_MS),
    })
    .where(and(isThis, eq(refunds.status, 'owed')))
    .returning();
  if (!claimed) return;

  const setback = await makeRefund(db, safePay, order, claimed.doubt);
  if (!setback) return void (await recordRefunded(platform, order.id, isUnsettled));
  const { problem, canRetry, doubt = null } = setback;
  await db
    .update(refunds)
    .set(
      canRetry && claimed.attempts < MAX_ATTEMPTS
        ? { status: 'owed', dueAt: retryTime(platform) }
        : { status: 'in_review', problem, doubt },
    )
    .where(and(isThis, eq(refunds.status, 'sending'), eq(refunds.attempts, claimed.attempts)));
}

async function recordIfMade(platform: Platform, safePay: SafePay, order: OrderRow) {
  const tracker = await safePay.readTracker(order.paymentRef).catch(asFailure);
  if (tracker instanceof SafePayError) return;
  const finding = await auditRefund(platform.db, order, tracker);
  if (finding.is === 'made') await recordRefunded(platform, order.id, isUnsettled);
}

export async function runRefundJob(platform: Platform, safePay: SafePay, job: RefundJob) {
  const [order] = await platform.db.select().from(orders).where(eq(orders.id, job.orderId));
  await (job.wasCutOff ? recordIfMade : sendRefund)(platform, safePay, order);
}

export async function sweepRefunds(platform: Platform): Promise<void> {
  const { db, clock, queue } = platform;
  const isDue = and(isUnsettled, lte(refunds.dueAt, clock.now()));
  const problem = "It may have been made. SafePay's answer could not be recorded.";
  await db.transaction(async (tx) => {
    const cutOff = await tx
      .update(refunds)
      .set({ status: 'in_review', problem, doubt: null })
      .where(and(isDue, eq(refunds.status, 'sending')))
      .returning({ orderId: refunds.orderId });
    for (const job of cutOff) await queue.send(tx, SEND_REFUND, { ...job, wasCutOff: true });
  });
  await queueRefunds(platform, and(isDue, eq(refunds.status, 'owed')));
}
