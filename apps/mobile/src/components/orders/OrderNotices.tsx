import { formatMoney, type Order, type RefundStatus } from '@ar-clothing/contract';
import { Notice } from '@/components/ui';
import { formatClock } from '@/utils/time';

const REFUND_NEWS: Record<RefundStatus, string> = {
  owed: 'is being refunded.',
  sending: 'is being refunded.',
  in_review: 'will be refunded. Our team is seeing to it.',
  refunded: 'has been refunded. The bank may take a few days to show it.',
};

/** What an order is waiting for, why it ended, and where its money is. */
export function OrderNotices({
  order: { openPayment, reason, refund, currency },
}: {
  order: Order;
}) {
  return (
    <>
      {openPayment && (
        <Notice
          tone="warning"
          message={`Your items are held until ${formatClock(openPayment.expiresAt)}. If the order is not paid by then, it is cancelled.`}
        />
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
