import type { CartItem } from '@/utils/cart';
import { createUserStore } from './userData';

/** Lines as the customer wants them, one per variant, until the server has them too. */
export const useCartEdits = createUserStore<{ edits: CartItem[] }>('cart-edits', { edits: [] });

export const recordEdit = (edit: CartItem) =>
  useCartEdits.setState(({ edits }) => ({
    edits: edits.some(({ variantId }) => variantId === edit.variantId)
      ? edits.map((old) => (old.variantId === edit.variantId ? edit : old))
      : [...edits, edit],
  }));

/** Leaves a newer edit of the same line, made while this one was on its way. */
export const forgetEdit = (edit: CartItem) =>
  useCartEdits.setState(({ edits }) => ({ edits: edits.filter((kept) => kept !== edit) }));
