import type { Cart } from '@ar-clothing/contract';
import { queryOptions } from '@tanstack/react-query';
import { limitFunction } from 'p-limit';
import { forgetEdit, useCartEdits } from '@/stores/cartEdits';
import type { CartItem } from '@/utils/cart';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';
import { api } from './client';
import { keptOffline, queryClient } from './queryClient';

const queryKey = ['cart'];

const nextEdit = (): CartItem | undefined => useCartEdits.getState().edits[0];

/** Gives no cart for an edit that the server will never take. */
async function send({ variantId, qty, seenUnitMinor, name }: CartItem) {
  try {
    return await api.put<Cart>(`/cart/lines/${variantId}`, { qty, seenUnitMinor });
  } catch (error) {
    if (!hasCode(error, 'not_found', 'conflict', 'invalid_request')) throw error;
    toast.error(error.code === 'not_found' ? `${name} is no longer available` : error);
    return undefined;
  }
}

async function sendEdits(): Promise<Cart> {
  let cart: Cart | undefined;
  for (let edit = nextEdit(); edit; edit = nextEdit()) {
    cart = await send(edit);
    // In this order, so that the line never shows its old quantity in between.
    if (cart) queryClient.setQueryData(queryKey, cart);
    forgetEdit(edit);
  }
  return cart ?? api.get<Cart>('/cart');
}

/** Sends the waiting edits, then gives the cart. Runs take turns, so no edit overtakes another. */
export const syncCart = limitFunction(sendEdits, { concurrency: 1 });

export const cartQuery = queryOptions({ queryKey, queryFn: syncCart, ...keptOffline });

export const refreshCart = () => queryClient.invalidateQueries({ queryKey });
