import { type Checkout, formatMoney, type Order } from '@ar-clothing/contract';
import { useState } from 'react';
import { Button, ConfirmSheet } from '@/components/ui';
import { useResumePayment } from '@/hooks/cart/use-checkout';
import { useOnline } from '@/hooks/device/use-online';
import { useOrderAction } from '@/hooks/orders/use-orders';
import { toast } from '@/utils/toast';

function whatCancellingDoes({ openPayment, totalMinor, currency }: Order) {
  if (!openPayment) return `You get ${formatMoney(totalMinor, currency)} back, the way you paid.`;
  return openPayment.amountMinor > totalMinor
    ? 'The other orders of this checkout share its payment, and are cancelled too. The items stay in your cart.'
    : 'The items stay in your cart, but are no longer held for you.';
}

type Props = { order: Order; onPay: (checkout: Checkout) => void };

export function CustomerActions({ order, onPay }: Props) {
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
      {order.openPayment && (
        <Button
          label={`Pay ${formatMoney(order.openPayment.amountMinor, order.currency)}`}
          disabled={offline}
          busy={resume.isPending}
          onPress={() => resume.mutate(order.id, { onSuccess: onPay, onError: toast.error })}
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
        message={whatCancellingDoes(order)}
        cancelLabel="Keep order"
        confirmLabel="Yes, cancel"
        busy={cancel.isPending}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
