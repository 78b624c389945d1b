import { StyleSheet, View } from 'react-native';
import { CartRow } from '@/components/cart/CartRow';
import { CartWarnings } from '@/components/cart/CartWarnings';
import { Sums } from '@/components/orders/Sums';
import { Button, Surface, BlankState, Loaded, Notice, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import {
  confirmPrices,
  type PricedCart,
  setQuantity,
  useCart,
  useCartNotices,
} from '@/hooks/cart/use-cart';
import { useOnline } from '@/hooks/device/use-online';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import { useMoney } from '@/hooks/app/use-shop-config';
import { useAppNavigation } from '@/navigation/routes';
import { blocksPayment } from '@/utils/cart';

function Groups({ cart }: { cart: PricedCart }) {
  const navigation = useAppNavigation();
  const money = useMoney();
  if (cart.lines.length === 0) {
    return (
      <BlankState
        icon="bag-handle-outline"
        title="Your cart is empty"
        message="Pick a size on a product, and add it here."
        action={{
          label: 'Browse the shop',
          onPress: () => navigation.popTo('Tabs', { screen: 'Shop' }),
        }}
      />
    );
  }
  return cart.groups.map((group) => (
    <Surface key={group.retailerId} title={group.lines[0].shopName}>
      {group.lines.map((item) => (
        <CartRow
          key={item.variantId}
          item={item}
          money={money}
          onChange={(qty) => setQuantity(item, qty)}
          onOpen={() => navigation.navigate('ProductDetail', { productId: item.productId })}
        />
      ))}
      <Sums amounts={group} money={money} />
    </Surface>
  ));
}

function TotalBar({ cart, isConfirming }: { cart: PricedCart; isConfirming: boolean }) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const money = useMoney();
  const { lines, totalMinor } = cart;
  return (
    <>
      <CartWarnings lines={lines} onConfirmPrices={confirmPrices} />
      <View style={styles.bar}>
        <View>
          <Text variant="caption" color="muted">
            Total
          </Text>
          <Text variant="title" color="heading">
            {money(totalMinor)}
          </Text>
        </View>
        <Button
          label="Checkout"
          disabled={!online || isConfirming || lines.length === 0 || lines.some(blocksPayment)}
          onPress={() => navigation.navigate('Checkout')}
          style={styles.checkout}
        />
      </View>
    </>
  );
}

export function CartScreen() {
  const cart = useCart();
  const online = useOnline();
  const { notices, dismiss } = useCartNotices();
  useRefetchOnFocus(cart.refetch);
  const isWaiting = cart.unsent && (!online || !!cart.error);
  return (
    <Screen
      title="Cart"
      onRefresh={cart.refetch}
      footer={cart.data && <TotalBar cart={cart.data} isConfirming={cart.isConfirming} />}
    >
      {isWaiting && (
        <Notice
          tone="info"
          message="Saved on this phone. Your cart syncs once the server can be reached."
        />
      )}
      <Notice tone="warning" message={notices.join('\n')}>
        <Button variant="outline" label="Got it" onPress={dismiss} />
      </Notice>
      {cart.isConfirming && (
        <Notice
          tone="info"
          message="We are confirming your payment. What you paid for is in Orders, and you can check out again once it is confirmed."
        />
      )}
      {cart.hasOpenPayment && (
        <Notice
          tone="info"
          message="A payment of yours is still open. If you have paid, those items leave the cart once SafePay confirms it."
        />
      )}
      <Loaded query={cart}>{(data) => <Groups cart={data} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xxl,
    rowGap: space.sm,
  },
  checkout: { flexGrow: 1, minWidth: 120 },
});
