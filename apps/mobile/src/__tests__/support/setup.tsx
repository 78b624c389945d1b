import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { forgetLastTap } from '@/components/ui/secondTap';
import { queryClient } from '@/services/queryClient';
import { endSession } from '@/stores/session';
import { fakeApi } from './fakeApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-notifications', () => jest.requireActual('./notifications').notificationsMock);
// The stock mock never reports a dismissal, as iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  function Modal({ visible, onDismiss, children }) {
    const dismissed = useEffectEvent(() => onDismiss?.());
    useEffect(
      () => (visible ? () => void Promise.resolve().then(dismissed) : undefined),
      [visible],
    );
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

configure({ asyncUtilTimeout: 20_000 });

// Cache timers would keep Jest alive, and retries would make it wait.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity, retry: false },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});
jest.requireActual('@/services/queryClient').keptOffline.gcTime = Infinity;

beforeEach(() => void fakeApi());

afterEach(async () => {
  cleanup();
  forgetLastTap();
  Toast.hide();
  await endSession();
  await AsyncStorage.clear();
  queryClient.clear();
  onlineManager.setOnline(true);
});
