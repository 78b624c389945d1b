import {
  applyChanges,
  type Cart,
  type CartChange,
  type CartLine,
  isShort,
  ORDER,
  type Product,
  type Variant,
} from '@ar-clothing/contract';

/** A cart line that the server may not have yet. */
export type CartItem = Omit<CartLine, 'id' | 'userId'>;

/** A line as it was shown after an edit. One stored by version 0.1.0 has no `change`, and sets it. */
export type PendingEdit = CartItem & { change?: CartChange };

/** The lines as the server will have them once it has these edits. */
export function applyEdits(lines: CartItem[], edits: PendingEdit[]): CartItem[] {
  const set = edits.filter(({ change }) => !change);
  const items = new Map([...lines, ...set].map((item) => [item.variantId, item]));
  for (const variantId of new Set(edits.map((edit) => edit.variantId))) {
    const own = edits.filter((edit) => edit.variantId === variantId);
    const changes = own.flatMap(({ change }) => change ?? []);
    const line = items.get(variantId);
    if (changes.length > 0) {
      items.set(variantId, { ...(line ?? own[own.length - 1]), ...applyChanges(line, changes) });
    }
  }
  return [...items.values()].filter(({ qty }) => qty > 0);
}

export const unitsHeld = (holds: Cart['holds'], variantId: string) =>
  holds.find((hold) => hold.variantId === variantId)?.qty ?? 0;

/** The lines as they will be once the payment that has these holds is confirmed. */
export const withoutHeld = (items: CartItem[], holds: Cart['holds']): CartItem[] =>
  items.flatMap((item) => {
    const held = unitsHeld(holds, item.variantId);
    const available = Math.max(item.available - held, 0);
    return item.qty > held ? { ...item, qty: item.qty - held, available } : [];
  });

export const lineName = ({ name, size }: CartItem) => `${name} (${size})`;

export const hasNewPrice = ({ unitMinor, seenUnitMinor }: CartItem) => unitMinor !== seenUnitMinor;

export const mostUnits = ({ available }: CartItem) => Math.min(available, ORDER.maxQty);

export function shortage(item: CartItem): string | undefined {
  if (!isShort(item)) return undefined;
  return item.available > 0 ? `Only ${item.available} left` : 'No longer available';
}

export const blocksPayment = (item: CartItem) => isShort(item) || hasNewPrice(item);

/** The line with one more unit. A new line takes the price that the customer is looking at. */
export const withOneMore = (product: Product, variant: Variant, inCart?: CartItem): CartItem => ({
  variantId: variant.id,
  productId: product.id,
  retailerId: product.retailerId,
  shopName: product.shopName,
  name: product.name,
  size: variant.size,
  colour: product.colour,
  coverKey: product.coverKey,
  unitMinor: product.priceMinor,
  seenUnitMinor: inCart?.seenUnitMinor ?? product.priceMinor,
  available: Math.max(variant.stock, inCart?.available ?? 0),
  qty: (inCart?.qty ?? 0) + 1,
});

export function whyNotAdded({ qty, available }: CartItem): string | undefined {
  if (available === 0) return 'This size is sold out';
  if (qty > ORDER.maxQty) return `Your cart holds up to ${ORDER.maxQty} of one size`;
  if (qty > available) return 'All that is left of this size is already in your cart';
  return undefined;
}
