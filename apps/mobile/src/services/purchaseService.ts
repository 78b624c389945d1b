import type {
  Checkout,
  CheckoutInput,
  Dashboard,
  Order,
  OrderStatus,
  ListPage,
} from '@ar-clothing/contract';
import { hasCode, isUnanswered } from '@/utils/errors';
import { hasReached } from '@/utils/orders';
import { api } from './client';

const order = (id: string) => api.get<Order>(`/orders/${id}`);

/** A step that the order has taken is a success, whichever call lost its answer. */
async function takeStep(id: string, action: string, step: OrderStatus, body?: object) {
  try {
    return await api.post<Order>(`/orders/${id}/${action}`, body);
  } catch (error) {
    if (!isUnanswered(error) && !hasCode(error, 'conflict')) throw error;
    const now = await order(id).catch(() => undefined);
    if (now && hasReached(now, step)) return now;
    throw error;
  }
}

export const purchaseService = {
  /** Safe to repeat: the same cart resumes its open payment. */
  checkOut: (input: CheckoutInput) => api.post<Checkout>('/checkout', input),
  openPayment: (orderId: string) => api.get<Checkout>(`/orders/${orderId}/payment`),
  orders: (statuses: readonly OrderStatus[] | undefined, cursor?: string) =>
    api.get<ListPage<Order>>('/orders', { params: { status: statuses?.join(), cursor } }),
  order,
  accept: (id: string) => takeStep(id, 'accept', 'accepted'),
  reject: (id: string, reason: string) => takeStep(id, 'reject', 'rejected', { reason }),
  ready: (id: string) => takeStep(id, 'ready', 'ready'),
  cancel: (id: string) => takeStep(id, 'cancel', 'cancelled'),
  dashboard: () => api.get<Dashboard>('/dashboard'),
};
