import { type Checkout, formatMoney, type Order } from '@ar-clothing/contract';
import { useState } from 'react';
import { Button, ConfirmSheet, Notice } from '@/components/ui';
import { useResumePayment } from '@/hooks/cart/use-checkout';
import { useOnline } from '@/hooks/device/use-online';
import { useOrderAction } from '@/hooks/orders/use-orders';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';

function whatCancellingDoes({ openPayment, totalMinor, currency }: Order, isConfirming: boolean) {
  if (isConfirming)
    return 'Every order of this checkout is cancelled, and what you paid is refunded.';
  if (!openPayment) return `You get ${formatMoney(totalMinor, currency)} back, the way you paid.`;
  return openPayment.amountMinor > totalMinor
    ? 'The other orders of this checkout share its payment, and are cancelled too. The items stay in your cart.'
    : 'The items stay in your cart, but are no longer held for you.';
}

type Props = { order: Order; isConfirming: boolean; onPay: (checkout: Checkout) => void };

export function CustomerActions({ order, isConfirming, onPay }: Props) {
  const offline = !useOnline();
  const [asking, setAsking] = useState(false);
  const resume = useResumePayment();
  const cancel = useOrderAction('cancel', order);

  // A refusal means that the order has moved on, which takes this sheet away; a toast outlasts it.
  const confirm = () =>
    cancel
      .mutateAsync()
      .catch(toast.error)
      .finally(() => setAsking(false));

  return (
    <>
      {order.openPayment && hasCode(resume.error, 'out_of_stock') && (
        <Notice
          message={`${resume.error.message}. Remove it from your cart, and check out again.`}
        />
      )}
      {order.openPayment && !isConfirming && (
        <Button
          label={`Pay ${formatMoney(order.openPayment.amountMinor, order.currency)}`}
          disabled={offline}
          busy={resume.isPending}
          onPress={() =>
            resume.mutate(order.id, {
              onSuccess: onPay,
              onError: (error) => hasCode(error, 'out_of_stock') || toast.error(error),
            })
          }
        />
      )}
      <Button
        variant="outline"
        label="Cancel order"
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Cancel this order?"
        message={whatCancellingDoes(order, isConfirming)}
        cancelLabel="Keep order"
        confirmLabel="Yes, cancel"
        busy={cancel.isPending}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
