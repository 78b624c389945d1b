import { z } from 'zod';
import { idSchema } from './common.ts';
import { ORDER, PRODUCT } from './limits.ts';

export const cartLineSchema = z.object({
  id: idSchema,
  userId: idSchema,
  variantId: idSchema,
  qty: z.int(),
  productId: idSchema,
  retailerId: idSchema,
  shopName: z.string(),
  name: z.string(),
  size: z.string(),
  coverKey: z.string().nullable(),
  /** Today's price, which totals use. */
  unitMinor: z.int(),
  /** The price that the customer last saw. While it differs, the app asks them to confirm. */
  seenUnitMinor: z.int(),
  /** Units that this customer can buy now, those held by their own open payment included. */
  available: z.int(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** The answer of `GET /cart` and of `PUT /cart/lines/:variantId`. Oldest line first. */
export const cartSchema = z.object({
  lines: z.array(cartLineSchema),
  itemsMinor: z.int(),
  deliveryFeeMinor: z.int(),
  totalMinor: z.int(),
});
export type Cart = z.infer<typeof cartSchema>;

export const cartEditSchema = z.object({
  /** Absolute, so that a resend changes nothing. 0 removes the line. */
  qty: z.int().min(0).max(ORDER.maxQty),
  /** Left out, a new line takes today's price and an old one keeps its own. */
  seenUnitMinor: z.int().min(1).max(PRODUCT.maxPriceMinor).optional(),
});
export type CartEdit = z.infer<typeof cartEditSchema>;

type Priced = Pick<CartLine, 'retailerId' | 'unitMinor' | 'qty'>;
export type Amounts = Omit<Cart, 'lines'>;

/** One retailer's part of a cart, which becomes one order. */
export interface CartGroup<Line> extends Amounts {
  retailerId: string;
  lines: Line[];
}

function amountsOf(lines: Priced[], parcels: number): Amounts {
  const itemsMinor = lines.reduce((sum, { unitMinor, qty }) => sum + unitMinor * qty, 0);
  const deliveryFeeMinor = parcels * ORDER.deliveryFeeMinor;
  return { itemsMinor, deliveryFeeMinor, totalMinor: itemsMinor + deliveryFeeMinor };
}

/** The server charges by this sum, and the app shows it, offline too. */
export function priceCart<Line extends Priced>(lines: Line[]) {
  const retailerIds = [...new Set(lines.map(({ retailerId }) => retailerId))];
  const groups = retailerIds.map((retailerId): CartGroup<Line> => {
    const own = lines.filter((line) => line.retailerId === retailerId);
    return { retailerId, lines: own, ...amountsOf(own, 1) };
  });
  return { lines, groups, ...amountsOf(lines, groups.length) };
}

export const isShort = ({ qty, available }: Pick<CartLine, 'qty' | 'available'>): boolean =>
  qty > available;
