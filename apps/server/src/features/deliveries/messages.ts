import { orderLabel } from '@ar-clothing/contract';
import type { Db } from '../../platform/database.ts';
import { notify } from '../notifications/notify.ts';
import type { DeliveryRow } from './tables.ts';

/** A title, and what follows "Order #1A2B3C4D" in the body. */
const TO_PARTNER = {
  offered: ['New delivery offer', 'is ready for pickup near you.'],
  assigned: ['Delivery assigned to you', 'is waiting for you at the shop.'],
  reassigned: ['Delivery reassigned', 'went to another partner, as we had not heard from you.'],
  moved: ['Pickup point changed', 'has a new pickup point. Check it before you go on.'],
  cancelled: ['Delivery cancelled', 'was cancelled. If you have it, take it back to the shop.'],
} as const;

export function tellPartner(
  tx: Db,
  now: Date,
  partnerId: string,
  { id, orderId }: DeliveryRow,
  about: keyof typeof TO_PARTNER,
): Promise<void> {
  const [title, news] = TO_PARTNER[about];
  return notify(tx, now, {
    userId: partnerId,
    kind: 'order_status',
    title,
    body: `Order ${orderLabel(orderId)} ${news}`,
    data: { deliveryId: id },
  });
}
