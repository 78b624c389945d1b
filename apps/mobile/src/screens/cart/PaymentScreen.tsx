import { formatMoney, type Order } from '@ar-clothing/contract';
import { Outcome } from '@/components/payment/Outcome';
import { PaymentPage } from '@/components/payment/PaymentPage';
import { Button, Notice, Screen } from '@/components/ui';
import { type PaymentPhase, usePayment } from '@/hooks/cart/use-checkout';
import { useOnline } from '@/hooks/device/use-online';
import type { ScreenProps } from '@/navigation/routes';
import { formatClock } from '@/utils/time';

const TITLE = 'Payment';

function describe(phase: Exclude<PaymentPhase, 'paying'>, order: Order, orders: Order[]) {
  const totalMinor = orders.reduce((sum, { totalMinor }) => sum + totalMinor, 0);
  const held = order.openPayment && formatClock(order.openPayment.expiresAt);
  const outcomes = {
    confirming: {
      mark: 'waiting',
      title: 'Confirming your payment',
      message: 'We are waiting for word from SafePay. There is no need to pay again.',
    },
    paid: {
      mark: 'success',
      title: 'Payment successful',
      message: `You paid ${formatMoney(totalMinor, order.currency)}. We will keep you posted until it is all delivered.`,
    },
    failed: {
      mark: 'failure',
      title: 'Payment failed',
      message: `The payment did not go through. Your items are held until ${held}, so you can try again.`,
    },
    cancelled: {
      mark: 'failure',
      title: 'Order cancelled',
      message: `${order.reason ?? 'It was not paid'}. Any money taken is refunded, and the items are still in your cart.`,
    },
  } as const;
  return outcomes[phase];
}

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { checkout } = route.params;
  const { order, phase, wasRefused, onPageEnded, tryAgain } = usePayment(checkout);
  const online = useOnline();

  if (phase === 'paying') {
    const refusal = wasRefused && (
      <Notice message="Payment failed. Your items are still held, so you can try again on SafePay's page." />
    );
    return (
      <Screen title={TITLE} scroll={false} footer={refusal}>
        <PaymentPage url={checkout.paymentUrl} onEnded={onPageEnded} />
      </Screen>
    );
  }

  const single = checkout.orders.length === 1;
  const toTab = (screen: 'Shop' | 'Cart' | 'Orders') => navigation.popTo('Tabs', { screen });
  function viewOrders() {
    toTab('Orders');
    if (single) navigation.navigate('OrderDetail', { orderId: order.id });
  }
  const viewLabel = single ? 'View order' : 'View orders';

  const actions = {
    confirming: <Button variant="outline" label={viewLabel} onPress={viewOrders} />,
    paid: (
      <>
        <Button label={viewLabel} onPress={viewOrders} />
        <Button variant="outline" label="Keep shopping" onPress={() => toTab('Shop')} />
      </>
    ),
    failed: (
      <>
        <Button label="Try again" disabled={!online} onPress={tryAgain} />
        <Button variant="outline" label={viewLabel} onPress={viewOrders} />
      </>
    ),
    cancelled: <Button label="Back to cart" onPress={() => toTab('Cart')} />,
  };
  return (
    <Screen title={TITLE} footer={actions[phase]}>
      <Outcome {...describe(phase, order, checkout.orders)} />
    </Screen>
  );
}
