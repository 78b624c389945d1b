const allowed = { status: 'granted', granted: true };

/** expo-notifications on a phone that has allowed them. Tests change what they need. */
export const notificationsMock = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => allowed),
  requestPermissionsAsync: jest.fn(async () => allowed),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'device-token' })),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
};
