import { z } from 'zod';
import { idSchema, timeSchema } from './common.ts';
import { toAsciiDigits } from './digits.ts';
import { DELIVERY } from './limits.ts';
import { isRealPosition, NO_POSITION, positionShape } from './places.ts';

export const DELIVERY_STATUSES = [
  'offered',
  'assigned',
  'picked_up',
  'delivered',
  'failed',
] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

/** The statuses in which a delivery is a partner's active job. */
export const isActiveJob = ({ status }: { status: DeliveryStatus }): boolean =>
  status === 'assigned' || status === 'picked_up';

/** One end of a trip. What the reader may not know, or has been erased, is null. */
const stopSchema = z.object({
  name: z.string().nullable(),
  phone: z.string().nullable(),
  line1: z.string().nullable(),
  city: z.string().nullable(),
  postcode: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

/** `GET /deliveries/:id`, and the items of `GET /deliveries` and `GET /deliveries/history`. */
export const deliverySchema = z.object({
  id: idSchema,
  orderId: idSchema,
  partnerId: idSchema.nullable(),
  status: z.enum(DELIVERY_STATUSES),
  feeMinor: z.int(),
  pickup: stopSchema,
  dropoff: stopSchema,
  /** From pickup to drop-off. Null when the customer's address has no position. */
  distanceKm: z.number().nullable(),
  /** From the partner to the pickup; given with an offer. */
  pickupDistanceKm: z.number().nullable(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastSeenAt: timeSchema.nullable(),
  lockedUntil: timeSchema.nullable(),
  /** What is left of the lock, for a countdown that a wrong phone clock cannot upset. */
  lockLeftMs: z.int(),
  failReason: z.string().nullable(),
  updatedAt: timeSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

/** `POST /deliveries/:id/location`. */
export const locationSchema = z.object(positionShape).refine(isRealPosition, NO_POSITION);

/** `PUT /partner/status`. */
export const partnerStatusInputSchema = z.discriminatedUnion('available', [
  locationSchema.safeExtend({ available: z.literal(true) }),
  z.object({ available: z.literal(false) }),
]);
export type PartnerStatusInput = z.infer<typeof partnerStatusInputSchema>;

/** `GET /partner/status`. */
export const partnerStatusSchema = z.object({ available: z.boolean() });
export type PartnerStatus = z.infer<typeof partnerStatusSchema>;

/** `POST /deliveries/:id/deliver`. */
export const deliverSchema = z.object({
  code: z
    .string()
    .max(40)
    .overwrite((typed) => toAsciiDigits(typed).replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${DELIVERY.codeLength}}$`), `Enter all ${DELIVERY.codeLength} digits`),
});
