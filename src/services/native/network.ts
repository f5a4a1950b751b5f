import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../types';

export function createNetworkStatus(apiUrl: string): NetworkStatus {
  // The library's default probe and Android's own both go to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // Either field is null until it has been measured.
        const isOnline =
          state.isConnected !== false && state.isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
