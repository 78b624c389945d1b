import type { Order, OrderStatus } from '@ar-clothing/contract';
import type { Tone } from '@/constants/theme';

export const STATUS_LOOK: Record<OrderStatus, { label: string; tone: Tone }> = {
  pending_payment: { label: 'Pending payment', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  accepted: { label: 'Accepted', tone: 'info' },
  ready: { label: 'Ready', tone: 'info' },
  picked_up: { label: 'Out for delivery', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const USUAL_COURSE: OrderStatus[] = [
  'pending_payment',
  'paid',
  'accepted',
  'ready',
  'picked_up',
  'delivered',
];

export const isCalledOff = (status: OrderStatus) => !USUAL_COURSE.includes(status);

export const stepsAhead = ({ status }: Order): OrderStatus[] =>
  isCalledOff(status) ? [] : USUAL_COURSE.slice(USUAL_COURSE.indexOf(status) + 1);

export const wasPaid = ({ timeline }: Order) => timeline.some(({ status }) => status === 'paid');

export const mayStillChange = (order: Order) =>
  stepsAhead(order).length > 0 || (!!order.refund && order.refund.status !== 'refunded');

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
