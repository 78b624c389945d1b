import { formatMoney, orderLabel } from '@ar-clothing/contract';
import { and, asc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { Action, ROWS_SHOWN, shopTime, Table, type OfficePage } from '../admin/office-page.tsx';
import { returnLateCharge } from './late-charges.ts';
import { isUnchecked, orders, payments } from './tables.ts';

/** Takes the id of any of a payment's orders, and gives the payment's tracker. */
async function stopChecking(db: Db, orderId: string): Promise<string> {
  const [stopped] = await db
    .update(payments)
    .set({ problem: null, checkAt: null })
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(payments.ref, orders.paymentRef), isUnchecked))
    .returning({ ref: payments.ref });
  if (!stopped) throw new ApiError('conflict', 'That payment has already been dealt with');
  return stopped.ref;
}

/** Cancelled payments of which SafePay has not said whether they were charged after all. */
export function uncheckedPaymentsPage(platform: Platform): OfficePage {
  const { db, settings } = platform;
  return {
    slug: 'payments',
    title: 'Payments',
    waiting: () => db.$count(payments, isUnchecked),

    actions: {
      charged: (orderId) =>
        db.transaction(async (tx) => {
          await returnLateCharge(platform, tx, await stopChecking(tx, orderId));
          return { did: `Started to refund the payment of order ${orderLabel(orderId)}` };
        }),
      async uncharged(orderId) {
        await stopChecking(db, orderId);
        return { did: `Marked the payment of order ${orderLabel(orderId)} as not charged` };
      },
    },

    async render() {
      const waiting = await db
        .select({ ...getTableColumns(payments), id: sql<string>`min(${orders.id}::text)` })
        .from(payments)
        .innerJoin(orders, eq(orders.paymentRef, payments.ref))
        .where(isUnchecked)
        .groupBy(payments.ref)
        .orderBy(asc(payments.expiresAt))
        .limit(ROWS_SHOWN);
      return (
        <>
          <p>
            Listed here are cancelled checkouts that SafePay may have charged all the same. Look
            each tracker up in SafePay. A checkout leaves the list by itself once SafePay gives a
            clear answer.
          </p>
          <Table
            empty="No payment needs a person."
            headings={['Order', 'Amount', 'Tracker', 'What happened', 'Decision']}
            rows={waiting.map(({ id, ref, expiresAt, amountMinor, currency, problem }) => [
              <>
                {orderLabel(id)}
                <br />
                {shopTime(expiresAt, settings)}
              </>,
              formatMoney(amountMinor, currency),
              ref,
              problem,
              <>
                <Action name="charged" id={id} label="Charged: refund it" />
                <Action name="uncharged" id={id} label="Not charged" secondary />
              </>,
            ])}
          />
        </>
      );
    },
  };
}
