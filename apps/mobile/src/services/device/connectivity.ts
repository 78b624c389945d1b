import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { settings } from '@/constants/settings';

/** Tells React Query when the app is in front and when the shop can be reached. */
export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${settings.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    // Null means not known yet.
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}

export const reportReachable = () => onlineManager.setOnline(true);

/** One lost call proves little, so the probe decides. While offline, it is already repeating. */
export function reportUnreachable() {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}
