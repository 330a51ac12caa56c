import { AppState } from 'react-native';

import { getSocket, setSocketEnabled } from './socket';

import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

const POLL_INTERVAL_MS = 30_000;

function synchronizeAll(): void {
  for (const replica of useSession.getState().replicas) void replica.synchronize();
}

function handleFamilyChanged(hint: { family_id: string; revision: number }): void {
  const replica = useSession
    .getState()
    .replicas.find(({ familyId }) => familyId === hint.family_id);
  if (replica && replica.store.getState().revision !== hint.revision) replica.requestPull();
}

/**
 * Keeps every family in sync while the app is in the foreground, and returns the stop function.
 * Socket events are hints: the timed pull covers a lost one. onResume runs at the start, on each
 * return to the foreground, and on each reconnection.
 */
export function startSyncTriggers(onResume: () => void): () => void {
  let wasActive = false;

  function updateActivity(): void {
    const isActive = AppState.currentState !== 'background' && useConnection.getState().isConnected;
    if (isActive === wasActive) return;
    wasActive = isActive;
    setSocketEnabled(isActive);
    if (!isActive) return;
    synchronizeAll();
    onResume();
  }

  const socket = getSocket();
  socket.on('connect', synchronizeAll).on('family:changed', handleFamilyChanged);
  const appStateSubscription = AppState.addEventListener('change', updateActivity);
  const unsubscribeFromConnection = useConnection.subscribe(updateActivity);
  const timer = setInterval(() => wasActive && synchronizeAll(), POLL_INTERVAL_MS);
  updateActivity();

  return () => {
    clearInterval(timer);
    unsubscribeFromConnection();
    appStateSubscription.remove();
    socket.off('connect', synchronizeAll).off('family:changed', handleFamilyChanged);
    setSocketEnabled(false);
  };
}
