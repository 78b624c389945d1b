import { formatMoney, type Order, type RefundStatus } from '@ar-clothing/contract';
import { Notice } from '@/components/ui';
import { isComingBack, parcelNews, type Standpoint } from '@/utils/orders';
import { formatClock } from '@/utils/time';

const REFUND_NEWS: Record<RefundStatus, string> = {
  owed: 'is being refunded.',
  sending: 'is being refunded.',
  in_review: 'will be refunded. Our team is seeing to it.',
  refunded: 'has been refunded. The bank may take a few days to show it.',
};

type Props = { order: Order; standpoint: Standpoint };

function PaymentNotices({ order: { openPayment, totalMinor, currency }, standpoint }: Props) {
  if (!openPayment) return null;
  if (standpoint.isConfirming) {
    return (
      <Notice
        tone="info"
        message="We are waiting for word from SafePay. There is no need to pay again."
      />
    );
  }
  const others = openPayment.amountMinor - totalMinor;
  return (
    <>
      <Notice
        tone="warning"
        message={`Your items are held until ${formatClock(openPayment.expiresAt)}. If the order is not paid by then, it is cancelled.`}
      />
      {others > 0 && (
        <Notice
          tone="info"
          message={`One payment covers your whole checkout: ${formatMoney(totalMinor, currency)} for this order and ${formatMoney(others, currency)} for what you ordered from other shops.`}
        />
      )}
    </>
  );
}

/** What an order is waiting for, why it ended, and where its money is. */
export function OrderNotices({ order, standpoint }: Props) {
  const { reason, refund, currency } = order;
  return (
    <>
      <PaymentNotices order={order} standpoint={standpoint} />
      {standpoint.isRetailer && (
        <Notice tone={isComingBack(order) ? 'warning' : 'info'} message={parcelNews(order)} />
      )}
      {!!reason && <Notice tone="neutral" message={`Reason: ${reason}`} />}
      {refund && (
        <Notice
          tone={refund.status === 'refunded' ? 'success' : 'info'}
          message={`${formatMoney(refund.amountMinor, currency)} ${REFUND_NEWS[refund.status]}`}
        />
      )}
    </>
  );
}
