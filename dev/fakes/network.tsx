import { create } from 'zustand';

import { Card, SwitchRow } from '@/components';
import { combineStopFunctions } from '@/lib/subscriptions';
import type { Network } from '@/platform/interfaces/network';

// The preview keeps the switch across a reload, so that an offline restart can be tried.
const STORAGE_KEY = 'isForcedOffline';
const useForcedOffline = create(() => ({
  isForced: globalThis.sessionStorage?.getItem(STORAGE_KEY) === 'true',
}));

export const networkControls = {
  setOffline(isForced: boolean): void {
    globalThis.sessionStorage?.setItem(STORAGE_KEY, String(isForced));
    useForcedOffline.setState({ isForced });
  },
};

/** Follows the browser's online state. Always connected where there is no browser. */
export const browserNetwork: Network = {
  subscribe(listener) {
    const report = () => listener(globalThis.navigator?.onLine !== false);
    const events = ['online', 'offline'];
    events.forEach((event) => globalThis.addEventListener?.(event, report));
    report();
    return () => events.forEach((event) => globalThis.removeEventListener?.(event, report));
  },
};

/** Reports network's state, unless the dev menu forces the app offline. */
export function withOfflineSwitch(network: Network): Network {
  return {
    subscribe(listener) {
      let isConnected = true;
      const report = () => listener(isConnected && !useForcedOffline.getState().isForced);
      return combineStopFunctions([
        useForcedOffline.subscribe(report),
        network.subscribe((value) => {
          isConnected = value;
          report();
        }),
      ]);
    },
  };
}

export function NetworkMenu() {
  const { isForced } = useForcedOffline();
  return (
    <Card>
      <SwitchRow label="Offline" value={isForced} onChange={networkControls.setOffline} />
    </Card>
  );
}
