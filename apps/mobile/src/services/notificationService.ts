import type { InboxPage, PushToken } from '@ar-clothing/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './client';

export const notificationService = {
  inbox: (cursor?: string) => api.get<InboxPage>('/notifications', { params: { cursor } }),
  markRead: (id: string) => api.post(`/notifications/${id}/read`),
  markAllRead: () => api.post('/notifications/read'),
  registerToken: (token: PushToken) => api.post('/push-tokens', token),
};

export const NOTIFICATIONS_KEY = ['notifications'];

/** The inbox's first page, with the unread count. */
export const latestNotificationsQuery = queryOptions({
  queryKey: [...NOTIFICATIONS_KEY, 'latest'],
  queryFn: () => notificationService.inbox(),
});
