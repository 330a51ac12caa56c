import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../interfaces/network';

import { combineStopFunctions, subscribeToForeground } from '@/lib/subscriptions';

export function createNetwork(apiUrl: string): Network {
  // Without this, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz` });
  return {
    subscribe: (listener) =>
      combineStopFunctions([
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
        // iOS reports no change in the background, and a stale offline state blocks every request.
        subscribeToForeground(() => void NetInfo.refresh()),
      ]),
  };
}
