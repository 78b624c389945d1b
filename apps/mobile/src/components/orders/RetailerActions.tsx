import { formatMoney, type Order, orderLabel, type Shop } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShopDetailsFields } from '@/components/profile/ShopDetailsFields';
import { Button, ConfirmSheet, Field, Notice, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/device/use-online';
import { useOrderAction, useRejectForm } from '@/hooks/orders/use-orders';
import { useShopDetails, useShopDetailsForm } from '@/hooks/profile/use-shop-details';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';

type Props = { order: Order };

function AcceptOrReject({ order }: Props) {
  const offline = !useOnline();
  const [rejecting, setRejecting] = useState(false);
  const accept = useOrderAction('accept', order);
  const form = useRejectForm(order, () => setRejecting(false));
  return (
    <View style={styles.pair}>
      <Button
        variant="outline"
        label="Reject"
        disabled={offline || accept.isPending}
        onPress={() => setRejecting(true)}
        style={styles.half}
      />
      <Button
        label="Accept"
        disabled={offline}
        busy={accept.isPending}
        onPress={() => accept.mutateAsync().catch(toast.error)}
        style={styles.half}
      />
      <ConfirmSheet
        visible={rejecting}
        title={`Reject order ${orderLabel(order.id)}?`}
        message={`The customer reads your reason and gets ${formatMoney(order.totalMinor, order.currency)} back. The items return to your stock.`}
        cancelLabel="Keep order"
        confirmLabel="Reject order"
        busy={form.isSubmitting}
        error={form.failure}
        onConfirm={form.submit}
        onClose={() => setRejecting(false)}
      >
        <FormikProvider value={form}>
          <Field name="reason" label="Reason" multiline />
        </FormikProvider>
      </ConfirmSheet>
    </View>
  );
}

type PickupProps = { shop: Shop; visible: boolean; onSaved: () => void; onClose: () => void };

/** Stays mounted while closed, so that what was typed is still there when it opens again. */
function PickupSheet({ shop, onSaved, ...sheet }: PickupProps) {
  const form = useShopDetailsForm(shop, { needsPickup: true, onSaved });
  return (
    <Sheet {...sheet} title="Where is your shop?">
      <Text color="body">Delivery partners collect your parcels here. We ask only once.</Text>
      <FormikProvider value={form}>
        <ShopDetailsFields />
      </FormikProvider>
      <Notice message={form.failure} />
      <Button label="Save and mark ready" busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}

function MarkReady({ order }: Props) {
  const shop = useShopDetails();
  const ready = useOrderAction('ready', order);
  const markReady = () =>
    ready.mutateAsync().catch((error) => {
      if (hasCode(error, 'pickup_required') && shop.data) return;
      toast.error(error);
      void shop.refetch();
    });
  return (
    <>
      <Button
        label="Ready for pickup"
        disabled={!useOnline()}
        busy={ready.isPending}
        onPress={markReady}
      />
      {shop.data && (
        <PickupSheet
          shop={shop.data}
          visible={hasCode(ready.error, 'pickup_required')}
          onSaved={markReady}
          onClose={ready.reset}
        />
      )}
    </>
  );
}

export const needsRetailer = ({ status }: Order) => status === 'paid' || status === 'accepted';

/** The next step of an order that `needsRetailer`. */
export function RetailerActions({ order }: Props) {
  return order.status === 'paid' ? <AcceptOrReject order={order} /> : <MarkReady order={order} />;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
