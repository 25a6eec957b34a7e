import { fetch as fetchNetworkState } from '@react-native-community/netinfo';
import { deviceNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
])('for %j, isOnline is %s', async (state, expected) => {
  (fetchNetworkState as jest.Mock).mockResolvedValue(state);

  expect(await deviceNetworkMonitor.isOnline()).toBe(expected);
});
