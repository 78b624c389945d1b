import { type Cart, MAX_CHANGES_SENT, ORDER } from '@ar-clothing/contract';
import { queryOptions } from '@tanstack/react-query';
import { limitFunction } from 'p-limit';
import { forgetEdits, useCartEdits } from '@/stores/cartEdits';
import { lineName, type PendingEdit } from '@/utils/cart';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';
import { api } from './client';
import { keptOffline, queryClient } from './queryClient';

const queryKey = ['cart'];

/** The oldest edit, with the later changes of its line. */
function nextEdits(): PendingEdit[] {
  const { edits } = useCartEdits.getState();
  if (!edits[0]?.change) return edits.slice(0, 1);
  return edits
    .filter(({ variantId }) => variantId === edits[0].variantId)
    .slice(0, MAX_CHANGES_SENT);
}

function request(edits: PendingEdit[]) {
  const [{ variantId, qty, seenUnitMinor, change }] = edits;
  const path = `/cart/lines/${variantId}`;
  return change
    ? api.post<Cart>(`${path}/changes`, { changes: edits.map((edit) => edit.change) })
    : api.put<Cart>(path, { qty, seenUnitMinor });
}

/** Gives no cart for edits that the server will never take, and a notice if any unit is left out. */
async function send(edits: PendingEdit[]): Promise<{ cart?: Cart; notice?: string }> {
  const last = edits[edits.length - 1];
  try {
    const cart = await request(edits);
    const qty = cart.lines.find(({ variantId }) => variantId === last.variantId)?.qty;
    const metLimit = qty === ORDER.maxQty && last.qty < qty;
    const notice = `With your other device's, ${lineName(last)} is at the limit of ${qty}.`;
    return { cart, notice: metLimit ? notice : undefined };
  } catch (error) {
    if (!hasCode(error, 'not_found', 'conflict', 'invalid_request')) throw error;
    const reason = error.code === 'not_found' ? 'It is no longer available' : error.message;
    return { notice: `${lineName(last)} was not added. ${reason}.` };
  }
}

async function sendEdits(): Promise<Cart> {
  let latest: Cart | undefined;
  for (let edits = nextEdits(); edits.length > 0; edits = nextEdits()) {
    const { cart, notice } = await send(edits);
    // Together, so that the line never shows a change twice or not at all.
    if (cart) queryClient.setQueryData(queryKey, cart);
    forgetEdits(edits, notice);
    if (notice) toast.info('Your cart has changed', { detail: notice });
    latest = cart;
  }
  return latest ?? api.get<Cart>('/cart');
}

/** Sends the waiting edits, then gives the cart. Runs take turns, so no edit overtakes another. */
export const syncCart = limitFunction(sendEdits, { concurrency: 1 });

export const cartQuery = queryOptions({ queryKey, queryFn: syncCart, ...keptOffline });

export const refreshCart = () => queryClient.invalidateQueries({ queryKey });
