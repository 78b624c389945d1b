import { formatMoney, type Order, orderLabel } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { ConfirmSheet, Field } from '@/components/ui';
import { useRejectForm } from '@/hooks/orders/use-orders';

type Props = { order: Order; visible: boolean; onClose: () => void };

function RejectSheet({ order, ...sheet }: Props) {
  const form = useRejectForm(order, sheet.onClose);
  return (
    <ConfirmSheet
      {...sheet}
      title={`Reject order ${orderLabel(order.id)}?`}
      message={`The customer reads your reason and gets ${formatMoney(order.totalMinor, order.currency)} back. The items return to your stock.`}
      cancelLabel="Keep order"
      confirmLabel="Reject order"
      busy={form.isSubmitting}
      error={form.failure}
      onConfirm={form.submit}
    >
      <FormikProvider value={form}>
        <Field name="reason" label="Reason" multiline />
      </FormikProvider>
    </ConfirmSheet>
  );
}

/** The screen holds the sheet, so that it can say what happened if the order moves on meanwhile. */
export function useRejectSheet() {
  const [order, setOrder] = useState<Order>();
  const [visible, setVisible] = useState(false);
  return {
    ask: (chosen: Order) => {
      setOrder(chosen);
      setVisible(true);
    },
    sheet: order && (
      <RejectSheet
        key={order.id}
        order={order}
        visible={visible}
        onClose={() => setVisible(false)}
      />
    ),
  };
}
