import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/platform/system';

export function createNetworkMonitor(): NetworkMonitor {
  // By default, the library polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      let previousType: string | null = null;
      NetInfo.addEventListener(({ type }) => {
        if (type !== previousType) {
          previousType = type;
          // An `unknown` network counts as connected, so that the app retries.
          listener(type !== 'none');
        }
      });
    },
  };
}
