import { type Address, type Checkout, ORDER, phoneSchema } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { object } from 'yup';
import { refreshCart, syncCart } from '@/services/cartService';
import { purchaseService } from '@/services/purchaseService';
import { useSentPayment } from '@/stores/sentPayment';
import { hasReached } from '@/utils/orders';
import type { PageEnding } from '@/utils/paymentPage';
import { contractRule } from '@/utils/validation';
import { useSaveProfile } from '@/hooks/profile/use-profile';
import { useForm } from '@/hooks/ui/use-form';
import { useAddresses } from '@/hooks/profile/use-addresses';
import { orderKeys } from '@/hooks/orders/use-orders';
import type { PricedCart } from './use-cart';

/** The default address, until the customer picks another or adds one for this order. */
export function useDeliveryAddress() {
  const query = useAddresses();
  const [chosenId, setChosenId] = useState<string>();
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<string[]>();
  const list = query.data ?? [];
  const added = idsBeforeAdding && list.find(({ id }) => !idsBeforeAdding.includes(id));
  const chosen: Address | undefined = added ?? list.find(({ id }) => id === chosenId) ?? list[0];
  return {
    query,
    chosen,
    choose: (id: string) => {
      setChosenId(id);
      setIdsBeforeAdding(undefined);
    },
    expectNew: () => {
      setChosenId(chosen?.id);
      setIdsBeforeAdding(query.data?.map(({ id }) => id));
    },
  };
}

/** Orders the cart as it is shown, or nothing. */
export const useCheckOut = () =>
  useMutation({
    mutationFn: async ({ addressId, cart }: { addressId: string; cart: PricedCart }) => {
      await syncCart();
      return purchaseService.checkOut({
        addressId,
        expectedTotalMinor: cart.totalMinor,
        expectedLines: cart.lines.map(({ variantId, qty, unitMinor }) => ({
          variantId,
          qty,
          unitMinor,
        })),
      });
    },
    // The cart then knows of its holds, or shows a refusal on the line that it is about.
    onSettled: () => void refreshCart(),
  });

const phoneFormSchema = object({ phone: contractRule(phoneSchema, 'Enter your phone number') });

/** Saves a phone number to the profile, and goes on to `next`. */
export function usePhoneForm(next: () => void) {
  const saveProfile = useSaveProfile();
  return useForm({
    initialValues: { phone: '' },
    schema: phoneFormSchema,
    save: (values) => saveProfile(values).then(next),
  });
}

export const useResumePayment = () => useMutation({ mutationFn: purchaseService.openPayment });

export type PaymentPhase = 'paying' | 'confirming' | 'failed' | 'paid' | 'cancelled';

/**
 * Follows a payment by polling its order. The page's own ending is only a hint, and a refusal's
 * webhook leaves the page open, as the payer may be trying another card on it.
 */
export function usePayment({ orders: [first], paymentRef }: Checkout) {
  const client = useQueryClient();
  const focused = useIsFocused();
  const [ending, setEnding] = useState<PageEnding>();
  const [refusalsSeen, setRefusalsSeen] = useState(first.openPayment?.refusals ?? 0);

  const { data: order = first } = useQuery({
    queryKey: orderKeys.one(first.id),
    queryFn: () => purchaseService.order(first.id),
    refetchInterval: ({ state }) => focused && state.data?.openPayment !== null && ORDER.pollMs,
    // In a browser, SafePay's page may be in front, in a window of its own.
    refetchIntervalInBackground: true,
  });
  const refusals = order.openPayment?.refusals ?? 0;
  const paid = hasReached(order, 'paid');

  useEffect(() => {
    if (paid) void refreshCart();
  }, [paid]);

  function phase(): PaymentPhase {
    if (paid) return 'paid';
    if (order.status === 'cancelled') return 'cancelled';
    if (ending === 'complete') return 'confirming';
    return ending === 'error' ? 'failed' : 'paying';
  }

  return {
    order,
    phase: phase(),
    wasRefused: refusals > refusalsSeen,
    onPageEnded: (reached: PageEnding) => {
      setEnding(reached);
      if (reached === 'complete') useSentPayment.setState({ ref: paymentRef });
      void client.invalidateQueries({ queryKey: orderKeys.one(first.id) });
    },
    tryAgain: () => {
      // The refusal's webhook may still be on its way, and is no news of the next attempt.
      setRefusalsSeen(Math.max(refusals, refusalsSeen + 1));
      setEnding(undefined);
    },
  };
}
