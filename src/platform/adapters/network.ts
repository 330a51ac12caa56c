import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../interfaces/network';

export function createNetwork(apiUrl: string): Network {
  // Without this, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz` });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
