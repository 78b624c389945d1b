import { type Notification, notificationSchema } from '@ar-clothing/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { onUserDataCleared } from '@/stores/userData';

const CHANNEL_ID = 'updates';
const tapSchema = notificationSchema.pick({ id: true, data: true });

export type Tapped = Pick<Notification, 'id' | 'data'>;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

onUserDataCleared(() => Notifications.dismissAllNotificationsAsync());

/** Asks for permission if it may. Gives the system's push token, where the build has one. */
export async function prepareNotifier(): Promise<string | undefined> {
  // Android puts its question only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Orders and offers',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // Not by `status`: Android says "denied" even before it has asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  // iOS refuses a token without the push entitlement, and Android without Firebase's file.
  return Notifications.getDevicePushTokenAsync().then(
    ({ data }) => String(data),
    () => undefined,
  );
}

/** False when the system may not show it. */
export async function showOnDevice({ id, title, body, data }: Notification): Promise<boolean> {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { id, data } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
  return true;
}

/** Also reports the tap that started the app. Gives back a function that stops listening. */
export function onNotificationTap(handler: (tapped: Tapped) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null) => {
    const { data: tapped } = tapSchema.safeParse(response?.notification.request.content.data);
    if (!tapped) return;
    Notifications.clearLastNotificationResponse();
    handler(tapped);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
