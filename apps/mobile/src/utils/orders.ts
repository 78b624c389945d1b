import type { Order, OrderLine, OrderStatus } from '@ar-clothing/contract';
import type { Tone } from '@/constants/theme';

export type StatusLook = { label: string; tone: Tone };

const STATUS_LOOK: Record<OrderStatus, StatusLook> = {
  pending_payment: { label: 'Pending payment', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  accepted: { label: 'Accepted', tone: 'info' },
  ready: { label: 'Ready', tone: 'info' },
  picked_up: { label: 'Out for delivery', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** `isConfirming`: the customer has paid on this phone, and the webhook has yet to come. */
export type Standpoint = { isRetailer: boolean; isConfirming: boolean };

/** The partner gave up with the parcel in hand. */
export const isComingBack = ({ status, delivery }: Order) =>
  status === 'picked_up' && delivery?.status === 'failed';

export function statusLook(order: Order, { isRetailer, isConfirming }: Standpoint): StatusLook {
  if (isConfirming) return { label: 'Confirming payment', tone: 'info' };
  if (!isComingBack(order)) return STATUS_LOOK[order.status];
  return { label: isRetailer ? 'Coming back' : 'Not delivered', tone: 'warning' };
}

/** What a retailer is told of a parcel that is packed and not yet delivered. */
export function parcelNews(order: Order): string | undefined {
  const { status, delivery } = order;
  if (!delivery || (status !== 'ready' && status !== 'picked_up')) return undefined;
  if (isComingBack(order)) return 'It could not be delivered, and is coming back to your shop.';
  if (delivery.status === 'failed')
    return 'The delivery partner dropped out. Our team is seeing to it.';
  if (!delivery.partnerName) return 'Looking for a delivery partner.';
  return `${delivery.partnerName} ${status === 'ready' ? 'will collect' : 'has collected'} it.`;
}

const USUAL_COURSE: OrderStatus[] = [
  'pending_payment',
  'paid',
  'accepted',
  'ready',
  'picked_up',
  'delivered',
];

export const isCalledOff = (status: OrderStatus) => !USUAL_COURSE.includes(status);

export const stepsAhead = (order: Order): OrderStatus[] =>
  isCalledOff(order.status) || isComingBack(order)
    ? []
    : USUAL_COURSE.slice(USUAL_COURSE.indexOf(order.status) + 1);

export const hasReached = ({ timeline }: Order, step: OrderStatus) =>
  timeline.some(({ status }) => status === step);

export const needsRetailer = ({ status }: Order) => status === 'paid' || status === 'accepted';

/**
 * Keeps the orders of `shownIds` in their places. One that has arrived since goes below the last
 * that has buttons, so that it never takes the place of the one that was being read.
 */
export function placeArrivals(shownIds: string[], orders: Order[]): Order[] {
  const byId = new Map(orders.map((order) => [order.id, order]));
  const kept = shownIds.flatMap((id) => byId.get(id) ?? []);
  const shown = new Set(shownIds);
  const isNew = ({ id }: Order) => !shown.has(id);
  const olderFrom = orders.map(isNew).lastIndexOf(false) + 1;
  const below = kept.map(needsRetailer).lastIndexOf(true) + 1;
  return [
    ...kept.slice(0, below),
    ...orders.slice(0, olderFrom).filter(isNew),
    ...kept.slice(below),
    ...orders.slice(olderFrom),
  ];
}

export const mayStillChange = (order: Order) =>
  stepsAhead(order).length > 0 ||
  isComingBack(order) ||
  (!!order.refund && order.refund.status !== 'refunded');

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

type Chosen = Pick<OrderLine, 'colour' | 'size'>;

export const colourAndSize = ({ colour, size }: Chosen) =>
  colour ? `${colour} · Size ${size}` : `Size ${size}`;

export const lineDetail = (line: Chosen & { qty: number }) =>
  `${colourAndSize(line)} · Qty ${line.qty}`;
