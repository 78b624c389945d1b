import { ORDER, priceCart, type Product } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { cartQuery, refreshCart } from '@/services/cartService';
import { recordEdit, useCartEdits } from '@/stores/cartEdits';
import { applyEdits, type CartItem, hasNewPrice, whyNotAdded, withOneMore } from '@/utils/cart';
import { messageOf, UserError } from '@/utils/errors';
import { toast } from '@/utils/toast';

const RETRY_SYNC_MS = 10_000;

export type PricedCart = ReturnType<typeof priceCart<CartItem>>;

/** The server's cart with the phone's unsent edits on top. Fetching it also sends them. */
export function useCart() {
  const edits = useCartEdits((state) => state.edits);
  const unsent = edits.length > 0;
  const { data, error, refetch } = useQuery({
    ...cartQuery,
    refetchInterval: unsent && RETRY_SYNC_MS,
  });
  const cart =
    data || unsent
      ? priceCart(
          applyEdits(data?.lines ?? [], edits),
          data?.parcelFeeMinor ?? ORDER.deliveryFeeMinor,
        )
      : undefined;
  return { data: cart, error, refetch, unsent };
}

/** For the tab's badge, which also keeps the cart in sync while no screen shows it. */
export const useCartCount = () => useCart().data?.lines.reduce((sum, { qty }) => sum + qty, 0);

function edit(...items: CartItem[]) {
  items.forEach(recordEdit);
  void refreshCart();
}

export const setQuantity = (item: CartItem, qty: number) => edit({ ...item, qty });

export const confirmPrices = (items: CartItem[]) =>
  edit(...items.filter(hasNewPrice).map((item) => ({ ...item, seenUnitMinor: item.unitMinor })));

/** The choice of a size, and the action that puts one unit of it in the cart, offline too. */
export function useAddToCart(product: Product, onAdded?: () => void) {
  const client = useQueryClient();
  const navigation = useAppNavigation();
  const [variantId, setVariantId] = useState<string>();
  // Edits are absolute, so they need a fresh count to add to.
  useQuery(cartQuery);

  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: async () => {
      const variant = product.variants.find(({ id }) => id === variantId);
      if (!variant) throw new UserError('Pick a size');
      const cart = await client.ensureQueryData(cartQuery).catch(() => undefined);
      const items = applyEdits(cart?.lines ?? [], useCartEdits.getState().edits);
      const inCart = items.find((item) => item.variantId === variant.id);
      const item = withOneMore(product, variant, inCart);
      const problem = whyNotAdded(item);
      if (problem) throw new UserError(problem);
      edit(item);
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
      variants: product.variants,
      value: variantId,
      error: error ? messageOf(error) : undefined,
      onChange: (id: string) => {
        setVariantId(id);
        reset();
      },
    },
  };
}
