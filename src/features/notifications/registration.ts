import { usePushPermission } from './permission';

import { callApi } from '@/lib/api/client';
import { combineStopFunctions, subscribeToAppState } from '@/lib/subscriptions';
import type { DeviceToken } from '@/platform/interfaces/push';
import { getServices } from '@/platform/services';
import { useConnection } from '@/store/connection';

/** Gives the server this phone's push token once notifications are allowed. */
export function startDeviceRegistration(): () => void {
  const { push } = getServices();
  let registeredToken: string | null = null;

  async function sendToken(device: DeviceToken): Promise<void> {
    if (device.token === registeredToken) return;
    registeredToken = device.token;
    await callApi('post', '/api/v1/devices', { body: device });
  }

  // Push is a hint, so a failure shows nothing. The next foreground or reconnection repeats it.
  function handleFailure(): void {
    registeredToken = null;
  }

  function registerIfNeeded(): void {
    const isGranted = usePushPermission.getState().permission === 'granted';
    if (registeredToken !== null || !isGranted || !useConnection.getState().isConnected) return;
    push.register().then(sendToken).catch(handleFailure);
  }

  const stopFunctions = [
    subscribeToAppState(registerIfNeeded),
    push.onTokenChange((device) => void sendToken(device).catch(handleFailure)),
    usePushPermission.subscribe(registerIfNeeded),
    useConnection.subscribe((state, previous) => {
      if (state.isConnected !== previous.isConnected) registerIfNeeded();
    }),
  ];
  registerIfNeeded();
  return combineStopFunctions(stopFunctions);
}
