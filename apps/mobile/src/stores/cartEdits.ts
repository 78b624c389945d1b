import type { PendingEdit } from '@/utils/cart';
import { createUserStore } from './userData';

type CartEdits = {
  /** Oldest first, until the server has them too. */
  edits: PendingEdit[];
  /** What became of edits that could not be made, until the customer has read it. */
  notices: string[];
};

export const useCartEdits = createUserStore<CartEdits>('cart-edits', { edits: [], notices: [] });

export const recordEdit = (edit: PendingEdit) =>
  useCartEdits.setState(({ edits }) => ({ edits: [...edits, edit] }));

export const forgetEdits = (sent: PendingEdit[], notice?: string) =>
  useCartEdits.setState(({ edits, notices }) => ({
    edits: edits.filter((edit) => !sent.includes(edit)),
    notices: notice && !notices.includes(notice) ? [...notices, notice] : notices,
  }));

export const dismissCartNotices = () => useCartEdits.setState({ notices: [] });
