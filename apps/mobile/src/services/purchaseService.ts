import type {
  Checkout,
  CheckoutInput,
  Dashboard,
  Order,
  OrderStatus,
  Page,
} from '@ar-clothing/contract';
import { api } from './client';

export const purchaseService = {
  /** Safe to repeat: the same cart resumes its open payment. */
  checkOut: (input: CheckoutInput) => api.post<Checkout>('/checkout', input),
  openPayment: (orderId: string) => api.get<Checkout>(`/orders/${orderId}/payment`),
  orders: (statuses: readonly OrderStatus[] | undefined, cursor?: string) =>
    api.get<Page<Order>>('/orders', { params: { status: statuses?.join(), cursor } }),
  order: (id: string) => api.get<Order>(`/orders/${id}`),
  accept: (id: string) => api.post<Order>(`/orders/${id}/accept`),
  reject: (id: string, reason: string) => api.post<Order>(`/orders/${id}/reject`, { reason }),
  ready: (id: string) => api.post<Order>(`/orders/${id}/ready`),
  cancel: (id: string) => api.post<Order>(`/orders/${id}/cancel`),
  dashboard: () => api.get<Dashboard>('/dashboard'),
};
