import type { Order, Shop } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { StyleSheet, View } from 'react-native';
import { ShopDetailsFields } from '@/components/profile/ShopDetailsFields';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/device/use-online';
import { useOrderAction } from '@/hooks/orders/use-orders';
import { useShopDetails, useShopDetailsForm } from '@/hooks/profile/use-shop-details';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';

type Props = { order: Order; onReject: (order: Order) => void };

function AcceptOrReject({ order, onReject }: Props) {
  const offline = !useOnline();
  const accept = useOrderAction('accept', order);
  return (
    <View style={styles.pair}>
      <Button
        variant="outline"
        label="Reject"
        disabled={offline || accept.isPending}
        onPress={() => onReject(order)}
        style={styles.half}
      />
      <Button
        label="Accept"
        disabled={offline}
        busy={accept.isPending}
        onPress={() => accept.mutateAsync().catch(toast.error)}
        style={styles.half}
      />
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

function MarkReady({ order }: { order: Order }) {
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

/** The next step of an order that `needsRetailer`. */
export function RetailerActions({ order, onReject }: Props) {
  return order.status === 'paid' ? (
    <AcceptOrReject order={order} onReject={onReject} />
  ) : (
    <MarkReady order={order} />
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
