import { NOTIFICATION, type Notification } from '@ar-clothing/contract';
import { QueryObserver } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { createUserStore } from '@/stores/userData';
import { latestNotificationsQuery, notificationService } from './notificationService';
import { queryClient } from './queryClient';

/** How notifications reach this phone. */
interface PushChannel {
  register(token: string): Promise<void>;
  /** Gives back a function that stops the messages. */
  onMessage(handler: (message: Notification) => void): () => void;
}

/** After time away, only the newest are announced; the inbox has the rest. */
const MAX_AT_ONCE = 3;

/** The ids on the last page seen. Null until the first one after signing in. */
const seen = createUserStore<{ ids: string[] | null }>('seen-notifications', { ids: null });

function takeNew(latest: Notification[]): Notification[] {
  const { ids } = seen.getState();
  const unseen = latest.filter(({ id }) => !ids?.includes(id));
  if (!ids || unseen.length > 0) seen.setState({ ids: latest.map(({ id }) => id) });
  if (!ids) return [];
  return unseen
    .filter(({ readAt }) => readAt === null)
    .slice(0, MAX_AT_ONCE)
    .reverse();
}

/** Needs no push vendor: it asks the server for news, and so works only while the app is in front. */
export const localPushChannel: PushChannel = {
  register: (token) => notificationService.registerToken({ token, platform: Platform.OS }),

  onMessage: (handler) =>
    new QueryObserver(queryClient, {
      ...latestNotificationsQuery,
      refetchInterval: NOTIFICATION.pollMs,
    }).subscribe(({ data }) => {
      if (data) for (const message of takeNew(data.items)) handler(message);
    }),
};
