import type * as Phone from './notifier';

// expo-notifications shows nothing in a browser, so each message becomes a toast.
export const prepareNotifier: typeof Phone.prepareNotifier = async () => undefined;
export const showOnDevice: typeof Phone.showOnDevice = async () => false;
export const onNotificationTap: typeof Phone.onNotificationTap = () => () => undefined;
