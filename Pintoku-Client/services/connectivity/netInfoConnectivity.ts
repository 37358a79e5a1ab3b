import {ENDPOINTS} from '@pintoku/common';
import NetInfo from '@react-native-community/netinfo';
import {REQUEST_TIMEOUT_MS} from '../../config/api';
import type {ConnectivityService} from './ConnectivityService';

export function createNetInfoConnectivity(
  apiBaseUrl: string,
): ConnectivityService {
  // The default probe goes to a third party and says nothing about our server.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiBaseUrl + ENDPOINTS.getHealth.path,
    reachabilityTest: async response => response.ok,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // isInternetReachable is null while a probe is running.
        if (isConnected === false) {
          listener(false);
        } else if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      }),
    refresh: NetInfo.refresh,
  };
}
