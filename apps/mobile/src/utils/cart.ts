import { type CartLine, isShort, ORDER, type Product, type Variant } from '@ar-clothing/contract';

/** A cart line that the server may not have yet. */
export type CartItem = Omit<CartLine, 'id' | 'userId'>;

export function applyEdits(lines: CartItem[], edits: CartItem[]): CartItem[] {
  const latest = new Map([...lines, ...edits].map((item) => [item.variantId, item]));
  return [...latest.values()].filter(({ qty }) => qty > 0);
}

export const hasNewPrice = ({ unitMinor, seenUnitMinor }: CartItem) => unitMinor !== seenUnitMinor;

export const mostUnits = ({ available }: CartItem) => Math.min(available, ORDER.maxQty);

export function shortage(item: CartItem): string | undefined {
  if (!isShort(item)) return undefined;
  return item.available > 0 ? `Only ${item.available} left` : 'No longer available';
}

/** The line with one more unit, at the price that the customer is looking at. */
export const withOneMore = (product: Product, variant: Variant, inCart?: CartItem): CartItem => ({
  variantId: variant.id,
  productId: product.id,
  retailerId: product.retailerId,
  shopName: product.shopName,
  name: product.name,
  size: variant.size,
  colour: product.colour,
  hold: inCart?.hold ?? null,
  coverKey: product.coverKey,
  unitMinor: product.priceMinor,
  seenUnitMinor: product.priceMinor,
  available: Math.max(variant.stock, inCart?.available ?? 0),
  qty: (inCart?.qty ?? 0) + 1,
});

export function whyNotAdded({ qty, available }: CartItem): string | undefined {
  if (available === 0) return 'This size is sold out';
  if (qty > ORDER.maxQty) return `Your cart holds up to ${ORDER.maxQty} of one size`;
  if (qty > available) return 'All that is left of this size is already in your cart';
  return undefined;
}
