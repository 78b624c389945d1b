import { formatMoney, orderLabel, type OrderStatus } from '@ar-clothing/contract';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { notify } from '../notifications/notify.ts';
import type { OrderRow } from './tables.ts';

/** A title, and what follows "Order #1A2B3C4D" in the body. */
type Wording = [title: string, news: string];

const TO_CUSTOMER: Partial<Record<OrderStatus, Wording>> = {
  paid: ['Order paid', 'is paid and has gone to the shop.'],
  accepted: ['Order accepted', 'is being prepared by the shop.'],
  rejected: ['Order rejected', 'was rejected by the shop. You will be refunded in full.'],
  ready: ['Order ready', 'is packed and waiting for a delivery partner.'],
  picked_up: ['Order picked up', 'is on its way. Have your delivery code ready.'],
  delivered: ['Order delivered', 'has been delivered.'],
  cancelled: ['Order cancelled', 'was cancelled. You will be refunded in full.'],
};

const TO_RETAILER: Partial<Record<OrderStatus, Wording>> = {
  paid: ['New order', 'is paid. Accept or reject it.'],
  delivered: ['Order delivered', 'has reached the customer.'],
  cancelled: ['Order cancelled', 'was cancelled, and the customer is being refunded.'],
};

async function tell({ clock }: Platform, tx: Db, userId: string, order: OrderRow, words?: Wording) {
  if (!words) return;
  const [title, news] = words;
  await notify(tx, clock.now(), {
    userId,
    kind: 'order_status',
    title,
    body: `Order ${orderLabel(order.id)} ${news}`,
    data: { orderId: order.id, status: order.status },
  });
}

export const tellCustomer = (platform: Platform, tx: Db, order: OrderRow, words?: Wording) =>
  tell(platform, tx, order.customerId, order, words);

export const tellRetailer = (platform: Platform, tx: Db, order: OrderRow, words?: Wording) =>
  tell(platform, tx, order.retailerId, order, words);

/** Says nothing of an unpaid order: its customer may only have changed the cart. */
export async function announceStatus(platform: Platform, tx: Db, order: OrderRow): Promise<void> {
  if (!order.paidAt) return;
  await tellCustomer(platform, tx, order, TO_CUSTOMER[order.status]);
  await tellRetailer(platform, tx, order, TO_RETAILER[order.status]);
}

export const EXPIRED: Wording = ['Order cancelled', 'was cancelled, as it was not paid in time.'];

export const PAID_TOO_LATE: Wording = [
  'Refund on its way',
  'was already cancelled when your payment arrived. You will be refunded in full.',
];

export const refundSent = ({ totalMinor, currency }: OrderRow): Wording => [
  'Order refunded',
  `has been refunded: ${formatMoney(totalMinor, currency)}.`,
];
