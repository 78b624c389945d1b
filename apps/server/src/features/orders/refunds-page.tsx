import { formatMoney, orderLabel } from '@ar-clothing/contract';
import { and, asc, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { Action, ROWS_SHOWN, shopTime, Table, type OfficePage } from '../admin/office-page.tsx';
import { queueRefunds, recordRefunded } from './refunds.ts';
import { isUnsettled, orders, payments, refunds } from './tables.ts';

const isInReview = sql`${isUnsettled} and ${refunds.status} = 'in_review'`;
const dealtWith = () => new ApiError('conflict', 'That refund has already been dealt with');

const refundedSoFar = sql`(
  select coalesce(sum(total_minor), 0) from ${orders} sibling
  join ${refunds} made on made.order_id = sibling.id and made.status = 'refunded'
  where sibling.payment_ref = ${payments.ref})`.mapWith(Number);

export function refundsPage(platform: Platform): OfficePage {
  const { db, settings } = platform;
  return {
    slug: 'refunds',
    title: 'Refunds',
    waiting: () => db.$count(refunds, isInReview),

    actions: {
      async send(orderId) {
        const isThis = and(eq(refunds.orderId, orderId), isInReview);
        if ((await queueRefunds(platform, isThis)) === 0) throw dealtWith();
        return { did: `Asked for the refund of order ${orderLabel(orderId)} to be sent again` };
      },
      async done(orderId) {
        if (!(await recordRefunded(platform, orderId, isInReview))) throw dealtWith();
        return { did: `Marked the refund of order ${orderLabel(orderId)} as made` };
      },
    },

    async render() {
      const waiting = await db
        .select({ refund: refunds, order: orders, charged: payments.amountMinor, refundedSoFar })
        .from(refunds)
        .innerJoin(orders, eq(orders.id, refunds.orderId))
        .innerJoin(payments, eq(payments.ref, orders.paymentRef))
        .where(isInReview)
        .orderBy(asc(refunds.createdAt))
        .limit(ROWS_SHOWN);
      return (
        <>
          <p>
            Look the tracker up in SafePay first: a refund that is sent twice is paid twice. If
            SafePay shows it, or you made it by hand, mark it as refunded.
          </p>
          <Table
            empty="No refund needs a person."
            headings={['Order', 'Owed', 'Tracker', 'What happened', 'Decision']}
            rows={waiting.map(({ refund, order, charged, refundedSoFar }) => [
              <>
                {orderLabel(order.id)}
                <br />
                {shopTime(refund.createdAt, settings)}
              </>,
              formatMoney(order.totalMinor, order.currency),
              <>
                {order.paymentRef}
                <br />
                {formatMoney(charged, order.currency)} charged,{' '}
                {formatMoney(refundedSoFar, order.currency)} refunded for other orders
              </>,
              refund.problem,
              <>
                <Action name="done" id={order.id} label="Mark as refunded" />
                <Action name="send" id={order.id} label="Send again" secondary />
              </>,
            ])}
          />
        </>
      );
    },
  };
}
