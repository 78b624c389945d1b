import type { Notification } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import {
  onNotificationTap,
  prepareNotifier,
  showOnDevice,
  type Tapped,
} from '@/services/device/notifier';
import {
  latestNotificationsQuery,
  NOTIFICATIONS_KEY,
  notificationService,
} from '@/services/notificationService';
import { localPushChannel } from '@/services/pushChannel';
import { keptOffline } from '@/services/queryClient';
import { wishlistKey } from '@/services/wishlistService';
import { toast } from '@/utils/toast';
import { catalogKeys } from '@/hooks/catalog/use-catalog';
import { DELIVERIES_KEY } from '@/hooks/deliveries/use-deliveries';
import { orderKeys } from '@/hooks/orders/use-orders';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';

const INBOX_KEY = [...NOTIFICATIONS_KEY, 'inbox'];

export const useInbox = () =>
  usePagedQuery({ queryKey: INBOX_KEY, fetchPage: notificationService.inbox, ...keptOffline });

export const useUnreadCount = () => useQuery(latestNotificationsQuery).data?.unreadCount ?? 0;

function useRefreshNotifications() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

/** A failure only leaves it unread, and must not get in the way of what it opens. */
export const useMarkRead = () =>
  useMutation({ mutationFn: notificationService.markRead, onSuccess: useRefreshNotifications() });

export const useMarkAllRead = () =>
  useMutation({
    mutationFn: notificationService.markAllRead,
    onSuccess: useRefreshNotifications(),
    onError: toast.error,
  });

/** What is on screen must not contradict the message that has just arrived. */
const outdatedBy = ({ data: { productId } }: Notification) =>
  productId
    ? [INBOX_KEY, catalogKeys.lists, catalogKeys.product(productId), wishlistKey]
    : [INBOX_KEY, DELIVERIES_KEY, orderKeys.all];

/** Registers this phone, and announces each message that arrives. Call once, when signed in. */
export function usePush(open: (tapped: Tapped) => void) {
  const client = useQueryClient();

  // As a query, a failed registration is tried again on reconnecting and on returning to the app.
  useQuery({
    queryKey: ['push-token'],
    queryFn: async () => {
      const token = (await prepareNotifier()) ?? `local:${randomUUID()}`;
      await localPushChannel.register(token);
      return token;
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  const onTap = useEffectEvent(open);
  const onMessage = useEffectEvent(async (message: Notification) => {
    for (const queryKey of outdatedBy(message)) void client.invalidateQueries({ queryKey });
    if (await showOnDevice(message).catch(() => false)) return;
    toast.info(message.title, { detail: message.body, onPress: () => open(message) });
  });
  useEffect(() => localPushChannel.onMessage((message) => void onMessage(message)), []);
  useEffect(() => onNotificationTap((tapped) => onTap(tapped)), []);
}
