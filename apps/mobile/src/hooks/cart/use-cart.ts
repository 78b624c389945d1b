import { ORDER, priceCart, type Product } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useShopConfig } from '@/hooks/app/use-shop-config';
import { useAppNavigation } from '@/navigation/routes';
import { cartQuery, refreshCart } from '@/services/cartService';
import { dismissCartNotices, recordEdit, useCartEdits } from '@/stores/cartEdits';
import { useSentPayment } from '@/stores/sentPayment';
import {
  applyEdits,
  type CartItem,
  hasNewPrice,
  unitsHeld,
  whyNotAdded,
  withOneMore,
  withoutHeld,
} from '@/utils/cart';
import { messageOf, UserError } from '@/utils/errors';
import { toast } from '@/utils/toast';

const RETRY_SYNC_MS = 10_000;
const AWAIT_PAYMENT_MS = 4_000;

export type PricedCart = ReturnType<typeof priceCart<CartItem>>;

/** The customer's holds, apart by whether this phone has seen their payment go through. */
function useHolds(enabled = true) {
  const holds = useQuery({ ...cartQuery, enabled }).data?.holds ?? [];
  const sentRef = useSentPayment((state) => state.ref);
  return holds[0]?.paymentRef === sentRef
    ? { paid: holds, unpaid: [] }
    : { paid: [], unpaid: holds };
}

/**
 * The server's cart with the phone's unsent edits on top, less what has just been paid for.
 * Fetching it also sends the edits.
 */
export function useCart() {
  const edits = useCartEdits((state) => state.edits);
  const { paid, unpaid } = useHolds();
  const unsent = edits.length > 0;
  const isConfirming = paid.length > 0;
  const hasOpenPayment = unpaid.length > 0;
  const { data, error, refetch } = useQuery({
    ...cartQuery,
    refetchInterval: isConfirming || hasOpenPayment ? AWAIT_PAYMENT_MS : unsent && RETRY_SYNC_MS,
  });
  const shopFee = useShopConfig()?.deliveryFeeMinor ?? ORDER.deliveryFeeMinor;
  const items = withoutHeld(applyEdits(data?.lines ?? [], edits), paid);
  const cart = data || unsent ? priceCart(items, data?.parcelFeeMinor ?? shopFee) : undefined;
  return { data: cart, error, refetch, unsent, isConfirming, hasOpenPayment };
}

/** For the tab's badge, which also keeps the cart in sync while no screen shows it. */
export const useCartCount = () => useCart().data?.lines.reduce((sum, { qty }) => sum + qty, 0);

export const useCartNotices = () => ({
  notices: useCartEdits((state) => state.notices),
  dismiss: dismissCartNotices,
});

/** What signing out now would lose, if anything. */
export const useUnsentCartNotice = () =>
  useCartEdits(({ edits }) => edits.length > 0)
    ? 'Your latest cart changes are only on this phone, and signing out discards them. To keep them, go online first.'
    : undefined;

/** Counts the units that the customer's own unpaid checkout holds as in stock. Fetches nothing. */
export function useWithOwnHolds() {
  const { unpaid } = useHolds(false);
  return (product: Product): Product => ({
    ...product,
    variants: product.variants.map((variant) => ({
      ...variant,
      stock: variant.stock + unitsHeld(unpaid, variant.id),
    })),
  });
}

/** `item` is the line after the change. */
function edit(item: CartItem, by: number) {
  recordEdit({ ...item, change: { id: randomUUID(), by, seenUnitMinor: item.seenUnitMinor } });
  void refreshCart();
}

export function setQuantity(item: CartItem, qty: number) {
  if (qty !== item.qty) edit({ ...item, qty }, qty - item.qty);
}

export function confirmPrices(items: CartItem[]) {
  for (const item of items.filter(hasNewPrice)) edit({ ...item, seenUnitMinor: item.unitMinor }, 0);
}

/**
 * The choice of a size, and the action that puts one unit of it in the cart, offline too. Give it
 * the product as the server sent it: it counts the customer's own holds itself.
 */
export function useAddToCart(product: Product, onAdded?: () => void) {
  const client = useQueryClient();
  const navigation = useAppNavigation();
  const [variantId, setVariantId] = useState<string>();
  const { paid } = useHolds();
  const { variants } = useWithOwnHolds()(product);

  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: async () => {
      const variant = variants.find(({ id }) => id === variantId);
      if (!variant) throw new UserError('Pick a size');
      const cart = await client.ensureQueryData(cartQuery).catch(() => undefined);
      const items = applyEdits(cart?.lines ?? [], useCartEdits.getState().edits);
      const inCart = withoutHeld(items, paid).find((item) => item.variantId === variant.id);
      const item = withOneMore(product, variant, inCart);
      const problem = whyNotAdded(item);
      if (problem) throw new UserError(problem);
      edit(item, 1);
    },
    onSuccess: () => {
      onAdded?.();
      toast.success('Added to cart', {
        detail: 'Tap to see your cart',
        onPress: () => navigation.popTo('Tabs', { screen: 'Cart' }),
      });
    },
  });

  return {
    add: (onRefused?: () => void) => mutate(undefined, { onError: onRefused }),
    busy: isPending,
    /** Props for a SizeChooser. */
    size: {
      variants,
      value: variantId,
      error: error ? messageOf(error) : undefined,
      onChange: (id: string) => {
        setVariantId(id);
        reset();
      },
    },
  };
}
