import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchConnectivity } from '../connectivity';

beforeAll(watchConnectivity);

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('connected %s and reachable %s means online %s', (isConnected, isInternetReachable, online) => {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
  expect(onlineManager.isOnline()).toBe(online);
});

test('coming back to the app refocuses it and checks the connection again', () => {
  const change = AppState.addEventListener.mock.lastCall[1];
  change('background');
  expect(focusManager.isFocused()).toBe(false);
  change('active');
  expect(focusManager.isFocused()).toBe(true);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
