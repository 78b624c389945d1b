import { type Address, type Checkout, type CheckoutInput, ORDER } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { refreshCart, syncCart } from '@/services/cartService';
import { purchaseService } from '@/services/purchaseService';
import { wasPaid } from '@/utils/orders';
import type { PageEnding } from '@/utils/paymentPage';
import { useAddresses } from '@/hooks/profile/use-addresses';
import { orderKeys } from '@/hooks/orders/use-orders';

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

export const useCheckOut = () =>
  useMutation({
    mutationFn: async (input: CheckoutInput) => {
      await syncCart();
      return purchaseService.checkOut(input);
    },
    // A refusal over a price or stock is then shown on the line that it is about.
    onError: () => void refreshCart(),
  });

export const useResumePayment = () => useMutation({ mutationFn: purchaseService.openPayment });

export type PaymentPhase = 'paying' | 'confirming' | 'failed' | 'paid' | 'cancelled';

/** Follows a payment by polling its order. The page's own ending is only a hint. */
export function usePayment({ orders: [first] }: Checkout) {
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
  const paid = wasPaid(order);

  useEffect(() => {
    if (paid) void refreshCart();
  }, [paid]);

  function phase(): PaymentPhase {
    if (paid) return 'paid';
    if (order.status === 'cancelled') return 'cancelled';
    if (ending === 'complete') return 'confirming';
    return ending === 'error' || refusals > refusalsSeen ? 'failed' : 'paying';
  }

  return {
    order,
    phase: phase(),
    onPageEnded: (reached: PageEnding) => {
      setEnding(reached);
      void client.invalidateQueries({ queryKey: orderKeys.one(first.id) });
    },
    tryAgain: () => {
      // The refusal's webhook may still be on its way, and must not end the next attempt.
      setRefusalsSeen(Math.max(refusals, refusalsSeen + 1));
      setEnding(undefined);
    },
  };
}
