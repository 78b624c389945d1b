import { z } from 'zod';
import { cartLineSchema } from './cart.ts';
import { idSchema, pageQuerySchema, requiredText, timeSchema } from './common.ts';
import { DELIVERY_STATUSES } from './deliveries.ts';
import { ORDER } from './limits.ts';
import { positionShape } from './places.ts';

export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'accepted',
  'rejected',
  'ready',
  'picked_up',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The statuses in which the customer may still cancel. */
export const CANCELLABLE_STATUSES: readonly OrderStatus[] = ['pending_payment', 'paid'];

/** Paid for, and neither delivered nor called off. */
export const UNDER_WAY_STATUSES: readonly OrderStatus[] = [
  'paid',
  'accepted',
  'ready',
  'picked_up',
];

/** `owed` waits to be sent to SafePay; `in_review` waits for a person in the back office. */
export const REFUND_STATUSES = ['owed', 'sending', 'in_review', 'refunded'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

/** What people call an order by, on every screen and page. */
export const orderLabel = (orderId: string): string => `#${orderId.slice(0, 8).toUpperCase()}`;

export const addressSnapshotSchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  label: z.string(),
  line1: z.string(),
  city: z.string(),
  postcode: z.string().nullable(),
  lat: positionShape.lat.nullable(),
  lng: positionShape.lng.nullable(),
});
export type AddressSnapshot = z.infer<typeof addressSnapshotSchema>;

export const orderLineSchema = z.object({
  orderId: idSchema,
  variantId: idSchema,
  nameSnapshot: z.string(),
  size: z.string(),
  colour: z.string(),
  unitMinor: z.int(),
  qty: z.int(),
  coverKey: z.string().nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderEventSchema = z.object({ status: z.enum(ORDER_STATUSES), at: timeSchema });
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  retailerId: idSchema,
  shopName: z.string(),
  /** Null once the customer's account is erased. */
  addressSnapshot: addressSnapshotSchema.nullable(),
  lines: z.array(orderLineSchema),
  itemsMinor: z.int(),
  deliveryFeeMinor: z.int(),
  totalMinor: z.int(),
  currency: z.string(),
  status: z.enum(ORDER_STATUSES),
  /** Why it was rejected or cancelled. */
  reason: z.string().nullable(),
  /** Every status that it has had, oldest first. */
  timeline: z.array(orderEventSchema),
  paymentRef: z.string(),
  /** Only while `pending_payment`. The amount covers all orders of the checkout. */
  openPayment: z
    .object({ amountMinor: z.int(), expiresAt: timeSchema, refusals: z.int() })
    .nullable(),
  refund: z.object({ status: z.enum(REFUND_STATUSES), amountMinor: z.int() }).nullable(),
  deliveryId: idSchema.nullable(),
  /** Set once it is `ready`. The partner is named only while they hold the job. */
  delivery: z
    .object({ status: z.enum(DELIVERY_STATUSES), partnerName: z.string().nullable() })
    .nullable(),
  /** Sent to the customer alone. */
  deliveryCode: z.string().optional(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Order = z.infer<typeof orderSchema>;

/** `GET /orders`: the caller's own, newest first. `status` may list several, with commas. */
export const orderQuerySchema = pageQuerySchema.extend({
  status: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(ORDER_STATUSES)))
    .optional(),
});

export const reasonSchema = z.object({ reason: requiredText(ORDER.maxReason) });

export const checkoutInputSchema = z.object({
  addressId: idSchema,
  /** The total that the customer agreed to. No other amount is ever charged. */
  expectedTotalMinor: z.int().min(0),
  /** The lines that the customer saw. If given, no others are ever ordered. */
  expectedLines: z
    .array(cartLineSchema.pick({ variantId: true, qty: true, unitMinor: true }))
    .max(ORDER.maxCartLines)
    .optional(),
});
export type CheckoutInput = z.infer<typeof checkoutInputSchema>;

/** The answer of `POST /checkout`, and of `GET /orders/:id/payment` while that is open. */
export const checkoutSchema = z.object({
  paymentUrl: z.url(),
  paymentRef: z.string(),
  orders: z.array(orderSchema),
});
export type Checkout = z.infer<typeof checkoutSchema>;
