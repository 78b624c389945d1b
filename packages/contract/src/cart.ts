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
  colour: z.string(),
  coverKey: z.string().nullable(),
  /** Today's price, which totals use. */
  unitMinor: z.int(),
  /** The price that the customer last saw. While it differs, the app asks them to confirm. */
  seenUnitMinor: z.int(),
  /** Units that this customer can buy now, those held by their own open payment included. */
  available: z.int(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** The answer of `GET /cart` and of every edit. Oldest line first. */
export const cartSchema = z.object({
  lines: z.array(cartLineSchema),
  /** What the customer's open payment holds. Paying takes these units out of the cart. */
  holds: z.array(z.object({ paymentRef: z.string(), variantId: idSchema, qty: z.int() })),
  /** The delivery fee of each retailer's parcel. */
  parcelFeeMinor: z.int(),
  itemsMinor: z.int(),
  deliveryFeeMinor: z.int(),
  totalMinor: z.int(),
});
export type Cart = z.infer<typeof cartSchema>;

const priceSchema = z.int().min(1).max(PRODUCT.maxPriceMinor);

export const cartEditSchema = z.object({
  /** Absolute, so that a resend changes nothing. 0 removes the line. */
  qty: z.int().min(0).max(ORDER.maxQty),
  /** Left out, a new line takes today's price and an old one keeps its own. */
  seenUnitMinor: priceSchema.optional(),
});
export type CartEdit = z.infer<typeof cartEditSchema>;

const cartChangeSchema = z.object({
  /** Made up by the client. A change is applied once, however often it is sent. */
  id: idSchema,
  /** Units more, or fewer. 0 confirms a new price. */
  by: z.int().min(-ORDER.maxQty).max(ORDER.maxQty),
  seenUnitMinor: priceSchema,
});
export type CartChange = z.infer<typeof cartChangeSchema>;

export const MAX_CHANGES_SENT = 100;

/** `POST /cart/lines/:variantId/changes`, for a client whose copy of the cart may be stale. */
export const cartChangesSchema = z.object({
  changes: z.array(cartChangeSchema).min(1).max(MAX_CHANGES_SENT),
});

type Counted = Pick<CartLine, 'qty' | 'seenUnitMinor'>;

/** The changes are added up first, so that one fewer and one more never refill an emptied line. */
export function applyChanges(line: Counted | undefined, changes: CartChange[]): Counted {
  const qty = changes.reduce((sum, { by }) => sum + by, line?.qty ?? 0);
  const { seenUnitMinor } = changes.filter(({ by }) => by === 0).pop() ?? line ?? changes[0];
  return { qty: Math.min(Math.max(qty, 0), ORDER.maxQty), seenUnitMinor };
}

type Priced = Pick<CartLine, 'retailerId' | 'unitMinor' | 'qty'>;
export type Amounts = Pick<Cart, 'itemsMinor' | 'deliveryFeeMinor' | 'totalMinor'>;

/** One retailer's part of a cart, which becomes one order. */
export interface CartGroup<Line> extends Amounts {
  retailerId: string;
  lines: Line[];
}

function amountsOf(lines: Priced[], deliveryFeeMinor: number): Amounts {
  const itemsMinor = lines.reduce((sum, { unitMinor, qty }) => sum + unitMinor * qty, 0);
  return { itemsMinor, deliveryFeeMinor, totalMinor: itemsMinor + deliveryFeeMinor };
}

/** The server charges by this sum, and the app shows it, offline too. */
export function priceCart<Line extends Priced>(lines: Line[], parcelFeeMinor: number) {
  const retailerIds = [...new Set(lines.map(({ retailerId }) => retailerId))];
  const groups = retailerIds.map((retailerId): CartGroup<Line> => {
    const own = lines.filter((line) => line.retailerId === retailerId);
    return { retailerId, lines: own, ...amountsOf(own, parcelFeeMinor) };
  });
  return { lines, groups, parcelFeeMinor, ...amountsOf(lines, groups.length * parcelFeeMinor) };
}

export const isShort = ({ qty, available }: Pick<CartLine, 'qty' | 'available'>): boolean =>
  qty > available;
