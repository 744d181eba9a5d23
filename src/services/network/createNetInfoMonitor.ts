import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './NetworkMonitor';

export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // By default NetInfo probes a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
  });
  return {
    // Both fields are null until NetInfo has determined them.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
