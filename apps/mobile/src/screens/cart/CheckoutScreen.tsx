import { isShort } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { AddressChoice } from '@/components/cart/AddressChoice';
import { CartWarnings } from '@/components/cart/CartWarnings';
import { ItemRow } from '@/components/orders/ItemRow';
import { Sums } from '@/components/orders/Sums';
import {
  AmountRow,
  Button,
  Surface,
  BlankState,
  Field,
  Loaded,
  Notice,
  Screen,
  Skeleton,
  Text,
  Unloaded,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useUser } from '@/hooks/auth/use-session';
import { confirmPrices, type PricedCart, useCart } from '@/hooks/cart/use-cart';
import { useCheckOut, useDeliveryAddress, usePhoneForm } from '@/hooks/cart/use-checkout';
import { useOnline } from '@/hooks/device/use-online';
import { useMoney } from '@/hooks/app/use-shop-config';
import { useAppNavigation } from '@/navigation/routes';
import { blocksPayment, hasNewPrice, shortage } from '@/utils/cart';
import { hasCode, messageOf } from '@/utils/errors';
import { lineDetail } from '@/utils/orders';

const TITLE = 'Checkout';

function Summary({ cart }: { cart: PricedCart }) {
  const money = useMoney();
  return cart.groups.map((group) => (
    <Surface key={group.retailerId} title={group.lines[0].shopName}>
      {group.lines.map((item) => (
        <ItemRow
          key={item.variantId}
          coverKey={item.coverKey}
          name={item.name}
          detail={lineDetail(item)}
          warning={
            shortage(item) ??
            (hasNewPrice(item) ? `Was ${money(item.seenUnitMinor * item.qty)}` : undefined)
          }
        >
          <Text variant="label">{money(item.unitMinor * item.qty)}</Text>
        </ItemRow>
      ))}
      <Sums amounts={group} money={money} />
    </Surface>
  ));
}

function Checkout({ cart }: { cart: PricedCart }) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const money = useMoney();
  const { query: addresses, chosen: address, choose, expectNew } = useDeliveryAddress();
  const checkOut = useCheckOut();
  const blocked = cart.lines.some(blocksPayment);

  // The lines themselves show these refusals, until the customer has dealt with them.
  const { error } = checkOut;
  const [shownOnLines, setShownOnLines] = useState<unknown>();
  if (blocked && hasCode(error, 'price_changed', 'out_of_stock') && shownOnLines !== error) {
    setShownOnLines(error);
  }

  const pay = () =>
    address &&
    checkOut.mutate(
      { addressId: address.id, cart },
      { onSuccess: (checkout) => navigation.replace('Payment', { checkout }) },
    );
  const needsPhone = !useUser()?.phone;
  const phoneForm = usePhoneForm(pay);
  const scroller = useRef<ScrollView>(null);
  function savePhoneAndPay() {
    // Its error shows beside the field, at the top.
    scroller.current?.scrollTo({ y: 0 });
    phoneForm.submit();
  }

  return (
    <Screen
      title={TITLE}
      scrollRef={scroller}
      footer={
        <>
          <CartWarnings lines={cart.lines} onConfirmPrices={confirmPrices} />
          <Notice message={phoneForm.failure} />
          {!!error && error !== shownOnLines && <Notice message={messageOf(error)} />}
          <AmountRow total label="Total" amount={money(cart.totalMinor)} />
          {cart.lines.some(isShort) ? (
            <Button label="Back to cart" onPress={() => navigation.goBack()} />
          ) : (
            <Button
              label="Pay"
              icon="lock-closed"
              disabled={!online || !address || blocked}
              busy={checkOut.isPending || phoneForm.isSubmitting}
              onPress={needsPhone ? savePhoneAndPay : pay}
            />
          )}
        </>
      }
    >
      {needsPhone && (
        <Surface>
          <FormikProvider value={phoneForm}>
            <Field
              name="phone"
              label="Phone"
              hint="So that your delivery partner can call you. It is saved to your profile."
              inputMode="tel"
              autoComplete="tel"
            />
          </FormikProvider>
        </Surface>
      )}
      <Surface title="Deliver to">
        <Loaded query={addresses} skeleton={<Skeleton />}>
          {(list) =>
            list.length > 0 ? (
              <AddressChoice addresses={list} chosenId={address?.id} onChoose={choose} />
            ) : (
              <Text color="body">Add an address, so that we know where to bring your order.</Text>
            )
          }
        </Loaded>
        <Button
          variant={address ? 'text' : 'outline'}
          icon="add"
          label="Add address"
          onPress={() => {
            expectNew();
            navigation.navigate('AddressEditor');
          }}
          style={address && styles.add}
        />
      </Surface>
      <Summary cart={cart} />
      <Text variant="caption" color="muted" centered>
        {cart.groups.length > 1 && 'Each shop sends its own parcel. '}
        You pay once, securely, on SafePay&apos;s page.
      </Text>
    </Screen>
  );
}

export function CheckoutScreen() {
  const navigation = useAppNavigation();
  const cart = useCart();
  if (cart.data?.lines.length) return <Checkout cart={cart.data} />;
  return (
    <Screen title={TITLE}>
      {cart.data ? (
        <BlankState
          icon="bag-handle-outline"
          title="Nothing left to pay for"
          message="Anything that you have paid for is in your orders."
          action={{
            label: 'View orders',
            onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }),
          }}
        />
      ) : (
        <Unloaded query={cart} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', gap: space.md, paddingHorizontal: 1, marginBottom: -space.sm },
});
