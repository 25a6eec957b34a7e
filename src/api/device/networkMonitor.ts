import {
  addEventListener,
  fetch as fetchNetworkState,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../networkMonitor';

/**
 * An unknown state counts as online, so the request itself decides. `isInternetReachable` is not
 * consulted: a classroom's Git server can be on a network that has no Internet access.
 */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await fetchNetworkState()),
  subscribe: (listener) => addEventListener((state) => listener(isConnected(state))),
};
